"""HTTP and WebSocket clients for tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import httpx2
from websockets.asyncio.client import ClientConnection, connect

from myna.sockets import AuthenticateMessage

STARTUP_TIMEOUT_SECONDS = 120


def create_client(url: str, token: str | None = None) -> httpx2.AsyncClient:
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    # verify=False skips loading the CA bundle, which plain HTTP does not use.
    return httpx2.AsyncClient(
        base_url=url, headers=headers, timeout=60, trust_env=False, verify=False
    )


@asynccontextmanager
async def open_socket(client: httpx2.AsyncClient, path: str) -> AsyncIterator[ClientConnection]:
    """Open a WebSocket as the learner whose token `client` sends."""
    token = client.headers["Authorization"].removeprefix("Bearer ")
    url = client.base_url.copy_with(scheme="ws", path=path)
    async with connect(str(url), proxy=None, compression=None) as socket:
        await socket.send(AuthenticateMessage(type="authenticate", token=token).model_dump_json())
        yield socket


async def wait_until_healthy(url: str) -> None:
    async with create_client(url) as client, asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while True:
            with suppress(httpx2.TransportError):
                if (await client.get("/health")).is_success:
                    return
            await asyncio.sleep(0.1)
