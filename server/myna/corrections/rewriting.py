"""Builds the replacement text for a match."""

from typing import NamedTuple

from myna.corrections.inflection import inflect_word
from myna.corrections.lexicon import Lexicon
from myna.corrections.matching import Match
from myna.corrections.patterns import Rewrite, Term
from myna.corrections.tags import WORD
from myna.corrections.tokens import Token, copy_capitalization, is_capitalized, normalize_word


class Replacement(NamedTuple):
    start: int
    end: int
    text: str


def build_replacement(rewrite: Rewrite, match: Match, lexicon: Lexicon) -> Replacement | None:
    """Return None when `rewrite` would change no word or a form cannot be built."""
    tokens = match.sentence.tokens
    start, end = match.boundaries[rewrite.target_start], match.boundaries[rewrite.target_end]
    rendered_terms = [_render_term(term, match, lexicon) for term in rewrite.terms]
    if None in rendered_terms:
        return None
    words = list(filter(None, rendered_terms))
    if normalize_word(_join_words(words, lexicon)) == normalize_word(
        _join_words([token.text for token in tokens[start:end]], lexicon)
    ):
        return None

    # Including a neighbor lets one replacement also repair the spacing and capitalization.
    needs_neighbor = (
        start == end or not words or _has_elision([words[-1], tokens[end - 1].text], lexicon)
    )
    if needs_neighbor and WORD in tokens[end].analysis.keys:
        words.append(_copy_tokens(match, [tokens[end]]))
        end += 1
    elif needs_neighbor or WORD not in tokens[start].analysis.keys:
        start -= 1
        words.insert(0, tokens[start].text)

    first, last = tokens[start], tokens[end - 1]
    text = _join_words(words, lexicon)
    if first.is_initial or match.sentence.text.isupper():
        text = copy_capitalization(match.sentence.text[first.start :], text)
    return Replacement(first.start, last.end, text)


def _render_term(term: Term, match: Match, lexicon: Lexicon) -> str | None:
    controllers = list(filter(None, map(match.get_readings, term.controller_labels)))
    if term.head.startswith("@"):
        return inflect_word([lexicon.get_lemma_reading(term.head)], term.tags, controllers)
    if not term.head.isdigit():
        return term.head
    original = _copy_tokens(match, match.get_tokens(term.head))
    if not original or not (term.tags or controllers):
        return original
    inflected = inflect_word(match.get_readings(term.head), term.tags, controllers)
    return inflected and copy_capitalization(original, inflected)


def _copy_tokens(match: Match, tokens: list[Token]) -> str:
    """Return the source of `tokens`, without a capital that only marks the sentence start."""
    if not tokens:
        return ""
    first = tokens[0]
    text = match.sentence.text[first.start : tokens[-1].end]
    spellings = [reading.form.text for _, reading in first.analysis.readings]
    if first.is_initial and not any(map(is_capitalized, spellings)):
        return text[:1].lower() + text[1:]
    return text


def _has_elision(phrases: list[str], lexicon: Lexicon) -> bool:
    return any(lexicon.is_elided(normalize_word(phrase).rpartition(" ")[2]) for phrase in phrases)


def _join_words(words: list[str], lexicon: Lexicon) -> str:
    return "".join(word if _has_elision([word], lexicon) else f"{word} " for word in words).strip()
