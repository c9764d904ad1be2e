from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Path, Query

from myna.billing.dependencies import PremiumUser, get_premium_user
from myna.content.exams.preparation import ExamCourse
from myna.content.exams.terms import ExamSection, ExamType
from myna.dependencies import ResourcesDep, SessionDep
from myna.exams import answering, attempts
from myna.exams.catalog import describe_mock_test, get_exam_content
from myna.exams.recordings import MAX_RECORDING_SIZE_BYTES
from myna.exams.schemas.attempts import (
    ExamAnswersUpdate,
    ExamAttemptCreate,
    ExamAttemptFilter,
    ExamAttemptRead,
    ExamAttemptSummary,
    ExamRead,
    ExamRecordingUpload,
)
from myna.exams.schemas.results import ExamPartReview

router = APIRouter(tags=["exams"], dependencies=[Depends(get_premium_user)])

AttemptId = Annotated[UUID, Path(alias="attemptId")]
StageId = Annotated[UUID, Path(alias="stageId")]


@router.get("/exams")
async def list_exams(resources: ResourcesDep) -> list[ExamRead]:
    content = await get_exam_content(resources)
    return [describe_mock_test(mock_test) for mock_test in content.mock_tests.values()]


@router.get("/exam-courses/{examType}")
async def get_exam_course(
    exam_type: Annotated[ExamType, Path(alias="examType")], resources: ResourcesDep
) -> ExamCourse:
    return (await get_exam_content(resources)).courses[exam_type]


@router.get("/exam-attempts")
async def list_exam_attempts(
    filters: Annotated[ExamAttemptFilter, Query()], user: PremiumUser, session: SessionDep
) -> list[ExamAttemptSummary]:
    """One page of unfinished attempts and past results, newest first."""
    page = await attempts.list_attempts(session, user, filters)
    return list(map(ExamAttemptSummary.model_validate, page))


@router.post("/exam-attempts")
async def create_exam_attempt(
    body: ExamAttemptCreate, user: PremiumUser, resources: ResourcesDep
) -> ExamAttemptRead:
    """Return the unfinished attempt with the same test and sections, or else a new one."""
    attempt_id = await attempts.get_or_create_attempt(resources, user, body)
    return await attempts.read_attempt(resources, user, attempt_id)


@router.get("/exam-attempts/{attemptId}")
async def get_exam_attempt(
    attempt_id: AttemptId, user: PremiumUser, resources: ResourcesDep
) -> ExamAttemptRead:
    return await attempts.read_attempt(resources, user, attempt_id)


@router.post("/exam-attempts/{attemptId}/finish")
async def finish_exam_attempt(
    attempt_id: AttemptId, user: PremiumUser, resources: ResourcesDep
) -> ExamAttemptRead:
    """Submit the attempt early. Sections that were never started are left out. Idempotent."""
    await attempts.finish_attempt(resources, user, attempt_id)
    return await attempts.read_attempt(resources, user, attempt_id)


@router.delete("/exam-attempts/{attemptId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_exam_attempt(
    attempt_id: AttemptId, user: PremiumUser, resources: ResourcesDep
) -> None:
    await attempts.delete_attempt(resources, user, attempt_id)


@router.get("/exam-attempts/{attemptId}/review/{section}")
async def get_exam_review(
    attempt_id: AttemptId, section: ExamSection, user: PremiumUser, resources: ResourcesDep
) -> list[ExamPartReview]:
    """409 `exam_not_scored` until the attempt is scored."""
    return await attempts.read_review(resources, user, attempt_id, section)


@router.post("/exam-stages/{stageId}/start")
async def start_exam_stage(
    stage_id: StageId, user: PremiumUser, resources: ResourcesDep
) -> ExamAttemptRead:
    """Set the stage's deadline and reveal its questions. Idempotent."""
    attempt_id = await answering.start_stage(resources, user, stage_id)
    return await attempts.read_attempt(resources, user, attempt_id)


@router.patch("/exam-stages/{stageId}/answers", status_code=HTTPStatus.NO_CONTENT)
async def save_exam_answers(
    stage_id: StageId, body: ExamAnswersUpdate, user: PremiumUser, resources: ResourcesDep
) -> None:
    """409 `exam_stage_not_open` once the stage is submitted or 30 s past its deadline."""
    await answering.save_answers(resources, user, stage_id, body.answers)


@router.put(
    "/exam-stages/{stageId}/recording",
    status_code=HTTPStatus.NO_CONTENT,
    max_body_size=MAX_RECORDING_SIZE_BYTES,
)
async def save_exam_recording(
    stage_id: StageId,
    form: Annotated[ExamRecordingUpload, File()],
    user: PremiumUser,
    resources: ResourcesDep,
) -> None:
    """The first upload is kept.

    It is accepted until 5 minutes after the deadline, also for a submitted stage, but not after
    the attempt's last stage is submitted.
    """
    await answering.save_recording(resources, user, stage_id, await form.audio.read())


@router.post("/exam-stages/{stageId}/submit")
async def submit_exam_stage(
    stage_id: StageId, body: ExamAnswersUpdate, user: PremiumUser, resources: ResourcesDep
) -> ExamAttemptRead:
    """Save `answers` and close the stage. Idempotent.

    The next timed question of the same module starts at once. Any other stage waits for its start
    request: for 30 minutes within a section, and for 7 days between sections.
    """
    attempt_id = await answering.submit_stage(resources, user, stage_id, body.answers)
    return await attempts.read_attempt(resources, user, attempt_id)
