import pytest
from websockets.exceptions import ConnectionClosedError

from myna.game import track
from myna.speech.audio.pcm import create_silence
from myna.speech.streaming import recording
from tests.game.builders import CORRECT_TEXTS, WALLS
from tests.game.playing import finish_by_skipping, finish_by_voice, send_speech

pytestmark = pytest.mark.usefixtures("fixed_track_without_countdown")


@pytest.fixture
async def player(premium_learner, connect_player):
    return await connect_player(premium_learner.client)


async def get_close_reason(player):
    await player.socket.wait_closed()
    return player.socket.close_reason


async def test_spoken_word_breaks_the_wall(player):
    await send_speech(player, WALLS[0])

    state = await player.wait_until(lambda state: state.prompt_index == 1)

    assert state.walls[0].outcome.startswith("broken")


async def test_other_word_leaves_the_wall_standing(player):
    await send_speech(player, WALLS[3])

    state = await player.skip_prompt()

    assert state.walls[0].outcome == "skipped"


async def test_finished_level_is_stored(player, list_runs):
    await player.skip_prompt()

    await finish_by_voice(player, [*CORRECT_TEXTS[1:-1], "spider"])

    [run] = await list_runs()
    assert (run.id, run.walls_broken, run.guardian_correct) == (player.run_id, 9, 2)
    assert run.race_id is None


async def test_rejoining_a_finished_run_stores_it_once(
    player, premium_learner, connect_player, list_runs
):
    await finish_by_skipping(player)

    rejoined = await connect_player(premium_learner.client, run_id=player.run_id)

    assert rejoined.state.result == player.state.result
    assert len(await list_runs()) == 1


async def test_run_id_of_another_user_starts_a_new_run(
    player, create_premium_learner, connect_player
):
    await player.skip_prompt()
    other_learner = await create_premium_learner()

    other_player = await connect_player(other_learner.client, run_id=player.run_id)

    assert other_player.state.prompt_index == 0


async def test_arrival_at_a_wall_is_announced(player, monkeypatch):
    monkeypatch.setattr(track, "BASE_APPROACH_MS", 0)
    await player.skip_prompt()

    state = await player.wait_until(lambda state: state.phase != "running")

    assert state.phase == "blocked"


async def test_speech_is_ignored_while_paused(player):
    await player.send_command(type="setPaused", isPaused=True)
    await send_speech(player, WALLS[0])
    await player.send_command(type="setPaused", isPaused=False)

    state = await player.skip_prompt()

    assert state.walls[0].outcome == "skipped"


@pytest.mark.parametrize(
    ("frame", "expected"),
    [
        ("{", "invalid_request"),
        ('{"type": "finish"}', "invalid_request"),
        ('{"type": "skip", "promptIndex": "first"}', "invalid_request"),
        (b"odd", "invalid_audio"),
        pytest.param(create_silence(61).tobytes(), "audio_too_long", id="61 seconds"),
    ],
)
async def test_bad_frame_closes_the_socket(player, frame, expected):
    await player.socket.send(frame)

    assert await get_close_reason(player) == expected


async def test_audio_limit_applies_to_each_wall_separately(player, monkeypatch):
    monkeypatch.setattr(recording, "MAX_RECORDING_SECONDS", 3)

    for text in WALLS[:3]:
        await send_speech(player, text)

    assert await player.wait_until(lambda state: state.prompt_index == 3)


async def test_audio_is_refused_when_the_speech_pool_is_full(player, resources, monkeypatch):
    monkeypatch.setattr(resources.speech_pool, "slot_count", 0)

    await player.socket.send(create_silence(0.1).tobytes())

    assert await get_close_reason(player) == "speech_busy"


async def test_free_user_is_refused(learner, connect_player):
    with pytest.raises(ConnectionClosedError, match="premium_required"):
        await connect_player(learner.client)


@pytest.mark.parametrize(
    ("level", "expected"), [(0, "not_found"), (4, "game_level_locked"), (19, "not_found")]
)
async def test_unavailable_level_is_refused(premium_learner, connect_player, level, expected):
    with pytest.raises(ConnectionClosedError, match=expected):
        await connect_player(premium_learner.client, level=level)
