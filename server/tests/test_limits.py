"""Limits that the tests of the domains do not cover."""

from uuid import uuid4

import pytest
from websockets.asyncio.client import connect

from myna import sockets
from myna.auth.code_generator import CLIENT_ADDRESS_LIMIT
from myna.auth.router import GOOGLE_SIGN_IN_LIMIT
from myna.tutor.router import TUTOR_RATE_LIMIT
from tests.speech.recordings import post_recording
from tests.tutor.chat import create_thread, post_message

MEGABYTE = 1024 * 1024
SOCKET_PATHS = ["/sync/notices", "/speech/stream", "/game/play"]


async def count_requests(resources, limit, key, request_count):
    for _ in range(request_count):
        await resources.rate_limiter.count_request(limit, key)


def open_anonymous_socket(server_url, path):
    return connect(server_url.replace("http", "ws") + path, proxy=None)


async def test_exam_recording_over_15_megabytes_is_refused(create_learner):
    learner = await create_learner("en", is_premium=True)

    response = await learner.client.put(
        f"/exam-stages/{uuid4()}/recording", files={"audio": bytes(15 * MEGABYTE + 1)}
    )

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_chat_recording_over_5_megabytes_is_refused(learner):
    response = await post_recording(learner, "/speech/transcriptions", bytes(5 * MEGABYTE + 1))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_chunked_body_over_1_megabyte_is_refused(learner):
    async def generate_chunks():
        yield b" " * MEGABYTE
        yield b"{}"

    response = await learner.client.patch("/me", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_tutor_request_121_within_a_minute_is_refused(learner, resources):
    await count_requests(resources, TUTOR_RATE_LIMIT, learner.user.id, 119)
    thread_id = await create_thread(learner)

    response = await post_message(learner, thread_id)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limit_exceeded")


async def test_sign_in_code_301_of_a_client_address_is_refused(anonymous_client, resources):
    await count_requests(resources, CLIENT_ADDRESS_LIMIT, "127.0.0.1", 300)

    response = await anonymous_client.post("/auth/code", json={"email": "ana@example.com"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limit_exceeded")


async def test_google_sign_in_301_of_a_client_address_is_refused(anonymous_client, resources):
    await count_requests(resources, GOOGLE_SIGN_IN_LIMIT, "127.0.0.1", 300)

    response = await anonymous_client.post("/auth/google", json={"idToken": "token"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limit_exceeded")


@pytest.mark.parametrize("path", SOCKET_PATHS)
@pytest.mark.parametrize(
    ("frame", "expected_close_code"),
    [("{", 4422), (b"\xff\x00", 4422), ('{"type": "authenticate", "token": "x"}', 4401)],
)
async def test_invalid_first_frame_closes_the_socket(server_url, path, frame, expected_close_code):
    async with open_anonymous_socket(server_url, path) as socket:
        await socket.send(frame)
        await socket.wait_closed()

    assert socket.close_code == expected_close_code


@pytest.mark.parametrize("path", SOCKET_PATHS)
async def test_socket_without_authentication_times_out(server_url, path, monkeypatch):
    monkeypatch.setattr(sockets, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with open_anonymous_socket(server_url, path) as socket:
        await socket.wait_closed()

    assert socket.close_code == 4401
