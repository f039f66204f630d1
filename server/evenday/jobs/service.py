import logging
from collections.abc import Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

from sqlalchemy import event, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.core.celery import celery_app, get_task_name
from evenday.core.database import get_autocommit_engine, open_session
from evenday.jobs.models import Job, JobStatus

logger = logging.getLogger(__name__)

JobHandler = Callable[[AsyncSession, Job], Awaitable[None]]

# With a doubling delay, the attempts span about two hours.
MAX_ATTEMPT_COUNT = 9
RETRY_DELAY = timedelta(seconds=30)
JOB_RETENTION = timedelta(hours=24)

# Not the default executor: an unresponsive broker would block the threads that hash passwords.
publisher = ThreadPoolExecutor(max_workers=1, thread_name_prefix="publisher")


def publish_job(task_name: str, job_id: UUID) -> None:
    try:
        celery_app.send_task(task_name, args=[str(job_id)])
    except Exception:
        logger.exception("Publishing job %s failed; beat will enqueue it again", job_id)


async def enqueue_job(database: AsyncSession, handler: JobHandler, user_id: UUID) -> Job:
    """Add a job to the caller's transaction. It is published once that commits.

    Publishing runs in a thread that the request does not wait for, so a slow broker does not
    delay the response.
    """
    job = Job(user_id=user_id, task_name=get_task_name(handler), retry_at=func.now() + RETRY_DELAY)
    database.add(job)
    await database.flush()
    task_name, job_id = job.task_name, job.id

    @event.listens_for(database.sync_session, "after_commit", once=True)
    def publish_in_background(_session: object) -> None:
        publisher.submit(publish_job, task_name, job_id)

    return job


async def report_progress(job_id: UUID, progress: float) -> None:
    """Store `progress` (0 to 1) outside the handler's transaction, so clients see it at once."""
    async with get_autocommit_engine().connect() as connection:
        await connection.execute(update(Job).where(Job.id == job_id).values(progress=progress))


async def set_status(database: AsyncSession, job_id: UUID, status: JobStatus) -> None:
    await database.execute(update(Job).where(Job.id == job_id).values(status=status))
    await database.commit()


async def attempt_job(database: AsyncSession, handler: JobHandler, job_id: UUID) -> None:
    job = await database.get(Job, job_id)
    if job is None or job.status != "pending":
        return
    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        return await set_status(database, job_id, "failed")

    # The attempt is committed first, so that one which kills the worker also counts.
    job.retry_at = func.now() + RETRY_DELAY * 2**job.attempt_count
    job.attempt_count += 1
    is_last_attempt = job.attempt_count == MAX_ATTEMPT_COUNT
    await database.commit()
    try:
        await handler(database, job)
        await set_status(database, job_id, "succeeded")
    except Exception:
        logger.exception("Job %s failed", job_id)
        await database.rollback()
        if is_last_attempt:
            await set_status(database, job_id, "failed")


async def run_job(handler: JobHandler, job_id: UUID) -> None:
    """Run `handler` unless the job is finished, deleted or running in another worker.

    PostgreSQL releases the advisory lock if the worker dies, so a retry needs no lease timeout.
    """
    lock_key = func.hashtextextended(str(job_id), 0)
    async with open_session() as lock_session, open_session() as database:
        if await lock_session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await attempt_job(database, handler, job_id)
