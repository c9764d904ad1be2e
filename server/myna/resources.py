"""Connections that an API process, a worker or a command opens once."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from arq import ArqRedis

from myna.concurrency_limits import ConcurrencyLimiter
from myna.database import CONNECTION_TIMEOUT_SECONDS, Database
from myna.media.storage import MediaStorage
from myna.rate_limits import RateLimiter
from myna.settings import Settings
from myna.speech.pool import SpeechPool
from myna.tokens import TokenSigner


@dataclass(frozen=True)
class Resources:
    settings: Settings
    database: Database
    redis: ArqRedis
    rate_limiter: RateLimiter
    concurrency_limiter: ConcurrencyLimiter
    token_signer: TokenSigner
    media_storage: MediaStorage
    speech_pool: SpeechPool


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    token_signer = TokenSigner(settings.secret_key)
    redis = ArqRedis.from_url(settings.redis_url, socket_connect_timeout=CONNECTION_TIMEOUT_SECONDS)
    resources = Resources(
        settings=settings,
        database=Database(settings.database_url),
        redis=redis,
        rate_limiter=RateLimiter(redis),
        concurrency_limiter=ConcurrencyLimiter(),
        token_signer=token_signer,
        media_storage=MediaStorage(settings.media_location, token_signer),
        speech_pool=SpeechPool(settings.speech_thread_count),
    )
    try:
        yield resources
    finally:
        resources.speech_pool.close()
        await resources.redis.aclose()
        await resources.database.close()
