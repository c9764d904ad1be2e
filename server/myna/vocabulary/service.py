"""Word of the Day: a fixed rotation through the course vocabulary near a level."""

import hashlib
from collections.abc import Sequence
from datetime import date

from sqlmodel.ext.asyncio.session import AsyncSession

from myna.content.lessons import VocabularyEntry
from myna.courses.cache import get_published_course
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
    entries.sort(key=lambda entry: hashlib.sha256(entry.word.encode()).digest())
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
) -> list[VocabularyEntry]:
    """Return each word once."""
    course = await get_published_course(session, target_lang)
    entries_by_word = {
        entry.word.casefold(): entry
        for lesson in course.lessons
        if lesson.level in levels
        for entry in lesson.content.vocab
    }
    return list(entries_by_word.values())


def _create_word_of_day(
    day: date, target_lang: TargetLanguage, entry: VocabularyEntry
) -> WordOfDay:
    return WordOfDay(
        **entry.model_dump(), date=day, target_lang=target_lang, definition=entry.translation
    )
