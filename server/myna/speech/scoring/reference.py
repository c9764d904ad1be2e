"""Converts displayed text to the tokens that a recognizer outputs for it."""

import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass

from myna.languages import TargetLanguage
from myna.speech.scoring.numbers import spell_numbers

_APOSTROPHES = str.maketrans("’‘ʼ`´", "'''''")
# Letters with inner apostrophes and hyphens, as in "qu'est-ce".
_COMPOUND = re.compile(r"[^\W_]+(?:['-][^\W_]+)*")

VocabularyTest = Callable[[str], bool]


@dataclass(frozen=True)
class Reference:
    words: list[str]
    """The displayed words, with their case and punctuation."""
    tokens: list[str]
    """The spoken form, including tokens that are outside the recognizer's vocabulary."""
    word_indexes: list[int]
    """For each token, the index of its displayed word."""
    unknown_tokens: frozenset[str]

    @property
    def known_tokens(self) -> list[str]:
        return [token for token in self.tokens if token not in self.unknown_tokens]


def split_displayed_words(text: str) -> list[str]:
    """Split `text` at whitespace. Detached punctuation, as in "ça va ?", joins its word."""
    words: list[str] = []
    for part in unicodedata.normalize("NFC", text).split():
        follows_opening_mark = bool(words) and not _COMPOUND.search(words[-1])
        is_closing_mark = bool(words) and not _COMPOUND.search(part) and part not in "«“¿¡("
        if follows_opening_mark or is_closing_mark:
            words[-1] += f" {part}"
        else:
            words.append(part)
    return words


def _split_compound(compound: str, is_known: VocabularyTest) -> list[str]:
    if is_known(compound):
        return [compound]
    if "-" in compound:
        return [token for part in compound.split("-") for token in _split_compound(part, is_known)]
    if "'" in compound:
        # Vocabularies list an elided word either with its apostrophe ("l'") or without.
        elided, remainder = compound.split("'", 1)
        token = f"{elided}'" if is_known(f"{elided}'") else elided
        return [token, *_split_compound(remainder, is_known)]
    return [compound]


def parse_reference(text: str, language: TargetLanguage, is_known: VocabularyTest) -> Reference:
    words = split_displayed_words(text)
    tokens: list[str] = []
    word_indexes: list[int] = []
    for word_index, word in enumerate(words):
        spoken_form = spell_numbers(word.lower().translate(_APOSTROPHES), language)
        for compound in _COMPOUND.findall(spoken_form):
            for token in _split_compound(compound, is_known):
                tokens.append(token)
                word_indexes.append(word_index)
    unknown_tokens = frozenset(token for token in tokens if not is_known(token))
    return Reference(words, tokens, word_indexes, unknown_tokens)
