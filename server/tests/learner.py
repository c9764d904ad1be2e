import json
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx2
from websockets.asyncio.client import connect

from myna.enrollments.models import Enrollment
from myna.users.models import User


@dataclass(frozen=True)
class Learner:
    """A signed-in account and a client that sends its token."""

    user: User
    enrollment: Enrollment
    token: str
    client: httpx2.AsyncClient

    @asynccontextmanager
    async def open_socket(self, path):
        url = self.client.base_url.copy_with(scheme="ws", path=path)
        async with connect(str(url), proxy=None) as socket:
            await socket.send(json.dumps({"type": "authenticate", "token": self.token}))
            yield socket
