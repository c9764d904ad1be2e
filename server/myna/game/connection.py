"""Serves one player's WebSocket. All state that outlives the socket is in Redis."""

import asyncio
from functools import partial

from fastapi import WebSocket
from redis.asyncio.client import PubSub

from myna.game.listener import PromptListener
from myna.game.messages import (
    AudioAcknowledgedMessage,
    GameClientMessage,
    GameStateMessage,
    LeaveGameMessage,
    SetPausedMessage,
    SkipPromptMessage,
)
from myna.game.player import HEARTBEAT_INTERVAL_MS
from myna.game.presentation import create_state_message
from myna.game.schemas import GameRunResult
from myna.game.service import save_run
from myna.game.state import Game, GamePhase
from myna.game.store import GameChange, RunStore, get_current_time_ms, get_game_key
from myna.resources import Resources
from myna.sockets import parse_message, receive_frame, run_until_first_ends, send_message
from myna.speech.streaming.connection import FRAME_TIMEOUT_SECONDS


class GameConnection:
    def __init__(
        self,
        websocket: WebSocket,
        resources: Resources,
        store: RunStore,
        listener: PromptListener,
        game: Game,
    ) -> None:
        self._websocket = websocket
        self._resources = resources
        self._store = store
        self._listener = listener
        self._game = game
        self._result: GameRunResult | None = None
        self._last_frame_at_ms = get_current_time_ms()

    async def serve_player(self) -> None:
        try:
            async with self._resources.redis.pubsub() as subscription:
                await subscription.subscribe(get_game_key(self._game.id))
                # After the confirmation, the first heartbeat delivers the current game.
                await subscription.get_message(timeout=None)
                await run_until_first_ends(self._send_states(subscription), self._handle_frames())
        finally:
            self._listener.close_utterance()

    def _keep_newest_game(self, game: Game) -> None:
        if game.version > self._game.version:
            self._game = game

    async def _change_game(self, apply_change: GameChange, *, should_publish: bool = True) -> None:
        game = await self._store.change_game(
            self._game, apply_change, should_publish=should_publish
        )
        self._keep_newest_game(game)

    async def _send_states(self, subscription: PubSub) -> None:
        """Send the state after each heartbeat and published change, and when a phase ends."""
        heartbeat_at_ms = 0
        while True:
            if (now_ms := get_current_time_ms()) >= heartbeat_at_ms:
                heartbeat_at_ms = now_ms + HEARTBEAT_INTERVAL_MS
                await self._record_heartbeat(now_ms)
            state = await self._create_state()
            await send_message(self._websocket, state)
            timeout_ms = max(1, heartbeat_at_ms - get_current_time_ms())
            if state.phase_remaining_ms and not state.is_paused:
                timeout_ms = min(timeout_ms, state.phase_remaining_ms)
            event = await subscription.get_message(
                ignore_subscribe_messages=True, timeout=timeout_ms / 1000
            )
            if event:
                self._keep_newest_game(Game.model_validate_json(event["data"]))

    async def _record_heartbeat(self, now_ms: int) -> None:
        # Outside a lobby, opponents read this heartbeat when they record their own.
        await self._change_game(
            partial(Game.record_presence, last_frame_at_ms=self._last_frame_at_ms),
            should_publish=self._game.is_lobby_open(now_ms),
        )

    async def _create_state(self) -> GameStateMessage:
        game, now_ms = self._game, get_current_time_ms()
        player = self._store.get_player(game)
        # Saving here also covers a run whose process was killed right after the last answer.
        if player.is_finished and self._result is None:
            self._result = await save_run(self._resources, game, player, now_ms)
        return create_state_message(game, player, now_ms, self._result)

    async def _handle_frames(self) -> None:
        while True:
            frame = await self._receive_frame()
            self._last_frame_at_ms = get_current_time_ms()
            if isinstance(frame, bytes):
                await self._handle_audio(frame)
                await send_message(self._websocket, AudioAcknowledgedMessage())
                continue
            match parse_message(frame, GameClientMessage).root:
                case SkipPromptMessage(prompt_index=prompt_index):
                    await self._answer_prompt(prompt_index, spoken_text=None)
                case SetPausedMessage(is_paused=is_paused):
                    await self._change_game(partial(Game.set_paused, is_paused=is_paused))
                case LeaveGameMessage():
                    await self._change_game(Game.remove_player)
                    return

    async def _receive_frame(self) -> str | bytes:
        try:
            async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
                return await receive_frame(self._websocket)
        except TimeoutError:
            # A paused, finished or stalled player must not keep a slot of the speech pool.
            self._listener.close_utterance()
            return await receive_frame(self._websocket)

    async def _handle_audio(self, frame: bytes) -> None:
        player, now_ms = self._store.get_player(self._game), get_current_time_ms()
        if self._game.can_answer(player, now_ms):
            if spoken_text := await self._listener.match_frame(player.prompt_index, frame):
                await self._answer_prompt(player.prompt_index, spoken_text)
        elif self._game.get_phase(player, now_ms).phase is GamePhase.COUNTDOWN:
            # The decoder is then ready when the first wall appears.
            await self._listener.open_utterance(player.prompt_index)
        else:
            self._listener.close_utterance()

    async def _answer_prompt(self, prompt_index: int, spoken_text: str | None) -> None:
        await self._change_game(
            partial(Game.answer_prompt, prompt_index=prompt_index, spoken_text=spoken_text)
        )
