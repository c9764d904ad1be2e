"""Typed JSON messages over a WebSocket. Raising an ApiError closes the socket."""

import asyncio
from collections.abc import Coroutine
from typing import Literal, TypeVar

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from myna.auth.sessions import authenticate_user
from myna.errors import InvalidRequestError, UnauthorizedError
from myna.resources import Resources
from myna.schemas import Schema
from myna.users.models import User

AUTHENTICATION_TIMEOUT_SECONDS = 10

MessageT = TypeVar("MessageT", bound=BaseModel)


class AuthenticateMessage(Schema):
    """The first message on every socket. A token in the URL would reach proxy logs."""

    type: Literal["authenticate"]
    token: str


async def receive_frame(websocket: WebSocket) -> str | bytes:
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    frame: str | bytes = event["bytes"] if event.get("text") is None else event["text"]
    return frame


def parse_message(frame: str | bytes, model: type[MessageT]) -> MessageT:
    try:
        return model.model_validate_json(frame)
    except ValidationError as error:
        raise InvalidRequestError(f"frame is not a valid {model.__name__}") from error


async def send_message(websocket: WebSocket, message: BaseModel) -> None:
    await websocket.send_text(message.model_dump_json())


async def accept_user(websocket: WebSocket, resources: Resources) -> User:
    """Accept the connection and return the user whom its first message authenticates."""
    await websocket.accept()
    try:
        frame = await asyncio.wait_for(receive_frame(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
    except TimeoutError as error:
        raise UnauthorizedError(
            f"no token within timeout_seconds={AUTHENTICATION_TIMEOUT_SECONDS}"
        ) from error
    return await authenticate_user(resources, parse_message(frame, AuthenticateMessage).token)


async def run_until_first_ends(*coroutines: Coroutine[None, None, None]) -> None:
    """Run a socket's sending and receiving loops. When one returns or raises, cancel the rest."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finished_tasks.pop().result()
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
