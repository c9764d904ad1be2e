"""Keeps games in Redis. Each change is atomic, and is applied again after a conflict."""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from uuid import UUID

from redis.asyncio import Redis
from redis.asyncio.client import Pipeline
from redis.exceptions import WatchError

from myna.clock import get_current_time
from myna.errors import NotFoundError
from myna.game.player import Player
from myna.game.state import Game, GameMode
from myna.game.track import Track

GAME_TTL_SECONDS = 60 * 60
REFERENCE_TTL_SECONDS = 24 * 60 * 60

COMPARE_AND_SET_SCRIPT = """
local key, expected, replacement, ttl_seconds, should_publish = KEYS[1], unpack(ARGV)
local previous = redis.call('GET', key)
if previous == expected then
    redis.call('SET', key, replacement, 'EX', ttl_seconds)
    if should_publish == '1' then redis.call('PUBLISH', key, replacement) end
end
return previous
"""

GameChange = Callable[[Game, Player, int], None]
"""Mutates a game on behalf of a player, at a time in milliseconds."""

# Concurrent joins invalidate each other's transactions. With one join per process at a time,
# the retries grow with the number of processes and not with the number of players.
_join_lock = asyncio.Lock()


def get_current_time_ms() -> int:
    return round(get_current_time().timestamp() * 1000)


def get_game_key(game_id: UUID) -> str:
    """Return the key of a game, which is also the name of its channel."""
    return f"game:state:{game_id}"


async def _watch_game(pipeline: Pipeline, reference_key: str) -> Game | None:
    """Return the game whose key is stored at `reference_key`, and watch both keys."""
    await pipeline.watch(reference_key)
    game_key = await pipeline.get(reference_key)
    if game_key is None:
        return None
    await pipeline.watch(game_key)
    game_json = await pipeline.get(game_key)
    return Game.model_validate_json(game_json) if game_json else None


async def _commit_game(pipeline: Pipeline, game: Game, *reference_keys: str) -> None:
    """Raise WatchError when a watched key has changed."""
    game.version += 1
    game_key, game_json = get_game_key(game.id), game.model_dump_json()
    start_transaction: Callable[[], None] = pipeline.multi  # redis-py leaves it untyped.
    start_transaction()
    pipeline.set(game_key, game_json, ex=GAME_TTL_SECONDS)
    for reference_key in reference_keys:
        pipeline.set(reference_key, game_key, ex=REFERENCE_TTL_SECONDS)
    pipeline.publish(game_key, game_json)
    await pipeline.execute()


class RunStore:
    """Reads and changes the game of one user's run."""

    def __init__(self, redis: Redis, user_id: UUID, run_id: UUID) -> None:
        self._redis = redis
        self._compare_and_set = redis.register_script(COMPARE_AND_SET_SCRIPT)
        self._user_id = user_id
        self._run_id = run_id
        self._run_key = f"game:run:{user_id}:{run_id}"

    def get_player(self, game: Game) -> Player:
        return game.get_player(self._user_id, self._run_id)

    async def join_game(self, mode: GameMode, track: Track, display_name: str | None) -> Game:
        """Return the run's game. A new run enters an open lobby, or creates a game on `track`."""
        async with _join_lock, self._redis.pipeline() as pipeline:
            while True:
                with suppress(WatchError):
                    game = await self._resume_run(pipeline)
                    return game or await self._create_run(pipeline, mode, track, display_name)

    async def change_game(
        self, known_game: Game, apply_change: GameChange, *, should_publish: bool = True
    ) -> Game:
        """Return the changed game. This takes one round trip unless `known_game` is stale."""
        expected_json = known_game.model_dump_json().encode()
        while expected_json:
            game = Game.model_validate_json(expected_json)
            apply_change(game, self.get_player(game), get_current_time_ms())
            game.version += 1
            previous_json = await self._compare_and_set(
                keys=[get_game_key(game.id)],
                args=[expected_json, game.model_dump_json(), GAME_TTL_SECONDS, int(should_publish)],
            )
            if previous_json == expected_json:
                return game
            expected_json = previous_json
        raise NotFoundError(f"game_id={known_game.id} has expired")

    async def _resume_run(self, pipeline: Pipeline) -> Game | None:
        game = await _watch_game(pipeline, self._run_key)
        # A player who was removed from a lobby is matched again.
        if game is None or all(player.run_id != self._run_id for player in game.players):
            return None
        game.reconnect_player(self.get_player(game), get_current_time_ms())
        await _commit_game(pipeline, game)
        return game

    async def _create_run(
        self, pipeline: Pipeline, mode: GameMode, track: Track, display_name: str | None
    ) -> Game:
        lobby_key = f"game:lobby:{track.level}"
        last_race = await _watch_game(pipeline, lobby_key) if mode is GameMode.RACE else None
        now_ms = get_current_time_ms()
        player = Player(
            user_id=self._user_id,
            run_id=self._run_id,
            display_name=display_name,
            joined_at_ms=now_ms,
            last_seen_at_ms=now_ms,
        )
        if mode is GameMode.SOLO:
            game = Game(track=track, players=[player], lobby_closes_at_ms=now_ms)
            await _commit_game(pipeline, game, self._run_key)
        else:
            game = last_race if last_race and last_race.is_lobby_open(now_ms) else Game(track=track)
            game.enter_lobby(player, now_ms)
            await _commit_game(pipeline, game, self._run_key, lobby_key)
        return game
