"""How a typed answer is counted and compared. Validation and marking share these rules."""

import re
import unicodedata
from functools import cache

from num2words import num2words
from pydantic import Field

from myna.content.fields import ContentModel

_MAX_NUMBER_WORD_COUNT = 7
_SPELLED_NUMBERS = [*range(2100), *range(2100, 10_000, 50), *range(10_000, 100_001, 1000)]
_YEARS = range(1100, 2100)
_DAYS_OF_MONTH = range(1, 32)
_EDGE_PUNCTUATION = ".,;:!?\"'()"
_TYPOGRAPHIC_CHARACTERS = str.maketrans("’‘“”–‐", "''\"\"--")
_NUMBER_FORMATS = [
    (re.compile(r"(?<=\d)[, ](?=\d)"), ""),  # 1,500 and telephone numbers
    (re.compile(r"(?<=\d):(?=\d\d)"), "."),
    (re.compile(r"(?<=\d)\.00(?!\d)"), ""),
    (re.compile(r"(?<=\d) ?([ap])\.?m\b"), r"\1m"),
    (re.compile(r"(?<=\d) ?(%|per ?cent\b)"), "%"),
    (re.compile(r"(?<=\d)(st|nd|rd|th)\b"), ""),
    (re.compile(r"(?<=[$£€]) "), ""),
]


def _join_number_words(text: str) -> str:
    return re.sub(r",? and |,? |-", " ", text)


@cache
def _load_digits_by_spelling() -> dict[str, str]:
    forms = {"cardinal": _SPELLED_NUMBERS, "year": _YEARS, "ordinal": _DAYS_OF_MONTH}
    return {
        _join_number_words(num2words(number, to=form)): str(number)
        for form, numbers in forms.items()
        for number in numbers
    }


def _replace_number_words(words: list[str]) -> list[str]:
    replaced = []
    while words:
        token, length = words[0], 1
        for word_count in range(1, _MAX_NUMBER_WORD_COUNT + 1):
            spelling = _join_number_words(" ".join(words[:word_count]))
            if digits := _load_digits_by_spelling().get(spelling):
                token, length = digits, word_count
        replaced.append(token)
        words = words[length:]
    return replaced


def normalize_answer(text: str) -> str:
    """Remove the differences that marking ignores: case, spacing and the format of numbers."""
    text = unicodedata.normalize("NFKC", text).casefold().translate(_TYPOGRAPHIC_CHARACTERS)
    words = [stripped for word in text.split() if (stripped := word.strip(_EDGE_PUNCTUATION))]
    text = " ".join(_replace_number_words(words))
    for pattern, replacement in _NUMBER_FORMATS:
        text = pattern.sub(replacement, text)
    return text


class WordLimit(ContentModel):
    word_count: int = Field(ge=0)
    allows_number: bool = False
    """True for "and/or a number": one number does not count as a word."""

    def allows_answer(self, text: str) -> bool:
        tokens = normalize_answer(text).split()
        has_free_number = self.allows_number and any(re.search(r"\d", token) for token in tokens)
        return len(tokens) - has_free_number <= self.word_count
