from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from myna.users.models import User


def _select_user(email: str) -> SelectOfScalar[User]:
    return select(User).where(User.email == email, col(User.deleted_at).is_(None))


async def find_user(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(_select_user(email))).one_or_none()


async def get_or_create_user(session: AsyncSession, new_user: User) -> User:
    """Return the account of `new_user.email`, inserting `new_user` when there is none."""
    await session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return (await session.exec(_select_user(new_user.email))).one()


async def lock_user(session: AsyncSession, user: User) -> None:
    """Make other transactions that lock `user` wait until this one ends."""
    await session.exec(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
