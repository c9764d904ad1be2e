from dataclasses import dataclass

import httpx2

from dev.clients import open_socket
from myna.enrollments.models import Enrollment
from myna.users.models import User


@dataclass(frozen=True)
class Learner:
    """A signed-in account and a client that sends its token."""

    user: User
    enrollment: Enrollment
    token: str
    client: httpx2.AsyncClient

    def open_socket(self, path):
        return open_socket(self.client, path)
