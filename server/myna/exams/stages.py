"""Splits a section into stages, the units that have one deadline each."""

from collections.abc import Iterator
from dataclasses import dataclass

from myna.content.exams.items import InterviewItem, Item, SpokenItem
from myna.content.exams.sections import (
    ExamScriptLine,
    ItemGroup,
    SectionFile,
    SectionModule,
    SectionPart,
)
from myna.content.exams.terms import ExamRoute
from myna.content.fields import Voice
from myna.schemas import Schema

EXAMINER_NAME = "Examiner"


@dataclass(frozen=True)
class NumberedItem:
    number: int
    item: Item
    group: ItemGroup
    part: SectionPart


class StageContent(Schema):
    """An attempt's own copy of its questions, which later edits of the content do not change."""

    title: str
    directions: str
    route: ExamRoute | None
    starts_module: bool
    has_question_timer: bool
    answer_seconds: int
    first_number: int
    parts: list[SectionPart]

    @property
    def starts_section(self) -> bool:
        return self.first_number == 1

    @property
    def last_number(self) -> int:
        return self.first_number + sum(part.number_count for part in self.parts) - 1

    @property
    def preparation_seconds(self) -> int:
        items = [entry.item for entry in self.list_items()]
        return sum(item.preparation_seconds for item in items if isinstance(item, InterviewItem))

    def list_items(self) -> list[NumberedItem]:
        entries = []
        number = self.first_number
        for part in self.parts:
            for group in part.groups:
                for item in group.items:
                    entries.append(NumberedItem(number, item, group, part))
                    number += item.number_count
        return entries


def split_section(section_file: SectionFile) -> list[StageContent]:
    """Return the stages of both routes. Each route continues the routing module's numbers."""
    stages: list[StageContent] = []
    for module in section_file.modules:
        preceding = [stage for stage in stages if stage.route in (None, module.route)]
        number = preceding[-1].last_number + 1 if preceding else 1
        for index, (parts, answer_seconds) in enumerate(_split_module(module)):
            stage = StageContent(
                title=module.title,
                directions=module.directions,
                route=module.route,
                starts_module=index == 0,
                has_question_timer=module.shared_seconds is None,
                answer_seconds=answer_seconds,
                first_number=number,
                parts=parts,
            )
            stages.append(stage)
            number = stage.last_number + 1
    return stages


def _split_module(module: SectionModule) -> Iterator[tuple[list[SectionPart], int]]:
    if module.shared_seconds:
        yield module.parts, module.shared_seconds
    for part in module.parts:
        if part.answer_seconds:
            yield from (([single], part.answer_seconds) for single in _split_part(part))


def _split_part(part: SectionPart) -> Iterator[SectionPart]:
    """Yield one part per item. A shared recording plays before the first item only."""
    speakers, script = part.speakers, part.script
    for group in part.groups:
        for item in group.items:
            if isinstance(item, SpokenItem):
                speakers = {EXAMINER_NAME: Voice.FEMALE}
                script = [ExamScriptLine(speaker=EXAMINER_NAME, text=item.prompt)]
            groups = [group.model_copy(update={"items": [item]})]
            yield part.model_copy(update={"speakers": speakers, "script": script, "groups": groups})
            script = []
