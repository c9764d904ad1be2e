"""Splits a sentence into tokens and attaches their readings."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

from myna.corrections.lexicon import Lexicon, Reading
from myna.corrections.paradigms import Form
from myna.corrections.tags import NAME, UNKNOWN, WORD, Tags

SENTENCE_START = "^"
SENTENCE_END = "$"
ANALYSIS_CACHE_SIZE = 2000

_APOSTROPHE = re.compile("['’‘ʼ´`]")
_LETTERS = r"[\w\u0300-\u036f]+"
# Addresses, times, hyphenated words and inclusive forms such as "Student*innen" stay in one token,
# so that no rule edits a part of them.
_TOKEN = re.compile(rf"{_LETTERS}(?:(?:{_APOSTROPHE.pattern}|[-.:/@*·]+){_LETTERS})*|\S")


@dataclass(frozen=True)
class Analysis:
    word: str
    """Lowercase, in NFC, with straight apostrophes."""
    readings: list[tuple[Tags, Reading]]
    """Each reading with the keys that a pattern can select it by."""
    keys: Tags
    """The keys of all readings."""


class Token(NamedTuple):
    text: str
    start: int
    end: int
    is_initial: bool
    """Whether no word precedes the token."""
    analysis: Analysis


def normalize_word(text: str) -> str:
    return _APOSTROPHE.sub("'", unicodedata.normalize("NFC", text)).lower()


def is_capitalized(text: str) -> bool:
    return text[:1].isupper()


def copy_capitalization(source: str, text: str) -> str:
    if source.isupper() and sum(map(str.isalpha, source)) > 1:
        return text.upper()
    return text[:1].upper() + text[1:] if is_capitalized(source) else text


def _create_uninflected_reading(text: str, tag: str) -> Reading:
    return Reading(Form(text, frozenset({tag})), lemma_keys=frozenset(), paradigm=())


class Tokenizer:
    def __init__(self, lexicon: Lexicon, *, capitalizes_nouns: bool) -> None:
        self._lexicon = lexicon
        self._capitalizes_nouns = capitalizes_nouns
        self._get_analysis = lru_cache(ANALYSIS_CACHE_SIZE)(self._analyze_word)

    def tokenize_sentence(self, sentence: str) -> list[Token]:
        """Return the tokens of `sentence` between two empty boundary tokens."""
        # A capital marks a name only inside a sentence that has both cases.
        has_mixed_case = not sentence.isupper() and not sentence[1:].islower()
        tokens = [self._create_boundary(SENTENCE_START, 0)]
        is_initial = True
        for start, end in self._find_spans(sentence):
            text = sentence[start:end]
            analysis = self._get_analysis(text, has_mixed_case and not is_initial)
            tokens.append(Token(text, start, end, is_initial, analysis))
            is_initial = is_initial and WORD not in analysis.keys
        return [*tokens, self._create_boundary(SENTENCE_END, tokens[-1].end)]

    def _create_boundary(self, symbol: str, offset: int) -> Token:
        analysis = self._get_analysis(symbol, is_case_significant=False)
        return Token(text="", start=offset, end=offset, is_initial=False, analysis=analysis)

    def _find_spans(self, sentence: str) -> Iterator[tuple[int, int]]:
        """An elided word that the lexicon lists, such as the "l'" of "l'eau", is its own token."""
        for match in _TOKEN.finditer(sentence):
            start, end = match.span()
            for apostrophe in _APOSTROPHE.finditer(sentence, start, end + 1):
                if normalize_word(sentence[start : apostrophe.end()]) in self._lexicon:
                    yield start, apostrophe.end()
                    start = apostrophe.end()
            if start < end:
                yield start, end

    def _analyze_word(self, text: str, is_case_significant: bool) -> Analysis:
        word = normalize_word(text)
        readings = self._lexicon.get_readings(word) or self._guess_readings(text, word)
        word_keys = {word, *self._lexicon.get_shape_tags(word)}
        if word[0].isalnum():
            word_keys.add(WORD)
        same_case_readings = [
            item for item in readings if is_capitalized(item.form.text) == is_capitalized(text)
        ]
        if is_case_significant and same_case_readings:
            readings = same_case_readings
        elif is_case_significant and is_capitalized(text):
            # The "El" of "de El Salvador" must not match the literal "el" of a pattern.
            word_keys.remove(word)
            readings = [_create_uninflected_reading(text, NAME)]
        elif not readings:
            readings = [_create_uninflected_reading(text, UNKNOWN)]
        keyed = [(item.form.tags.union(item.lemma_keys, word_keys), item) for item in readings]
        return Analysis(word, keyed, frozenset().union(*(keys for keys, _ in keyed)))

    def _guess_readings(self, text: str, word: str) -> list[Reading]:
        if not self._capitalizes_nouns:
            return self._lexicon.guess_readings(word)
        return self._lexicon.guess_readings(word.capitalize()) if is_capitalized(text) else []
