from fastapi import APIRouter

from myna.auth.dependencies import CurrentUser
from myna.billing import service
from myna.billing.schemas import EntitlementRead, PurchaseCreate
from myna.dependencies import AdaptersDep, SessionDep

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
async def get_entitlement(user: CurrentUser, session: SessionDep) -> EntitlementRead:
    return await service.get_entitlement(session, user)


@router.post("/purchases")
async def create_purchase(
    body: PurchaseCreate, user: CurrentUser, session: SessionDep, adapters: AdaptersDep
) -> EntitlementRead:
    """Verifies a new or restored receipt and returns the resulting entitlement."""
    purchase = await adapters.purchase_verifier.verify_receipt(body.receipt)
    await service.apply_purchase(session, user, purchase)
    return await service.get_entitlement(session, user)
