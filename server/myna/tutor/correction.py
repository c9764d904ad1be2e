"""Builds the correction of a message from its fixed text."""

import re

from rapidfuzz.distance import Levenshtein

from myna.corrections.edits import CorrectionResult
from myna.languages import InterfaceLanguage
from myna.tutor.schemas import Correction, CorrectionChange

_WORD = re.compile(r"\w+(?:['’]\w+)*")


def _count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def _create_change(text: str, start: int, end: int, replacement: str) -> CorrectionChange:
    return CorrectionChange(
        start=_count_utf16_units(text[:start]),
        end=_count_utf16_units(text[:end]),
        replacement=replacement,
    )


def convert_corrector_result(
    text: str, result: CorrectionResult, language: InterfaceLanguage
) -> Correction | None:
    if not result.edits:
        return None
    edits = result.edits
    return Correction(
        original=text,
        fixed=result.fixed_text,
        reason="\n".join(dict.fromkeys(edit.reason[language] for edit in edits)),
        changes=[_create_change(text, edit.start, edit.end, edit.replacement) for edit in edits],
    )


def verify_correction(text: str, original: str, fixed: str, reason: str) -> Correction | None:
    """Return None unless `original` occurs in `text` and `fixed` changes one of its words."""
    match = re.search(rf"(?<!\w){re.escape(original)}(?!\w)", text, re.IGNORECASE)
    original_words, fixed_words = _list_words(original), _list_words(fixed)
    if not (match and original_words and fixed_words) or original_words == fixed_words:
        return None
    fixed_text = text[: match.start()] + fixed + text[match.end() :]
    changes = _compute_changes(text, fixed_text)
    return Correction(original=text, fixed=fixed_text, reason=reason, changes=changes)


def _list_words(text: str) -> list[str]:
    return _WORD.findall(text.lower().replace("’", "'"))


def _compute_changes(text: str, fixed_text: str) -> list[CorrectionChange]:
    old_parts = re.split(f"({_WORD.pattern})", text)
    new_parts = re.split(f"({_WORD.pattern})", fixed_text)
    return [
        _create_change(
            text,
            start=len("".join(old_parts[: opcode.src_start])),
            end=len("".join(old_parts[: opcode.src_end])),
            replacement="".join(new_parts[opcode.dest_start : opcode.dest_end]),
        )
        for opcode in Levenshtein.opcodes(old_parts, new_parts)
        if opcode.tag != "equal"
    ]
