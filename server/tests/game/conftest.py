from contextlib import AsyncExitStack

import pytest
from sqlmodel import select

from dev.game_client import join_game
from myna.game import router, state
from myna.game.models import GameRun
from tests.game.builders import TRACK


@pytest.fixture
def fixed_track_without_countdown(monkeypatch):
    monkeypatch.setattr(state, "COUNTDOWN_MS", 0)
    monkeypatch.setattr(
        router, "draw_track", lambda level: TRACK.model_copy(update={"level": level.number})
    )


@pytest.fixture
def create_premium_learner(create_learner):
    return lambda **fields: create_learner("en", is_premium=True, **fields)


@pytest.fixture
async def premium_learner(create_premium_learner):
    return await create_premium_learner()


@pytest.fixture
async def connect_player(resources):
    async with AsyncExitStack() as stack:

        async def connect_player(client, mode="solo", **options):
            return await stack.enter_async_context(join_game(client, mode, **options))

        yield connect_player


@pytest.fixture
def list_runs(resources):
    async def list_runs():
        async with resources.database.open_transaction() as session:
            return (await session.exec(select(GameRun))).all()

    return list_runs
