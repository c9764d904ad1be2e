import asyncio
from uuid import uuid4

import pytest
from limits import RateLimitItemPerDay

from myna.tutor import router
from tests.tutor.chat import create_thread, get_remaining_count, list_messages, post_message


async def open_current_thread(learner, **fields):
    return (await learner.client.post("/tutor/threads/current", json=fields)).json()["id"]


async def switch_topic(learner, thread_id, topic_id="food", message_id=None):
    body = {"id": message_id or str(uuid4()), "topicId": topic_id}
    return await learner.client.post(f"/tutor/threads/{thread_id}/topic", json=body)


async def test_thread_without_a_body_uses_the_active_enrollment(learner):
    response = await learner.client.post("/tutor/threads")

    assert response.json()["enrollmentId"] == str(learner.enrollment.id)


async def test_opening_message_greets_by_first_name(create_learner):
    learner = await create_learner(display_name="Emma Stone")

    [opening] = await list_messages(learner, await create_thread(learner))

    assert opening["text"].startswith("¡Hola, Emma!")
    assert opening["translation"].startswith("Hi, Emma!")


async def test_concurrent_requests_open_one_current_thread(learner):
    thread_ids = await asyncio.gather(*(open_current_thread(learner) for _ in range(4)))

    assert len(set(thread_ids)) == 1


async def test_each_enrollment_keeps_its_current_thread(learner, thread_id):
    await learner.client.post("/enrollments", json={"targetLang": "de", "goal": "work"})

    assert await open_current_thread(learner) != thread_id
    assert await open_current_thread(learner, enrollmentId=str(learner.enrollment.id)) == thread_id


async def test_history_is_paged_from_the_newest_message(learner, thread_id):
    await post_message(learner, thread_id)
    path = f"/tutor/threads/{thread_id}/messages"

    first = (await learner.client.get(path, params={"limit": 2})).json()
    second = (await learner.client.get(path, params={"before": first["nextCursor"]})).json()

    assert [message["position"] for message in first["messages"] + second["messages"]] == [2, 1, 0]
    assert second["nextCursor"] is None


async def test_reply_has_the_correction_with_utf16_offsets(learner, thread_id):
    reply = (await post_message(learner, thread_id, "🙂 Tengo un casa.")).json()

    assert reply["correction"]["fixed"] == "🙂 Tengo una casa."
    assert reply["correction"]["changes"] == [{"start": 9, "end": 11, "replacement": "una"}]


@pytest.mark.parametrize("text", ["", "   ", "a" * 1001, "a\x00b"])
async def test_invalid_text_is_rejected(learner, thread_id, text):
    assert (await post_message(learner, thread_id, text)).status_code == 422


async def test_id_of_a_tutor_message_is_rejected(learner, thread_id):
    [opening] = await list_messages(learner, thread_id)

    assert (await post_message(learner, thread_id, id=opening["id"])).status_code == 422


async def test_audio_url_plays_without_a_bearer_token(learner, thread_id, anonymous_client):
    reply = (await post_message(learner, thread_id)).json()

    normal = await anonymous_client.get(reply["audioUrl"])
    slow = await anonymous_client.get(reply["slowAudioUrl"])

    assert normal.headers["Content-Type"] == "audio/mpeg"
    assert 1000 < len(normal.content) < len(slow.content)


async def test_audio_token_opens_only_its_own_message(learner, thread_id, anonymous_client):
    await post_message(learner, thread_id)
    reply, _, opening = await list_messages(learner, thread_id)

    response = await anonymous_client.get(opening["audioUrl"].replace(opening["id"], reply["id"]))

    assert response.status_code == 401


async def test_switching_topic_opens_it_at_no_cost(learner, thread_id):
    await switch_topic(learner, thread_id, "food")

    assert (await learner.client.get(f"/tutor/threads/{thread_id}")).json()["topicId"] == "food"
    assert await get_remaining_count(learner) == 10


async def test_retried_topic_switch_adds_one_message(learner, thread_id):
    message_id = str(uuid4())

    await switch_topic(learner, thread_id, message_id=message_id)
    await switch_topic(learner, thread_id, message_id=message_id)

    assert len(await list_messages(learner, thread_id)) == 2


async def test_openings_past_the_daily_rate_limit_are_refused(learner, monkeypatch):
    monkeypatch.setattr(router, "OPENING_RATE_LIMIT", RateLimitItemPerDay(1))
    thread_id = await create_thread(learner)

    assert (await switch_topic(learner, thread_id)).json()["code"] == "rate_limit_exceeded"


async def test_unknown_topic_is_not_found(learner, thread_id):
    assert (await switch_topic(learner, thread_id, "astronomy")).status_code == 404


async def test_topic_list_has_twelve_topics(learner):
    assert len((await learner.client.get("/tutor/topics")).json()) == 12


async def test_other_user_cannot_reach_a_thread(create_learner, thread_id):
    other = await create_learner()

    responses = [
        await other.client.get(f"/tutor/threads/{thread_id}"),
        await other.client.get(f"/tutor/threads/{thread_id}/messages"),
        await post_message(other, thread_id),
        await switch_topic(other, thread_id),
    ]

    assert [response.status_code for response in responses] == [404] * 4


async def test_other_user_cannot_use_an_enrollment(learner, create_learner):
    body = {"enrollmentId": str(learner.enrollment.id)}

    response = await (await create_learner()).client.post("/tutor/threads", json=body)

    assert response.status_code == 404
