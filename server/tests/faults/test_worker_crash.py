from myna.enrollments.models import Enrollment
from tests.exams.conftest import AttemptDriver
from tests.faults.polling import wait_for_blocked_statement, wait_until
from tests.users.accounts import is_purged, list_recordings, upload_recording


async def submit_essays(learner, resources):
    body = {"examId": "ielts-1", "section": "writing"}
    response = await learner.client.post("/exam-attempts", json=body)
    driver = AttemptDriver(learner.client, resources, response.json())
    await driver.start_stage()
    await driver.submit_stage(await driver.get_correct_answers())
    return driver


async def wait_for_result(driver):
    async def get_result():
        return (await driver.reload_attempt())["result"]

    return await wait_until(get_result)


async def test_interrupted_scoring_gives_the_same_result(
    deployment, language_model, create_learner, resources
):
    learner = await create_learner("en", is_premium=True)
    interrupted_driver = await submit_essays(learner, resources)
    await wait_until(lambda: language_model.requests)

    deployment.worker.kill_process()
    language_model.is_unresponsive = False
    assert (await interrupted_driver.reload_attempt())["state"] == "submitted"
    deployment.worker.start_process()

    expected_result = await wait_for_result(await submit_essays(learner, resources))
    assert await wait_for_result(interrupted_driver) == expected_result


async def test_interrupted_purge_is_completed(deployment, learner, resources):
    (await upload_recording(learner)).raise_for_status()
    async with resources.database.open_transaction() as session:
        # The purge cascades to this row, so the lock keeps the job in progress.
        await session.get(Enrollment, learner.enrollment.id, with_for_update=True)
        await learner.client.delete("/me")
        await wait_for_blocked_statement(resources)
        deployment.worker.kill_process()
    assert not await is_purged(resources, learner)

    deployment.worker.start_process()

    await wait_until(lambda: is_purged(resources, learner))
    assert list_recordings(resources, learner) == []
