"""A language's frequent words and their sounds, from which grammars draw competitors."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import Levenshtein
from wordfreq import top_n_list

from myna.languages import TargetLanguage
from myna.speech.espeak import convert_to_ipa

LEXICON_SIZE = 20_000

_PROSODY_MARKS = str.maketrans("", "", "ˈˌː ")


def convert_to_phonemes(words: list[str], language: TargetLanguage) -> list[str]:
    """Return a non-empty string for each word, with about one character per phoneme."""
    return [ipa.translate(_PROSODY_MARKS) or "?" for ipa in convert_to_ipa(words, language)]


@dataclass(frozen=True)
class Lexicon:
    language: TargetLanguage
    words: list[str]
    """Most frequent first."""
    phonemes: list[str]

    def find_competitors(
        self, tokens: list[str], frequent_count: int, similar_count: int
    ) -> list[str]:
        """Return the most frequent words and, for each token, the words that sound most like it."""
        token_phonemes = set(convert_to_phonemes(tokens, self.language))
        indexes = set(range(frequent_count))
        for distances in process.cdist(
            list(token_phonemes), self.phonemes, scorer=Levenshtein.distance, dtype=np.int16
        ):
            limit = similar_count + np.count_nonzero(distances == 0)
            indexes.update(np.argsort(distances, kind="stable")[:limit].tolist())
        # A homophone would take confidence from a token that was pronounced correctly.
        return [
            self.words[index]
            for index in sorted(indexes)
            if self.phonemes[index] not in token_phonemes
        ]


@cache
def load_lexicon(language: TargetLanguage) -> Lexicon:
    frequent_words = top_n_list(language.value, LEXICON_SIZE, wordlist="small")
    words = [word for word in frequent_words if word.replace("'", "").isalpha()]
    return Lexicon(language, words, convert_to_phonemes(words, language))
