"""Transcribes free speech, from a whole recording or a live stream."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial

from rapidfuzz.distance import Indel

from myna.languages import TargetLanguage
from myna.speech.audio.levels import require_speech
from myna.speech.audio.pcm import Samples
from myna.speech.errors import NoSpeechDetectedError, TranscriptionUnavailableError
from myna.speech.recognition.lexicon import load_lexicon
from myna.speech.recognition.recognizer import (
    UNKNOWN_WORD,
    Grammar,
    RecognitionStream,
    RecognizedWord,
    Recognizer,
)
from myna.speech.scoring.reference import parse_reference

COMPETITOR_COUNT = 1000
EXPECTED_PHRASE_WEIGHT = 3
# A free transcript this confident is what the learner said, even if a phrase is close to it.
# Replacing it would hide the learner's mistake from the tutor.
RELIABLE_WORD_CONFIDENCE = 0.9
MIN_PHRASE_SIMILARITY = 0.5


@dataclass(frozen=True)
class Transcription:
    transcript: str
    words: list[RecognizedWord]


def _finish_transcription(stream: RecognitionStream) -> Transcription:
    words = stream.finish_stream()
    return Transcription(" ".join(word.text for word in words), words)


def is_misrecognition(free: Transcription, phrase: Transcription) -> bool:
    """Return whether `free` is likely to be the free pass's attempt at `phrase`."""
    phrase_tokens = {word.text for word in phrase.words}
    other_words = [word for word in free.words if word.text not in phrase_tokens]
    if not other_words:
        # An omitted or misplaced word is the learner's own.
        return free.transcript == phrase.transcript
    similarity = Indel.normalized_similarity(free.transcript, phrase.transcript)
    is_reliable = all(word.confidence >= RELIABLE_WORD_CONFIDENCE for word in other_words)
    return similarity >= MIN_PHRASE_SIMILARITY and not is_reliable


class Transcriber:
    """Transcribes one utterance. Every call blocks, including the constructor."""

    def __init__(
        self, recognizer: Recognizer, language: TargetLanguage, expected_phrases: Sequence[str]
    ) -> None:
        is_known = partial(recognizer.has_word, language)
        references = {text: parse_reference(text, language, is_known) for text in expected_phrases}
        self._phrases_by_transcript = {
            " ".join(reference.tokens): text
            for text, reference in references.items()
            if reference.tokens and not reference.unknown_tokens
        }
        self._phrase_stream = self._free_stream = None
        if self._phrases_by_transcript:
            grammar = Grammar(
                phrases=[transcript.split() for transcript in self._phrases_by_transcript],
                competitors=load_lexicon(language).words[:COMPETITOR_COUNT],
                phrase_weight=EXPECTED_PHRASE_WEIGHT,
            )
            self._phrase_stream = recognizer.open_grammar_stream(language, grammar)
        if recognizer.supports_free_speech or self._phrase_stream is None:
            self._free_stream = recognizer.open_free_stream(language)
        self._streams = [stream for stream in (self._free_stream, self._phrase_stream) if stream]

    def accept_samples(self, samples: Samples) -> None:
        for stream in self._streams:
            stream.accept_samples(samples)

    def get_partial_transcript(self) -> str:
        return " ".join(
            word for word in self._streams[0].get_partial_words() if word != UNKNOWN_WORD
        )

    def cancel_utterance(self) -> None:
        """Return the free-speech decoder for reuse, because a new one is several times slower."""
        if self._free_stream:
            self._free_stream.finish_stream()

    def finish_utterance(self) -> Transcription:
        free = _finish_transcription(self._free_stream) if self._free_stream else None
        if self._phrase_stream:
            phrase = _finish_transcription(self._phrase_stream)
            text = self._phrases_by_transcript.get(phrase.transcript)
            if text and (free is None or is_misrecognition(free, phrase)):
                return Transcription(text, phrase.words)
        if free is None:
            raise TranscriptionUnavailableError("the recording matches no expected phrase")
        words = [word for word in free.words if word.text != UNKNOWN_WORD]
        if not words:
            raise NoSpeechDetectedError("the recognizer found no word")
        return Transcription(" ".join(word.text for word in words), words)


def transcribe_samples(
    recognizer: Recognizer,
    samples: Samples,
    language: TargetLanguage,
    expected_phrases: Sequence[str] = (),
) -> Transcription:
    require_speech(samples)
    transcriber = Transcriber(recognizer, language, expected_phrases)
    transcriber.accept_samples(samples)
    return transcriber.finish_utterance()
