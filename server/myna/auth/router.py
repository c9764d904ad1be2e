from http import HTTPStatus

from fastapi import APIRouter
from limits import RateLimitItemPerHour

from myna.auth.codes import consume_code, store_code
from myna.auth.dependencies import ClientAddress, CurrentUser
from myna.auth.schemas import EmailSignIn, GoogleSignIn, SessionRead, SignInCodeCreate
from myna.auth.sessions import create_session
from myna.dependencies import AdaptersDep, ResourcesDep, SessionDep
from myna.users.models import User
from myna.users.schemas import MAX_DISPLAY_NAME_LENGTH
from myna.users.service import get_or_create_user

# Each verification fetches Google's certificates.
GOOGLE_SIGN_IN_LIMIT = RateLimitItemPerHour(300, namespace="google_sign_in")

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=HTTPStatus.NO_CONTENT)
async def send_sign_in_code(
    body: SignInCodeCreate,
    client_address: ClientAddress,
    resources: ResourcesDep,
    adapters: AdaptersDep,
) -> None:
    code = await adapters.code_generator.generate_code(
        resources.rate_limiter, body.email, client_address
    )
    await store_code(resources, body.email, code)
    await adapters.mailer.send_code(body.email, code, body.ui_language)


@router.post("/verify")
async def sign_in_with_code(
    body: EmailSignIn, session: SessionDep, resources: ResourcesDep
) -> SessionRead:
    await consume_code(resources, body.email, body.code)
    user = await get_or_create_user(session, User(email=body.email, ui_language=body.ui_language))
    return create_session(resources, user)


@router.post("/google")
async def sign_in_with_google(
    body: GoogleSignIn,
    client_address: ClientAddress,
    session: SessionDep,
    resources: ResourcesDep,
    adapters: AdaptersDep,
) -> SessionRead:
    await resources.rate_limiter.count_request_if_available(GOOGLE_SIGN_IN_LIMIT, client_address)
    identity = await adapters.google_verifier.verify_id_token(body.id_token)
    new_user = User(
        email=identity.email,
        display_name=identity.given_name[:MAX_DISPLAY_NAME_LENGTH] or None,
        ui_language=body.ui_language,
    )
    return create_session(resources, await get_or_create_user(session, new_user))


@router.post("/renew")
async def renew_session(user: CurrentUser, resources: ResourcesDep) -> SessionRead:
    return create_session(resources, user)
