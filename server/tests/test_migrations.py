import io

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from dev.isolation import open_isolated_settings
from myna.database import create_driver_url
from myna.migrations import create_alembic_config


@pytest.fixture
def database_url():
    """A database that was migrated from empty."""
    with open_isolated_settings() as settings:
        yield settings.database_url


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_removes_every_table(database_url):
    command.downgrade(create_alembic_config(database_url), "base")

    engine = create_engine(create_driver_url(database_url), poolclass=NullPool)
    assert inspect(engine).get_table_names() == ["alembic_version"]
