from uuid import uuid4

import pytest

from myna.speech.audio.codecs import encode_audio
from myna.speech.audio.pcm import create_silence
from myna.speech.limits import MAX_RECORDING_SIZE_BYTES, RECOGNITION_RATE_LIMIT
from myna.speech.scoring.scorer import PASS_SCORE
from tests.speech.recordings import SENTENCE, create_noise, encode_wav, post_recording, speak_text

SENTENCE_WAV = encode_wav(speak_text(SENTENCE))


async def post_score(learner, audio=SENTENCE_WAV, **fields):
    return await post_recording(learner, "/speech/score", audio, **{"refText": SENTENCE, **fields})


@pytest.mark.parametrize(("container_format", "codec"), [("mp4", "aac"), ("webm", "libopus")])
async def test_correct_reading_passes(learner, container_format, codec):
    audio = encode_audio(speak_text(SENTENCE), container_format, codec)

    assert (await post_score(learner, audio)).json()["score"] >= PASS_SCORE


async def test_attempt_is_stored_with_each_displayed_word(learner, list_attempts):
    body = (await post_score(learner)).json()

    [attempt] = await list_attempts()
    assert (str(attempt.id), attempt.score, attempt.target_lang) == (
        body["id"],
        body["score"],
        "en",
    )
    assert [entry.word for entry in attempt.word_scores] == SENTENCE.split()


async def test_recording_is_served_only_with_its_signature(learner, anonymous_client):
    audio_url = (await post_score(learner)).json()["audioUrl"]

    assert (await anonymous_client.get(audio_url)).headers["Content-Type"] == "audio/mpeg"
    assert (await anonymous_client.get(audio_url.split("?")[0])).status_code == 401


async def test_repeated_id_stores_one_attempt(learner, list_attempts):
    attempt_id = str(uuid4())

    responses = [await post_score(learner, id=attempt_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert len(await list_attempts()) == 1


async def test_other_user_cannot_replace_an_attempt(learner, create_learner, list_attempts):
    attempt_id = (await post_score(learner)).json()["id"]

    await post_score(await create_learner(), id=attempt_id)

    assert len({attempt.audio_path for attempt in await list_attempts()}) == 2


@pytest.mark.parametrize(
    ("audio", "status_code", "code"),
    [
        (encode_wav(create_noise(3)), 422, "no_speech_detected"),
        (b"not audio", 422, "invalid_audio"),
        (encode_wav(create_silence(61)), 422, "audio_too_long"),
        (bytes(MAX_RECORDING_SIZE_BYTES + 1), 413, "request_too_large"),
    ],
    ids=["noise", "corrupt", "too long", "too large"],
)
async def test_bad_audio_is_rejected_and_not_stored(
    learner, list_attempts, audio, status_code, code
):
    response = await post_score(learner, audio)

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert await list_attempts() == []


@pytest.mark.parametrize(
    ("ref_text", "code"),
    [("a" * 501, "invalid_request"), ("a\x00b", "invalid_request"), ("?!", "unsupported_text")],
    ids=["too long", "NUL", "no word"],
)
async def test_bad_reference_is_rejected(learner, ref_text, code):
    response = await post_score(learner, refText=ref_text)

    assert (response.status_code, response.json()["code"]) == (422, code)


@pytest.mark.usefixtures("saturated_pool")
async def test_full_pool_asks_the_client_to_retry(learner):
    response = await post_score(learner)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "1")


async def test_request_over_the_rate_limit_is_rejected(learner, resources):
    for _ in range(RECOGNITION_RATE_LIMIT.amount):
        await resources.rate_limiter.count_request(RECOGNITION_RATE_LIMIT, learner.user.id)

    assert (await post_score(learner)).status_code == 429
