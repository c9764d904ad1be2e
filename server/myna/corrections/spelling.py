"""Suggests the spelling of words that no dictionary knows."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from myna.content.corrections import LanguageCorrections, Rule, split_words
from myna.corrections.dictionary import Dictionary
from myna.corrections.lexicon import Lexicon
from myna.corrections.patterns import parse_rewrite
from myna.corrections.tags import FIRST_NAME
from myna.corrections.tokens import Token, copy_capitalization, is_capitalized

MIN_LISTED_ZIPF = 1.0
MIN_ZIPF_LEAD = 0.7
# A misspelling is far rarer than its correction, unlike a rare word beside a similar common one.
MIN_HOMOPHONE_ZIPF_LEAD = 1.3
MIN_TYPO_ZIPF_LEAD = 2.2
MIN_SHORTEST_TYPO_ZIPF_LEAD = 3.0
MIN_WORD_LENGTH = 3
MIN_TYPO_WORD_LENGTH = 5
MIN_CAPITALIZED_TYPO_WORD_LENGTH = 7
MIN_COMPOUND_PART_LENGTH = 3
MAX_WORD_LENGTH = 30
SUGGESTION_CACHE_SIZE = 10_000

_COMBINING_MARK = re.compile("[\u0300-\u036f]")
_REPEATED_LETTER = re.compile(r"(.)(?=\1)")
# Lengthening for emphasis, as in "nooo" and "holaaa", is deliberate.
_LENGTHENING = re.compile(r"([aeiouy])\1\1|(.)\2\2$")


def strip_accents(word: str) -> str:
    return _COMBINING_MARK.sub("", unicodedata.normalize("NFD", word))


def _list_rule_targets(rules: list[Rule]) -> list[str]:
    """Return the words that rules replace, which get a more precise fix and reason there."""
    rewrites = [parse_rewrite(source) for rule in rules for source in rule.patterns]
    return [
        key
        for rewrite in rewrites
        for element in rewrite.pattern[rewrite.target_start : rewrite.target_end]
        for key in element.index_keys
    ]


class SpellChecker:
    def __init__(
        self,
        content: LanguageCorrections,
        lexicon: Lexicon,
        dictionary: Dictionary,
    ) -> None:
        self._settings = settings = content.spelling
        self._lexicon = lexicon
        self._dictionary = dictionary
        self._rule_targets = frozenset(_list_rule_targets(content.rules))
        self._attached_suffixes = split_words(settings.attached_suffixes)
        self._words_by_sound: defaultdict[str, list[str]] = defaultdict(list)
        self._words_by_initial: defaultdict[str, list[str]] = defaultdict(list)
        # wordfreq folds "ß" to "ss", so the lexicon's spelling of a word takes precedence.
        spellings = {word.casefold(): word for word in lexicon}
        for folded_word in dictionary.common_words:
            word = spellings.get(folded_word, folded_word)
            self._words_by_sound[self._get_sound_key(word)].append(word)
            self._words_by_initial[word[0]].append(word)
        self._get_suggestion = lru_cache(SUGGESTION_CACHE_SIZE)(self._find_suggestion)

    def suggest_spelling(self, token: Token) -> str | None:
        word = token.analysis.word
        may_be_name = not token.text.islower()
        if not word.isalpha() or len(word) > MAX_WORD_LENGTH:
            return None
        if may_be_name and not (token.is_initial or self._settings.capitalizes_nouns):
            return None
        listed_spelling = self._settings.misspellings.get(word)
        if listed_spelling and (not may_be_name or len(word) >= MIN_TYPO_WORD_LENGTH):
            return copy_capitalization(token.text, listed_spelling)
        suggestion = self._get_suggestion(word, may_be_name)
        if suggestion is None or self._is_personal_name(suggestion):
            return None
        if may_be_name and not self._can_replace_name(suggestion, token):
            return None
        return copy_capitalization(token.text, suggestion)

    def _find_suggestion(self, word: str, may_be_name: bool) -> str | None:
        """Try a missing accent, then a spelling that sounds alike, then a one-letter typo."""
        unaccented = strip_accents(word)
        # An extra accent marks a loanword or a name, as in "résumé".
        if len(word) < MIN_WORD_LENGTH or self._is_known(word) or self._is_known(unaccented):
            return None
        if _LENGTHENING.search(unaccented) or self._omits_optional_accent(word):
            return None
        zipf = self._dictionary.get_zipf(word)
        homophones = self._words_by_sound.get(self._get_sound_key(word), [])
        accented = [other for other in homophones if strip_accents(other) == unaccented]
        if suggestion := self._select_leader(accented, zipf + MIN_ZIPF_LEAD):
            return suggestion
        # A frequent word that the dictionary lacks is a name, a loanword or slang.
        if self._dictionary.is_common(word):
            return None
        homophone = self._select_leader(homophones, zipf + MIN_HOMOPHONE_ZIPF_LEAD)
        return homophone or self._find_typo_suggestion(word, may_be_name)

    def _find_typo_suggestion(self, word: str, may_be_name: bool) -> str | None:
        min_length = MIN_CAPITALIZED_TYPO_WORD_LENGTH if may_be_name else MIN_TYPO_WORD_LENGTH
        if len(word) < min_length or self._has_attached_suffix(word) or self._is_compound(word):
            return None
        lead = MIN_TYPO_ZIPF_LEAD if len(word) > min_length else MIN_SHORTEST_TYPO_ZIPF_LEAD
        min_zipf = max(self._dictionary.get_zipf(word), MIN_LISTED_ZIPF) + lead
        choices = self._words_by_initial.get(word[0], [])
        neighbors = process.extract(word, choices, scorer=OSA.distance, score_cutoff=1, limit=None)
        return self._select_leader((neighbor for neighbor, _, _ in neighbors), min_zipf)

    def _select_leader(self, candidates: Iterable[str], min_zipf: float) -> str | None:
        """Return the known candidate that reaches `min_zipf` and clearly leads the others."""
        get_zipf = self._dictionary.get_zipf
        ranked = sorted(filter(self._is_known, candidates), key=get_zipf, reverse=True)
        if len(ranked) > 1:
            min_zipf = max(min_zipf, get_zipf(ranked[1]) + MIN_ZIPF_LEAD)
        return ranked[0] if ranked and get_zipf(ranked[0]) >= min_zipf else None

    def _get_sound_key(self, word: str) -> str:
        key = strip_accents(word)
        for spelling, sound in self._settings.similar_spellings.items():
            key = key.replace(spelling, sound)
        return _REPEATED_LETTER.sub("", key)

    def _is_known(self, word: str) -> bool:
        return (
            word in self._lexicon
            or word in self._rule_targets
            or self._dictionary.get_lemma(word) is not None
        )

    def _omits_optional_accent(self, word: str) -> bool:
        return any(
            self._is_known(word[:index] + accented_letter + word[index + 1 :])
            for index, letter in enumerate(word)
            if (accented_letter := self._settings.optional_accents.get(letter))
        )

    def _is_personal_name(self, word: str) -> bool:
        """A name has many correct spellings, so "mateo" is not a typo for "matteo"."""
        if readings := self._lexicon.get_readings(word):
            return all(FIRST_NAME in reading.form.tags for reading in readings)
        return not self._settings.capitalizes_nouns and self._dictionary.requires_capital(word)

    def _can_replace_name(self, word: str, token: Token) -> bool:
        """Only core vocabulary is certain enough to replace a `token` that may be a name."""
        readings = self._lexicon.get_readings(word) or self._lexicon.guess_readings(word)
        return any(
            reading.lemma_keys or (token.is_initial and not is_capitalized(reading.form.text))
            for reading in readings
        )

    def _has_attached_suffix(self, word: str) -> bool:
        stems = [word.removesuffix(end) for end in self._attached_suffixes if word.endswith(end)]
        return any(self._is_known(strip_accents(stem)) for stem in stems if stem)

    def _is_compound(self, word: str) -> bool:
        split_indexes = range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH)
        return self._settings.joins_compounds and any(
            self._dictionary.is_common(word[index:])
            and self._is_known(word[index:])
            and (self._is_known(word[:index]) or self._has_attached_suffix(word[:index]))
            for index in split_indexes
        )
