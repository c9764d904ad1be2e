"""Chooses the phrases of one drill session."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain, zip_longest

from myna.content.fields import strip_emphasis
from myna.languages import LocalizedText

SESSION_PHRASE_COUNT = 8
# The rest of a session is new material, however many hard words there are.
MAX_HARD_PHRASE_COUNT = 6
# A longer sentence is too much to repeat in one breath.
MAX_PHRASE_LENGTH = 100

_TOKEN = re.compile(r"\w+(?:-\w+)*")


@dataclass(frozen=True)
class Phrase:
    text: str
    translation: LocalizedText


def create_phrase(emphasized_text: str, translation: LocalizedText) -> Phrase:
    return Phrase(strip_emphasis(emphasized_text), translation)


def split_tokens(text: str) -> list[str]:
    return _TOKEN.findall(text.casefold())


def select_phrases(
    candidates: Sequence[Phrase], lapsed_phrases: Sequence[Phrase], weak_words: Sequence[str]
) -> list[Phrase]:
    """Alternate `lapsed_phrases` with candidates for `weak_words`, then add other candidates.

    Each argument is in order of preference.
    """
    candidates = _filter_phrases(candidates)
    pairs = zip_longest(lapsed_phrases, _find_phrases_with_words(candidates, weak_words))
    hard_phrases = _filter_phrases([phrase for phrase in chain.from_iterable(pairs) if phrase])
    phrases = _filter_phrases([*hard_phrases[:MAX_HARD_PHRASE_COUNT], *candidates])
    return phrases[:SESSION_PHRASE_COUNT]


def _filter_phrases(phrases: Sequence[Phrase]) -> list[Phrase]:
    """Remove repeated, overlong and wordless phrases."""
    return [
        phrase
        for text, phrase in {phrase.text: phrase for phrase in phrases}.items()
        if len(text) <= MAX_PHRASE_LENGTH and _TOKEN.search(text)
    ]


def _find_phrases_with_words(phrases: Sequence[Phrase], words: Sequence[str]) -> list[Phrase]:
    """Return, for each of `words`, the first phrase that contains it."""
    tokenized_phrases = [(phrase, set(split_tokens(phrase.text))) for phrase in phrases]
    matches: list[Phrase] = []
    for word in words:
        word_tokens = set(split_tokens(word))
        matches += [phrase for phrase, tokens in tokenized_phrases if word_tokens <= tokens][:1]
    return matches
