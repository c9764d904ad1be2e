"""Format of the placement file of one language and level."""

from typing import Literal, Self

from pydantic import Field, model_validator

from myna.content.fields import ContentId, ContentModel, Text
from myna.content.questions import MultipleChoice


class PlacementQuestion(MultipleChoice):
    id: ContentId
    skill: Literal["grammar", "vocabulary", "listening"]
    audio_text: Text | None = Field(default=None, max_length=500)
    """The text that a listening item plays and does not show."""
    prompt: Text
    """A question, or a sentence with one ___, in the target language."""

    @model_validator(mode="after")
    def validate_audio_text(self) -> Self:
        if (self.skill == "listening") != (self.audio_text is not None):
            raise ValueError("audioText is required for skill=listening and forbidden otherwise")
        return self


class PlacementSentence(ContentModel):
    id: ContentId
    text: Text


class PlacementFile(ContentModel):
    items: list[PlacementQuestion] = Field(min_length=15)
    sentences: list[PlacementSentence] = Field(min_length=2)
