from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from myna.content.dialogues import Backdrop
from myna.content.fields import ContentId
from myna.languages import Goal, Level, LocalizedText, TargetLanguage
from myna.schemas import Schema, UserText

MAX_MESSAGE_LENGTH = 1000
MAX_PHRASE_QUERY_LENGTH = 200


class ChatRole(StrEnum):
    USER = "user"
    TUTOR = "tutor"


class CorrectionChange(Schema):
    """Replaces `original.slice(start, end)`. Offsets count UTF-16 code units, as in JavaScript."""

    start: int
    end: int
    replacement: str


class Correction(Schema):
    original: str
    """The learner's whole message."""
    fixed: str
    reason: str
    """In the interface language, one line per cause, with ** around emphasized words."""
    changes: list[CorrectionChange]
    """Sorted by start, without overlaps."""


class TranslatedPhrase(Schema):
    text: str
    translation: str | None
    """In the interface language. Null when that is the target language."""


class TutorUsageRead(Schema):
    daily_limit: int | None
    """Null with trial or premium, like remainingCount."""
    remaining_count: int | None
    resets_at: datetime


class ChatThreadSelection(Schema):
    enrollment_id: UUID | None = None
    """Defaults to the active enrollment."""


class ChatThreadCreate(ChatThreadSelection):
    scenario_id: ContentId | None = None


class ChatThreadRead(Schema):
    id: UUID
    user_id: UUID
    enrollment_id: UUID
    scenario_id: str | None
    created_at: datetime
    topic_id: str | None
    completed_goal_ids: list[str]


class ChatMessageRead(Schema):
    id: UUID
    thread_id: UUID
    position: int
    """The index within the thread. The opening message has 0."""
    role: ChatRole
    text: str
    translation: str | None
    """Null for the learner's messages, and when the interface language is the target language."""
    note: str | None
    """Help in the interface language, with ** around emphasized words. Shown, but not spoken."""
    correction: Correction | None
    """On a tutor message: the correction of the learner's preceding message."""
    suggestions: list[TranslatedPhrase]
    audio_url: str | None
    """Null for the learner's messages."""
    slow_audio_url: str | None
    created_at: datetime


class ChatMessagePage(Schema):
    messages: list[ChatMessageRead]
    """Newest first."""
    next_cursor: int | None
    """The `before` parameter of the next, older page. Null on the last page."""


class TutorMessageCreate(Schema):
    id: UUID
    """Repeating an ID returns the first reply again and costs nothing."""
    thread_id: UUID
    text: Annotated[UserText, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    is_spoken: bool = False
    """True for an unedited transcript, whose spelling is not the learner's."""


class TutorReplyRead(ChatMessageRead):
    """The tutor's message. The learner's own message has the preceding position."""

    topic_id: str | None
    completed_goal_ids: list[str]
    """Every goal of the scenario that is complete so far."""
    is_scenario_complete: bool
    usage: TutorUsageRead


class TutorTopicRead(Schema):
    id: str
    title: LocalizedText
    picture: str


class TutorTopicSwitch(Schema):
    id: UUID
    """The ID of the tutor's new message. Repeating it returns that message again."""
    topic_id: ContentId


class PhraseSearch(Schema):
    text: Annotated[UserText, Field(min_length=1, max_length=MAX_PHRASE_QUERY_LENGTH)]
    """A word or phrase in the interface language."""
    target_lang: TargetLanguage


class PhraseRead(Schema):
    text: str
    meaning: str
    """The entry in the interface language."""
    example: TranslatedPhrase
    audio_url: str


class PhraseSearchResult(Schema):
    is_match: bool
    """When false, phrases holds the nearest entries, and may be empty."""
    phrases: list[PhraseRead]
    """At most three, best first."""


class ScenarioGoalRead(Schema):
    id: str
    title: LocalizedText
    hints: list[TranslatedPhrase]
    """Sentences that complete the goal, simplest first."""


class ScenarioRead(Schema):
    id: str
    target_lang: TargetLanguage
    level: Level
    learning_goal: Goal
    title: LocalizedText
    description: LocalizedText
    backdrop: Backdrop
    pictures: tuple[str, str]
    goals: list[ScenarioGoalRead]
    expected_phrases: list[str]
    """For the expectedPhrases parameter of speech recognition."""
