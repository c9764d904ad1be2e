"""Mock test questions with their keys. `myna.exams.questions` removes the keys."""

import re
from collections import Counter
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from myna.content.exams.terms import WritingTask
from myna.content.fields import ContentModel, Text, require_unique
from myna.content.questions import GapText

INCOMPLETE_WORD = re.compile(r"([A-Za-z]+)\[([a-z]+)\]")
TILE_SEPARATOR = " | "


class BaseItem(ContentModel):
    explanation: Text

    @property
    def number_count(self) -> int:
        """How many consecutive question numbers the item takes."""
        return 1


class ChoiceItem(BaseItem):
    """Without distractors, the options are those of the group."""

    type: Literal["choice"]
    prompt: Text
    answer: Text
    distractors: list[Text] = []

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        require_unique([self.answer, *self.distractors], "options")
        return self


class SelectionItem(BaseItem):
    type: Literal["selection"]
    prompt: Text
    answers: list[Text] = Field(min_length=2)
    distractors: list[Text] = Field(min_length=2)

    @property
    def number_count(self) -> int:
        return len(self.answers)

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        require_unique([*self.answers, *self.distractors], "options")
        return self


class GapItem(BaseItem):
    type: Literal["gap"]
    prompt: GapText
    answer: Text
    alternatives: list[Text] = []
    """Every other accepted wording and spelling. Numbers in words need no entry."""


class CompletionItem(BaseItem):
    type: Literal["completion"]
    text: Text
    """A paragraph with the second half of some words in brackets: "wa[ter]"."""

    @property
    def incomplete_words(self) -> list[tuple[str, str]]:
        """The visible and the missing letters of each word."""
        return INCOMPLETE_WORD.findall(self.text)

    @property
    def number_count(self) -> int:
        return len(self.incomplete_words)

    @model_validator(mode="after")
    def validate_incomplete_words(self) -> Self:
        for prefix, ending in self.incomplete_words:
            if len(prefix) != len(prefix + ending) // 2:
                raise ValueError(f"word={prefix}[{ending}] must lose exactly its second half")
        indexes = [index for index, word in enumerate(self.text.split()) if "[" in word]
        if not indexes or indexes != list(range(indexes[0], indexes[-1] + 1, 2)):
            raise ValueError(f"every second word must be incomplete, found word_indexes={indexes}")
        return self


class OrderItem(BaseItem):
    type: Literal["order"]
    prompt: Text
    """The line that the sentence responds to."""
    answer: Text
    """The tiles in order, separated by " | ", without a capital that reveals the first."""
    alternatives: list[Text] = []
    distractors: list[Text] = []
    punctuation: Literal[".", "?"]

    @property
    def tiles(self) -> list[str]:
        return self.answer.split(TILE_SEPARATOR)

    @model_validator(mode="after")
    def validate_alternatives(self) -> Self:
        for alternative in self.alternatives:
            if Counter(alternative.split(TILE_SEPARATOR)) != Counter(self.tiles):
                raise ValueError(f"alternative={alternative!r} does not use the tiles of answer")
        return self


class EssayItem(BaseItem):
    type: Literal["essay"]
    task: WritingTask
    prompt: Text
    min_word_count: int = Field(gt=0)
    key_points: list[Text] = Field(min_length=2)
    """For each point that an answer should cover, space-separated words that indicate it."""
    sample_answer: Text


class RepeatItem(BaseItem):
    type: Literal["repeat"]
    prompt: Text
    """The sentence, which is played and not shown."""


class InterviewItem(BaseItem):
    type: Literal["interview"]
    prompt: Text
    cue_points: list[Text] = []
    preparation_seconds: int = Field(default=0, ge=0)
    topic_words: Text
    """Space-separated words, beyond the prompt's, that a relevant answer is likely to use."""


KeyedItem = ChoiceItem | SelectionItem | GapItem | CompletionItem | OrderItem
SpokenItem = RepeatItem | InterviewItem
Item = Annotated[KeyedItem | EssayItem | SpokenItem, Field(discriminator="type")]
