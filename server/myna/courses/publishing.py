import hashlib
from pathlib import Path

from pydantic_core import to_json
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.content.courses import LevelContent, ModuleContent, load_courses
from myna.content.reader import load_valid_content
from myna.courses.models import Lesson, Module, PlacementItemSet
from myna.courses.steps import list_spoken_lines
from myna.database import Database

# Base64 MP3 and lesson JSON together, from `python -m benchmarks.content publishing`.
PACK_BYTES_PER_SPOKEN_CHARACTER = 300


async def publish_courses(database: Database, content_directory: Path) -> int:
    """Replace the published courses, and return the number of new or changed modules."""
    levels = load_valid_content(content_directory, load_courses)
    async with database.open_transaction() as session:
        await _replace_placement_items(session, levels)
        return await _replace_changed_modules(session, levels)


async def _replace_changed_modules(session: AsyncSession, levels: list[LevelContent]) -> int:
    published_modules = {module.id: module for module in await session.exec(select(Module))}
    unchanged_ids = []
    new_modules = []
    new_lessons = []
    for level in levels:
        for content in level.modules:
            module = _create_module(level, content)
            if published_module := published_modules.get(module.id):
                if published_module.content_hash == module.content_hash:
                    unchanged_ids.append(module.id)
                    continue
                module.pack_version = published_module.pack_version + 1
            new_modules.append(module)
            new_lessons += _create_lessons(content)

    # Progress refers to lessons by ID without a foreign key, so replacing these rows keeps it.
    await session.exec(delete(Module).where(col(Module.id).not_in(unchanged_ids)))
    session.add_all(new_modules)
    await session.flush()
    session.add_all(new_lessons)
    return len(new_modules)


async def _replace_placement_items(session: AsyncSession, levels: list[LevelContent]) -> None:
    await session.exec(delete(PlacementItemSet))
    session.add_all(
        PlacementItemSet(
            target_lang=level.target_language, level=level.level, content=level.placement
        )
        for level in levels
        if level.placement
    )


def _create_module(level: LevelContent, content: ModuleContent) -> Module:
    spoken_character_count = sum(
        len(line.text) for lesson in content.lessons for line in list_spoken_lines(lesson)
    )
    serialized_content = to_json([level.target_language, level.level, content])
    return Module(
        **content.metadata.model_dump(),
        target_lang=level.target_language,
        level=level.level,
        content_hash=hashlib.sha256(serialized_content).hexdigest(),
        pack_version=1,
        size_bytes=spoken_character_count * PACK_BYTES_PER_SPOKEN_CHARACTER,
    )


def _create_lessons(content: ModuleContent) -> list[Lesson]:
    return [
        Lesson(
            id=lesson.id,
            module_id=content.metadata.id,
            order=lesson.order,
            title=lesson.title,
            content=lesson,
        )
        for lesson in content.lessons
    ]
