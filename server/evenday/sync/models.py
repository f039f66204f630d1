from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from evenday.core.database import Base


class SyncedRecord(Base):
    """The columns of every collection. Content columns are nullable: a tombstone erases them."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    # The session that wrote this version; null if the server composed it, as in a merge.
    device_id: Mapped[UUID | None]


class RevisionCounter(Base):
    """Its row lock serialises a user's writes, so revisions become visible in ascending order."""

    __tablename__ = "revision_counters"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    last_revision: Mapped[int] = mapped_column(BigInteger)


class AppliedWrite(Base):
    """A `writeId` that the server has seen, kept so that a replay changes nothing."""

    __tablename__ = "applied_writes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("revision_counters.user_id", ondelete="CASCADE"), primary_key=True
    )
    write_id: Mapped[UUID] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
