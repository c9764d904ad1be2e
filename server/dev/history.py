"""Six weeks of sample lessons, cards and activities that end in a live streak."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.clock import get_current_time
from myna.courses.models import Lesson, Module
from myna.courses.service import FREE_MODULE_ORDER, list_lessons
from myna.enrollments.models import Enrollment
from myna.languages import TargetLanguage
from myna.sync.models import ActivityType, LessonStatus
from myna.sync.schemas import ActivityRecord, CardRecord, LessonProgressRecord, SyncRecord
from myna.sync.service import push_records
from myna.users.models import User

HISTORY_DAY_COUNT = 40
INACTIVE_DAYS_AGO = {12, 17, 18, 23, 29, 30, 33, 36, 37}
ACTIVE_DAYS_AGO = [day for day in range(HISTORY_DAY_COUNT) if day not in INACTIVE_DAYS_AGO]
LESSON_XP = 28
LESSON_SCORE = 80
# Type, XP, and the lowest and highest count on an active day.
DAILY_ACTIVITIES = [
    (ActivityType.REVIEW_SESSION, 0, 1, 1),
    (ActivityType.CARD_REVIEW, 1, 8, 16),
    (ActivityType.DRILL_PHRASE, 2, 1, 6),
    (ActivityType.TUTOR_EXCHANGE, 2, 0, 4),
    (ActivityType.QUIZ, 10, 0, 1),
]
# The states of a lesson's eight cards: ease, interval in days, reps, lapses, and hours until due.
CARD_STATES = [
    (2.5, 6, 2, 0, -3),
    (1.96, 1, 0, 1, -3),
    (2.5, 1, 1, 0, -1),
    (2.36, 1, 1, 0, 5),
    (2.5, 6, 2, 1, 60),
    (2.6, 6, 2, 0, 75),
    (1.96, 6, 2, 1, 100),
    (2.5, 15, 3, 0, 240),
]


async def create_history(session: AsyncSession, user: User, enrollment: Enrollment) -> None:
    """Finish the free lessons up to the enrollment's level, except the last, which is started."""
    target_lang = enrollment.target_lang
    now = get_current_time()
    lessons = await list_lessons(
        session,
        col(Module.target_lang) == target_lang,
        col(Module.level) <= enrollment.level,
        col(Module.order) == FREE_MODULE_ORDER,
    )
    records: list[SyncRecord] = [*_create_daily_activities(target_lang, now)]
    for lesson, days_ago in zip(reversed(lessons), ACTIVE_DAYS_AGO, strict=False):
        time = now - timedelta(days=days_ago)
        if days_ago == 0:
            records.append(_create_lesson_progress(lesson, LessonStatus.IN_PROGRESS, time))
            continue
        records += [
            _create_lesson_progress(lesson, LessonStatus.DONE, time),
            _create_activity(ActivityType.LESSON, target_lang, LESSON_XP, time, lesson.id),
            *_create_cards(lesson, target_lang, now),
        ]
    await push_records(session, user, records)


def _create_activity(
    activity_type: ActivityType,
    target_lang: TargetLanguage,
    xp: int,
    time: datetime,
    subject_id: str | None = None,
) -> ActivityRecord:
    return ActivityRecord(
        kind="activity",
        id=str(uuid4()),
        updated_at=time,
        type=activity_type,
        target_lang=target_lang,
        subject_id=subject_id,
        xp=xp,
        local_date=time.date(),
    )


def _create_daily_activities(
    target_lang: TargetLanguage, now: datetime
) -> Iterator[ActivityRecord]:
    random = Random(target_lang.value)
    for days_ago in ACTIVE_DAYS_AGO:
        time = now - timedelta(days=days_ago)
        for activity_type, xp, min_count, max_count in DAILY_ACTIVITIES:
            for _ in range(random.randint(min_count, max_count)):
                yield _create_activity(activity_type, target_lang, xp, time)


def _create_lesson_progress(
    lesson: Lesson, status: LessonStatus, time: datetime
) -> LessonProgressRecord:
    is_done = status == LessonStatus.DONE
    return LessonProgressRecord(
        kind="lessonProgress",
        id=lesson.id,
        updated_at=time,
        status=status,
        step_index=0 if is_done else 2,
        score=LESSON_SCORE if is_done else 0,
    )


def _create_cards(
    lesson: Lesson, target_lang: TargetLanguage, now: datetime
) -> Iterator[CardRecord]:
    for entry, state in zip(lesson.content.vocab, CARD_STATES, strict=True):
        ease, interval_days, reps, lapses, due_in_hours = state
        due_at = now + timedelta(hours=due_in_hours)
        # Matches the app's getWordId, so that repeating the lesson creates no second card.
        normalized_word = entry.word.lower().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
        yield CardRecord(
            **entry.model_dump(exclude={"example"}),
            kind="card",
            id=f"{target_lang}:{normalized_word}",
            updated_at=due_at - timedelta(days=interval_days),
            target_lang=target_lang,
            example=entry.example.text,
            example_translation=entry.example.translation,
            ease=ease,
            interval_days=interval_days,
            reps=reps,
            lapses=lapses,
            due_at=due_at,
        )
