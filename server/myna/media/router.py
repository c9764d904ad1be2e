from fastapi import APIRouter, Response

from myna.dependencies import ResourcesDep
from myna.errors import UnauthorizedError
from myna.media.responses import RangeHeader, create_media_response

router = APIRouter(tags=["media"])


# Clients receive complete URLs from other endpoints, so this one needs no generated function.
@router.get("/media/{path:path}", include_in_schema=False)
async def get_media_file(
    path: str,
    resources: ResourcesDep,
    token: str = "",
    range_header: RangeHeader = "",
) -> Response:
    if resources.token_signer.verify_token("media", token) != path:
        raise UnauthorizedError("media token was signed for another path")
    return await create_media_response(resources, path, range_header)
