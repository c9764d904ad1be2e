"""Mock tests, attempts and answers."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime, Field, model_validator

from myna.content.exams.terms import ExamSection, ExamType
from myna.exams.schemas.questions import ExamPart
from myna.exams.schemas.results import ExamResult
from myna.languages import LocalizedText
from myna.schemas import Schema, UserText

MAX_ANSWER_LENGTH = 10_000
MAX_VALUE_COUNT = 20
MAX_ANSWER_COUNT = 50
MAX_PAGE_SIZE = 100

ExamId = Annotated[UserText, Field(max_length=80)]


class ExamSectionSummary(Schema):
    section: ExamSection
    minutes: int
    question_count: int


class ExamRead(Schema):
    """A mock test."""

    id: str
    type: ExamType
    title: LocalizedText
    """Without the exam's name, as in "Academic test 1"."""
    sections: list[ExamSectionSummary]


class ExamAttemptState(StrEnum):
    IN_PROGRESS = "inProgress"
    SUBMITTED = "submitted"
    SCORED = "scored"


class ExamAttemptCreate(Schema):
    exam_id: ExamId
    section: ExamSection | None = None
    """Null for the whole test."""


class ExamAttemptFilter(Schema):
    exam_id: ExamId | None = None
    before: AwareDatetime | None = None
    """The `startedAt` of the last attempt of the previous page."""
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ExamAnswer(Schema):
    number: int
    values: list[UserText] = Field(max_length=MAX_VALUE_COUNT)
    """Each question type describes its values. An empty list clears the answer."""
    revision: int = Field(ge=0, lt=2**53)
    """Increases with each change. An answer replaces only one with a lower revision."""

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        if (length := sum(map(len, self.values))) > MAX_ANSWER_LENGTH:
            raise ValueError(f"length={length} exceeds max_length={MAX_ANSWER_LENGTH}")
        return self


class ExamAnswersUpdate(Schema):
    answers: Annotated[list[ExamAnswer], Field(max_length=MAX_ANSWER_COUNT)]
    """The answers that the server has not acknowledged yet."""


class ExamRecordingUpload(Schema):
    audio: UploadFile


class ExamStageRead(Schema):
    """The questions under one timer, among which the candidate moves freely.

    A stage is a whole IELTS section, a TOEFL reading module or writing task, or one question in
    TOEFL Listening and in Speaking. There is no way back to a submitted stage.
    """

    id: UUID
    section: ExamSection
    title: str
    directions: str
    """Shown with a start button while `startedAt` is null."""
    first_number: int
    last_number: int
    answer_seconds: int
    """The time limit, without audio and preparation."""
    has_question_timer: bool
    """True for a single timed question. Its `answerSeconds` are the last before `deadline`."""
    started_at: datetime | None
    deadline: datetime | None
    """Submit the stage at this time, or at once when it has passed."""
    parts: list[ExamPart]
    """Empty until the stage starts."""
    answers: list[ExamAnswer]
    has_recording: bool


class ExamStageReceipt(Schema):
    """What the server received for a closed stage. Anything newer on the device does not count."""

    stage_id: UUID
    revisions: dict[int, int]
    """The revision of each saved answer, by question number."""
    has_recording: bool


class ExamAttemptSummary(Schema):
    id: UUID
    exam_id: str
    type: ExamType
    title: LocalizedText
    state: ExamAttemptState
    sections: list[ExamSectionSummary]
    """All four in order, or the one that is taken alone."""
    finished_sections: list[ExamSection]
    started_at: datetime
    finished_at: datetime | None
    elapsed_seconds: int
    """The time spent in finished stages, without breaks."""
    result: ExamResult | None
    """Present in state scored. Poll the attempt while its state is submitted."""


class ExamAttemptRead(ExamAttemptSummary):
    server_time: datetime
    """Compare deadlines with this time, not with the device's clock."""
    stage: ExamStageRead | None
    """The running or next stage. Null once the attempt is submitted."""
    receipt: ExamStageReceipt | None
    """For the latest stage that was started and has closed."""
