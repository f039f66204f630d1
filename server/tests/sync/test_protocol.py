"""The rules that all four collections share."""

import asyncio
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import func, select, text, update

from evenday.notes.models import Note
from evenday.sync.models import AppliedWrite
from evenday.sync.revisions import reserve_revisions
from evenday.sync.tasks import purge_applied_writes
from tests.fixtures.journal import (
    build_check_in,
    build_deletion,
    build_edit,
    build_habit,
    build_habit_log,
    build_note,
    build_write,
    format_time,
)
from tests.support import wait_until

COUNT_BLOCKED = text("SELECT count(*) FROM pg_locks WHERE :backend_id = ANY(pg_blocking_pids(pid))")
FUTURE = "2999-01-01T00:00:00.000Z"
EDITS = {
    "/checkins": {"mood": 5},
    "/notes": {"localDate": "2026-03-09"},
    "/habits": {"name": "Morning walk"},
    "/habitlogs": {"done": False},
}


@pytest.fixture(params=EDITS)
def path(request):
    return request.param


@pytest.fixture
async def write(path, device_a):
    """A new record for the collection at `path`, made at 09:00."""
    if path == "/habitlogs":
        return build_habit_log(await device_a.push("/habits", build_habit()))
    return {"/checkins": build_check_in, "/notes": build_note, "/habits": build_habit}[path]()


@pytest.fixture
async def record(path, write, device_a):
    return await device_a.push(path, write)


async def test_second_device_pulls_the_written_content(path, write, record, device_b):
    assert await device_b.pull(path) == [record]
    assert record | write == record | {"writeId": write["writeId"]}


async def test_later_edit_wins_and_keeps_the_id(path, record, device_b):
    edited = await device_b.push(path, build_edit(record, 10, **EDITS[path]))

    assert edited.items() >= EDITS[path].items()
    assert edited["id"] == record["id"]
    assert await device_b.pull(path, afterRevision=record["revision"]) == [edited]


@pytest.mark.parametrize("hour", [8, 9], ids=["earlier", "tie"])
async def test_stale_write_gets_the_stored_record(path, record, device_b, hour):
    assert await device_b.push(path, build_edit(record, hour, **EDITS[path])) == record
    assert await device_b.pull(path) == [record]


async def test_replay_of_a_clamped_write_does_not_undo_a_later_edit(
    path, write, device_a, device_b
):
    write["updatedAt"] = FUTURE
    record = await device_a.push(path, write)
    edited = await device_b.push(path, build_edit(record, 0, updatedAt=FUTURE, **EDITS[path]))

    assert edited["revision"] > record["revision"]
    assert await device_a.push(path, write) == edited


async def test_deletion_leaves_a_tombstone_without_content(path, record, device_a, device_b):
    tombstone = await device_a.push(path, build_deletion(record, 10))

    assert tombstone["deletedAt"] == format_time(10)
    assert not tombstone.keys() & EDITS[path].keys()
    assert await device_b.pull(path) == [tombstone]


@pytest.mark.parametrize(("hour", "expected_deleted_at"), [(10, format_time(11)), (12, None)])
async def test_only_an_edit_after_the_deletion_restores(
    path, record, device_a, device_b, hour, expected_deleted_at
):
    await device_a.push(path, build_deletion(record, 11))

    result = await device_b.push(path, build_edit(record, hour))

    assert result["deletedAt"] == expected_deleted_at


async def test_other_user_reads_nothing(path, record, other_user):
    assert await other_user.pull(path) == []


async def test_other_user_cannot_change_or_delete(path, record, device_a, other_user):
    await other_user.send_batch(path, build_edit(record, 10, **EDITS[path]))
    await other_user.send_batch(path, build_deletion(record, 11))

    assert await device_a.pull(path) == [record]


async def test_other_users_write_id_is_not_a_replay(device_a, other_user):
    write = build_check_in(hour=10, mood=5)
    await device_a.push("/checkins", write)
    await other_user.push("/checkins", build_check_in())

    assert (await other_user.push("/checkins", write))["mood"] == 5


async def test_deletion_erases_the_stored_text(device_a, database):
    note = await device_a.push("/notes", build_note(title="Title"))

    await device_a.push("/notes", build_write(10, id=note["id"], deletedAt=format_time(10)))

    assert (await database.execute(select(Note.title, Note.body))).one() == (None, None)


async def test_future_timestamps_are_clamped(device_a):
    write = build_note(createdAt=FUTURE, updatedAt=FUTURE, deletedAt=FUTURE)

    result = (await device_a.send_batch("/notes", write)).json()

    [record] = result["records"]
    assert record["createdAt"] == record["updatedAt"] == record["deletedAt"] <= result["serverTime"]


async def test_clamping_keeps_the_order_of_two_edits_in_one_batch(device_a):
    build_future_write = partial(build_check_in, updatedAt=FUTURE)

    await device_a.push_all("/checkins", [build_future_write(mood=1), build_future_write(mood=2)])

    assert [record["mood"] for record in await device_a.pull("/checkins")] == [2]


async def test_instants_are_returned_in_utc_with_milliseconds(device_a):
    note = await device_a.push("/notes", build_note(updatedAt="2026-03-10T04:00:00.123987+08:00"))

    assert note["updatedAt"] == "2026-03-09T20:00:00.123Z"
    assert note["localDate"] == "2026-03-10"


async def test_empty_batch_returns_the_server_time(device_a):
    result = (await device_a.send_batch("/notes")).json()

    assert result["records"] == []
    assert datetime.fromisoformat(result["serverTime"]) <= datetime.now(UTC)


async def test_pages_cover_every_record_once(device_a):
    records = await device_a.push_all("/notes", [build_note() for _ in range(4)])

    first = await device_a.get_json("/notes", limit=2)
    second = await device_a.get_json("/notes", limit=2, afterRevision=records[1]["revision"])

    assert first["records"] + second["records"] == records
    assert (first["hasMore"], second["hasMore"]) == (True, False)


async def test_from_date_is_inclusive(device_a):
    writes = [build_check_in(localDate=date) for date in ("2026-03-09", "2026-03-10")]
    _, recent = await device_a.push_all("/checkins", writes)

    assert await device_a.pull("/checkins", fromDate="2026-03-10") == [recent]


async def test_from_date_is_ignored_by_habits(device_a):
    habit = await device_a.push("/habits", build_habit())

    assert await device_a.pull("/habits", fromDate="2027-01-01") == [habit]


async def test_status_counts_only_the_users_records(device_a, other_user):
    notes = await device_a.push_all("/notes", [build_note(), build_note()])
    await other_user.push("/checkins", build_check_in())

    status = await device_a.get_json("/sync/status")

    assert status["notes"] == {"recordCount": 2, "latestRevision": notes[1]["revision"]}
    assert status["checkIns"] == {"recordCount": 0, "latestRevision": 0}


async def test_write_waits_for_an_uncommitted_lower_revision(device_a, database):
    reservation = await reserve_revisions(database, device_a.account.id, "notes", 1)
    backend_id = await database.scalar(func.pg_backend_pid())
    push = asyncio.create_task(device_a.push("/notes", build_note()))

    await wait_until(lambda: database.scalar(COUNT_BLOCKED, {"backend_id": backend_id}))
    await database.commit()

    assert (await push)["revision"] > reservation.revisions[-1]


async def test_concurrent_first_check_ins_become_one(device_a, device_b):
    await asyncio.gather(
        device_a.push("/checkins", build_check_in(hour=9, mood=2)),
        device_b.push("/checkins", build_check_in(hour=10, mood=4)),
    )

    assert [record["mood"] for record in await device_a.pull("/checkins")] == [4]


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(89, 1), (91, 0)])
async def test_write_ids_are_kept_for_90_days(device_a, database, age_in_days, expected_count):
    await device_a.push("/notes", build_note())
    applied_at = func.now() - timedelta(days=age_in_days)
    await database.execute(update(AppliedWrite).values(applied_at=applied_at))

    await purge_applied_writes(database)

    assert await database.scalar(func.count(AppliedWrite.write_id)) == expected_count
