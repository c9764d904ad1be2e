"""Chooses between Vosk and the stand-in."""

from pathlib import Path

import typer

from dev.speech.pocketsphinx_recognizer import PocketSphinxRecognizer
from myna.settings import SpeechModelSettings
from myna.speech.commands import download_missing_models
from myna.speech.recognition.model_files import ModelDownloadError, list_missing_languages
from myna.speech.recognition.recognizer import Recognizer
from myna.speech.recognition.vosk_recognizer import VoskRecognizer


def prepare_speech_models(settings: SpeechModelSettings) -> None:
    try:
        download_missing_models(settings)
    except ModelDownloadError as error:
        typer.echo(
            "Using the PocketSphinx stand-in, which scores roughly and cannot transcribe free"
            f" speech ({error})"
        )


def select_recognizer(model_directory: Path) -> Recognizer:
    if list_missing_languages(model_directory):
        return PocketSphinxRecognizer()
    return VoskRecognizer(model_directory)
