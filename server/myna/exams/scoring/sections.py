"""Combines the assessments of a section into its band, and finds what lost the most."""

from collections import defaultdict
from dataclasses import dataclass
from statistics import fmean

from myna.content.exams.items import EssayItem
from myna.content.exams.terms import ExamRoute, ExamSection, ExamSkill, ExamType, WritingTask
from myna.exams.schemas.results import (
    ExamAnswerFlag,
    ExamAssessment,
    ExamCriterion,
    ExamCriterionScore,
    ExamSectionScore,
)
from myna.exams.scoring import bands
from myna.exams.scoring.criteria import get_criterion_skill
from myna.exams.stages import NumberedItem

_SKILLS_BY_FLAG = {
    ExamAnswerFlag.BLANK: ExamSkill.TIMING,
    ExamAnswerFlag.SILENT: ExamSkill.FLUENCY,
    ExamAnswerFlag.TOO_SHORT: ExamSkill.DEVELOPMENT,
    ExamAnswerFlag.REPEATED: ExamSkill.DEVELOPMENT,
    ExamAnswerFlag.INCOHERENT: ExamSkill.GRAMMAR,
    ExamAnswerFlag.NOT_ENGLISH: ExamSkill.RELEVANCE,
    ExamAnswerFlag.COPIED: ExamSkill.RELEVANCE,
    ExamAnswerFlag.OFF_TOPIC: ExamSkill.RELEVANCE,
}


@dataclass(frozen=True)
class AssessedItem:
    entry: NumberedItem
    assessment: ExamAssessment


def _get_weight(exam_type: ExamType, entry: NumberedItem) -> int:
    """In IELTS, Task 2 counts double and a spoken answer counts by its time limit."""
    if isinstance(entry.item, EssayItem) and entry.item.task is WritingTask.ESSAY:
        return 2
    return (entry.part.answer_seconds or 1) if exam_type is ExamType.IELTS else 1


def _average_criteria(exam_type: ExamType, items: list[AssessedItem]) -> list[ExamCriterionScore]:
    scores: dict[ExamCriterion, list[float]] = defaultdict(list)
    weights: dict[ExamCriterion, list[int]] = defaultdict(list)
    for item in items:
        for criterion_score in item.assessment.criteria:
            scores[criterion_score.criterion].append(criterion_score.score)
            weights[criterion_score.criterion].append(_get_weight(exam_type, item.entry))
    return [
        ExamCriterionScore(
            criterion=criterion,
            score=bands.round_to_half(fmean(scores[criterion], weights[criterion])),
            max_score=bands.MAX_TASK_SCORES[exam_type],
        )
        for criterion in scores
    ]


def score_section(
    exam_type: ExamType, section: ExamSection, route: ExamRoute | None, items: list[AssessedItem]
) -> ExamSectionScore:
    scored = [item.assessment for item in items if item.assessment.score is not None]
    raw_score = sum(assessment.score or 0 for assessment in scored)
    max_raw_score = sum(assessment.max_score for assessment in scored)
    result = ExamSectionScore(
        section=section, band=None, route=route, has_unscored_answers=len(scored) < len(items)
    )
    # Skipped questions alone say nothing about a candidate whose speech was not transcribed.
    if result.has_unscored_answers and raw_score == 0:
        return result

    result.criteria = _average_criteria(exam_type, items)
    if exam_type is ExamType.IELTS and section is ExamSection.WRITING:
        # Each task has a criterion of its own, so the mean of `criteria` would lose the weights.
        task_bands = [item.assessment.score or 0 for item in items]
        weights = [_get_weight(exam_type, item.entry) for item in items]
        result.band = bands.round_to_half(fmean(task_bands, weights))
        return result
    if exam_type is ExamType.IELTS and section is ExamSection.SPEAKING:
        result.band = bands.compute_total([criterion.score for criterion in result.criteria])
        return result

    result.raw_score, result.max_raw_score = raw_score, max_raw_score
    if exam_type is ExamType.IELTS:
        result.band = bands.convert_ielts_raw_score(section, raw_score)
    elif route:
        result.band = bands.convert_toefl_raw_score(route, raw_score)
    else:
        result.band = bands.convert_toefl_task_points(raw_score, max_raw_score)
    return result


def _list_losses(item: AssessedItem) -> list[tuple[ExamSkill, float]]:
    assessment = item.assessment
    if assessment.score is None:
        return []
    lost_score = assessment.max_score - assessment.score
    if assessment.flag:
        return [(_SKILLS_BY_FLAG[assessment.flag], lost_score)]
    if not assessment.criteria:
        skill = item.entry.group.skill if any(assessment.values) else ExamSkill.TIMING
        return [(skill, lost_score)]
    return [
        (
            get_criterion_skill(item.entry, criterion.criterion),
            (criterion.max_score - criterion.score) / len(assessment.criteria),
        )
        for criterion in assessment.criteria
    ]


def find_weakest_skill(exam_type: ExamType, items: list[AssessedItem]) -> ExamSkill | None:
    losses: dict[ExamSkill, float] = defaultdict(float)
    for item in items:
        for skill, lost_score in _list_losses(item):
            if lost_score:
                losses[skill] += lost_score * _get_weight(exam_type, item.entry)
    return max(losses, key=lambda skill: losses[skill], default=None)
