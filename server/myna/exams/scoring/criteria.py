"""The criteria of each task, and the measured skill from which each is scored."""

from collections.abc import Mapping, Sequence
from statistics import mean

from myna.content.exams.terms import ExamSkill, ExamType, WritingTask
from myna.exams.schemas.results import ExamAssessment, ExamCriterion, ExamCriterionScore
from myna.exams.scoring.bands import MAX_TASK_SCORES, convert_rating, round_to_half
from myna.exams.stages import NumberedItem

Ratings = Mapping[ExamSkill, float]

SKILLS_BY_CRITERION = {
    ExamCriterion.TASK_ACHIEVEMENT: ExamSkill.DEVELOPMENT,
    ExamCriterion.TASK_RESPONSE: ExamSkill.DEVELOPMENT,
    ExamCriterion.COHERENCE_AND_COHESION: ExamSkill.ORGANIZATION,
    ExamCriterion.LEXICAL_RESOURCE: ExamSkill.VOCABULARY,
    ExamCriterion.GRAMMAR: ExamSkill.GRAMMAR,
    ExamCriterion.FLUENCY_AND_COHERENCE: ExamSkill.FLUENCY,
    ExamCriterion.PRONUNCIATION: ExamSkill.PRONUNCIATION,
    ExamCriterion.RELEVANCE: ExamSkill.RELEVANCE,
    ExamCriterion.ELABORATION: ExamSkill.DEVELOPMENT,
    ExamCriterion.VARIETY: ExamSkill.VOCABULARY,
    ExamCriterion.SOCIAL_CONVENTIONS: ExamSkill.POLITENESS,
    ExamCriterion.ACCURACY: ExamSkill.GRAMMAR,
    ExamCriterion.FLUENCY: ExamSkill.FLUENCY,
    ExamCriterion.INTELLIGIBILITY: ExamSkill.PRONUNCIATION,
    ExamCriterion.LANGUAGE_USE: ExamSkill.VOCABULARY,
    ExamCriterion.ORGANIZATION: ExamSkill.ORGANIZATION,
}

_IELTS_LANGUAGE_CRITERIA = [ExamCriterion.LEXICAL_RESOURCE, ExamCriterion.GRAMMAR]
WRITING_CRITERIA = {
    WritingTask.REPORT: [
        ExamCriterion.TASK_ACHIEVEMENT,
        ExamCriterion.COHERENCE_AND_COHESION,
        *_IELTS_LANGUAGE_CRITERIA,
    ],
    WritingTask.ESSAY: [
        ExamCriterion.TASK_RESPONSE,
        ExamCriterion.COHERENCE_AND_COHESION,
        *_IELTS_LANGUAGE_CRITERIA,
    ],
    WritingTask.EMAIL: [
        ExamCriterion.ELABORATION,
        ExamCriterion.VARIETY,
        ExamCriterion.SOCIAL_CONVENTIONS,
        ExamCriterion.ACCURACY,
    ],
    WritingTask.DISCUSSION: [
        ExamCriterion.RELEVANCE,
        ExamCriterion.ELABORATION,
        ExamCriterion.VARIETY,
        ExamCriterion.ACCURACY,
    ],
}
INTERVIEW_CRITERIA = {
    ExamType.IELTS: [
        ExamCriterion.FLUENCY_AND_COHERENCE,
        *_IELTS_LANGUAGE_CRITERIA,
        ExamCriterion.PRONUNCIATION,
    ],
    ExamType.TOEFL: [
        ExamCriterion.FLUENCY,
        ExamCriterion.INTELLIGIBILITY,
        ExamCriterion.LANGUAGE_USE,
        ExamCriterion.ORGANIZATION,
    ],
}
REPEAT_CRITERIA = [ExamCriterion.ACCURACY, ExamCriterion.INTELLIGIBILITY, ExamCriterion.FLUENCY]


def get_criterion_skill(entry: NumberedItem, criterion: ExamCriterion) -> ExamSkill:
    if entry.item.type == "repeat" and criterion is ExamCriterion.ACCURACY:
        return ExamSkill.REPETITION
    return SKILLS_BY_CRITERION[criterion]


def assess_criteria(
    exam_type: ExamType,
    entry: NumberedItem,
    criteria: Sequence[ExamCriterion],
    ratings: Ratings | None,
) -> ExamAssessment:
    """Without `ratings`, every criterion scores 0."""
    max_score = MAX_TASK_SCORES[exam_type]
    scores = []
    for criterion in criteria:
        skill = get_criterion_skill(entry, criterion)
        score = convert_rating(exam_type, ratings[skill]) if ratings else 0
        scores.append(ExamCriterionScore(criterion=criterion, score=score, max_score=max_score))
    return ExamAssessment(
        number=entry.number,
        values=[],
        score=round_to_half(mean(criterion.score for criterion in scores)),
        max_score=max_score,
        explanation=entry.item.explanation,
        criteria=scores,
    )
