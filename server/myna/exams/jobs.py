"""Scoring, and the cron job that enforces deadlines and recovers lost scoring jobs."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlmodel import col, select

from myna.clock import get_current_time
from myna.corrections.corrector import get_corrector
from myna.database import run_after_commit
from myna.exams.catalog import get_exam_content
from myna.exams.feedback import add_essay_feedback
from myna.exams.models import MockAttempt, MockStage
from myna.exams.progression import (
    SCORING_JOB_NAME,
    SCORING_RETRY_DELAY,
    Progression,
    select_stages,
)
from myna.exams.recordings import analyze_exam_recording
from myna.exams.schemas.attempts import ExamAttemptState
from myna.exams.schemas.results import ExamResult
from myna.exams.scoring.results import assess_stage, build_result
from myna.jobs import JobContext, get_job_resources
from myna.language_model import get_language_model
from myna.resources import Resources
from myna.users.models import User

DUE_ATTEMPT_BATCH_SIZE = 100
MAX_SCORING_RETRY_DELAY = 10 * SCORING_RETRY_DELAY


async def _list_stages(resources: Resources, attempt_id: UUID) -> Sequence[MockStage]:
    async with resources.database.open_transaction() as session:
        return (await session.exec(select_stages(attempt_id))).all()


async def _save_result(
    resources: Resources, attempt_id: UUID, stages: Sequence[MockStage], result: ExamResult
) -> None:
    async with resources.database.open_transaction() as session:
        attempt = await session.get(MockAttempt, attempt_id, with_for_update=True)
        if attempt and attempt.state is ExamAttemptState.SUBMITTED:
            session.add_all(stages)
            attempt.state = ExamAttemptState.SCORED
            attempt.result = result
            attempt.due_at = None


async def score_exam_attempt(ctx: JobContext, attempt_id: UUID) -> None:
    resources = get_job_resources(ctx)
    async with resources.database.open_transaction() as session:
        attempt = await session.get(MockAttempt, attempt_id)
        if attempt is None or attempt.state is not ExamAttemptState.SUBMITTED:
            return
        user = await session.get_one(User, attempt.user_id)

    # Repeating a recognition that is still running costs less than waiting for one that was lost.
    for stage in await _list_stages(resources, attempt_id):
        if stage.recording_path:
            await analyze_exam_recording(ctx, stage.id)

    corrector = await asyncio.to_thread(get_corrector, resources.settings.content_directory)
    stages = await _list_stages(resources, attempt_id)
    for stage in stages:
        stage.assessments = await asyncio.to_thread(assess_stage, attempt.type, stage, corrector)
    if language_model := get_language_model(resources.settings):
        await add_essay_feedback(language_model, attempt.type, stages, user.ui_language)
    lessons = (await get_exam_content(resources)).courses[attempt.type].lessons
    await _save_result(resources, attempt_id, stages, build_result(attempt.type, stages, lessons))


def _retry_scoring(progression: Progression, finished_at: datetime, now: datetime) -> None:
    attempt = progression.attempt
    attempt.due_at = now + min(now - finished_at, MAX_SCORING_RETRY_DELAY)
    # This job has no fixed ID, because a killed worker leaves that ID locked for five minutes.
    enqueue_job = partial(progression.resources.redis.enqueue_job, SCORING_JOB_NAME, attempt.id)
    run_after_commit(progression.session, enqueue_job)


async def process_due_exam_attempts(ctx: JobContext) -> None:
    resources = get_job_resources(ctx)
    now = get_current_time()
    query = select(MockAttempt).where(col(MockAttempt.due_at) <= now).limit(DUE_ATTEMPT_BATCH_SIZE)
    async with resources.database.open_transaction() as session:
        for attempt in await session.exec(query.with_for_update(skip_locked=True)):
            progression = Progression(session, resources, attempt)
            if attempt.finished_at:
                _retry_scoring(progression, attempt.finished_at, now)
            else:
                await progression.apply_timeouts(now)
