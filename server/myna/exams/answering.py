"""What a candidate does in a stage: start it, answer, upload a recording and submit it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlmodel import select

from myna.clock import get_current_time
from myna.content.exams.terms import ExamSection
from myna.errors import InvalidRequestError, NotFoundError
from myna.exams.attempts import get_attempt_prefix, lock_attempt
from myna.exams.audio import schedule_clips
from myna.exams.errors import StageNotOpenError
from myna.exams.models import MockAttempt, MockStage
from myna.exams.progression import UPLOAD_GRACE_PERIOD, Progression
from myna.exams.recordings import analyze_exam_recording, convert_upload
from myna.exams.schemas.attempts import ExamAnswer, ExamAttemptState
from myna.jobs import enqueue_after_commit
from myna.media.recordings import store_recording
from myna.resources import Resources
from myna.speech.limits import RECOGNITION_RATE_LIMIT
from myna.users.models import User


@asynccontextmanager
async def _lock_stage(
    resources: Resources, user: User, stage_id: UUID
) -> AsyncIterator[tuple[Progression, MockStage]]:
    async with resources.database.open_transaction() as session:
        query = select(MockAttempt.id).filter_by(user_id=user.id).join(MockStage)
        attempt_id = (await session.exec(query.where(MockStage.id == stage_id))).first()
    if attempt_id is None:
        raise NotFoundError(f"no stage with stage_id={stage_id}")
    async with lock_attempt(resources, user.id, attempt_id) as progression:
        stage = await progression.session.get(MockStage, stage_id)
        if stage is None:
            raise StageNotOpenError(f"stage_id={stage_id} was not started before its timeout")
        yield progression, stage


def _merge_answers(stage: MockStage, answers: list[ExamAnswer]) -> None:
    if stage.started_at is None or stage.is_closed:
        raise StageNotOpenError(f"stage_id={stage.id} is not running")
    numbers = {entry.number for entry in stage.content.list_items()}
    for answer in answers:
        if answer.number not in numbers:
            raise InvalidRequestError(f"stage has no question with number={answer.number}")
        saved = stage.answers.get(answer.number)
        if saved is None or saved.revision < answer.revision:
            stage.answers = {**stage.answers, answer.number: answer}


async def start_stage(resources: Resources, user: User, stage_id: UUID) -> UUID:
    """Return the attempt's ID. Starting a stage again changes nothing."""
    async with _lock_stage(resources, user, stage_id) as (progression, stage):
        if not stage.is_closed and stage is not await progression.find_current_stage():
            raise StageNotOpenError(f"stage_id={stage_id} follows a stage that is still open")
    # Synthesis holds no lock and does not count against the candidate's time.
    clips = await schedule_clips(resources, stage.content)
    async with _lock_stage(resources, user, stage_id) as (progression, stage):
        if stage.started_at is None and not stage.is_closed:
            progression.start_stage(stage, clips, get_current_time())
    return stage.attempt_id


async def save_answers(
    resources: Resources, user: User, stage_id: UUID, answers: list[ExamAnswer]
) -> None:
    async with _lock_stage(resources, user, stage_id) as (_, stage):
        _merge_answers(stage, answers)


async def submit_stage(
    resources: Resources, user: User, stage_id: UUID, answers: list[ExamAnswer]
) -> UUID:
    """Return the attempt's ID. Submitting a closed stage changes nothing."""
    async with _lock_stage(resources, user, stage_id) as (progression, stage):
        if stage.is_closed:
            return stage.attempt_id
        _merge_answers(stage, answers)
        next_stage = await progression.close_stage(stage, get_current_time())
    if next_stage and not next_stage.content.starts_module:
        await start_stage(resources, user, next_stage.id)
    return stage.attempt_id


def _require_open_upload(attempt: MockAttempt, stage: MockStage) -> None:
    if stage.section is not ExamSection.SPEAKING:
        raise InvalidRequestError(f"a stage of section={stage.section} takes no recording")
    is_in_time = stage.deadline and get_current_time() < stage.deadline + UPLOAD_GRACE_PERIOD
    if not is_in_time or attempt.state is not ExamAttemptState.IN_PROGRESS:
        raise StageNotOpenError(f"stage_id={stage.id} accepts no recording at this time")


async def save_recording(resources: Resources, user: User, stage_id: UUID, data: bytes) -> None:
    """Keep the first recording of a stage, so that a retried upload changes nothing."""
    await resources.rate_limiter.count_request(RECOGNITION_RATE_LIMIT, user.id)
    mp3 = await resources.speech_pool.run_task(convert_upload, data)
    async with _lock_stage(resources, user, stage_id) as (progression, stage):
        if stage.recording_path:
            return
        _require_open_upload(progression.attempt, stage)
        stage.recording_path = f"{get_attempt_prefix(user.id, stage.attempt_id)}/{stage.id}.mp3"
        await store_recording(resources, user.id, stage.recording_path, mp3)
        enqueue_after_commit(
            progression.session, resources, analyze_exam_recording.__name__, stage.id
        )
