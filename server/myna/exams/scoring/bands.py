"""Conversions from raw scores and ratings to bands. docs/exams.md says which are assumptions."""

import math
from collections.abc import Sequence
from statistics import mean
from typing import TypeVar

from myna.content.exams.terms import ExamRoute, ExamSection, ExamType
from myna.languages import Level

ValueT = TypeVar("ValueT")

MAX_BANDS = {ExamType.IELTS: 9, ExamType.TOEFL: 6}
MAX_TASK_SCORES = {ExamType.IELTS: 9, ExamType.TOEFL: 5}
MIN_TOEFL_BAND = 1.0

# Ratings use TOEFL's 0-5 task scale, extended to reach IELTS band 9.
IELTS_BANDS_PER_RATING_POINT = 1.5
MAX_RATING = (MAX_BANDS[ExamType.IELTS] - 1) / IELTS_BANDS_PER_RATING_POINT

_IELTS_BANDS = [9, 8.5, 8, 7.5, 7, 6.5, 6, 5.5, 5, 4.5, 4, 3.5, 3, 2.5, 2, 1, 0]
_IELTS_MIN_RAW_SCORES = {
    ExamSection.LISTENING: [39, 37, 35, 32, 30, 26, 23, 18, 16, 13, 10, 8, 6, 4, 2, 1, 0],
    ExamSection.READING: [39, 37, 35, 33, 30, 27, 23, 19, 15, 13, 10, 8, 6, 4, 2, 1, 0],
}
_TOEFL_BANDS = [6, 5.5, 5, 4.5, 4, 3.5, 3, 2.5, 2, 1.5, 1]
_TOEFL_MIN_RAW_SCORES = [33, 31, 28, 25, 21, 18, 15, 12, 10, 7, 0]
_TOEFL_LOWER_BANDS = [4, 3.5, 3, 2.5, 2, 1.5, 1]
_TOEFL_LOWER_MIN_RAW_SCORES = [24, 21, 17, 14, 11, 8, 0]
_TOEFL_MIN_TOTALS = [114, 107, 95, 86, 72, 58, 44, 34, 24, 12, 0]
_TOEFL_MAX_TOTALS = [120, 113, 106, 94, 85, 71, 57, 43, 33, 23, 11]


def _get_table_value(score: float, minimums: Sequence[float], values: Sequence[ValueT]) -> ValueT:
    return next(value for minimum, value in zip(minimums, values, strict=True) if score >= minimum)


def round_to_half(value: float) -> float:
    """Round .25 and .75 up, which the built-in round does not do consistently."""
    return math.floor(value * 2 + 0.5) / 2


def compute_total(bands: Sequence[float]) -> float:
    return round_to_half(mean(bands))


def convert_ielts_raw_score(section: ExamSection, raw_score: float) -> float:
    return _get_table_value(raw_score, _IELTS_MIN_RAW_SCORES[section], _IELTS_BANDS)


def convert_toefl_raw_score(route: ExamRoute, raw_score: float) -> float:
    if route is ExamRoute.LOWER:
        return _get_table_value(raw_score, _TOEFL_LOWER_MIN_RAW_SCORES, _TOEFL_LOWER_BANDS)
    return _get_table_value(raw_score, _TOEFL_MIN_RAW_SCORES, _TOEFL_BANDS)


def convert_toefl_task_points(raw_score: float, max_raw_score: int) -> float:
    band_range = MAX_BANDS[ExamType.TOEFL] - MIN_TOEFL_BAND
    return round_to_half(MIN_TOEFL_BAND + band_range * raw_score / max_raw_score)


def convert_rating(exam_type: ExamType, rating: float) -> float:
    """Return an IELTS band from 1 to 9, or a TOEFL task score from 0 to 5."""
    score = 1 + IELTS_BANDS_PER_RATING_POINT * rating if exam_type is ExamType.IELTS else rating
    return min(round_to_half(score), MAX_TASK_SCORES[exam_type])


def get_comparable_total(toefl_band: float) -> int:
    """Return the midpoint, rounded up, of the band's range on the 0-120 scale."""
    index = _TOEFL_BANDS.index(toefl_band)
    return math.ceil((_TOEFL_MIN_TOTALS[index] + _TOEFL_MAX_TOTALS[index]) / 2)


def get_level(exam_type: ExamType, band: float) -> Level | None:
    if exam_type is ExamType.IELTS:
        return _get_table_value(
            band, [8.5, 7, 5.5, 4, 0], [Level.C2, Level.C1, Level.B2, Level.B1, None]
        )
    return _get_table_value(band, [6, 5, 4, 3, 2, 1], sorted(Level, reverse=True))
