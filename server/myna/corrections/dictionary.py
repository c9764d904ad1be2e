"""The general vocabulary of a language: simplemma's word forms and wordfreq's frequencies."""

import numpy as np
import wordfreq
from simplemma.strategies.dictionaries import LOW_MEMORY_DICTIONARY_FACTORY

from myna.languages import TargetLanguage

MIN_COMMON_ZIPF = 3.0


class Dictionary:
    def __init__(self, language: TargetLanguage, accepted_words: list[str]) -> None:
        self._accepted_words = frozenset(accepted_words)
        self._lemmas = LOW_MEMORY_DICTIONARY_FACTORY.get_dictionary(language.value)
        buckets = wordfreq.read_cBpack(wordfreq.available_languages("large")[language])
        bucket_zipfs = [wordfreq.cB_to_zipf(-index) for index in range(len(buckets))]
        # Sorted hashes take 10 bytes per word, where wordfreq's own cache keeps every string.
        hashes = np.fromiter((hash(word) for bucket in buckets for word in bucket), np.int64)
        zipfs = np.repeat(np.array(bucket_zipfs, np.float16), list(map(len, buckets)))
        order = hashes.argsort()
        self._hashes, self._zipfs = hashes[order], zipfs[order]
        self.common_words = [
            word
            for bucket, zipf in zip(buckets, bucket_zipfs, strict=True)
            if zipf >= MIN_COMMON_ZIPF
            for word in filter(str.isalpha, bucket)
        ]

    def get_lemma(self, word: str) -> str | None:
        if word in self._accepted_words:
            return word
        return self._lemmas.get(word) or self._lemmas.get(word.capitalize())

    def requires_capital(self, word: str) -> bool:
        return (self.get_lemma(word) or "").istitle()

    def get_zipf(self, word: str) -> float:
        """Return the base-10 logarithm of occurrences per billion words, or 0 if unlisted."""
        word_hash = hash(word.casefold())
        index = self._hashes.searchsorted(word_hash, side="right") - 1
        return float(self._zipfs[index]) if self._hashes[index] == word_hash else 0

    def is_common(self, word: str) -> bool:
        return self.get_zipf(word) >= MIN_COMMON_ZIPF
