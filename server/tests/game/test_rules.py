import pytest

from myna.game.presentation import create_state_message, list_standings
from tests.game.builders import CORRECT_TEXTS, WALLS, answer_prompts, build_started_game


@pytest.mark.parametrize(
    ("now_ms", "expected"),
    [(-1, ("countdown", 1)), (0, ("running", 3000)), (3000, ("blocked", None))],
)
def test_phase_follows_the_time(now_ms, expected):
    game, player = build_started_game()

    assert game.get_phase(player, now_ms) == expected


@pytest.mark.parametrize(("now_ms", "expected"), [(2999, "broken"), (3000, "brokenAfterStop")])
def test_wall_outcome_depends_on_the_arrival_time(now_ms, expected):
    game, player = build_started_game()

    answer_prompts(game, player, WALLS[:1], now_ms)

    assert player.results[0].outcome == expected


def test_answer_during_the_countdown_is_ignored():
    game, player = build_started_game()

    answer_prompts(game, player, WALLS[:1], now_ms=-1)

    assert player.results == []


def test_repeated_skip_of_one_prompt_counts_once():
    game, player = build_started_game()

    for _ in range(2):
        game.answer_prompt(player, 1000, prompt_index=0, spoken_text=None)

    assert game.get_duration_ms(player, 1000) == 9000


def test_wrong_answer_adds_the_penalty():
    game, player = build_started_game()

    answer_prompts(game, player, [*WALLS, "spider"])

    assert game.get_duration_ms(player, 0) == 8000


@pytest.mark.parametrize(("player_count", "expected_ms"), [(1, 2000), (2, 61_000)])
def test_pause_stops_only_a_solo_clock(player_count, expected_ms):
    game, player, *_ = build_started_game(player_count)

    game.set_paused(player, 1000, is_paused=True)
    game.set_paused(player, 60_000, is_paused=False)

    assert game.get_duration_ms(player, 61_000) == expected_ms


@pytest.mark.parametrize(("player_count", "expected_ms"), [(1, 3000), (2, 60_000)])
def test_disconnection_stops_only_a_solo_clock(player_count, expected_ms):
    game, player, *_ = build_started_game(player_count)
    game.record_presence(player, 3000, last_frame_at_ms=3000)

    game.reconnect_player(player, 60_000)

    assert game.get_duration_ms(player, 60_000) == expected_ms


def test_solo_clock_stops_at_the_last_frame_of_a_socket_that_stayed_open():
    game, player = build_started_game()
    game.record_presence(player, 12_000, last_frame_at_ms=2000)

    game.reconnect_player(player, 13_000)

    assert game.get_duration_ms(player, 13_000) == 2000


def test_heartbeat_of_a_replaced_socket_does_not_exclude_an_outage_twice():
    game, player = build_started_game()
    game.record_presence(player, 3000, last_frame_at_ms=2000)
    game.reconnect_player(player, 13_000)
    game.record_presence(player, 15_000, last_frame_at_ms=2000)

    game.reconnect_player(player, 16_000)

    assert game.get_duration_ms(player, 16_000) == 2000


def test_answer_is_revealed_only_for_answered_questions():
    game, player = build_started_game()
    answer_prompts(game, player, [*WALLS, "spider"])

    state = create_state_message(game, player, 0, None)

    assert [question.answer for question in state.questions] == ["elephant", None, None]


def test_standings_order_finished_then_by_progress_then_left():
    game, leaver, slow, fast, finisher = build_started_game(4)
    for player, prompt_count in [(leaver, 9), (slow, 1), (fast, 2), (finisher, 13)]:
        answer_prompts(game, player, CORRECT_TEXTS[:prompt_count])
    game.remove_player(leaver, 0)

    assert [standing.number for standing in list_standings(game, slow, 0)] == [4, 3, 2, 1]


def test_penalties_decide_the_ranking():
    game, skipper, speaker = build_started_game(2)
    answer_prompts(game, skipper, [None, *CORRECT_TEXTS[1:]], now_ms=30_000)
    answer_prompts(game, speaker, CORRECT_TEXTS, now_ms=37_000)

    assert list_standings(game, speaker, 37_000)[0].is_self


@pytest.mark.parametrize(("now_ms", "expected"), [(38_000, False), (38_001, True)])
def test_rank_is_final_once_no_opponent_can_have_a_better_time(now_ms, expected):
    game, skipper, _ = build_started_game(2)
    answer_prompts(game, skipper, [None, *CORRECT_TEXTS[1:]], now_ms=30_000)

    assert list_standings(game, skipper, now_ms)[0].is_rank_final is expected


@pytest.mark.parametrize(("now_ms", "expected"), [(9000, "playing"), (9001, "disconnected")])
def test_player_without_heartbeats_is_disconnected(now_ms, expected):
    _, player = build_started_game()

    assert player.get_status(now_ms) == expected
