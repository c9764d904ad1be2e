"""Gives every failure the same `{code, detail}` shape."""

from collections.abc import Mapping
from http import HTTPStatus

import obstore.exceptions
import redis.exceptions
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, WebSocket, WebSocketDisconnect
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from myna.errors import (
    ApiError,
    ErrorResponse,
    InvalidRequestError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
)

# Close codes from 4000 are reserved for applications: 4401 corresponds to HTTP 401.
WEBSOCKET_CLOSE_CODE_OFFSET = 4000
OUTAGE_RETRY_AFTER_SECONDS = 2
OUTAGE_ERROR_TYPES = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
    obstore.exceptions.GenericError,
)

logger = structlog.get_logger()


def _create_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code, headers)


async def _handle_api_error(connection: HTTPConnection, error: ApiError) -> JSONResponse | None:
    if isinstance(connection, WebSocket):
        await connection.close(WEBSOCKET_CLOSE_CODE_OFFSET + error.status_code, error.code)
        return None
    headers = {"Retry-After": str(error.retry_after_seconds)} if error.retry_after_seconds else {}
    return _create_response(error.status_code, error.code, error.detail, headers)


async def _handle_validation_error(
    connection: HTTPConnection, error: RequestValidationError
) -> JSONResponse | None:
    causes = (f"{'.'.join(map(str, cause['loc']))}: {cause['msg']}" for cause in error.errors())
    return await _handle_api_error(connection, InvalidRequestError("; ".join(causes)))


async def _handle_routing_error(_: HTTPConnection, error: HTTPException) -> JSONResponse:
    error_type = NotFoundError if error.status_code == HTTPStatus.NOT_FOUND else InvalidRequestError
    return _create_response(error.status_code, error_type.code, error.detail, error.headers)


async def _handle_outage(connection: HTTPConnection, error: Exception) -> JSONResponse | None:
    error_type = f"{type(error).__module__}.{type(error).__name__}"
    logger.error("dependency_unavailable", error_type=error_type)
    api_error = ServiceUnavailableError(
        f"PostgreSQL, Redis or media storage is unavailable: {error_type}",
        retry_after_seconds=OUTAGE_RETRY_AFTER_SECONDS,
    )
    return await _handle_api_error(connection, api_error)


async def _handle_unexpected_error(connection: HTTPConnection, _: Exception) -> JSONResponse | None:
    return await _handle_api_error(connection, ApiError("unhandled exception"))


async def _ignore_disconnect(_: HTTPConnection, __: WebSocketDisconnect) -> None:
    """A client may close its socket at any time."""


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_routing_error)
    app.exception_handler(WebSocketDisconnect)(_ignore_disconnect)
    app.exception_handler(Exception)(_handle_unexpected_error)
    for error_type in OUTAGE_ERROR_TYPES:
        app.exception_handler(error_type)(_handle_outage)


class BodyLimitErrorMiddleware:
    """Replaces the 413 responses of Starlette's body limit, which bypass exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            is_too_large = is_too_large or message.get("status") == RequestTooLargeError.status_code
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = RequestTooLargeError(f"body exceeds max_body_size of path={scope['path']}")
            response = _create_response(error.status_code, error.code, error.detail)
            await response(scope, receive, send)
