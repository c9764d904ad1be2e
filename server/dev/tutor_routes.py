"""A fixture route that lets a browser test reach the tutor's next day without waiting."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from myna.auth.dependencies import CurrentUser
from myna.dependencies import SessionDep
from myna.tutor.models import DailyUsage

router = APIRouter(prefix="/tutor")


@router.post("/previous-day", status_code=HTTPStatus.NO_CONTENT)
async def move_usage_to_previous_day(user: CurrentUser, session: SessionDep) -> None:
    if usage := await session.get(DailyUsage, user.id):
        usage.date -= timedelta(days=1)
