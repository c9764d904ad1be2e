from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.enrollments.models import Enrollment
from myna.errors import ApiError, NotFoundError
from myna.languages import Goal, Level, TargetLanguage
from myna.users.models import User
from myna.users.service import lock_user


class EnrollmentRequiredError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "enrollment_required"


async def list_enrollments(session: AsyncSession, user: User) -> Sequence[Enrollment]:
    query = select(Enrollment).where(Enrollment.user_id == user.id)
    return (await session.exec(query.order_by(col(Enrollment.created_at)))).all()


async def get_enrollment(session: AsyncSession, user: User, enrollment_id: UUID) -> Enrollment:
    enrollment = await session.get(Enrollment, enrollment_id)
    if enrollment is None or enrollment.user_id != user.id:
        raise NotFoundError(f"no enrollment with enrollment_id={enrollment_id}")
    return enrollment


async def get_active_enrollment(session: AsyncSession, user: User) -> Enrollment:
    query = select(Enrollment).where(Enrollment.user_id == user.id, Enrollment.active)
    enrollment = (await session.exec(query)).one_or_none()
    if enrollment is None:
        raise EnrollmentRequiredError(f"user_id={user.id} has no enrollment")
    return enrollment


async def find_enrollment(
    session: AsyncSession, user: User, target_lang: TargetLanguage
) -> Enrollment | None:
    query = select(Enrollment).where(
        Enrollment.user_id == user.id, Enrollment.target_lang == target_lang
    )
    return (await session.exec(query)).one_or_none()


async def get_learner_level(
    session: AsyncSession, user_id: UUID, target_lang: TargetLanguage
) -> Level:
    """Return A1 without an enrollment in `target_lang`."""
    query = select(col(Enrollment.level)).filter_by(user_id=user_id, target_lang=target_lang)
    return (await session.exec(query)).first() or Level.A1


async def enroll_user(
    session: AsyncSession, user: User, target_lang: TargetLanguage, goal: Goal
) -> Enrollment:
    """Make `target_lang` the active course. An existing enrollment keeps its level."""
    await lock_user(session, user)
    await session.exec(
        update(Enrollment).where(col(Enrollment.user_id) == user.id).values(active=False)
    )
    enrollment = await find_enrollment(session, user, target_lang)
    if enrollment is None:
        enrollment = Enrollment(user_id=user.id, target_lang=target_lang, goal=goal)
        session.add(enrollment)
    enrollment.goal = goal
    enrollment.active = True
    return enrollment
