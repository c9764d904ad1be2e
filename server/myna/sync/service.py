"""Record sync: last write wins per record, and pulls follow a per-user version."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import String, any_, false, func, literal
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.clock import get_current_time
from myna.sync.models import Activity, Card, LessonProgress, PracticedWord, SyncCounter, SyncedRow
from myna.sync.schemas import (
    PAGE_SIZE,
    ActivityRecord,
    CardRecord,
    LessonProgressRecord,
    PracticedWordRecord,
    SyncPage,
    SyncRecord,
)
from myna.users.models import User


@dataclass(frozen=True)
class RecordKind:
    name: str
    table: type[SyncedRow]
    schema: type[SyncRecord]
    is_mutable: bool = True


RECORD_KINDS = [
    RecordKind("card", Card, CardRecord),
    RecordKind("lessonProgress", LessonProgress, LessonProgressRecord),
    RecordKind("practicedWord", PracticedWord, PracticedWordRecord),
    RecordKind("activity", Activity, ActivityRecord, is_mutable=False),
]


async def push_records(session: AsyncSession, user: User, records: Sequence[SyncRecord]) -> None:
    for kind in RECORD_KINDS:
        latest_records = {
            record.id: record
            for record in sorted(records, key=lambda record: record.updated_at)
            if record.kind == kind.name
        }
        if latest_records:
            await _store_records(session, user, kind, list(latest_records.values()))


async def pull_records(session: AsyncSession, user: User, cursor: int) -> SyncPage:
    # Every version up to the counter is committed. A later one could commit between the queries
    # below and be seen by only some of them, so it is left for the next pull.
    counter_query = select(SyncCounter.version).where(SyncCounter.user_id == user.id)
    last_version = (await session.exec(counter_query)).first() or 0
    if cursor >= last_version:
        return SyncPage(cursor=last_version, records=[], has_more=False)

    rows: list[tuple[RecordKind, SyncedRow]] = []
    for kind in RECORD_KINDS:
        version = col(kind.table.version)
        query = select(kind.table).where(
            kind.table.user_id == user.id, version > cursor, version <= last_version
        )
        result = await session.exec(query.order_by(version).limit(PAGE_SIZE + 1))
        rows += [(kind, row) for row in result]

    page = sorted(rows, key=lambda entry: entry[1].version)[:PAGE_SIZE]
    has_more = len(rows) > PAGE_SIZE
    return SyncPage(
        cursor=page[-1][1].version if has_more else last_version,
        records=[
            kind.schema.model_validate(row.model_dump() | {"kind": kind.name}) for kind, row in page
        ],
        has_more=has_more,
    )


async def _reserve_versions(session: AsyncSession, user: User, count: int) -> int:
    """Advance the user's counter by `count`, and return its previous value."""
    statement = (
        insert(SyncCounter)
        .values(user_id=user.id, version=count)
        .on_conflict_do_update(
            index_elements=["user_id"], set_={"version": SyncCounter.version + count}
        )
        .returning(col(SyncCounter.version))
    )
    return int((await session.exec(statement)).scalar_one()) - count


async def _store_records(
    session: AsyncSession, user: User, kind: RecordKind, records: list[SyncRecord]
) -> None:
    table = kind.table
    base_version = await _reserve_versions(session, user, len(records))
    current_time = get_current_time()
    rows = [
        record.model_dump(by_alias=False, exclude={"kind"})
        | {"user_id": user.id, "version": 0, "updated_at": min(record.updated_at, current_time)}
        for record in records
    ]
    statement = insert(table)
    is_newer = col(table.updated_at) < statement.excluded.updated_at
    upsert = statement.on_conflict_do_update(
        index_elements=["user_id", "id"],
        set_=dict(statement.excluded.items()),
        where=is_newer if kind.is_mutable else false(),
    )
    await (await session.connection()).execute(upsert, rows)

    # A record that lost gets a new version too, so that its sender pulls the one that won.
    record_ids = literal([record.id for record in records], ARRAY(String))
    await session.exec(
        update(table)
        .where(col(table.user_id) == user.id, col(table.id) == any_(record_ids))
        .values(version=base_version + func.array_position(record_ids, table.id))
        .execution_options(synchronize_session=False)
    )
