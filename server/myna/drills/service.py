"""Collects the material for a drill session."""

import random
from collections.abc import Sequence
from functools import cache
from pathlib import Path

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.content.lessons import VocabularyEntry
from myna.content.phrases import load_starter_phrases
from myna.content.reader import load_valid_content
from myna.courses.cache import get_published_course
from myna.courses.service import list_open_module_ids
from myna.courses.steps import list_example_sentences
from myna.drills.glossary import VocabularyIndex
from myna.drills.schemas import DrillPhrase
from myna.drills.selection import Phrase, create_phrase, select_phrases
from myna.enrollments.service import get_learner_level
from myna.languages import InterfaceLanguage, Level, TargetLanguage
from myna.speech.scoring.scorer import PASS_SCORE
from myna.sync.models import Card, PracticedWord
from myna.users.models import User

MAX_HARD_WORD_COUNT = 20


async def list_drill_phrases(
    session: AsyncSession, user: User, target_lang: TargetLanguage, content_directory: Path
) -> list[DrillPhrase]:
    learner_level = await get_learner_level(session, user.id, target_lang)
    levels = [level for level in Level if level <= learner_level][-2:]
    examples, vocabulary = await _list_course_material(session, user, target_lang, levels)

    starter_phrases = list_starter_phrases(content_directory, target_lang)
    candidates = examples + starter_phrases if Level.A1 in levels else examples
    phrases = select_phrases(
        # At higher levels, starter phrases only fill a session that the course cannot.
        _shuffle_phrases(candidates) + starter_phrases,
        _shuffle_phrases(await _list_lapsed_phrases(session, user, target_lang)),
        await _list_weak_words(session, user, target_lang),
    )
    index = VocabularyIndex(vocabulary)
    return [
        DrillPhrase(
            text=phrase.text,
            translation=phrase.translation,
            glossary=index.create_glossary(phrase.text),
        )
        for phrase in phrases
    ]


@cache
def list_starter_phrases(content_directory: Path, target_lang: TargetLanguage) -> list[Phrase]:
    spoken_language = InterfaceLanguage(target_lang)
    return [
        Phrase(
            texts[spoken_language],
            {language: text for language, text in texts.items() if language != spoken_language},
        )
        for texts in load_valid_content(content_directory, load_starter_phrases)
    ]


def _shuffle_phrases(phrases: list[Phrase]) -> list[Phrase]:
    return random.sample(phrases, len(phrases))


async def _list_course_material(
    session: AsyncSession, user: User, target_lang: TargetLanguage, levels: list[Level]
) -> tuple[list[Phrase], list[VocabularyEntry]]:
    """Return the example sentences of the open modules, and the vocabulary of all modules."""
    course = await get_published_course(session, target_lang)
    lessons = [lesson for lesson in course.lessons if lesson.level in levels]
    open_module_ids = await list_open_module_ids(session, user, target_lang)
    phrases = [
        create_phrase(example.text, example.translation)
        for lesson in lessons
        if lesson.module_id in open_module_ids
        for example in list_example_sentences(lesson.content)
    ]
    vocabulary = [entry for lesson in lessons for entry in lesson.content.vocab]
    return phrases, vocabulary


async def _list_lapsed_phrases(
    session: AsyncSession, user: User, target_lang: TargetLanguage
) -> list[Phrase]:
    cards = await session.exec(
        select(Card)
        .where(Card.user_id == user.id, Card.target_lang == target_lang, Card.lapses > 0)
        .order_by(col(Card.lapses).desc(), col(Card.due_at))
        .limit(MAX_HARD_WORD_COUNT)
    )
    return [
        create_phrase(card.example, card.example_translation)
        if card.example
        # A saved sentence has no example, and its `translation` may be a correction's reason.
        else create_phrase(card.word, {})
        for card in cards
    ]


async def _list_weak_words(
    session: AsyncSession, user: User, target_lang: TargetLanguage
) -> Sequence[str]:
    words = await session.exec(
        select(PracticedWord.word)
        .where(
            PracticedWord.user_id == user.id,
            PracticedWord.target_lang == target_lang,
            PracticedWord.score < PASS_SCORE,
        )
        .order_by(col(PracticedWord.score), col(PracticedWord.updated_at).desc())
        .limit(MAX_HARD_WORD_COUNT)
    )
    return words.all()
