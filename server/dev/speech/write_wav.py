"""Writes a spoken WAV file, which a browser test plays as its microphone.

Usage: python -m dev.speech.write_wav LANG TEXT FILE
"""

from pathlib import Path

import typer

from myna.languages import TargetLanguage
from myna.speech.audio.codecs import encode_audio
from myna.speech.audio.pcm import create_silence, join_samples
from myna.speech.synthesis.voices import synthesize_speech


def write_wav(
    language: TargetLanguage, text: str, output_file: Path, pause_seconds: float = 0.3
) -> None:
    """Speak TEXT with a pause before, after and at each "|". An empty TEXT gives silence."""
    chunks = [create_silence(pause_seconds)]
    for phrase in filter(None, text.split("|")):
        chunks += [synthesize_speech(phrase, language), create_silence(pause_seconds)]
    output_file.write_bytes(encode_audio(join_samples(chunks), "wav", "pcm_s16le"))


if __name__ == "__main__":
    typer.run(write_wav)
