import pytest
from sqlmodel import update

from dev.sync_records import build_activity
from myna.enrollments.models import Enrollment
from tests.courses.catalog import list_modules
from tests.sync.requests import post_sync

pytestmark = pytest.mark.usefixtures("published_courses")


async def build_lesson_activities(learner, *levels):
    return [
        build_activity(type="lesson", subjectId=lesson["id"])
        for module in await list_modules(learner)
        if module["level"] in levels
        for lesson in module["lessons"]
    ]


async def get_level(learner):
    return (await learner.client.get("/enrollments")).json()[0]["level"]


async def test_unfinished_level_does_not_promote(learner):
    await post_sync(learner, *(await build_lesson_activities(learner, "A1"))[1:])

    assert await get_level(learner) == "A1"


async def test_last_lesson_of_the_level_promotes(learner):
    *earlier_activities, last_activity = await build_lesson_activities(learner, "A1")
    await post_sync(learner, *earlier_activities)

    await post_sync(learner, last_activity)

    assert await get_level(learner) == "A2"


async def test_two_levels_finished_offline_promote_twice(learner):
    await post_sync(learner, *await build_lesson_activities(learner, "A1", "A2"))

    assert await get_level(learner) == "B1"


async def test_finishing_another_level_does_not_promote(learner):
    await post_sync(learner, *await build_lesson_activities(learner, "A2"))

    assert await get_level(learner) == "A1"


async def test_replayed_activities_do_not_override_a_later_placement(learner, resources):
    activities = await build_lesson_activities(learner, "A1")
    await post_sync(learner, *activities)
    async with resources.database.open_transaction() as session:
        await session.exec(update(Enrollment).values(level="A1"))

    await post_sync(learner, *activities)

    assert await get_level(learner) == "A1"
