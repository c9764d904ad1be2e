from datetime import timedelta

import pytest
import time_machine

from myna.media.jobs import delete_old_recordings
from myna.media.storage import MediaStorage

PATH = "recordings/user/attempt.m4a"
DATA = b"0123456789"


@pytest.fixture
async def signed_url(resources):
    await resources.media_storage.write_file(PATH, DATA)
    return resources.media_storage.create_signed_url(PATH)


async def test_signed_url_serves_the_file(anonymous_client, signed_url):
    response = await anonymous_client.get(signed_url)

    assert (response.content, response.headers["Content-Type"]) == (DATA, "audio/mp4")


async def test_unsigned_url_is_refused(anonymous_client, signed_url):
    assert (await anonymous_client.get(f"/media/{PATH}")).status_code == 401


async def test_signature_of_another_path_is_refused(anonymous_client, signed_url):
    assert (await anonymous_client.get(signed_url.replace("/user/", "/other/"))).status_code == 401


async def test_signed_url_expires(anonymous_client, signed_url):
    with time_machine.travel(timedelta(hours=1, seconds=1)):
        assert (await anonymous_client.get(signed_url)).status_code == 401


async def test_missing_file_is_not_found(anonymous_client, resources):
    response = await anonymous_client.get(resources.media_storage.create_signed_url("none.mp3"))

    assert response.json()["code"] == "not_found"


@pytest.mark.parametrize(
    ("byte_range", "expected_content", "expected_content_range"),
    [
        ("0-1", b"01", "bytes 0-1/10"),
        ("7-", b"789", "bytes 7-9/10"),
        ("-2", b"89", "bytes 8-9/10"),
        ("8-99", b"89", "bytes 8-9/10"),
    ],
)
async def test_range_request_returns_the_part(
    anonymous_client, signed_url, byte_range, expected_content, expected_content_range
):
    response = await anonymous_client.get(signed_url, headers={"Range": f"bytes={byte_range}"})

    actual = (response.status_code, response.content, response.headers["Content-Range"])
    assert actual == (206, expected_content, expected_content_range)


async def test_range_past_the_end_is_refused(anonymous_client, signed_url):
    response = await anonymous_client.get(signed_url, headers={"Range": "bytes=10-"})

    assert response.status_code == 416


async def test_location_can_be_an_object_store_url(resources):
    storage = MediaStorage("memory:///", resources.token_signer)

    await storage.write_file(PATH, DATA)

    assert await storage.read_file(PATH) == DATA


@pytest.mark.parametrize(
    ("path", "age_days", "expected_data"),
    [(PATH, 29, DATA), (PATH, 31, None), ("clips/voice.mp3", 31, DATA)],
)
async def test_retention_job_deletes_only_old_recordings(
    resources, job_context, path, age_days, expected_data
):
    await resources.media_storage.write_file(path, DATA)

    with time_machine.travel(timedelta(days=age_days)):
        await delete_old_recordings(job_context)

    assert await resources.media_storage.read_file(path) == expected_data
