import shutil
from datetime import UTC, datetime
from pathlib import Path
from typing import IO
from uuid import UUID

from anyio import to_thread
from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.audio.containers import detect_media_type
from evenday.audio.models import Recording
from evenday.audio.schemas import RecordingLink, RecordingUpload
from evenday.audio.storage import MAX_RECORDING_BYTES, get_recording_path, write_atomically
from evenday.core.body_limit import BodyTooLargeError
from evenday.core.errors import ApiError, InvalidInputError, NotFoundError
from evenday.core.signed_links import LINK_LIFETIME, LinkSigner
from evenday.live.events import publish_change
from evenday.notes.models import Note

RECORDING_LINKS = LinkSigner("/downloads/recording")

# A tombstone has no audio key, so only live notes match.
IS_REFERENCED = exists().where(Note.user_id == Recording.user_id, Note.audio_key == Recording.id)


class RecordingPurgedError(ApiError):
    def __init__(self) -> None:
        super().__init__(410, "recording_purged", "This recording was deleted with its note.")


def copy_to_path(source: IO[bytes], path: Path) -> None:
    source.seek(0)
    with write_atomically(path) as destination:
        shutil.copyfileobj(source, destination)


async def store_recording(database: AsyncSession, user_id: UUID, upload: RecordingUpload) -> None:
    """Validate and store `upload`, and commit. A retry replaces the earlier upload."""
    if (upload.file.size or 0) > MAX_RECORDING_BYTES:
        raise BodyTooLargeError(MAX_RECORDING_BYTES)
    media_type = await to_thread.run_sync(detect_media_type, upload.file.file)
    if media_type is None:
        raise InvalidInputError("file", "The file is not an MP4 or WebM audio recording")

    # The row comes first: its locks keep a purge or an account deletion from racing the file.
    await database.execute(
        insert(Recording)
        .values(user_id=user_id, id=upload.id, media_type=media_type, unreferenced_since=func.now())
        .on_conflict_do_update(
            index_elements=[Recording.user_id, Recording.id],
            set_={"media_type": media_type, "unreferenced_since": func.now(), "is_purged": False},
        )
    )
    await to_thread.run_sync(copy_to_path, upload.file.file, get_recording_path(user_id, upload.id))
    await publish_change(database, user_id, "audio")
    await database.commit()


async def get_recording(database: AsyncSession, user_id: UUID, audio_key: UUID) -> Recording:
    """Return the user's recording if it has a file and a note refers to it; otherwise raise."""
    recording = await database.scalar(
        select(Recording).where(
            Recording.user_id == user_id,
            Recording.id == audio_key,
            Recording.is_purged | IS_REFERENCED,
        )
    )
    if recording is None:
        raise NotFoundError("No note has an uploaded recording with this key.")
    if recording.is_purged:
        raise RecordingPurgedError
    return recording


async def list_purged_audio_keys(database: AsyncSession, user_id: UUID) -> list[UUID]:
    """Return the keys of the user's purged recordings that a note refers to again."""
    audio_keys = await database.scalars(
        select(Recording.id).where(Recording.user_id == user_id, Recording.is_purged, IS_REFERENCED)
    )
    return list(audio_keys)


def build_recording_link(user_id: UUID, audio_key: UUID) -> RecordingLink:
    return RecordingLink(
        audio_key=audio_key,
        # The signature's timestamp has whole seconds.
        expires_at=datetime.now(UTC).replace(microsecond=0) + LINK_LIFETIME,
        url=RECORDING_LINKS.build_url(user_id, audio_key),
    )
