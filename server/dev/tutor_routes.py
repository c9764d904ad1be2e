"""Fixture routes for the tutor's browser tests and benchmark."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import func, insert, literal, select

from myna.auth.dependencies import CurrentUser
from myna.dependencies import SessionDep
from myna.schemas import Schema
from myna.tutor.models import ChatMessage, DailyUsage
from myna.tutor.threads import get_thread

router = APIRouter(prefix="/tutor")


class HistoryCreate(Schema):
    thread_id: UUID
    message_count: int


@router.post("/previous-day", status_code=HTTPStatus.NO_CONTENT)
async def move_usage_to_previous_day(user: CurrentUser, session: SessionDep) -> None:
    if usage := await session.get(DailyUsage, user.id):
        usage.date -= timedelta(days=1)


@router.post("/history", status_code=HTTPStatus.NO_CONTENT)
async def add_history(body: HistoryCreate, user: CurrentUser, session: SessionDep) -> None:
    thread = await get_thread(session, user, body.thread_id)
    first_position = thread.message_count
    thread.message_count += body.message_count
    values = {
        "thread_id": literal(thread.id),
        "id": func.gen_random_uuid(),
        "position": func.generate_series(first_position, thread.message_count - 1),
        "role": literal("user"),
        "text": literal("An earlier message of the learner."),
        "suggestions": func.jsonb_build_array(),
        "created_at": func.now(),
    }
    await session.exec(insert(ChatMessage).from_select(list(values), select(*values.values())))
