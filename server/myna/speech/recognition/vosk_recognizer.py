import json
import threading
from collections import deque
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import vosk

from myna.languages import TargetLanguage
from myna.speech.audio.pcm import SAMPLE_RATE, Samples, get_duration_seconds
from myna.speech.recognition.conditioning import SignalConditioner
from myna.speech.recognition.lexicon import load_lexicon
from myna.speech.recognition.model_files import ModelMissingError, find_model_directory
from myna.speech.recognition.model_loader import load_vosk_model
from myna.speech.recognition.recognizer import UNKNOWN_WORD, Grammar, RecognizedWord

# A free-speech decoder caches the graph that it expands. That makes reuse about three times
# faster, but the cache only grows, so both the number and the age of idle decoders are limited.
MAX_IDLE_DECODER_COUNT = 6
MAX_DECODER_AUDIO_SECONDS = 120

# Kaldi's warnings quote the learner's words.
_ERROR_LOG_LEVEL = -2


@dataclass
class _Decoder:
    language: TargetLanguage
    kaldi: vosk.KaldiRecognizer
    audio_seconds: float = 0


class VoskStream:
    def __init__(
        self, decoder: _Decoder, release: Callable[[_Decoder], None] | None = None
    ) -> None:
        decoder.kaldi.SetWords(True)
        self._decoder = decoder
        self._release = release
        # The timestamps of a reused decoder continue from its earlier utterances.
        self._offset_seconds = decoder.audio_seconds
        self._conditioner = SignalConditioner(decoder.language)
        self._words: list[RecognizedWord] = []

    def accept_samples(self, samples: Samples) -> None:
        for block in self._conditioner.condition_samples(samples):
            self._decoder.audio_seconds += get_duration_seconds(block)
            is_at_pause = self._decoder.kaldi.AcceptWaveform(block.tobytes())
            if is_at_pause:
                self._collect_words(self._decoder.kaldi.Result())

    def get_partial_words(self) -> list[str]:
        partial_text: str = json.loads(self._decoder.kaldi.PartialResult()).get("partial", "")
        return [word.text for word in self._words] + partial_text.split()

    def finish_stream(self) -> list[RecognizedWord]:
        self._collect_words(self._decoder.kaldi.FinalResult())
        if self._release:
            self._release(self._decoder)
        # Freeing a decoder blocks, so it must not wait until the event loop drops this stream.
        del self._decoder
        return self._words

    def _collect_words(self, result_json: str) -> None:
        self._words += [
            RecognizedWord(
                text=entry["word"],
                start_seconds=round(max(0, entry["start"] - self._offset_seconds), 2),
                end_seconds=round(entry["end"] - self._offset_seconds, 2),
                confidence=entry["conf"],
            )
            for entry in json.loads(result_json).get("result", [])
        ]


class VoskRecognizer:
    supports_free_speech = True

    def __init__(self, model_directory: Path) -> None:
        vosk.SetLogLevel(_ERROR_LOG_LEVEL)
        self._model_directory = model_directory
        self._models: dict[TargetLanguage, vosk.Model] = {}
        self._model_locks = {language: threading.Lock() for language in TargetLanguage}
        self._idle_decoders: deque[_Decoder] = deque(maxlen=MAX_IDLE_DECODER_COUNT)
        self._idle_decoders_lock = threading.Lock()

    def preload_models(self) -> None:
        """Load every language now, or raise ModelMissingError."""
        for language in TargetLanguage:
            self.load_model(language)
            load_lexicon(language)

    def load_model(self, language: TargetLanguage) -> vosk.Model:
        with self._model_locks[language]:
            if language not in self._models:
                directory = find_model_directory(self._model_directory, language)
                if directory is None:
                    raise ModelMissingError(self._model_directory, language)
                self._models[language] = load_vosk_model(directory)
            return self._models[language]

    def has_word(self, language: TargetLanguage, word: str) -> bool:
        return bool(self.load_model(language).vosk_model_find_word(word) >= 0)

    def open_grammar_stream(self, language: TargetLanguage, grammar: Grammar) -> VoskStream:
        # Vosk estimates a bigram model from these sentences, so repetition acts as weight.
        sentences = [" ".join(phrase) for phrase in grammar.phrases] * grammar.phrase_weight
        # A partial result includes a word's only possible successor before it is spoken. Allowing
        # each word to repeat gives it a second successor.
        sentences += [" ".join(f"{word} {word}" for word in phrase) for phrase in grammar.phrases]
        sentences += [*grammar.competitors, UNKNOWN_WORD]
        grammar_json = json.dumps(sentences, ensure_ascii=False)
        kaldi = vosk.KaldiRecognizer(self.load_model(language), SAMPLE_RATE, grammar_json)
        return VoskStream(_Decoder(language, kaldi))

    def open_free_stream(self, language: TargetLanguage) -> VoskStream:
        return VoskStream(self._acquire_free_decoder(language), self._release_free_decoder)

    def _acquire_free_decoder(self, language: TargetLanguage) -> _Decoder:
        with self._idle_decoders_lock:
            for decoder in reversed(self._idle_decoders):
                if decoder.language is language:
                    self._idle_decoders.remove(decoder)
                    return decoder
        return _Decoder(language, vosk.KaldiRecognizer(self.load_model(language), SAMPLE_RATE))

    def _release_free_decoder(self, decoder: _Decoder) -> None:
        if decoder.audio_seconds < MAX_DECODER_AUDIO_SECONDS:
            with self._idle_decoders_lock:
                self._idle_decoders.append(decoder)
