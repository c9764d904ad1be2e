"""Upgrades from each released revision. REVISION.sql holds rows that were stored under it."""

from pathlib import Path

import psycopg
import pytest
from alembic import command
from psycopg import sql
from sqlmodel import SQLModel, select

from dev.isolation import open_isolated_settings
from myna.database import Database
from myna.migrations import create_alembic_config, migrate_database
from myna.sync.models import SyncCounter
from myna.sync.schemas import PAGE_SIZE
from myna.sync.service import pull_records, push_records
from myna.users.models import User
from myna.users.service import find_user, get_or_create_user

RELEASE_FILES = sorted(Path(__file__).parent.glob("*.sql"))
STORED_USER_EMAIL = "ana@example.com"


def list_columns(database_url):
    """Return the column names of each table."""
    query = """
        SELECT table_name, array_agg(column_name::text) FROM information_schema.columns
        WHERE table_schema = 'public' AND table_name <> 'alembic_version' GROUP BY table_name
    """
    with psycopg.connect(database_url) as connection:
        return dict(connection.execute(query).fetchall())


def read_rows(database_url, columns_by_table):
    rows_by_table = {}
    with psycopg.connect(database_url) as connection:
        for table_name, column_names in columns_by_table.items():
            query = sql.SQL("SELECT {columns} FROM {table} ORDER BY {columns}").format(
                columns=sql.SQL(", ").join(map(sql.Identifier, column_names)),
                table=sql.Identifier(table_name),
            )
            rows_by_table[table_name] = connection.execute(query).fetchall()
    return rows_by_table


class Upgrade:
    """Fills a database from `release_file`, records its rows, and migrates it to the head."""

    def __init__(self, database_url, release_file):
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, release_file.stem)
        with psycopg.connect(database_url) as connection:
            connection.execute(release_file.read_bytes())
        self.database_url = database_url
        self.released_columns = list_columns(database_url)
        self.released_rows = read_rows(database_url, self.released_columns)
        migrate_database(database_url)


@pytest.fixture(scope="module", params=RELEASE_FILES, ids=lambda file: file.stem)
def upgrade(request):
    with open_isolated_settings() as settings:
        yield Upgrade(settings.database_url, request.param)


@pytest.fixture
async def session(upgrade):
    database = Database(upgrade.database_url)
    async with database.open_transaction() as session:
        yield session
        await session.rollback()
    await database.close()


def test_release_file_has_a_row_for_every_table(upgrade):
    assert [name for name, rows in upgrade.released_rows.items() if not rows] == []


def test_upgrade_keeps_every_stored_value(upgrade):
    assert read_rows(upgrade.database_url, upgrade.released_columns) == upgrade.released_rows


async def test_current_column_types_parse_every_stored_row(upgrade, session):
    connection = await session.connection()

    for table_name, expected_rows in upgrade.released_rows.items():
        result = await connection.execute(SQLModel.metadata.tables[table_name].select())

        assert len(result.all()) == len(expected_rows)


async def test_stored_records_are_pulled(session):
    page = await pull_records(session, await find_user(session, STORED_USER_EMAIL), 0, PAGE_SIZE)

    kinds = {record.kind for record in page.records}
    assert kinds == {"card", "lessonProgress", "practicedWord", "activity"}


async def test_stored_records_count_toward_the_quota_like_new_ones(session):
    page = await pull_records(session, await find_user(session, STORED_USER_EMAIL), 0, PAGE_SIZE)
    new_user = await get_or_create_user(session, User(email="new@example.com"))

    await push_records(session, new_user, page.records)

    first_size_bytes, second_size_bytes = await session.exec(select(SyncCounter.size_bytes))
    assert first_size_bytes == second_size_bytes
