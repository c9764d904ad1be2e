from datetime import datetime
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.billing.models import Entitlement, Plan, Purchase, Tier
from myna.billing.schemas import EntitlementRead
from myna.billing.verifier import VerifiedPurchase
from myna.clock import get_current_time
from myna.errors import ApiError
from myna.users.models import User


class PremiumRequiredError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "premium_required"


class ReceiptAlreadyUsedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "receipt_already_used"


class TrialAlreadyUsedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "trial_already_used"


async def get_entitlement(session: AsyncSession, user: User) -> EntitlementRead:
    """Return what applies now: an expired entitlement reads as free."""
    stored = await session.get(Entitlement, user.id) or Entitlement(user_id=user.id)
    entitlement = EntitlementRead.model_validate(stored)
    if entitlement.expires_at and entitlement.expires_at <= get_current_time():
        entitlement.tier = Tier.FREE
        entitlement.plan = None
    return entitlement


async def has_premium_access(session: AsyncSession, user: User) -> bool:
    return (await get_entitlement(session, user)).tier != Tier.FREE


async def require_premium_access(session: AsyncSession, user: User) -> None:
    if not await has_premium_access(session, user):
        raise PremiumRequiredError("tier=free, expected trial or premium")


async def apply_purchase(session: AsyncSession, user: User, purchase: VerifiedPurchase) -> None:
    """Idempotent: the store's `expires_at` is absolute, so a replayed receipt extends nothing."""
    entitlement = await _lock_entitlement(session, user)
    is_new = await _claim_transaction(session, user, purchase.transaction_id)
    if is_new and purchase.is_trial:
        if entitlement.trial_used:
            raise TrialAlreadyUsedError(f"user_id={user.id} has trial_used=True")
        entitlement.trial_used = True
    tier = Tier.TRIAL if purchase.is_trial else Tier.PREMIUM
    _extend_entitlement(entitlement, tier, purchase.plan, purchase.expires_at)


async def grant_premium(session: AsyncSession, user: User, expires_at: datetime) -> None:
    _extend_entitlement(await _lock_entitlement(session, user), Tier.PREMIUM, None, expires_at)


async def _lock_entitlement(session: AsyncSession, user: User) -> Entitlement:
    values = Entitlement(user_id=user.id).model_dump()
    await session.exec(insert(Entitlement).values(values).on_conflict_do_nothing())
    return await session.get_one(Entitlement, user.id, with_for_update=True)


async def _claim_transaction(session: AsyncSession, user: User, transaction_id: str) -> bool:
    """Bind `transaction_id` to `user`, and return whether this is its first use."""
    statement = insert(Purchase).values(transaction_id=transaction_id, user_id=user.id)
    if (await session.exec(statement.on_conflict_do_nothing().returning(Purchase))).first():
        return True
    if (await session.get_one(Purchase, transaction_id)).user_id != user.id:
        raise ReceiptAlreadyUsedError(f"transaction_id={transaction_id} belongs to another user")
    return False


def _extend_entitlement(
    entitlement: Entitlement, tier: Tier, plan: Plan | None, expires_at: datetime
) -> None:
    if entitlement.expires_at is None or entitlement.expires_at < expires_at:
        entitlement.tier = tier
        entitlement.plan = plan
        entitlement.expires_at = expires_at
