import secrets

from limits import RateLimitItemPerHour

from myna.rate_limits import RateLimiter

CODE_LENGTH = 6
EMAIL_LIMIT = RateLimitItemPerHour(5, namespace="sign-in-email")
CLIENT_ADDRESS_LIMIT = RateLimitItemPerHour(300, namespace="sign-in-client-address")


class CodeGenerator:
    async def generate_code(
        self, rate_limiter: RateLimiter, email: str, client_address: str
    ) -> str:
        """Return a random code, within the hourly limits of `email` and `client_address`."""
        await rate_limiter.count_request(CLIENT_ADDRESS_LIMIT, client_address)
        await rate_limiter.count_request(EMAIL_LIMIT, email)
        return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
