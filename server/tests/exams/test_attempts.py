import asyncio
import json

import pytest

from myna.exams.catalog import get_exam_content
from tests.speech.recordings import create_noise, encode_wav


async def test_catalog_lists_two_tests_per_exam(candidate):
    exams = (await candidate.client.get("/exams")).json()

    assert [exam["type"] for exam in exams] == ["IELTS", "IELTS", "TOEFL", "TOEFL"]


async def test_course_has_three_lessons_per_section_in_exam_order(candidate):
    lessons = (await candidate.client.get("/exam-courses/TOEFL")).json()["lessons"]

    assert [lesson["section"] for lesson in lessons] == [
        section for section in ("reading", "listening", "writing", "speaking") for _ in range(3)
    ]


async def test_other_user_cannot_reach_attempt(start_attempt, create_learner):
    driver = await start_attempt()
    client = (await create_learner(is_premium=True)).client
    recording = encode_wav(create_noise(duration_seconds=1))

    responses = [
        await client.get(driver.attempt_url),
        await client.get(f"{driver.attempt_url}/review/reading"),
        await client.delete(driver.attempt_url),
        await client.post(f"{driver.attempt_url}/finish"),
        await client.post(f"{driver.stage_url}/start"),
        await client.patch(f"{driver.stage_url}/answers", json={"answers": []}),
        await client.post(f"{driver.stage_url}/submit", json={"answers": []}),
        await client.put(f"{driver.stage_url}/recording", files={"audio": recording}),
    ]

    assert {response.status_code for response in responses} == {404}
    assert (await client.get("/exam-attempts")).json() == []


async def test_concurrent_creation_returns_one_attempt(create_attempt):
    drivers = await asyncio.gather(*(create_attempt() for _ in range(3)))

    assert len({driver.attempt["id"] for driver in drivers}) == 1


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ["ielts-2", "ielts-1"]),
        ({"limit": 1}, ["ielts-2"]),
        ({"examId": "ielts-1"}, ["ielts-1"]),
    ],
)
async def test_list_has_newest_matching_attempts(candidate, create_attempt, params, expected):
    await create_attempt("ielts-1")
    await create_attempt("ielts-2")

    attempts = (await candidate.client.get("/exam-attempts", params=params)).json()

    assert [attempt["examId"] for attempt in attempts] == expected


async def test_list_continues_before_given_start_time(candidate, create_attempt):
    await create_attempt("ielts-1")
    params = {"before": (await create_attempt("ielts-2")).attempt["startedAt"]}

    attempts = (await candidate.client.get("/exam-attempts", params=params)).json()

    assert [attempt["examId"] for attempt in attempts] == ["ielts-1"]


@pytest.mark.parametrize(
    "params", [{"limit": 0}, {"limit": 101}, {"before": "2026-05-12T09:00"}, {"examId": "a\0b"}]
)
async def test_invalid_list_filter_is_rejected(candidate, params):
    assert (await candidate.client.get("/exam-attempts", params=params)).status_code == 422


async def test_deleted_attempt_is_not_listed(create_attempt):
    driver = await create_attempt()

    await driver.client.delete(driver.attempt_url)

    assert (await driver.client.get("/exam-attempts")).json() == []


async def test_questions_are_hidden_until_stage_starts(create_attempt):
    assert (await create_attempt()).stage["parts"] == []


@pytest.mark.parametrize(
    ("section", "secret"),
    [
        ("reading", "dancing"),
        ("listening", "bookstore"),
        ("writing", "what | did"),
        ("speaking", "Welcome to the main library"),
    ],
)
async def test_running_stage_contains_no_key_or_script(start_attempt, section, secret):
    body = json.dumps((await start_attempt("toefl-1", section)).attempt)

    for forbidden in (secret, '"answer"', '"distractors"', '"explanation"', '"isScored"'):
        assert forbidden not in body


async def test_review_is_refused_before_scoring(start_attempt):
    driver = await start_attempt()

    assert (await driver.get_review("reading"))["code"] == "exam_not_scored"


async def test_resumed_stage_has_same_deadline_questions_and_answers(start_attempt):
    driver = await start_attempt()
    await driver.save_answer(7, "wire")

    resumed = await start_attempt()

    answers = [{"number": 7, "values": ["wire"], "revision": 1}]
    assert resumed.stage == {**driver.stage, "answers": answers}


async def test_delayed_older_answer_does_not_replace_newer_one(start_attempt):
    driver = await start_attempt()

    await driver.save_answer(7, "wire", revision=2)
    await driver.save_answer(7, "wi", revision=1)

    assert (await driver.reload_attempt())["stage"]["answers"][0]["values"] == ["wire"]


async def test_concurrent_answers_are_all_saved(start_attempt):
    driver = await start_attempt()

    await asyncio.gather(*(driver.save_answer(number, "True") for number in range(1, 7)))

    assert len((await driver.reload_attempt())["stage"]["answers"]) == 6


@pytest.mark.parametrize(
    ("number", "value"),
    [(3, "text"), (1, "x" * 10_001), (1, "a\0b")],
    ids=["number", "long", "nul"],
)
async def test_invalid_answer_is_rejected(start_attempt, number, value):
    driver = await start_attempt(section="writing")

    assert (await driver.save_answer(number, value)).status_code == 422


async def test_repeated_submission_does_not_skip_next_question(start_attempt):
    driver = await start_attempt("toefl-1", "listening")
    url = f"{driver.stage_url}/submit"

    await asyncio.gather(*(driver.client.post(url, json={"answers": []}) for _ in range(2)))

    assert (await driver.reload_attempt())["stage"]["firstNumber"] == 2


@pytest.mark.parametrize(("correct_count", "expected"), [(11, "lower"), (12, "upper")])
async def test_routing_score_selects_second_module(
    start_attempt, run_jobs, correct_count, expected
):
    driver = await start_attempt("toefl-1", "reading")
    scored_words, unscored_words, *choices = await driver.get_correct_answers()

    await driver.submit_stage([scored_words, unscored_words, *choices[: correct_count - 10]])
    await driver.skip_remaining_stages()
    await run_jobs()

    [score] = (await driver.reload_attempt())["result"]["sectionScores"]
    assert (score["route"], score["rawScore"]) == (expected, correct_count)


async def test_attempt_survives_removal_of_its_test(
    start_attempt, run_jobs, resources, monkeypatch
):
    driver = await start_attempt()
    content = await get_exam_content(resources)
    monkeypatch.setitem(content.mock_tests, "ielts-1", None)

    await driver.submit_stage(await driver.get_correct_answers())
    await run_jobs()

    assert (await driver.reload_attempt())["result"]["total"] == 9
