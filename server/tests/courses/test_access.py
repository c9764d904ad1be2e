from base64 import b64decode

import pytest

from myna.speech.audio.codecs import decode_audio
from myna.speech.audio.pcm import get_duration_seconds
from tests.courses.catalog import get_module, list_modules

pytestmark = pytest.mark.usefixtures("published_courses")


async def test_modules_are_listed_in_course_order(learner):
    positions = [(module["level"], module["order"]) for module in await list_modules(learner)]

    assert positions[:5] == [("A1", 1), ("A1", 2), ("A1", 3), ("A1", 4), ("A2", 1)]


@pytest.mark.parametrize(
    ("level", "order", "expected_status"),
    [("A1", 1, 200), ("A2", 1, 200), ("A1", 2, 403), ("A2", 2, 403), ("B1", 1, 403)],
)
async def test_free_learner_opens_first_modules_up_to_their_level(
    create_learner, level, order, expected_status
):
    learner = await create_learner("es", "A2")
    module = await get_module(learner, level, order)

    response = await learner.client.get(f"/lessons/{module['lessons'][0]['id']}")

    assert response.status_code == expected_status


async def test_level_in_another_language_opens_nothing(create_learner):
    learner = await create_learner("de", "C2")
    module = await get_module(learner, "A2", 1)

    assert (await learner.client.get(module["packUrl"])).json()["code"] == "premium_required"


async def test_premium_learner_opens_a_locked_lesson_with_its_six_steps(create_learner):
    learner = await create_learner(is_premium=True)
    module = await get_module(learner, "A2", 4)

    lesson = (await learner.client.get(f"/lessons/{module['lessons'][0]['id']}")).json()

    step_types = [step["type"] for step in lesson["steps"]]
    assert step_types == ["grammar", "vocab", "reading", "listening", "mistakes", "quiz"]


async def test_unknown_pack_is_not_found(learner):
    assert (await learner.client.get("/packs/unknown")).status_code == 404


async def test_pack_has_playable_audio_for_a_taught_word(learner):
    pack = (await learner.client.get((await get_module(learner, "A1", 1))["packUrl"])).json()
    word = pack["lessons"][2]["steps"][1]["payload"][0]["word"]

    clip = next(clip for clip in pack["clips"] if clip["text"] == word)

    duration_seconds = get_duration_seconds(decode_audio(b64decode(clip["mp3Base64"]), 60))
    assert duration_seconds == pytest.approx(clip["durationSeconds"], abs=0.2)


async def test_rendered_pack_reports_its_exact_size(learner):
    response = await learner.client.get((await get_module(learner, "A1", 1))["packUrl"])

    assert (await get_module(learner, "A1", 1))["sizeBytes"] == len(response.content)
