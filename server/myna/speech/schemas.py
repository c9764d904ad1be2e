from typing import Annotated
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from myna.content.fields import Voice
from myna.languages import LocalizedText, TargetLanguage
from myna.schemas import Schema, UserText
from myna.speech.limits import (
    MAX_CLIP_TEXT_LENGTH,
    MAX_EXPECTED_PHRASE_COUNT,
    MAX_REFERENCE_LENGTH,
)
from myna.speech.synthesis.voices import Speed

ReferenceText = Annotated[UserText, Field(min_length=1, max_length=MAX_REFERENCE_LENGTH)]
ExpectedPhrases = Annotated[list[ReferenceText], Field(max_length=MAX_EXPECTED_PHRASE_COUNT)]


class WordScore(Schema):
    word: str
    """As displayed, with its case and punctuation."""
    score: int | None
    """0 to 100. 0 when the word is missing, null when the recognizer does not know it."""
    start_seconds: float | None = None
    """The word's position in the recording, when it was found."""
    end_seconds: float | None = None


class PronunciationScore(Schema):
    score: int
    """The mean of the word scores. 80 or more is a pass."""
    transcript: str
    word_scores: list[WordScore]


class SpeechAttemptCreate(Schema):
    audio: UploadFile
    ref_text: ReferenceText
    target_lang: TargetLanguage
    id: UUID = Field(default_factory=uuid4)
    """Repeating an ID, such as the utteranceId of a dropped stream, replaces that attempt."""


class SpeechAttemptRead(PronunciationScore):
    id: UUID
    audio_url: str
    """The recording as MP3."""
    duration_seconds: float
    levels: list[float]
    """40 amplitudes from 0 to 1."""


class TranscriptionCreate(Schema):
    audio: UploadFile
    target_lang: TargetLanguage
    expected_phrases: ExpectedPhrases = Field(default_factory=list)
    """Likely utterances. One that matches the recording is returned as written."""


class TranscriptionRead(Schema):
    transcript: str


class SpeechClipCreate(Schema):
    text: str = Field(min_length=1, max_length=MAX_CLIP_TEXT_LENGTH)
    target_lang: TargetLanguage
    voice: Voice = Voice.FEMALE
    speed: Speed = Speed.NORMAL


class SpeechClipRead(Schema):
    audio_url: str
    duration_seconds: float
    levels: list[float]
    """40 amplitudes from 0 to 1."""


class WordHelpRequest(Schema):
    word: str = Field(min_length=1, max_length=MAX_REFERENCE_LENGTH)
    target_lang: TargetLanguage


class SoundTipRead(Schema):
    sound: str
    """An IPA symbol."""
    examples: list[str]
    advice: LocalizedText


class WordHelpRead(Schema):
    ipa: str
    tip: SoundTipRead | None
    """Advice on the word's most difficult sound. It is not a diagnosis of a recording."""
