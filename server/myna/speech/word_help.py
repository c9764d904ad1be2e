"""A word's IPA, and the tip for its most difficult sound."""

import re
from functools import cache
from pathlib import Path

from myna.content.pronunciation import PronunciationFile, SoundTip, get_pronunciation_file
from myna.languages import TargetLanguage
from myna.speech.espeak import convert_to_ipa
from myna.speech.schemas import SoundTipRead, WordHelpRead
from myna.speech.synthesis.voices import sanitize_text

# Patterns of eSpeak's own notation, and the symbols that learners' dictionaries use instead.
_DICTIONARY_NOTATION = {
    TargetLanguage.EN: {"ᵻ": "ɪ", "ɐ": "ə", "ɜːɹ?": "ɝ"},
    TargetLanguage.DE: {"ɜ": "ɐ", "ɑ": "a", "ɔø": "ɔʏ", "ːɾ(?=t?$)": "ːɐ", "[rɾ]": "ʁ"},
    TargetLanguage.ES: {"ɪ": "i", "ʊ": "u", "ɛ": "e", "ː": ""},
    TargetLanguage.FR: {"y(ˈ?)i": r"ɥ\1i"},
    TargetLanguage.IT: {"ɪ": "i", "ʊ": "u", "ɾ": "r", "([pbtdkɡ])([sʃzʒ]?)ː": r"\1\1\2"},
    TargetLanguage.PT: {
        "æ$": "ɐ",
        "æ": "a",
        "(?<=\u0303)y": "j",
        "y": "i",
        "x": "ʁ",
        "ɾə|r": "ɾ",
        "l$": "w",
        "eɪŋ(?=s?$)": "e\u0303j",
        "eɪ(ŋ|m(?=[pb]))": "e\u0303",
        "\u0303?(ŋ|m(?=[pb]))": "\u0303",
    },
}
# eSpeak marks stress before the vowel. IPA marks it before the consonants that open the syllable.
_STRESSED_ONSET = re.compile(
    r"((?<!\S)[^\saeiouyæɐɑɒɔəɚɛɜɝɪœøʊʌʏ]+"
    r"|(?:tʃ|dʒ|ts|dz|[pbkɡfβɣ][lɹɾrʁ]|[tdθðv][ɹɾrʁ]|[bβcçdðfɡɣhkʎlmnɲpɹɾrʁsʃtθvxzʒʝ])?[jwɥ]?)ˈ"
)


def format_ipa(word: str, language: TargetLanguage) -> str:
    [ipa] = convert_to_ipa([sanitize_text(word)], language)
    ipa = ipa.replace("ˌ", "")
    for pattern, replacement in _DICTIONARY_NOTATION[language].items():
        ipa = re.sub(pattern, replacement, ipa)
    return _STRESSED_ONSET.sub(r"ˈ\1", ipa)


@cache
def load_sound_tips(content_directory: Path, language: TargetLanguage) -> list[SoundTip]:
    file = get_pronunciation_file(content_directory, language)
    return PronunciationFile.model_validate_json(file.read_text("utf-8-sig")).tips


def has_sound(ipa: str, tip: SoundTip) -> bool:
    return bool(tip.ipa_pattern.search(ipa.replace("ˈ", "")))


def create_word_help(content_directory: Path, word: str, language: TargetLanguage) -> WordHelpRead:
    ipa = format_ipa(word, language)
    tips = [tip for tip in load_sound_tips(content_directory, language) if has_sound(ipa, tip)]
    return WordHelpRead(ipa=ipa, tip=SoundTipRead.model_validate(tips[0]) if tips else None)
