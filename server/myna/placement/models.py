from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from myna.clock import get_current_time
from myna.columns import create_enum_column, create_json_column
from myna.languages import TargetLanguage
from myna.placement.estimation import MarkedResponse
from myna.placement.items import BankItem


class PlacementAttempt(SQLModel, table=True):
    """The latest placement test of an enrollment."""

    __tablename__ = "placement_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    enrollment_id: UUID = Field(foreign_key="enrollments.id", ondelete="CASCADE", unique=True)
    target_lang: TargetLanguage = Field(sa_column=create_enum_column(TargetLanguage))
    responses: list[MarkedResponse] = Field(
        default_factory=list, sa_column=create_json_column(list[MarkedResponse])
    )
    current_item: BankItem | None = Field(sa_column=create_json_column(BankItem, nullable=True))
    """A copy, so that publishing cannot change an item on screen. Null when the test is over."""
    pronunciation_score: int | None = None
    created_at: datetime = Field(default_factory=get_current_time)
