"""Finds the lesson's grammar note that a question is about."""

import math
from collections import Counter
from collections.abc import Iterable, Sequence

from myna.content.lessons import GrammarNote
from myna.tutor.text.tokenizer import Tokenizer

STEM_LENGTH = 7
BODY_WEIGHT = 0.6
MIN_SCORE = 0.4
MIN_HEADING_SCORE = 0.99


class GrammarIndex:
    def __init__(self, notes: Sequence[GrammarNote], language: str, tokenizer: Tokenizer) -> None:
        """`notes` are in course order, so that the most basic of equally good notes is found."""
        self._notes = notes
        self._tokenizer = tokenizer
        self._headings = [self._collect_stems(note.heading.values()) for note in notes]
        self._bodies = [self._collect_stems(_list_body_texts(note, language)) for note in notes]
        self._note_counts = Counter(
            stem
            for heading, body in zip(self._headings, self._bodies, strict=True)
            for stem in heading | body
        )

    def find_note(self, query: str, requires_heading: bool) -> GrammarNote | None:
        weights = {
            stem: math.log(1 + len(self._notes) / max(self._note_counts[stem], 1))
            for stem in self._collect_stems([query]) - set(self._tokenizer.settings.articles)
        }
        scores = [
            sum(weights[stem] for stem in heading & weights.keys())
            + sum(weights[stem] * BODY_WEIGHT for stem in (body - heading) & weights.keys())
            for heading, body in zip(self._headings, self._bodies, strict=True)
        ]
        min_score = MIN_HEADING_SCORE if requires_heading else MIN_SCORE
        if max(scores, default=0) <= min_score * sum(weights.values()):
            return None
        return self._notes[scores.index(max(scores))]

    def _collect_stems(self, texts: Iterable[str]) -> set[str]:
        return {word[:STEM_LENGTH] for word in self._tokenizer.split_words(" ".join(texts))}


def _list_body_texts(note: GrammarNote, language: str) -> list[str]:
    explanations = [text for key, text in note.explanation.items() if key == language]
    return [*explanations, *(cell for row in note.table for cell in row)]
