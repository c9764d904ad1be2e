"""Add sync_counters.size_bytes, and fill it from the stored records."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "sync_counters",
        sa.Column("size_bytes", sa.BigInteger(), server_default="0", nullable=False),
    )
    for table_name in ("activities", "cards", "lesson_progress", "practiced_words"):
        op.execute(f"""
            UPDATE sync_counters SET size_bytes = size_bytes + (
                SELECT coalesce(sum(octet_length(CAST(stored AS text))), 0)
                FROM {table_name} AS stored
                WHERE stored.user_id = sync_counters.user_id
            )
        """)


def downgrade() -> None:
    op.drop_column("sync_counters", "size_bytes")
