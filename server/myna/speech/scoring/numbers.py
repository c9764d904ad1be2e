"""Spells out the numbers in a word."""

import re

from num2words import num2words

from myna.languages import TargetLanguage

_MAX_DIGIT_COUNT = 12
_ENGLISH_YEARS = range(1100, 2100)
_NUMBER = re.compile(
    r"(?P<digits>[1-9][0-9]{0,2}(?:[.,][0-9]{3})+(?![0-9])|[0-9]+)"
    r"(?::00)?"  # "8:00" is read as "eight".
    r"(?P<ordinal_suffix>(?:st|nd|rd|th|er|e|ème|\.?[ºª])\b)?"
)


def _spell_number(match: re.Match[str], language: TargetLanguage) -> str:
    digits = re.sub(r"[.,]", "", match["digits"])
    if len(digits) > _MAX_DIGIT_COUNT:
        return digits
    is_year = match["digits"].isdigit() and int(digits) in _ENGLISH_YEARS
    if match["ordinal_suffix"]:
        form = "ordinal"
    elif is_year and language is TargetLanguage.EN:
        form = "year"
    else:
        form = "cardinal"
    locale = "pt_BR" if language is TargetLanguage.PT else language.value
    return f" {num2words(int(digits), lang=locale, to=form).lower()} "


def spell_numbers(word: str, language: TargetLanguage) -> str:
    return _NUMBER.sub(lambda match: _spell_number(match, language), word)
