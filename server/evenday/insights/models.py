from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evenday.core.database import Base


class Insight(Base):
    """A cached result. The device computes insights and replaces all of a user's rows at once."""

    __tablename__ = "insights"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    sort_order: Mapped[int] = mapped_column(primary_key=True)
    area: Mapped[str]
    predictor: Mapped[str]
    pair_count: Mapped[int]
    mean_difference: Mapped[float]
    evidence_level: Mapped[str]
    computed_at: Mapped[datetime]
