"""Formats of the preparation lessons and guides. Only titles are translated."""

from pydantic import Field

from myna.content.exams.figures import ExamFigure
from myna.content.exams.terms import ExamSection, ExamSkill
from myna.content.fields import ContentId, ContentModel, MultilingualText, Text
from myna.content.questions import Question


class ExamTip(ContentModel):
    heading: Text
    text: Text
    """May have emphasis between ** markers."""


class ExamMaterial(ContentModel):
    text: Text | None = None
    """A passage or task to read. May contain line breaks."""
    audio_text: Text | None = Field(default=None, max_length=2000)
    """Played through POST /speech/clips, and shown only after the answer."""
    figure: ExamFigure | None = None


class ExamWorkedExample(ExamMaterial):
    question: Text
    steps: list[Text] = Field(min_length=2)
    """The reasoning that leads to the answer."""
    answer: Text


class ExamPractice(ExamMaterial):
    """The material stays available during all of the questions."""

    questions: list[Question] = Field(min_length=3)


class ExamLesson(ContentModel):
    id: ContentId
    """The ID of its lessonProgress record, so it never changes."""
    section: ExamSection
    order: int = Field(ge=1)
    title: MultilingualText
    skills: list[ExamSkill] = Field(min_length=1)
    technique: list[ExamTip] = Field(min_length=3)
    example: ExamWorkedExample
    practice: ExamPractice


class ExamChecklistEntry(ContentModel):
    id: ContentId
    text: Text


class ExamGuide(ContentModel):
    title: MultilingualText
    tips: list[ExamTip] = Field(min_length=3)
    checklist: list[ExamChecklistEntry] = []


class ExamCourse(ContentModel):
    lessons: list[ExamLesson]
    """Three per section, sorted by the exam's order of sections and then by `order`."""
    strategy_guide: ExamGuide
    test_day_guide: ExamGuide
