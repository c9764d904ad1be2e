"""Scores and transcribes uploads on the speech pool, and stores attempts."""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import Depends, UploadFile
from sqlalchemy.dialects.postgresql import insert

from myna.auth.sessions import open_account_transaction
from myna.dependencies import AdaptersDep, ResourcesDep
from myna.languages import TargetLanguage
from myna.media.recordings import store_recording
from myna.media.storage import get_recording_prefix
from myna.resources import Resources
from myna.speech.audio.codecs import decode_audio, encode_mp3
from myna.speech.audio.levels import compute_waveform_levels
from myna.speech.audio.pcm import Samples, get_duration_seconds
from myna.speech.limits import LIVE_UTTERANCE_LIMIT, MAX_RECORDING_SECONDS, RECOGNITION_RATE_LIMIT
from myna.speech.models import SpeechAttempt
from myna.speech.recognition.recognizer import Recognizer
from myna.speech.schemas import (
    PronunciationScore,
    SpeechAttemptCreate,
    SpeechAttemptRead,
    TranscriptionCreate,
)
from myna.speech.scoring.scorer import score_samples
from myna.speech.transcription import Transcription, transcribe_samples
from myna.users.models import User


@dataclass(frozen=True)
class Recording:
    attempt_id: UUID
    language: TargetLanguage
    ref_text: str
    samples: Samples


class SpeechService:
    def __init__(self, resources: Resources, recognizer: Recognizer) -> None:
        self._resources = resources
        self.pool = resources.speech_pool
        self.recognizer = recognizer

    async def count_request(self, user: User) -> None:
        await self._resources.rate_limiter.count_request(RECOGNITION_RATE_LIMIT, user.id)

    @contextmanager
    def reserve_live_slot(self, user: User) -> Iterator[None]:
        """Reserve a slot of the pool for an utterance whose audio is still to arrive."""
        limiter = self._resources.concurrency_limiter
        with limiter.acquire_permit(LIVE_UTTERANCE_LIMIT, user.id), self.pool.reserve_slot():
            yield

    async def score_upload(self, user: User, form: SpeechAttemptCreate) -> SpeechAttemptRead:
        await self.count_request(user)
        with self.pool.reserve_slot():
            samples = await self._decode_upload(form.audio)
            compute_score = partial(
                score_samples, self.recognizer, samples, form.target_lang, form.ref_text
            )
            recording = Recording(form.id, form.target_lang, form.ref_text, samples)
            return await self.create_attempt(user, recording, compute_score)

    async def transcribe_upload(self, user: User, form: TranscriptionCreate) -> Transcription:
        await self.count_request(user)
        with self.pool.reserve_slot():
            samples = await self._decode_upload(form.audio)
            return await self.pool.run_in_reserved_slot(
                transcribe_samples,
                self.recognizer,
                samples,
                form.target_lang,
                form.expected_phrases,
            )

    async def create_attempt(
        self, user: User, recording: Recording, compute_score: Callable[[], PronunciationScore]
    ) -> SpeechAttemptRead:
        """Score and store `recording`. The caller holds a slot of the pool."""
        audio_path = f"{get_recording_prefix(user.id)}/attempts/{recording.attempt_id}.mp3"
        result, mp3 = await asyncio.gather(
            self.pool.run_in_reserved_slot(compute_score),
            # MP3 plays on every device, which a browser's WebM does not.
            self.pool.run_in_reserved_slot(encode_mp3, recording.samples),
        )
        attempt = SpeechAttempt(
            user_id=user.id,
            id=recording.attempt_id,
            target_lang=recording.language,
            ref_text=recording.ref_text,
            audio_path=audio_path,
            **dict(result),
        )
        values = {name: getattr(attempt, name) for name in SpeechAttempt.model_fields}
        async with open_account_transaction(self._resources, user.id) as session:
            await store_recording(self._resources, user.id, audio_path, mp3)
            await session.exec(
                insert(SpeechAttempt)
                .values(values)
                .on_conflict_do_update(index_elements=["user_id", "id"], set_=values)
            )
        return SpeechAttemptRead(
            id=attempt.id,
            audio_url=self._resources.media_storage.create_signed_url(audio_path),
            duration_seconds=round(get_duration_seconds(recording.samples), 2),
            levels=compute_waveform_levels(recording.samples),
            **dict(result),
        )

    async def _decode_upload(self, upload: UploadFile) -> Samples:
        data = await upload.read()
        return await self.pool.run_in_reserved_slot(decode_audio, data, MAX_RECORDING_SECONDS)


async def get_speech_service(resources: ResourcesDep, adapters: AdaptersDep) -> SpeechService:
    return SpeechService(resources, adapters.recognizer)


SpeechServiceDep = Annotated[SpeechService, Depends(get_speech_service)]
