from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from evenday.audio.storage import get_export_path
from evenday.auth.dependencies import CurrentUser
from evenday.core.database import DatabaseSession
from evenday.core.rate_limits import RateLimit, enforce_rate_limit
from evenday.core.schemas import Text
from evenday.core.signed_links import build_file_response
from evenday.exports.schemas import ExportJob
from evenday.exports.service import EXPORT_LINKS, describe_job, get_export_job
from evenday.exports.tasks import build_export
from evenday.jobs.service import enqueue_job

router = APIRouter(tags=["exports"])
public_router = APIRouter(tags=["exports"])

EXPORTS_PER_ACCOUNT = RateLimit("export", max_count=20, window=timedelta(hours=1))


@router.post("/export", status_code=202)
async def start_export(database: DatabaseSession, user: CurrentUser) -> ExportJob:
    await enforce_rate_limit(EXPORTS_PER_ACCOUNT, user.id)
    job = await enqueue_job(database, build_export, user.id)
    await database.commit()
    return describe_job(job)


@router.get("/export/{id}")
async def get_export(id: UUID, database: DatabaseSession, user: CurrentUser) -> ExportJob:
    return describe_job(await get_export_job(database, user.id, id))


@public_router.api_route(EXPORT_LINKS.path, methods=["GET", "HEAD"], include_in_schema=False)
async def download_export(token: Text, database: DatabaseSession) -> FileResponse:
    job = await get_export_job(database, *EXPORT_LINKS.verify_token(token))
    filename = f"evenday-{job.created_at:%Y-%m-%d}.json"
    return await build_file_response(
        get_export_path(job.user_id, job.id), "application/json", filename
    )
