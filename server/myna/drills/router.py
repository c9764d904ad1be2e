from fastapi import APIRouter

from myna.auth.dependencies import CurrentUser
from myna.dependencies import ResourcesDep, SessionDep, TargetLanguageQuery
from myna.drills import service
from myna.drills.schemas import DrillPhrase

router = APIRouter(tags=["drills"])


@router.get("/drills/phrases")
async def list_drill_phrases(
    target_lang: TargetLanguageQuery,
    user: CurrentUser,
    session: SessionDep,
    resources: ResourcesDep,
) -> list[DrillPhrase]:
    """Draws the phrases of one speaking drill, those with the learner's hard words first."""
    content_directory = resources.settings.content_directory
    return await service.list_drill_phrases(session, user, target_lang, content_directory)
