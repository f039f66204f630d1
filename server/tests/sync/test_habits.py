import pytest

from tests.fixtures.journal import (
    build_deletion,
    build_edit,
    build_habit,
    build_habit_log,
    format_time,
)
from tests.support import list_invalid_fields


@pytest.fixture
async def habit(device_a):
    return await device_a.push("/habits", build_habit())


async def test_archived_follows_archived_at(habit, device_a):
    archived = await device_a.push("/habits", build_edit(habit, 10, archivedAt=format_time(10)))

    assert (habit["archived"], archived["archived"]) == (False, True)


async def test_deleting_a_habit_tombstones_only_its_logs(habit, device_a):
    kept_habit = await device_a.push("/habits", build_habit())
    writes = [build_habit_log(habit, localDate=f"2026-03-0{day}") for day in (1, 2, 3)]
    logs = await device_a.push_all("/habitlogs", [*writes, build_habit_log(kept_habit)])

    await device_a.push("/habits", build_deletion(habit, 10))

    changes = await device_a.pull("/habitlogs", afterRevision=logs[-1]["revision"])
    assert [(log["habitId"], log["deletedAt"]) for log in changes] == [
        (habit["id"], format_time(10))
    ] * 3
    assert len({log["revision"] for log in changes}) == 3


async def test_stale_habit_deletion_keeps_the_logs(habit, device_a, device_b):
    log = await device_a.push("/habitlogs", build_habit_log(habit))

    await device_b.push("/habits", build_deletion(habit, 8))

    assert await device_a.pull("/habitlogs") == [log]


async def test_late_log_of_a_deleted_habit_becomes_a_tombstone(habit, device_a, device_b):
    await device_a.push("/habits", build_deletion(habit, 10))

    log = await device_b.push("/habitlogs", build_habit_log(habit, hour=11))

    assert log["deletedAt"] == format_time(10)


async def test_log_cannot_attach_to_another_users_habit(habit, other_user):
    response = await other_user.send_batch("/habitlogs", build_habit_log(habit))

    assert list_invalid_fields(response) == ["records.0.habitId"]


async def test_other_users_deletion_of_the_same_id_keeps_the_logs(habit, device_a, other_user):
    log = await device_a.push("/habitlogs", build_habit_log(habit))

    await other_user.push("/habits", build_deletion(habit, 10))

    assert await device_a.pull("/habitlogs") == [log]


async def test_habit_limit_names_only_the_excess_new_habits(habit, device_a):
    await device_a.push_all("/habits", [build_habit() for _ in range(198)])

    writes = [build_habit(), build_habit(), build_edit(habit, 10, name="Renamed")]
    response = await device_a.send_batch("/habits", *writes)

    assert list_invalid_fields(response) == ["records.1"]
    assert "200" in response.json()["message"]


async def test_deleted_habits_do_not_count_toward_the_limit(habit, device_a):
    await device_a.push_all("/habits", [build_habit() for _ in range(199)])

    response = await device_a.send_batch("/habits", build_habit(), build_deletion(habit, 10))

    assert response.status_code == 200


async def test_refused_write_can_be_retried_with_the_same_write_id(habit, device_a):
    log = await device_a.push("/habitlogs", build_habit_log(habit))
    edit = build_edit(log, 10, done=False)
    await device_a.send_batch("/habitlogs", edit, build_habit_log(build_habit()))

    assert await device_a.pull("/habitlogs") == [log]
    assert (await device_a.push("/habitlogs", edit))["done"] is False
