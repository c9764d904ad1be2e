"""Request limits, counted in Redis so that all API processes share them."""

import math
import time
from typing import Any

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from myna.errors import RateLimitExceededError


class RateLimiter:
    def __init__(self, redis: Redis) -> None:
        # With a connection pool, the URL only selects the storage type.
        options: dict[str, Any] = {"connection_pool": redis.connection_pool}
        storage = RedisStorage("async+redis://", implementation="redispy", **options)
        self._limiter = MovingWindowRateLimiter(storage)

    async def count_request(self, limit: RateLimitItem, key: object) -> None:
        """Count one request of `key`, and raise when it exceeds `limit`."""
        if await self._limiter.hit(limit, str(key)):
            return
        window = await self._limiter.get_window_stats(limit, str(key))
        raise RateLimitExceededError(
            f"limit={limit} exceeded for namespace={limit.namespace}",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )
