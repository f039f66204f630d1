from uuid import UUID

from fastapi import UploadFile

from evenday.core.schemas import ApiModel, Instant


class RecordingUpload(ApiModel):
    id: UUID
    file: UploadFile


class StoredRecording(ApiModel):
    audio_key: UUID


class PurgedRecordings(ApiModel):
    audio_keys: list[UUID]


class RecordingLink(ApiModel):
    audio_key: UUID
    url: str
    expires_at: Instant
