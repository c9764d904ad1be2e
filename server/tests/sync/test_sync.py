import asyncio
import json
from datetime import datetime

import pytest
from websockets import ConnectionClosed

from dev.sync_records import build_activity, build_card
from myna.clock import get_current_time
from tests.sync.requests import post_sync

EARLIER_CARD = build_card(updatedAt="2026-05-12T10:00:00Z", reps=1)
LATER_CARD = build_card(updatedAt="2026-05-12T11:00:00Z", reps=2)


@pytest.mark.parametrize("cards", [(EARLIER_CARD, LATER_CARD), (LATER_CARD, EARLIER_CARD)])
async def test_last_write_wins_in_either_order(learner, cards):
    for card in cards:
        await post_sync(learner, card)

    assert (await post_sync(learner))["records"] == [LATER_CARD]


async def test_last_write_wins_within_one_request(learner):
    assert (await post_sync(learner, LATER_CARD, EARLIER_CARD))["records"] == [LATER_CARD]


async def test_sender_of_a_losing_record_receives_the_winner(learner):
    cursor = (await post_sync(learner, LATER_CARD))["cursor"]

    assert (await post_sync(learner, EARLIER_CARD, cursor=cursor))["records"] == [LATER_CARD]


async def test_creating_a_card_again_does_not_overwrite_it(learner):
    await post_sync(learner, build_card())

    assert (await post_sync(learner, build_card(example="Otra.")))["records"] == [build_card()]


async def test_future_timestamp_is_clamped(learner):
    page = await post_sync(learner, build_card(updatedAt="2099-01-01T00:00:00Z"))

    assert datetime.fromisoformat(page["records"][0]["updatedAt"]) <= get_current_time()


async def test_timestamp_with_any_offset_is_returned_in_utc(learner):
    page = await post_sync(learner, build_card(dueAt="2026-05-13T09:00:00.250+23:00"))

    assert page["records"][0]["dueAt"] == "2026-05-12T10:00:00.250000Z"


async def test_special_characters_are_returned_unchanged(learner):
    text = 'l’été "я" \\u0000 %s \t🍓'
    card = build_card(id=text, word=text, translation={"ru": text})

    assert (await post_sync(learner, card))["records"] == [card]


async def test_replayed_activity_changes_nothing(learner):
    activity = build_activity()
    await post_sync(learner, activity)

    page = await post_sync(learner, activity | {"xp": 99, "updatedAt": "2026-06-01T00:00:00Z"})

    assert page["records"] == [activity]


async def test_pull_is_paged(learner):
    await post_sync(learner, *(build_activity() for _ in range(500)))
    first_page = await post_sync(learner, build_card())

    second_page = await post_sync(learner, cursor=first_page["cursor"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (500, True)
    assert (second_page["records"], second_page["hasMore"]) == ([build_card()], False)


async def test_page_has_the_requested_limit_and_the_latest_cursor(learner):
    await post_sync(learner, *(build_activity() for _ in range(3)))

    page = await post_sync(learner, limit=2)

    assert (len(page["records"]), page["cursor"], page["latestCursor"]) == (2, 2, 3)


async def test_cursor_skips_no_concurrently_committed_record(learner):
    records = [build_card(id=str(index)) if index % 2 else build_activity() for index in range(40)]
    pushes = asyncio.gather(*(post_sync(learner, record) for record in records))
    pulled_ids, cursor, is_last_pull = set(), 0, False

    while not is_last_pull:
        is_last_pull = pushes.done()
        page = await post_sync(learner, cursor=cursor)
        pulled_ids |= {record["id"] for record in page["records"]}
        cursor = page["cursor"]

    assert pulled_ids == {record["id"] for record in records}


async def test_other_user_pulls_nothing(learner, create_learner):
    await post_sync(learner, build_card())
    activity = build_activity()

    assert (await post_sync(await create_learner(), activity))["records"] == [activity]


async def test_request_over_500_records_is_refused(learner):
    response = await post_sync(learner, *(build_activity() for _ in range(501)))

    assert response["code"] == "invalid_request"


async def test_push_notifies_another_device(learner):
    async with learner.open_socket("/sync/notices") as socket, asyncio.timeout(10):
        await socket.recv()

        page = await post_sync(learner, build_card())

        assert json.loads(await socket.recv()) == {
            "type": "changed",
            "latestCursor": page["cursor"],
        }


async def test_first_notice_has_no_cursor(learner):
    async with learner.open_socket("/sync/notices") as socket:
        assert json.loads(await socket.recv())["latestCursor"] is None


async def test_notice_of_an_account_change_has_no_cursor(learner):
    async with learner.open_socket("/sync/notices") as socket, asyncio.timeout(10):
        await socket.recv()

        await learner.client.delete("/me")

        assert json.loads(await socket.recv())["latestCursor"] is None


async def test_unexpected_message_closes_the_socket(learner):
    async with learner.open_socket("/sync/notices") as socket, asyncio.timeout(10):
        await socket.recv()
        await socket.send(b"\xff")

        with pytest.raises(ConnectionClosed, match="4422"):
            await socket.recv()


async def test_deleted_account_cannot_open_the_socket(learner):
    await learner.client.delete("/me")

    async with learner.open_socket("/sync/notices") as socket:
        with pytest.raises(ConnectionClosed, match="4401"):
            await socket.recv()
