"""Routes through which browser tests and benchmarks read an exam's key and move its clock."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from myna.auth.dependencies import CurrentUser
from myna.content.exams import items
from myna.dependencies import ResourcesDep
from myna.exams.attempts import lock_attempt
from myna.schemas import Schema

router = APIRouter(prefix="/exam-attempts/{attempt_id}")


class KeyEntry(Schema):
    number: int
    values: list[str]
    """A full-mark answer or, for a recording, the text that the examiner says."""


class ClockAdvance(Schema):
    seconds: float


def get_key_values(item: items.Item) -> list[str]:
    match item:
        case items.ChoiceItem() | items.GapItem():
            return [item.answer]
        case items.SelectionItem():
            return item.answers
        case items.CompletionItem():
            return [ending for _, ending in item.incomplete_words]
        case items.OrderItem():
            return item.tiles
        case items.EssayItem():
            return [item.sample_answer]
        case items.RepeatItem() | items.InterviewItem():
            return [item.prompt]


@router.get("/key")
async def get_stage_key(
    attempt_id: UUID, user: CurrentUser, resources: ResourcesDep
) -> list[KeyEntry]:
    """Return the key of the attempt's current stage."""
    async with lock_attempt(resources, user.id, attempt_id) as progression:
        stage = await progression.find_current_stage()
    entries = stage.content.list_items() if stage else []
    return [KeyEntry(number=entry.number, values=get_key_values(entry.item)) for entry in entries]


@router.post("/clock")
async def advance_clock(
    attempt_id: UUID, body: ClockAdvance, user: CurrentUser, resources: ResourcesDep
) -> None:
    """Make the current stage or break look as if it had begun `seconds` earlier."""
    offset = timedelta(seconds=body.seconds)
    async with lock_attempt(resources, user.id, attempt_id) as progression:
        stage = await progression.find_current_stage()
        if progression.attempt.due_at:
            progression.attempt.due_at -= offset
        if stage and stage.started_at and stage.deadline:
            stage.started_at -= offset
            stage.deadline -= offset
