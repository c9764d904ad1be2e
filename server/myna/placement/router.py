from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from myna.auth.dependencies import CurrentUser
from myna.dependencies import ResourcesDep, SessionDep
from myna.enrollments.schemas import EnrollmentRead
from myna.placement import service
from myna.placement.presentation import create_attempt_read
from myna.placement.schemas import PlacementAnswer, PlacementAttemptRead, PlacementRequest
from myna.users.notices import notify_devices_after_commit

router = APIRouter(prefix="/placement", tags=["placement"])

AttemptId = Annotated[UUID, Path(alias="attemptId")]


@router.post("/attempts")
async def open_placement_attempt(
    body: PlacementRequest, user: CurrentUser, resources: ResourcesDep
) -> PlacementAttemptRead:
    """Resumes the enrollment's unfinished attempt, or starts a new one."""
    async with resources.database.open_transaction() as session:
        attempt = await service.open_attempt(session, user, body.enrollment_id)
    return await create_attempt_read(resources, attempt)


@router.post("/attempts/{attemptId}/answers")
async def answer_placement_item(
    attempt_id: AttemptId, body: PlacementAnswer, user: CurrentUser, resources: ResourcesDep
) -> PlacementAttemptRead:
    """Marks the current item. The last answer sets the enrollment's level.

    An answer to any other item, such as a retried request, changes nothing.
    """
    async with resources.database.open_transaction() as session:
        attempt = await service.record_answer(session, user, attempt_id, body)
        if attempt.current_item is None:
            notify_devices_after_commit(session, resources, user.id)
    return await create_attempt_read(resources, attempt)


@router.delete("/attempts/{attemptId}/sentence")
async def replace_placement_sentence(
    attempt_id: AttemptId, user: CurrentUser, resources: ResourcesDep
) -> PlacementAttemptRead:
    """Replaces the current item with a question when it is the spoken sentence."""
    async with resources.database.open_transaction() as session:
        attempt = await service.replace_sentence(session, user, attempt_id)
    return await create_attempt_read(resources, attempt)


@router.post("/skip")
async def skip_placement(
    body: PlacementRequest, user: CurrentUser, session: SessionDep, resources: ResourcesDep
) -> EnrollmentRead:
    """Discards the attempt and keeps the enrollment's level, which is A1 for a new enrollment."""
    enrollment = await service.skip_placement(session, user, body.enrollment_id)
    notify_devices_after_commit(session, resources, user.id)
    return EnrollmentRead.model_validate(enrollment)
