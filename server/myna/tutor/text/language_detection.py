"""Recognizes a message in another language by the frequencies of its words."""

import re
from functools import cache
from statistics import fmean

import wordfreq

from myna.languages import InterfaceLanguage, TargetLanguage
from myna.tutor.text.tokenizer import fold_word

# The small word lists end at Zipf 3.
UNLISTED_WORD_ZIPF = 2.0
MIN_ZIPF_LEAD = 0.9


@cache
def load_word_zipfs(language: str) -> dict[str, float]:
    zipfs: dict[str, float] = {}
    buckets = wordfreq.read_cBpack(wordfreq.available_languages("small")[language])
    for index, bucket in enumerate(buckets):
        for word in bucket:
            zipfs.setdefault(fold_word(word), wordfreq.cB_to_zipf(-index))
    return zipfs


def is_other_language(text: str, target_language: TargetLanguage) -> bool:
    words = re.findall(r"[^\W\d_]+", fold_word(text))
    if not words:
        return False
    mean_zipfs: dict[str, float] = {
        language: fmean(load_word_zipfs(language).get(word, UNLISTED_WORD_ZIPF) for word in words)
        for language in InterfaceLanguage
    }
    return max(mean_zipfs.values()) - mean_zipfs[target_language] >= MIN_ZIPF_LEAD
