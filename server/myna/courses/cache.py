"""The parsed lessons of each published course, which a process keeps in memory."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlmodel import Text, cast, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.content.lessons import LessonFile
from myna.courses.models import COURSE_ORDER, Lesson, Module
from myna.languages import Level, TargetLanguage


@dataclass(frozen=True)
class PublishedLesson:
    module_id: str
    level: Level
    content: LessonFile


@dataclass(frozen=True)
class PublishedCourse:
    content_hashes: set[str]
    lessons: list[PublishedLesson]
    """In course order. Requests share them, so they must not be mutated."""


_courses: dict[TargetLanguage, PublishedCourse] = {}
_locks: defaultdict[TargetLanguage, asyncio.Lock] = defaultdict(asyncio.Lock)


async def get_published_course(
    session: AsyncSession, target_lang: TargetLanguage
) -> PublishedCourse:
    """Return the same object until publishing changes a module of `target_lang`."""
    hash_query = select(Module.content_hash).where(Module.target_lang == target_lang)
    content_hashes = set(await session.exec(hash_query))
    async with _locks[target_lang]:
        course = _courses.get(target_lang)
        if course is None or course.content_hashes != content_hashes:
            course = PublishedCourse(content_hashes, await _load_lessons(session, target_lang))
            _courses[target_lang] = course
    return course


async def _load_lessons(
    session: AsyncSession, target_lang: TargetLanguage
) -> list[PublishedLesson]:
    # Without the cast, the column's type would parse every lesson on the event loop.
    query = (
        select(Module.id, col(Module.level), cast(Lesson.content, Text))
        .join_from(Lesson, Module)
        .where(Module.target_lang == target_lang)
        .order_by(*COURSE_ORDER)
    )
    return await asyncio.to_thread(_parse_lessons, (await session.exec(query)).all())


def _parse_lessons(rows: Sequence[tuple[str, Level, str]]) -> list[PublishedLesson]:
    return [
        PublishedLesson(module_id, level, LessonFile.model_validate_json(content_json))
        for module_id, level, content_json in rows
    ]
