"""Locates and downloads the Vosk models."""

from collections.abc import Callable
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile, ZipFile

import httpx2

from myna.languages import TargetLanguage

MODEL_NAMES = {
    TargetLanguage.EN: "vosk-model-small-en-us-0.15",
    TargetLanguage.DE: "vosk-model-small-de-0.15",
    TargetLanguage.ES: "vosk-model-small-es-0.42",
    TargetLanguage.FR: "vosk-model-small-fr-0.22",
    TargetLanguage.IT: "vosk-model-small-it-0.22",
    TargetLanguage.PT: "vosk-model-small-pt-0.3",
}
DOWNLOAD_TIMEOUT = httpx2.Timeout(30, connect=5)

ProgressCallback = Callable[[int, int], None]
"""Receives the downloaded and the total size in bytes. The total is 0 when it is unknown."""


class ModelMissingError(Exception):
    def __init__(self, directory: Path, language: TargetLanguage) -> None:
        super().__init__(
            f"SPEECH_MODEL_DIRECTORY={directory} has no model for language={language}."
            " Run `uv run --project server myna download-models`."
        )


class ModelDownloadError(Exception):
    pass


def find_model_directory(directory: Path, language: TargetLanguage) -> Path | None:
    """Return the model that `download_model` installs, or else another version of it."""
    other_versions = sorted(directory.glob(f"vosk-model-small-{language}-*"))
    candidates = [directory / MODEL_NAMES[language], *other_versions]
    return next((candidate for candidate in candidates if candidate.is_dir()), None)


def list_missing_languages(directory: Path) -> list[TargetLanguage]:
    return [
        language for language in TargetLanguage if not find_model_directory(directory, language)
    ]


def _download_file(url: str, output_file: Path, report_progress: ProgressCallback) -> None:
    with (
        httpx2.stream("GET", url, timeout=DOWNLOAD_TIMEOUT, follow_redirects=True) as response,
        output_file.open("wb") as output,
    ):
        if not response.is_success:
            raise ModelDownloadError(f"url={url} returned status_code={response.status_code}")
        total_size_bytes = int(response.headers.get("Content-Length", 0))
        for chunk in response.iter_bytes():
            output.write(chunk)
            report_progress(response.num_bytes_downloaded, total_size_bytes)


def download_model(
    directory: Path, language: TargetLanguage, base_url: str, report_progress: ProgressCallback
) -> None:
    """Install the model with one rename, so that an interrupted download leaves no model."""
    name = MODEL_NAMES[language]
    url = f"{base_url}/{name}.zip"
    try:
        directory.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(prefix=".download-", dir=directory) as temporary_directory:
            archive_file = Path(temporary_directory) / "model.zip"
            _download_file(url, archive_file, report_progress)
            with ZipFile(archive_file) as archive:
                archive.extractall(temporary_directory)
            Path(temporary_directory, name).rename(directory / name)
    except (httpx2.HTTPError, BadZipFile, OSError) as error:
        raise ModelDownloadError(f"cannot install url={url}: {error}") from error
