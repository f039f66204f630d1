from datetime import timedelta

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.audio.models import Recording
from evenday.audio.service import IS_REFERENCED
from evenday.audio.storage import PARTIAL_FILE_SUFFIX, delete_old_files, get_recording_path
from evenday.core.celery import EVERY_MINUTE, HOURLY, run_periodically

UNREFERENCED_RETENTION = timedelta(hours=24)


@run_periodically(EVERY_MINUTE)
async def purge_unreferenced_recordings(database: AsyncSession) -> None:
    """Delete the files that no note has referred to for `UNREFERENCED_RETENTION`."""
    is_due = Recording.unreferenced_since < func.now() - UNREFERENCED_RETENTION
    await database.execute(
        update(Recording).where(is_due, IS_REFERENCED).values(unreferenced_since=None)
    )
    purged_rows = await database.execute(
        update(Recording)
        .where(is_due, ~IS_REFERENCED)
        .values(is_purged=True, unreferenced_since=None)
        .returning(Recording.user_id, Recording.id)
    )
    for user_id, audio_key in purged_rows:
        get_recording_path(user_id, audio_key).unlink(missing_ok=True)


@run_periodically(HOURLY)
async def purge_partial_recordings(_database: AsyncSession) -> None:
    """A process that is killed during an upload leaves its partial file."""
    delete_old_files(f"*/recordings/*{PARTIAL_FILE_SUFFIX}", timedelta(hours=1))
