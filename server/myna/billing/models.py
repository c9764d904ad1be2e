from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from myna.columns import create_enum_column


class Tier(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    PREMIUM = "premium"


class Plan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Entitlement(SQLModel, table=True):
    """The last granted tier. It applies until `expires_at`; a user without a row is free."""

    __tablename__ = "entitlements"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    tier: Tier = Field(default=Tier.FREE, sa_column=create_enum_column(Tier))
    plan: Plan | None = Field(default=None, sa_column=create_enum_column(Plan, nullable=True))
    expires_at: datetime | None = None
    trial_used: bool = False


class Purchase(SQLModel, table=True):
    """Binds a store transaction to the account that first presented it."""

    __tablename__ = "purchases"

    transaction_id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
