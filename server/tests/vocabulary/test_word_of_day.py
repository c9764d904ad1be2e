from datetime import date, timedelta

import pytest
from sqlmodel import col

from myna.clock import get_current_time
from myna.courses.models import Module
from myna.courses.service import list_lessons
from myna.languages import Level, TargetLanguage
from myna.vocabulary.service import list_words_of_day

pytestmark = pytest.mark.usefixtures("published_courses")


async def list_spanish_words(resources, level, day_offsets):
    dates = [date(2026, 1, 1) + timedelta(days=offset) for offset in day_offsets]
    async with resources.database.open_transaction() as session:
        words = await list_words_of_day(session, TargetLanguage.ES, Level(level), dates)
    return [word.word.casefold() for word in words]


async def list_spanish_vocabulary(resources, levels):
    async with resources.database.open_transaction() as session:
        lessons = await list_lessons(
            session, Module.target_lang == "es", col(Module.level).in_(levels)
        )
    return {entry.word.casefold() for lesson in lessons for entry in lesson.content.vocab}


async def test_free_learner_gets_a_word_from_yesterday_to_30_days_ahead(learner):
    today = get_current_time().date()

    response = await learner.client.get("/words-of-day?targetLang=es&level=A1")

    assert [word["date"] for word in response.json()] == [
        str(today + timedelta(days=offset)) for offset in range(-1, 31)
    ]


@pytest.mark.parametrize(
    ("level", "expected_levels"),
    [("A1", ["A1", "A2"]), ("B1", ["A2", "B1", "B2"]), ("C2", ["C1", "C2"])],
)
async def test_each_word_within_one_level_appears_before_any_repeats(
    resources, level, expected_levels
):
    vocabulary = await list_spanish_vocabulary(resources, expected_levels)

    words = await list_spanish_words(resources, level, range(len(vocabulary)))

    assert sorted(words) == sorted(vocabulary) != []


async def test_word_of_a_date_is_independent_of_the_request_date(resources):
    earlier_words = await list_spanish_words(resources, "B1", range(10))

    later_words = await list_spanish_words(resources, "B1", range(5, 10))

    assert later_words == earlier_words[5:]
