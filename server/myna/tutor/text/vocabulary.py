"""General knowledge of a language's words: wordfreq's frequencies and simplemma's word forms."""

import re
from collections.abc import Mapping
from functools import cache

import wordfreq
from simplemma.strategies.dictionaries import LOW_MEMORY_DICTIONARY_FACTORY

from myna.languages import InterfaceLanguage, TargetLanguage
from myna.tutor.text.tokenizer import fold_word

# The small word lists end at Zipf 3.
UNLISTED_WORD_ZIPF = 2.0
# German capitalizes every noun, so its dictionary does not tell names from other words.
NAME_DICTIONARY_LANGUAGES = [item for item in TargetLanguage if item != TargetLanguage.DE]


@cache
def load_word_zipfs(language: str) -> dict[str, float]:
    zipfs: dict[str, float] = {}
    buckets = wordfreq.read_cBpack(wordfreq.available_languages("small")[language])
    for index, bucket in enumerate(buckets):
        for word in bucket:
            zipfs.setdefault(fold_word(word), wordfreq.cB_to_zipf(-index))
    return zipfs


def load_lemmas(language: str) -> Mapping[str, str]:
    """Return the lemma of each word form. The keys are case-sensitive."""
    return LOW_MEMORY_DICTIONARY_FACTORY.get_dictionary(str(language))


def has_known_word(text: str, language: str) -> bool:
    return any(
        fold_word(word) in load_word_zipfs(language)
        or load_lemmas(language).get(word.lower())
        or load_lemmas(language).get(word.title())
        for word in re.findall(r"\w+", text)
    )


def is_common_word(word: str, languages: list[InterfaceLanguage]) -> bool:
    """Return whether one of `languages` has `word` in lowercase and none has it as a name."""
    return any(load_lemmas(language).get(word.lower()) for language in languages) and not any(
        load_lemmas(language).get(word.title()) for language in NAME_DICTIONARY_LANGUAGES
    )
