from datetime import datetime

from sqlmodel import Field, SQLModel


class SignInCode(SQLModel, table=True):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    expires_at: datetime
    failed_attempt_count: int = 0
