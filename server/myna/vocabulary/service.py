"""Word of the Day: a fixed rotation through the course vocabulary near a level."""

import hashlib
from collections.abc import Sequence
from datetime import date
from itertools import chain
from typing import Any

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.content.lessons import VocabularyEntry
from myna.courses.models import Lesson, Module
from myna.languages import Level, TargetLanguage
from myna.vocabulary.schemas import WordOfDay


async def list_words_of_day(
    session: AsyncSession, target_lang: TargetLanguage, level: Level, dates: Sequence[date]
) -> list[WordOfDay]:
    """Return one word for each of `dates`, or none while the course has no lesson near `level`."""
    entries = await _list_vocabulary(session, target_lang, _list_adjacent_levels(level))
    if not entries:
        return []
    # Hash order mixes lessons and levels, and is the same in every process.
    entries.sort(key=lambda entry: hashlib.sha256(entry["word"].encode()).digest())
    return [
        _create_word_of_day(day, target_lang, entries[day.toordinal() % len(entries)])
        for day in dates
    ]


def _list_adjacent_levels(level: Level) -> list[Level]:
    levels = list(Level)
    index = levels.index(level)
    return levels[max(0, index - 1) : index + 2]


async def _list_vocabulary(
    session: AsyncSession, target_lang: TargetLanguage, levels: list[Level]
) -> list[dict[str, Any]]:
    """Return each word once, as JSON, because parsing every entry would block the event loop."""
    query = (
        select(func.jsonb_extract_path(Lesson.content, "vocab", type_=JSONB))
        .join_from(Lesson, Module)
        .where(Module.target_lang == target_lang, col(Module.level).in_(levels))
        .order_by(Lesson.id)
    )
    entries = chain.from_iterable(await session.exec(query))
    return list({entry["word"].casefold(): entry for entry in entries}.values())


def _create_word_of_day(
    day: date, target_lang: TargetLanguage, entry_json: dict[str, Any]
) -> WordOfDay:
    entry = VocabularyEntry.model_validate(entry_json)
    return WordOfDay(
        **entry.model_dump(), date=day, target_lang=target_lang, definition=entry.translation
    )
