import dataclasses
from contextlib import AsyncExitStack

import pytest
from arq import ArqRedis
from websockets import ConnectionClosed

from dev.ports import find_free_port
from dev.sync_records import build_activity, build_card
from myna.dependencies import get_resources
from myna.rate_limits import RateLimiter
from myna.sync import service
from myna.sync.limits import NOTICE_SOCKET_LIMIT, SYNC_RATE_LIMIT
from myna.sync.models import SyncCounter
from tests.sync.requests import post_sync

LATER_TIME = "2026-05-12T11:00:00Z"


async def get_size_bytes(resources, learner):
    async with resources.database.open_transaction() as session:
        return (await session.get(SyncCounter, learner.user.id)).size_bytes


@pytest.fixture
async def learner_at_quota(learner, resources, monkeypatch):
    """A learner whose one card fills the quota exactly."""
    await post_sync(learner, build_card())
    monkeypatch.setattr(service, "STORAGE_QUOTA_BYTES", await get_size_bytes(resources, learner))
    return learner


@pytest.mark.parametrize(
    "record",
    [build_activity(), build_card(updatedAt=LATER_TIME, word="las fresas")],
    ids=["new record", "longer record"],
)
async def test_upload_past_the_quota_is_refused(learner_at_quota, record):
    assert (await post_sync(learner_at_quota, record))["code"] == "storage_quota_exceeded"


async def test_pull_after_a_refused_upload_returns_only_the_earlier_records(learner_at_quota):
    await post_sync(learner_at_quota, build_card(updatedAt=LATER_TIME), build_activity())

    assert (await post_sync(learner_at_quota))["records"] == [build_card()]


async def test_account_over_the_quota_can_update_a_record(learner_at_quota, monkeypatch):
    monkeypatch.setattr(service, "STORAGE_QUOTA_BYTES", 1)
    card = build_card(updatedAt=LATER_TIME, reps=1)

    assert (await post_sync(learner_at_quota, card))["records"] == [card]


@pytest.mark.usefixtures("learner_at_quota")
async def test_each_account_has_its_own_quota(create_learner):
    assert (await post_sync(await create_learner(), build_card()))["records"] == [build_card()]


async def test_replayed_records_take_no_more_storage(learner, resources):
    # PostgreSQL compresses a row of this size.
    records = [build_activity(), build_card(word="я" * 2000, example="я" * 2000)]
    await post_sync(learner, *records)
    expected_size_bytes = await get_size_bytes(resources, learner)

    await post_sync(learner, *(record | {"updatedAt": LATER_TIME} for record in records))

    assert await get_size_bytes(resources, learner) == expected_size_bytes


async def test_request_over_the_rate_limit_is_refused(learner, resources):
    for _ in range(SYNC_RATE_LIMIT.amount):
        await resources.rate_limiter.count_request(SYNC_RATE_LIMIT, learner.user.id)

    assert (await post_sync(learner))["code"] == "rate_limit_exceeded"


async def test_sync_works_while_the_rate_limiter_is_unreachable(
    app, learner, resources, monkeypatch
):
    rate_limiter = RateLimiter(ArqRedis.from_url(f"redis://127.0.0.1:{find_free_port()}"))
    broken_resources = dataclasses.replace(resources, rate_limiter=rate_limiter)
    monkeypatch.setitem(app.dependency_overrides, get_resources, lambda: broken_resources)

    assert (await post_sync(learner, build_card()))["records"] == [build_card()]


async def test_notice_socket_over_the_limit_is_closed(learner):
    async with AsyncExitStack() as stack:
        for _ in range(NOTICE_SOCKET_LIMIT.amount):
            socket = await stack.enter_async_context(learner.open_socket("/sync/notices"))
            await socket.recv()

        async with learner.open_socket("/sync/notices") as socket:
            with pytest.raises(ConnectionClosed, match="4429"):
                await socket.recv()
