import pytest
from pydantic import ValidationError

from benchmarks.speech.fit import Example, fit_calibration
from myna.languages import TargetLanguage
from myna.speech.recognition.lexicon import load_lexicon
from myna.speech.recognition.recognizer import UNKNOWN_WORD, RecognizedWord
from myna.speech.scoring.alignment import align_tokens, insert_unrecognized_speech
from myna.speech.scoring.calibration import Calibration, load_calibration
from myna.speech.scoring.reference import parse_reference

REFERENCE = parse_reference("I think you are right.", TargetLanguage.EN, str.isalpha)


def create_words(transcript, confidence=1.0):
    """Each word takes the first half of a second."""
    return [
        RecognizedWord(text, index, index + 0.5, confidence)
        for index, text in enumerate(transcript.split())
    ]


def score_second_word(transcript, confidence=1.0):
    tokens = align_tokens(REFERENCE, create_words(transcript, confidence), TargetLanguage.EN)
    return load_calibration().score_words(REFERENCE.words, tokens)[1].score


def test_lower_confidence_gives_a_lower_score():
    transcript = "i think you are right"

    assert score_second_word(transcript, confidence=0.6) < score_second_word(transcript)


def test_missing_word_scores_zero():
    assert score_second_word("i you are right") == 0


def test_similar_word_is_red_but_scores_above_an_unrelated_word():
    assert (
        score_second_word("i hope you are right") < score_second_word("i sink you are right") < 60
    )


def test_loud_gap_counts_as_unrecognized_speech():
    words = insert_unrecognized_speech(create_words("i you"), loud_times=[0.6, 0.62, 0.64, 0.66])

    assert [word.text for word in words] == ["i", UNKNOWN_WORD, "you"]


def test_competitors_include_a_minimal_pair():
    assert "sink" in load_lexicon(TargetLanguage.EN).find_competitors(["think"], 0, 15)


def test_competitors_exclude_a_homophone():
    assert "right" not in load_lexicon(TargetLanguage.EN).find_competitors(["write"], 300, 15)


def test_negative_coefficient_is_rejected():
    with pytest.raises(ValidationError):
        Calibration(credit="", intercept=0, coefficients={"certainty": -0.1})


def test_fit_ignores_a_feature_with_the_wrong_sign():
    examples = [Example({"direct": target, "inverse": -target}, target, 1) for target in (0, 1)]

    coefficients = fit_calibration(examples).coefficients

    assert coefficients["direct"] > coefficients["inverse"] == 0
