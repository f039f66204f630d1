from sqlalchemy import delete, func, text
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.core.celery import HOURLY, run_periodically
from evenday.core.models import RateLimitCounter


@run_periodically(HOURLY)
async def purge_expired_rate_limits(database: AsyncSession) -> None:
    await database.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < func.now()))


@run_periodically(HOURLY)
async def purge_consumed_messages(database: AsyncSession) -> None:
    """Celery's PostgreSQL transport marks a consumed message as invisible and never deletes it."""
    if await database.scalar(func.to_regclass("kombu_message")) is not None:
        await database.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
