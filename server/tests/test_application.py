import dataclasses
import re
from uuid import uuid4

import pytest
from arq import ArqRedis

from dev.ports import find_free_port
from myna.database import Database
from myna.dependencies import get_resources
from myna.openapi import OPENAPI_FILE, create_openapi_document, serialize_openapi_document

PUBLIC_PATHS = {"/health", "/auth/code", "/auth/verify", "/auth/google"}
PRIVATE_OPERATIONS = [
    (method, path)
    for path, operations in create_openapi_document()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


def test_openapi_file_is_current():
    is_current = OPENAPI_FILE.read_text() == serialize_openapi_document()

    assert is_current, "openapi.json is stale: run `npm run generate`"


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
async def test_anonymous_request_is_refused(anonymous_client, method, path):
    response = await anonymous_client.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_health_succeeds(anonymous_client):
    assert (await anonymous_client.get("/health")).status_code == 200


@pytest.mark.parametrize(
    ("name", "connect"),
    [
        ("redis", lambda port: ArqRedis.from_url(f"redis://127.0.0.1:{port}")),
        ("database", lambda port: Database(f"postgresql://127.0.0.1:{port}/myna")),
    ],
)
async def test_health_reports_an_outage(
    app, resources, anonymous_client, monkeypatch, name, connect
):
    broken_resources = dataclasses.replace(resources, **{name: connect(find_free_port())})
    monkeypatch.setitem(app.dependency_overrides, get_resources, lambda: broken_resources)

    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_unknown_path_has_the_error_shape(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "detail": "Not Found"}


async def test_oversized_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "a" * 1_100_000})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
