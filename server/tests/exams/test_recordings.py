import pytest

from dev.speech.pocketsphinx_recognizer import PocketSphinxRecognizer
from myna.exams.models import MockStage
from myna.speech.audio.pcm import create_silence
from tests.speech.recordings import encode_wav, speak_text

FIRST_SENTENCE = "Welcome to the main library."
SILENCE = encode_wav(create_silence(2))


@pytest.fixture
async def driver(start_attempt):
    return await start_attempt("toefl-1", "speaking")


@pytest.fixture
def review_first_answer(run_jobs):
    async def review_first_answer(driver):
        with driver.travel_past_deadline(minutes=40):
            await driver.reload_attempt()
            await run_jobs()
        return (await driver.get_review("speaking"))[0]

    return review_first_answer


async def test_exact_repetition_scores_high(driver, review_first_answer):
    await driver.upload_recording(encode_wav(speak_text(FIRST_SENTENCE)))

    assert (await review_first_answer(driver))["assessments"][0]["score"] >= 4


async def test_silent_recording_scores_zero(driver, review_first_answer):
    await driver.upload_recording(SILENCE)

    [assessment] = (await review_first_answer(driver))["assessments"]

    assert (assessment["flag"], assessment["score"]) == ("silent", 0)


async def test_second_upload_does_not_replace_first(driver, review_first_answer):
    await driver.upload_recording(SILENCE)

    response = await driver.upload_recording(encode_wav(speak_text(FIRST_SENTENCE)))

    assert response.status_code == 204
    assert (await review_first_answer(driver))["assessments"][0]["flag"] == "silent"


async def test_receipt_confirms_recording(driver):
    await driver.upload_recording(SILENCE)

    await driver.submit_stage()

    assert driver.attempt["receipt"]["hasRecording"]


async def test_review_links_to_recording(driver, review_first_answer):
    await driver.upload_recording(SILENCE)

    response = await driver.client.get((await review_first_answer(driver))["recordingUrl"])

    assert response.headers["content-type"] == "audio/mpeg"


@pytest.mark.usefixtures("vosk_recognizer")
async def test_free_answer_is_transcribed_before_submission(start_attempt, run_jobs, resources):
    driver = await start_attempt("ielts-1", "speaking")

    await driver.upload_recording(encode_wav(speak_text("I live in a small town.")))
    await run_jobs()

    async with resources.database.open_transaction() as session:
        stage = await session.get(MockStage, driver.stage["id"])
    assert "small town" in stage.recording_analysis.transcript


@pytest.mark.parametrize(
    ("code", "create_audio"),
    [
        ("invalid_audio", lambda: b"not audio"),
        ("audio_too_long", lambda: encode_wav(create_silence(181))),
    ],
)
async def test_invalid_recording_is_not_stored(driver, code, create_audio):
    response = await driver.upload_recording(create_audio())

    assert response.json()["code"] == code
    assert not (await driver.reload_attempt())["stage"]["hasRecording"]


@pytest.mark.parametrize(("delay_minutes", "expected"), [(4, 204), (6, 409)])
async def test_upload_is_accepted_only_within_grace_period(driver, delay_minutes, expected):
    with driver.travel_past_deadline(minutes=delay_minutes):
        assert (await driver.upload_recording(SILENCE)).status_code == expected


async def test_free_answer_is_unscored_without_transcription(
    start_attempt, override_adapters, review_first_answer
):
    override_adapters(recognizer=PocketSphinxRecognizer())
    driver = await start_attempt("ielts-1", "speaking")
    await driver.upload_recording(encode_wav(speak_text("I live in a small town.")))

    [assessment] = (await review_first_answer(driver))["assessments"]

    assert (assessment["flag"], assessment["score"]) == ("transcriptionUnavailable", None)
