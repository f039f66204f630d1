"""Push and pull, shared by all four collections."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from evenday.auth.models import UserSession
from evenday.sync.collection import Collection, Identity, Transition, Version, WriteContext
from evenday.sync.conflict_copies import build_conflict_copies, save_conflict_copies
from evenday.sync.resolution import clamp_timestamps, resolve_write
from evenday.sync.revisions import reserve_revisions
from evenday.sync.schemas import CollectionStatus, PullQuery, Write


class PushResult(TypedDict):
    records: list[Version]
    server_time: datetime


class PullResult(PushResult):
    has_more: bool


def build_version(collection: Collection, write: Write, session: UserSession) -> Version:
    """Return `write` as a row. It gets a new `id` unless the device assigns one."""
    fields = write.model_dump(by_alias=False, exclude={"write_id", "base_revision"})
    version = {"id": uuid4(), "user_id": session.user_id, "device_id": session.id} | fields
    if version["deleted_at"] is not None:
        return collection.erase_content(version)
    return version | collection.derive_columns(version)


async def load_versions(
    context: WriteContext, collection: Collection, incoming: list[Version]
) -> dict[Identity, Version]:
    """Return the stored versions that share an identity with one of `incoming`."""
    identities = {
        name: [version[name] for version in incoming] for name in collection.identity_names
    }
    rows = await context.database.execute(
        collection.select_by_identity, {"user_id": context.user_id, **identities}
    )
    versions = (row._asdict() for row in rows)
    return {collection.get_identity(version): version for version in versions}


async def push_records(
    database: AsyncSession, session: UserSession, collection: Collection, writes: Sequence[Write]
) -> PushResult:
    """Apply `writes` in order and commit. If one is invalid, none is applied."""
    if not writes:
        return {"records": [], "server_time": datetime.now(UTC)}

    incoming = [build_version(collection, write, session) for write in writes]
    write_ids = [write.write_id for write in writes]
    reservation = await reserve_revisions(
        database, session.user_id, collection.topic, len(writes), write_ids
    )
    context = WriteContext(database, session.user_id, reservation.locked_at)
    incoming = await collection.prepare_writes(context, incoming)
    current = await load_versions(context, collection, incoming)

    transitions: list[Transition] = []
    copies: list[Version] = []
    new_write_ids = set(reservation.new_write_ids)
    for index, (write, version) in enumerate(zip(writes, incoming, strict=True)):
        identity = collection.get_identity(version)
        stored = current.get(identity)
        if stored is not None and write.write_id not in new_write_ids:
            continue
        new_write_ids.discard(write.write_id)
        clamped = clamp_timestamps(version, stored, context.now)
        resolution = resolve_write(collection, clamped, stored, write.base_revision)
        if resolution.version is not stored:
            current[identity] = resolution.version | {"revision": reservation.revisions[index]}
            transitions.append(Transition(index, stored, current[identity]))
        if resolution.unseen_loser is not None:
            copies += build_conflict_copies(
                collection, resolution.version, resolution.unseen_loser, context.now
            )

    if transitions:
        await database.execute(collection.upsert, [transition.after for transition in transitions])
        await collection.finish_writes(context, transitions)
    if copies:
        await save_conflict_copies(context, copies)
    await database.commit()
    records = [current[collection.get_identity(version)] for version in incoming]
    return {"records": records, "server_time": datetime.now(UTC)}


async def pull_records(
    database: AsyncSession, user_id: UUID, collection: Collection, query: PullQuery
) -> PullResult:
    result = await database.execute(
        collection.select_page_from_date if query.from_date else collection.select_page,
        {
            "user_id": user_id,
            "after_revision": query.after_revision,
            "from_date": query.from_date,
            "limit": query.limit + 1,
        },
    )
    names = list(result.keys())
    versions = [dict(zip(names, row, strict=True)) for row in result.all()]
    records = [version for version in versions[: query.limit] if not version["is_overflow"]]
    return {
        "records": records,
        "has_more": len(versions) > len(records),
        "server_time": datetime.now(UTC),
    }


async def get_collection_status(
    database: AsyncSession, user_id: UUID, collection: Collection
) -> CollectionStatus:
    model = collection.model
    result = await database.execute(
        select(func.count(), func.max(model.revision)).where(model.user_id == user_id)
    )
    record_count, latest_revision = result.one()
    return CollectionStatus(record_count=record_count, latest_revision=latest_revision or 0)
