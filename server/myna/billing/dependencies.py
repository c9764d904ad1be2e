from typing import Annotated

from fastapi import Depends

from myna.auth.dependencies import CurrentUser
from myna.billing.service import require_premium_access
from myna.dependencies import ResourcesDep
from myna.users.models import User


async def get_premium_user(user: CurrentUser, resources: ResourcesDep) -> User:
    async with resources.database.open_transaction() as session:
        await require_premium_access(session, user)
    return user


PremiumUser = Annotated[User, Depends(get_premium_user)]
