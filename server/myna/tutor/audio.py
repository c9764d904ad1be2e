"""The voice of a tutor message, synthesized when its URL is first fetched."""

from uuid import UUID

from sqlmodel import col, select

from myna.enrollments.models import Enrollment
from myna.errors import NotFoundError, UnauthorizedError
from myna.resources import Resources
from myna.speech.synthesis.clips import CLIP_URL_LIFETIME, SpokenLine, get_or_create_clip
from myna.speech.synthesis.voices import Speed
from myna.tutor.models import ChatMessage, ChatThread
from myna.tutor.schemas import ChatMessageRead, ChatRole
from myna.users.models import User

AUDIO_PATH = "/tutor/audio/{thread_id}/{message_id}.mp3"


def create_message_read(resources: Resources, message: ChatMessage) -> ChatMessageRead:
    audio_url = _create_audio_url(resources, message) if message.role == ChatRole.TUTOR else None
    return ChatMessageRead(
        **message.model_dump(),
        audio_url=audio_url,
        slow_audio_url=audio_url and f"{audio_url}&speed={Speed.SLOW}",
    )


def _create_audio_url(resources: Resources, message: ChatMessage) -> str:
    path = AUDIO_PATH.format(thread_id=message.thread_id, message_id=message.id)
    return f"{path}?token={resources.token_signer.create_token('media', path, CLIP_URL_LIFETIME)}"


async def get_or_create_message_clip(
    resources: Resources, thread_id: UUID, message_id: UUID, token: str, speed: Speed
) -> str:
    """Return the clip's path in media storage."""
    path = AUDIO_PATH.format(thread_id=thread_id, message_id=message_id)
    if resources.token_signer.verify_token("media", token) != path:
        raise UnauthorizedError("media token was signed for another message")
    query = (
        select(ChatMessage.text, Enrollment)
        .select_from(ChatMessage)
        .join(ChatThread)
        .join(Enrollment)
        .join(User, col(User.id) == ChatThread.user_id)
        .where(ChatMessage.thread_id == thread_id, ChatMessage.id == message_id)
        .where(col(User.deleted_at).is_(None))
    )
    async with resources.database.open_transaction() as session:
        row = (await session.exec(query)).first()
    if row is None:
        raise NotFoundError(f"no message with message_id={message_id}")
    text, enrollment = row
    clip = await get_or_create_clip(
        resources, [SpokenLine(text)], enrollment.target_lang, speed, enrollment.user_id
    )
    return clip.path
