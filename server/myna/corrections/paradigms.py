"""Expands a paradigm file into word forms."""

from collections.abc import Iterator
from functools import cache
from typing import NamedTuple

from myna.content.corrections import FormsByRow, ParadigmFile, WordGroup
from myna.corrections.tags import REGULARIZED, Tags

INHERITED_CELL = "_"
MISSING_CELL = "-"
EMPTY_ENDING = "0"
VARIANT_SEPARATOR = "/"


class Form(NamedTuple):
    text: str
    tags: Tags


@cache
def parse_tags(*lines: str) -> Tags:
    """Cached so that the many forms with equal tags share one set."""
    return frozenset(" ".join(lines).split())


def generate_forms(paradigm: ParadigmFile, group: WordGroup, lemma: str) -> Iterator[Form]:
    """Yield the forms of `lemma`. A form that a more specific table overrides is REGULARIZED."""
    tables = _select_tables(paradigm, group, lemma)
    for row, columns in paradigm.rows.items():
        cell_rows = [(stem, forms[row].split()) for stem, forms in tables if row in forms]
        for index, column_tags in enumerate(columns):
            texts: list[str] = []
            for stem, cells in cell_rows:
                if cells[index] != INHERITED_CELL:
                    for text in texts:
                        yield Form(text, parse_tags(group.tags, column_tags, REGULARIZED))
                    texts = _expand_cell(stem, cells[index])
            for text in texts:
                yield Form(text, parse_tags(group.tags, column_tags))


def _select_tables(
    paradigm: ParadigmFile, group: WordGroup, lemma: str
) -> list[tuple[str, FormsByRow]]:
    """Return each table that applies to `lemma` with its stem, from general to specific."""
    by_ending = [
        (lemma[:index], forms)
        for index in range(len(lemma), -1, -1)
        if (forms := paradigm.endings.get(f"-{lemma[index:]}"))
    ]
    return [*by_ending, (lemma, group.forms), ("", paradigm.endings.get(lemma, {}))]


def _expand_cell(stem: str, cell: str) -> list[str]:
    if cell == MISSING_CELL:
        return []
    return [stem + ending.replace(EMPTY_ENDING, "") for ending in cell.split(VARIANT_SEPARATOR)]
