"""Finds the course's vocabulary entries for the words of a phrase."""

from collections.abc import Sequence

from myna.content.fields import EMPHASIS_MARKER, strip_emphasis
from myna.content.lessons import VocabularyEntry
from myna.drills.selection import split_tokens
from myna.speech.scoring.reference import split_displayed_words


def _get_headword(entry: VocabularyEntry) -> str:
    tokens = split_tokens(entry.word)
    has_article = entry.gender is not None and len(tokens) > 1
    return " ".join(tokens[1:] if has_article else tokens)


def _list_emphasized_tokens(text: str) -> list[str]:
    return split_tokens(" ".join(text.split(EMPHASIS_MARKER)[1::2]))


class VocabularyIndex:
    def __init__(self, entries: Sequence[VocabularyEntry]) -> None:
        self._entries_by_headword = {_get_headword(entry): entry for entry in entries}
        self._entries_by_example = {strip_emphasis(entry.example.text): entry for entry in entries}

    def create_glossary(self, text: str) -> dict[str, VocabularyEntry]:
        """Match an inflected form only in its entry's example: elsewhere it may be a homograph."""
        entries_by_token = dict(self._entries_by_headword)
        if entry := self._entries_by_example.get(text):
            entries_by_token |= dict.fromkeys(_list_emphasized_tokens(entry.example.text), entry)
        return {
            word: entries_by_token[token]
            for word in split_displayed_words(text)
            # The last token skips an elided article, as in "l'orage".
            for token in split_tokens(word)[-1:]
            if token in entries_by_token
        }
