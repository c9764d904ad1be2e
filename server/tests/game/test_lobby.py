import pytest

from myna.game.state import Game
from tests.game.builders import TRACK, build_player


def build_lobby(*join_times_ms):
    game = Game(track=TRACK)
    for now_ms in join_times_ms:
        game.enter_lobby(build_player(now_ms), now_ms)
    return game


@pytest.mark.parametrize(
    ("join_times_ms", "expected_ms"),
    [
        ([0], 20_000),
        ([0, 1000], 6000),
        ([0, 1000, 4000], 9000),
        ([0, 19_000], 20_000),
        ([0, 1000, 2000, 3000], 3000),
    ],
)
def test_lobby_closing_time(join_times_ms, expected_ms):
    assert build_lobby(*join_times_ms).lobby_closes_at_ms == expected_ms


def test_lobby_keeps_waiting_when_the_only_opponent_leaves():
    game = build_lobby(0, 1000)

    game.remove_player(game.players[1], 2000)

    assert (len(game.players), game.lobby_closes_at_ms) == (1, 20_000)


def test_disconnected_player_is_removed_from_the_lobby():
    game = build_lobby(0, 10_000)
    present_player = game.players[1]

    game.record_presence(present_player, 10_000, last_frame_at_ms=10_000)

    assert game.players == [present_player]


def test_user_cannot_race_against_their_other_device():
    game = build_lobby(0)
    second_device = build_player(1000, user_id=game.players[0].user_id)

    game.enter_lobby(second_device, 1000)

    assert game.players == [second_device]
