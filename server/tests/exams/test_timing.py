from datetime import datetime

import pytest

from myna.exams.audio import schedule_clips
from myna.exams.jobs import process_due_exam_attempts
from myna.exams.stages import split_section
from tests.exams.content import EXAM_CONTENT


def get_time_limit_seconds(stage):
    started_at, deadline = map(datetime.fromisoformat, (stage["startedAt"], stage["deadline"]))
    return (deadline - started_at).total_seconds()


async def test_deadline_is_section_time_after_start(start_attempt):
    assert get_time_limit_seconds((await start_attempt()).stage) == 3600


async def test_question_timer_follows_its_audio(start_attempt):
    stage = (await start_attempt("toefl-1", "listening")).stage

    audio = stage["parts"][0]["audio"]
    expected = audio["offsetSeconds"] + audio["durationSeconds"] + 20
    assert get_time_limit_seconds(stage) == pytest.approx(expected)


async def test_next_timed_question_starts_on_submission(start_attempt):
    driver = await start_attempt("toefl-1", "listening")

    await driver.submit_stage()

    assert driver.stage["startedAt"] is not None


async def test_next_module_waits_for_start_request(start_attempt):
    driver = await start_attempt("toefl-1", "writing")

    await driver.submit_stage()

    assert driver.stage["startedAt"] is None


async def test_audio_is_not_offered_again_after_it_has_played(start_attempt):
    driver = await start_attempt("toefl-1", "listening")
    assert driver.stage["parts"][0]["audio"]["url"]

    with driver.travel_past_deadline(seconds=-19):
        await driver.reload_attempt()

    assert driver.stage["parts"][0]["audio"]["url"] is None


@pytest.mark.parametrize(("delay_seconds", "expected"), [(10, 204), (31, 409)])
async def test_answer_is_accepted_only_within_grace_period(start_attempt, delay_seconds, expected):
    driver = await start_attempt()

    with driver.travel_past_deadline(seconds=delay_seconds):
        assert (await driver.save_answer(1, "True")).status_code == expected


async def test_receipt_lists_answers_submitted_in_time(start_attempt):
    driver = await start_attempt()
    stage_id = driver.stage["id"]

    await driver.submit_stage([{"number": 7, "values": ["wire"], "revision": 5}])

    expected = {"stageId": stage_id, "revisions": {"7": 5}, "hasRecording": False}
    assert driver.attempt["receipt"] == expected


async def test_receipt_omits_answer_submitted_after_grace_period(start_attempt):
    driver = await start_attempt()
    await driver.save_answer(7, "wi", revision=4)

    with driver.travel_past_deadline(seconds=31):
        await driver.submit_stage([{"number": 7, "values": ["wire"], "revision": 5}])

    assert driver.attempt["receipt"]["revisions"] == {"7": 4}


async def test_receipt_skips_stages_that_closed_without_starting(start_attempt):
    driver = await start_attempt("toefl-1", "writing")
    stage_id = driver.stage["id"]

    with driver.travel_past_deadline(hours=1):
        await driver.reload_attempt()

    assert driver.attempt["receipt"]["stageId"] == stage_id


async def test_expired_section_is_scored_without_any_request(start_attempt, job_context, run_jobs):
    driver = await start_attempt()
    await driver.save_answer(7, "wire")

    with driver.travel_past_deadline(seconds=31):
        await process_due_exam_attempts(job_context)
        await run_jobs()

    [attempt] = (await driver.client.get("/exam-attempts")).json()
    assert attempt["result"]["sectionScores"][0]["rawScore"] == 1


async def test_short_absence_costs_only_running_question(start_attempt):
    driver = await start_attempt("toefl-1", "listening")

    with driver.travel_past_deadline(minutes=10):
        await driver.reload_attempt()

    assert (driver.stage["firstNumber"], driver.stage["startedAt"]) == (2, None)


async def test_long_absence_submits_running_section(start_attempt):
    driver = await start_attempt("toefl-1", section=None)

    with driver.travel_past_deadline(hours=1):
        attempt = await driver.reload_attempt()

    assert (attempt["finishedSections"], driver.stage["section"]) == (["reading"], "listening")


async def test_abandoned_test_is_scored_on_sections_taken(start_attempt, run_jobs):
    driver = await start_attempt("toefl-1", section=None)

    with driver.travel_past_deadline(days=8):
        await driver.reload_attempt()
        await run_jobs()

    scores = (await driver.reload_attempt())["result"]["sectionScores"]
    assert [score["section"] for score in scores] == ["reading"]


async def test_each_recording_starts_after_previous_one_and_its_preview(resources):
    first, second, *_ = split_section(EXAM_CONTENT.mock_tests["toefl-1"].sections["listening"])
    content = first.model_copy(update={"parts": [*first.parts, *second.parts]})

    clips = await schedule_clips(resources, content)

    assert clips[1].offset_seconds == clips[0].end_seconds + second.parts[0].preview_seconds
