"""Everything that one user can learn about another is declared here."""

from typing import Literal
from uuid import UUID

from evenday.core.schemas import ApiModel

RequestState = Literal["incoming", "outgoing", "accepted"]


class PublicProfile(ApiModel):
    id: UUID
    display_name: str
    tag: str


class PublicProfileList(ApiModel):
    users: list[PublicProfile]


class Friend(PublicProfile):
    """`streak` is null unless the friendship is accepted and both sharing flags are on."""

    state: RequestState
    share_streak: bool
    friend_shares_streak: bool
    streak: int | None


class FriendList(ApiModel):
    friends: list[Friend]


class FriendRequest(ApiModel):
    user_id: UUID


class FriendUpdate(ApiModel):
    share_streak: bool
