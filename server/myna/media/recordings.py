"""Stores audio that belongs to one user, within a daily limit."""

from uuid import UUID

from limits import RateLimitItemPerDay

from myna.resources import Resources

# Nine hours of audio at 24 kbit/s.
DAILY_RECORDING_BYTES_LIMIT = RateLimitItemPerDay(100 * 1024 * 1024, namespace="recording_bytes")


async def store_recording(resources: Resources, user_id: UUID, path: str, data: bytes) -> None:
    """Write `data`, or raise RateLimitExceededError when it exceeds the user's daily limit."""
    await resources.rate_limiter.count_bytes(DAILY_RECORDING_BYTES_LIMIT, user_id, len(data))
    await resources.media_storage.write_file(path, data)
