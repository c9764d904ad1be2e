"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.adapters import Adapters
from myna.languages import TargetLanguage
from myna.resources import Resources

TargetLanguageQuery = Annotated[TargetLanguage, Query(alias="targetLang")]


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_adapters(connection: HTTPConnection) -> Adapters:
    adapters: Adapters = connection.app.state.adapters
    return adapters


ResourcesDep = Annotated[Resources, Depends(get_resources)]
AdaptersDep = Annotated[Adapters, Depends(get_adapters)]


async def get_session(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    async with resources.database.open_transaction() as session:
        yield session


# The function scope commits before the response is sent, so a failed commit is not reported as 200.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
