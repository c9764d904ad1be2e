"""Assembles the API from the settings and adapters that an entry point provides."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware

from myna.adapters import Adapters
from myna.error_handlers import BodyLimitErrorMiddleware, register_error_handlers
from myna.openapi import create_openapi_document, include_routers
from myna.resources import open_resources
from myna.settings import Settings

DEFAULT_MAX_BODY_SIZE_BYTES = 1024 * 1024


class MynaApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        return create_openapi_document()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings) as resources:
            app.state.resources = resources
            yield

    app = MynaApi(lifespan=run_lifespan, redoc_url=None)
    app.state.adapters = adapters
    include_routers(app)
    register_error_handlers(app)
    # The last middleware added is the outermost, so a 413 response also gets CORS headers.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_SIZE_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
