"""Routes through which browser tests and benchmarks set up data on an isolated server."""

from uuid import uuid4

from fastapi import APIRouter

from dev import exam_routes, tutor_routes
from dev.accounts import Course, create_account
from myna.auth.schemas import SessionRead
from myna.auth.sessions import create_session
from myna.dependencies import ResourcesDep, SessionDep
from myna.languages import InterfaceLanguage, Level, TargetLanguage
from myna.schemas import Schema
from myna.users.models import User

router = APIRouter(prefix="/dev")
router.include_router(exam_routes.router)
router.include_router(tutor_routes.router)


class LearnerCreate(Schema):
    target_lang: TargetLanguage = TargetLanguage.ES
    level: Level = Level.A1
    is_premium: bool = False
    has_history: bool = False
    display_name: str = "Emma"
    ui_language: InterfaceLanguage = InterfaceLanguage.EN


@router.post("/learners")
async def create_learner(
    body: LearnerCreate, session: SessionDep, resources: ResourcesDep
) -> SessionRead:
    new_user = User(
        email=f"learner.{uuid4().hex[:8]}@example.com",
        display_name=body.display_name,
        ui_language=body.ui_language,
    )
    user = await create_account(
        session,
        new_user,
        [Course(body.target_lang, body.level)],
        is_premium=body.is_premium,
        has_history=body.has_history,
    )
    return create_session(resources, user)
