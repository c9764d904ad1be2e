"""Text to speech: Pico for five languages, and RHVoice or eSpeak NG for Portuguese."""

import re
import shutil
import subprocess
import unicodedata
from enum import StrEnum
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
from py_nanotts import NanoTTS

from myna.content.fields import Voice, strip_emphasis
from myna.languages import TargetLanguage
from myna.speech.audio.codecs import decode_audio
from myna.speech.audio.pcm import SAMPLE_RATE, Resampler, Samples
from myna.speech.errors import UnsupportedTextError
from myna.speech.espeak import ESPEAK_SAMPLE_RATE, synthesize_with_espeak

RHVOICE_COMMAND = "RHVoice-test"
RHVOICE_TIMEOUT_SECONDS = 120

_PICO_VOICE_NAMES = {
    TargetLanguage.EN: "en-US",
    TargetLanguage.DE: "de-DE",
    TargetLanguage.ES: "es-ES",
    TargetLanguage.FR: "fr-FR",
    TargetLanguage.IT: "it-IT",
}
# The engines obey markup and control characters, so only Latin text and punctuation reach them.
_UNSPEAKABLE_CHARACTERS = re.compile(r"[^0-9A-Za-zÀ-ÖØ-öø-ſºª.,;:!?¿¡'%&€$£°-]+")
_REPLACEMENTS = str.maketrans({"’": "'", "–": ", ", "—": ", ", "…": ". "})
_SILENCE_AMPLITUDE = 100
_SILENCE_MARGIN_SIZE = SAMPLE_RATE // 5


class Speed(StrEnum):
    NORMAL = "normal"
    SLOW = "slow"


class VoiceEngine(StrEnum):
    PICO = "pico"
    RHVOICE = "rhvoice"
    ESPEAK = "espeak"


def select_engine(language: TargetLanguage) -> VoiceEngine:
    if language in _PICO_VOICE_NAMES:
        return VoiceEngine.PICO
    return VoiceEngine.RHVOICE if shutil.which(RHVOICE_COMMAND) else VoiceEngine.ESPEAK


def sanitize_text(text: str) -> str:
    normalized_text = unicodedata.normalize("NFC", strip_emphasis(text)).translate(_REPLACEMENTS)
    speakable_text = _UNSPEAKABLE_CHARACTERS.sub(" ", normalized_text).strip()
    if not any(character.isalnum() for character in speakable_text):
        raise UnsupportedTextError("text has no Latin letter or digit")
    return speakable_text


def _run_pico(text: str, language: TargetLanguage, voice: Voice, speed: Speed) -> Samples:
    try:
        pcm = NanoTTS().speak(
            text,
            voice=_PICO_VOICE_NAMES[language],
            speed=0.7 if speed is Speed.SLOW else 1.0,
            pitch=0.65 if voice is Voice.MALE else 1.0,
            volume=0.5,  # The default volume clips.
        )
    except RuntimeError as error:
        raise UnsupportedTextError("Pico cannot synthesize the text") from error
    return np.frombuffer(pcm, np.int16)


def _run_rhvoice(text: str, voice: Voice, speed: Speed) -> Samples:
    with TemporaryDirectory() as output_directory:
        output_file = Path(output_directory) / "speech.wav"
        command = [RHVOICE_COMMAND, "--profile", "Leticia-F123", "--output", str(output_file)]
        command += ["--rate", "70" if speed is Speed.SLOW else "100"]
        command += ["--pitch", "65" if voice is Voice.MALE else "100"]
        subprocess.run(command, input=text.encode(), check=True, timeout=RHVOICE_TIMEOUT_SECONDS)
        return decode_audio(output_file.read_bytes(), max_duration_seconds=np.inf)


def _run_espeak(text: str, voice: Voice, speed: Speed) -> Samples:
    voice_name = "pt-br" if voice is Voice.MALE else "pt-br+f2"
    words_per_minute = 110 if speed is Speed.SLOW else 155
    pcm = synthesize_with_espeak(text, voice_name, words_per_minute)
    return Resampler().convert_pcm(pcm, ESPEAK_SAMPLE_RATE)


def _trim_silence(samples: Samples) -> Samples:
    audible_indexes = np.flatnonzero(np.abs(samples) > _SILENCE_AMPLITUDE)
    if len(audible_indexes) == 0:
        raise UnsupportedTextError("the voice produced no audio for the text")
    start_index = max(0, audible_indexes[0] - _SILENCE_MARGIN_SIZE)
    return samples[start_index : audible_indexes[-1] + _SILENCE_MARGIN_SIZE]


def synthesize_speech(
    text: str, language: TargetLanguage, voice: Voice = Voice.FEMALE, speed: Speed = Speed.NORMAL
) -> Samples:
    speakable_text = sanitize_text(text)
    match select_engine(language):
        case VoiceEngine.PICO:
            samples = _run_pico(speakable_text, language, voice, speed)
        case VoiceEngine.RHVOICE:
            samples = _run_rhvoice(speakable_text, voice, speed)
        case VoiceEngine.ESPEAK:
            samples = _run_espeak(speakable_text, voice, speed)
    return _trim_silence(samples)
