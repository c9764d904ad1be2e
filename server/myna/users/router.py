from http import HTTPStatus

from fastapi import APIRouter

from myna.auth.dependencies import CurrentUser
from myna.dependencies import ResourcesDep, SessionDep
from myna.users.deletion import start_account_deletion
from myna.users.schemas import UserRead, UserUpdate

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_user(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("")
async def update_user(update: UserUpdate, user: CurrentUser, session: SessionDep) -> UserRead:
    session.add(user)
    user.sqlmodel_update(update.model_dump(exclude_unset=True, by_alias=False))
    return UserRead.model_validate(user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_user(user: CurrentUser, session: SessionDep, resources: ResourcesDep) -> None:
    start_account_deletion(session, resources, user)
