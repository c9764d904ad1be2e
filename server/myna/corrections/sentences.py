"""Splits a text into sentences, and a sentence at the points where punctuation may be missing."""

import re
from itertools import pairwise
from typing import NamedTuple

from myna.corrections.matching import Sentence, find_matches
from myna.corrections.patterns import Rewrite

_SENTENCE = re.compile(r"\S.*?(?:[.!?…](?=\s)|$)", re.MULTILINE)
_FINAL_PUNCTUATION = re.compile(r"[.!?…][^\w.!?…]*$")


class Segment(NamedTuple):
    offset: int
    text: str


def split_sentences(text: str) -> list[Segment]:
    return [Segment(match.start(), match[0]) for match in _SENTENCE.finditer(text)]


def is_punctuated(sentence: str) -> bool:
    """A transcript has no punctuation, and a chat message in lowercase often omits some."""
    return _FINAL_PUNCTUATION.search(sentence) is not None and not sentence.islower()


def split_at_breaks(sentence: Sentence, breaks: list[Rewrite]) -> list[Segment]:
    """Split `sentence` wherever one of `breaks` would insert a period."""
    offsets = {
        sentence.tokens[match.boundaries[rewrite.target_start]].start
        for rewrite in breaks
        for match in find_matches(rewrite.pattern, sentence)
    }
    spans = pairwise(sorted({0, *offsets, len(sentence.text)}))
    return [Segment(start, sentence.text[start:end]) for start, end in spans]
