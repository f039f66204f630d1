from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.audio.storage import delete_export_files
from evenday.core.celery import EVERY_MINUTE, celery_app, get_task_name, run_periodically
from evenday.core.database import run_async
from evenday.jobs.models import Job
from evenday.jobs.service import JOB_RETENTION, RETRY_DELAY, JobHandler, publish_job, run_job


def define_job(handler: JobHandler) -> JobHandler:
    """Register `handler` as a Celery task that `enqueue_job` can schedule.

    The handler's session is committed when it returns. It is retried with backoff if it raises
    or its worker dies, so it must be safe to run twice.
    """

    @celery_app.task(name=get_task_name(handler))
    def run_task(job_id: str) -> None:
        run_async(run_job(handler, UUID(job_id)))

    return handler


@run_periodically(timedelta(seconds=15))
async def enqueue_overdue_jobs(database: AsyncSession) -> None:
    overdue_jobs = await database.execute(
        update(Job)
        .where(Job.status == "pending", Job.retry_at <= func.now())
        .values(retry_at=func.now() + RETRY_DELAY)
        .returning(Job.task_name, Job.id)
    )
    for task_name, job_id in overdue_jobs:
        await to_thread.run_sync(publish_job, task_name, job_id)


@run_periodically(EVERY_MINUTE)
async def purge_expired_jobs(database: AsyncSession) -> None:
    expired_jobs = await database.execute(
        delete(Job)
        .where(Job.created_at < func.now() - JOB_RETENTION)
        .returning(Job.user_id, Job.id)
    )
    for user_id, job_id in expired_jobs:
        delete_export_files(user_id, job_id)
