from collections.abc import Sequence
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from evenday.accounts.models import User
from evenday.auth.dependencies import CurrentUser
from evenday.core.database import DatabaseSession
from evenday.core.rate_limits import ClientAddress, RateLimit, enforce_rate_limit
from evenday.core.schemas import bounded_text
from evenday.friends import listing, search, service
from evenday.friends.schemas import (
    Friend,
    FriendList,
    FriendRequest,
    FriendUpdate,
    PublicProfile,
    PublicProfileList,
)

SEARCH_PER_ACCOUNT = RateLimit("search_account", 120, timedelta(minutes=1))
SEARCH_PER_ADDRESS = RateLimit("search_address", 600, timedelta(minutes=1))
REQUESTS_PER_ACCOUNT = RateLimit("friend_request_account", 60, timedelta(hours=1))
MAX_QUERY_LENGTH = 100

router = APIRouter(prefix="/friends", tags=["friends"])


def build_profile_list(users: Sequence[User]) -> PublicProfileList:
    return PublicProfileList(users=[PublicProfile.model_validate(user) for user in users])


async def commit_and_describe(database: DatabaseSession, user_id: UUID, friend_id: UUID) -> Friend:
    """Read the friend before the commit releases the lock on the friendship."""
    await database.flush()
    [friend] = await listing.list_friends(database, user_id, User.id == friend_id)
    await database.commit()
    return friend


@router.get("")
async def list_friends(user: CurrentUser, database: DatabaseSession) -> FriendList:
    return FriendList(friends=await listing.list_friends(database, user.id))


@router.get("/search")
async def search_users(
    query: Annotated[str, bounded_text(0, MAX_QUERY_LENGTH), Query()],
    user: CurrentUser,
    database: DatabaseSession,
    address: ClientAddress,
) -> PublicProfileList:
    """`query` is two or more characters of a name, a whole name, or `name#tag`."""
    await enforce_rate_limit(SEARCH_PER_ACCOUNT, user.id)
    await enforce_rate_limit(SEARCH_PER_ADDRESS, address)
    return build_profile_list(await search.search_users(database, user.id, query))


@router.get("/blocks")
async def list_blocked_users(user: CurrentUser, database: DatabaseSession) -> PublicProfileList:
    return build_profile_list(await service.list_blocked_users(database, user.id))


@router.put("/blocks/{id}", status_code=204)
async def block_user(id: UUID, user: CurrentUser, database: DatabaseSession) -> None:
    """Also ends a friendship or request between the two users."""
    await service.block_user(database, user.id, id)
    await database.commit()


@router.delete("/blocks/{id}", status_code=204)
async def unblock_user(id: UUID, user: CurrentUser, database: DatabaseSession) -> None:
    await service.unblock_user(database, user.id, id)
    await database.commit()


@router.post("")
async def send_friend_request(
    request: FriendRequest, user: CurrentUser, database: DatabaseSession
) -> Friend:
    await enforce_rate_limit(REQUESTS_PER_ACCOUNT, user.id)
    await service.send_request(database, user.id, request.user_id)
    return await commit_and_describe(database, user.id, request.user_id)


@router.post("/{id}/accept")
async def accept_friend_request(id: UUID, user: CurrentUser, database: DatabaseSession) -> Friend:
    await service.accept_request(database, user.id, id)
    return await commit_and_describe(database, user.id, id)


@router.post("/{id}/decline", status_code=204)
async def decline_friend_request(id: UUID, user: CurrentUser, database: DatabaseSession) -> None:
    await service.decline_request(database, user.id, id)
    await database.commit()


@router.patch("/{id}")
async def update_friend(
    id: UUID, update: FriendUpdate, user: CurrentUser, database: DatabaseSession
) -> Friend:
    await service.set_streak_sharing(database, user.id, id, update.share_streak)
    return await commit_and_describe(database, user.id, id)


@router.delete("/{id}", status_code=204)
async def remove_friend(id: UUID, user: CurrentUser, database: DatabaseSession) -> None:
    """Removes a friend, or cancels an outgoing request."""
    await service.remove_friendship(database, user.id, id)
    await database.commit()
