"""Writes the JSON document of docs/export-format.md without holding the journal in memory."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import IO
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.audio.models import Recording
from evenday.audio.service import IS_REFERENCED, build_recording_link
from evenday.checkins.models import CheckIn
from evenday.checkins.schemas import CheckInRecord
from evenday.exports.schemas import ExportHeader
from evenday.friends.listing import list_friends
from evenday.friends.service import list_blocked_users
from evenday.habits.models import Habit, HabitLog
from evenday.habits.schemas import HabitLogRecord, HabitRecord
from evenday.insights.service import list_insights
from evenday.notes.models import Note
from evenday.notes.schemas import NoteRecord
from evenday.sync.models import SyncedRecord
from evenday.sync.schemas import LiveRecord

ROWS_PER_FETCH = 100
SYNC_FIELDS = {"revision", "deleted_at"}

ProgressListener = Callable[[float], Awaitable[None]]


@dataclass(frozen=True)
class Section:
    key: str
    model: type[SyncedRecord]
    schema: type[LiveRecord]
    sort_columns: tuple[str, ...]

    def select_live_records(self, user_id: UUID) -> Select[SyncedRecord]:
        model = self.model
        return select(model).where(model.user_id == user_id, model.deleted_at.is_(None))


SECTIONS = (
    Section("checkIns", CheckIn, CheckInRecord, ("local_date",)),
    Section("notes", Note, NoteRecord, ("local_date", "created_at", "id")),
    Section("habits", Habit, HabitRecord, ("created_at", "id")),
    Section("habitLogs", HabitLog, HabitLogRecord, ("local_date", "habit_id")),
)


def encode_json(text: str) -> bytes:
    """Encode `text` with U+FFFD escaped. The import takes a literal one for a decoding error."""
    return text.replace("\ufffd", "\\ufffd").encode()


async def build_header(database: AsyncSession, user_id: UUID) -> ExportHeader:
    audio_keys = await database.scalars(
        select(Recording.id)
        .where(Recording.user_id == user_id, ~Recording.is_purged, IS_REFERENCED)
        .order_by(Recording.created_at)
    )
    return ExportHeader(
        exported_at=datetime.now(UTC),
        user=await database.get_one(User, user_id),
        insights=await list_insights(database, user_id),
        friends=await list_friends(database, user_id),
        blocked_users=await list_blocked_users(database, user_id),
        recordings=[build_recording_link(user_id, audio_key) for audio_key in audio_keys],
    )


async def count_records(database: AsyncSession, user_id: UUID) -> int:
    record_count = 0
    for section in SECTIONS:
        records = section.select_live_records(user_id).subquery()
        record_count += await database.scalar(select(func.count()).select_from(records)) or 0
    return record_count


async def write_document(
    database: AsyncSession, user_id: UUID, file: IO[bytes], on_progress: ProgressListener
) -> None:
    """Write the user's export to `file`, one journal record per line."""
    header = await build_header(database, user_id)
    file.write(encode_json(header.model_dump_json(indent=2).removesuffix("\n}")))

    total_count = await count_records(database, user_id)
    written_count = 0
    for section in SECTIONS:
        file.write(f',\n  "{section.key}": ['.encode())
        statement = section.select_live_records(user_id).order_by(*section.sort_columns)
        result = await database.stream_scalars(
            statement.execution_options(yield_per=ROWS_PER_FETCH)
        )
        separator = ""
        async for rows in result.partitions():
            for row in rows:
                record = section.schema.model_validate(row).model_dump_json(exclude=SYNC_FIELDS)
                file.write(encode_json(f"{separator}\n    {record}"))
                separator = ","
            written_count += len(rows)
            await on_progress(written_count / total_count)
        file.write(b"\n  ]")
    file.write(b"\n}\n")
