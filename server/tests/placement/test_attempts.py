import asyncio

import pytest


async def test_finished_retake_sets_the_level_again(placement):
    await placement.finish_attempt("A2")

    assert await placement.get_enrollment_level() == "A2"


async def test_start_module_is_the_first_of_the_level(placement):
    await placement.finish_attempt("C1")

    start_module = placement.step["startModule"]
    assert (start_module["level"], start_module["order"]) == ("C1", 1)


async def test_listening_item_has_audio_but_neither_its_text_nor_its_key(placement):
    await placement.answer_questions("B1", count=2)

    response = await placement.open_attempt()
    audio = await placement.learner.client.get(placement.step["clip"]["audioUrl"])

    assert placement.step.keys() == {"type", "itemId", "skill", "prompt", "options", "clip"}
    assert placement.current_item.content.audio_text not in response.text
    assert audio.headers["content-type"] == "audio/mpeg"


async def test_option_order_does_not_reveal_the_key(placement):
    answer_indexes = set()
    for _ in range(20):
        await placement.open_attempt()
        answer_indexes.add(placement.step["options"].index(placement.current_item.content.answer))

    assert len(answer_indexes) > 1


async def test_distractor_leads_to_an_easier_item(placement):
    first_item = placement.current_item

    await placement.send_answer(option=first_item.content.distractors[0])

    assert placement.current_item.level < first_item.level


async def test_unfinished_attempt_resumes_at_the_same_item(placement):
    await placement.answer_questions("B1", count=4)
    expected_item = placement.current_item

    await placement.open_attempt()

    assert (placement.attempt["answeredCount"], placement.current_item) == (4, expected_item)


async def test_finished_attempt_is_followed_by_a_new_one(placement):
    await placement.finish_attempt("B1")

    await placement.open_attempt()

    assert placement.attempt["answeredCount"] == 0


async def test_concurrent_retries_of_an_answer_count_once(placement):
    item_id = placement.step["itemId"]

    responses = await asyncio.gather(*(placement.send_answer(itemId=item_id) for _ in range(5)))

    attempts = [response.json() for response in responses]
    states = {(attempt["answeredCount"], attempt["step"]["itemId"]) for attempt in attempts}
    assert states == {(1, placement.step["itemId"])}


async def test_retried_last_answer_returns_the_result(placement):
    items = await placement.finish_attempt("B1")
    expected_attempt = placement.attempt

    response = await placement.send_answer(itemId=items[-1].content.id)

    assert response.json() == expected_attempt


async def test_unknown_option_is_rejected(placement):
    assert (await placement.send_answer(option="unknown")).json()["code"] == "invalid_request"


async def test_abandoned_retake_keeps_the_level(placement):
    await placement.answer_questions("A1")

    assert await placement.get_enrollment_level() == "B1"


async def test_skipped_retake_keeps_the_level(placement):
    response = await placement.learner.client.post("/placement/skip", json=placement.request_body)

    assert response.json()["level"] == "B1"


async def test_skipping_places_a_new_enrollment_at_a1(learner):
    body = {"targetLang": "de", "goal": "work"}
    enrollment_id = (await learner.client.post("/enrollments", json=body)).json()["id"]

    response = await learner.client.post("/placement/skip", json={"enrollmentId": enrollment_id})

    assert (response.json()["level"], response.json()["placementDone"]) == ("A1", True)


@pytest.mark.parametrize("path", ["/placement/attempts", "/placement/skip"])
async def test_enrollment_of_another_user_is_not_found(placement, learner, path):
    assert (await learner.client.post(path, json=placement.request_body)).status_code == 404


@pytest.mark.parametrize(("method", "resource"), [("POST", "answers"), ("DELETE", "sentence")])
async def test_attempt_of_another_user_is_not_found(placement, learner, method, resource):
    response = await learner.client.request(
        method, f"{placement.attempt_path}/{resource}", json={"itemId": placement.step["itemId"]}
    )

    assert response.status_code == 404
