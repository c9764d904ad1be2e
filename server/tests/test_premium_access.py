import re
from uuid import uuid4

import pytest

from tests.test_application import PRIVATE_OPERATIONS

PREMIUM_PATH_PREFIXES = ("/exam", "/game", "/scenarios")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        (method, path)
        for method, path in PRIVATE_OPERATIONS
        if path.startswith(PREMIUM_PATH_PREFIXES)
    ],
)
async def test_free_user_is_refused(learner, method, path):
    response = await learner.client.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert (response.status_code, response.json()["code"]) == (403, "premium_required")
