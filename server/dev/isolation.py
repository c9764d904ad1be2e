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

# These Redis indexes are flushed. `npm run dev` uses index 0.
REDIS_INDEXES = range(15, 3, -1)
ADVISORY_LOCK_NAMESPACE = 0x4D594E41


@contextmanager
def _reserve_redis_index(database_url: str) -> Iterator[int]:
    """Hold a PostgreSQL advisory lock, which is released even when this process is killed."""
    with infrastructure.connect_to_server(database_url) as connection:
        for index in REDIS_INDEXES:
            query = "SELECT pg_try_advisory_lock(%s, %s)"
            if connection.execute(query, [ADVISORY_LOCK_NAMESPACE, index]).fetchone() == (True,):
                yield index
                return
    raise infrastructure.InfrastructureError(f"all of REDIS_INDEXES={REDIS_INDEXES} are in use")


@contextmanager
def open_isolated_settings() -> Iterator[Settings]:
    """Yield settings with an empty, migrated database on the development servers."""
    dev_settings = load_dev_settings()
    infrastructure.check_redis(dev_settings.redis_url)
    with (
        _reserve_redis_index(dev_settings.database_url) as index,
        TemporaryDirectory(prefix="myna-media-", ignore_cleanup_errors=True) as media_directory,
    ):
        database_url = make_url(dev_settings.database_url).set(database=f"myna_test_{index}")
        settings = dev_settings.model_copy(
            update={
                "database_url": database_url.render_as_string(hide_password=False),
                "redis_url": urlsplit(dev_settings.redis_url)._replace(path=f"/{index}").geturl(),
                "media_location": media_directory,
            }
        )
        infrastructure.flush_redis(settings.redis_url)
        infrastructure.drop_database(settings.database_url)
        infrastructure.create_database_if_missing(settings.database_url)
        try:
            migrate_database(settings.database_url)
            yield settings
        finally:
            infrastructure.drop_database(settings.database_url)
            infrastructure.flush_redis(settings.redis_url)
