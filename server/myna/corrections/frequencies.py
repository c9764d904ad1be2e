"""Word frequencies from wordfreq, stored compactly."""

import numpy as np
import wordfreq

MIN_COMMON_ZIPF = 3.0


class WordFrequencies:
    """Keeps word hashes in an array, because wordfreq's own cache takes ten times the memory."""

    def __init__(self, language_code: str) -> None:
        buckets = wordfreq.read_cBpack(wordfreq.available_languages("large")[language_code])
        bucket_zipfs = [wordfreq.cB_to_zipf(-index) for index in range(len(buckets))]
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

    def get_zipf(self, word: str) -> float:
        """Return the base-10 logarithm of occurrences per billion words, or 0 if unlisted."""
        word_hash = hash(word.casefold())
        index = self._hashes.searchsorted(word_hash, side="right") - 1
        return float(self._zipfs[index]) if self._hashes[index] == word_hash else 0

    def is_common(self, word: str) -> bool:
        return self.get_zipf(word) >= MIN_COMMON_ZIPF
