from datetime import timedelta

from fastapi import APIRouter

from myna.auth.dependencies import CurrentUser
from myna.clock import get_current_time
from myna.dependencies import SessionDep, TargetLanguageQuery
from myna.languages import Level
from myna.vocabulary import service
from myna.vocabulary.schemas import WordOfDay

# A device's local date is at most one day before the UTC date.
DAY_OFFSETS = range(-1, 31)

router = APIRouter(tags=["vocabulary"])


@router.get("/words-of-day")
async def list_words_of_day(
    target_lang: TargetLanguageQuery, level: Level, _: CurrentUser, session: SessionDep
) -> list[WordOfDay]:
    """Lists the words from yesterday to 30 days ahead, so that a device has them offline."""
    today = get_current_time().date()
    dates = [today + timedelta(days=offset) for offset in DAY_OFFSETS]
    return await service.list_words_of_day(session, target_lang, level, dates)
