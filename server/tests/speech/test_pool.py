from contextlib import ExitStack

import pytest

from myna.speech.errors import SpeechBusyError
from myna.speech.pool import SLOTS_PER_THREAD, SpeechPool


@pytest.fixture
def pool():
    pool = SpeechPool(thread_count=1)
    yield pool
    pool.close()


async def test_task_beyond_the_slot_count_is_refused(pool):
    with ExitStack() as stack:
        for _ in range(SLOTS_PER_THREAD):
            stack.enter_context(pool.reserve_slot())

        with pytest.raises(SpeechBusyError):
            await pool.run_task(str)


async def test_finished_task_releases_its_slot(pool):
    for _ in range(SLOTS_PER_THREAD):
        await pool.run_task(str)

    assert await pool.run_task(str, 1) == "1"
