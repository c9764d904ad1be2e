import json
from contextlib import AsyncExitStack
from unittest.mock import Mock
from uuid import uuid4

import numpy as np
import pytest
import vosk
from websockets.exceptions import ConnectionClosed

from myna.speech.audio.pcm import create_silence, split_samples
from myna.speech.limits import LIVE_UTTERANCE_LIMIT
from myna.speech.recognition.vosk_recognizer import VoskRecognizer
from myna.speech.scoring.scorer import PASS_SCORE
from myna.speech.streaming import connection
from tests.speech.recordings import OTHER_SENTENCE, SENTENCE, speak_text

SENTENCE_SAMPLES = speak_text(SENTENCE)


@pytest.fixture
async def socket(learner):
    async with learner.open_socket("/speech/stream") as socket:
        yield socket


async def start_utterance(socket, **fields):
    message = {
        "type": "startScoring",
        "utteranceId": str(uuid4()),
        "targetLang": "en",
        "sampleRate": 16_000,
        "refText": SENTENCE,
    }
    await socket.send(json.dumps(message | fields))
    return message["utteranceId"]


async def exchange_frame(socket, frame):
    await socket.send(frame)
    return json.loads(await socket.recv())


async def wait_for_message(socket, message_type):
    async for frame in socket:
        if json.loads(frame)["type"] == message_type:
            return


async def send_samples(socket, samples):
    return [await exchange_frame(socket, chunk.tobytes()) for chunk in split_samples(samples, 0.2)]


async def finish_utterance(socket, samples=SENTENCE_SAMPLES):
    await send_samples(socket, samples)
    return await exchange_frame(socket, '{"type": "finish"}')


async def test_words_are_marked_while_they_are_spoken(socket):
    await start_utterance(socket)

    replies = await send_samples(socket, SENTENCE_SAMPLES)

    counts = [sum(word["isSpoken"] for word in reply["words"]) for reply in replies]
    assert 0 == counts[0] < counts[len(counts) // 2] < counts[-1] == len(SENTENCE.split())


async def test_finished_utterance_is_stored_under_its_id(socket, list_attempts):
    utterance_id = await start_utterance(socket)

    reply = await finish_utterance(socket)

    [attempt] = await list_attempts()
    assert (str(attempt.id), attempt.score) == (utterance_id, reply["attempt"]["score"])


async def test_audio_at_the_client_sample_rate_passes(socket):
    await start_utterance(socket, sampleRate=48_000)

    reply = await finish_utterance(socket, np.repeat(SENTENCE_SAMPLES, 3))

    assert reply["attempt"]["score"] >= PASS_SCORE


async def test_transcript_grows_while_the_learner_speaks(socket):
    await start_utterance(socket, type="startTranscription", expectedPhrases=[SENTENCE])

    replies = await send_samples(socket, SENTENCE_SAMPLES)
    final_reply = await finish_utterance(socket, create_silence(0))

    assert "like a cup" in replies[len(replies) * 2 // 3]["transcript"]
    assert final_reply["transcript"] == SENTENCE


@pytest.mark.parametrize("frames", [['{"type": "cancel"}'], []], ids=["cancel", "restart"])
async def test_abandoned_utterance_is_not_stored(socket, list_attempts, frames):
    await start_utterance(socket, refText=OTHER_SENTENCE)
    await send_samples(socket, speak_text("The train"))
    for frame in frames:
        await socket.send(frame)

    await start_utterance(socket)
    await finish_utterance(socket)

    assert [attempt.ref_text for attempt in await list_attempts()] == [SENTENCE]


async def test_silence_is_reported(socket):
    await start_utterance(socket)

    reply = await finish_utterance(socket, create_silence(1))

    assert reply["error"]["code"] == "no_speech_detected"


@pytest.mark.parametrize(
    ("frame", "code"),
    [(b"odd", "invalid_audio"), (create_silence(61).tobytes(), "audio_too_long")],
    ids=["odd size", "too long"],
)
async def test_bad_frame_ends_the_utterance(socket, frame, code):
    await start_utterance(socket)

    assert (await exchange_frame(socket, frame))["error"]["code"] == code


async def test_frames_of_a_failed_utterance_are_ignored(socket):
    await start_utterance(socket, refText="?!")
    await socket.send(bytes(3200))
    await exchange_frame(socket, '{"type": "finish"}')

    utterance_id = await start_utterance(socket)

    assert (await finish_utterance(socket))["attempt"]["id"] == utterance_id


@pytest.mark.usefixtures("saturated_pool")
async def test_full_pool_refuses_the_utterance(socket):
    await start_utterance(socket)

    assert json.loads(await socket.recv())["error"]["code"] == "speech_busy"


async def test_live_utterance_over_the_limit_of_one_user_is_refused(learner):
    replies = []
    async with AsyncExitStack() as stack:
        for _ in range(LIVE_UTTERANCE_LIMIT.amount + 1):
            socket = await stack.enter_async_context(learner.open_socket("/speech/stream"))
            await start_utterance(socket)
            replies.append(await exchange_frame(socket, bytes(3200)))

    error_codes = [reply["error"]["code"] for reply in replies if reply["type"] == "error"]
    assert error_codes == ["rate_limit_exceeded"]


@pytest.mark.usefixtures("vosk_recognizer")
@pytest.mark.parametrize("last_message_type", ["cancel", "finish"], ids=["canceled", "silent"])
async def test_decoder_of_a_failed_transcription_is_reused(
    learner, settings, override_adapters, monkeypatch, last_message_type
):
    override_adapters(recognizer=VoskRecognizer(settings.speech_model_directory))
    create_decoder = Mock(wraps=vosk.KaldiRecognizer)
    monkeypatch.setattr(vosk, "KaldiRecognizer", create_decoder)

    async with learner.open_socket("/speech/stream") as socket:
        await start_utterance(socket, type="startTranscription")
        await socket.send(json.dumps({"type": last_message_type}))
        await start_utterance(socket, type="startTranscription")
        await socket.send(bytes(3200))
        await wait_for_message(socket, "partialTranscript")

    assert create_decoder.call_count == 1


async def test_stalled_utterance_times_out(socket, monkeypatch):
    monkeypatch.setattr(connection, "FRAME_TIMEOUT_SECONDS", 0.01)

    await start_utterance(socket)

    assert json.loads(await socket.recv())["error"]["code"] == "utterance_timeout"


@pytest.mark.parametrize("frame", ["{", '{"type": "unknown"}', '{"type": "startScoring"}'])
async def test_malformed_message_closes_the_socket(socket, frame):
    await start_utterance(socket)

    with pytest.raises(ConnectionClosed):
        await exchange_frame(socket, frame)

    assert (socket.close_code, socket.close_reason) == (4422, "invalid_request")
