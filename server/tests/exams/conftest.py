from dataclasses import dataclass
from datetime import datetime, timedelta

import httpx2
import pytest
import time_machine

from dev.exam_routes import get_key_values
from myna.corrections.corrector import get_corrector
from myna.exams.models import MockStage
from myna.resources import Resources
from myna.settings import DEFAULT_CONTENT_DIRECTORY


@dataclass
class AttemptDriver:
    """Takes a test through the API. `attempt` is the latest response."""

    client: httpx2.AsyncClient
    resources: Resources
    attempt: dict

    @property
    def stage(self):
        return self.attempt["stage"]

    @property
    def attempt_url(self):
        return f"/exam-attempts/{self.attempt['id']}"

    @property
    def stage_url(self):
        return f"/exam-stages/{self.stage['id']}"

    async def reload_attempt(self):
        self.attempt = (await self.client.get(self.attempt_url)).raise_for_status().json()
        return self.attempt

    async def start_stage(self):
        self.attempt = (await self.client.post(f"{self.stage_url}/start")).raise_for_status().json()

    async def save_answer(self, number, *values, revision=1):
        answer = {"number": number, "values": values, "revision": revision}
        return await self.client.patch(f"{self.stage_url}/answers", json={"answers": [answer]})

    async def upload_recording(self, audio):
        return await self.client.put(f"{self.stage_url}/recording", files={"audio": audio})

    async def submit_stage(self, answers=()):
        response = await self.client.post(f"{self.stage_url}/submit", json={"answers": answers})
        self.attempt = response.raise_for_status().json()

    async def skip_remaining_stages(self):
        while self.stage:
            if self.stage["startedAt"] is None:
                await self.start_stage()
            await self.submit_stage()

    async def get_correct_answers(self):
        async with self.resources.database.open_transaction() as session:
            stage = await session.get(MockStage, self.stage["id"])
        return [
            {"number": entry.number, "values": get_key_values(entry.item), "revision": 1}
            for entry in stage.content.list_items()
        ]

    async def get_review(self, section):
        return (await self.client.get(f"{self.attempt_url}/review/{section}")).json()

    def travel_past_deadline(self, **duration):
        deadline = datetime.fromisoformat(self.stage["deadline"])
        return time_machine.travel(deadline + timedelta(**duration))


@pytest.fixture
async def candidate(create_learner):
    return await create_learner(target_lang="en", is_premium=True)


@pytest.fixture
def create_attempt(candidate, resources):
    async def create_attempt(exam_id="ielts-1", section="reading"):
        body = {"examId": exam_id, "section": section}
        response = await candidate.client.post("/exam-attempts", json=body)
        return AttemptDriver(candidate.client, resources, response.raise_for_status().json())

    return create_attempt


@pytest.fixture
def start_attempt(create_attempt):
    async def start_attempt(*arguments, **fields):
        driver = await create_attempt(*arguments, **fields)
        await driver.start_stage()
        return driver

    return start_attempt


@pytest.fixture(scope="session")
def corrector():
    return get_corrector(DEFAULT_CONTENT_DIRECTORY)
