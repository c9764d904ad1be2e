from typing import Annotated

from fastapi import APIRouter, File, WebSocket

from myna.auth.dependencies import CurrentUser
from myna.dependencies import ResourcesDep
from myna.sockets import accept_user
from myna.speech.limits import MAX_RECORDING_SIZE_BYTES, SYNTHESIS_RATE_LIMIT
from myna.speech.schemas import (
    SpeechAttemptCreate,
    SpeechAttemptRead,
    SpeechClipCreate,
    SpeechClipRead,
    TranscriptionCreate,
    TranscriptionRead,
    WordHelpRead,
    WordHelpRequest,
)
from myna.speech.service import SpeechServiceDep
from myna.speech.streaming.connection import SpeechConnection
from myna.speech.synthesis.clips import SpokenLine, create_clip_read, get_or_create_clip
from myna.speech.word_help import create_word_help

router = APIRouter(prefix="/speech", tags=["speech"])


@router.post("/score", max_body_size=MAX_RECORDING_SIZE_BYTES)
async def score_speech(
    form: Annotated[SpeechAttemptCreate, File()], user: CurrentUser, speech: SpeechServiceDep
) -> SpeechAttemptRead:
    return await speech.score_upload(user, form)


@router.post("/transcriptions", max_body_size=MAX_RECORDING_SIZE_BYTES)
async def create_transcription(
    form: Annotated[TranscriptionCreate, File()], user: CurrentUser, speech: SpeechServiceDep
) -> TranscriptionRead:
    return TranscriptionRead.model_validate(await speech.transcribe_upload(user, form))


@router.post("/clips")
async def create_speech_clip(
    body: SpeechClipCreate, user: CurrentUser, resources: ResourcesDep
) -> SpeechClipRead:
    await resources.rate_limiter.count_request(SYNTHESIS_RATE_LIMIT, user.id)
    lines = [SpokenLine(body.text, body.voice)]
    clip = await get_or_create_clip(resources, lines, body.target_lang, body.speed, user.id)
    return create_clip_read(resources, clip)


# POST keeps the word out of URLs, which proxies log.
@router.post("/word-help")
async def get_word_help(
    body: WordHelpRequest, user: CurrentUser, resources: ResourcesDep
) -> WordHelpRead:
    await resources.rate_limiter.count_request(SYNTHESIS_RATE_LIMIT, user.id)
    return await resources.speech_pool.run_task(
        create_word_help, resources.settings.content_directory, body.word, body.target_lang
    )


@router.websocket("/stream")
async def stream_speech(
    websocket: WebSocket, resources: ResourcesDep, speech: SpeechServiceDep
) -> None:
    user = await accept_user(websocket, resources)
    await SpeechConnection(websocket, user, speech).serve_utterances()
