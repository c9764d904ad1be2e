import asyncio

import pytest

from dev.clients import wait_until_healthy
from dev.sync_records import build_activity
from tests.faults.polling import (
    POLL_INTERVAL_SECONDS,
    RECOVERY_TIMEOUT_SECONDS,
    wait_for_log_entry,
    wait_until,
)
from tests.sync.requests import post_sync
from tests.users.accounts import is_purged

DEVICE_COUNT = 4
BATCH_COUNT = 20
BATCH_SIZE = 10


class Device:
    """Syncs as the app does: it repeats a batch until the server acknowledges it."""

    def __init__(self, learner):
        self.learner = learner
        self.cursor = 0
        self.acknowledged_ids = []
        self.pulled_ids = []
        self.status_codes = set()

    async def push_batches(self):
        for _ in range(BATCH_COUNT):
            await self._push_batch([build_activity() for _ in range(BATCH_SIZE)])

    async def pull_records(self):
        while (page := await post_sync(self.learner, cursor=self.cursor))["records"]:
            self._store_page(page)

    async def _push_batch(self, records):
        while True:
            body = {"cursor": self.cursor, "records": records}
            response = await self.learner.client.post("/sync", json=body)
            self.status_codes.add(response.status_code)
            if response.is_success:
                break
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        self.acknowledged_ids += [record["id"] for record in records]
        self._store_page(response.json())

    def _store_page(self, page):
        self.cursor = page["cursor"]
        self.pulled_ids += [record["id"] for record in page["records"]]


@pytest.fixture
async def devices(deployment, learner):
    """Devices of one account that kept syncing while PostgreSQL was killed and started again."""
    devices = [Device(learner) for _ in range(DEVICE_COUNT)]
    async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        for device in devices:
            tasks.create_task(device.push_batches())
        await wait_until(lambda: all(device.acknowledged_ids for device in devices))
        # The devices keep sending while another thread kills the server.
        await asyncio.to_thread(deployment.postgres.kill_process)
        await wait_until(lambda: any(len(device.status_codes) > 1 for device in devices))
        deployment.postgres.start_process()
    return devices


async def test_each_acknowledged_record_is_stored_once(devices, learner):
    new_device = Device(learner)

    await new_device.pull_records()

    expected_ids = [record_id for device in devices for record_id in device.acknowledged_ids]
    assert sorted(new_device.pulled_ids) == sorted(expected_ids)


async def test_cursor_from_before_the_crash_skips_no_record(devices):
    await asyncio.gather(*(device.pull_records() for device in devices))

    record_counts = {len(set(device.pulled_ids)) for device in devices}
    assert record_counts == {DEVICE_COUNT * BATCH_COUNT * BATCH_SIZE}


async def test_sync_fails_only_with_503(devices):
    assert set().union(*(device.status_codes for device in devices)) == {200, 503}


async def test_socket_is_closed_as_unavailable(deployment, learner):
    deployment.postgres.kill_process()

    async with learner.open_socket("/sync/notices") as socket:
        await socket.wait_closed()

    assert (socket.close_code, socket.close_reason) == (4503, "service_unavailable")


async def test_same_worker_runs_jobs_after_the_outage(deployment, learner, resources):
    deployment.postgres.kill_process()
    await wait_for_log_entry(deployment.worker, "OperationalError")
    deployment.postgres.start_process()
    await wait_until_healthy(deployment.url)

    await learner.client.delete("/me")

    assert await wait_until(lambda: is_purged(resources, learner))
