"""A module of its own, because a spawned process cannot import from `dev.__main__`."""

from dev.speech.selection import select_recognizer
from myna.settings import Settings
from myna.worker import run_worker


def run_dev_worker(settings: Settings) -> None:
    run_worker(settings, select_recognizer(settings.speech_model_directory))
