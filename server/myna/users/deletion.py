"""Account deletion. `User.deleted_at` is the pending state, so it survives a lost job."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.clock import get_current_time
from myna.jobs import JobContext, enqueue_after_commit, get_job_resources
from myna.media.storage import get_recording_prefix
from myna.resources import Resources
from myna.users.models import User
from myna.users.notices import notify_devices_after_commit


def start_account_deletion(session: AsyncSession, resources: Resources, user: User) -> None:
    """Invalidate every session token of `user` and schedule the purge."""
    session.add(user)
    user.deleted_at = get_current_time()
    enqueue_after_commit(session, resources, purge_account.__name__, user.id)
    notify_devices_after_commit(session, resources, user.id)


async def purge_account(ctx: JobContext, user_id: UUID) -> None:
    resources = get_job_resources(ctx)
    # Recordings go first: after a crash, the remaining row causes another attempt.
    await resources.media_storage.delete_files(get_recording_prefix(user_id))
    async with resources.database.open_transaction() as session:
        # Every table with user data cascades from this row.
        await session.exec(delete(User).where(col(User.id) == user_id))


async def enqueue_pending_purges(ctx: JobContext) -> None:
    resources = get_job_resources(ctx)
    async with resources.database.open_transaction() as session:
        for user_id in await session.exec(select(User.id).where(col(User.deleted_at).is_not(None))):
            enqueue_after_commit(session, resources, purge_account.__name__, user_id)
