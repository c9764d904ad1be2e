"""Account deletion. `User.deleted_at` is the pending state, so it survives a lost job."""

from uuid import UUID

from sqlmodel import col, select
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
    async with resources.database.open_transaction() as session:
        # A request or another purge may hold the row's lock. The cron job then tries again.
        if user := await session.get(User, user_id, with_for_update={"skip_locked": True}):
            # Every table with user data cascades from this row. The cascade waits for requests
            # that have locked one of those rows, so the listing below includes their recordings.
            await session.delete(user)
            await session.flush()
            # The commit comes last: after a crash, the remaining row causes another attempt.
            await resources.media_storage.delete_files(get_recording_prefix(user_id))


async def enqueue_pending_purges(ctx: JobContext) -> None:
    resources = get_job_resources(ctx)
    async with resources.database.open_transaction() as session:
        user_ids = await session.exec(select(User.id).where(col(User.deleted_at).is_not(None)))
    for user_id in user_ids:
        # This job has no fixed ID, because a killed worker leaves that ID locked for five minutes.
        await resources.redis.enqueue_job(purge_account.__name__, user_id)
