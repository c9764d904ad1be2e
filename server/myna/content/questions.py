"""Question formats. The app supplies the instruction and shuffles the options."""

import re
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from myna.content.fields import (
    ContentModel,
    Explanation,
    SentenceTranslation,
    Text,
    require_unique,
)

GAP_MARKER = "___"


def _validate_gap_count(text: str) -> str:
    if (gap_count := text.count(GAP_MARKER)) != 1:
        raise ValueError(f"expected one {GAP_MARKER}, found gap_count={gap_count}")
    return text


GapText = Annotated[Text, AfterValidator(_validate_gap_count)]


def _extract_sorted_words(sentence: str) -> list[str]:
    return sorted(re.findall(r"\w+", sentence.lower()))


class MultipleChoice(ContentModel):
    answer: Text
    distractors: list[Text] = Field(min_length=2, max_length=3)

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        require_unique([self.answer, *self.distractors], "options")
        return self


class ComprehensionQuestion(MultipleChoice):
    """A question about a reading text or a listening transcript."""

    prompt: Text
    evidence: Text
    """The exact words of the text that give the answer. The app shows them as the reason."""


class ChoiceQuestion(MultipleChoice):
    type: Literal["choice"]
    prompt: Text
    """A question, or a line to respond to, in the target language."""
    reason: Explanation


class GapQuestion(ContentModel):
    """Tapped when it has distractors, otherwise typed."""

    type: Literal["gap"]
    text: GapText
    """A sentence with one ___."""
    hint: Text | None = None
    """The dictionary form of the missing word."""
    translation: SentenceTranslation = {}
    answer: Text
    alternatives: list[Text] = []
    """Every other accepted answer."""
    distractors: list[Text] = Field(default=[], max_length=3)
    reason: Explanation

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        require_unique([self.answer, *self.alternatives, *self.distractors], "options")
        return self


class OrderQuestion(ContentModel):
    """The learner orders the space-separated words of the answer."""

    type: Literal["order"]
    translation: SentenceTranslation = {}
    answer: Text
    alternatives: list[Text] = []
    """Every other correct order of the same words."""
    reason: Explanation

    @model_validator(mode="after")
    def validate_alternatives(self) -> Self:
        for alternative in self.alternatives:
            if _extract_sorted_words(alternative) != _extract_sorted_words(self.answer):
                raise ValueError(f"alternative={alternative!r} does not use the words of answer")
        return self


class MatchQuestion(ContentModel):
    type: Literal["match"]
    pairs: list[tuple[Text, Text]] = Field(min_length=3, max_length=5)
    reason: Explanation

    @model_validator(mode="after")
    def validate_pairs(self) -> Self:
        require_unique((left for left, _ in self.pairs), "left options")
        require_unique((right for _, right in self.pairs), "right options")
        return self


class DictationQuestion(ContentModel):
    """The learner hears the answer and types it."""

    type: Literal["dictation"]
    translation: SentenceTranslation = {}
    answer: Text
    alternatives: list[Text] = []
    """Other standard spellings, such as digits for a number."""
    reason: Explanation


class SpeakQuestion(MultipleChoice):
    """The learner says the answer or, without speech, picks it among the distractors."""

    type: Literal["speak"]
    translation: SentenceTranslation = {}
    reason: Explanation


Question = Annotated[
    ChoiceQuestion
    | GapQuestion
    | OrderQuestion
    | MatchQuestion
    | DictationQuestion
    | SpeakQuestion,
    Field(discriminator="type"),
]
