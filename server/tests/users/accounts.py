from pathlib import Path

from myna.media.storage import get_recording_prefix
from myna.users.models import User
from tests.speech.recordings import SENTENCE, encode_wav, post_recording, speak_text


async def upload_recording(learner):
    audio = encode_wav(speak_text(SENTENCE))
    return await post_recording(learner, "/speech/score", audio, refText=SENTENCE)


def list_recordings(resources, learner):
    directory = Path(resources.settings.media_location) / get_recording_prefix(learner.user.id)
    return [path for path in directory.rglob("*") if path.is_file()]


async def is_purged(resources, learner):
    async with resources.database.open_transaction() as session:
        return await session.get(User, learner.user.id) is None
