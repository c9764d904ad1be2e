"""Accounts that have already finished onboarding."""

from dataclasses import dataclass
from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.history import create_history
from myna.billing.service import grant_premium
from myna.clock import get_current_time
from myna.enrollments.service import enroll_user
from myna.languages import Goal, Level, TargetLanguage
from myna.users.models import User
from myna.users.service import get_or_create_user

PREMIUM_DURATION = timedelta(days=365)


@dataclass(frozen=True)
class Course:
    target_lang: TargetLanguage
    level: Level
    goal: Goal = Goal.TRAVEL


async def create_account(
    session: AsyncSession,
    new_user: User,
    courses: list[Course],
    *,
    is_premium: bool,
    has_history: bool = False,
) -> User:
    """The last of `courses` becomes the active one."""
    user = await get_or_create_user(session, new_user)
    if is_premium:
        await grant_premium(session, user, get_current_time() + PREMIUM_DURATION)
    for course in courses:
        enrollment = await enroll_user(session, user, course.target_lang, course.goal)
        enrollment.level = course.level
        enrollment.placement_done = True
        if has_history:
            await create_history(session, user, enrollment)
    return user
