from datetime import UTC, datetime

import pytest

from myna.speech.models import SpeechAttempt


@pytest.fixture(autouse=True)
async def answered_items(placement):
    return await placement.answer_questions("B1")


@pytest.fixture
def send_speech_attempt(placement, resources):
    async def send_speech_attempt(**overrides):
        fields = {
            "user_id": placement.learner.user.id,
            "target_lang": "es",
            "ref_text": placement.step["text"],
            "score": 100,
        }
        attempt = SpeechAttempt(**fields | overrides, transcript="", word_scores=[], audio_path="")
        async with resources.database.open_transaction() as session:
            session.add(attempt)
        return await placement.send_answer(speechAttemptId=str(attempt.id))

    return send_speech_attempt


async def test_result_has_the_score_of_the_stored_speech_attempt(placement, send_speech_attempt):
    await send_speech_attempt(score=73)

    assert placement.step["pronunciationScore"] == 73


@pytest.mark.parametrize(
    "overrides",
    [
        {"ref_text": "Hola."},
        {"target_lang": "it"},
        {"created_at": datetime(2020, 1, 1, tzinfo=UTC)},
    ],
    ids=["other text", "other language", "earlier test"],
)
async def test_unrelated_speech_attempt_is_rejected(send_speech_attempt, overrides):
    assert (await send_speech_attempt(**overrides)).status_code == 422


async def test_speech_attempt_of_another_user_is_rejected(send_speech_attempt, learner):
    assert (await send_speech_attempt(user_id=learner.user.id)).status_code == 422


async def test_unspoken_sentence_has_no_score(placement):
    await placement.send_answer()

    assert placement.step["pronunciationScore"] is None


async def test_unused_question_replaces_the_sentence(placement, answered_items):
    await placement.replace_sentence()

    assert (placement.step["type"], placement.attempt["answeredCount"]) == ("question", 29)
    assert placement.current_item not in answered_items


async def test_retried_replacement_keeps_the_question(placement):
    await placement.replace_sentence()
    expected_item = placement.current_item

    await placement.replace_sentence()

    assert placement.current_item == expected_item
