import pytest


async def test_update_is_stored(learner):
    update = {
        "displayName": "Ana",
        "uiLanguage": "ru",
        "theme": "dark",
        "reminderTime": "19:30",
        "timezone": "Europe/Athens",
    }

    await learner.client.patch("/me", json=update)

    assert (await learner.client.get("/me")).json().items() >= update.items()


async def test_omitted_field_keeps_its_value(create_learner):
    learner = await create_learner(timezone="Europe/Athens")

    response = await learner.client.patch("/me", json={"theme": "dark"})

    assert response.json()["timezone"] == "Europe/Athens"


async def test_null_clears_the_reminder(create_learner):
    learner = await create_learner(reminder_time="08:00")

    await learner.client.patch("/me", json={"reminderTime": None})

    assert (await learner.client.get("/me")).json()["reminderTime"] is None


async def test_update_leaves_other_users_unchanged(learner, create_learner):
    other_learner = await create_learner()

    await learner.client.patch("/me", json={"theme": "dark"})

    assert (await other_learner.client.get("/me")).json()["theme"] == "system"


@pytest.mark.parametrize(
    "update",
    [
        {"timezone": "Mars/Olympus"},
        {"reminderTime": "24:00"},
        {"theme": None},
        {"displayName": " "},
        {"displayName": "A" * 41},
        {"displayName": "A\x00"},
    ],
)
async def test_invalid_update_is_refused(learner, update):
    response = await learner.client.patch("/me", json=update)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
