"""Signed, expiring tokens."""

from datetime import timedelta
from typing import Literal

import jwt
from pydantic import SecretStr

from myna.clock import get_current_time
from myna.errors import UnauthorizedError

Audience = Literal["session", "media"]


class TokenSigner:
    def __init__(self, secret_key: SecretStr) -> None:
        self._key = jwt.Key.load(secret_key.get_secret_value(), "HS256")

    def create_token(self, audience: Audience, subject: str, lifetime: timedelta) -> str:
        issued_at = get_current_time()
        claims = {"aud": audience, "sub": subject, "iat": issued_at, "exp": issued_at + lifetime}
        return jwt.encode(claims, self._key)

    def verify_token(self, audience: Audience, token: str) -> str:
        """Return the subject of a valid `token`."""
        try:
            # The issuing process may have a clock that runs ahead, so iat is not verified.
            claims = jwt.decode(token, self._key, audience=audience, options={"verify_iat": False})
        except jwt.InvalidTokenError as error:
            raise UnauthorizedError(f"invalid {audience} token: {type(error).__name__}") from error
        return str(claims["sub"])
