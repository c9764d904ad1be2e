import datetime as dt
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint

from myna.clock import get_current_time
from myna.columns import create_enum_column, create_json_column
from myna.tutor.schemas import ChatRole, Correction, TranslatedPhrase
from myna.tutor.state import DialogueState


class ChatThread(SQLModel, table=True):
    __tablename__ = "chat_threads"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    enrollment_id: UUID = Field(foreign_key="enrollments.id", ondelete="CASCADE", index=True)
    scenario_id: str | None = None
    state: DialogueState = Field(sa_column=create_json_column(DialogueState))
    message_count: int = 0
    created_at: dt.datetime = Field(default_factory=get_current_time)

    @property
    def topic_id(self) -> str | None:
        return self.state.topic_id

    @property
    def completed_goal_ids(self) -> list[str]:
        return self.state.completed_goal_ids


class ChatMessage(SQLModel, table=True):
    __tablename__ = "chat_messages"
    __table_args__ = (UniqueConstraint("thread_id", "position"),)

    # Clients choose message IDs, so an ID is unique only within its thread.
    thread_id: UUID = Field(foreign_key="chat_threads.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    position: int
    role: ChatRole = Field(sa_column=create_enum_column(ChatRole))
    text: str
    translation: str | None = None
    note: str | None = None
    correction: Correction | None = Field(
        default=None, sa_column=create_json_column(Correction, nullable=True)
    )
    suggestions: list[TranslatedPhrase] = Field(
        default_factory=list, sa_column=create_json_column(list[TranslatedPhrase])
    )
    created_at: dt.datetime = Field(default_factory=get_current_time)


class DailyUsage(SQLModel, table=True):
    """The count of the last local date on which a free user sent a message."""

    __tablename__ = "daily_usages"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    date: dt.date
    timezone: str
    """The user's time zone at the first message of `date`."""
    tutor_messages: int = 0
