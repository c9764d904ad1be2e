import pytest
from sqlmodel import delete

from myna.billing.models import Entitlement
from tests.tutor.chat import create_thread, post_message


@pytest.fixture
async def premium_learner(create_learner):
    return await create_learner(is_premium=True)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("hello can i have a latte", ["greet", "order-drink"], id="two goals"),
        pytest.param("What cakes have you got?", ["ask-cakes"], id="another order"),
        pytest.param("The check, please.", [], id="too early"),
        pytest.param("I don't want coffee, please", [], id="negated"),
    ],
)
def test_first_message_completes_goals(start_dialogue, text, expected):
    assert start_dialogue(scenario="cafe").send_message(text).state.completed_goal_ids == expected


def test_plain_no_answers_only_the_current_prompt(start_dialogue):
    dialogue = start_dialogue(scenario="doctor")

    counts = [
        len(dialogue.send_message(text).state.completed_goal_ids)
        for text in ["No", "I've had a cough since Monday", "No"]
    ]

    assert counts == [0, 2, 3]


async def test_scenario_is_complete_after_its_last_goal(premium_learner):
    thread_id = await create_thread(premium_learner, scenarioId="cafe")
    texts = ["buenos dias un cafe por favor", "que tartas tienen", "la cuenta"]

    replies = [(await post_message(premium_learner, thread_id, text)).json() for text in texts]

    assert [reply["isScenarioComplete"] for reply in replies] == [False, False, True]


async def test_list_has_the_learners_goal_first_and_then_levels(premium_learner):
    await premium_learner.client.post("/enrollments", json={"targetLang": "de", "goal": "work"})

    scenarios = (await premium_learner.client.get("/scenarios?targetLang=de")).json()

    other_levels = [scenario["level"] for scenario in scenarios[2:]]
    assert [scenario["id"] for scenario in scenarios[:2]] == ["interview", "salary"]
    assert other_levels == sorted(other_levels)


async def test_free_user_cannot_list_or_start_scenarios(learner):
    responses = [
        await learner.client.get("/scenarios?targetLang=es"),
        await learner.client.post("/tutor/threads", json={"scenarioId": "cafe"}),
    ]

    assert [response.json()["code"] for response in responses] == ["premium_required"] * 2


async def test_scenario_stops_when_premium_ends(premium_learner, resources):
    thread_id = await create_thread(premium_learner, scenarioId="cafe")
    async with resources.database.open_transaction() as session:
        await session.exec(delete(Entitlement))

    assert (await post_message(premium_learner, thread_id)).json()["code"] == "premium_required"


async def test_unknown_scenario_is_not_found(premium_learner):
    response = await premium_learner.client.post("/tutor/threads", json={"scenarioId": "circus"})

    assert response.status_code == 404
