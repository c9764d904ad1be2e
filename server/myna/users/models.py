from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlmodel import Field, Index, SQLModel, text

from myna.clock import get_current_time
from myna.columns import create_enum_column
from myna.languages import InterfaceLanguage


class Theme(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class User(SQLModel, table=True):
    __tablename__ = "users"
    # An address can register again while its deleted account still awaits the purge job.
    __table_args__ = (
        Index("ix_users_email", "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
        Index("ix_users_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str
    display_name: str | None = None
    ui_language: InterfaceLanguage = Field(
        default=InterfaceLanguage.EN, sa_column=create_enum_column(InterfaceLanguage)
    )
    theme: Theme = Field(default=Theme.SYSTEM, sa_column=create_enum_column(Theme))
    reminder_time: str | None = None
    timezone: str = "UTC"
    created_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None

    def get_local_date(self, time: datetime) -> date:
        return time.astimezone(ZoneInfo(self.timezone)).date()
