import asyncio
from collections import Counter

import pytest

from dev.api_process import run_api_processes
from dev.clients import create_client
from myna.game import state as game_state
from tests.game.playing import finish_by_skipping, get_opponent

pytestmark = pytest.mark.usefixtures("fixed_track_without_countdown")


@pytest.fixture
def join_race(create_premium_learner, connect_player):
    async def join_race(level=1, **user_fields):
        learner = await create_premium_learner(**user_fields)
        return await connect_player(learner.client, "race", level=level)

    return join_race


async def test_concurrent_players_fill_races_of_four(join_race):
    players = await asyncio.gather(*(join_race() for _ in range(8)))

    states = [await player.wait_for_start() for player in players]

    assert list(Counter(state.race_id for state in states).values()) == [4, 4]


async def test_levels_have_separate_lobbies(join_race):
    await join_race(level=1)

    player = await join_race(level=2)

    assert len(player.state.standings) == 1


async def test_unmatched_player_starts_solo(join_race, monkeypatch):
    monkeypatch.setattr(game_state, "LOBBY_TIMEOUT_MS", 100)

    state = await (await join_race()).wait_for_start()

    assert (state.race_id, len(state.standings)) == (None, 1)


@pytest.mark.parametrize("display_name", [None, "ana@example.com"])
async def test_opponent_sees_no_email_address(join_race, display_name):
    await join_race(display_name=display_name)

    player = await join_race()

    assert get_opponent(player.state).display_name is None
    assert "@" not in player.state.model_dump_json()


async def test_player_who_leaves_does_not_delay_the_ranking(join_race, monkeypatch):
    monkeypatch.setattr(game_state, "NEXT_PLAYER_TIMEOUT_MS", 0)
    leaver, player = await join_race(), await join_race()
    await leaver.send_command(type="leave")
    await leaver.socket.close()
    await player.wait_until(lambda state: get_opponent(state).status == "left")

    state = await finish_by_skipping(player)

    assert state.standings[0].is_rank_final


async def test_race_spans_two_api_processes_and_survives_killing_one(
    settings, tmp_path, create_premium_learner, connect_player, list_runs
):
    ana, ben = await create_premium_learner(), await create_premium_learner()
    async with run_api_processes(settings, tmp_path, process_count=2) as (first_api, second_api):
        dropped = await connect_player(create_client(first_api.url, ana.token), "race")
        opponent = await connect_player(create_client(second_api.url, ben.token), "race")
        race_id = (await dropped.wait_for_start()).race_id
        assert dropped.state.walls == opponent.state.walls
        await dropped.skip_prompt()
        await opponent.wait_until(lambda state: get_opponent(state).prompt_index == 1)

        first_api.process.kill()
        rejoined = await connect_player(
            create_client(second_api.url, ana.token), "race", run_id=dropped.run_id
        )

        assert rejoined.state.prompt_index == 1
        await asyncio.gather(finish_by_skipping(rejoined), finish_by_skipping(opponent))
    assert [run.race_id for run in await list_runs()] == [race_id, race_id]
    assert race_id is not None
