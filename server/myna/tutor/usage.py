"""The free tier's limit of tutor messages per local day."""

import math
from datetime import UTC, datetime, time, timedelta
from http import HTTPStatus
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from myna.billing.service import has_premium_access
from myna.clock import get_current_time
from myna.errors import ApiError
from myna.tutor.models import DailyUsage
from myna.tutor.schemas import TutorUsageRead
from myna.users.models import User

DAILY_MESSAGE_LIMIT = 10


class DailyLimitExceededError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "daily_limit_exceeded"


def compute_reset_time(usage: DailyUsage, current_timezone: str) -> datetime:
    """The day must have ended in both zones, so that changing the zone refills nothing."""
    next_date = usage.date + timedelta(days=1)
    return max(
        datetime.combine(next_date, time.min, ZoneInfo(timezone)).astimezone(UTC)
        for timezone in (usage.timezone, current_timezone)
    )


async def get_usage(session: AsyncSession, user: User) -> TutorUsageRead:
    usage = await _get_current_usage(session, user)
    return _create_usage_read(usage, user, is_limited=not await has_premium_access(session, user))


def require_remaining_message(usage: TutorUsageRead) -> None:
    if usage.remaining_count == 0:
        raise DailyLimitExceededError(
            f"daily_limit={usage.daily_limit} reached until {usage.resets_at.isoformat()}",
            retry_after_seconds=math.ceil((usage.resets_at - get_current_time()).total_seconds()),
        )


async def count_message(session: AsyncSession, user: User) -> TutorUsageRead:
    """Return the new usage. `lock_user` must be held, to make the check and the count atomic."""
    usage = await _get_current_usage(session, user)
    is_limited = not await has_premium_access(session, user)
    if is_limited:
        require_remaining_message(_create_usage_read(usage, user, is_limited))
        usage = await session.merge(usage)
        usage.tutor_messages += 1
    return _create_usage_read(usage, user, is_limited)


def _create_usage_read(usage: DailyUsage, user: User, is_limited: bool) -> TutorUsageRead:
    return TutorUsageRead(
        daily_limit=DAILY_MESSAGE_LIMIT if is_limited else None,
        remaining_count=max(0, DAILY_MESSAGE_LIMIT - usage.tutor_messages) if is_limited else None,
        resets_at=compute_reset_time(usage, user.timezone),
    )


async def _get_current_usage(session: AsyncSession, user: User) -> DailyUsage:
    now = get_current_time()
    stored = await session.get(DailyUsage, user.id)
    if stored and now < compute_reset_time(stored, user.timezone):
        return stored
    return DailyUsage(user_id=user.id, date=user.get_local_date(now), timezone=user.timezone)
