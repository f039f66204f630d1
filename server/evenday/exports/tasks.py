from functools import partial

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.audio.storage import (
    delete_export_files,
    delete_old_files,
    delete_user_files,
    get_export_path,
    write_atomically,
)
from evenday.core.celery import HOURLY, run_periodically
from evenday.core.database import open_session
from evenday.exports.document import write_document
from evenday.jobs.models import Job
from evenday.jobs.service import JOB_RETENTION, report_progress
from evenday.jobs.tasks import define_job
from evenday.live.events import publish_change


@define_job
async def build_export(database: AsyncSession, job: Job) -> None:
    delete_export_files(job.user_id, job.id)
    # One snapshot, so that a sync during the export cannot leave a log without its habit.
    async with open_session() as snapshot:
        await snapshot.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        with write_atomically(get_export_path(job.user_id, job.id)) as file:
            await write_document(snapshot, job.user_id, file, partial(report_progress, job.id))

    if await database.scalar(select(exists().where(User.id == job.user_id))):
        await publish_change(database, job.user_id, "export")
    else:
        await delete_user_files(job.user_id)


@run_periodically(HOURLY)
async def purge_orphaned_exports(_database: AsyncSession) -> None:
    """An export is purged with its job. This covers files without one, as after a restore."""
    delete_old_files("*/exports/*", JOB_RETENTION)
