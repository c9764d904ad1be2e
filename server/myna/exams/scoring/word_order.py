"""A bigram model over word classes, which tells English sentences from shuffled words."""

import json
import re
from collections.abc import Iterable
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from myna.exams.scoring.text import WORD, normalize_text

_WORDS_BY_CLASS: dict[str, str] = json.loads(
    Path(__file__).with_name("word_classes.json").read_bytes()
)
CLASS_INDEXES_BY_WORD = {
    word: index for index, words in enumerate(_WORDS_BY_CLASS.values()) for word in words.split()
}
# An unlisted word gets the class of the first pattern that matches its end.
_SUFFIX_PATTERNS = [
    re.compile(f"(?:{suffixes})$")
    for suffixes in [
        r"[.!?]",
        r"[,;:]",
        r"\d",
        "ly",
        "ing",
        "ed",
        "tion|sion|ment|ity|ness|nce|ship",
        "al|ive|ous|ful|ble|ic",
        "[^s]s",
        "",
    ]
]
CLASS_COUNT = len(_WORDS_BY_CLASS) + len(_SUFFIX_PATTERNS)
_TOKEN = re.compile(rf"{WORD.pattern}|[.!?,;:]")


def _get_class_index(token: str) -> int:
    if token in CLASS_INDEXES_BY_WORD:
        return CLASS_INDEXES_BY_WORD[token]
    patterns = enumerate(_SUFFIX_PATTERNS, start=len(_WORDS_BY_CLASS))
    return next(index for index, pattern in patterns if pattern.search(token))


def count_class_bigrams(text: str) -> NDArray[np.float64]:
    indexes = [_get_class_index(token) for token in _TOKEN.findall(normalize_text(text))]
    counts = np.zeros((CLASS_COUNT, CLASS_COUNT))
    np.add.at(counts, (indexes[:-1], indexes[1:]), 1)
    return counts


def fit_bigram_weights(texts: Iterable[str]) -> NDArray[np.float64]:
    """Return the pointwise mutual information of each pair of adjacent classes."""
    counts = sum(map(count_class_bigrams, texts), start=np.zeros((CLASS_COUNT, CLASS_COUNT)))
    expected_counts = np.outer(counts.sum(axis=1), counts.sum(axis=0)) / counts.sum()
    weights: NDArray[np.float64] = np.log((counts + 1) / (expected_counts + 1))
    return weights


def measure_word_order(text: str, bigram_weights: list[list[float]]) -> float:
    """Return a positive value for English word order and a negative one for random order."""
    counts = count_class_bigrams(text)
    return float((counts * bigram_weights).sum() / max(counts.sum(), 1))
