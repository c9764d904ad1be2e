import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import myna.routes  # noqa: F401 (importing the routers registers every table)
from myna.columns import ValidatedJson
from myna.database import create_driver_url


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render ValidatedJson as JSONB, so that a migration does not depend on application code."""
    if isinstance(item, ValidatedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(create_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
