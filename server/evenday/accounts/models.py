from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, validates

from evenday.accounts.search_keys import build_search_key, list_bigrams
from evenday.core.database import Base

TAG_LENGTH = 6


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # Bigrams, because a pg_trgm index cannot serve a two-character query.
        Index("ix_users_search_bigrams", "search_bigrams", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    search_key: Mapped[str] = mapped_column(Text(collation="C"), index=True, deferred=True)
    search_bigrams: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    is_findable: Mapped[bool] = mapped_column(default=True)
    region: Mapped[str]
    timezone: Mapped[str]
    disclaimer_accepted_at: Mapped[datetime | None]
    two_factor_enabled: Mapped[bool] = mapped_column(default=False)
    encrypted_totp_secret: Mapped[str | None]
    last_totp_step: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def tag(self) -> str:
        """A short public suffix that distinguishes users with equal display names."""
        return self.id.hex[:TAG_LENGTH].upper()

    @validates("display_name")
    def update_search_columns(self, _attribute_name: str, display_name: str) -> str:
        self.search_key = build_search_key(display_name)
        self.search_bigrams = list_bigrams(self.search_key)
        return display_name


class DeletedAccount(Base):
    """Evidence that an account was deleted, holding only a SHA-256 digest of its id.

    `account_deleted` makes a device erase its journal, so it is never inferred from a missing
    user row: a database restored from a backup also lacks rows.
    """

    __tablename__ = "deleted_accounts"

    user_id_digest: Mapped[str] = mapped_column(primary_key=True)
