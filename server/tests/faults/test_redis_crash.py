import asyncio

from dev.clients import wait_until_healthy
from dev.sync_records import build_activity
from myna.users.models import User
from tests.faults.polling import wait_for_blocked_statement, wait_for_log_entry, wait_until
from tests.sync.requests import post_sync
from tests.users.accounts import is_purged, list_recordings, upload_recording


async def test_same_worker_completes_an_interrupted_deletion(deployment, learner, resources):
    (await upload_recording(learner)).raise_for_status()
    async with resources.database.open_transaction() as session:
        # The lock keeps the request in progress.
        await session.get(User, learner.user.id, with_for_update=True)
        deletion = asyncio.create_task(learner.client.delete("/me"))
        await wait_for_blocked_statement(resources)
        deployment.redis.kill_process()
    assert (await deletion).status_code == 204
    await wait_for_log_entry(deployment.worker, "ConnectionError")

    deployment.redis.start_process()

    await wait_until(lambda: is_purged(resources, learner))
    assert list_recordings(resources, learner) == []


async def test_rate_limited_request_is_asked_to_retry(deployment, learner):
    deployment.redis.kill_process()

    response = await upload_recording(learner)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")


async def test_same_api_process_scores_after_the_outage(deployment, learner):
    # Concurrent requests leave several connections in the pool, which the kill breaks.
    await asyncio.gather(*(upload_recording(learner) for _ in range(3)))
    deployment.redis.kill_process()
    deployment.redis.start_process()
    await wait_until_healthy(deployment.url)

    responses = await asyncio.gather(*(upload_recording(learner) for _ in range(3)))

    assert {response.status_code for response in responses} == {200}


async def test_sync_works_during_the_outage(deployment, learner):
    activity = build_activity()
    deployment.redis.kill_process()

    page = await post_sync(learner, activity)

    assert page["records"] == [activity]


async def test_open_socket_is_closed_as_unavailable(deployment, learner):
    async with learner.open_socket("/sync/notices") as socket:
        await socket.recv()

        deployment.redis.kill_process()
        await socket.wait_closed()

    assert (socket.close_code, socket.close_reason) == (4503, "service_unavailable")
