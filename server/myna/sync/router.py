from fastapi import APIRouter, WebSocket

from myna.auth.dependencies import CurrentUser
from myna.courses.promotion import promote_enrollments
from myna.dependencies import ResourcesDep, SessionDep
from myna.errors import InvalidRequestError
from myna.sockets import accept_user, receive_frame, run_until_first_ends, send_message
from myna.sync import service
from myna.sync.limits import MAX_BODY_SIZE_BYTES, NOTICE_SOCKET_LIMIT, SYNC_RATE_LIMIT
from myna.sync.schemas import ChangeNotice, SyncPage, SyncRequest
from myna.users.notices import get_notice_channel, notify_devices_after_commit, parse_cursor

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("", max_body_size=MAX_BODY_SIZE_BYTES)
async def exchange_records(
    body: SyncRequest, user: CurrentUser, session: SessionDep, resources: ResourcesDep
) -> SyncPage:
    """Stores the device's changes and returns the next page of changes after its cursor.

    An upload that exceeds the account's storage quota is refused whole.
    """
    await resources.rate_limiter.count_request_if_available(SYNC_RATE_LIMIT, user.id)
    if body.records:
        await promote_enrollments(session, user, body.records)
        latest_cursor = await service.push_records(session, user, body.records)
        notify_devices_after_commit(session, resources, user.id, latest_cursor)
    return await service.pull_records(session, user, body.cursor, body.limit)


@router.websocket("/notices")
async def stream_notices(websocket: WebSocket, resources: ResourcesDep) -> None:
    user = await accept_user(websocket, resources)

    async def forward_notices() -> None:
        async with resources.redis.pubsub() as subscription:
            await subscription.subscribe(get_notice_channel(user.id))
            # The first event confirms the subscription. Its notice covers earlier changes.
            async for event in subscription.listen():
                await send_message(websocket, ChangeNotice(latest_cursor=parse_cursor(event)))

    async def reject_messages() -> None:
        await receive_frame(websocket)
        raise InvalidRequestError("no message is expected after authentication")

    with resources.concurrency_limiter.acquire_permit(NOTICE_SOCKET_LIMIT, user.id):
        await run_until_first_ends(forward_notices(), reject_messages())
