from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import BigInteger, Field, Index, SQLModel, desc

from myna.columns import create_enum_column, create_json_column
from myna.languages import LocalizedText, TargetLanguage


class LessonStatus(StrEnum):
    NOT_STARTED = "notStarted"
    IN_PROGRESS = "inProgress"
    DONE = "done"


class ActivityType(StrEnum):
    LESSON = "lesson"
    REPEATED_LESSON = "repeatedLesson"
    CARD_REVIEW = "cardReview"
    REVIEW_SESSION = "reviewSession"
    DRILL_PHRASE = "drillPhrase"
    TUTOR_EXCHANGE = "tutorExchange"
    QUIZ = "quiz"
    SCENARIO = "scenario"
    GAME_LEVEL = "gameLevel"
    MOCK_SECTION = "mockSection"
    LEVEL_COMPLETION = "levelCompletion"


class SyncCounter(SQLModel, table=True):
    """The last version given to a user's records, and their total size.

    Its row lock orders that user's writes, so versions become visible in ascending order and a
    cursor cannot skip one. A database sequence gives no such guarantee.
    """

    __tablename__ = "sync_counters"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    version: int
    size_bytes: int = Field(sa_type=BigInteger, sa_column_kwargs={"server_default": "0"})


class SyncedRow(SQLModel):
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: str = Field(primary_key=True)
    updated_at: datetime
    version: int


class Card(SyncedRow, table=True):
    __tablename__ = "cards"
    __table_args__ = (
        Index("ix_cards_version", "user_id", "version"),
        Index("ix_cards_lapses", "user_id", "target_lang", desc("lapses"), "due_at"),
    )

    target_lang: TargetLanguage = Field(sa_column=create_enum_column(TargetLanguage))
    word: str
    translation: LocalizedText = Field(sa_column=create_json_column(LocalizedText))
    example: str
    example_translation: LocalizedText = Field(sa_column=create_json_column(LocalizedText))
    part_of_speech: str | None
    gender: str | None
    picture: str | None
    ease: float
    interval_days: int
    reps: int
    lapses: int
    due_at: datetime


class LessonProgress(SyncedRow, table=True):
    __tablename__ = "lesson_progress"
    __table_args__ = (Index("ix_lesson_progress_version", "user_id", "version"),)

    status: LessonStatus = Field(sa_column=create_enum_column(LessonStatus))
    step_index: int
    score: int


class PracticedWord(SyncedRow, table=True):
    __tablename__ = "practiced_words"
    __table_args__ = (
        Index("ix_practiced_words_version", "user_id", "version"),
        Index("ix_practiced_words_score", "user_id", "target_lang", "score"),
    )

    target_lang: TargetLanguage = Field(sa_column=create_enum_column(TargetLanguage))
    word: str
    score: int


class Activity(SyncedRow, table=True):
    __tablename__ = "activities"
    __table_args__ = (
        Index("ix_activities_version", "user_id", "version"),
        Index("ix_activities_subject", "user_id", "type", "subject_id"),
    )

    type: ActivityType = Field(sa_column=create_enum_column(ActivityType))
    target_lang: TargetLanguage = Field(sa_column=create_enum_column(TargetLanguage))
    subject_id: str | None
    xp: int
    local_date: date
