"""Needs private servers, because it stores keys that belong to no test run."""

import pytest
from redis import Redis

from dev.infrastructure import create_database_if_missing
from dev.isolation import REDIS_INDEXES, open_isolated_settings

FIRST_INDEX = REDIS_INDEXES[0]


@pytest.fixture
def redis_with_key(deployment, resources, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", deployment.postgres.url)
    monkeypatch.setenv("REDIS_URL", deployment.redis.url)
    with Redis.from_url(deployment.redis.url, db=FIRST_INDEX) as redis:
        redis.set("key", "value")
        yield redis


def test_keys_of_another_application_are_kept(redis_with_key):
    with open_isolated_settings():
        pass

    assert redis_with_key.exists("key")


def test_keys_of_a_killed_run_are_deleted(deployment, redis_with_key):
    create_database_if_missing(f"{deployment.postgres.url}?dbname=myna_test_{FIRST_INDEX}")

    with open_isolated_settings():
        assert not redis_with_key.exists("key")
