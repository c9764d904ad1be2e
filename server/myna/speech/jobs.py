from sqlmodel import col, delete, func, select

from myna.jobs import JobContext, get_job_resources
from myna.speech.models import SpeechAttempt

# Ten years of ten attempts a day are 36,500.
MAX_ATTEMPTS_PER_USER = 200_000


async def delete_excess_attempts(ctx: JobContext) -> None:
    """Keep the newest MAX_ATTEMPTS_PER_USER attempts of each user."""
    user_id_column = col(SpeechAttempt.user_id)
    user_query = (
        select(user_id_column).group_by(user_id_column).having(func.count() > MAX_ATTEMPTS_PER_USER)
    )
    async with get_job_resources(ctx).database.open_transaction() as session:
        for user_id in await session.exec(user_query):
            excess_ids = (
                select(SpeechAttempt.id)
                .where(user_id_column == user_id)
                .order_by(col(SpeechAttempt.created_at).desc())
                .offset(MAX_ATTEMPTS_PER_USER)
            )
            await session.exec(
                delete(SpeechAttempt).where(
                    user_id_column == user_id, col(SpeechAttempt.id).in_(excess_ids)
                )
            )
