"""Format of one section of a mock test: modules, parts, groups and items."""

from typing import Self

from pydantic import Field, model_validator

from myna.content.exams.figures import ExamFigure
from myna.content.exams.items import ChoiceItem, GapItem, Item
from myna.content.exams.terms import ExamRoute, ExamSkill
from myna.content.exams.typed_answers import WordLimit
from myna.content.fields import ContentModel, Text, Voice, require_unique


class ItemGroup(ContentModel):
    skill: ExamSkill
    instructions: Text
    heading: Text | None = None
    figure: ExamFigure | None = None
    options: list[Text] = []
    """The options, in display order, of every choice item without distractors."""
    word_limit: WordLimit | None = None
    items: list[Item] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_keys(self) -> Self:
        require_unique(self.options, "options")
        for item in self.items:
            if isinstance(item, GapItem):
                self._require_word_limit(item)
            elif isinstance(item, ChoiceItem) and not item.distractors:
                self._require_option(item.answer)
        return self

    def _require_option(self, answer: str) -> None:
        if answer not in self.options:
            raise ValueError(f"answer={answer!r} is not listed in options")

    def _require_word_limit(self, item: GapItem) -> None:
        if self.word_limit is None:
            raise ValueError("wordLimit is required for gap items")
        for answer in [item.answer, *item.alternatives]:
            if not self.word_limit.allows_answer(answer):
                raise ValueError(f"answer={answer!r} exceeds wordLimit")


class ExamScriptLine(ContentModel):
    speaker: Text
    text: Text = Field(max_length=2000)


class ExamParagraph(ContentModel):
    label: Text | None = None
    """The letter by which questions refer to the paragraph, or the author of a post."""
    text: Text
    """May contain line breaks."""


class SectionPart(ContentModel):
    """One passage, recording or task, with its questions."""

    title: Text
    is_scored: bool = True
    """False for TOEFL's trial questions, which look like the others."""
    passage: list[ExamParagraph] = []
    speakers: dict[Text, Voice] = {}
    script: list[ExamScriptLine] = []
    preview_seconds: int = Field(default=2, ge=0)
    """The silence before the script plays."""
    answer_seconds: int | None = Field(default=None, gt=0)
    """The time for each question, in a module without `sharedSeconds`."""
    groups: list[ItemGroup] = Field(min_length=1)

    @property
    def number_count(self) -> int:
        return sum(item.number_count for group in self.groups for item in group.items)

    @model_validator(mode="after")
    def validate_speakers(self) -> Self:
        require_unique(self.speakers.values(), "voices")
        if unlisted := {line.speaker for line in self.script} - self.speakers.keys():
            raise ValueError(f"speakers does not list {sorted(unlisted)}")
        return self


class SectionModule(ContentModel):
    title: Text
    directions: Text
    route: ExamRoute | None = None
    shared_seconds: int | None = Field(default=None, gt=0)
    """One timer for all parts. The duration of their recordings is added to it."""
    parts: list[SectionPart] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_timers(self) -> Self:
        for part in self.parts:
            if (self.shared_seconds is None) == (part.answer_seconds is None):
                raise ValueError(f"part={part.title!r} needs either answerSeconds or sharedSeconds")
        return self


class SectionFile(ContentModel):
    modules: list[SectionModule] = Field(min_length=1)

    def list_parts(self, route: ExamRoute) -> list[SectionPart]:
        """Return the parts that a candidate on `route` takes."""
        modules = [module for module in self.modules if module.route in (None, route)]
        return [part for module in modules for part in module.parts]
