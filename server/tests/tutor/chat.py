"""Requests that the tutor's API tests share."""

from uuid import uuid4


async def create_thread(learner, **fields):
    response = await learner.client.post("/tutor/threads", json=fields)
    return response.raise_for_status().json()["id"]


async def post_message(learner, thread_id, text="Hola", **fields):
    body = {"id": str(uuid4()), "threadId": thread_id, "text": text, **fields}
    return await learner.client.post("/tutor/messages", json=body)


async def list_messages(learner, thread_id):
    response = await learner.client.get(f"/tutor/threads/{thread_id}/messages")
    return response.raise_for_status().json()["messages"]


async def get_remaining_count(learner):
    return (await learner.client.get("/tutor/usage")).json()["remainingCount"]
