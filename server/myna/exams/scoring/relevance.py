"""Measures how closely an answer's vocabulary follows the topic of its task."""

import math
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import mean

import numpy as np

from myna.exams.scoring.text import get_lemma, get_zipf, is_known_word, split_words
from myna.exams.scoring.word_order import CLASS_INDEXES_BY_WORD

# A word this frequent says nothing about the topic, and each step below it says more.
GENERAL_WORD_ZIPF = 6.3
MAX_WORD_WEIGHT = 2.0
MIN_SIMILARITY = 0.05
# The fewer key points an answer covers, the more similarity it needs to count as on topic.
EXPECTED_SIMILARITY_BY_COVERAGE = ([0.25, 0.35, 0.5, 0.65], [0.25, 0.13, 0.13, MIN_SIMILARITY])


@dataclass(frozen=True)
class Topic:
    task_text: str
    """Everything that the candidate sees."""
    key_points: Sequence[str]
    sample_answer: str


def _count_content_lemmas(text: str) -> Counter[str]:
    words = (word for word in split_words(text) if word not in CLASS_INDEXES_BY_WORD)
    return Counter(get_lemma(word) for word in words if word[0].isalpha() and is_known_word(word))


def _weigh_lemmas(text: str) -> dict[str, float]:
    """Return a unit TF-IDF vector, with general word frequency in place of document frequency."""
    weights = {
        lemma: count * min(GENERAL_WORD_ZIPF - zipf, MAX_WORD_WEIGHT)
        for lemma, count in _count_content_lemmas(text).items()
        if (zipf := get_zipf(lemma)) < GENERAL_WORD_ZIPF
    }
    norm = math.hypot(*weights.values())
    return {lemma: weight / norm for lemma, weight in weights.items()}


def measure_similarity(text: str, topic: Topic) -> float:
    expected = _weigh_lemmas(" ".join([topic.task_text, *topic.key_points, topic.sample_answer]))
    return sum(weight * expected.get(lemma, 0) for lemma, weight in _weigh_lemmas(text).items())


def shares_content_word(text: str, other_text: str) -> bool:
    return bool(_count_content_lemmas(text) & _count_content_lemmas(other_text))


def _collect_lemmas(text: str) -> set[str]:
    return set(map(get_lemma, split_words(text)))


def measure_coverage(text: str, key_points: Sequence[str]) -> float:
    """Return the share of `key_points` of which `text` uses at least one word, however common."""
    lemmas = _collect_lemmas(text)
    return mean(bool(lemmas & _collect_lemmas(key_point)) for key_point in key_points)


def measure_relevance_ratio(text: str, topic: Topic) -> float:
    """Return the similarity of `text`, relative to the one expected at its coverage."""
    coverage = measure_coverage(text, topic.key_points)
    expected_similarity = float(np.interp(coverage, *EXPECTED_SIMILARITY_BY_COVERAGE))
    return measure_similarity(text, topic) / expected_similarity
