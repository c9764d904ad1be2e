"""Synthesized MP3 clips, cached in media storage under a hash of their content."""

import hashlib
import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel

from myna.auth.sessions import open_account_transaction
from myna.content.fields import Voice
from myna.languages import TargetLanguage
from myna.media.recordings import store_recording
from myna.media.storage import get_recording_prefix
from myna.resources import Resources
from myna.speech.audio.codecs import MP3_BIT_RATE, encode_mp3
from myna.speech.audio.levels import compute_waveform_levels
from myna.speech.audio.pcm import create_silence, get_duration_seconds, join_samples
from myna.speech.schemas import SpeechClipRead
from myna.speech.synthesis.voices import Speed, select_engine, synthesize_speech

CLIPS_PREFIX = "clips"
CLIP_URL_LIFETIME = timedelta(days=7)
LINE_PAUSE_SECONDS = 0.4


@dataclass(frozen=True)
class SpokenLine:
    text: str
    voice: Voice = Voice.FEMALE


class Clip(BaseModel):
    path: str
    """The MP3 file in media storage."""
    duration_seconds: float
    levels: list[float]


def _render_clip(
    path: str, lines: Sequence[SpokenLine], language: TargetLanguage, speed: Speed
) -> tuple[Clip, bytes]:
    chunks = []
    for line in lines:
        chunks.append(synthesize_speech(line.text, language, line.voice, speed))
        chunks.append(create_silence(LINE_PAUSE_SECONDS))
    samples = join_samples(chunks[:-1])
    clip = Clip(
        path=path,
        duration_seconds=round(get_duration_seconds(samples), 2),
        levels=compute_waveform_levels(samples),
    )
    return clip, encode_mp3(samples)


def _hash_content(lines: Sequence[SpokenLine], language: TargetLanguage, speed: Speed) -> str:
    parameters = [language, speed, select_engine(language), MP3_BIT_RATE]
    content = json.dumps([parameters, [(line.text, line.voice) for line in lines]])
    return hashlib.sha256(content.encode()).hexdigest()


async def get_or_create_clip(
    resources: Resources,
    lines: Sequence[SpokenLine],
    language: TargetLanguage,
    speed: Speed = Speed.NORMAL,
    owner_id: UUID | None = None,
) -> Clip:
    """Return one clip of all `lines`.

    For text that may be private, pass `owner_id`: a new clip is deleted with their recordings.
    """
    storage = resources.media_storage
    content_hash = _hash_content(lines, language, speed)
    prefixes = [CLIPS_PREFIX, get_recording_prefix(owner_id)] if owner_id else [CLIPS_PREFIX]
    for prefix in prefixes:
        if metadata := await storage.read_file(f"{prefix}/{content_hash}.json"):
            return Clip.model_validate_json(metadata)
    stem = f"{prefixes[-1]}/{content_hash}"
    clip, mp3 = await resources.speech_pool.run_task(
        _render_clip, f"{stem}.mp3", lines, language, speed
    )
    # The metadata is written last, because its presence marks the clip as complete.
    files = [(clip.path, mp3), (f"{stem}.json", clip.model_dump_json().encode())]
    if owner_id:
        async with open_account_transaction(resources, owner_id):
            for path, data in files:
                await store_recording(resources, owner_id, path, data)
    else:
        for path, data in files:
            await storage.write_file(path, data)
    return clip


def create_clip_read(resources: Resources, clip: Clip) -> SpeechClipRead:
    return SpeechClipRead(
        audio_url=resources.media_storage.create_signed_url(clip.path, CLIP_URL_LIFETIME),
        duration_seconds=clip.duration_seconds,
        levels=clip.levels,
    )
