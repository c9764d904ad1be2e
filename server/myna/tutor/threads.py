"""Threads and their stored messages."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.billing.service import require_premium_access
from myna.content.dialogues import Detail
from myna.enrollments.models import Enrollment
from myna.enrollments.service import get_active_enrollment, get_enrollment
from myna.errors import InvalidRequestError, NotFoundError
from myna.tutor.interface import TutorContext, TutorReply
from myna.tutor.library import TutorLibrary
from myna.tutor.models import ChatMessage, ChatThread
from myna.tutor.rules.reply_builder import create_untranslated_text
from myna.tutor.schemas import ChatRole, ChatThreadCreate, TutorTopicSwitch
from myna.tutor.state import DialogueState
from myna.users.models import User
from myna.users.service import lock_user


async def get_thread(session: AsyncSession, user: User, thread_id: UUID) -> ChatThread:
    thread = await session.get(ChatThread, thread_id)
    if thread is None or thread.user_id != user.id:
        raise NotFoundError(f"no thread with thread_id={thread_id}")
    return thread


async def create_thread(
    session: AsyncSession, library: TutorLibrary, user: User, body: ChatThreadCreate
) -> ChatThread:
    enrollment = await _select_enrollment(session, user, body.enrollment_id)
    state = DialogueState()
    if name_parts := (user.display_name or "").split():
        state.details[Detail.NAME] = create_untranslated_text(name_parts[0])
    thread = ChatThread(
        user_id=user.id, enrollment_id=enrollment.id, scenario_id=body.scenario_id, state=state
    )
    context = await load_context(session, library, user, thread)
    # Each new conversation starts with another topic.
    count_query = select(func.count()).where(*_create_conversation_filter(enrollment))
    topics = list(library.content.topics.values())
    topic = topics[(await session.exec(count_query)).one() % len(topics)]
    session.add(thread)
    await session.flush()
    add_reply(session, thread, uuid4(), library.rule_based_tutor.create_opening(context, topic))
    return thread


async def open_current_thread(
    session: AsyncSession, library: TutorLibrary, user: User, enrollment_id: UUID | None
) -> ChatThread:
    await lock_user(session, user)
    enrollment = await _select_enrollment(session, user, enrollment_id)
    query = select(ChatThread).where(*_create_conversation_filter(enrollment))
    threads = await session.exec(query.order_by(col(ChatThread.created_at).desc()).limit(1))
    body = ChatThreadCreate(enrollment_id=enrollment.id)
    return threads.first() or await create_thread(session, library, user, body)


async def switch_topic(
    session: AsyncSession,
    library: TutorLibrary,
    user: User,
    thread_id: UUID,
    body: TutorTopicSwitch,
) -> ChatMessage:
    await lock_user(session, user)
    thread = await get_thread(session, user, thread_id)
    if thread.scenario_id:
        raise InvalidRequestError(f"thread_id={thread_id} is a scenario and has no topic")
    if message := await session.get(ChatMessage, (thread.id, body.id)):
        return message
    context = await load_context(session, library, user, thread)
    reply = library.rule_based_tutor.create_opening(context, library.get_topic(body.topic_id))
    return add_reply(session, thread, body.id, reply)


async def load_context(
    session: AsyncSession, library: TutorLibrary, user: User, thread: ChatThread
) -> TutorContext:
    """Raises PremiumRequiredError for a free user's scenario."""
    if thread.scenario_id:
        await require_premium_access(session, user)
    enrollment = await session.get_one(Enrollment, thread.enrollment_id)
    return TutorContext(
        target_language=enrollment.target_lang,
        interface_language=user.ui_language,
        level=enrollment.level,
        goal=enrollment.goal,
        scenario=library.get_scenario(thread.scenario_id) if thread.scenario_id else None,
        state=thread.state,
    )


async def list_messages(
    session: AsyncSession, thread: ChatThread, before_position: int, limit: int
) -> Sequence[ChatMessage]:
    """Return the newest first."""
    query = select(ChatMessage).where(
        ChatMessage.thread_id == thread.id, ChatMessage.position < before_position
    )
    return (await session.exec(query.order_by(col(ChatMessage.position).desc()).limit(limit))).all()


def add_learner_message(
    session: AsyncSession, thread: ChatThread, message_id: UUID, text: str
) -> None:
    position = _reserve_position(thread)
    session.add(
        ChatMessage(
            thread_id=thread.id, id=message_id, position=position, role=ChatRole.USER, text=text
        )
    )


def add_reply(
    session: AsyncSession, thread: ChatThread, message_id: UUID, reply: TutorReply
) -> ChatMessage:
    message = ChatMessage(
        thread_id=thread.id,
        id=message_id,
        position=_reserve_position(thread),
        role=ChatRole.TUTOR,
        text=reply.text,
        translation=reply.translation,
        note=reply.note,
        correction=reply.correction,
        suggestions=reply.suggestions,
    )
    thread.state = reply.state.merge_progress(thread.state)
    session.add(message)
    return message


def _reserve_position(thread: ChatThread) -> int:
    """`thread` must be new, or have been read after `lock_user`."""
    thread.message_count += 1
    return thread.message_count - 1


def _create_conversation_filter(enrollment: Enrollment) -> list[ColumnElement[bool]]:
    return [col(ChatThread.enrollment_id) == enrollment.id, col(ChatThread.scenario_id).is_(None)]


async def _select_enrollment(
    session: AsyncSession, user: User, enrollment_id: UUID | None
) -> Enrollment:
    if enrollment_id:
        return await get_enrollment(session, user, enrollment_id)
    return await get_active_enrollment(session, user)
