from fastapi import APIRouter

from myna.auth.dependencies import CurrentUser
from myna.dependencies import SessionDep
from myna.enrollments import service
from myna.enrollments.schemas import EnrollmentCreate, EnrollmentRead

router = APIRouter(prefix="/enrollments", tags=["enrollments"])


@router.get("")
async def list_enrollments(user: CurrentUser, session: SessionDep) -> list[EnrollmentRead]:
    enrollments = await service.list_enrollments(session, user)
    return [EnrollmentRead.model_validate(enrollment) for enrollment in enrollments]


@router.post("")
async def create_enrollment(
    body: EnrollmentCreate, user: CurrentUser, session: SessionDep
) -> EnrollmentRead:
    """Creates the enrollment, or switches to the existing one for that language."""
    enrollment = await service.enroll_user(session, user, body.target_lang, body.goal)
    return EnrollmentRead.model_validate(enrollment)
