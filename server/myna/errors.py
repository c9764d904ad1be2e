"""Typed exceptions. `error_handlers` turns each into a `{code, detail}` response."""

from http import HTTPStatus
from typing import ClassVar

from myna.schemas import Schema


class ErrorResponse(Schema):
    code: str
    """A stable identifier that the app translates."""
    detail: str
    """A technical description, never shown to learners."""


class ApiError(Exception):
    status_code: ClassVar[int] = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ClassVar[str] = "internal_error"

    def __init__(self, detail: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.retry_after_seconds = retry_after_seconds


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class RequestTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "request_too_large"


class RateLimitExceededError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limit_exceeded"


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
