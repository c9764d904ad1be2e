from statistics import mean

import pytest

from dev.speech.pocketsphinx_recognizer import PocketSphinxRecognizer
from myna.languages import TargetLanguage
from myna.speech.audio.pcm import create_silence, join_samples
from myna.speech.errors import NoSpeechDetectedError
from myna.speech.scoring.scorer import PASS_SCORE, PronunciationScorer, score_samples
from myna.speech.synthesis.voices import Speed
from tests.speech.recordings import OTHER_SENTENCE, SENTENCE, create_noise, speak_text

SENTENCES = {
    "en": SENTENCE,
    "de": "Ich möchte bitte eine Tasse Kaffee.",
    "es": "Quiero una mesa para dos personas.",
    "fr": "Je voudrais une table pour deux personnes.",
    "it": "Vorrei un tavolo per due persone.",
    "pt": "Ela gosta de chocolate.",
}


def score_english(recognizer, samples, text=SENTENCE):
    return score_samples(recognizer, samples, TargetLanguage.EN, text)


def get_scores_by_word(result):
    return {entry.word: entry.score for entry in result.word_scores}


@pytest.fixture(scope="module", params=["vosk", "stand-in"])
def each_recognizer(request, recognizer):
    if request.param == "vosk":
        return request.getfixturevalue("vosk_recognizer")
    return PocketSphinxRecognizer()


@pytest.mark.parametrize("language", TargetLanguage)
def test_correct_reading_passes(each_recognizer, language):
    text = SENTENCES[language]

    result = score_samples(each_recognizer, speak_text(text, language), language, text)

    assert result.score >= PASS_SCORE


def test_different_sentence_gets_a_low_score(each_recognizer):
    assert score_english(each_recognizer, speak_text(OTHER_SENTENCE)).score < 40


def test_short_burst_of_noise_is_not_speech(vosk_recognizer):
    samples = join_samples([create_noise(1, 30), create_noise(0.2, 5000), create_noise(1, 30)])

    with pytest.raises(NoSpeechDetectedError):
        score_english(vosk_recognizer, samples)


def test_next_word_is_not_highlighted_during_a_pause(vosk_recognizer):
    scorer = PronunciationScorer(vosk_recognizer, TargetLanguage.EN, "See you tomorrow.")

    scorer.accept_samples(join_samples([speak_text("See you"), create_silence(0.2)]))

    assert scorer.get_spoken_word_indexes() == {0, 1}


def test_slow_reading_passes(vosk_recognizer):
    samples = speak_text(SENTENCE, speed=Speed.SLOW)

    assert score_english(vosk_recognizer, samples).score >= PASS_SCORE


def test_quiet_reading_passes(vosk_recognizer):
    assert score_english(vosk_recognizer, speak_text(SENTENCE) // 30).score >= PASS_SCORE


def test_single_word_passes(vosk_recognizer):
    assert score_english(vosk_recognizer, speak_text("coffee"), "coffee,").score >= PASS_SCORE


def test_digits_match_the_spoken_number(vosk_recognizer):
    assert score_english(vosk_recognizer, speak_text("room twelve"), "Room 12").score >= PASS_SCORE


def test_skipped_word_scores_zero(vosk_recognizer):
    result = score_english(vosk_recognizer, speak_text("I would like a cup of coffee"))

    assert get_scores_by_word(result)["please."] == 0


def test_replaced_word_is_the_only_red_word(vosk_recognizer):
    result = score_english(vosk_recognizer, speak_text("I would like a cup of water, please."))

    assert [entry.word for entry in result.word_scores if entry.score < 60] == ["coffee,"]


def test_unknown_word_is_left_out_of_the_mean(vosk_recognizer):
    text = "My friend Zorblatt lives here."

    result = score_english(vosk_recognizer, speak_text(text), text)

    scores = get_scores_by_word(result)
    assert scores.pop("Zorblatt") is None
    assert result.score == round(mean(scores.values())) >= PASS_SCORE


def test_word_times_locate_a_word_after_a_pause(vosk_recognizer):
    samples = join_samples([speak_text("Good morning"), create_silence(3), speak_text("teacher")])

    last_word = score_english(vosk_recognizer, samples, "Good morning, teacher").word_scores[-1]

    assert 4.5 < last_word.start_seconds < last_word.end_seconds < 6
