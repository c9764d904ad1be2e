from dataclasses import dataclass
from http import HTTPStatus
from typing import Protocol

from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Request
from google.oauth2.id_token import verify_oauth2_token
from starlette.concurrency import run_in_threadpool

from myna.errors import ApiError, ServiceUnavailableError

CLOCK_SKEW_SECONDS = 30


class InvalidGoogleTokenError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_google_token"


@dataclass(frozen=True)
class GoogleIdentity:
    email: str
    given_name: str


class GoogleVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> GoogleIdentity: ...


class GoogleCertificateVerifier:
    """Verifies ID tokens against Google's public certificates, fetched through `transport`."""

    def __init__(self, client_ids: list[str], transport: Request) -> None:
        self._client_ids = client_ids
        self._transport = transport

    async def verify_id_token(self, id_token: str) -> GoogleIdentity:
        if not self._client_ids:
            raise InvalidGoogleTokenError("GOOGLE_CLIENT_IDS is empty")
        try:
            claims = await run_in_threadpool(
                verify_oauth2_token, id_token, self._transport, self._client_ids, CLOCK_SKEW_SECONDS
            )
        except TransportError as error:
            raise ServiceUnavailableError("Google's certificates could not be fetched") from error
        except (GoogleAuthError, ValueError) as error:
            raise InvalidGoogleTokenError(f"idToken is invalid: {type(error).__name__}") from error
        # Accounts are keyed by email, so an unverified address would open another user's account.
        if claims.get("email_verified") is not True:
            raise InvalidGoogleTokenError("idToken has no verified email")
        return GoogleIdentity(claims["email"].lower(), claims.get("given_name", ""))
