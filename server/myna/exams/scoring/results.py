"""Assesses every answer of an attempt and builds its result."""

from collections import defaultdict
from collections.abc import Sequence

from myna.content.exams.items import EssayItem, KeyedItem
from myna.content.exams.preparation import ExamLesson
from myna.content.exams.terms import ExamSection, ExamType
from myna.corrections.corrector import Corrector
from myna.exams.models import MockStage, RecordingAnalysis
from myna.exams.schemas.results import ExamAnswerFlag, ExamAssessment, ExamNextStep, ExamResult
from myna.exams.scoring import bands
from myna.exams.scoring.marking import mark_item
from myna.exams.scoring.sections import AssessedItem, find_weakest_skill, score_section
from myna.exams.scoring.speaking import assess_recording
from myna.exams.scoring.writing import assess_essay


def assess_stage(
    exam_type: ExamType, stage: MockStage, corrector: Corrector
) -> dict[int, ExamAssessment]:
    assessments = {}
    for entry in stage.content.list_items():
        values = stage.get_values(entry.number)
        if isinstance(entry.item, KeyedItem):
            assessment = mark_item(entry.number, entry.item, values)
        elif isinstance(entry.item, EssayItem):
            assessment = assess_essay(exam_type, entry, entry.item, "\n".join(values), corrector)
        else:
            analysis = stage.recording_analysis or RecordingAnalysis(flag=ExamAnswerFlag.BLANK)
            assessment = assess_recording(
                exam_type, entry, analysis, stage.content.answer_seconds, corrector
            )
        assessments[entry.number] = assessment
    return assessments


def _group_scored_items(stages: Sequence[MockStage]) -> dict[ExamSection, list[AssessedItem]]:
    items: dict[ExamSection, list[AssessedItem]] = defaultdict(list)
    for stage in stages:
        items[stage.section] += [
            AssessedItem(entry, stage.assessments[entry.number])
            for entry in stage.content.list_items()
            if entry.part.is_scored
        ]
    return items


def _choose_next_step(
    exam_type: ExamType, section: ExamSection, items: list[AssessedItem], lessons: list[ExamLesson]
) -> ExamNextStep | None:
    skill = find_weakest_skill(exam_type, items)
    if skill is None:
        return None
    section_lessons = [lesson for lesson in lessons if lesson.section is section]
    lesson = next((lesson for lesson in section_lessons if skill in lesson.skills), None)
    return ExamNextStep(section=section, skill=skill, lesson_id=(lesson or section_lessons[0]).id)


def build_result(
    exam_type: ExamType, stages: Sequence[MockStage], lessons: list[ExamLesson]
) -> ExamResult:
    """Each of `stages` has its assessments."""
    items = _group_scored_items(stages)
    routes = {stage.section: stage.content.route for stage in stages if stage.content.route}
    scores = [
        score_section(exam_type, section, routes.get(section), items[section]) for section in items
    ]
    section_bands = {score.section: score.band for score in scores if score.band is not None}
    result = ExamResult(max_band=bands.MAX_BANDS[exam_type], section_scores=scores)
    if not section_bands:
        return result

    result.total = bands.compute_total(list(section_bands.values()))
    result.level = bands.get_level(exam_type, result.total)
    if exam_type is ExamType.TOEFL and len(section_bands) == len(ExamSection):
        result.comparable_total = bands.get_comparable_total(result.total)
    next_steps = (
        _choose_next_step(exam_type, section, items[section], lessons)
        for section in sorted(section_bands, key=lambda section: section_bands[section])
    )
    result.next_step = next(filter(None, next_steps), None)
    return result
