from contextlib import ExitStack

import pytest
from sqlmodel import select

from myna.speech.models import SpeechAttempt


@pytest.fixture
def list_attempts(resources):
    async def list_attempts():
        async with resources.database.open_transaction() as session:
            return (await session.exec(select(SpeechAttempt))).all()

    return list_attempts


@pytest.fixture
def saturated_pool(resources):
    with ExitStack() as stack:
        for _ in range(resources.speech_pool.slot_count):
            stack.enter_context(resources.speech_pool.reserve_slot())
        yield
