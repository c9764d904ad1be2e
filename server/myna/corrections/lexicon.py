"""Looks up the grammatical readings of a word."""

import fnmatch
import re
from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from myna.content.corrections import LanguageCorrections, split_words
from myna.corrections.dictionary import Dictionary
from myna.corrections.paradigms import Form, generate_forms, parse_tags
from myna.corrections.tags import ELIDED, GUESSED, REGULARIZED, Tags

STEM_WILDCARD = "*"
MIN_GUESSED_STEM_LENGTH = 3


class Reading(NamedTuple):
    form: Form
    lemma_keys: Tags
    """The `@lemma` and the classes that list it."""
    paradigm: tuple[Form, ...]
    """All correct forms of the lemma."""


class Lexicon:
    def __init__(self, content: LanguageCorrections, dictionary: Dictionary) -> None:
        self._dictionary = dictionary
        self._readings: dict[str, list[Reading]] = {}
        self._lemma_readings: dict[str, Reading] = {}
        self._shapes = {
            tag: re.compile("|".join(map(fnmatch.translate, globs.split())))
            for tag, globs in content.spelling.shapes.items()
        }
        class_tags: defaultdict[str, set[str]] = defaultdict(set)
        for classes in content.classes:
            for tags, lines in classes.root.items():
                for word in split_words(lines):
                    if word.startswith("@"):
                        class_tags[word] |= parse_tags(tags)
                    else:
                        self._add_lemma([Form(word, parse_tags(tags))], frozenset())
        for paradigm in content.paradigms:
            for group in paradigm.groups:
                for lemma in split_words(group.words):
                    lemma_keys = frozenset({f"@{lemma}", *class_tags[f"@{lemma}"]})
                    forms = list(generate_forms(paradigm, group, lemma))
                    self._lemma_readings[f"@{lemma}"] = self._add_lemma(forms, lemma_keys)

    def __contains__(self, word: str) -> bool:
        return word in self._readings

    def __iter__(self) -> Iterator[str]:
        return iter(self._readings)

    def get_readings(self, word: str) -> list[Reading]:
        return self._readings.get(word, [])

    def guess_readings(self, word: str) -> list[Reading]:
        """Return the readings of the longest `*ending` entry that `word` ends with."""
        if not word.isalpha():
            return []
        for index in range(MIN_GUESSED_STEM_LENGTH, len(word)):
            if readings := self._readings.get(STEM_WILDCARD + word[index:]):
                return [_insert_stem(reading, word[:index]) for reading in readings]
        return []

    def get_lemma_reading(self, lemma_key: str) -> Reading:
        """A lemma that several files list resolves to the last file, so verbs win over nouns."""
        return self._lemma_readings[lemma_key]

    def get_shape_tags(self, word: str) -> list[str]:
        return [tag for tag, shape in self._shapes.items() if shape.match(word)]

    def is_elided(self, word: str) -> bool:
        return any(ELIDED in reading.form.tags for reading in self.get_readings(word))

    def _add_lemma(self, forms: list[Form], lemma_keys: Tags) -> Reading:
        """Index `forms` and return the reading of the first correct one."""
        paradigm = tuple(form for form in forms if REGULARIZED not in form.tags)
        for form in forms:
            word = form.text.lower()
            readings = self.get_readings(word)
            # A correct form of any lemma displaces a regularized form with the same spelling.
            if REGULARIZED not in form.tags:
                readings = [other for other in readings if REGULARIZED not in other.form.tags]
            elif readings or self._is_other_word(word, paradigm):
                continue
            self._readings[word] = [*readings, Reading(form, lemma_keys, paradigm)]
        return Reading(paradigm[0], lemma_keys, paradigm)

    def _is_other_word(self, regularized_word: str, paradigm: tuple[Form, ...]) -> bool:
        """A regularized form can be a correct word: "seed" is not a past tense of "see"."""
        if not self._dictionary.get_zipf(regularized_word):
            return False
        lemma = self._dictionary.get_lemma(regularized_word)
        has_other_lemma = lemma is not None and all(form.text != lemma for form in paradigm)
        return has_other_lemma or self._dictionary.is_common(regularized_word)


def _insert_stem(reading: Reading, stem: str) -> Reading:
    form, *paradigm = (
        Form(text.replace(STEM_WILDCARD, stem), tags)
        for text, tags in (reading.form, *reading.paradigm)
    )
    return Reading(form, frozenset({GUESSED}), tuple(paradigm))
