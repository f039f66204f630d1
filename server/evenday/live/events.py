"""Events for connected clients. PostgreSQL delivers them to every API process on commit."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "evenday_live"

Topic = Literal["checkins", "notes", "habits", "habitlogs", "audio", "friends", "account", "export"]


class ChangeEvent(BaseModel):
    user_id: UUID
    topic: Topic


class DisconnectEvent(BaseModel):
    """Ends the sockets of `session_id`, or all of the user's sockets if it is `None`."""

    user_id: UUID
    session_id: UUID | None


async def publish_event(database: AsyncSession, event: ChangeEvent | DisconnectEvent) -> None:
    await database.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))


async def publish_change(database: AsyncSession, user_id: UUID, topic: Topic) -> None:
    """Tell the user's devices that `topic` changed, once the caller's transaction commits."""
    await publish_event(database, ChangeEvent(user_id=user_id, topic=topic))


async def disconnect_sessions(
    database: AsyncSession, user_id: UUID, session_ids: Iterable[UUID] | None = None
) -> None:
    """Close the sockets of `session_ids` (default: all), once the caller's transaction commits."""
    targets: Iterable[UUID | None] = [None] if session_ids is None else session_ids
    for session_id in targets:
        await publish_event(database, DisconnectEvent(user_id=user_id, session_id=session_id))
