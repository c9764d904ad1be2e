import asyncio
from contextlib import AsyncExitStack
from uuid import uuid4

import httpx2
import pytest
from sqlmodel import select

from dev.clients import wait_until_healthy
from dev.game_client import join_game
from myna.game.models import GameRun
from myna.tutor.usage import DAILY_MESSAGE_LIMIT
from tests.faults.polling import wait_until
from tests.game.playing import finish_by_skipping
from tests.tutor.chat import create_thread, get_remaining_count, list_messages, post_message


async def replace_api_process(deployment):
    deployment.api.kill_process()
    deployment.api.start_process()
    await wait_until_healthy(deployment.url)


async def test_interrupted_tutor_message_is_stored_and_counted_once(
    deployment, language_model, learner
):
    thread_id, message_id = await create_thread(learner), str(uuid4())
    request = asyncio.create_task(post_message(learner, thread_id, id=message_id))
    await wait_until(lambda: language_model.requests)

    await replace_api_process(deployment)
    with pytest.raises(httpx2.TransportError):
        await request
    language_model.is_unresponsive = False
    await post_message(learner, thread_id, id=message_id)

    roles = [message["role"] for message in await list_messages(learner, thread_id)]
    assert roles == ["tutor", "user", "tutor"]
    assert await get_remaining_count(learner) == DAILY_MESSAGE_LIMIT - 1


async def test_race_resumes_at_the_acknowledged_prompts(deployment, create_learner, resources):
    clients = [(await create_learner("en", is_premium=True)).client for _ in range(2)]
    run_id = uuid4()
    async with AsyncExitStack() as stack:

        async def join_race():
            connections = [join_game(client, "race", run_id=run_id) for client in clients]
            return [await stack.enter_async_context(connection) for connection in connections]

        leader, _ = await join_race()
        race_id = (await leader.wait_for_start()).race_id
        await leader.skip_prompt()

        await replace_api_process(deployment)
        players = await join_race()

        assert [player.state.prompt_index for player in players] == [1, 0]
        await asyncio.gather(*map(finish_by_skipping, players))
    async with resources.database.open_transaction() as session:
        runs = (await session.exec(select(GameRun).filter_by(id=run_id))).all()
    assert race_id is not None
    assert [run.race_id for run in runs] == [race_id, race_id]
