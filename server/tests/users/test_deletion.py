import pytest
from sqlmodel import SQLModel

from myna.media.storage import get_recording_prefix
from myna.users.deletion import enqueue_pending_purges, purge_account
from myna.users.models import User

# Published content, and sign-in codes, which belong to no account and expire.
TABLES_WITHOUT_USER_DATA = {
    "lessons",
    "modules",
    "placement_item_sets",
    "sign_in_codes",
}


async def find_user_row(resources, user):
    async with resources.database.open_transaction() as session:
        return await session.get(User, user.id)


async def store_recording(resources, user):
    path = f"{get_recording_prefix(user.id)}/attempt.mp3"
    await resources.media_storage.write_file(path, b"audio")
    return path


def is_deleted_with_user(table):
    return table.name == "users" or any(
        key.ondelete == "CASCADE"
        and not key.parent.nullable
        and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
    )


def test_every_table_with_user_data_cascades_from_users():
    tables = SQLModel.metadata.sorted_tables

    surviving_table_names = {table.name for table in tables if not is_deleted_with_user(table)}

    assert surviving_table_names == TABLES_WITHOUT_USER_DATA


async def test_token_is_refused_before_the_purge_runs(learner):
    await learner.client.delete("/me")

    assert (await learner.client.get("/me")).json()["code"] == "account_deleted"


async def test_purge_deletes_the_user(learner, resources, run_jobs):
    await learner.client.delete("/me")

    await run_jobs()

    assert await find_user_row(resources, learner.user) is None


async def test_purge_deletes_only_the_recordings_of_that_user(
    learner, create_learner, resources, run_jobs
):
    users = [learner.user, (await create_learner()).user]
    paths = [await store_recording(resources, user) for user in users]
    await learner.client.delete("/me")

    await run_jobs()

    assert [await resources.media_storage.read_file(path) for path in paths] == [None, b"audio"]


async def test_purge_is_enqueued_again_after_redis_loses_it(
    learner, resources, job_context, run_jobs
):
    await learner.client.delete("/me")
    await resources.redis.flushdb()

    await enqueue_pending_purges(job_context)
    await run_jobs()

    assert await find_user_row(resources, learner.user) is None


async def test_interrupted_purge_stays_pending(learner, resources, job_context, monkeypatch):
    async def fail_deletion(prefix):
        raise OSError("storage is unavailable")

    await learner.client.delete("/me")
    monkeypatch.setattr(resources.media_storage, "delete_files", fail_deletion)

    with pytest.raises(OSError, match="unavailable"):
        await purge_account(job_context, learner.user.id)

    assert (await find_user_row(resources, learner.user)).deleted_at is not None


async def test_address_registers_a_new_account_before_the_purge_runs(learner, create_learner):
    await learner.client.delete("/me")

    new_learner = await create_learner(email=learner.user.email)

    assert new_learner.user.id != learner.user.id
