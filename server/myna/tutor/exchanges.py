"""One exchange: the learner's message and the tutor's reply.

The reply is generated between two transactions. The second one stores both messages and counts
the usage, so a failure or a killed process leaves either the whole exchange or nothing.
"""

from collections.abc import Sequence
from typing import Annotated
from uuid import UUID, uuid5

from fastapi import Depends
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from myna.dependencies import ResourcesDep
from myna.errors import InvalidRequestError
from myna.languages import TargetLanguage
from myna.sync.models import Card
from myna.tutor import threads
from myna.tutor.audio import create_message_read
from myna.tutor.interface import TutorRequest
from myna.tutor.library import TutorDep, TutorLibraryDep
from myna.tutor.models import ChatMessage, ChatThread
from myna.tutor.schemas import TutorMessageCreate, TutorReplyRead, TutorUsageRead
from myna.tutor.usage import count_message, get_usage, require_remaining_message
from myna.users.models import User
from myna.users.service import lock_user

MAX_HISTORY_MESSAGE_COUNT = 11
MAX_HARD_WORD_COUNT = 5
# A card can hold a whole corrected message, which would fill the context of a language model.
MAX_HARD_WORD_LENGTH = 40


class ExchangeService:
    def __init__(self, resources: ResourcesDep, library: TutorLibraryDep, tutor: TutorDep) -> None:
        self._resources = resources
        self._library = library
        self._tutor = tutor

    async def create_exchange(self, user: User, body: TutorMessageCreate) -> TutorReplyRead:
        database = self._resources.database
        async with database.open_transaction() as session:
            thread = await threads.get_thread(session, user, body.thread_id)
            if message := await _find_stored_reply(session, body):
                return self._create_reply_read(thread, message, await get_usage(session, user))
            request = await self._load_request(session, user, thread, body)
            require_remaining_message(await get_usage(session, user))

        reply = await self._tutor.create_reply(request)

        async with database.open_transaction() as session:
            await lock_user(session, user)
            thread = await threads.get_thread(session, user, body.thread_id)
            # A concurrent retry may have stored its reply in the meantime.
            if message := await _find_stored_reply(session, body):
                return self._create_reply_read(thread, message, await get_usage(session, user))
            usage = await count_message(session, user)
            threads.add_learner_message(session, thread, body.id, body.text)
            message = threads.add_reply(session, thread, _derive_reply_id(body.id), reply)
            return self._create_reply_read(thread, message, usage)

    async def _load_request(
        self, session: AsyncSession, user: User, thread: ChatThread, body: TutorMessageCreate
    ) -> TutorRequest:
        context = await threads.load_context(session, self._library, user, thread)
        latest_messages = await threads.list_messages(
            session, thread, thread.message_count, MAX_HISTORY_MESSAGE_COUNT
        )
        hard_words: Sequence[str] = []
        if self._tutor.uses_hard_words:
            hard_words = await _list_hard_words(session, user, context.target_language)
        return TutorRequest(
            context=context,
            text=body.text,
            is_spoken=body.is_spoken,
            reference=await self._library.get_reference(session, context.target_language),
            history=latest_messages[::-1],
            hard_words=hard_words,
        )

    def _create_reply_read(
        self, thread: ChatThread, message: ChatMessage, usage: TutorUsageRead
    ) -> TutorReplyRead:
        scenario = self._library.content.scenarios.get(thread.scenario_id or "")
        completed_goal_ids = thread.state.completed_goal_ids
        return TutorReplyRead(
            **dict(create_message_read(self._resources, message)),
            topic_id=thread.state.topic_id,
            completed_goal_ids=completed_goal_ids,
            is_scenario_complete=scenario is not None
            and all(goal.id in completed_goal_ids for goal in scenario.goals),
            usage=usage,
        )


ExchangeServiceDep = Annotated[ExchangeService, Depends()]


def _derive_reply_id(message_id: UUID) -> UUID:
    return uuid5(message_id, "reply")


async def _find_stored_reply(session: AsyncSession, body: TutorMessageCreate) -> ChatMessage | None:
    reply_id = _derive_reply_id(body.id)
    query = select(ChatMessage).where(
        ChatMessage.thread_id == body.thread_id, col(ChatMessage.id).in_([body.id, reply_id])
    )
    messages = {message.id: message for message in await session.exec(query)}
    if len(messages) == 1:
        raise InvalidRequestError(f"id={body.id} belongs to another message of the thread")
    return messages.get(reply_id)


async def _list_hard_words(
    session: AsyncSession, user: User, language: TargetLanguage
) -> Sequence[str]:
    query = select(Card.word).where(
        Card.user_id == user.id,
        Card.target_lang == language,
        Card.lapses > 0,
        func.length(Card.word) <= MAX_HARD_WORD_LENGTH,
    )
    query = query.order_by(col(Card.lapses).desc()).limit(MAX_HARD_WORD_COUNT)
    return (await session.exec(query)).all()
