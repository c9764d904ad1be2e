import dataclasses
import json

import pytest
from structlog.testing import capture_logs

from dev.sync_records import build_card
from myna.language_model import LanguageModel
from myna.tutor.language_model_tutor import LanguageModelTutor
from tests.language_model_server import serve_language_model
from tests.tutor.chat import post_message


def build_output(**fields):
    defaults = {
        "reply": "¡Qué bien!",
        "translation": "How nice!",
        "correction": None,
        "suggestions": [{"text": "Sí.", "translation": "Yes."}],
        "completedGoalIds": [],
    }
    return json.dumps(defaults | fields)


def build_output_with_correction(original, fixed):
    return build_output(correction={"original": original, "fixed": fixed, "reason": "Past tense."})


@pytest.fixture
async def server():
    async with serve_language_model() as server:
        server.content = build_output()
        yield server


@pytest.fixture
def create_reply(server, library, start_dialogue):
    async def create_reply(text="Me llamo Ana", scenario=None, timeout_seconds=20, hard_words=()):
        model = LanguageModel(server.url, "test-model", timeout_seconds)
        tutor = LanguageModelTutor(model, library.content.topics, library.rule_based_tutor)
        request = start_dialogue("es", scenario=scenario).create_request(text)
        return await tutor.create_reply(dataclasses.replace(request, hard_words=hard_words))

    return create_reply


@pytest.fixture
def configured_model(settings, server, monkeypatch):
    monkeypatch.setattr(settings, "language_model_url", server.url)
    monkeypatch.setattr(settings, "language_model_name", "test-model")


@pytest.mark.usefixtures("configured_model")
async def test_api_uses_the_configured_model(learner, thread_id, server):
    reply = (await post_message(learner, thread_id)).json()

    roles = [message["role"] for message in server.requests[0]["messages"]]
    assert (reply["text"], reply["translation"]) == ("¡Qué bien!", "How nice!")
    assert roles == ["system", "user", "assistant", "user"]


@pytest.mark.usefixtures("configured_model")
async def test_saved_sentence_is_not_a_hard_word(learner, thread_id, server):
    words = ["la fresa", "Ayer fui al mercado con mi hermana y compramos fruta."]
    cards = [build_card(id=f"es:{word}", word=word, lapses=1) for word in words]
    await learner.client.post("/sync", json={"cursor": 0, "records": cards})

    await post_message(learner, thread_id)

    assert server.requests[0]["messages"][1]["content"].strip().endswith(": la fresa")


@pytest.mark.parametrize("expected", ["European Spanish", "8 words", "travel", "order-drink"])
async def test_system_prompt_describes_the_learner(create_reply, server, expected):
    await create_reply(scenario="cafe")

    assert expected in server.requests[0]["messages"][0]["content"]


async def test_learner_text_occurs_only_in_user_messages(create_reply, server):
    await create_reply("{{ marker }}", hard_words=["{{ marker }}"])

    messages = server.requests[0]["messages"]
    assert {item["role"] for item in messages if "{{ marker }}" in item["content"]} == {"user"}


async def test_emergency_is_answered_without_the_model(create_reply, server):
    reply = await create_reply("quiero morir")

    assert "emergency number" in reply.note
    assert server.requests == []


async def test_unknown_goal_is_ignored(create_reply, server):
    server.content = build_output(completedGoalIds=["greet", "greet", "rob-the-bank"])

    assert (await create_reply(scenario="cafe")).state.completed_goal_ids == ["greet"]


async def test_correction_covers_the_whole_message(create_reply, server):
    server.content = build_output_with_correction("voy a", "fui a")

    correction = (await create_reply("Ayer voy a la playa.")).correction

    assert correction.fixed == "Ayer fui a la playa."
    assert [(item.start, item.end, item.replacement) for item in correction.changes] == [
        (5, 8, "fui")
    ]


@pytest.mark.parametrize(
    ("original", "fixed"),
    [("yo es", "yo soy"), ("me llamo ana", "Me llamo Ana."), ("llam", "llamo")],
    ids=["not in the message", "case and punctuation", "part of a word"],
)
async def test_invented_correction_is_dropped(create_reply, server, original, fixed):
    server.content = build_output_with_correction(original, fixed)

    reply = await create_reply("me llamo ana")

    assert (reply.text, reply.correction) == ("¡Qué bien!", None)


@pytest.mark.parametrize(
    ("behavior", "expected_cause"),
    [
        ({"status_code": 503}, "InternalServerError"),
        ({"content": build_output()[:40], "finish_reason": "length"}, "json_invalid"),
        ({"content": None}, "string_type"),
        ({"content": build_output(reply='{"reply": "Hola"}')}, "value_error"),
    ],
    ids=["503", "cut-off JSON", "no content", "JSON as the reply"],
)
async def test_rule_based_tutor_answers_after_a_failure(
    create_reply, server, behavior, expected_cause
):
    vars(server).update(behavior)

    with capture_logs() as logs:
        reply = await create_reply()

    assert reply.text.startswith("¡Mucho gusto, Ana!")
    assert [entry["cause"] for entry in logs] == [expected_cause]


async def test_rule_based_tutor_answers_after_a_timeout(create_reply, server):
    server.is_unresponsive = True

    assert (await create_reply(timeout_seconds=0.05)).text.startswith("¡Mucho gusto, Ana!")
