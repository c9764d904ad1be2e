"""Requests that are authenticated before an account's purge and write after it."""

import pytest

from dev.sync_records import build_activity
from myna.auth import dependencies
from myna.auth.sessions import authenticate_user, open_account_transaction
from myna.users.deletion import purge_account
from tests.billing.receipts import build_receipt
from tests.tutor.chat import create_thread, list_messages
from tests.users.accounts import is_purged, list_recordings, upload_recording


@pytest.fixture
def purge_after(learner, job_context):
    """Wraps a coroutine function, so that the learner's account is purged when it returns."""

    def wrap_function(function):
        async def call_and_purge(*arguments):
            result = await function(*arguments)
            await purge_account(job_context, learner.user.id)
            return result

        return call_and_purge

    return wrap_function


@pytest.fixture
def purge_after_authentication(purge_after, monkeypatch):
    monkeypatch.setattr(dependencies, "authenticate_user", purge_after(authenticate_user))


@pytest.mark.usefixtures("purge_after_authentication")
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"displayName": "Ana"}),
        ("DELETE", "/me", None),
        ("POST", "/enrollments", {"targetLang": "de", "goal": "work"}),
        ("POST", "/purchases", {"receipt": build_receipt()}),
        ("POST", "/sync", {"cursor": 0, "records": [build_activity()]}),
    ],
)
async def test_write_reports_the_deletion(learner, method, path, body):
    response = await learner.client.request(method, path, json=body)

    assert response.json()["code"] == "account_deleted"


@pytest.mark.usefixtures("purge_after_authentication")
async def test_upload_leaves_no_recording(learner, resources):
    response = await upload_recording(learner)

    assert response.json()["code"] == "account_deleted"
    assert list_recordings(resources, learner) == []


async def test_tutor_audio_leaves_no_clip(learner, resources, purge_after, monkeypatch):
    [message] = await list_messages(learner, await create_thread(learner))
    pool = resources.speech_pool
    monkeypatch.setattr(pool, "run_task", purge_after(pool.run_task))

    await learner.client.get(message["audioUrl"])

    assert await is_purged(resources, learner)
    assert list_recordings(resources, learner) == []


async def test_purge_is_postponed_while_a_recording_is_written(learner, resources, job_context):
    async with open_account_transaction(resources, learner.user.id):
        await learner.client.delete("/me")

        await purge_account(job_context, learner.user.id)

    assert not await is_purged(resources, learner)
