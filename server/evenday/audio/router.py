from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.datastructures import FormData

from evenday.audio.containers import FILE_EXTENSIONS
from evenday.audio.schemas import PurgedRecordings, RecordingLink, RecordingUpload, StoredRecording
from evenday.audio.service import (
    RECORDING_LINKS,
    build_recording_link,
    get_recording,
    list_purged_audio_keys,
    store_recording,
)
from evenday.audio.storage import get_recording_path
from evenday.auth.dependencies import CurrentSession
from evenday.core.database import DatabaseSession
from evenday.core.schemas import Text
from evenday.core.signed_links import build_file_response

router = APIRouter(tags=["audio"])
public_router = APIRouter(tags=["audio"])

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": RecordingUpload.model_json_schema()}},
}


def parse_upload(form: FormData) -> RecordingUpload:
    try:
        return RecordingUpload.model_validate(dict(form))
    except ValidationError as error:
        errors = [details | {"loc": ("body", *details["loc"])} for details in error.errors()]
        raise RequestValidationError(errors) from None


@router.post("/audio", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_recording(
    request: Request, database: DatabaseSession, session: CurrentSession
) -> StoredRecording:
    # The form is not a parameter, because FastAPI would read it before authenticating. Closing
    # the session frees its connection for the duration of a slow upload.
    await database.close()
    async with request.form(max_files=1, max_fields=10) as form:
        upload = parse_upload(form)
        await store_recording(database, session.user_id, upload)
    return StoredRecording(audio_key=upload.id)


@router.get("/audio/purged")
async def list_purged_recordings(
    database: DatabaseSession, session: CurrentSession
) -> PurgedRecordings:
    """The purged recordings of revived notes. A device that has one uploads it again."""
    return PurgedRecordings(audio_keys=await list_purged_audio_keys(database, session.user_id))


@router.get("/audio/{key}")
async def get_recording_link(
    key: UUID, database: DatabaseSession, session: CurrentSession
) -> RecordingLink:
    """Answers 404 until the recording is uploaded and a note refers to it; 410 once purged."""
    recording = await get_recording(database, session.user_id, key)
    return build_recording_link(session.user_id, recording.id)


@public_router.api_route(RECORDING_LINKS.path, methods=["GET", "HEAD"], include_in_schema=False)
async def download_recording(token: Text, database: DatabaseSession) -> FileResponse:
    user_id, audio_key = RECORDING_LINKS.verify_token(token)
    recording = await get_recording(database, user_id, audio_key)
    filename = f"{audio_key}.{FILE_EXTENSIONS[recording.media_type]}"
    path = get_recording_path(user_id, audio_key)
    return await build_file_response(path, recording.media_type, filename)
