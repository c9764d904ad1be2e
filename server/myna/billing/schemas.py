from datetime import datetime
from uuid import UUID

from pydantic import Field

from myna.billing.models import Plan, Tier
from myna.schemas import Schema


class EntitlementRead(Schema):
    user_id: UUID
    tier: Tier
    plan: Plan | None
    expires_at: datetime | None
    trial_used: bool


class PurchaseCreate(Schema):
    receipt: str = Field(min_length=1)
