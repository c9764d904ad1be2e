import pytest

from myna.content.exams.terms import ExamRoute, ExamSection, ExamType
from myna.exams.scoring import bands

IELTS_BANDS = [9, 8.5, 8, 7.5, 7, 6.5, 6, 5.5, 5, 4.5, 4, 3.5, 3, 2.5]
IELTS_MIN_RAW_SCORES = {
    ExamSection.LISTENING: [39, 37, 35, 32, 30, 26, 23, 18, 16, 13, 10, 8, 6, 4],
    ExamSection.READING: [39, 37, 35, 33, 30, 27, 23, 19, 15, 13, 10, 8, 6, 4],
}
IELTS_BOUNDARIES = [
    (section, raw_score, band)
    for section, raw_scores in IELTS_MIN_RAW_SCORES.items()
    for raw_score, band in zip(raw_scores, IELTS_BANDS, strict=True)
]
TOEFL_CONCORDANCE = [
    (6, "C2", 117),
    (5.5, "C1", 110),
    (5, "C1", 101),
    (4.5, "B2", 90),
    (4, "B2", 79),
    (3.5, "B1", 65),
    (3, "B1", 51),
    (2.5, "A2", 39),
    (2, "A2", 29),
    (1.5, "A1", 18),
    (1, "A1", 6),
]


@pytest.mark.parametrize(("section", "raw_score", "band"), IELTS_BOUNDARIES)
def test_ielts_band_starts_at_its_minimum_raw_score(section, raw_score, band):
    assert bands.convert_ielts_raw_score(section, raw_score) == band
    assert bands.convert_ielts_raw_score(section, raw_score - 1) == band - 0.5


@pytest.mark.parametrize(
    ("section_bands", "expected"),
    [
        ([6, 6, 6, 6.5], 6),
        ([6, 6, 6.5, 6.5], 6.5),
        ([7, 7, 6.5, 6.5], 7),
        ([5, 5, 5, 5.5], 5),
        ([5, 5, 5.5, 5.5], 5.5),
    ],
    ids=["6.125", "6.25", "6.75", "5.125", "5.25"],
)
def test_total_is_mean_rounded_half_up(section_bands, expected):
    assert bands.compute_total(section_bands) == expected


@pytest.mark.parametrize(("band", "level", "comparable_total"), TOEFL_CONCORDANCE)
def test_toefl_band_follows_concordance(band, level, comparable_total):
    assert bands.get_level(ExamType.TOEFL, band) == level
    assert bands.get_comparable_total(band) == comparable_total


@pytest.mark.parametrize(
    ("min_band", "max_band", "expected"),
    [(0, 3.5, None), (4, 5, "B1"), (5.5, 6.5, "B2"), (7, 8, "C1"), (8.5, 9, "C2")],
)
def test_ielts_band_range_has_cefr_level(min_band, max_band, expected):
    assert {bands.get_level(ExamType.IELTS, band) for band in (min_band, max_band)} == {expected}


@pytest.mark.parametrize(
    ("route", "raw_score", "expected"),
    [(ExamRoute.UPPER, 35, 6), (ExamRoute.LOWER, 26, 4), (ExamRoute.LOWER, 0, 1)],
)
def test_toefl_route_limits_band(route, raw_score, expected):
    assert bands.convert_toefl_raw_score(route, raw_score) == expected


@pytest.mark.parametrize(("raw_score", "expected"), [(0, 1), (12, 4), (20, 6)])
def test_toefl_task_points_span_band_scale(raw_score, expected):
    assert bands.convert_toefl_task_points(raw_score, 20) == expected
