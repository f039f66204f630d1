import re
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.accounts.models import TAG_LENGTH, User
from evenday.accounts.search_keys import build_search_key, list_bigrams
from evenday.friends.models import Block

MAX_RESULT_COUNT = 20
MIN_PARTIAL_QUERY_LENGTH = 2
NAME_WITH_TAG = re.compile(rf"(?P<name>.+?) ?#(?P<tag_prefix>[0-9a-f]{{1,{TAG_LENGTH}}})")
MAX_CODE_POINT = "\U0010ffff"


def is_findable_by(viewer_id: UUID) -> ColumnElement[bool]:
    """Return the condition on `User` for appearing in the viewer's search."""
    return (
        User.is_findable
        & (User.id != viewer_id)
        & ~exists().where(Block.blocker_id == User.id, Block.blocked_id == viewer_id)
        & ~exists().where(Block.blocker_id == viewer_id, Block.blocked_id == User.id)
    )


async def search_users(database: AsyncSession, viewer_id: UUID, query: str) -> list[User]:
    """Return whole-name matches, then prefix matches, then substring matches.

    Each stage stops at its limit instead of sorting all matches, so a common query costs no
    more than a rare one. `name#tag` selects one of many users with an equal name.
    """
    search_key = build_search_key(query)
    findable_users = select(User).where(is_findable_by(viewer_id))
    stages = []

    if tagged_name := NAME_WITH_TAG.fullmatch(search_key):
        has_tag = cast(User.id, Text).startswith(tagged_name["tag_prefix"])
        stages.append(findable_users.where(User.search_key == tagged_name["name"], has_tag))

    if len(search_key) < MIN_PARTIAL_QUERY_LENGTH:
        stages.append(findable_users.where(User.search_key == search_key))
    else:
        # A range, because a prepared statement's generic plan cannot use an index for LIKE.
        has_prefix = (User.search_key >= search_key) & (
            User.search_key < search_key + MAX_CODE_POINT
        )
        stages.append(findable_users.where(has_prefix).order_by(User.search_key))
        stages.append(
            findable_users.where(
                User.search_bigrams.contains(list_bigrams(search_key)),
                User.search_key.contains(search_key, autoescape=True),
            )
        )

    users_by_id: dict[UUID, User] = {}
    for stage in stages:
        if len(users_by_id) < MAX_RESULT_COUNT:
            users = await database.scalars(stage.limit(MAX_RESULT_COUNT))
            users_by_id |= {user.id: user for user in users}
    return list(users_by_id.values())[:MAX_RESULT_COUNT]
