"""The SQL of record sync, built once: building a statement takes longer than running it.

Records travel to and from PostgreSQL as JSON, so that a whole page needs one round trip.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    CTE,
    JSON,
    ColumnElement,
    Executable,
    Select,
    Table,
    Text,
    bindparam,
    case,
    cast,
    column,
    func,
    literal,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel, col

from myna.sync.models import Activity, Card, LessonProgress, PracticedWord, SyncCounter, SyncedRow

KEY_COLUMN_NAMES = ("user_id", "id")


@dataclass(frozen=True)
class RecordKind:
    name: str
    model: type[SyncedRow]
    is_mutable: bool = True

    @property
    def table(self) -> Table:
        return SQLModel.metadata.tables[str(self.model.__tablename__)]


RECORD_KINDS = [
    RecordKind("card", Card),
    RecordKind("lessonProgress", LessonProgress),
    RecordKind("practicedWord", PracticedWord),
    RecordKind("activity", Activity, is_mutable=False),
]


def _compute_size_bytes(rows: Table | CTE) -> ColumnElement[int]:
    """Measure a row as text, because its size on disk changes with compression."""
    return func.octet_length(cast(rows.table_valued(), Text))


def _create_upsert(kind: RecordKind) -> Executable:
    table = kind.table
    incoming = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
        .table_valued(*(column(stored.name, stored.type) for stored in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(incoming))
    excluded = statement.excluded
    is_newer = excluded.updated_at > table.c.updated_at
    updates: dict[str, ColumnElement[Any]] = {
        name: case((is_newer, excluded[name]), else_=stored)
        for name, stored in table.columns.items()
        if kind.is_mutable and name not in KEY_COLUMN_NAMES
    }
    # A record that lost gets a new version too, so that its sender pulls the one that won.
    updates["version"] = excluded.version
    upsert = statement.on_conflict_do_update(index_elements=KEY_COLUMN_NAMES, set_=updates)
    written = upsert.returning(table).cte("written")

    # This subquery sees `table` as it was before the upsert. It looks up each row by primary key,
    # because for a list of IDs the planner often scans all of the user's rows instead.
    is_same_row = (table.c.user_id == written.c.user_id) & (table.c.id == written.c.id)
    previous_size = select(_compute_size_bytes(table)).where(is_same_row).scalar_subquery()
    added_size = _compute_size_bytes(written) - func.coalesce(previous_size, 0)
    return select(func.sum(added_size)).select_from(written)


def _select_changes(kind: RecordKind) -> Select[int, str]:
    table = kind.table
    changes = (
        select(table, literal(kind.name).label("kind"))
        .where(
            table.c.user_id == bindparam("owner_id"),
            table.c.version > bindparam("cursor"),
            table.c.version <= bindparam("last_version"),
        )
        .order_by(table.c.version)
        .limit(bindparam("limit"))
        .subquery()
    )
    record_json = cast(func.row_to_json(changes.table_valued()), Text)
    return select(changes.c.version, record_json.label("record_json"))


RESERVE_VERSIONS = (
    insert(SyncCounter)
    .values(user_id=bindparam("owner_id"), version=bindparam("count"))
    .on_conflict_do_update(
        index_elements=["user_id"], set_={"version": col(SyncCounter.version) + bindparam("count")}
    )
    .returning(col(SyncCounter.version) - bindparam("count"))
)
"""Locks the user's counter, advances it by `count`, and returns its previous value."""

UPSERT_RECORDS = {kind.name: _create_upsert(kind) for kind in RECORD_KINDS}
"""Each stores `rows_json`, and returns by how many bytes the user's records grew."""

ADD_SIZE = (
    update(SyncCounter)
    .where(col(SyncCounter.user_id) == bindparam("owner_id"))
    .values(size_bytes=col(SyncCounter.size_bytes) + bindparam("added_size_bytes"))
    .returning(col(SyncCounter.size_bytes))
)

SELECT_LAST_VERSION = select(col(SyncCounter.version)).where(
    col(SyncCounter.user_id) == bindparam("owner_id")
)

SELECT_CHANGES = (
    union_all(*map(_select_changes, RECORD_KINDS)).order_by("version").limit(bindparam("limit"))
)
