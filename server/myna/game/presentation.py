"""What one player sees of a game."""

from itertools import zip_longest

from myna.content.game import WALLS_PER_RUN
from myna.game.messages import GameStateMessage, GuardianQuestionRead, PlayerStanding, WallRead
from myna.game.player import Player
from myna.game.schemas import GameRunResult
from myna.game.state import PENALTY_MS, Game


def list_standings(game: Game, viewer: Player, now_ms: int) -> list[PlayerStanding]:
    """Rank finished players by time, then the others by progress, and last those who left."""

    def get_sort_key(player: Player) -> tuple[int, ...]:
        if player.is_finished:
            return 0, game.get_duration_ms(player, now_ms)
        return 1, player.has_left, -player.prompt_index, player.prompt_offset_ms

    def is_rank_final(player: Player) -> bool:
        # Because of penalties, a player who finishes later can still have the better time.
        return player.is_finished and all(
            game.get_duration_ms(other, now_ms) > game.get_duration_ms(player, now_ms)
            for other in game.players
            if not other.is_finished and not other.has_left
        )

    return [
        PlayerStanding(
            number=game.players.index(player) + 1,
            display_name=player.display_name,
            is_self=player is viewer,
            status=player.get_status(now_ms),
            prompt_index=player.prompt_index,
            duration_ms=game.get_duration_ms(player, now_ms),
            is_rank_final=is_rank_final(player),
        )
        for player in sorted(game.players, key=get_sort_key)
    ]


def create_state_message(
    game: Game, player: Player, now_ms: int, run_result: GameRunResult | None
) -> GameStateMessage:
    phase, remaining_ms = game.get_phase(player, now_ms)
    walls = [
        WallRead(text=text, outcome=result.outcome if result else None)
        for text, result in zip_longest(game.track.walls, player.results[:WALLS_PER_RUN])
    ]
    questions = [
        GuardianQuestionRead(
            text=question.text,
            options=question.options,
            outcome=result.outcome if result else None,
            spoken_option=result.spoken_text if result else None,
            answer=question.answer if result else None,
        )
        for question, result in zip_longest(game.track.questions, player.results[WALLS_PER_RUN:])
    ]
    return GameStateMessage(
        race_id=game.id if game.is_race else None,
        phase=phase,
        phase_remaining_ms=remaining_ms,
        is_paused=player.paused_at_ms is not None,
        prompt_index=player.prompt_index,
        duration_ms=game.get_duration_ms(player, now_ms),
        penalty_ms=PENALTY_MS,
        walls=walls,
        questions=questions,
        standings=list_standings(game, player, now_ms),
        result=run_result,
    )
