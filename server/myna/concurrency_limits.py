"""Limits on what one user can hold open in one process."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from myna.errors import RateLimitExceededError


@dataclass(frozen=True)
class ConcurrencyLimit:
    amount: int
    namespace: str


class ConcurrencyLimiter:
    def __init__(self) -> None:
        self._permit_counts: Counter[tuple[ConcurrencyLimit, UUID]] = Counter()

    @contextmanager
    def acquire_permit(self, limit: ConcurrencyLimit, user_id: UUID) -> Iterator[None]:
        """Hold one permit until the block ends, or raise RateLimitExceededError."""
        key = (limit, user_id)
        if self._permit_counts[key] >= limit.amount:
            raise RateLimitExceededError(
                f"concurrency limit={limit.amount} reached for namespace={limit.namespace}"
            )
        self._permit_counts[key] += 1
        try:
            yield
        finally:
            self._permit_counts[key] -= 1
            if self._permit_counts[key] == 0:
                del self._permit_counts[key]
