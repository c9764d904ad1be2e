"""Measures of English text that essays and transcripts share."""

import re
from collections.abc import Sequence
from functools import lru_cache
from statistics import mean

import simplemma
from wordfreq import zipf_frequency

WORD = re.compile(r"[^\W_]+(?:['-][^\W_]+)*")
DIVERSITY_WINDOW_SIZE = 40
# On the Zipf scale, 3 is one occurrence per million words and 6 is one per thousand.
MIN_KNOWN_ZIPF = 2.7
MAX_ADVANCED_ZIPF = 4.6

_CONNECTIVE = re.compile(
    r"\b(however|therefore|moreover|furthermore|in addition|additionally|for example|for instance"
    r"|such as|as a result|consequently|on the other hand|(?:in|by) contrast|meanwhile|instead"
    r"|nevertheless|overall|in conclusion|to conclude|finally|lastly|similarly|in fact|thus|yet"
    r"|despite|rather than|not only|as well|especially|actually|also|then|first|because|but|so)\b"
)
_SUBORDINATOR = re.compile(
    r"\b(although|though|while|whereas|unless|since|until|whether|whenever|once|which|who|whose"
    r"|where|when|if|because|so that|as long as|before|after|would|could|might)\b"
)


def normalize_text(text: str) -> str:
    return text.lower().replace("’", "'")


def split_words(text: str) -> list[str]:
    return WORD.findall(normalize_text(text))


def get_zipf(word: str) -> float:
    return zipf_frequency(word, "en", wordlist="small")


@lru_cache(maxsize=50_000)
def is_known_word(word: str) -> bool:
    parts = [part for part in re.split(r"['-]", word) if part.isalpha()]
    return all(simplemma.is_known(part, "en") or get_zipf(part) >= MIN_KNOWN_ZIPF for part in parts)


def get_lemma(word: str) -> str:
    return simplemma.lemmatize(word, "en").lower()


def measure_diversity(words: Sequence[str]) -> float:
    """Return the moving-average type-token ratio, which does not depend on length."""
    size = min(DIVERSITY_WINDOW_SIZE, len(words))
    starts = range(len(words) - size + 1)
    return mean(len(set(words[start : start + size])) for start in starts) / size


def measure_advanced_ratio(words: Sequence[str]) -> float:
    """Return the number of distinct, correctly spelled, less common words per word."""
    advanced_words = {
        word
        for word in words
        if word.isalpha() and get_zipf(word) < MAX_ADVANCED_ZIPF and simplemma.is_known(word, "en")
    }
    return len(advanced_words) / len(words)


def count_connective_types(words: Sequence[str]) -> int:
    return len(set(_CONNECTIVE.findall(" ".join(words))))


def count_subordinator_types(words: Sequence[str]) -> int:
    return len(set(_SUBORDINATOR.findall(" ".join(words))))
