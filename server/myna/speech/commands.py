import typer

from myna.languages import TargetLanguage
from myna.settings import SpeechModelSettings
from myna.speech.recognition.model_files import (
    MODEL_NAMES,
    ModelDownloadError,
    download_model,
    list_missing_languages,
)

commands = typer.Typer()


def _download_with_progress_bar(settings: SpeechModelSettings, language: TargetLanguage) -> None:
    with typer.progressbar(length=100, label=f"Downloading {MODEL_NAMES[language]}") as bar:

        def report_progress(size_bytes: int, total_size_bytes: int) -> None:
            if total_size_bytes:
                bar.update(100 * size_bytes // total_size_bytes - bar.pos)

        download_model(
            settings.speech_model_directory, language, settings.speech_model_url, report_progress
        )


def download_missing_models(settings: SpeechModelSettings) -> None:
    """Print progress, and raise ModelDownloadError at the first failure."""
    for language in list_missing_languages(settings.speech_model_directory):
        _download_with_progress_bar(settings, language)


@commands.command()
def download_models() -> None:
    """Download the speech recognition models that are missing."""
    settings = SpeechModelSettings()
    try:
        download_missing_models(settings)
    except ModelDownloadError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    typer.echo(f"All speech models are in {settings.speech_model_directory}")
