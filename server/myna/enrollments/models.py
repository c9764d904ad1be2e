from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, UniqueConstraint, text

from myna.clock import get_current_time
from myna.columns import create_enum_column
from myna.languages import Goal, Level, TargetLanguage


class Enrollment(SQLModel, table=True):
    __tablename__ = "enrollments"
    __table_args__ = (
        UniqueConstraint("user_id", "target_lang"),
        Index("ix_enrollments_active", "user_id", unique=True, postgresql_where=text("active")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    target_lang: TargetLanguage = Field(sa_column=create_enum_column(TargetLanguage))
    level: Level = Field(default=Level.A1, sa_column=create_enum_column(Level))
    goal: Goal = Field(sa_column=create_enum_column(Goal))
    active: bool = False
    placement_done: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
