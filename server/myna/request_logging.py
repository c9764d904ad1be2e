"""JSON logs that hold no query string, header or body."""

import logging
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()


def configure_logging() -> None:
    # Uvicorn's access log prints query strings, and signed media URLs carry their token there.
    logging.getLogger("uvicorn.access").disabled = True
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ]
    )


class RequestLoggingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_seconds = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status_code=message["status"],
                    duration_ms=round((time.perf_counter() - start_seconds) * 1000),
                )
            await send(message)

        await self.app(scope, receive, log_and_send)
