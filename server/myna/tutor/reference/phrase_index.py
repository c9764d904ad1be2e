"""Finds words and phrases by their wording in one language."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from myna.languages import LocalizedText
from myna.tutor.text.tokenizer import Tokenizer
from myna.tutor.text.vocabulary import UNLISTED_WORD_ZIPF, load_lemmas, load_word_zipfs

MAX_RESULT_COUNT = 3
# Longer phrases with equal lemmas can differ in tense or person.
MAX_LEMMA_MATCH_WORD_COUNT = 2
MIN_TYPO_SIMILARITY = 0.75
MIN_NEAREST_SCORE = 0.8
MAX_ZIPF = 8


@dataclass(frozen=True, eq=False)
class PhraseEntry:
    text: str
    meaning: LocalizedText
    example: LocalizedText
    """Only in the target language for course words from B2."""


@dataclass(frozen=True)
class PhraseMatches:
    is_match: bool
    """When false, `entries` are only the nearest ones."""
    entries: list[PhraseEntry]


def _select_distinct(entries: Iterable[PhraseEntry]) -> list[PhraseEntry]:
    entries_by_text: dict[str, PhraseEntry] = {}
    for entry in entries:
        entries_by_text.setdefault(re.sub(r"\W", "", entry.text.casefold()), entry)
    return list(entries_by_text.values())[:MAX_RESULT_COUNT]


class PhraseIndex:
    def __init__(
        self, wordings: Iterable[tuple[str, PhraseEntry]], language: str, tokenizer: Tokenizer
    ) -> None:
        self._tokenizer = tokenizer
        self._lemmas = load_lemmas(language)
        self._zipfs = load_word_zipfs(language)
        self._entries_by_words: dict[str, list[PhraseEntry]] = defaultdict(list)
        self._entries_by_lemmas: dict[str, list[PhraseEntry]] = defaultdict(list)
        # An entry's own wording outranks another entry's synonym.
        for wording, entry in sorted(wordings, key=lambda item: item[0] != item[1].text):
            if key := self._tokenizer.normalize_phrase(wording):
                self._entries_by_words[key].append(entry)
                self._entries_by_lemmas[self._create_lemma_key(wording)].append(entry)
        self._vocabulary = sorted({word for key in self._entries_by_words for word in key.split()})

    def search_phrases(self, query: str) -> PhraseMatches:
        key = " ".join(map(self._fix_typo, self._tokenizer.normalize_phrase(query).split()))
        lemma_key = self._create_lemma_key(query)
        entries = self._entries_by_words.get(key)
        if not entries and len(key.split()) <= MAX_LEMMA_MATCH_WORD_COUNT:
            entries = self._entries_by_lemmas.get(lemma_key)
        nearest_entries = entries or self._list_nearest_entries(lemma_key)
        return PhraseMatches(bool(entries), _select_distinct(nearest_entries))

    def _create_lemma_key(self, text: str) -> str:
        lemmas = re.sub(r"[\w'’]+", lambda word: self._get_lemma(word[0]), text)
        return self._tokenizer.normalize_phrase(lemmas)

    def _get_lemma(self, word: str) -> str:
        return self._lemmas.get(word) or self._lemmas.get(word.swapcase()[0] + word[1:]) or word

    def _fix_typo(self, word: str) -> str:
        if word in self._zipfs or self._lemmas.get(word) or self._lemmas.get(word.capitalize()):
            return word
        nearest = process.extractOne(
            word,
            self._vocabulary,
            scorer=OSA.normalized_similarity,
            score_cutoff=MIN_TYPO_SIMILARITY,
        )
        return nearest[0] if nearest else word

    def _list_nearest_entries(self, query_key: str) -> list[PhraseEntry]:
        """Rank by similar spelling plus shared words, among which rare ones weigh most."""
        weights = {
            word: (MAX_ZIPF - self._zipfs.get(word, UNLISTED_WORD_ZIPF)) ** 2
            for word in query_key.split()
        }
        total_weight = sum(weights.values()) or 1
        scores = {
            key: fuzz.ratio(query_key, key) / 100
            + sum(weights.get(word, 0) for word in set(key.split())) / total_weight
            for key in self._entries_by_lemmas
        }
        keys = [key for key, score in scores.items() if score >= MIN_NEAREST_SCORE]
        keys.sort(key=lambda key: -scores[key])
        return [entry for key in keys for entry in self._entries_by_lemmas[key]]
