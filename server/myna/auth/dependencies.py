from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.exc import IntegrityError, NoResultFound
from sqlalchemy.orm.exc import StaleDataError

from myna.auth.sessions import authenticate_user
from myna.dependencies import ResourcesDep
from myna.errors import UnauthorizedError
from myna.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_user(
    credentials: Credentials, resources: ResourcesDep
) -> AsyncIterator[User]:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    try:
        yield await authenticate_user(resources, credentials.credentials)
    except (IntegrityError, NoResultFound, StaleDataError):
        # Raises AccountDeletedError when the cause is a purge that ran during the request.
        await authenticate_user(resources, credentials.credentials)
        raise


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
