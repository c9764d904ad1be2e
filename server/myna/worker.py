"""The arq worker. Jobs are idempotent, and cron jobs enqueue again whatever Redis lost."""

import asyncio
from contextlib import suppress
from typing import Any

from arq import Worker, cron

from myna.auth.codes import delete_expired_codes
from myna.courses.packs import enqueue_pending_packs, prerender_pack
from myna.exams.audio import prerender_exam_audio
from myna.exams.jobs import process_due_exam_attempts, score_exam_attempt
from myna.exams.recordings import analyze_exam_recording
from myna.media.jobs import delete_old_recordings
from myna.resources import Resources, open_resources
from myna.settings import Settings
from myna.speech.recognition.recognizer import Recognizer
from myna.users.deletion import enqueue_pending_purges, purge_account

JOB_FUNCTIONS: list[Any] = [
    analyze_exam_recording,
    prerender_exam_audio,
    prerender_pack,
    purge_account,
    score_exam_attempt,
]
CRON_JOBS = [
    cron(process_due_exam_attempts, second=set(range(0, 60, 10)), run_at_startup=True),
    cron(enqueue_pending_purges, run_at_startup=True),
    cron(enqueue_pending_packs, run_at_startup=True),
    cron(delete_expired_codes, minute=0),
    cron(delete_old_recordings, hour=3, minute=0),
]


def create_worker(resources: Resources, recognizer: Recognizer, *, burst: bool = False) -> Worker:
    """A `burst` worker runs the queued jobs, without cron jobs, and then returns."""
    return Worker(
        functions=JOB_FUNCTIONS,
        cron_jobs=[] if burst else CRON_JOBS,
        redis_pool=resources.redis,
        ctx={"resources": resources, "recognizer": recognizer},
        burst=burst,
        handle_signals=not burst,
        poll_delay=0.05 if burst else 0.25,
        # A kept result would block another job with the same ID.
        keep_result=0,
    )


def run_worker(settings: Settings, recognizer: Recognizer) -> None:
    async def process_jobs() -> None:
        async with open_resources(settings) as resources:
            await create_worker(resources, recognizer).async_run()

    # arq cancels its main task on SIGINT and SIGTERM.
    with suppress(asyncio.CancelledError):
        asyncio.run(process_jobs())
