import json

import pytest

from tests.fixtures.journal import build_check_in, build_habit, build_habit_log, build_note
from tests.support import list_invalid_fields

BUILDERS = {
    "/checkins": build_check_in,
    "/notes": build_note,
    "/habits": build_habit,
    "/habitlogs": lambda: build_habit_log(build_habit()),
}


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [
        ("/checkins", "mood", 6),
        ("/checkins", "mood", True),
        ("/checkins", "mood", "3"),
        ("/checkins", "mood", None),
        ("/checkins", "positiveMoment", None),
        ("/checkins", "sleepHours", 7.25),
        ("/checkins", "sleepHours", 24.5),
        ("/checkins", "sleepHours", float("nan")),
        ("/checkins", "kind", "other"),
        ("/checkins", "kind", "\ud83d"),
        ("/checkins", "writeId", "\ud83d"),
        ("/checkins", "createdAt", "2026-03-10T\ud83d"),
        ("/checkins", "sleepHours", 10**400),
        ("/checkins", "localDate", "2026-02-30"),
        ("/checkins", "localDate", 0),
        ("/checkins", "positiveText", "x" * 501),
        ("/checkins", "stressors", ["x"] * 21),
        ("/checkins", "updatedAt", "2026-03-10T09:00:00"),
        ("/checkins", "updatedAt", "0001-01-01T00:00:00+14:00"),
        ("/checkins", "deletedAt", "yesterday"),
        ("/checkins", "baseRevision", 2**63),
        ("/checkins", "writeId", "1"),
        ("/notes", "body", ""),
        ("/notes", "body", "x" * 10_001),
        ("/notes", "body", "a\x00b"),
        ("/notes", "body", "\ud83d"),
        ("/notes", "title", "x" * 121),
        ("/notes", "audioKey", "../file"),
        ("/notes", "audioSeconds", 301),
        ("/habits", "name", ""),
        ("/habits", "name", "x" * 61),
        ("/habits", "type", "quit"),
        ("/habitlogs", "done", "yes"),
    ],
    ids=lambda value: ascii(value)[:20],
)
async def test_invalid_value_names_its_field_and_stores_nothing(device_a, path, field, value):
    body = json.dumps({"records": [BUILDERS[path](), BUILDERS[path]() | {field: value}]})
    headers = device_a.account.headers | {"Content-Type": "application/json"}

    response = await device_a.client.put(path, content=body, headers=headers)

    assert list_invalid_fields(response) == [f"records.1.{field}"]
    assert await device_a.pull(path) == []


async def test_absent_answer_is_named_in_camel_case(device_a):
    write = build_check_in()
    del write["sleepQuality"]

    response = await device_a.send_batch("/checkins", write)

    assert list_invalid_fields(response) == ["records.0.sleepQuality"]


async def test_lengths_count_code_points(device_a):
    body = "🙂" * 10_000

    assert (await device_a.push("/notes", build_note(body=body)))["body"] == body


async def test_oversized_batch_names_the_limit(device_a):
    response = await device_a.send_batch("/notes", *(build_note() for _ in range(201)))

    assert list_invalid_fields(response) == ["records"]
    assert "200" in response.json()["message"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("limit", 1001),
        ("limit", 0),
        ("afterRevision", 2**63),
        ("fromDate", "0"),
        ("fromDate", "\0"),
    ],
)
async def test_invalid_query_names_its_parameter(device_a, name, value):
    response = await device_a.request("GET", "/checkins", params={name: value})

    assert list_invalid_fields(response) == [name]
