import unicodedata
from itertools import pairwise

import pytest
from hypothesis import given, settings, strategies

from myna.corrections.edits import EditKind
from myna.languages import InterfaceLanguage

FRENCH_WORDS = ["je", "J’", "ai", "suis", "à", "le", "l'", "de", "allé", "école", "ne", "pas"]
SYMBOLS = ["^", "$", ",", "?", "'", "\n", "🙂", "\u0301"]


def test_edit_has_offsets_into_the_original_text(correct_text):
    [edit] = correct_text("en", "  Hello 🙂!\nShe go home.").edits

    assert (edit.start, edit.end, edit.replacement) == (15, 17, "goes")


def test_reason_shows_the_change_in_every_interface_language(correct_text):
    [edit] = correct_text("en", "She go home.").edits

    assert all("go → goes" in edit.reason[language] for language in InterfaceLanguage)


def test_reason_shows_the_hint_of_a_rule_that_has_one(correct_text):
    [edit] = correct_text("es", "Soy treinta años.").edits

    assert edit.reason[InterfaceLanguage.EN] == "Age is given with a fixed verb: tengo veinte años."


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "Yesterday he buyed a apple.", "Yesterday he bought an apple."),
        ("de", "Heute ich habe ein neu Tisch.", "Heute habe ich einen neuen Tisch."),
        ("es", "Yo tiene un casa muy bonito.", "Yo tengo una casa muy bonita."),
        ("fr", "Elle a allé à le marché.", "Elle est allée au marché."),
        ("it", "Maria ha andato a il stadio.", "Maria è andata allo stadio."),
        ("pt", "Nós gosta de o praia.", "Nós gostamos da praia."),
    ],
)
def test_several_mistakes_in_one_sentence_are_all_fixed(correct_text, language, text, expected):
    assert correct_text(language, text).fixed_text == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [("en", "i like tea"), ("de", "ich habe einen hund"), ("es", "Dónde vives?"), ("fr", "")],
)
def test_case_and_punctuation_are_not_corrected(correct_text, language, text):
    assert correct_text(language, text).edits == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [("A apple.", "An apple."), ("a apple", "an apple"), ("SHE GO HOME", "SHE GOES HOME")],
)
def test_replacement_keeps_the_case_of_the_text(correct_text, text, expected):
    assert correct_text("en", text).fixed_text == expected


def test_removed_comma_leaves_a_space(correct_text):
    assert correct_text("de", "Heute, ich arbeite.").fixed_text == "Heute arbeite ich."


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "My neighbour's family are travelling at the weekend."),
        ("en", "I realised that I had learnt the colours."),
        ("de", "Die Strasse ist gross."),
        ("es", "Vos tenés razón, acá juego fútbol en la mañana."),
        ("fr", "J'ai septante ans."),
        ("fr", "Le gouter a brulé."),
        ("pt", "Tu estás a ver o autocarro da equipa?"),
    ],
)
def test_other_standard_varieties_are_not_corrected(correct_text, language, text):
    assert correct_text(language, text).edits == []


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "I met Freind at the station."),
        ("de", "Das ist Frau Schuhle."),
        ("es", "Soy de El Salvador."),
        ("fr", "Il parle de Le Corbusier."),
        ("it", "mio figlio mateo dorme"),
    ],
)
def test_names_are_not_corrected(correct_text, language, text):
    assert correct_text(language, text).edits == []


def test_agreement_is_not_corrected_when_another_reading_fits(correct_text):
    assert correct_text("de", "Der Frau gefällt das Kleid.").edits == []


@pytest.mark.parametrize(
    "text",
    [
        "Lei è stanco.",
        "Oggi lei è arrivato presto.",
        "Lei non è mai contento?",
        "lei è sicuro",
        "lei è già stato a roma",
        "Ma Lei è molto stanco.",
        "Signore, lei è molto simpatico.",
        "Signor Rossi, lei è arrivato tardi.",
    ],
)
def test_italian_formal_address_to_a_man_is_not_corrected(correct_text, text):
    assert correct_text("it", text).edits == []


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("de", "Ich danke Ihnen für Ihren Brief."),
        ("es", "Usted está cansada."),
        ("fr", "Vous êtes arrivée tôt."),
        ("pt", "Você é muito simpático."),
    ],
)
def test_polite_form_is_not_corrected(correct_text, language, text):
    assert correct_text(language, text).edits == []


@pytest.mark.parametrize(("language", "text"), [("en", "Nooo, never."), ("es", "Síii, claro.")])
def test_lengthened_word_is_not_a_misspelling(correct_text, language, text):
    assert correct_text(language, text).edits == []


def test_inclusive_form_is_one_word(correct_text):
    assert correct_text("de", "Die Student*innen lernen.").edits == []


def test_mistake_beside_a_possible_sentence_break_is_corrected(correct_text):
    result = correct_text("en", "i like pizza last night i buyed one")

    assert result.fixed_text == "i like pizza last night i bought one"


def test_punctuated_sentence_is_not_split(correct_text):
    result = correct_text("en", "I don't know what do you think.")

    assert result.fixed_text == "I don't know what you think."


def test_curly_apostrophe_matches_like_a_straight_one(correct_text):
    assert correct_text("fr", "J’ai allé à l’école.").fixed_text == "Je suis allé à l’école."


def test_decomposed_text_matches_like_composed_text(correct_text):
    text, expected = (
        unicodedata.normalize("NFD", item) for item in ("Él oyó un canción.", "Él oyó una canción.")
    )

    assert correct_text("es", text).fixed_text == expected


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "It is imposible.", "impossible"),
        ("en", "I like the mountians.", "mountains"),
        ("en", "I will definately come.", "definitely"),
        ("de", "Ich suche eine Wonung.", "Wohnung"),
        ("es", "Es una cancion.", "canción"),
    ],
)
def test_misspelled_word_gets_a_spelling_edit(correct_text, language, text, expected):
    [edit] = correct_text(language, text).edits

    assert (edit.replacement, edit.kind) == (expected, EditKind.SPELLING)


def test_spoken_text_gets_no_spelling_edit(correct_text):
    assert correct_text("es", "la cancion es mas corta", is_spoken=True).edits == []


def test_spoken_text_gets_grammar_edits(correct_text):
    assert correct_text("en", "she go home", is_spoken=True).fixed_text == "she goes home"


@settings(deadline=None, derandomize=True)
@given(fragments=strategies.lists(strategies.sampled_from(FRENCH_WORDS + SYMBOLS), min_size=8))
def test_edits_are_sorted_nonempty_and_disjoint(correct_text, fragments):
    edits = correct_text("fr", " ".join(fragments)).edits

    assert all(edit.start < edit.end and edit.replacement for edit in edits)
    assert all(first.end <= second.start for first, second in pairwise(edits))
