import json
from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from arq.constants import in_progress_key_prefix

from myna.exams.jobs import process_due_exam_attempts, score_exam_attempt
from myna.exams.scoring.bands import round_to_half
from tests.language_model_server import serve_language_model


async def test_attempt_is_submitted_until_job_scores_it(start_attempt, run_jobs):
    driver = await start_attempt()

    await driver.submit_stage()
    assert driver.attempt["state"] == "submitted"
    await run_jobs()

    assert (await driver.reload_attempt())["state"] == "scored"


async def test_thirty_right_answers_give_band_seven(start_attempt, run_jobs):
    driver = await start_attempt()

    await driver.submit_stage((await driver.get_correct_answers())[:30])
    await run_jobs()

    result = (await driver.reload_attempt())["result"]
    assert (result["total"], result["level"]) == (7, "C1")


async def test_next_step_is_lesson_for_skill_that_lost_most_marks(start_attempt, run_jobs):
    driver = await start_attempt()
    for number in (1, 2):
        await driver.save_answer(number, "Not Given", revision=2)

    await driver.submit_stage(await driver.get_correct_answers())
    await run_jobs()

    next_step = (await driver.reload_attempt())["result"]["nextStep"]
    assert next_step == {"section": "reading", "skill": "statements", "lessonId": "ielts-reading-1"}


async def test_review_has_answer_key_and_explanation(start_attempt, run_jobs):
    driver = await start_attempt()
    await driver.save_answer(7, "glass")
    await driver.submit_stage()
    await run_jobs()

    assessment = (await driver.get_review("reading"))[0]["assessments"][6]

    assert (assessment["values"], assessment["expected"]) == (["glass"], ["wire"])
    assert "covered with wire" in assessment["explanation"]


async def test_task_two_counts_double(start_attempt, run_jobs):
    driver = await start_attempt(section="writing")
    _, task_two_answer = await driver.get_correct_answers()
    await driver.submit_stage([task_two_answer])
    await run_jobs()

    total = (await driver.reload_attempt())["result"]["total"]

    task_two_band = (await driver.get_review("writing"))[1]["assessments"][0]["score"]
    assert total == round_to_half(task_two_band * 2 / 3)


async def test_finishing_early_scores_only_started_sections(start_attempt, run_jobs):
    driver = await start_attempt("toefl-1", section=None)

    await driver.client.post(f"{driver.attempt_url}/finish")
    await run_jobs()

    scores = (await driver.reload_attempt())["result"]["sectionScores"]
    assert [score["section"] for score in scores] == ["reading"]


async def test_repeated_scoring_changes_nothing(start_attempt, run_jobs, job_context):
    driver = await start_attempt()
    await driver.submit_stage(await driver.get_correct_answers())
    await run_jobs()
    expected = (await driver.reload_attempt())["result"]

    await score_exam_attempt(job_context, UUID(driver.attempt["id"]))

    assert (await driver.reload_attempt())["result"] == expected


async def test_cron_recovers_job_locked_by_killed_worker(
    start_attempt, run_jobs, job_context, resources
):
    driver = await start_attempt()
    await driver.submit_stage()
    job_id = f"score_exam_attempt:{driver.attempt['id']}"
    await resources.redis.set(in_progress_key_prefix + job_id, 1)
    # A burst worker would wait for the locked job.
    await resources.redis.zrem(resources.redis.default_queue_name, job_id)

    with time_machine.travel(timedelta(seconds=31)):
        await process_due_exam_attempts(job_context)
        await run_jobs()

    assert (await driver.reload_attempt())["state"] == "scored"


@pytest.mark.parametrize(("status_code", "expected"), [(200, "Add an example."), (500, None)])
async def test_language_model_feedback_is_optional(
    start_attempt, run_jobs, settings, monkeypatch, status_code, expected
):
    driver = await start_attempt(section="writing")
    await driver.submit_stage(await driver.get_correct_answers())

    async with serve_language_model() as server:
        server.content = json.dumps({"feedback": "Add an example."})
        server.status_code = status_code
        monkeypatch.setattr(settings, "language_model_url", server.url)
        monkeypatch.setattr(settings, "language_model_name", "test-model")
        await run_jobs()

    assert (await driver.get_review("writing"))[1]["assessments"][0]["feedback"] == expected
