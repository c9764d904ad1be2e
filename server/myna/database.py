"""PostgreSQL connections and transactions."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog
from redis.exceptions import RedisError
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 15
# The app abandons a request after 30 s, and the 503 response must arrive earlier.
CONNECTION_TIMEOUT_SECONDS = 10
_CALLBACKS_KEY = "after_commit_callbacks"

logger = structlog.get_logger()


def create_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Defer a Redis call, such as enqueuing a job, until `session` has committed."""
    session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


class Database:
    def __init__(self, database_url: str) -> None:
        self._engine = create_async_engine(
            create_driver_url(database_url),
            pool_size=POOL_SIZE,
            # Overflow connections are closed after each use, which slows a busy process further.
            max_overflow=0,
            pool_pre_ping=True,
            pool_timeout=CONNECTION_TIMEOUT_SECONDS,
            connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
            # Parameters hold learners' text, which must not reach the logs.
            hide_parameters=True,
        )
        self._autocommit_engine = self._engine.execution_options(isolation_level="AUTOCOMMIT")

    def open_read_session(self) -> AsyncSession:
        """Return a session without a transaction, which saves two round trips."""
        return AsyncSession(self._autocommit_engine)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends normally, and roll back when it raises."""
        async with AsyncSession(self._engine, expire_on_commit=False) as session:
            yield session
            await session.commit()
        for callback in session.info.get(_CALLBACKS_KEY, []):
            try:
                await callback()
            except RedisError as error:
                # The write is committed, and cron jobs enqueue pending work again.
                logger.warning("after_commit_callback_failed", error_type=type(error).__name__)

    async def close(self) -> None:
        await self._engine.dispose()
