"""Tells a user's connected devices, through Redis, that the account's data changed."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from myna.database import run_after_commit
from myna.resources import Resources


def get_notice_channel(user_id: UUID) -> str:
    return f"user-notices:{user_id}"


def notify_devices_after_commit(session: AsyncSession, resources: Resources, user_id: UUID) -> None:
    run_after_commit(session, lambda: resources.redis.publish(get_notice_channel(user_id), ""))
