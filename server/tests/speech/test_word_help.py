import pytest

from myna.languages import TargetLanguage
from myna.speech.word_help import format_ipa, has_sound, load_sound_tips


async def post_word_help(learner, word):
    return await learner.client.post("/speech/word-help", json={"word": word, "targetLang": "es"})


@pytest.mark.parametrize(
    ("language", "word", "expected_ipa"),
    [
        ("en", "Hotel,", "hoʊˈtɛl"),
        ("en", "street", "ˈstɹiːt"),
        ("de", "Vater", "ˈfaːtɐ"),
        ("es", "hablar", "aˈβlaɾ"),
        ("fr", "l’hôtel", "loˈtɛl"),
        ("it", "città", "tʃitˈta"),
        ("pt", "cantar", "kɐ̃ˈtaɾ"),
    ],
)
def test_ipa_uses_dictionary_notation(language, word, expected_ipa):
    assert format_ipa(word, TargetLanguage(language)) == expected_ipa


@pytest.mark.parametrize("language", TargetLanguage)
def test_every_tip_matches_its_examples(settings, language):
    unmatched_examples = [
        example
        for tip in load_sound_tips(settings.content_directory, language)
        for example in tip.examples
        if not has_sound(format_ipa(example, language), tip)
    ]

    assert unmatched_examples == []


async def test_word_gets_the_tip_for_its_hardest_sound(learner):
    body = (await post_word_help(learner, "¡Rojo!")).json()

    assert (body["ipa"], body["tip"]["sound"]) == ("ˈroxo", "r")


async def test_word_without_a_difficult_sound_has_no_tip(learner):
    assert (await post_word_help(learner, "mesa")).json()["tip"] is None
