from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from evenday.sync.models import SyncedRecord


class Habit(SyncedRecord):
    __tablename__ = "habits"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str | None]
    type: Mapped[str | None]
    archived_at: Mapped[datetime | None]


class HabitLog(SyncedRecord):
    __tablename__ = "habit_logs"
    __table_args__ = (Index(None, "user_id", "revision"),)

    # Not a foreign key: a log's tombstone is accepted even if its habit never arrived.
    habit_id: Mapped[UUID] = mapped_column(primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    done: Mapped[bool | None]
