"""Record sync: last write wins per record, and pulls follow a per-user version."""

from collections import defaultdict
from collections.abc import Sequence
from http import HTTPStatus

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.clock import get_current_time
from myna.errors import ApiError
from myna.sync import statements
from myna.sync.limits import STORAGE_QUOTA_BYTES
from myna.sync.schemas import SyncPage, SyncRecord
from myna.users.models import User

_RECORD_ADAPTER: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


class StorageQuotaExceededError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "storage_quota_exceeded"


async def push_records(session: AsyncSession, user: User, records: Sequence[SyncRecord]) -> int:
    """Store `records`, and return the last version that they received.

    After a StorageQuotaExceededError, `session` must be rolled back.
    """
    connection = await session.connection()
    latest_records = _select_latest_records(records)
    base_version = await _reserve_versions(connection, user, len(latest_records))
    added_size_bytes = 0
    for kind, rows in _create_rows_by_kind(user, latest_records, base_version).items():
        added_size_bytes += await _store_rows(connection, kind, rows)
    await _count_storage(connection, user, added_size_bytes)
    return base_version + len(latest_records)


async def pull_records(session: AsyncSession, user: User, cursor: int, limit: int) -> SyncPage:
    connection = await session.connection()
    owner = {"owner_id": user.id}
    # Every version up to the counter is committed. A later one is left for the next pull.
    last_version = await connection.scalar(statements.SELECT_LAST_VERSION, owner) or 0
    if cursor >= last_version:
        return SyncPage(cursor=last_version, latest_cursor=last_version, records=[], has_more=False)

    bounds = {"cursor": cursor, "last_version": last_version, "limit": limit + 1}
    rows = (await connection.execute(statements.SELECT_CHANGES, owner | bounds)).all()
    page_rows, has_more = rows[:limit], len(rows) > limit
    return SyncPage(
        cursor=page_rows[-1].version if has_more else last_version,
        latest_cursor=last_version,
        records=[_RECORD_ADAPTER.validate_json(row.record_json) for row in page_rows],
        has_more=has_more,
    )


def _select_latest_records(records: Sequence[SyncRecord]) -> list[SyncRecord]:
    """Keep one record per kind and ID, because an upsert cannot change a row twice."""
    sorted_records = sorted(records, key=lambda record: record.updated_at)
    return list({(record.kind, record.id): record for record in sorted_records}.values())


async def _reserve_versions(connection: AsyncConnection, user: User, count: int) -> int:
    parameters = {"owner_id": user.id, "count": count}
    return int((await connection.execute(statements.RESERVE_VERSIONS, parameters)).scalar_one())


def _create_rows_by_kind(
    user: User, records: Sequence[SyncRecord], base_version: int
) -> dict[str, list[dict[str, object]]]:
    current_time = get_current_time()
    rows_by_kind: dict[str, list[dict[str, object]]] = defaultdict(list)
    for version, record in enumerate(records, start=base_version + 1):
        updated_at = min(record.updated_at, current_time)
        rows_by_kind[record.kind].append(
            record.model_dump(by_alias=False)
            | {"user_id": user.id, "version": version, "updated_at": updated_at}
        )
    return rows_by_kind


async def _store_rows(connection: AsyncConnection, kind: str, rows: list[dict[str, object]]) -> int:
    parameters = {"rows_json": to_json(rows).decode()}
    return int((await connection.execute(statements.UPSERT_RECORDS[kind], parameters)).scalar_one())


async def _count_storage(connection: AsyncConnection, user: User, added_size_bytes: int) -> None:
    parameters = {"owner_id": user.id, "added_size_bytes": added_size_bytes}
    size_bytes = (await connection.execute(statements.ADD_SIZE, parameters)).scalar_one()
    if added_size_bytes > 0 and size_bytes > STORAGE_QUOTA_BYTES:
        raise StorageQuotaExceededError(
            f"size_bytes={size_bytes} exceeds storage_quota_bytes={STORAGE_QUOTA_BYTES}"
        )
