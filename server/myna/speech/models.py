from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel

from myna.clock import get_current_time
from myna.columns import create_enum_column, create_json_column
from myna.languages import TargetLanguage
from myna.speech.schemas import WordScore


class SpeechAttempt(SQLModel, table=True):
    __tablename__ = "speech_attempts"
    __table_args__ = (Index("ix_speech_attempts_recent", "user_id", "target_lang", "created_at"),)

    # Clients choose the ID, so it is unique only within a user.
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    target_lang: TargetLanguage = Field(sa_column=create_enum_column(TargetLanguage))
    ref_text: str
    transcript: str
    score: int
    word_scores: list[WordScore] = Field(sa_column=create_json_column(list[WordScore]))
    audio_path: str
    created_at: datetime = Field(default_factory=get_current_time)
