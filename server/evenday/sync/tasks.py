from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.core.celery import HOURLY, run_periodically
from evenday.sync.models import AppliedWrite

WRITE_ID_RETENTION = timedelta(days=90)


@run_periodically(HOURLY)
async def purge_applied_writes(database: AsyncSession) -> None:
    await database.execute(
        delete(AppliedWrite).where(AppliedWrite.applied_at < func.now() - WRITE_ID_RETENTION)
    )
