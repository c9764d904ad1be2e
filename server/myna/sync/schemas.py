from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, Field

from myna.content.lessons import Gender, PartOfSpeech
from myna.languages import InterfaceLanguage, TargetLanguage
from myna.schemas import Schema, UserText
from myna.sync.models import ActivityType, LessonStatus

PAGE_SIZE = 500
MAX_PULL_LIMIT = 2000


def _convert_to_utc(time: datetime) -> datetime:
    """PostgreSQL parses no UTC offset of 16 hours or more."""
    return time.astimezone(UTC)


Count = Annotated[int, Field(ge=0, le=2**31 - 1)]
Percentage = Annotated[int, Field(ge=0, le=100)]
RecordId = Annotated[str, Field(min_length=1, max_length=250, pattern=r"^[^\x00]*$")]
CardText = Annotated[UserText, Field(max_length=2000)]
# The bounds keep a value representable in every time zone.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(_convert_to_utc),
]


class BaseRecord(Schema):
    id: RecordId
    updated_at: Timestamp


class CardRecord(BaseRecord):
    """A flashcard. Its ID derives from its language and word, so devices agree on it."""

    kind: Literal["card"]
    target_lang: TargetLanguage
    word: CardText
    translation: dict[InterfaceLanguage, CardText]
    example: CardText
    example_translation: dict[InterfaceLanguage, CardText]
    part_of_speech: PartOfSpeech | None
    gender: Gender | None
    picture: CardText | None
    ease: float = Field(ge=1.3, allow_inf_nan=False)
    interval_days: Count
    reps: Count
    lapses: Count
    due_at: Timestamp


class LessonProgressRecord(BaseRecord):
    """Its ID is the lesson's."""

    kind: Literal["lessonProgress"]
    status: LessonStatus
    step_index: Count
    score: Percentage


class PracticedWordRecord(BaseRecord):
    """The latest pronunciation score of a word."""

    kind: Literal["practicedWord"]
    target_lang: TargetLanguage
    word: CardText
    score: Percentage


class ActivityRecord(BaseRecord):
    """Append-only. XP, streak and achievements derive from these records."""

    kind: Literal["activity"]
    type: ActivityType
    target_lang: TargetLanguage
    subject_id: RecordId | None
    """The lesson, scenario or level that was finished."""
    xp: int = Field(ge=0, le=100)
    local_date: date


SyncRecord = Annotated[
    CardRecord | LessonProgressRecord | PracticedWordRecord | ActivityRecord,
    Field(discriminator="kind"),
]


class SyncRequest(Schema):
    cursor: Count
    """The cursor of the last stored page, or 0."""
    records: list[SyncRecord] = Field(max_length=PAGE_SIZE)
    limit: int = Field(default=PAGE_SIZE, ge=1, le=MAX_PULL_LIMIT)
    """The maximum number of records in the response."""


class SyncPage(Schema):
    cursor: int
    latest_cursor: int
    """The cursor that the last page will have, unless more changes arrive."""
    records: list[SyncRecord]
    has_more: bool


class ChangeNotice(Schema):
    """Sent on /sync/notices once after authentication, and then after each change."""

    type: Literal["changed"] = "changed"
    latest_cursor: int | None = None
    """Set after an upload. A device whose cursor equals it has no record to pull."""
