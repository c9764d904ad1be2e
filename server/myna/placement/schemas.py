from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from myna.content.fields import ContentId
from myna.courses.schemas import ModuleRead
from myna.languages import Level
from myna.placement.estimation import PlacementSkill
from myna.schemas import Schema
from myna.speech.schemas import SpeechClipRead


class PlacementRequest(Schema):
    enrollment_id: UUID


class PlacementAnswer(Schema):
    """An answer with neither `option` nor `speechAttemptId` means "I don't know"."""

    item_id: ContentId
    option: str | None = None
    """For a question: one of its options."""
    speech_attempt_id: UUID | None = None
    """For the sentence: the learner's scored recording of it."""


class PlacementQuestionRead(Schema):
    type: Literal["question"] = "question"
    item_id: str
    skill: PlacementSkill
    prompt: str
    """A question, or a sentence with one ___."""
    options: list[str]
    clip: SpeechClipRead | None
    """The audio of a listening item."""


class PlacementSentenceRead(Schema):
    type: Literal["sentence"] = "sentence"
    item_id: str
    text: str


class PlacementSkillLevel(Schema):
    skill: PlacementSkill
    level: Level


class PlacementResult(Schema):
    type: Literal["result"] = "result"
    level: Level
    skill_levels: list[PlacementSkillLevel]
    pronunciation_score: int | None
    """0 to 100, or null when no sentence was spoken. One sentence cannot measure a CEFR level."""
    start_module: ModuleRead | None
    """Null when the level has no published module."""


PlacementStep = Annotated[
    PlacementQuestionRead | PlacementSentenceRead | PlacementResult, Field(discriminator="type")
]


class PlacementAttemptRead(Schema):
    id: UUID
    answered_count: int
    item_count: int
    step: PlacementStep
