"""The arq worker. Jobs are idempotent, and cron jobs enqueue again whatever Redis lost."""

import asyncio
import signal
from contextlib import suppress
from typing import Any

import structlog
from arq import Worker, cron
from redis.exceptions import RedisError

from myna.auth.codes import delete_expired_codes
from myna.courses.packs import enqueue_pending_packs, prerender_pack
from myna.exams.audio import prerender_exam_audio, prerender_mock_tests
from myna.exams.jobs import process_due_exam_attempts, score_exam_attempt
from myna.exams.recordings import analyze_exam_recording
from myna.media.jobs import delete_old_recordings
from myna.resources import Resources, open_resources
from myna.settings import Settings
from myna.speech.jobs import delete_excess_attempts
from myna.speech.recognition.recognizer import Recognizer
from myna.users.deletion import enqueue_pending_purges, purge_account

RECONNECT_DELAY_SECONDS = 1
EVERY_TEN_SECONDS = set(range(0, 60, 10))

JOB_FUNCTIONS: list[Any] = [
    analyze_exam_recording,
    prerender_exam_audio,
    prerender_pack,
    purge_account,
    score_exam_attempt,
]
CRON_JOBS = [
    cron(process_due_exam_attempts, second=EVERY_TEN_SECONDS, run_at_startup=True),
    cron(enqueue_pending_purges, second=EVERY_TEN_SECONDS, run_at_startup=True),
    cron(enqueue_pending_packs, run_at_startup=True),
    cron(prerender_mock_tests, hour=4, minute=0, run_at_startup=True),
    cron(delete_expired_codes, minute=0),
    cron(delete_old_recordings, hour=3, minute=0),
    cron(delete_excess_attempts, hour=3, minute=30),
]

logger = structlog.get_logger()


def create_worker(resources: Resources, recognizer: Recognizer, *, burst: bool = False) -> Worker:
    """A `burst` worker runs the queued jobs, without cron jobs, and then returns."""
    return Worker(
        functions=JOB_FUNCTIONS,
        cron_jobs=[] if burst else CRON_JOBS,
        redis_pool=resources.redis,
        ctx={"resources": resources, "recognizer": recognizer},
        burst=burst,
        handle_signals=False,
        poll_delay=0.05 if burst else 0.25,
        # A kept result would block another job with the same ID.
        keep_result=0,
    )


async def _process_jobs(resources: Resources, recognizer: Recognizer) -> None:
    while True:
        try:
            await create_worker(resources, recognizer).async_run()
        except RedisError as error:
            # An arq worker stops at its first Redis error.
            logger.error("dependency_unavailable", error_type=f"redis.{type(error).__name__}")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def run_worker(settings: Settings, recognizer: Recognizer) -> None:
    """Run until SIGINT or SIGTERM. Jobs that are canceled then stay in the queue."""

    async def run_until_signal() -> None:
        async with open_resources(settings) as resources:
            task = asyncio.create_task(_process_jobs(resources, recognizer))
            for signal_number in (signal.SIGINT, signal.SIGTERM):
                asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)
            with suppress(asyncio.CancelledError):
                await task

    asyncio.run(run_until_signal())
