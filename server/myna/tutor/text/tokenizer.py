"""Splits text and keywords into comparable words: lowercase, without accents or apostrophes."""

import re
from dataclasses import dataclass
from functools import cache, lru_cache

from myna.content.steering import LanguageFile
from myna.corrections.spelling import strip_accents

BOUNDARY = "|"
"""The token for punctuation, and for the start and end of a text."""

MAX_GAP_WORD_COUNT = 6
MIN_INFLECTED_WORD_LENGTH = 3
NORMALIZATION_CACHE_SIZE = 2000

_TEXT_TOKEN = re.compile(r"(?P<word>[^\W_]+(?:['’´`][^\W_]+)*)|[.,;:!?…()—–\n]+")
_KEYWORD_TOKEN = re.compile(r"\.\.\.|[\^$]|[\w*'’]+")
# Each fragment consumes the space before its word.
_OPERATOR_PATTERNS = {
    "^": r"(?<=\|)",
    "$": r"(?= \|)",
    "...": rf"(?: [^ |]+){{0,{MAX_GAP_WORD_COUNT}}}?",
    "_": r"(?: \|)?((?: [^ |]+)+)",
}


@dataclass(frozen=True)
class Token:
    word: str
    start: int
    end: int


def fold_word(word: str) -> str:
    return re.sub("[’´`]", "'", strip_accents(word.casefold()))


class Tokenizer:
    def __init__(self, settings: LanguageFile) -> None:
        self.settings = settings
        self.compile_keywords = cache(self._compile_keywords)
        self.normalize_phrase = lru_cache(NORMALIZATION_CACHE_SIZE)(self._normalize_phrase)
        self._get_normalized_words = lru_cache(NORMALIZATION_CACHE_SIZE)(self._normalize_word)

    def tokenize_text(self, text: str) -> list[Token]:
        tokens = [
            Token(word, *match.span())
            for match in _TEXT_TOKEN.finditer(text)
            for word in (self._get_normalized_words(match[0]) if match["word"] else [BOUNDARY])
        ]
        return [Token(BOUNDARY, 0, 0), *tokens, Token(BOUNDARY, len(text), len(text))]

    def split_words(self, text: str) -> list[str]:
        return [token.word for token in self.tokenize_text(text) if token.word != BOUNDARY]

    def _normalize_phrase(self, text: str) -> str:
        """Return the words of `text` without a leading article."""
        words = self.split_words(text)
        has_article = len(words) > 1 and words[0] in self.settings.articles
        return " ".join(words[1:] if has_article else words)

    def _normalize_word(self, word: str) -> list[str]:
        word = fold_word(word)
        for pattern, replacement in self.settings.rewrites.items():
            word = pattern.sub(replacement, word)
        return word.replace("'", " ").split()

    def _compile_keywords(self, keywords: str) -> re.Pattern[str]:
        """Return a pattern for a string in which a space precedes every token."""
        longest_first = sorted(keywords.split(","), key=len, reverse=True)
        return re.compile(f"(?:{'|'.join(map(self._translate_keyword, longest_first))})(?= )")

    def _translate_keyword(self, keyword: str) -> str:
        return "".join(
            _OPERATOR_PATTERNS.get(part)
            or "".join(map(self._translate_word, self._normalize_word(part)))
            for part in _KEYWORD_TOKEN.findall(keyword)
        )

    def _translate_word(self, word: str) -> str:
        pattern = " " + word.replace("*", r"\w*")
        if word.endswith("*") or len(word) < MIN_INFLECTED_WORD_LENGTH:
            return pattern
        return f"{pattern}(?:{'|'.join(self.settings.plural_endings)})?"
