from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from evenday.core.database import Base


class Recording(Base):
    __tablename__ = "recordings"
    __table_args__ = (
        Index(None, "unreferenced_since", postgresql_where=text("unreferenced_since IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    media_type: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The upload, or the last time that a note dropped the recording. The purge task clears it
    # if a note refers to the recording 24 hours later.
    unreferenced_since: Mapped[datetime | None]
    # The row outlives its file, so that a revived note's recording is not taken for a pending one.
    is_purged: Mapped[bool] = mapped_column(server_default=false())
