"""Changes to friendships and blocks. Callers commit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import User
from evenday.core.errors import NotFoundError
from evenday.friends.models import Block, Friendship
from evenday.friends.search import is_findable_by
from evenday.live.events import publish_change


class PersonNotFoundError(NotFoundError):
    """Identical for an unknown, unfindable and blocking user, so a block is not revealed."""

    def __init__(self) -> None:
        super().__init__("This person is no longer available.")


class FriendshipNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This friend or request is no longer there.")


async def lock_friendship(
    database: AsyncSession, user_id: UUID, other_user_id: UUID
) -> Friendship | None:
    """Serialise changes between the two users until commit, and return their friendship.

    The lock is advisory because crossing requests have no row to lock yet.
    """
    pair = sorted((user_id, other_user_id))
    await database.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"{pair}"))))
    return await database.scalar(
        select(Friendship).where(
            Friendship.requester_id.in_(pair), Friendship.addressee_id.in_(pair)
        )
    )


async def require_findable(database: AsyncSession, viewer_id: UUID, user_id: UUID) -> None:
    statement = select(User.id).where(User.id == user_id, is_findable_by(viewer_id))
    # FOR KEY SHARE keeps the user from being deleted before the caller's insert.
    if await database.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise PersonNotFoundError


async def notify_both_users(database: AsyncSession, friendship: Friendship) -> None:
    await publish_change(database, friendship.requester_id, "friends")
    await publish_change(database, friendship.addressee_id, "friends")


async def notify_friends(database: AsyncSession, user_id: UUID) -> None:
    """Publish `friends` to everyone who has a friendship or request with the user."""
    friendships = await database.scalars(
        select(Friendship).where(
            (Friendship.requester_id == user_id) | (Friendship.addressee_id == user_id)
        )
    )
    for friendship in friendships.all():
        await publish_change(database, friendship.get_other_user_id(user_id), "friends")


async def send_request(database: AsyncSession, user_id: UUID, addressee_id: UUID) -> None:
    """Repeating a request changes nothing; a request that crosses another accepts it."""
    friendship = await lock_friendship(database, user_id, addressee_id)
    if friendship is None:
        await require_findable(database, user_id, addressee_id)
        friendship = Friendship(requester_id=user_id, addressee_id=addressee_id)
        database.add(friendship)
    elif friendship.addressee_id == user_id:
        friendship.status = "accepted"
    else:
        return
    await notify_both_users(database, friendship)


async def accept_request(database: AsyncSession, user_id: UUID, requester_id: UUID) -> None:
    friendship = await lock_friendship(database, user_id, requester_id)
    if friendship is None or friendship.addressee_id != user_id:
        raise FriendshipNotFoundError
    friendship.status = "accepted"
    await notify_both_users(database, friendship)


async def decline_request(database: AsyncSession, user_id: UUID, requester_id: UUID) -> None:
    friendship = await lock_friendship(database, user_id, requester_id)
    if friendship is None or friendship.addressee_id != user_id or friendship.status == "accepted":
        raise FriendshipNotFoundError
    friendship.status = "declined"
    await publish_change(database, user_id, "friends")


async def remove_friendship(database: AsyncSession, user_id: UUID, other_user_id: UUID) -> None:
    """Remove a friend, or cancel the user's own request."""
    friendship = await lock_friendship(database, user_id, other_user_id)
    if friendship is None or (
        friendship.addressee_id == user_id and friendship.status != "accepted"
    ):
        raise FriendshipNotFoundError
    await database.delete(friendship)
    await notify_both_users(database, friendship)


async def set_streak_sharing(
    database: AsyncSession, user_id: UUID, friend_id: UUID, is_shared: bool
) -> None:
    friendship = await lock_friendship(database, user_id, friend_id)
    if friendship is None or friendship.status != "accepted":
        raise FriendshipNotFoundError
    friendship.set_streak_sharing(user_id, is_shared)
    await notify_both_users(database, friendship)


async def block_user(database: AsyncSession, user_id: UUID, blocked_id: UUID) -> None:
    """The blocked list shows names, so only a user whom the blocker can see may be blocked."""
    friendship = await lock_friendship(database, user_id, blocked_id)
    if await database.get(Block, (user_id, blocked_id)):
        return
    if friendship is None:
        await require_findable(database, user_id, blocked_id)
        await publish_change(database, user_id, "friends")
    else:
        await database.delete(friendship)
        await notify_both_users(database, friendship)
    database.add(Block(blocker_id=user_id, blocked_id=blocked_id))


async def unblock_user(database: AsyncSession, user_id: UUID, blocked_id: UUID) -> None:
    await database.execute(
        delete(Block).where(Block.blocker_id == user_id, Block.blocked_id == blocked_id)
    )
    await publish_change(database, user_id, "friends")


async def list_blocked_users(database: AsyncSession, user_id: UUID) -> Sequence[User]:
    users = await database.scalars(
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user_id)
        .order_by(User.search_key, User.id)
    )
    return users.all()
