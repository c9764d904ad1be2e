from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from myna.auth.sessions import authenticate_user
from myna.dependencies import ResourcesDep
from myna.errors import UnauthorizedError
from myna.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_user(credentials: Credentials, resources: ResourcesDep) -> User:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return await authenticate_user(resources, credentials.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]
