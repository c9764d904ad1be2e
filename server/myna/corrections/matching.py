"""Matches patterns against tokens."""

from collections.abc import Iterator
from dataclasses import dataclass

from myna.corrections.lexicon import Reading
from myna.corrections.patterns import Element, Pattern
from myna.corrections.tags import Tags
from myna.corrections.tokens import Analysis, Token


class Sentence:
    """Tokens with an index from each key to the tokens that have it."""

    def __init__(self, text: str, tokens: list[Token]) -> None:
        self.text = text
        self.tokens = tokens
        self._indexes: dict[str, list[int]] = {}
        for index, token in enumerate(tokens):
            for key in token.analysis.keys:
                self._indexes.setdefault(key, []).append(index)
        self.keys = frozenset(self._indexes)

    def find_token_indexes(self, keys: Tags) -> set[int]:
        return {index for key in keys & self.keys for index in self._indexes[key]}


@dataclass(frozen=True)
class Match:
    pattern: Pattern
    sentence: Sentence
    boundaries: list[int]
    """`pattern[i]` matched `tokens[boundaries[i] : boundaries[i + 1]]`."""

    def get_tokens(self, label: str) -> list[Token]:
        index = self._get_element_index(label)
        return self.sentence.tokens[self.boundaries[index] : self.boundaries[index + 1]]

    def get_readings(self, label: str) -> list[Reading]:
        """Return the readings by which the labeled element matched."""
        alternatives = self.pattern[self._get_element_index(label)].alternatives
        return [
            reading
            for token in self.get_tokens(label)
            for keys, reading in token.analysis.readings
            if not alternatives or any(map(keys.issuperset, alternatives))
        ]

    def _get_element_index(self, label: str) -> int:
        return [element.label for element in self.pattern].index(label)


def find_matches(pattern: Pattern, sentence: Sentence) -> Iterator[Match]:
    """Yield the greediest match at each start index."""
    for start in _find_start_indexes(pattern, sentence):
        if boundaries := _match_elements(pattern, sentence.tokens, start):
            yield Match(pattern, sentence, boundaries)


def _find_start_indexes(pattern: Pattern, sentence: Sentence) -> list[int]:
    """Return the indexes from which every required element has a candidate token in reach."""
    starts: set[int] | None = None
    min_offset = max_offset = 0
    for element in pattern:
        if element.min_count and element.index_keys:
            candidates = {
                index - offset
                for index in sentence.find_token_indexes(element.index_keys)
                for offset in range(min_offset, min(max_offset, index) + 1)
            }
            starts = candidates if starts is None else starts & candidates
            if not starts:
                break
        min_offset += element.min_count
        max_offset += element.max_count
    return sorted(range(len(sentence.tokens)) if starts is None else starts)


def _match_elements(pattern: Pattern, tokens: list[Token], start: int) -> list[int] | None:
    """Return `Match.boundaries`. Repetition is greedy and backtracks, as in a regex."""
    if not pattern:
        return [start]
    element = pattern[0]
    end, max_end = start, min(start + element.max_count, len(tokens))
    while end < max_end and _matches_element(element, tokens[end].analysis):
        end += 1
    for next_start in range(end, start + element.min_count - 1, -1):
        if boundaries := _match_elements(pattern[1:], tokens, next_start):
            return [start, *boundaries]
    return None


def _matches_element(element: Element, analysis: Analysis) -> bool:
    if element.alternatives and not _has_reading(analysis, element.alternatives):
        return False
    return not _has_reading(analysis, element.exclusions)


def _has_reading(analysis: Analysis, alternatives: tuple[Tags, ...]) -> bool:
    return any(
        alternative <= keys
        for alternative in filter(analysis.keys.issuperset, alternatives)
        for keys, _ in analysis.readings
    )
