import asyncio
from http import HTTPStatus

from fastapi import APIRouter, WebSocket
from limits import RateLimitItemPerMinute

from myna.billing.dependencies import PremiumUser
from myna.billing.service import require_premium_access
from myna.content.game import get_game_levels
from myna.dependencies import ResourcesDep, SessionDep
from myna.errors import ApiError, InvalidRequestError, NotFoundError
from myna.game.connection import GameConnection
from myna.game.listener import PromptListener
from myna.game.messages import JoinGameMessage
from myna.game.schemas import GameLevelRead
from myna.game.service import list_levels
from myna.game.store import RunStore
from myna.game.track import draw_track
from myna.resources import Resources
from myna.sockets import accept_user, parse_message, receive_frame
from myna.speech.service import SpeechServiceDep
from myna.users.models import User

JOIN_RATE_LIMIT = RateLimitItemPerMinute(60, namespace="game_join")
JOIN_TIMEOUT_SECONDS = 10

router = APIRouter(prefix="/game", tags=["game"])


class GameLevelLockedError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "game_level_locked"


@router.get("/levels")
async def list_game_levels(
    user: PremiumUser, session: SessionDep, resources: ResourcesDep
) -> list[GameLevelRead]:
    return await list_levels(session, resources.settings.content_directory, user.id)


@router.websocket("/play")
async def play_game(
    websocket: WebSocket, resources: ResourcesDep, speech: SpeechServiceDep
) -> None:
    user = await accept_user(websocket, resources)
    message = await _receive_join_message(websocket)
    await resources.rate_limiter.count_request(JOIN_RATE_LIMIT, user.id)
    await _require_level_access(resources, user, message.level)
    level = get_game_levels(resources.settings.content_directory)[message.level]
    store = RunStore(resources.redis, user.id, message.run_id)
    game = await store.join_game(message.mode, draw_track(level), _get_public_name(user))
    listener = PromptListener(speech, user, game.track)
    await GameConnection(websocket, resources, store, listener, game).serve_player()


async def _receive_join_message(websocket: WebSocket) -> JoinGameMessage:
    try:
        async with asyncio.timeout(JOIN_TIMEOUT_SECONDS):
            return parse_message(await receive_frame(websocket), JoinGameMessage)
    except TimeoutError as error:
        raise InvalidRequestError(
            f"no join message within timeout_seconds={JOIN_TIMEOUT_SECONDS}"
        ) from error


async def _require_level_access(resources: Resources, user: User, number: int) -> None:
    async with resources.database.open_transaction() as session:
        await require_premium_access(session, user)
        levels = await list_levels(session, resources.settings.content_directory, user.id)
    if not 1 <= number <= len(levels):
        raise NotFoundError(f"level={number} does not exist")
    if not levels[number - 1].is_open:
        raise GameLevelLockedError(f"level={number} requires a star on level={number - 1}")


def _get_public_name(user: User) -> str | None:
    """Opponents never see an email address, even one that was typed as the display name."""
    return None if "@" in (user.display_name or "") else user.display_name
