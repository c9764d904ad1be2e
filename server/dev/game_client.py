"""A player of the runner game, for tests and benchmarks."""

import asyncio
import json
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx2
from websockets.asyncio.client import ClientConnection

from dev.clients import open_socket
from myna.game.messages import GameServerMessage, GameStateMessage, JoinGameMessage
from myna.game.state import GameMode, GamePhase

STATE_TIMEOUT_SECONDS = 40


@dataclass
class GameClient:
    socket: ClientConnection
    run_id: UUID
    state: GameStateMessage
    """The last state that was received."""

    async def send_command(self, **fields: object) -> None:
        await self.socket.send(json.dumps(fields))

    async def wait_until(
        self, is_expected: Callable[[GameStateMessage], object]
    ) -> GameStateMessage:
        async with asyncio.timeout(STATE_TIMEOUT_SECONDS):
            while not is_expected(self.state):
                await self.receive_message()
        return self.state

    async def receive_message(self) -> str:
        """Return the message's type."""
        message = GameServerMessage.model_validate_json(await self.socket.recv()).root
        if isinstance(message, GameStateMessage):
            self.state = message
        return message.type

    async def wait_for_start(self) -> GameStateMessage:
        return await self.wait_until(
            lambda state: state.phase not in (GamePhase.LOBBY, GamePhase.COUNTDOWN)
        )

    async def skip_prompt(self) -> GameStateMessage:
        prompt_index = self.state.prompt_index
        await self.send_command(type="skip", promptIndex=prompt_index)
        return await self.wait_until(lambda state: state.prompt_index > prompt_index)


@asynccontextmanager
async def join_game(
    client: httpx2.AsyncClient, mode: GameMode, level: int = 1, run_id: UUID | None = None
) -> AsyncIterator[GameClient]:
    message = JoinGameMessage(type="join", run_id=run_id or uuid4(), level=level, mode=mode)
    async with open_socket(client, "/game/play") as socket:
        await socket.send(message.model_dump_json())
        state = GameStateMessage.model_validate_json(await socket.recv())
        yield GameClient(socket, message.run_id, state)
