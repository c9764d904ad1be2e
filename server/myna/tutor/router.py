from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Response
from limits import RateLimitItemPerDay, RateLimitItemPerMinute

from myna.auth.dependencies import CurrentUser
from myna.billing.dependencies import PremiumUser
from myna.dependencies import ResourcesDep, SessionDep, TargetLanguageQuery
from myna.enrollments.service import find_enrollment
from myna.media.responses import RangeHeader, create_media_response
from myna.speech.synthesis.voices import Speed
from myna.tutor import threads
from myna.tutor.audio import AUDIO_PATH, create_message_read, get_or_create_message_clip
from myna.tutor.exchanges import ExchangeServiceDep
from myna.tutor.library import TutorLibraryDep
from myna.tutor.phrases import find_phrases
from myna.tutor.scenarios import create_scenario_list
from myna.tutor.schemas import (
    ChatMessagePage,
    ChatMessageRead,
    ChatThreadCreate,
    ChatThreadRead,
    ChatThreadSelection,
    PhraseSearch,
    PhraseSearchResult,
    ScenarioRead,
    TutorMessageCreate,
    TutorReplyRead,
    TutorTopicRead,
    TutorTopicSwitch,
    TutorUsageRead,
)
from myna.tutor.usage import get_usage
from myna.users.models import User

TUTOR_RATE_LIMIT = RateLimitItemPerMinute(120, namespace="tutor")
# Opening messages are stored but cost nothing, so the free tier's limit does not bound them.
OPENING_RATE_LIMIT = RateLimitItemPerDay(1000, namespace="tutor_opening")
MAX_POSITION = 2**31 - 1

router = APIRouter(tags=["tutor"])


async def get_rate_limited_user(user: CurrentUser, resources: ResourcesDep) -> User:
    await resources.rate_limiter.count_request(TUTOR_RATE_LIMIT, user.id)
    return user


RateLimitedUser = Annotated[User, Depends(get_rate_limited_user)]


async def count_opening(user: RateLimitedUser, resources: ResourcesDep) -> None:
    await resources.rate_limiter.count_request(OPENING_RATE_LIMIT, user.id)


ThreadId = Annotated[UUID, Path(alias="threadId")]


@router.post("/tutor/threads", dependencies=[Depends(count_opening)])
async def create_tutor_thread(
    user: RateLimitedUser,
    session: SessionDep,
    library: TutorLibraryDep,
    body: ChatThreadCreate | None = None,
) -> ChatThreadRead:
    """Starts a free conversation or a scenario. The opening message costs nothing."""
    thread = await threads.create_thread(session, library, user, body or ChatThreadCreate())
    return ChatThreadRead.model_validate(thread)


@router.post("/tutor/threads/current")
async def open_current_tutor_thread(
    body: ChatThreadSelection, user: CurrentUser, session: SessionDep, library: TutorLibraryDep
) -> ChatThreadRead:
    """Returns the enrollment's newest free conversation, and starts one when there is none."""
    thread = await threads.open_current_thread(session, library, user, body.enrollment_id)
    return ChatThreadRead.model_validate(thread)


@router.get("/tutor/threads/{threadId}")
async def get_tutor_thread(
    thread_id: ThreadId, user: CurrentUser, session: SessionDep
) -> ChatThreadRead:
    return ChatThreadRead.model_validate(await threads.get_thread(session, user, thread_id))


@router.get("/tutor/threads/{threadId}/messages")
async def list_tutor_messages(
    thread_id: ThreadId,
    user: CurrentUser,
    session: SessionDep,
    resources: ResourcesDep,
    before: Annotated[int, Query(ge=0, le=MAX_POSITION)] = MAX_POSITION,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> ChatMessagePage:
    thread = await threads.get_thread(session, user, thread_id)
    messages = await threads.list_messages(session, thread, before, limit)
    oldest_position = messages[-1].position if messages else 0
    return ChatMessagePage(
        messages=[create_message_read(resources, message) for message in messages],
        next_cursor=oldest_position or None,
    )


@router.post("/tutor/threads/{threadId}/topic", dependencies=[Depends(count_opening)])
async def switch_tutor_topic(
    thread_id: ThreadId,
    body: TutorTopicSwitch,
    user: RateLimitedUser,
    session: SessionDep,
    resources: ResourcesDep,
    library: TutorLibraryDep,
) -> ChatMessageRead:
    """Adds a tutor message that opens the topic. It costs nothing."""
    message = await threads.switch_topic(session, library, user, thread_id, body)
    return create_message_read(resources, message)


@router.post("/tutor/messages")
async def create_tutor_message(
    body: TutorMessageCreate, user: RateLimitedUser, exchanges: ExchangeServiceDep
) -> TutorReplyRead:
    return await exchanges.create_exchange(user, body)


# Audio players send no bearer token, and clients receive this URL complete.
@router.get(AUDIO_PATH, include_in_schema=False)
async def get_tutor_audio(
    thread_id: UUID,
    message_id: UUID,
    resources: ResourcesDep,
    token: str = "",
    speed: Speed = Speed.NORMAL,
    range_header: RangeHeader = "",
) -> Response:
    path = await get_or_create_message_clip(resources, thread_id, message_id, token, speed)
    return await create_media_response(resources, path, range_header)


@router.get("/tutor/usage")
async def get_tutor_usage(user: CurrentUser, session: SessionDep) -> TutorUsageRead:
    return await get_usage(session, user)


@router.get("/tutor/topics")
async def list_tutor_topics(user: CurrentUser, library: TutorLibraryDep) -> list[TutorTopicRead]:
    return [TutorTopicRead.model_validate(topic) for topic in library.content.topics.values()]


# POST keeps the learner's text out of URLs, which proxies log.
@router.post("/tutor/phrases")
async def search_phrases(
    body: PhraseSearch, user: RateLimitedUser, resources: ResourcesDep, library: TutorLibraryDep
) -> PhraseSearchResult:
    """Answers "How do I say…". It costs nothing."""
    return await find_phrases(resources, library, body, user.ui_language)


@router.get("/scenarios")
async def list_scenarios(
    target_lang: TargetLanguageQuery,
    user: PremiumUser,
    session: SessionDep,
    library: TutorLibraryDep,
) -> list[ScenarioRead]:
    """Lists the scenarios for the learner's goal first, and each group by level."""
    enrollment = await find_enrollment(session, user, target_lang)
    goal = enrollment.goal if enrollment else None
    scenarios = library.content.scenarios.values()
    return create_scenario_list(scenarios, target_lang, user.ui_language, goal)
