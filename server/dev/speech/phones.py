"""Approximates any language's words with the English phones of PocketSphinx's model."""

import re

from myna.languages import TargetLanguage
from myna.speech.recognition.lexicon import convert_to_phonemes

_IPA_BY_PHONES = {
    "AA": "a ɑ ɒ",
    "AE": "æ",
    "AH": "ʌ ə ɐ",
    "AO": "ɔ",
    "AW": "aʊ",
    "AY": "aɪ",
    "B": "b β",
    "CH": "tʃ",
    "D": "d",
    "DH": "ð",
    "EH": "ɛ",
    "ER": "ɜ ɚ",
    "EY": "e eɪ",
    "F": "f",
    "G": "ɡ ɣ",
    "HH": "h x χ ʁ",
    "IH": "ɪ ᵻ ɨ",
    "IY": "i",
    "JH": "dʒ",
    "K": "k",
    "L": "l ɬ",
    "L Y": "ʎ",
    "M": "m ɱ",
    "N": "n",
    "N Y": "ɲ",
    "NG": "ŋ",
    "OW": "o oʊ",
    "OY": "ɔɪ ɔø ɔʏ",
    "P": "p",
    "R": "r ɹ ɾ",
    "S": "s",
    "SH": "ʃ ç",
    "T": "t ʔ",
    "TH": "θ",
    "UH": "ʊ ø œ ʏ",
    "UW": "u y",
    "V": "v ʋ",
    "W": "w ɥ",
    "Y": "j ʝ",
    "Z": "z",
    "ZH": "ʒ",
}
_PHONES_BY_IPA = {
    symbol: phones for phones, symbols in _IPA_BY_PHONES.items() for symbol in symbols.split()
}
_IPA_SYMBOL = re.compile("|".join(sorted(_PHONES_BY_IPA, key=len, reverse=True)))


def convert_to_phones(word: str, language: TargetLanguage) -> str:
    [phonemes] = convert_to_phonemes([word], language)
    if language is TargetLanguage.EN:
        # In American English the flap is a "t", as in "water".
        phonemes = phonemes.replace("ɾ", "t")
    return " ".join(_PHONES_BY_IPA[symbol] for symbol in _IPA_SYMBOL.findall(phonemes))
