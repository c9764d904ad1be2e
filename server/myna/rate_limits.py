"""Request limits, counted in Redis so that all API processes share them."""

import math
import time
from contextlib import suppress
from typing import Any

from limits import RateLimitItem
from limits.aio import strategies
from limits.aio.storage import RedisStorage
from redis.asyncio import Redis
from redis.exceptions import RedisError

from myna.errors import RateLimitExceededError


class RateLimiter:
    def __init__(self, redis: Redis) -> None:
        # With a connection pool, the URL only selects the storage type.
        options: dict[str, Any] = {"connection_pool": redis.connection_pool}
        storage = RedisStorage("async+redis://", implementation="redispy", **options)
        self._moving_window = strategies.MovingWindowRateLimiter(storage)
        self._fixed_window = strategies.FixedWindowRateLimiter(storage)

    async def count_request(self, limit: RateLimitItem, key: object) -> None:
        """Count one request of `key`, and raise when it exceeds `limit`."""
        await _count_cost(self._moving_window, limit, str(key), cost=1)

    async def count_request_if_available(self, limit: RateLimitItem, key: object) -> None:
        """Like `count_request`, but admit the request while Redis is unavailable."""
        with suppress(RedisError):
            await self.count_request(limit, key)

    async def count_bytes(self, limit: RateLimitItem, key: object, size_bytes: int) -> None:
        # A moving window would store one entry per byte.
        await _count_cost(self._fixed_window, limit, str(key), cost=size_bytes)


async def _count_cost(
    strategy: strategies.RateLimiter, limit: RateLimitItem, key: str, cost: int
) -> None:
    if await strategy.hit(limit, key, cost=cost):
        return
    window = await strategy.get_window_stats(limit, key)
    raise RateLimitExceededError(
        f"limit={limit} exceeded for namespace={limit.namespace}",
        retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
    )
