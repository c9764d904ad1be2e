from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.auth.schemas import SessionRead
from myna.errors import ApiError
from myna.resources import Resources
from myna.users.models import User
from myna.users.schemas import UserRead

SESSION_LIFETIME = timedelta(days=90)


class AccountDeletedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"


def create_session(resources: Resources, user: User) -> SessionRead:
    token = resources.token_signer.create_token("session", str(user.id), SESSION_LIFETIME)
    return SessionRead(token=token, user=UserRead.model_validate(user))


async def authenticate_user(resources: Resources, token: str) -> User:
    """Return the user of a session `token`, detached from any database session."""
    user_id = UUID(resources.token_signer.verify_token("session", token))
    # A session of its own returns the connection to the pool before slow work such as scoring.
    async with resources.database.open_read_session() as session:
        user = await session.get(User, user_id)
    if user is None or user.deleted_at is not None:
        raise AccountDeletedError(f"user_id={user_id} is deleted")
    return user


@asynccontextmanager
async def open_account_transaction(
    resources: Resources, user_id: UUID
) -> AsyncIterator[AsyncSession]:
    """Open a transaction during which the account cannot be purged, or raise if it is deleted.

    Write recordings inside it, so that none is stored after the purge has listed them.
    """
    query = select(User.id).filter_by(id=user_id, deleted_at=None)
    async with resources.database.open_transaction() as session:
        if not (await session.exec(query.with_for_update(read=True, key_share=True))).first():
            raise AccountDeletedError(f"user_id={user_id} is deleted")
        yield session
