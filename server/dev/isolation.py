"""A disposable database, Redis index and media directory, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

from sqlalchemy import make_url

from dev import infrastructure
from dev.settings import load_dev_settings
from myna.migrations import migrate_database
from myna.settings import Settings

# `npm run dev` uses index 0.
REDIS_INDEXES = range(15, 3, -1)
ADVISORY_LOCK_NAMESPACE = 0x4D594E41


def _select_index(settings: Settings, index: int) -> Settings:
    database_url = make_url(settings.database_url).set(database=f"myna_test_{index}")
    return settings.model_copy(
        update={
            "database_url": database_url.render_as_string(hide_password=False),
            "redis_url": urlsplit(settings.redis_url)._replace(path=f"/{index}").geturl(),
        }
    )


def _has_unrelated_redis_keys(settings: Settings) -> bool:
    """A run that was killed leaves its database behind, together with its keys."""
    has_keys = infrastructure.count_redis_keys(settings.redis_url) > 0
    return has_keys and not infrastructure.has_database(settings.database_url)


@contextmanager
def _reserve_index(dev_settings: Settings) -> Iterator[Settings]:
    """Hold a PostgreSQL advisory lock, which is released even when this process is killed."""
    with infrastructure.connect_to_server(dev_settings.database_url) as connection:
        for index in REDIS_INDEXES:
            query = "SELECT pg_try_advisory_lock(%s, %s)"
            row = connection.execute(query, [ADVISORY_LOCK_NAMESPACE, index]).fetchone()
            settings = _select_index(dev_settings, index)
            if row == (True,) and not _has_unrelated_redis_keys(settings):
                yield settings
                return
    raise infrastructure.InfrastructureError(f"all of REDIS_INDEXES={REDIS_INDEXES} are in use")


def _delete_data(settings: Settings) -> None:
    # The database goes last, because it marks the Redis keys as disposable.
    infrastructure.flush_redis(settings.redis_url)
    infrastructure.drop_database(settings.database_url)


@contextmanager
def open_isolated_settings() -> Iterator[Settings]:
    """Yield settings with an empty, migrated database on the development servers."""
    dev_settings = load_dev_settings()
    infrastructure.check_redis(dev_settings.redis_url)
    with (
        _reserve_index(dev_settings) as settings,
        TemporaryDirectory(prefix="myna-media-", ignore_cleanup_errors=True) as media_directory,
    ):
        _delete_data(settings)
        infrastructure.create_database_if_missing(settings.database_url)
        try:
            migrate_database(settings.database_url)
            yield settings.model_copy(
                update={"media_location": media_directory, "prerender_mock_tests": False}
            )
        finally:
            _delete_data(settings)
