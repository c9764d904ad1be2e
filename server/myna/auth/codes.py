"""Storage and verification of one-time sign-in codes."""

import hmac
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete

from myna.auth.models import SignInCode
from myna.clock import get_current_time
from myna.errors import ApiError
from myna.jobs import JobContext, get_job_resources
from myna.resources import Resources

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPT_COUNT = 5


class InvalidCodeError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_code"


class CodeExpiredError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "code_expired"


class CodeLockedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "code_locked"


def _hash_code(resources: Resources, email: str, code: str) -> str:
    # A keyed hash: a plain hash of six digits can be reversed by enumeration.
    key = resources.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


async def store_code(resources: Resources, email: str, code: str) -> None:
    values = SignInCode(
        email=email,
        code_hash=_hash_code(resources, email, code),
        expires_at=get_current_time() + CODE_LIFETIME,
    ).model_dump()
    statement = insert(SignInCode).values(values)
    async with resources.database.open_transaction() as session:
        await session.exec(statement.on_conflict_do_update(index_elements=["email"], set_=values))


async def consume_code(resources: Resources, email: str, code: str) -> None:
    """Delete the stored code if it equals `code`, and raise otherwise."""
    async with resources.database.open_transaction() as session:
        stored_code = await session.get(SignInCode, email, with_for_update=True)
        if stored_code is None or stored_code.expires_at <= get_current_time():
            raise CodeExpiredError("no unexpired code exists for this email")
        is_match = hmac.compare_digest(stored_code.code_hash, _hash_code(resources, email, code))
        if is_match and stored_code.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT:
            await session.delete(stored_code)
            return
        stored_code.failed_attempt_count += 1

    # Raised outside the transaction, so that the failed attempt is committed.
    detail = f"failed_attempt_count={stored_code.failed_attempt_count}"
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        raise CodeLockedError(f"code is locked: {detail}")
    raise InvalidCodeError(f"code does not match: {detail}")


async def delete_expired_codes(ctx: JobContext) -> None:
    is_expired = col(SignInCode.expires_at) <= get_current_time()
    async with get_job_resources(ctx).database.open_transaction() as session:
        await session.exec(delete(SignInCode).where(is_expired))
