from fastapi import APIRouter, WebSocket

from myna.auth.dependencies import CurrentUser
from myna.courses.promotion import promote_enrollments
from myna.dependencies import ResourcesDep, SessionDep
from myna.errors import InvalidRequestError
from myna.sockets import accept_user, receive_frame, run_until_first_ends, send_message
from myna.sync import service
from myna.sync.schemas import ChangeNotice, SyncPage, SyncRequest
from myna.users.notices import get_notice_channel, notify_devices_after_commit

MAX_BODY_SIZE_BYTES = 8 * 1024 * 1024

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("", max_body_size=MAX_BODY_SIZE_BYTES)
async def exchange_records(
    body: SyncRequest, user: CurrentUser, session: SessionDep, resources: ResourcesDep
) -> SyncPage:
    """Stores the device's changes and returns the next page of changes after its cursor."""
    if body.records:
        await promote_enrollments(session, user, body.records)
        await service.push_records(session, user, body.records)
        notify_devices_after_commit(session, resources, user.id)
    return await service.pull_records(session, user, body.cursor)


@router.websocket("/notices")
async def stream_notices(websocket: WebSocket, resources: ResourcesDep) -> None:
    user = await accept_user(websocket, resources)

    async def forward_notices() -> None:
        async with resources.redis.pubsub() as subscription:
            await subscription.subscribe(get_notice_channel(user.id))
            # The first event confirms the subscription. Its notice covers earlier changes.
            async for _ in subscription.listen():
                await send_message(websocket, ChangeNotice())

    async def reject_messages() -> None:
        await receive_frame(websocket)
        raise InvalidRequestError("no message is expected after authentication")

    await run_until_first_ends(forward_notices(), reject_messages())
