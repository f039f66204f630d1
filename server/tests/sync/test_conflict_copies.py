from uuid import uuid4

import pytest

from tests.fixtures.journal import (
    LOCAL_DATE,
    build_check_in,
    build_deletion,
    build_edit,
    build_note,
)


async def list_copies(device):
    notes = await device.pull("/notes")
    return [note for note in notes if note.get("title") == "Copy from another device"]


async def list_copied_bodies(device):
    return [note["body"] for note in await list_copies(device)]


@pytest.fixture
async def note(device_a):
    return await device_a.push("/notes", build_note(body="Original"))


@pytest.mark.parametrize(
    ("second_hour", "expected_winner", "expected_copy"), [(10, "A", "B"), (12, "B", "A")]
)
async def test_loser_of_concurrent_edits_is_copied(
    note, device_a, device_b, second_hour, expected_winner, expected_copy
):
    await device_a.push("/notes", build_edit(note, 11, body="A"))

    winner = await device_b.push("/notes", build_edit(note, second_hour, body="B"))

    [copy] = await list_copies(device_a)
    assert winner["body"] == expected_winner
    assert (copy["body"], copy["localDate"]) == (expected_copy, LOCAL_DATE)


async def test_edit_of_the_current_revision_makes_no_copy(note, device_b):
    await device_b.push("/notes", build_edit(note, 10, body="Rewritten"))

    assert await list_copies(device_b) == []


async def test_edit_after_a_lost_response_makes_no_copy(note, device_a):
    await device_a.push("/notes", build_edit(note, 10, body="Second"))
    await device_a.push("/notes", build_edit(note, 11, body="Third"))

    assert await list_copies(device_a) == []


async def test_replay_of_a_losing_write_makes_one_copy(note, device_a, device_b):
    await device_a.push("/notes", build_edit(note, 11, body="A"))
    losing_write = build_edit(note, 10, body="B")

    await device_b.push_all("/notes", [losing_write, losing_write])
    await device_b.push("/notes", losing_write)

    assert await list_copied_bodies(device_a) == ["B"]


@pytest.mark.parametrize(
    ("winning_body", "expected"), [("I was happy today", []), ("unhappy", ["happy"])]
)
async def test_text_that_the_winner_contains_is_not_copied(
    note, device_a, device_b, winning_body, expected
):
    await device_a.push("/notes", build_edit(note, 10, body="happy"))
    await device_b.push("/notes", build_edit(note, 11, body=winning_body))

    assert await list_copied_bodies(device_a) == expected


async def test_lost_title_is_copied(note, device_a, device_b):
    await device_a.push("/notes", build_edit(note, 10, title="Monday"))
    await device_b.push("/notes", build_edit(note, 11, body="Original, extended"))

    assert await list_copied_bodies(device_a) == ["Monday"]


async def test_edit_that_a_concurrent_deletion_discards_is_copied(note, device_a, device_b):
    await device_a.push("/notes", build_edit(note, 10, body="Unseen"))
    await device_b.push("/notes", build_deletion(note, 11))

    assert await list_copied_bodies(device_a) == ["Unseen"]


async def test_lost_recording_is_copied(note, device_a, device_b):
    recording = {"audioKey": str(uuid4()), "audioSeconds": 12}
    await device_a.push("/notes", build_edit(note, 10, **recording))
    await device_b.push("/notes", build_edit(note, 11))

    [copy] = await list_copies(device_a)
    assert copy.items() >= (recording | {"body": "Voice note"}).items()


async def test_voice_note_placeholder_is_not_copied(device_a, device_b):
    note = await device_a.push("/notes", build_note(body="Voice note", audioKey=str(uuid4())))
    await device_a.push("/notes", build_edit(note, 10, audioSeconds=5))
    await device_b.push("/notes", build_edit(note, 11, body="Typed later"))

    assert await list_copies(device_a) == []


async def test_check_in_texts_and_own_stressors_are_copied(device_a, device_b):
    texts = {"note": "Long day", "positiveText": "Tea", "stressors": ["Work", "Moving"]}
    await device_a.push("/checkins", build_check_in(kind="full", **texts))
    await device_b.push("/checkins", build_check_in(hour=10, kind="full"))

    assert await list_copied_bodies(device_a) == ["Long day\n\nTea\n\nMoving"]


async def test_conflicting_answers_without_text_make_no_copy(device_a, device_b):
    await device_b.push("/checkins", build_check_in(hour=10, mood=4))

    record = await device_a.push("/checkins", build_check_in(hour=9, mood=2))

    assert record["mood"] == 4
    assert await device_a.pull("/notes") == []


async def test_text_past_the_body_limit_is_split_between_copies(device_a, device_b):
    note_text = "x" * 10_000
    await device_a.push(
        "/checkins", build_check_in(kind="full", note=note_text, positiveText="Tea")
    )
    await device_b.push("/checkins", build_check_in(hour=10, kind="full"))

    assert await list_copied_bodies(device_a) == [note_text, "Tea"]


async def test_merged_note_is_copied_when_a_concurrent_upgrade_replaces_it(device_a, device_b):
    await device_a.push("/checkins", build_check_in(hour=9, kind="full", note="A"))
    await device_b.push("/checkins", build_check_in(hour=10, kind="quick"))

    await device_b.push("/checkins", build_check_in(hour=11, kind="full", note="B"))

    assert await list_copied_bodies(device_a) == ["A"]
