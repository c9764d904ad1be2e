import re
from http import HTTPStatus
from pathlib import PurePosixPath
from typing import Annotated

from fastapi import Header, Response

from myna.errors import ApiError, NotFoundError
from myna.resources import Resources

MEDIA_TYPES = {
    ".json": "application/json",
    ".m4a": "audio/mp4",
    ".mp3": "audio/mpeg",
    ".ogg": "audio/ogg",
    ".wav": "audio/wav",
    ".webm": "audio/webm",
}
SINGLE_RANGE_PATTERN = re.compile(r"bytes=(?:(\d{1,15})-(\d{0,15})|-(\d{1,15}))")


RangeHeader = Annotated[str, Header(alias="Range")]


class RangeNotSatisfiableError(ApiError):
    status_code = HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE
    code = "range_not_satisfiable"


def _parse_range(header: str, size_bytes: int) -> slice | None:
    """Return None for anything but a single byte range, which RFC 9110 lets a server ignore."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first_index, last_index, suffix_length = match.groups()
    start = int(first_index) if first_index else max(0, size_bytes - int(suffix_length))
    stop = min(int(last_index) + 1, size_bytes) if last_index else size_bytes
    if start >= stop:
        raise RangeNotSatisfiableError(f"range={header} is outside size_bytes={size_bytes}")
    return slice(start, stop)


async def create_media_response(resources: Resources, path: str, range_header: str) -> Response:
    data = await resources.media_storage.read_file(path)
    if data is None:
        raise NotFoundError(f"no media file at path={path}")

    media_type = MEDIA_TYPES.get(PurePosixPath(path).suffix, "application/octet-stream")
    headers = {"Accept-Ranges": "bytes", "Cache-Control": "private, max-age=3600"}
    byte_range = _parse_range(range_header, len(data))
    if byte_range is None:
        return Response(data, HTTPStatus.OK, headers, media_type)
    headers["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{len(data)}"
    return Response(data[byte_range], HTTPStatus.PARTIAL_CONTENT, headers, media_type)
