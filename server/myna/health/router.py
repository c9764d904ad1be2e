from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from myna.dependencies import ResourcesDep, SessionDep
from myna.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: SessionDep, resources: ResourcesDep) -> Health:
    """Succeeds when PostgreSQL and Redis answer."""
    await session.exec(select(1))
    await resources.redis.ping()
    return Health()
