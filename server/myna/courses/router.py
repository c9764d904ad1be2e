from typing import Annotated

from fastapi import APIRouter, Path, Response

from myna.auth.dependencies import CurrentUser
from myna.content.fields import ContentId
from myna.courses import service
from myna.courses.packs import get_or_render_pack
from myna.courses.schemas import LessonRead, ModuleRead, Pack
from myna.dependencies import ResourcesDep, SessionDep, TargetLanguageQuery

router = APIRouter(tags=["courses"])


@router.get("/modules")
async def list_modules(
    target_lang: TargetLanguageQuery, _: CurrentUser, session: SessionDep
) -> list[ModuleRead]:
    """Lists a course's modules in order, locked ones included."""
    return await service.list_modules(session, target_lang)


@router.get("/lessons/{lessonId}")
async def get_lesson(
    lesson_id: Annotated[ContentId, Path(alias="lessonId")], user: CurrentUser, session: SessionDep
) -> LessonRead:
    """Returns one lesson without audio, so that it starts before any download."""
    return await service.get_open_lesson(session, user, lesson_id)


@router.get("/packs/{moduleId}", response_model=Pack)
async def get_pack(
    module_id: Annotated[ContentId, Path(alias="moduleId")],
    user: CurrentUser,
    resources: ResourcesDep,
) -> Response:
    async with resources.database.open_transaction() as session:
        module = await service.get_open_module(session, user, module_id)
    return Response(await get_or_render_pack(resources, module), media_type="application/json")
