"""Friendships as one of their two users may see them."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.friends.models import Friendship
from evenday.friends.schemas import Friend, RequestState
from evenday.friends.streaks import compute_streaks


def is_visible_to(user_id: UUID) -> ColumnElement[bool]:
    """A declined request stays visible to its requester only, so the decline is silent."""
    return (Friendship.requester_id == user_id) | (
        (Friendship.addressee_id == user_id) & (Friendship.status != "declined")
    )


def get_request_state(friendship: Friendship, viewer_id: UUID) -> RequestState:
    if friendship.status == "accepted":
        return "accepted"
    return "outgoing" if friendship.requester_id == viewer_id else "incoming"


async def list_friends(
    database: AsyncSession, viewer_id: UUID, *conditions: ColumnElement[bool]
) -> list[Friend]:
    """Return the viewer's friends and requests that match `conditions`, ordered by name."""
    other_user_id = case(
        (Friendship.requester_id == viewer_id, Friendship.addressee_id),
        else_=Friendship.requester_id,
    )
    result = await database.execute(
        select(Friendship, User)
        .join(User, User.id == other_user_id)
        .where(is_visible_to(viewer_id), *conditions)
        .order_by(User.search_key, User.id)
    )
    rows = result.all()
    streak_owners = [user for friendship, user in rows if friendship.is_streak_visible]
    streaks = await compute_streaks(database, streak_owners, datetime.now(UTC))
    return [
        Friend(
            id=user.id,
            display_name=user.display_name,
            tag=user.tag,
            state=get_request_state(friendship, viewer_id),
            share_streak=friendship.is_streak_shared_by(viewer_id),
            friend_shares_streak=friendship.is_streak_shared_by(user.id),
            streak=streaks.get(user.id),
        )
        for friendship, user in rows
    ]
