"""The per-user revision counter. Reserved revisions may stay unused; gaps are harmless."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.core.errors import ConflictError
from evenday.core.schemas import truncate_to_milliseconds
from evenday.live.events import CHANNEL, ChangeEvent, Topic

# One round trip on the hot path. `new_writes` reads from `counter`, so the lock is taken first.
# The user's row is locked before the counter, as in an account deletion, to avoid a deadlock.
RESERVE_REVISIONS = text("""
    WITH counter AS (
        INSERT INTO revision_counters AS counters (user_id, last_revision)
        SELECT id, :revision_count FROM users WHERE id = :user_id FOR KEY SHARE
        ON CONFLICT (user_id)
        DO UPDATE SET last_revision = counters.last_revision + excluded.last_revision
        RETURNING user_id, last_revision
    ), new_writes AS (
        INSERT INTO applied_writes (user_id, write_id)
        SELECT user_id, unnest(CAST(:write_ids AS uuid[])) FROM counter
        ON CONFLICT DO NOTHING
        RETURNING write_id
    )
    SELECT
        last_revision,
        ARRAY(SELECT write_id FROM new_writes),
        clock_timestamp(),
        pg_notify(:channel, :event)
    FROM counter
""")


@dataclass(frozen=True)
class Reservation:
    revisions: range
    new_write_ids: frozenset[UUID]
    locked_at: datetime


async def reserve_revisions(
    database: AsyncSession,
    user_id: UUID,
    topic: Topic,
    revision_count: int,
    write_ids: Sequence[UUID] = (),
) -> Reservation:
    """Lock the user's counter until commit, advance it, record `write_ids` and publish `topic`."""
    result = await database.execute(
        RESERVE_REVISIONS,
        {
            "user_id": user_id,
            "revision_count": revision_count,
            "write_ids": list(write_ids),
            "channel": CHANNEL,
            "event": ChangeEvent(user_id=user_id, topic=topic).model_dump_json(),
        },
    )
    row = result.one_or_none()
    if row is None:
        raise ConflictError
    last_revision, new_write_ids, locked_at, _ = row
    return Reservation(
        revisions=range(last_revision - revision_count + 1, last_revision + 1),
        new_write_ids=frozenset(new_write_ids),
        locked_at=truncate_to_milliseconds(locked_at),
    )
