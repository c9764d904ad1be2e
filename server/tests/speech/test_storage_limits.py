from datetime import UTC, datetime

import pytest

from myna.languages import TargetLanguage
from myna.media.recordings import DAILY_RECORDING_BYTES_LIMIT
from myna.speech import jobs
from myna.speech.models import SpeechAttempt
from myna.speech.synthesis.clips import SpokenLine, get_or_create_clip
from tests.speech.recordings import post_clip
from tests.users.accounts import list_recordings, upload_recording


@pytest.fixture
async def learner_at_limit(learner, resources):
    limit = DAILY_RECORDING_BYTES_LIMIT
    await resources.rate_limiter.count_bytes(limit, learner.user.id, limit.amount)
    return learner


async def store_attempts(resources, learner, days):
    async with resources.database.open_transaction() as session:
        session.add_all(
            SpeechAttempt(
                user_id=learner.user.id,
                target_lang="es",
                ref_text="Hola",
                transcript="hola",
                score=100,
                word_scores=[],
                audio_path="",
                created_at=datetime(2026, 5, day, tzinfo=UTC),
            )
            for day in days
        )


async def test_recording_over_the_daily_limit_is_not_stored(learner_at_limit, resources):
    response = await upload_recording(learner_at_limit)

    assert (response.status_code, list_recordings(resources, learner_at_limit)) == (429, [])


async def test_clip_over_the_daily_limit_is_not_stored(learner_at_limit, resources):
    response = await post_clip(learner_at_limit, "Vivo en la calle Mayor, 5.")

    assert (response.status_code, list_recordings(resources, learner_at_limit)) == (429, [])


async def test_shared_clip_is_served_at_the_daily_limit(learner_at_limit, resources):
    await get_or_create_clip(resources, [SpokenLine("Hasta pronto")], TargetLanguage.ES)

    assert (await post_clip(learner_at_limit, "Hasta pronto")).status_code == 200


async def test_scheduled_job_keeps_the_newest_attempts_of_each_user(
    create_learner, resources, job_context, list_attempts, monkeypatch
):
    monkeypatch.setattr(jobs, "MAX_ATTEMPTS_PER_USER", 2)
    await store_attempts(resources, await create_learner(), days=[1, 2])
    await store_attempts(resources, await create_learner(), days=[3, 4, 5])

    await jobs.delete_excess_attempts(job_context)

    assert {attempt.created_at.astimezone(UTC).day for attempt in await list_attempts()} == {
        1,
        2,
        4,
        5,
    }
