from datetime import timedelta

from myna.clock import get_current_time
from myna.jobs import JobContext, get_job_resources
from myna.media.storage import RECORDINGS_PREFIX

RECORDING_RETENTION = timedelta(days=30)


async def delete_old_recordings(ctx: JobContext) -> None:
    await get_job_resources(ctx).media_storage.delete_files(
        RECORDINGS_PREFIX, modified_before=get_current_time() - RECORDING_RETENTION
    )
