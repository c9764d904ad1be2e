"""Tells a user's connected devices, through Redis, that the account's data changed."""

from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from myna.database import run_after_commit
from myna.resources import Resources


def get_notice_channel(user_id: UUID) -> str:
    return f"user-notices:{user_id}"


def notify_devices_after_commit(
    session: AsyncSession, resources: Resources, user_id: UUID, latest_cursor: int | None = None
) -> None:
    """Pass `latest_cursor` when the change is an upload of sync records."""
    channel = get_notice_channel(user_id)
    run_after_commit(session, lambda: resources.redis.publish(channel, latest_cursor or ""))


def parse_cursor(event: dict[str, Any]) -> int | None:
    """Return the `latest_cursor` that an event of the Redis subscription carries."""
    return int(event["data"]) if event["type"] == "message" and event["data"] else None
