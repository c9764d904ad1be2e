from datetime import datetime
from uuid import UUID

from sqlmodel import BigInteger, Field, SQLModel

from myna.clock import get_current_time


class GameRun(SQLModel, table=True):
    """A finished level."""

    __tablename__ = "game_runs"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    """Chosen by the client, so it is unique only per user."""
    level: int
    walls_broken: int
    guardian_correct: int
    duration_ms: int = Field(sa_type=BigInteger)
    star_count: int
    race_id: UUID | None = None
    finished_at: datetime = Field(default_factory=get_current_time)
