from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from evenday.core.schemas import DateInput, bounded_text
from evenday.sync.schemas import (
    CONTENT_TAG,
    DELETION_TAG,
    WRITE_DISCRIMINATOR,
    Batch,
    BatchResult,
    ContentWrite,
    Deletion,
    LiveRecord,
    Page,
    Tombstone,
)

MAX_BODY_LENGTH = 10_000
MAX_RECORDING_SECONDS = 300
# The body of a note that has a recording and no typed text.
VOICE_NOTE_BODY = "Voice note"


class NoteWrite(ContentWrite):
    id: UUID
    local_date: DateInput
    title: Annotated[str, bounded_text(0, 120)] | None = None
    body: Annotated[str, bounded_text(1, MAX_BODY_LENGTH)]
    audio_key: UUID | None = None
    audio_seconds: int | None = Field(default=None, ge=0, le=MAX_RECORDING_SECONDS, strict=True)


class NoteDeletion(Deletion):
    id: UUID


class NoteRecord(LiveRecord):
    id: UUID
    local_date: date
    title: str | None
    body: str
    audio_key: UUID | None
    audio_seconds: int | None


class NoteTombstone(Tombstone):
    id: UUID


NoteChange = Annotated[
    Annotated[NoteWrite, CONTENT_TAG] | Annotated[NoteDeletion, DELETION_TAG],
    WRITE_DISCRIMINATOR,
]
StoredNote = Annotated[NoteRecord | NoteTombstone, Field(union_mode="left_to_right")]


class NoteBatch(Batch[NoteChange]):
    pass


class NoteBatchResult(BatchResult[StoredNote]):
    pass


class NotePage(Page[StoredNote]):
    pass
