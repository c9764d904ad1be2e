"""Field types shared by the content formats.

Rules that depend on a file's language and level read them from Pydantic's validation context.
Published content is parsed without a context, because it was validated before publishing.
"""

import unicodedata
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints, ValidationInfo

from myna.languages import InterfaceLanguage, Level, TargetLanguage
from myna.schemas import Schema

EMPHASIS_MARKER = "**"
MAX_TRANSLATED_LEVEL = Level.B1


class ContentModel(Schema):
    model_config = ConfigDict(extra="forbid")


class Voice(StrEnum):
    FEMALE = "female"
    MALE = "male"


@dataclass(frozen=True)
class ContentContext:
    picture_names: frozenset[str]
    target_language: TargetLanguage | None = None
    level: Level = Level.A1

    @property
    def own_languages(self) -> set[InterfaceLanguage]:
        return {InterfaceLanguage(self.target_language)} if self.target_language else set()

    @property
    def translation_languages(self) -> set[InterfaceLanguage]:
        is_translated = self.level <= MAX_TRANSLATED_LEVEL
        return set(InterfaceLanguage) - self.own_languages if is_translated else set()


def strip_emphasis(text: str) -> str:
    return text.replace(EMPHASIS_MARKER, "")


def require_unique(values: Iterable[str], description: str) -> None:
    duplicates = [value for value, count in Counter(values).items() if count > 1]
    if duplicates:
        raise ValueError(f"duplicate {description}: {duplicates}")


def _normalize_text(text: str) -> str:
    if text.count(EMPHASIS_MARKER) % 2:
        raise ValueError(f"unclosed {EMPHASIS_MARKER} emphasis marker")
    return unicodedata.normalize("NFC", text)


Text = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1), AfterValidator(_normalize_text)
]
_TextByLanguage = dict[InterfaceLanguage, Text]


def _require_languages(texts: _TextByLanguage, expected: Iterable[InterfaceLanguage]) -> None:
    if missing := set(expected) - texts.keys():
        raise ValueError(f"missing languages: {', '.join(sorted(missing))}")
    if unexpected := texts.keys() - set(expected):
        raise ValueError(f"unexpected languages: {', '.join(sorted(unexpected))}")


def _validate_all_languages(texts: _TextByLanguage) -> _TextByLanguage:
    _require_languages(texts, InterfaceLanguage)
    return texts


def _validate_explanation(texts: _TextByLanguage, info: ValidationInfo) -> _TextByLanguage:
    if isinstance(context := info.context, ContentContext):
        _require_languages(texts, context.own_languages | context.translation_languages)
    return texts


def _validate_translation(texts: _TextByLanguage, info: ValidationInfo) -> _TextByLanguage:
    if isinstance(context := info.context, ContentContext):
        _require_languages(texts, context.translation_languages)
    return texts


def _validate_picture_name(name: str, info: ValidationInfo) -> str:
    if isinstance(info.context, ContentContext) and name not in info.context.picture_names:
        raise ValueError(f"picture={name!r} is not listed in pictures.json")
    return name


MultilingualText = Annotated[_TextByLanguage, AfterValidator(_validate_all_languages)]
"""All seven interface languages, at every level."""

Explanation = Annotated[_TextByLanguage, AfterValidator(_validate_explanation)]
"""All seven interface languages up to B1; only the target language from B2."""

SentenceTranslation = Annotated[
    _TextByLanguage, AfterValidator(_validate_translation), Field(validate_default=True)
]
"""The six interface languages other than the target language up to B1; empty from B2."""

PictureName = Annotated[str, AfterValidator(_validate_picture_name)]

ContentId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=80)]
