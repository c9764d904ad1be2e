import threading
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from zipfile import ZipFile

import pytest
from typer.testing import CliRunner

from dev.speech.selection import prepare_speech_models
from myna.cli import cli
from myna.languages import TargetLanguage
from myna.settings import SpeechModelSettings
from myna.speech.recognition.model_files import (
    MODEL_NAMES,
    ModelDownloadError,
    ModelMissingError,
    download_model,
    find_model_directory,
    list_missing_languages,
)
from myna.speech.recognition.vosk_recognizer import VoskRecognizer

ENGLISH_ARCHIVE_NAME = f"{MODEL_NAMES[TargetLanguage.EN]}.zip"


@pytest.fixture
def archive_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("archives")
    for name in MODEL_NAMES.values():
        with ZipFile(directory / f"{name}.zip", "w") as archive:
            archive.writestr(f"{name}/am/final.mdl", bytes(1000))
    return directory


@pytest.fixture
def model_settings(archive_directory, tmp_path, monkeypatch):
    handler = partial(SimpleHTTPRequestHandler, directory=archive_directory)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        monkeypatch.setenv("SPEECH_MODEL_URL", f"http://127.0.0.1:{server.server_port}")
        monkeypatch.setenv("SPEECH_MODEL_DIRECTORY", str(tmp_path))
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        yield SpeechModelSettings()
        server.shutdown()


def download_english_model(settings):
    reports = []
    download_model(
        settings.speech_model_directory,
        TargetLanguage.EN,
        settings.speech_model_url,
        lambda *report: reports.append(report),
    )
    return reports


def test_command_installs_every_model(model_settings):
    result = CliRunner().invoke(cli, ["download-models"])

    assert result.exit_code == 0
    assert list_missing_languages(model_settings.speech_model_directory) == []


def test_progress_reaches_the_archive_size(model_settings, archive_directory):
    size_bytes = (archive_directory / ENGLISH_ARCHIVE_NAME).stat().st_size

    assert download_english_model(model_settings)[-1] == (size_bytes, size_bytes)


def test_truncated_download_leaves_nothing(model_settings, archive_directory):
    archive_file = archive_directory / ENGLISH_ARCHIVE_NAME
    archive_file.write_bytes(archive_file.read_bytes()[:500])

    with pytest.raises(ModelDownloadError):
        download_english_model(model_settings)

    assert list(model_settings.speech_model_directory.iterdir()) == []


def test_development_continues_after_a_failed_download(model_settings, archive_directory, capsys):
    (archive_directory / ENGLISH_ARCHIVE_NAME).unlink()

    prepare_speech_models(model_settings)

    assert "PocketSphinx stand-in" in capsys.readouterr().out


def test_another_model_version_is_found(tmp_path):
    (tmp_path / "vosk-model-small-es-0.1.tar.xz").touch()
    (tmp_path / "vosk-model-small-es-0.3").mkdir()

    assert find_model_directory(tmp_path, TargetLanguage.ES).name == "vosk-model-small-es-0.3"


def test_preloading_without_models_names_the_command(tmp_path):
    with pytest.raises(ModelMissingError, match="myna download-models"):
        VoskRecognizer(tmp_path).preload_models()
