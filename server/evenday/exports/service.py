from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.core.celery import get_task_name
from evenday.core.errors import NotFoundError
from evenday.core.signed_links import LinkSigner
from evenday.exports.schemas import ExportJob
from evenday.exports.tasks import build_export
from evenday.jobs.models import Job
from evenday.jobs.service import JOB_RETENTION

EXPORT_LINKS = LinkSigner("/downloads/export")


async def get_export_job(database: AsyncSession, user_id: UUID, job_id: UUID) -> Job:
    job = await database.scalar(
        select(Job).where(
            Job.id == job_id,
            Job.user_id == user_id,
            Job.task_name == get_task_name(build_export),
            Job.created_at > func.now() - JOB_RETENTION,
        )
    )
    if job is None:
        raise NotFoundError("The export does not exist or has expired.")
    return job


def describe_job(job: Job) -> ExportJob:
    if job.status != "succeeded":
        return ExportJob(id=job.id, status=job.status, progress=job.progress, url=None)
    url = EXPORT_LINKS.build_url(job.user_id, job.id)
    return ExportJob(id=job.id, status=job.status, progress=1, url=url)
