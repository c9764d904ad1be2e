"""Set SCHEMATHESIS_OPTIONS for a deeper run, such as "--phases=coverage,fuzzing --seed=2"."""

import asyncio
import json
import os
import sys
from pathlib import Path

import pytest

from tests.billing.receipts import build_receipt
from tests.speech.recordings import encode_wav, speak_text
from tests.tutor.chat import create_thread

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
QUICK_OPTIONS = "--phases=fuzzing --mode=positive --max-examples=5 --seed=1"


async def post_json(learner, path, **body):
    return (await learner.client.post(path, json=body)).raise_for_status().json()


async def start_exam_section(learner, section):
    attempt = await post_json(learner, "/exam-attempts", examId="ielts-1", section=section)
    return await post_json(learner, f"/exam-stages/{attempt['stage']['id']}/start")


async def create_valid_values(learner):
    """Key each list by a parameter's name, optionally preceded by the only path that uses it."""
    enrollment_id = str(learner.enrollment.id)
    module = (await learner.client.get("/modules?targetLang=en")).json()[0]
    placement = await post_json(learner, "/placement/attempts", enrollmentId=enrollment_id)
    writing, reading, speaking = [
        await start_exam_section(learner, section) for section in ("writing", "reading", "speaking")
    ]
    return {
        "/exam-stages/{stageId}/answers stageId": [reading["stage"]["id"]],
        "/exam-stages/{stageId}/recording stageId": [speaking["stage"]["id"]],
        "/placement/attempts/{attemptId}/answers attemptId": [placement["id"]],
        "/placement/attempts/{attemptId}/sentence attemptId": [placement["id"]],
        "attemptId": [writing["id"]],
        "enrollmentId": [enrollment_id],
        "examId": ["ielts-2", "toefl-1"],
        "itemId": [placement["step"]["itemId"]],
        "lessonId": [module["lessons"][0]["id"]],
        "moduleId": [module["id"]],
        "receipt": [build_receipt()],
        "scenarioId": ["cafe"],
        "stageId": [writing["stage"]["id"]],
        "targetLang": ["en"],
        "threadId": [await create_thread(learner), await create_thread(learner, scenarioId="cafe")],
        "topicId": ["about-you"],
    }


@pytest.mark.usefixtures("published_courses")
async def test_generated_requests_get_only_documented_responses(
    create_learner, recognizer, server_url, tmp_path
):
    learner = await create_learner("en", is_premium=True)
    (tmp_path / "values.json").write_text(json.dumps(await create_valid_values(learner)))
    (tmp_path / "speech.wav").write_bytes(encode_wav(speak_text("Hello")))
    hooks_file = Path(__file__).with_name("contract_hooks.py")
    excluded_ids = ["delete_user"]
    if not recognizer.supports_free_speech:
        # The stand-in answers free speech with 501.
        excluded_ids.append("create_transcription")

    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json"],
        f"--header=Authorization: Bearer {learner.token}",
        f"--checks={','.join(CHECKS)}",
        *(f"--exclude-operation-id={operation_id}" for operation_id in excluded_ids),
        "--suppress-health-check=all",
        "--no-shrink",
        # The first request for a pack renders it.
        "--request-timeout=60",
        *os.environ.get("SCHEMATHESIS_OPTIONS", QUICK_OPTIONS).split(),
        cwd=tmp_path,
        env=os.environ | {"SCHEMATHESIS_HOOKS": str(hooks_file)},
    )

    assert await process.wait() == 0
