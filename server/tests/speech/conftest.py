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
def saturated_pool(resources, monkeypatch):
    monkeypatch.setattr(resources.speech_pool, "slot_count", 0)
