from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from evenday.core.database import Base

FriendshipStatus = Literal["pending", "accepted", "declined"]


class Friendship(Base):
    __tablename__ = "friendships"
    __table_args__ = (
        Index(
            "uq_friendships_pair",
            text("LEAST(requester_id, addressee_id)"),
            text("GREATEST(requester_id, addressee_id)"),
            unique=True,
        ),
        CheckConstraint("requester_id <> addressee_id", name="distinct_users"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    requester_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    addressee_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[FriendshipStatus] = mapped_column(Text, default="pending")
    requester_shares_streak: Mapped[bool] = mapped_column(default=False)
    addressee_shares_streak: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def is_streak_visible(self) -> bool:
        return (
            self.status == "accepted"
            and self.requester_shares_streak
            and self.addressee_shares_streak
        )

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.addressee_id if user_id == self.requester_id else self.requester_id

    def is_streak_shared_by(self, user_id: UUID) -> bool:
        if user_id == self.requester_id:
            return self.requester_shares_streak
        return self.addressee_shares_streak

    def set_streak_sharing(self, user_id: UUID, is_shared: bool) -> None:
        if user_id == self.requester_id:
            self.requester_shares_streak = is_shared
        else:
            self.addressee_shares_streak = is_shared


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
