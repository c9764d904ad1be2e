"""The production entry point, started as the deployment page describes."""

from types import SimpleNamespace
from uuid import uuid4

import pytest
from pydantic import ValidationError

from dev.clients import create_client, wait_until_healthy
from dev.logins import TEST_LOGIN_CODE
from dev.mailbox import run_smtp_server
from dev.ports import find_free_port
from dev.processes import PRODUCTION_API_COMMAND, run_process
from dev.settings import create_production_environment
from dev.stand_ins import FAKE_GOOGLE_ID_TOKEN
from myna.main import create_production_app
from myna.speech.recognition.model_files import ModelMissingError
from tests.billing.receipts import build_receipt
from tests.speech.recordings import SENTENCE, encode_wav, post_recording, speak_text

EMAIL = "free@example.com"


@pytest.fixture(scope="module")
async def production(settings, vosk_recognizer, tmp_path_factory):
    port = find_free_port()
    log_file = tmp_path_factory.mktemp("production") / "api.log"
    url = f"http://127.0.0.1:{port}"
    with run_smtp_server() as smtp_server:
        environment = create_production_environment(settings, smtp_server.port)
        with run_process([*PRODUCTION_API_COMMAND, f"--port={port}"], log_file, environment):
            await wait_until_healthy(url)
            yield SimpleNamespace(url=url, mailbox=smtp_server.handler, log_file=log_file)


@pytest.fixture
async def account(production, resources):
    """An account that signed in with the code from its email."""
    async with create_client(production.url) as client:
        await client.post("/auth/code", json={"email": EMAIL})
        code = production.mailbox.get_last_code()
        response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})
        token = response.json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        yield SimpleNamespace(client=client, code=code, token=token)


async def score_sentence(account):
    audio = encode_wav(speak_text(SENTENCE))
    return (await post_recording(account, "/speech/score", audio, refText=SENTENCE)).json()


async def test_signed_in_account_scores_a_clip(account):
    assert (await score_sentence(account))["score"] >= 80


async def test_code_of_the_test_logins_is_refused(account):
    await account.client.post("/auth/code", json={"email": EMAIL})

    body = {"email": EMAIL, "code": TEST_LOGIN_CODE}

    assert (await account.client.post("/auth/verify", json=body)).json()["code"] == "invalid_code"


@pytest.mark.parametrize(
    ("path", "body", "expected_code"),
    [
        ("/purchases", {"receipt": build_receipt()}, "invalid_receipt"),
        ("/auth/google", {"idToken": FAKE_GOOGLE_ID_TOKEN}, "invalid_google_token"),
        ("/dev/learners", {}, "not_found"),
    ],
)
async def test_development_stand_in_is_refused(account, path, body, expected_code):
    assert (await account.client.post(path, json=body)).json()["code"] == expected_code


async def test_log_holds_no_code_token_or_learner_text(account, production):
    await account.client.post("/enrollments", json={"targetLang": "en", "goal": "work"})
    thread = (await account.client.post("/tutor/threads", json={})).json()
    message = {"id": str(uuid4()), "threadId": thread["id"], "text": SENTENCE}
    await account.client.post("/tutor/messages", json=message)
    audio_url = (await score_sentence(account))["audioUrl"]
    await account.client.get(audio_url)

    log = production.log_file.read_text()

    assert '"path": "/tutor/messages", "status_code": 200' in log
    for secret in [EMAIL, f'"{account.code}', account.token, audio_url.split("=")[1], "coffee"]:
        assert secret not in log


def test_start_without_a_secret_key_is_refused(production_environment, monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()


def test_start_without_speech_models_names_the_command(
    production_environment, monkeypatch, tmp_path
):
    monkeypatch.setenv("SPEECH_MODEL_DIRECTORY", str(tmp_path))

    with pytest.raises(ModelMissingError, match="myna download-models"):
        create_production_app()


def test_start_with_an_empty_smtp_host_is_refused(production_environment, monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "")

    with pytest.raises(ValidationError, match="host"):
        create_production_app()
