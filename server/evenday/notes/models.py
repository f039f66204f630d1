from datetime import date
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from evenday.sync.models import SyncedRecord


class Note(SyncedRecord):
    __tablename__ = "notes"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(None, "user_id", "audio_key", postgresql_where=text("audio_key IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    local_date: Mapped[date | None]
    title: Mapped[str | None]
    body: Mapped[str | None]
    # Not a foreign key: a note can arrive before its recording.
    audio_key: Mapped[UUID | None]
    audio_seconds: Mapped[int | None]
