"""Creates, locks and reads attempts."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.clock import get_current_time
from myna.content.exams.loading import MockTest
from myna.content.exams.terms import ExamSection
from myna.errors import NotFoundError
from myna.exams.audio import prerender_exam_audio
from myna.exams.catalog import describe_mock_test, get_exam_content
from myna.exams.errors import AttemptNotScoredError
from myna.exams.models import MockAttempt, MockStage
from myna.exams.presentation import present_attempt, present_review
from myna.exams.progression import Progression, select_stages
from myna.exams.schemas.attempts import (
    ExamAttemptCreate,
    ExamAttemptFilter,
    ExamAttemptRead,
    ExamAttemptState,
    ExamStageReceipt,
)
from myna.exams.schemas.results import ExamPartReview
from myna.exams.stages import split_section
from myna.jobs import enqueue_after_commit
from myna.media.storage import get_recording_prefix
from myna.resources import Resources
from myna.users.models import User
from myna.users.service import lock_user

CREATION_RATE_LIMIT = RateLimitItemPerHour(60, namespace="exam_attempts")


def get_attempt_prefix(user_id: UUID, attempt_id: UUID) -> str:
    return f"{get_recording_prefix(user_id)}/exams/{attempt_id}"


@asynccontextmanager
async def lock_attempt(
    resources: Resources, user_id: UUID, attempt_id: UUID
) -> AsyncIterator[Progression]:
    """Open a transaction in which the attempt is locked and its timeouts are applied."""
    async with resources.database.open_transaction() as session:
        query = select(MockAttempt).filter_by(id=attempt_id, user_id=user_id).with_for_update()
        attempt = (await session.exec(query)).first()
        if attempt is None:
            raise NotFoundError(f"no attempt with attempt_id={attempt_id}")
        progression = Progression(session, resources, attempt)
        await progression.apply_timeouts(get_current_time())
        yield progression


async def get_or_create_attempt(resources: Resources, user: User, body: ExamAttemptCreate) -> UUID:
    mock_test = (await get_exam_content(resources)).mock_tests.get(body.exam_id)
    if mock_test is None:
        raise NotFoundError(f"no mock test with exam_id={body.exam_id!r}")
    await resources.rate_limiter.count_request(CREATION_RATE_LIMIT, user.id)
    attempt = _build_attempt(user, mock_test, body.section)
    async with resources.database.open_transaction() as session:
        # The lock makes concurrent requests find each other's attempt.
        await lock_user(session, user)
        query = select(MockAttempt).filter_by(
            user_id=user.id, exam_id=body.exam_id, state=ExamAttemptState.IN_PROGRESS
        )
        for unfinished in await session.exec(query):
            if unfinished.sections == attempt.sections:
                return unfinished.id
        session.add(attempt)
        await session.flush()
        session.add_all(_build_stages(attempt, mock_test))
        enqueue_after_commit(session, resources, prerender_exam_audio.__name__, attempt.id)
    return attempt.id


def _build_attempt(user: User, mock_test: MockTest, section: ExamSection | None) -> MockAttempt:
    exam = describe_mock_test(mock_test)
    return MockAttempt(
        user_id=user.id,
        exam_id=exam.id,
        type=exam.type,
        title=exam.title,
        sections=[summary for summary in exam.sections if section in (None, summary.section)],
        started_at=get_current_time(),
        due_at=None,
    )


def _build_stages(attempt: MockAttempt, mock_test: MockTest) -> list[MockStage]:
    contents = [
        (summary.section, content)
        for summary in attempt.sections
        for content in split_section(mock_test.sections[summary.section])
    ]
    return [
        MockStage(attempt_id=attempt.id, order=order, section=section, content=content)
        for order, (section, content) in enumerate(contents)
    ]


async def list_attempts(
    session: AsyncSession, user: User, filters: ExamAttemptFilter
) -> Sequence[MockAttempt]:
    query = select(MockAttempt).filter_by(user_id=user.id).limit(filters.limit)
    if filters.exam_id is not None:
        query = query.filter_by(exam_id=filters.exam_id)
    if filters.before is not None:
        query = query.where(MockAttempt.started_at < filters.before)
    return (await session.exec(query.order_by(col(MockAttempt.started_at).desc()))).all()


async def _find_receipt(session: AsyncSession, attempt_id: UUID) -> ExamStageReceipt | None:
    query = (
        select(MockStage.id, MockStage.answers, MockStage.recording_path)
        .filter_by(attempt_id=attempt_id, is_closed=True)
        .where(col(MockStage.started_at).is_not(None))
        .order_by(col(MockStage.order).desc())
    )
    row = (await session.exec(query.limit(1))).first()
    if row is None:
        return None
    stage_id, answers, recording_path = row
    return ExamStageReceipt(
        stage_id=stage_id,
        revisions={number: answer.revision for number, answer in answers.items()},
        has_recording=recording_path is not None,
    )


async def read_attempt(resources: Resources, user: User, attempt_id: UUID) -> ExamAttemptRead:
    async with lock_attempt(resources, user.id, attempt_id) as progression:
        stage = await progression.find_current_stage()
        receipt = await _find_receipt(progression.session, attempt_id)
    storage, now = resources.media_storage, get_current_time()
    return present_attempt(progression.attempt, stage, receipt, storage, now)


async def finish_attempt(resources: Resources, user: User, attempt_id: UUID) -> None:
    async with lock_attempt(resources, user.id, attempt_id) as progression:
        await progression.finish_attempt(get_current_time())


async def read_review(
    resources: Resources, user: User, attempt_id: UUID, section: ExamSection
) -> list[ExamPartReview]:
    async with lock_attempt(resources, user.id, attempt_id) as progression:
        if (state := progression.attempt.state) is not ExamAttemptState.SCORED:
            raise AttemptNotScoredError(f"attempt_id={attempt_id} has state={state}")
        query = select_stages(attempt_id).where(MockStage.section == section)
        stages = (await progression.session.exec(query)).all()
    storage, now = resources.media_storage, get_current_time()
    return [part for stage in stages for part in present_review(stage, storage, now)]


async def delete_attempt(resources: Resources, user: User, attempt_id: UUID) -> None:
    async with lock_attempt(resources, user.id, attempt_id) as progression:
        await progression.session.delete(progression.attempt)
    await resources.media_storage.delete_files(get_attempt_prefix(user.id, attempt_id))
