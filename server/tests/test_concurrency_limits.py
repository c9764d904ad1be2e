from contextlib import suppress
from uuid import uuid4

from myna.concurrency_limits import ConcurrencyLimit, ConcurrencyLimiter
from myna.errors import RateLimitExceededError

LIMIT = ConcurrencyLimit(1, namespace="test")
USER_ID = uuid4()


def has_free_permit(limiter, user_id):
    with suppress(RateLimitExceededError), limiter.acquire_permit(LIMIT, user_id):
        return True
    return False


def test_permit_over_the_limit_is_refused():
    limiter = ConcurrencyLimiter()

    with limiter.acquire_permit(LIMIT, USER_ID):
        assert not has_free_permit(limiter, USER_ID)


def test_each_user_has_their_own_permits():
    limiter = ConcurrencyLimiter()

    with limiter.acquire_permit(LIMIT, USER_ID):
        assert has_free_permit(limiter, uuid4())


def test_exception_releases_the_permit():
    limiter = ConcurrencyLimiter()

    with suppress(ValueError), limiter.acquire_permit(LIMIT, USER_ID):
        raise ValueError

    assert has_free_permit(limiter, USER_ID)
