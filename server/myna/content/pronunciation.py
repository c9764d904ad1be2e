"""Format of the pronunciation tips of one language."""

import re
from pathlib import Path

from pydantic import Field

from myna.content.fields import ContentModel, MultilingualText, Text
from myna.languages import TargetLanguage


class SoundTip(ContentModel):
    sound: Text
    """The IPA symbol that the learner sees."""
    ipa_pattern: re.Pattern[str]
    """Matches the IPA, without stress marks, of a word that has the sound."""
    examples: list[Text] = Field(min_length=2, max_length=3)
    advice: MultilingualText


class PronunciationFile(ContentModel):
    tips: list[SoundTip] = Field(min_length=10)
    """The most difficult sound first, because a word gets the first tip that matches."""


def get_pronunciation_file(content_directory: Path, language: TargetLanguage) -> Path:
    return content_directory / "pronunciation" / f"{language}.json"
