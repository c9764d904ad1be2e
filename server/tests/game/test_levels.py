import pytest

from tests.game.builders import CORRECT_TEXTS
from tests.game.playing import finish_by_skipping, finish_by_voice

pytestmark = pytest.mark.usefixtures("fixed_track_without_countdown")


async def list_open_numbers(learner):
    levels = (await learner.client.get("/game/levels")).json()
    return [level["number"] for level in levels if level["isOpen"]]


async def test_free_user_is_refused(learner):
    assert (await learner.client.get("/game/levels")).json()["code"] == "premium_required"


@pytest.mark.parametrize(("level", "expected_count"), [("A1", 3), ("B1", 9), ("C2", 18)])
async def test_levels_are_open_up_to_the_english_level(
    create_premium_learner, level, expected_count
):
    learner = await create_premium_learner(level=level)

    assert await list_open_numbers(learner) == list(range(1, expected_count + 1))


async def test_star_opens_the_next_level_for_that_user_only(
    premium_learner, create_premium_learner, connect_player
):
    await finish_by_voice(await connect_player(premium_learner.client, level=3), CORRECT_TEXTS)

    assert await list_open_numbers(premium_learner) == [1, 2, 3, 4]
    assert await list_open_numbers(await create_premium_learner()) == [1, 2, 3]


async def test_skipping_everything_earns_nothing(premium_learner, connect_player):
    state = await finish_by_skipping(await connect_player(premium_learner.client, level=3))

    result = state.result
    assert (result.star_count, result.best_duration_ms, result.next_level) == (0, None, None)
