from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Protocol

from myna.billing.models import Plan
from myna.errors import ApiError


class InvalidReceiptError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_receipt"


@dataclass(frozen=True)
class VerifiedPurchase:
    transaction_id: str
    plan: Plan
    is_trial: bool
    expires_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the store's record of `receipt`, or raise InvalidReceiptError."""


class NoStoreVerifier:
    """Rejects every receipt, for a deployment that is not connected to an app store."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise InvalidReceiptError("no store adapter is configured")
