"""A language's frequent words and their sounds, from which grammars draw competitors."""

from dataclasses import dataclass
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein
from wordfreq import top_n_list

from myna.languages import TargetLanguage
from myna.speech.espeak import convert_to_ipa

LEXICON_SIZE = 20_000

_PROSODY_MARKS = str.maketrans("", "", "ˈˌː ")


def convert_to_phonemes(words: list[str], language: TargetLanguage) -> list[str]:
    return [ipa.translate(_PROSODY_MARKS) for ipa in convert_to_ipa(words, language)]


@dataclass(frozen=True)
class Lexicon:
    language: TargetLanguage
    words: list[str]
    """Most frequent first."""
    phonemes: list[str]

    def find_similar_words(self, word: str, count: int) -> list[str]:
        """Return the words that sound most like `word`, excluding homophones."""
        [phonemes] = convert_to_phonemes([word], self.language)
        limit = count + self.phonemes.count(phonemes)
        matches = process.extract(phonemes, self.phonemes, scorer=Levenshtein.distance, limit=limit)
        return [self.words[index] for _, distance, index in matches if distance > 0]


@cache
def load_lexicon(language: TargetLanguage) -> Lexicon:
    frequent_words = top_n_list(language.value, LEXICON_SIZE, wordlist="small")
    words = [word for word in frequent_words if word.replace("'", "").isalpha()]
    return Lexicon(language, words, convert_to_phonemes(words, language))
