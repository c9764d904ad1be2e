"""The published courses, and who may open which part."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.billing.service import PremiumRequiredError, has_premium_access
from myna.courses.models import COURSE_ORDER, Lesson, Module
from myna.courses.schemas import LessonRead, LessonSummary, ModuleRead
from myna.courses.steps import create_steps
from myna.enrollments.service import get_learner_level
from myna.errors import NotFoundError
from myna.languages import TargetLanguage
from myna.users.models import User

FREE_MODULE_ORDER = 1


async def list_open_module_ids(
    session: AsyncSession, user: User, target_lang: TargetLanguage
) -> set[str]:
    query = select(Module.id).where(Module.target_lang == target_lang)
    if not await has_premium_access(session, user):
        level = await get_learner_level(session, user.id, target_lang)
        query = query.where(Module.order == FREE_MODULE_ORDER, Module.level <= level)
    return set(await session.exec(query))


async def get_open_module(session: AsyncSession, user: User, module_id: str) -> Module:
    module = await session.get(Module, module_id)
    if module is None:
        raise NotFoundError(f"no module with module_id={module_id}")
    if module_id not in await list_open_module_ids(session, user, module.target_lang):
        raise PremiumRequiredError(f"module_id={module_id} is locked for tier=free")
    return module


async def list_modules(session: AsyncSession, target_lang: TargetLanguage) -> list[ModuleRead]:
    is_in_course = Module.target_lang == target_lang
    lesson_rows = await session.exec(
        select(Lesson.id, Lesson.module_id, Lesson.order, col(Lesson.title))
        .join(Module)
        .where(is_in_course)
        .order_by(col(Lesson.order))
    )
    lessons = [LessonSummary.model_validate(row) for row in lesson_rows]
    modules = await session.exec(
        select(Module).where(is_in_course).order_by(col(Module.level), col(Module.order))
    )
    return [
        _create_module_read(module, [lesson for lesson in lessons if lesson.module_id == module.id])
        for module in modules
    ]


async def list_lessons(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Lesson]:
    """Return lessons in course order. `conditions` may refer to Lesson and Module."""
    query = select(Lesson).join(Module).where(*conditions)
    return (await session.exec(query.order_by(*COURSE_ORDER))).all()


async def get_open_lesson(session: AsyncSession, user: User, lesson_id: str) -> LessonRead:
    lesson = await session.get(Lesson, lesson_id)
    if lesson is None:
        raise NotFoundError(f"no lesson with lesson_id={lesson_id}")
    return create_lesson_read(await get_open_module(session, user, lesson.module_id), lesson)


def create_lesson_read(module: Module, lesson: Lesson) -> LessonRead:
    return LessonRead(
        id=lesson.id,
        module_id=module.id,
        order=lesson.order,
        title=lesson.title,
        target_lang=module.target_lang,
        level=module.level,
        steps=create_steps(lesson.content),
    )


def _create_module_read(module: Module, lessons: list[LessonSummary]) -> ModuleRead:
    return ModuleRead(
        **module.model_dump(),
        pack_url=f"/packs/{module.id}",
        lesson_count=len(lessons),
        lessons=lessons,
    )
