"""Recordings, voice clips and packs, in a directory or an S3-compatible bucket."""

from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from obstore.store import LocalStore, from_url

from myna.tokens import TokenSigner

RECORDINGS_PREFIX = "recordings"
DEFAULT_URL_LIFETIME = timedelta(hours=1)
# The default of three minutes outlasts the request of the app.
RETRY_TIMEOUT = timedelta(seconds=5)


def get_recording_prefix(user_id: UUID) -> str:
    """Return the prefix of a user's recordings. Retention and account deletion rely on it."""
    return f"{RECORDINGS_PREFIX}/{user_id}"


class MediaStorage:
    def __init__(self, location: str, token_signer: TokenSigner) -> None:
        self._store = (
            from_url(location, retry_config={"retry_timeout": RETRY_TIMEOUT})
            if "://" in location
            else LocalStore(Path(location), mkdir=True)
        )
        self._token_signer = token_signer

    async def write_file(self, path: str, data: bytes) -> None:
        await self._store.put_async(path, data)

    async def read_file(self, path: str) -> bytes | None:
        try:
            result = await self._store.get_async(path)
        except FileNotFoundError:
            return None
        return bytes(await result.bytes_async())

    async def delete_files(self, prefix: str, modified_before: datetime | None = None) -> None:
        async for batch in self._store.list(prefix):
            await self._store.delete_async(
                [
                    metadata["path"]
                    for metadata in batch
                    if modified_before is None or metadata["last_modified"] < modified_before
                ]
            )

    def create_signed_url(self, path: str, lifetime: timedelta = DEFAULT_URL_LIFETIME) -> str:
        """Return a URL, relative to the API, for audio players, which send no bearer token."""
        return f"/media/{path}?token={self._token_signer.create_token('media', path, lifetime)}"
