from itertools import product

import pytest

from tests.fixtures.journal import ANSWERS, build_check_in, build_deletion

FULL_FIELDS = {"kind": "full", "stressors": ["Work"], "note": "Long day"}
LEVEL_FIELDS = ("mood", "sleepQuality", "energyBalance", "calm", "focus", "connection")


@pytest.fixture(params=["in order", "reversed"])
def merge_writes(request, device_a, device_b):
    """Push two writes from two devices, in each arrival order, and return the stored record."""

    async def push_writes(*writes):
        pushes = list(zip((device_a, device_b), writes, strict=True))
        for device, write in pushes if request.param == "in order" else reversed(pushes):
            await device.push("/checkins", write)
        [record] = await device_a.pull("/checkins")
        return record

    return push_writes


@pytest.mark.parametrize(
    ("levels", "expected_score"),
    [((1,) * 6, 0), ((4, 1, 1, 1, 1, 1), 13), ((4, 4, 4, 3, 3, 3), 63), ((5,) * 6, 100)],
)
async def test_combined_score_rounds_half_up(device_a, levels, expected_score):
    write = build_check_in(**dict(zip(LEVEL_FIELDS, levels, strict=True)))

    assert (await device_a.push("/checkins", write))["combinedScore"] == expected_score


async def test_imported_check_in_may_lack_answers_and_then_has_no_score(device_a):
    write = build_check_in(kind="imported", **dict.fromkeys(ANSWERS) | {"mood": 4})

    record = await device_a.push("/checkins", write)

    assert (record["mood"], record["calm"], record["combinedScore"]) == (4, None, None)


async def test_later_quick_check_in_keeps_the_full_fields(merge_writes, device_a):
    record = await merge_writes(build_check_in(**FULL_FIELDS), build_check_in(hour=10, mood=5))

    assert record.items() >= (FULL_FIELDS | {"mood": 5, "combinedScore": 58}).items()
    assert await device_a.pull("/notes") == []


async def test_later_full_check_in_replaces_a_quick_one(merge_writes):
    record = await merge_writes(build_check_in(mood=1), build_check_in(hour=10, **FULL_FIELDS))

    assert record.items() >= (FULL_FIELDS | {"mood": 3}).items()


@pytest.mark.parametrize(("kind", "import_hour"), list(product(["quick", "full"], [8, 10])))
async def test_import_never_replaces_a_check_in(merge_writes, kind, import_hour):
    imported = build_check_in(hour=import_hour, kind="imported", mood=1)

    record = await merge_writes(build_check_in(kind=kind), imported)

    assert (record["kind"], record["mood"]) == (kind, 3)


async def test_import_fills_a_deleted_day(device_a):
    record = await device_a.push("/checkins", build_check_in())
    await device_a.push("/checkins", build_deletion(record, 10))

    imported = await device_a.push("/checkins", build_check_in(hour=11, kind="imported"))

    assert imported["kind"] == "imported"


async def test_check_in_after_a_deletion_inherits_nothing(device_a):
    record = await device_a.push("/checkins", build_check_in(**FULL_FIELDS))

    writes = [build_deletion(record, 10), build_check_in(hour=11)]
    _, redone = await device_a.push_all("/checkins", writes)

    assert (redone["kind"], redone["note"], redone["stressors"]) == ("quick", None, [])
