import asyncio


async def enroll(learner, target_lang, goal="work"):
    return await learner.client.post("/enrollments", json={"targetLang": target_lang, "goal": goal})


async def list_active_languages(learner):
    enrollments = (await learner.client.get("/enrollments")).json()
    return [enrollment["targetLang"] for enrollment in enrollments if enrollment["active"]]


async def test_new_enrollment_starts_at_a1_before_placement(learner):
    enrollment = (await enroll(learner, "de")).json()

    assert (enrollment["level"], enrollment["placementDone"]) == ("A1", False)


async def test_new_enrollment_becomes_the_only_active_one(learner):
    await enroll(learner, "de")

    assert await list_active_languages(learner) == ["de"]


async def test_enrolling_in_the_active_language_keeps_it_active(learner):
    await enroll(learner, "es")

    assert await list_active_languages(learner) == ["es"]


async def test_switching_back_keeps_the_level(create_learner):
    learner = await create_learner("es", "B1")
    await enroll(learner, "de")

    assert (await enroll(learner, "es")).json()["level"] == "B1"


async def test_concurrent_enrollments_leave_one_active(learner):
    await asyncio.gather(*(enroll(learner, language) for language in ["de", "fr", "it", "de"]))

    assert len(await list_active_languages(learner)) == 1


async def test_enrollments_of_other_users_are_not_listed(learner, create_learner):
    await create_learner("fr")

    assert await list_active_languages(learner) == ["es"]


async def test_language_without_a_course_is_refused(learner):
    assert (await enroll(learner, "ru")).status_code == 422
