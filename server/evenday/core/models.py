from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evenday.core.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
