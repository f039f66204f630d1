from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from evenday.core.database import Base

JobStatus = Literal["pending", "succeeded", "failed"]


class Job(Base):
    """Deferred work. This row is the durable record; the broker's message only triggers it."""

    __tablename__ = "jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    task_name: Mapped[str]
    status: Mapped[JobStatus] = mapped_column(Text, default="pending")
    progress: Mapped[float] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
