"""Recognizes a message in another language by the frequencies of its words."""

import re
from statistics import fmean

from myna.languages import InterfaceLanguage, TargetLanguage
from myna.tutor.text.tokenizer import fold_word
from myna.tutor.text.vocabulary import UNLISTED_WORD_ZIPF, load_word_zipfs

MIN_ZIPF_LEAD = 0.9


def is_other_language(text: str, target_language: TargetLanguage) -> bool:
    words = re.findall(r"[^\W\d_]+", fold_word(text))
    if not words:
        return False
    mean_zipfs: dict[str, float] = {
        language: fmean(load_word_zipfs(language).get(word, UNLISTED_WORD_ZIPF) for word in words)
        for language in InterfaceLanguage
    }
    return max(mean_zipfs.values()) - mean_zipfs[target_language] >= MIN_ZIPF_LEAD
