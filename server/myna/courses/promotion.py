"""Finishing every lesson of an enrollment's level raises that level by one."""

from collections.abc import Sequence
from itertools import pairwise

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.courses.models import Lesson, Module
from myna.enrollments.models import Enrollment
from myna.enrollments.service import list_enrollments
from myna.languages import Level
from myna.sync.models import Activity, ActivityType
from myna.sync.schemas import ActivityRecord, SyncRecord
from myna.users.models import User
from myna.users.service import lock_user

LESSON_ACTIVITY_TYPES = (ActivityType.LESSON, ActivityType.REPEATED_LESSON)
NEXT_LEVELS = dict(pairwise(Level))


async def promote_enrollments(
    session: AsyncSession, user: User, incoming_records: Sequence[SyncRecord]
) -> None:
    """Call before storing `incoming_records`.

    Only a new activity promotes, so a replayed one cannot undo a later placement result.
    """
    incoming_activities = [
        record
        for record in incoming_records
        if isinstance(record, ActivityRecord) and record.type in LESSON_ACTIVITY_TYPES
    ]
    if not incoming_activities:
        return

    await lock_user(session, user)
    replayed_query = select(Activity.id).where(
        Activity.user_id == user.id,
        col(Activity.id).in_(activity.id for activity in incoming_activities),
    )
    replayed_ids = set(await session.exec(replayed_query))
    newly_finished_ids = {
        activity.subject_id for activity in incoming_activities if activity.id not in replayed_ids
    }
    finished_query = select(Activity.subject_id).where(
        Activity.user_id == user.id, col(Activity.type).in_(LESSON_ACTIVITY_TYPES)
    )
    finished_ids = newly_finished_ids.union(await session.exec(finished_query.distinct()))

    for enrollment in await list_enrollments(session, user):
        # A device that was offline for long can deliver several finished levels at once.
        while enrollment.level in NEXT_LEVELS:
            level_lesson_ids = await _list_level_lesson_ids(session, enrollment)
            if level_lesson_ids.isdisjoint(newly_finished_ids) or level_lesson_ids - finished_ids:
                break
            enrollment.level = NEXT_LEVELS[enrollment.level]


async def _list_level_lesson_ids(session: AsyncSession, enrollment: Enrollment) -> set[str]:
    query = (
        select(Lesson.id)
        .join(Module)
        .where(Module.target_lang == enrollment.target_lang, Module.level == enrollment.level)
    )
    return set(await session.exec(query))
