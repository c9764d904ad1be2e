"""Parses the pattern notation that docs/corrections.md describes."""

import re
from dataclasses import dataclass
from functools import cache

from myna.corrections.tags import Tags

MAX_REPEAT_COUNT = 10
ANY_TOKEN = "_"

_REPEAT_RANGES = {"": (1, 1), "?": (0, 1), "*": (0, MAX_REPEAT_COUNT), "+": (1, MAX_REPEAT_COUNT)}
_ELEMENT = re.compile(r"(?:(?P<label>\d):)?(?P<condition>[^\[\]>:?*+~]+)(?P<repeat>[?*+]?)")
_REWRITE = re.compile(r"(?P<before>.*)\[(?P<target>.*)>(?P<terms>.*)\](?P<after>.*)")


@dataclass(frozen=True, eq=False)
class Element:
    label: str | None
    alternatives: tuple[Tags, ...]
    exclusions: tuple[Tags, ...]
    index_keys: Tags
    """One key per alternative. A token without any of them cannot match."""
    min_count: int
    max_count: int


Pattern = tuple[Element, ...]


@dataclass(frozen=True)
class Term:
    """One item of a replacement. `head` is a literal word, an `@lemma` or an element's label."""

    head: str
    tags: Tags
    controller_labels: tuple[str, ...]


@dataclass(frozen=True)
class Rewrite:
    """Replaces the tokens that `pattern[target_start:target_end]` matches with `terms`."""

    pattern: Pattern
    target_start: int
    target_end: int
    terms: tuple[Term, ...]


@cache
def parse_pattern(source: str) -> Pattern:
    return tuple(map(_parse_element, source.split()))


@cache
def parse_rewrite(source: str) -> Rewrite:
    parts = _REWRITE.fullmatch(source)
    if parts is None:
        raise ValueError(f"pattern={source!r} needs one [wrong > right] section")
    before, target, after = map(parse_pattern, parts.group("before", "target", "after"))
    pattern = before + target + after
    terms = tuple(map(_parse_term, parts["terms"].split()))
    labels = {element.label for element in pattern}
    for term in terms:
        for label in (*term.controller_labels, *filter(str.isdigit, [term.head])):
            if label not in labels:
                raise ValueError(f"label={label!r} is not defined in pattern={source!r}")
    return Rewrite(pattern, len(before), len(before + target), terms)


@cache
def _parse_element(source: str) -> Element:
    parts = _ELEMENT.fullmatch(source)
    if parts is None:
        raise ValueError(f"element={source!r} is not valid pattern notation")
    included, *excluded = parts["condition"].split("!")
    alternatives = [] if included in ("", ANY_TOKEN) else included.split("|")
    return Element(
        parts["label"],
        tuple(frozenset(alternative.split(".")) for alternative in alternatives),
        tuple(frozenset(exclusion.split(".")) for exclusion in excluded),
        frozenset(alternative.split(".")[0] for alternative in alternatives),
        *_REPEAT_RANGES[parts["repeat"]],
    )


@cache
def _parse_term(source: str) -> Term:
    inflected_head, *controller_labels = source.split("~")
    head, *tags = inflected_head.split(".")
    return Term(head, frozenset(tags), tuple(controller_labels))
