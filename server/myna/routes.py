"""Every router of the API, and every WebSocket message published in the OpenAPI document."""

from pydantic import BaseModel

from myna.auth.router import router as auth_router
from myna.billing.router import router as billing_router
from myna.enrollments.router import router as enrollments_router
from myna.health.router import router as health_router
from myna.media.router import router as media_router
from myna.sockets import AuthenticateMessage
from myna.speech.router import router as speech_router
from myna.speech.streaming.messages import SpeechClientMessage, SpeechServerMessage
from myna.users.router import router as users_router

ROUTERS = [
    health_router,
    auth_router,
    users_router,
    enrollments_router,
    billing_router,
    media_router,
    speech_router,
]
CLIENT_MESSAGES: list[type[BaseModel]] = [AuthenticateMessage, SpeechClientMessage]
SERVER_MESSAGES: list[type[BaseModel]] = [SpeechServerMessage]
