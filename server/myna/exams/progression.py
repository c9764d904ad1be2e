"""Moves an attempt through its stages, on request or when time runs out."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from myna.content.exams.items import KeyedItem
from myna.content.exams.terms import ExamRoute, ExamSection
from myna.exams.models import MockAttempt, MockStage, ScheduledClip
from myna.exams.schemas.attempts import ExamAttemptState
from myna.exams.scoring.marking import mark_item
from myna.jobs import enqueue_after_commit
from myna.resources import Resources

# Answers that were given in time may still be in transit at the deadline.
ANSWER_GRACE_PERIOD = timedelta(seconds=30)
UPLOAD_GRACE_PERIOD = timedelta(minutes=5)
STAGE_START_TIMEOUT = timedelta(minutes=30)
SECTION_START_TIMEOUT = timedelta(days=7)
SCORING_RETRY_DELAY = timedelta(seconds=30)
UPPER_ROUTE_MIN_RATIO = 0.6
SCORING_JOB_NAME = "score_exam_attempt"


def select_stages(attempt_id: UUID) -> SelectOfScalar[MockStage]:
    return (
        select(MockStage).where(MockStage.attempt_id == attempt_id).order_by(col(MockStage.order))
    )


def select_route(routing_stages: list[MockStage]) -> ExamRoute:
    assessments = [
        mark_item(entry.number, entry.item, stage.get_values(entry.number))
        for stage in routing_stages
        for entry in stage.content.list_items()
        if entry.part.is_scored and isinstance(entry.item, KeyedItem)
    ]
    score = sum(assessment.score or 0 for assessment in assessments)
    max_score = sum(assessment.max_score for assessment in assessments)
    return ExamRoute.UPPER if score / max_score >= UPPER_ROUTE_MIN_RATIO else ExamRoute.LOWER


@dataclass(frozen=True)
class Progression:
    """The caller's transaction holds the row lock of `attempt`."""

    session: AsyncSession
    resources: Resources
    attempt: MockAttempt

    async def find_current_stage(self) -> MockStage | None:
        query = select_stages(self.attempt.id).where(col(MockStage.is_closed).is_(False))
        return (await self.session.exec(query.limit(1))).first()

    def start_stage(self, stage: MockStage, clips: dict[int, ScheduledClip], now: datetime) -> None:
        audio_seconds = max((clip.end_seconds for clip in clips.values()), default=0)
        task_seconds = stage.content.preparation_seconds + stage.content.answer_seconds
        stage.clips = clips
        stage.started_at = now
        stage.deadline = now + timedelta(seconds=audio_seconds + task_seconds)
        is_spoken = stage.section is ExamSection.SPEAKING
        grace_period = UPLOAD_GRACE_PERIOD if is_spoken else ANSWER_GRACE_PERIOD
        self.attempt.due_at = stage.deadline + grace_period

    async def close_stage(self, stage: MockStage, closed_at: datetime) -> MockStage | None:
        """Return the next stage. After the last one, submit the attempt."""
        stage.is_closed = True
        if stage.started_at and stage.deadline:
            elapsed = min(closed_at, stage.deadline) - stage.started_at
            self.attempt.elapsed_seconds += round(elapsed.total_seconds())
        next_stage = await self.find_current_stage()
        if next_stage and next_stage.content.route and not stage.content.route:
            await self._delete_other_route(stage.section)
            next_stage = await self.find_current_stage()

        if next_stage and next_stage.section is stage.section:
            self.attempt.due_at = closed_at + STAGE_START_TIMEOUT
            return next_stage
        self.attempt.finished_sections = [*self.attempt.finished_sections, stage.section]
        if next_stage:
            self.attempt.due_at = closed_at + SECTION_START_TIMEOUT
        else:
            self._submit_attempt(closed_at)
        return next_stage

    async def apply_timeouts(self, now: datetime) -> None:
        """Each timeout takes effect at its own time, however late this call is."""
        while (due_at := self.attempt.due_at) and due_at <= now:
            stage = await self.find_current_stage()
            if stage is None:
                return
            if stage.started_at:
                await self.close_stage(stage, due_at)
            elif not stage.content.starts_section:
                await self._close_section(stage, due_at)
            else:
                await self.finish_attempt(due_at)

    async def finish_attempt(self, finished_at: datetime) -> None:
        """Submit the attempt without the sections that were never started."""
        stage = await self.find_current_stage()
        if stage and (stage.started_at or not stage.content.starts_section):
            await self._close_section(stage, finished_at)
        if self.attempt.state is ExamAttemptState.IN_PROGRESS:
            await self._delete_open_stages()
            self._submit_attempt(finished_at)

    async def _close_section(self, current_stage: MockStage, closed_at: datetime) -> None:
        stage: MockStage | None = current_stage
        while stage and stage.section is current_stage.section:
            stage = await self.close_stage(stage, closed_at)

    async def _delete_other_route(self, section: ExamSection) -> None:
        query = select_stages(self.attempt.id).where(MockStage.section == section)
        stages = (await self.session.exec(query)).all()
        route = select_route([stage for stage in stages if stage.content.route is None])
        for stage in stages:
            if stage.content.route not in (None, route):
                await self.session.delete(stage)

    async def _delete_open_stages(self) -> None:
        for stage in await self.session.exec(select_stages(self.attempt.id)):
            if not stage.is_closed:
                await self.session.delete(stage)

    def _submit_attempt(self, finished_at: datetime) -> None:
        self.attempt.state = ExamAttemptState.SUBMITTED
        self.attempt.finished_at = finished_at
        self.attempt.due_at = finished_at + SCORING_RETRY_DELAY
        enqueue_after_commit(self.session, self.resources, SCORING_JOB_NAME, self.attempt.id)
