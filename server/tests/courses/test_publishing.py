import shutil

import pytest
from sqlmodel import delete, select

from dev.isolation import open_isolated_settings
from myna.content.reader import InvalidContentError
from myna.courses.cache import get_published_course
from myna.courses.models import Module
from myna.courses.packs import enqueue_pending_packs
from myna.courses.publishing import publish_courses
from myna.courses.service import list_modules
from myna.resources import open_resources
from myna.worker import create_worker
from tests.content.sample import ContentSample


@pytest.fixture(scope="module")
async def resources():
    """A database of its own, so that the courses published for other tests stay."""
    with open_isolated_settings() as settings:
        settings.prerendered_packs_per_minute = 1
        async with open_resources(settings) as resources:
            yield resources


@pytest.fixture
async def sample(tmp_path, resources):
    async with resources.database.open_transaction() as session:
        await session.exec(delete(Module))
    sample = ContentSample(tmp_path)
    await publish_courses(resources.database, sample.directory)
    return sample


async def list_published_modules(resources):
    async with resources.database.open_transaction() as session:
        return await list_modules(session, "es")


async def get_cached_course(resources):
    async with resources.database.open_transaction() as session:
        return await get_published_course(session, "es")


async def publish_again(resources, sample):
    await publish_courses(resources.database, sample.directory)
    return await list_published_modules(resources)


async def test_publishing_unchanged_content_changes_nothing(resources, sample):
    expected = await list_published_modules(resources)

    assert await publish_again(resources, sample) == expected


async def test_only_a_changed_module_gets_a_new_pack_version(resources, sample):
    sample.set_value(3, ["reading", "title"], "Otro título")

    assert [module.pack_version for module in await publish_again(resources, sample)] == [1, 2]


async def test_unchanged_course_is_parsed_once(resources, sample):
    assert await get_cached_course(resources) is await get_cached_course(resources)


async def test_cached_course_follows_publishing(resources, sample):
    await get_cached_course(resources)
    sample.set_value(3, ["reading", "title"], "Otro título")

    await publish_again(resources, sample)

    assert (await get_cached_course(resources)).lessons[3].content.reading.title == "Otro título"


async def test_lesson_moved_to_another_module_keeps_its_id(resources, sample):
    lesson_id = sample.read_lesson(0)["id"]
    sample.set_value(0, ["order"], 4)
    shutil.move(sample.lesson_files[0], sample.lesson_files[3].parent)

    assert (await publish_again(resources, sample))[1].lessons[3].id == lesson_id


async def test_removed_module_is_unpublished(resources, sample):
    shutil.rmtree(sample.lesson_files[3].parent)

    assert len(await publish_again(resources, sample)) == 1


async def test_broken_file_leaves_the_published_content(resources, sample):
    expected = await list_published_modules(resources)
    sample.set_value(0, ["reading", "title"], "Otro título")
    sample.set_value(3, ["quiz"], [])

    with pytest.raises(InvalidContentError, match=r"\$\.quiz: List should have at least 5"):
        await publish_again(resources, sample)

    assert await list_published_modules(resources) == expected


async def test_worker_prerenders_the_free_module_first(resources, sample):
    worker = create_worker(resources, recognizer=None, burst=True)

    await enqueue_pending_packs(worker.ctx)
    await worker.run_check()

    async with resources.database.open_transaction() as session:
        assert list(await session.exec(select(Module.order).where(Module.is_pack_rendered))) == [1]
