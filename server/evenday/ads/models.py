from typing import Literal, get_args

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from evenday.content.columns import ContentId, require_one_of, require_text
from evenday.core.database import Base

Destination = Literal["reading", "habits", "reminders", "report"]


class AdCreative(Base):
    """A house ad. It has no URL column, so it cannot load an image or a tracker."""

    __tablename__ = "ad_creatives"
    __table_args__ = (
        require_text("headline", 60),
        require_one_of("destination", get_args(Destination)),
    )

    id: Mapped[ContentId]
    headline: Mapped[str]
    destination: Mapped[Destination] = mapped_column(Text)
