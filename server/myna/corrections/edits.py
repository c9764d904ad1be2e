"""Edits to a text, and their composition over several passes."""

from dataclasses import dataclass, replace
from enum import StrEnum

from myna.languages import LocalizedText

HINT_PLACEHOLDER = "{hint}"


class EditKind(StrEnum):
    SPELLING = "spelling"
    GRAMMAR = "grammar"


@dataclass(frozen=True)
class Edit:
    """Replaces `text[start:end]`. An insertion or deletion includes a neighboring word."""

    start: int
    end: int
    replacement: str
    rule_id: str
    kind: EditKind
    reason: LocalizedText

    @property
    def length_change(self) -> int:
        return len(self.replacement) - (self.end - self.start)

    def shift_span(self, offset: int) -> "Edit":
        return replace(self, start=self.start + offset, end=self.end + offset)


@dataclass(frozen=True)
class CorrectionResult:
    fixed_text: str
    edits: list[Edit]
    """Sorted by `start`, without overlaps."""


def format_reason(templates: LocalizedText, hint: str) -> LocalizedText:
    return {language: text.replace(HINT_PLACEHOLDER, hint) for language, text in templates.items()}


def apply_edits(text: str, edits: list[Edit]) -> str:
    for edit in reversed(edits):
        text = text[: edit.start] + edit.replacement + text[edit.end :]
    return text


class EditBuffer:
    """Takes edits to the current `text` and keeps them as `edits` to the original text."""

    def __init__(self, text: str) -> None:
        self.text = text
        self.edits: list[Edit] = []

    def apply_edit(self, edit: Edit) -> None:
        # `edit`, `start` and `end` are offsets into `self.text`. Adding `offset` converts the
        # offsets of an earlier edit, which refer to the original text.
        preceding, overlapping, following = [], [], []
        start, end, offset = edit.start, edit.end, 0
        for earlier in self.edits:
            earlier_start = earlier.start + offset
            earlier_end = earlier_start + len(earlier.replacement)
            offset += earlier.length_change
            if earlier_end <= edit.start:
                preceding.append(earlier)
            elif earlier_start >= edit.end:
                following.append(earlier)
            else:
                overlapping.append(earlier)
                start, end = min(start, earlier_start), max(end, earlier_end)

        self.text = apply_edits(self.text, [edit])
        merged = replace(
            _merge_explanations([*overlapping, edit]),
            start=start - _sum_length_changes(preceding),
            end=end - _sum_length_changes(preceding + overlapping),
            replacement=self.text[start : end + edit.length_change],
        )
        self.edits = [*preceding, merged, *following]


def _sum_length_changes(edits: list[Edit]) -> int:
    return sum(edit.length_change for edit in edits)


def _merge_explanations(edits: list[Edit]) -> Edit:
    """Return the first grammar edit, or else the first edit, with the reasons of all `edits`."""
    primary = next((edit for edit in edits if edit.kind is EditKind.GRAMMAR), edits[0])
    reason = {
        language: " ".join(dict.fromkeys(edit.reason[language] for edit in edits))
        for language in primary.reason
    }
    return replace(primary, reason=reason)
