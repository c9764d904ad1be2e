"""Scores an essay on each criterion of its task."""

import re

import numpy as np

from myna.content.exams.items import EssayItem
from myna.content.exams.terms import ExamSkill, ExamType, WritingTask
from myna.corrections.corrector import Corrector
from myna.corrections.edits import Edit
from myna.exams.schemas.results import (
    ExamAnswerFlag,
    ExamAssessment,
    ExamCorrection,
    ExamEssaySegment,
)
from myna.exams.scoring.bands import MAX_RATING
from myna.exams.scoring.criteria import WRITING_CRITERIA, Ratings, assess_criteria
from myna.exams.scoring.essay_features import Essay, measure_essay
from myna.exams.scoring.guards import count_original_words, find_essay_flag
from myna.exams.scoring.relevance import (
    MIN_SIMILARITY,
    Topic,
    measure_coverage,
    measure_relevance_ratio,
    measure_similarity,
)
from myna.exams.scoring.writing_model import Trait, load_writing_model
from myna.exams.stages import NumberedItem
from myna.languages import TargetLanguage

MIN_RATING = 1.0
# The corpus's scores 1 to 5 are assumed to be near IELTS bands 3.5, 4.5, 5.5, 6.5 and 8.5.
CORPUS_RATING_SCALE = ([0, 4, 5, 5.3], [MIN_RATING, 3.65, 5, MAX_RATING])
FULL_LENGTH_RATIO = 0.9
FULL_SIMILARITY = 0.2
LOW_RELEVANCE_RATIO = 0.9
FULL_RELEVANCE_RATIO = 1.5
REPORT_WITHOUT_DATA_MAX_RATING = 2.7

_POLITENESS_PATTERNS = [
    re.compile(pattern, re.IGNORECASE | re.DOTALL)
    for pattern in [
        r"^.{0,100}\b(dear|hello|hi|good (morning|afternoon|evening))\b",
        r"\b(please|could (you|we)|would (you|it)|grateful|appreciate|wonder|honou?red|delighted)",
        r"\b(sincerely|regards|best|yours|thanks|thank you|look forward)\b.{0,100}$",
    ]
]


def create_topic(entry: NumberedItem, item: EssayItem) -> Topic:
    task_text = "\n\n".join([*(paragraph.text for paragraph in entry.part.passage), item.prompt])
    return Topic(task_text, item.key_points, item.sample_answer)


def _split_at_edits(text: str, edits: list[Edit]) -> list[ExamEssaySegment]:
    segments = []
    offset = 0
    for edit in edits:
        correction = ExamCorrection(replacement=edit.replacement, reason=edit.reason)
        segments.append(ExamEssaySegment(text=text[offset : edit.start]))
        segments.append(ExamEssaySegment(text=text[edit.start : edit.end], correction=correction))
        offset = edit.end
    segments.append(ExamEssaySegment(text=text[offset:]))
    return [segment for segment in segments if segment.text]


def _rate_traits(essay: Essay) -> dict[Trait, float]:
    model = load_writing_model()
    features = measure_essay(essay, model.bigram_weights)
    return {
        trait: float(np.interp(model.predict_rating(trait, features), *CORPUS_RATING_SCALE))
        for trait in model.coefficients
    }


def _compute_max_rating(text: str, topic: Topic, length_ratio: float) -> float:
    """A short or barely relevant text is too little evidence of any skill."""
    measurements = [
        (length_ratio, [0.1, FULL_LENGTH_RATIO]),
        (measure_similarity(text, topic), [MIN_SIMILARITY, FULL_SIMILARITY]),
        (measure_relevance_ratio(text, topic), [LOW_RELEVANCE_RATIO, FULL_RELEVANCE_RATIO]),
    ]
    return min(
        float(np.interp(value, bounds, [MIN_RATING, MAX_RATING])) for value, bounds in measurements
    )


def _rate_essay(essay: Essay, topic: Topic, task: WritingTask) -> Ratings:
    traits = _rate_traits(essay)
    overall = traits["overall"]
    length_ratio = count_original_words(essay.text, topic.task_text) / essay.min_word_count
    relevance = overall * np.interp(
        measure_coverage(essay.text, topic.key_points), [0, 1], [0.3, 1]
    )
    development = float(relevance * np.interp(length_ratio, [0.5, 1], [0.7, 1]))
    if task is WritingTask.REPORT and not re.search(r"\b\d{1,3}(?!\d)", essay.text):
        development = min(development, REPORT_WITHOUT_DATA_MAX_RATING)
    convention_count = sum(bool(pattern.search(essay.text)) for pattern in _POLITENESS_PATTERNS)
    ratings = {
        ExamSkill.RELEVANCE: relevance,
        ExamSkill.DEVELOPMENT: development,
        ExamSkill.POLITENESS: overall * np.interp(convention_count, [0, 3], [0.4, 1.1]),
        ExamSkill.ORGANIZATION: traits["cohesion"],
        ExamSkill.VOCABULARY: traits["vocabulary"],
        ExamSkill.GRAMMAR: traits["grammar"],
    }
    max_rating = _compute_max_rating(essay.text, topic, length_ratio)
    return {
        skill: float(np.clip(rating, MIN_RATING, max_rating)) for skill, rating in ratings.items()
    }


def assess_essay(
    exam_type: ExamType, entry: NumberedItem, item: EssayItem, text: str, corrector: Corrector
) -> ExamAssessment:
    topic = create_topic(entry, item)
    flag = find_essay_flag(text, topic)
    edits = []
    if flag not in (ExamAnswerFlag.NOT_ENGLISH, ExamAnswerFlag.INCOHERENT):
        edits = corrector.correct_text(text, TargetLanguage.EN).edits
    ratings: Ratings | None = None
    if flag is None:
        ratings = _rate_essay(Essay(text, edits, item.min_word_count), topic, item.task)
    elif flag is ExamAnswerFlag.TOO_SHORT:
        # A rating of 0 is IELTS band 1.
        ratings = dict.fromkeys(ExamSkill, 0)
    assessment = assess_criteria(exam_type, entry, WRITING_CRITERIA[item.task], ratings)
    assessment.values = [text] if text else []
    assessment.expected = [item.sample_answer]
    assessment.flag = flag
    assessment.word_count = count_original_words(text, topic.task_text)
    assessment.segments = _split_at_edits(text, edits)
    return assessment
