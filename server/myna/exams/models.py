from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from myna.columns import create_enum_column, create_json_column
from myna.content.exams.terms import ExamSection, ExamType
from myna.exams.schemas.attempts import ExamAnswer, ExamAttemptState, ExamSectionSummary
from myna.exams.schemas.results import ExamAnswerFlag, ExamAssessment, ExamResult
from myna.exams.stages import StageContent
from myna.languages import LocalizedText
from myna.schemas import Schema
from myna.speech.recognition.recognizer import RecognizedWord
from myna.speech.schemas import WordScore


class ScheduledClip(Schema):
    path: str
    offset_seconds: float
    duration_seconds: float

    @property
    def end_seconds(self) -> float:
        return self.offset_seconds + self.duration_seconds


class RecordingAnalysis(Schema):
    flag: ExamAnswerFlag | None = None
    transcript: str | None = None
    words: list[RecognizedWord] = []
    """The words of a free answer."""
    word_scores: list[WordScore] = []
    """The words of a sentence that was to be repeated."""


class MockAttempt(SQLModel, table=True):
    __tablename__ = "mock_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    exam_id: str
    type: ExamType = Field(sa_column=create_enum_column(ExamType))
    title: LocalizedText = Field(sa_column=create_json_column(LocalizedText))
    state: ExamAttemptState = Field(
        default=ExamAttemptState.IN_PROGRESS, sa_column=create_enum_column(ExamAttemptState)
    )
    sections: list[ExamSectionSummary] = Field(
        sa_column=create_json_column(list[ExamSectionSummary])
    )
    finished_sections: list[ExamSection] = Field(
        default=[], sa_column=create_json_column(list[ExamSection])
    )
    started_at: datetime
    finished_at: datetime | None = None
    elapsed_seconds: int = 0
    due_at: datetime | None = Field(index=True)
    """When the server acts unasked: it ends a stage or a break, or enqueues scoring again."""
    result: ExamResult | None = Field(
        default=None, sa_column=create_json_column(ExamResult, nullable=True)
    )


class MockStage(SQLModel, table=True):
    """Requests change a stage only while they hold the row lock of its attempt."""

    __tablename__ = "mock_stages"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    attempt_id: UUID = Field(foreign_key="mock_attempts.id", ondelete="CASCADE", index=True)
    order: int
    section: ExamSection = Field(sa_column=create_enum_column(ExamSection))
    content: StageContent = Field(sa_column=create_json_column(StageContent))
    clips: dict[int, ScheduledClip] = Field(
        default={}, sa_column=create_json_column(dict[int, ScheduledClip])
    )
    """By the index of the part."""
    started_at: datetime | None = None
    deadline: datetime | None = None
    is_closed: bool = False
    answers: dict[int, ExamAnswer] = Field(
        default={}, sa_column=create_json_column(dict[int, ExamAnswer])
    )
    """By question number."""
    recording_path: str | None = None
    recording_analysis: RecordingAnalysis | None = Field(
        default=None, sa_column=create_json_column(RecordingAnalysis, nullable=True)
    )
    assessments: dict[int, ExamAssessment] = Field(
        default={}, sa_column=create_json_column(dict[int, ExamAssessment])
    )
    """By question number."""

    def get_values(self, number: int) -> list[str]:
        return self.answers[number].values if number in self.answers else []
