"""Scores a recording on each criterion of its task.

No rated free speech was available for fitting, so each scale below is an assumption.
"""

import math
from collections.abc import Sequence
from itertools import pairwise
from statistics import mean

import numpy as np

from myna.content.exams.items import InterviewItem, RepeatItem
from myna.content.exams.terms import ExamSkill, ExamType
from myna.corrections.corrector import Corrector
from myna.exams.models import RecordingAnalysis
from myna.exams.schemas.results import ExamAnswerFlag, ExamAssessment
from myna.exams.scoring import text as measures
from myna.exams.scoring.bands import MAX_RATING
from myna.exams.scoring.criteria import (
    INTERVIEW_CRITERIA,
    REPEAT_CRITERIA,
    Ratings,
    assess_criteria,
)
from myna.exams.scoring.guards import find_originality_flag
from myna.exams.scoring.relevance import shares_content_word
from myna.exams.stages import NumberedItem
from myna.languages import TargetLanguage
from myna.speech.recognition.recognizer import RecognizedWord
from myna.speech.schemas import WordScore
from myna.speech.scoring.calibration import MAX_MISMATCH_SCORE

MIN_PAUSE_SECONDS = 0.5
# A shorter answer can be relevant without using any of the expected words.
MIN_OFF_TOPIC_WORD_COUNT = 40
FULL_ANSWER_WORDS_PER_MINUTE = 100

# Each scale is a piecewise linear function: measured values, then their ratings.
WORDS_PER_MINUTE_SCALE = ([30, 95, 160], [1, 3, MAX_RATING])
PAUSE_RATIO_SCALE = ([0.1, 0.35, 0.7], [MAX_RATING, 3, 1])
# The recognizer's mean word confidence stays below 0.9 even for fluent speakers.
CONFIDENCE_SCALE = ([0.55, 0.68, 0.83, 0.89], [0.5, 2, 3.8, MAX_RATING])
DIVERSITY_SCALE = ([0.45, 0.74, 0.9], [1, 3, MAX_RATING])
ADVANCED_RATIO_SCALE = ([0, 0.05, 0.15], [1.5, 3.2, MAX_RATING])
ERROR_RATIO_SCALE = ([0, 0.03, 0.1], [MAX_RATING, 3, 1])
SUBORDINATOR_SCALE = ([0, 0.35], [1.5, MAX_RATING])
CONNECTIVE_SCALE = ([0, 0.35], [2, MAX_RATING])
LENGTH_RATIO_SCALE = ([0, 0.5, 1], [0.5, 3.2, MAX_RATING])
REPEATED_RATIO_SCALE = ([0.15, 0.25, 0.45, 0.65, 0.85, 1], [0, 1, 2, 3, 4, 5])
WORD_SCORE_SCALE = ([60, 90], [2.5, 5])


def _measure_pause_ratio(spans: Sequence[tuple[float, float]]) -> float:
    gaps = (start - previous_end for (_, previous_end), (start, _) in pairwise(spans))
    pause_seconds = sum(gap for gap in gaps if gap >= MIN_PAUSE_SECONDS)
    return pause_seconds / (spans[-1][1] - spans[0][0]) if pause_seconds else 0


def _rate_value(value: float, scale: tuple[Sequence[float], Sequence[float]]) -> float:
    return float(np.interp(value, *scale))


def _rate_fluency(words: list[RecognizedWord]) -> float:
    minutes = max(words[-1].end_seconds - words[0].start_seconds, 1) / 60
    pause_ratio = _measure_pause_ratio([(word.start_seconds, word.end_seconds) for word in words])
    speed = _rate_value(len(words) / minutes, WORDS_PER_MINUTE_SCALE)
    return mean([speed, _rate_value(pause_ratio, PAUSE_RATIO_SCALE)])


def _rate_language(tokens: list[str], corrector: Corrector) -> dict[ExamSkill, float]:
    edits = corrector.correct_text(" ".join(tokens), TargetLanguage.EN, is_spoken=True).edits
    root_length = math.sqrt(len(tokens))
    diversity = _rate_value(measures.measure_diversity(tokens), DIVERSITY_SCALE)
    precision = _rate_value(measures.measure_advanced_ratio(tokens), ADVANCED_RATIO_SCALE)
    accuracy = _rate_value(len(edits) / len(tokens), ERROR_RATIO_SCALE)
    subordination = measures.count_subordinator_types(tokens) / root_length
    linking = measures.count_connective_types(tokens) / root_length
    return {
        ExamSkill.VOCABULARY: mean([diversity, precision]),
        ExamSkill.GRAMMAR: mean([accuracy, _rate_value(subordination, SUBORDINATOR_SCALE)]),
        ExamSkill.ORGANIZATION: _rate_value(linking, CONNECTIVE_SCALE),
    }


def _rate_interview(
    words: list[RecognizedWord], answer_seconds: int, corrector: Corrector
) -> Ratings:
    pronunciation = _rate_value(mean(word.confidence for word in words), CONFIDENCE_SCALE)
    ratings = {
        ExamSkill.FLUENCY: _rate_fluency(words),
        ExamSkill.PRONUNCIATION: pronunciation,
        **_rate_language([word.text for word in words], corrector),
    }
    length_ratio = len(words) / (FULL_ANSWER_WORDS_PER_MINUTE * answer_seconds / 60)
    # Unclear speech is transcribed as varied and rare words that the candidate never said.
    max_rating = min(_rate_value(length_ratio, LENGTH_RATIO_SCALE), pronunciation + 1)
    return {skill: min(rating, max_rating) for skill, rating in ratings.items()}


def _rate_repetition(word_scores: list[WordScore]) -> Ratings | None:
    scores = [word.score for word in word_scores if word.score is not None]
    repeated_scores = [score for score in scores if score > MAX_MISMATCH_SCORE]
    if not repeated_scores:
        return None
    spans = [
        (word.start_seconds, word.end_seconds)
        for word in word_scores
        if word.start_seconds is not None and word.end_seconds is not None
    ]
    accuracy = _rate_value(len(repeated_scores) / len(scores), REPEATED_RATIO_SCALE)
    ratings = {
        ExamSkill.REPETITION: accuracy,
        ExamSkill.PRONUNCIATION: _rate_value(mean(repeated_scores), WORD_SCORE_SCALE),
        ExamSkill.FLUENCY: _rate_value(_measure_pause_ratio(spans), PAUSE_RATIO_SCALE),
    }
    return {skill: min(rating, accuracy) for skill, rating in ratings.items()}


def _find_transcript_flag(item: InterviewItem, tokens: list[str]) -> ExamAnswerFlag | None:
    task_text = " ".join([item.prompt, *item.cue_points])
    is_relevant = shares_content_word(" ".join(tokens), f"{task_text} {item.topic_words}")
    if len(tokens) >= MIN_OFF_TOPIC_WORD_COUNT and not is_relevant:
        return ExamAnswerFlag.OFF_TOPIC
    return find_originality_flag(tokens, task_text)


def assess_recording(
    exam_type: ExamType,
    entry: NumberedItem,
    analysis: RecordingAnalysis,
    answer_seconds: int,
    corrector: Corrector,
) -> ExamAssessment:
    item, flag, ratings = entry.item, analysis.flag, None
    if isinstance(item, InterviewItem):
        flag = flag or _find_transcript_flag(item, [word.text for word in analysis.words])
        if flag is None:
            ratings = _rate_interview(analysis.words, answer_seconds, corrector)
        assessment = assess_criteria(exam_type, entry, INTERVIEW_CRITERIA[exam_type], ratings)
    else:
        assert isinstance(item, RepeatItem)
        ratings = _rate_repetition(analysis.word_scores)
        assessment = assess_criteria(exam_type, entry, REPEAT_CRITERIA, ratings)
        assessment.expected = [item.prompt]
    assessment.flag = flag
    assessment.transcript = analysis.transcript
    if flag is ExamAnswerFlag.TRANSCRIPTION_UNAVAILABLE:
        assessment.score, assessment.criteria = None, []
    return assessment
