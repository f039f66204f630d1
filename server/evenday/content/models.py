"""Editors bypass the API, so every rule that the app relies on is a database constraint."""

from datetime import datetime
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import CheckConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from evenday.content.columns import ContentId, format_sql_list, require_one_of, require_text
from evenday.core.database import Base

ARTICLE_AREAS = (
    "sleep",
    "mood",
    "energyBalance",
    "calm",
    "focus",
    "connection",
    "positiveMoments",
    "habits",
    "journaling",
)
ActionType = Literal["call", "text", "web"]

INTERNATIONAL_REGION = "ZZ"
EMERGENCY_NUMBER_PATTERN = "^[+]?[0-9]{2,15}$"
PHONE_NUMBER_PATTERN = "^[+]?[0-9]( ?[0-9]){1,14}$"
HTTPS_URL_PATTERN = r"^https://[A-Za-z0-9-]+([.][A-Za-z0-9-]+)+([/?#]\S*)?$"


def require_region_code() -> CheckConstraint:
    return CheckConstraint("region ~ '^[A-Z]{2}$'", name="region_is_two_capital_letters")


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (
        require_text("title", 120),
        require_text("summary", 300),
        require_text("body", 20_000),
        require_text("source_note", 3_000),
        CheckConstraint(
            "cardinality(areas) > 0 AND array_ndims(areas) = 1"
            f" AND areas <@ ARRAY[{format_sql_list(ARTICLE_AREAS)}]",
            name="areas_are_known",
        ),
        # PostgreSQL accepts 'infinity' and years that Python's datetime cannot hold.
        CheckConstraint(
            "published_at BETWEEN '2000-01-01Z' AND '2200-01-01Z'",
            name="published_at_is_2000_to_2200",
        ),
    )

    id: Mapped[ContentId]
    title: Mapped[str]
    summary: Mapped[str]
    body: Mapped[str]
    areas: Mapped[list[str]] = mapped_column(ARRAY(Text))
    source_note: Mapped[str]
    published_at: Mapped[datetime | None] = mapped_column(comment="NULL marks a draft.")


class SupportResource(Base):
    __tablename__ = "support_resources"
    __table_args__ = (
        require_region_code(),
        require_text("name", 120),
        require_text("description", 300),
        require_text("text_keyword", 40),
        require_one_of("action_type", get_args(ActionType)),
        CheckConstraint(
            f"action_type = 'web' OR action_value ~ '{PHONE_NUMBER_PATTERN}'",
            name="phone_is_digits_and_spaces",
        ),
        CheckConstraint(
            f"action_type <> 'web' OR action_value ~ '{HTTPS_URL_PATTERN}'",
            name="website_is_https_url",
        ),
        CheckConstraint(
            "text_keyword IS NULL OR action_type = 'text'", name="keyword_needs_text_action"
        ),
    )

    id: Mapped[ContentId]
    region: Mapped[str]
    name: Mapped[str]
    description: Mapped[str]
    action_type: Mapped[ActionType] = mapped_column(Text)
    action_value: Mapped[str]
    text_keyword: Mapped[str | None]
    sort_order: Mapped[int]


class EmergencyNumber(Base):
    __tablename__ = "emergency_numbers"
    __table_args__ = (
        require_region_code(),
        CheckConstraint(f"number ~ '{EMERGENCY_NUMBER_PATTERN}'", name="number_is_digits"),
    )

    id: Mapped[ContentId]
    region: Mapped[str] = mapped_column(unique=True)
    number: Mapped[str]


class SeededRow(Base):
    """What the seed last wrote to a content row. It outlives the row, and editors cannot see it."""

    __tablename__ = "seeded_rows"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    row_id: Mapped[UUID] = mapped_column(primary_key=True)
    checksum: Mapped[str]
