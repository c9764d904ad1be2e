"""Every router of the API, and every WebSocket message published in the OpenAPI document."""

from pydantic import BaseModel

from myna.auth.router import router as auth_router
from myna.billing.router import router as billing_router
from myna.courses.router import router as courses_router
from myna.drills.router import router as drills_router
from myna.enrollments.router import router as enrollments_router
from myna.exams.router import router as exams_router
from myna.game.messages import GameClientMessage, GameServerMessage, JoinGameMessage
from myna.game.router import router as game_router
from myna.health.router import router as health_router
from myna.media.router import router as media_router
from myna.pages.router import router as pages_router
from myna.placement.router import router as placement_router
from myna.sockets import AuthenticateMessage
from myna.speech.router import router as speech_router
from myna.speech.streaming.messages import SpeechClientMessage, SpeechServerMessage
from myna.sync.router import router as sync_router
from myna.sync.schemas import ChangeNotice
from myna.tutor.router import router as tutor_router
from myna.users.router import router as users_router
from myna.vocabulary.router import router as vocabulary_router

ROUTERS = [
    health_router,
    auth_router,
    users_router,
    enrollments_router,
    billing_router,
    media_router,
    speech_router,
    courses_router,
    placement_router,
    sync_router,
    vocabulary_router,
    drills_router,
    tutor_router,
    exams_router,
    game_router,
    pages_router,
]
CLIENT_MESSAGES: list[type[BaseModel]] = [
    AuthenticateMessage,
    GameClientMessage,
    JoinGameMessage,
    SpeechClientMessage,
]
SERVER_MESSAGES: list[type[BaseModel]] = [ChangeNotice, GameServerMessage, SpeechServerMessage]
