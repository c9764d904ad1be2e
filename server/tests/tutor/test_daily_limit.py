import asyncio
from datetime import date, datetime
from uuid import uuid4

import pytest
from sqlmodel import update

from dev.tutor_routes import move_usage_to_previous_day
from myna.errors import ServiceUnavailableError
from myna.tutor import exchanges
from myna.tutor.models import DailyUsage
from myna.tutor.rules.tutor import RuleBasedTutor
from myna.tutor.usage import compute_reset_time
from tests.tutor.chat import create_thread, get_remaining_count, list_messages, post_message


@pytest.fixture
async def exhausted_thread_id(learner, thread_id, resources):
    await post_message(learner, thread_id)
    async with resources.database.open_transaction() as session:
        await session.exec(update(DailyUsage).values(tutor_messages=10))
    return thread_id


def raise_unavailable_error(*arguments):
    raise ServiceUnavailableError("injected failure")


async def test_message_lowers_the_remaining_count(learner, thread_id):
    assert (await post_message(learner, thread_id)).json()["usage"]["remainingCount"] == 9


async def test_free_user_is_rejected_at_the_limit(learner, exhausted_thread_id):
    response = await post_message(learner, exhausted_thread_id)

    assert (response.status_code, response.json()["code"]) == (429, "daily_limit_exceeded")


async def test_limit_resets_on_the_next_day(learner, exhausted_thread_id, resources):
    async with resources.database.open_transaction() as session:
        await move_usage_to_previous_day(learner.user, session)

    response = await post_message(learner, exhausted_thread_id)

    assert response.json()["usage"]["remainingCount"] == 9


async def test_concurrent_messages_stop_at_the_limit(learner, thread_id):
    responses = await asyncio.gather(*(post_message(learner, thread_id) for _ in range(15)))

    assert sorted(response.status_code for response in responses) == [200] * 10 + [429] * 5
    assert len(await list_messages(learner, thread_id)) == 21


async def test_premium_user_has_no_limit(create_learner):
    learner = await create_learner(is_premium=True)
    thread_id = await create_thread(learner)

    responses = await asyncio.gather(*(post_message(learner, thread_id) for _ in range(11)))

    assert [response.json()["usage"]["remainingCount"] for response in responses] == [None] * 11


async def test_concurrent_retries_count_once(learner, thread_id):
    message_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_message(learner, thread_id, id=message_id) for _ in range(5))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await get_remaining_count(learner) == 9


async def test_retry_succeeds_at_the_limit(learner, exhausted_thread_id):
    reply, message, _ = await list_messages(learner, exhausted_thread_id)

    response = await post_message(learner, exhausted_thread_id, id=message["id"])

    assert response.json()["id"] == reply["id"]


@pytest.mark.parametrize(
    ("owner", "name"),
    [(RuleBasedTutor, "compute_reply"), (exchanges, "create_message_read")],
    ids=["while generating", "before the commit"],
)
async def test_failure_stores_and_costs_nothing(learner, thread_id, monkeypatch, owner, name):
    monkeypatch.setattr(owner, name, raise_unavailable_error)

    assert (await post_message(learner, thread_id)).status_code == 503
    assert await get_remaining_count(learner) == 10
    assert len(await list_messages(learner, thread_id)) == 1


async def test_changing_time_zone_does_not_refill_the_count(create_learner):
    learner = await create_learner(timezone="Pacific/Pago_Pago")
    await post_message(learner, await create_thread(learner))

    # This zone is 25 hours ahead, so its date is always later.
    (await learner.client.patch("/me", json={"timezone": "Pacific/Kiritimati"})).raise_for_status()

    assert await get_remaining_count(learner) == 9


@pytest.mark.parametrize(
    ("local_date", "current_timezone", "expected"),
    [
        pytest.param("2026-03-29", "Europe/Berlin", "2026-03-29T22:00Z", id="23-hour day"),
        pytest.param("2026-10-25", "Europe/Berlin", "2026-10-25T23:00Z", id="25-hour day"),
        pytest.param("2026-05-12", "Asia/Tokyo", "2026-05-12T22:00Z", id="moved east"),
        pytest.param("2026-05-12", "America/New_York", "2026-05-13T04:00Z", id="moved west"),
    ],
)
def test_count_resets_at_local_midnight(local_date, current_timezone, expected):
    usage = DailyUsage(date=date.fromisoformat(local_date), timezone="Europe/Berlin")

    assert compute_reset_time(usage, current_timezone) == datetime.fromisoformat(expected)
