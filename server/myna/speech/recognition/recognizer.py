"""The interface between speech features and a recognition engine. Every call blocks."""

from dataclasses import dataclass
from typing import Protocol

from myna.languages import TargetLanguage
from myna.speech.audio.pcm import Samples

UNKNOWN_WORD = "[unk]"


@dataclass(frozen=True)
class Grammar:
    """Restricts recognition to a few words."""

    phrases: list[list[str]]
    """The expected token sequences, all in the vocabulary."""
    competitors: list[str]
    """Words that absorb any other speech, which would otherwise be forced onto a phrase."""
    phrase_weight: int
    """How many times more likely a phrase is than one competitor."""


@dataclass(frozen=True)
class RecognizedWord:
    text: str
    start_seconds: float
    end_seconds: float
    confidence: float


class RecognitionStream(Protocol):
    """One utterance. Calls may come from different threads, but not concurrently."""

    def accept_samples(self, samples: Samples) -> None: ...

    def get_partial_words(self) -> list[str]: ...

    def finish_stream(self) -> list[RecognizedWord]: ...


class Recognizer(Protocol):
    @property
    def supports_free_speech(self) -> bool: ...

    def has_word(self, language: TargetLanguage, word: str) -> bool: ...

    def open_grammar_stream(
        self, language: TargetLanguage, grammar: Grammar
    ) -> RecognitionStream: ...

    def open_free_stream(self, language: TargetLanguage) -> RecognitionStream:
        """Raise TranscriptionUnavailableError unless `supports_free_speech`."""
