import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from myna.languages import TargetLanguage
from myna.speech.scoring.reference import parse_reference, split_displayed_words


@pytest.mark.parametrize(
    ("language", "text", "expected_tokens"),
    [
        ("en", "Room 12", "room twelve"),
        ("en", "the 21st, in 1999", "the twenty first in nineteen ninety nine"),
        ("en", "1,500 at 8:00", "one thousand five hundred at eight"),
        ("de", "Große Straße 3!", "große straße drei"),
        ("es", "¿Co\u0301mo ESTÁS?", "cómo estás"),
        ("pt", "16 anos", "dezesseis anos"),
        ("fr", "Avez-vous l’heure ?", "avez vous l heure"),
    ],
)
def test_converts_text_to_spoken_tokens(language, text, expected_tokens):
    reference = parse_reference(text, TargetLanguage(language), str.isalpha)

    assert reference.tokens == expected_tokens.split()


@pytest.mark.parametrize("vocabulary", [["l'hôtel"], ["l'", "hôtel"], ["l", "hôtel"]])
def test_elision_follows_the_vocabulary(vocabulary):
    reference = parse_reference("L’hôtel.", TargetLanguage.FR, vocabulary.__contains__)

    assert reference.tokens == vocabulary


def test_tokens_link_to_their_displayed_word():
    reference = parse_reference("Gate 42 closes", TargetLanguage.EN, str.isalpha)

    assert reference.word_indexes == [0, 1, 1, 2]


def test_detached_punctuation_joins_its_word():
    assert split_displayed_words("Il dit : « Ça va ? »") == ["Il", "dit :", "« Ça", "va ? »"]


@settings(deadline=None, derandomize=True, max_examples=50)
@given(st.text() | st.text("0123456789.,:ºsthe "), st.sampled_from(TargetLanguage))
def test_every_token_of_any_text_has_a_displayed_word(text, language):
    reference = parse_reference(text, language, str.isalpha)

    assert set(reference.word_indexes) <= set(range(len(reference.words)))
