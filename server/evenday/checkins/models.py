from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, Index, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from evenday.sync.models import SyncedRecord


class CheckIn(SyncedRecord):
    __tablename__ = "check_ins"
    __table_args__ = (Index(None, "user_id", "revision"),)

    local_date: Mapped[date] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    kind: Mapped[str | None]
    mood: Mapped[int | None] = mapped_column(SmallInteger)
    sleep_hours: Mapped[float | None]
    sleep_quality: Mapped[int | None] = mapped_column(SmallInteger)
    energy_balance: Mapped[int | None] = mapped_column(SmallInteger)
    calm: Mapped[int | None] = mapped_column(SmallInteger)
    focus: Mapped[int | None] = mapped_column(SmallInteger)
    connection: Mapped[int | None] = mapped_column(SmallInteger)
    positive_moment: Mapped[bool | None]
    positive_text: Mapped[str | None]
    stressors: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    note: Mapped[str | None]
    combined_score: Mapped[int | None] = mapped_column(SmallInteger)
    support_requested: Mapped[bool | None]
