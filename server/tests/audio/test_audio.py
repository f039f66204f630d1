import time
from datetime import timedelta

import pytest
from itsdangerous import TimestampSigner
from sqlalchemy import update

from evenday.audio.models import Recording
from evenday.audio.storage import MAX_RECORDING_BYTES, get_recording_path, get_user_directory
from evenday.audio.tasks import purge_unreferenced_recordings
from tests.audio.containers import build_box, build_mp4, build_webm
from tests.audio.uploads import AUDIO_KEY, RECORDING, upload_recording
from tests.auth.support import get_error
from tests.fixtures.journal import build_deletion, build_edit, build_note
from tests.support import list_invalid_fields


async def get_link(device):
    return (await device.get_json(f"/audio/{AUDIO_KEY}"))["url"]


async def run_purge(database, hours_later=0):
    since = Recording.unreferenced_since - timedelta(hours=hours_later)
    await database.execute(update(Recording).values(unreferenced_since=since))
    await purge_unreferenced_recordings(database)
    await database.commit()


@pytest.fixture
async def note(device_a):
    return await device_a.push("/notes", build_note(audioKey=AUDIO_KEY, audioSeconds=3))


@pytest.fixture
async def link(note, device_a):
    await upload_recording(device_a)
    return await get_link(device_a)


@pytest.mark.parametrize(
    ("content", "media_type"), [(RECORDING, "audio/mp4"), (build_webm(), "audio/webm")]
)
async def test_second_device_downloads_without_a_header(
    note, device_a, device_b, client, content, media_type
):
    upload = await upload_recording(device_a, content)

    download = await client.get(await get_link(device_b))

    assert upload.json() == {"audioKey": AUDIO_KEY}
    assert download.content == content
    assert download.headers["content-type"] == media_type
    assert download.headers["cache-control"] == "no-store"


async def test_range_request_gets_partial_content(link, client):
    response = await client.get(link, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


async def test_head_request_gets_the_length(link, client):
    assert (await client.head(link)).headers["content-length"] == str(len(RECORDING))


async def test_retried_upload_leaves_one_file(link, device_a):
    assert (await upload_recording(device_a)).status_code == 200

    path = get_recording_path(device_a.account.id, AUDIO_KEY)
    assert list(path.parent.iterdir()) == [path]


@pytest.mark.parametrize(("age_in_hours", "expected_status"), [(23.9, 200), (24.1, 404)])
async def test_link_is_valid_for_24_hours(link, client, monkeypatch, age_in_hours, expected_status):
    later = int(time.time() + age_in_hours * 3600)
    monkeypatch.setattr(TimestampSigner, "get_timestamp", lambda _self: later)

    assert (await client.get(link)).status_code == expected_status


async def test_altered_link_is_refused(link, client):
    assert (await client.get(link.replace("token=", "token=A"))).status_code == 404


async def test_deleting_the_note_invalidates_the_link(link, note, device_a, client):
    await device_a.push("/notes", build_deletion(note, 10))

    assert (await client.get(link)).status_code == 404


async def test_deleting_the_account_removes_link_and_files(link, device_a, client):
    await device_a.request("DELETE", "/account")

    assert (await client.get(link)).status_code == 404
    assert not get_user_directory(device_a.account.id).exists()


async def test_key_is_not_found_before_the_upload(note, device_a):
    assert (await device_a.request("GET", f"/audio/{AUDIO_KEY}")).status_code == 404


async def test_key_is_not_found_without_a_note(device_a):
    await upload_recording(device_a)

    assert (await device_a.request("GET", f"/audio/{AUDIO_KEY}")).status_code == 404


async def test_other_user_cannot_attach_the_recording(link, other_user):
    await other_user.push("/notes", build_note(audioKey=AUDIO_KEY))

    assert (await other_user.request("GET", f"/audio/{AUDIO_KEY}")).status_code == 404


async def test_other_user_cannot_overwrite_the_recording(link, other_user, client):
    await upload_recording(other_user, build_mp4(b"other samples"))

    assert (await client.get(link)).content == RECORDING


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<html></html>",
        build_mp4(handler_type=b"vide"),
        build_box(b"ftyp", b"heic"),
        build_mp4(bytes(100))[:60],
    ],
    ids=["empty", "html", "silent video", "image", "truncated"],
)
async def test_non_audio_upload_is_refused_and_the_note_is_kept(note, device_a, content):
    assert list_invalid_fields(await upload_recording(device_a, content)) == ["file"]
    assert await device_a.pull("/notes") == [note]


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
async def test_oversized_upload_names_the_limit(device_a, excess_bytes):
    response = await upload_recording(device_a, bytes(MAX_RECORDING_BYTES + excess_bytes))

    assert response.status_code == 413
    assert "15 MB" in response.json()["message"]


async def test_upload_at_the_limit_is_accepted(device_a):
    content = build_mp4(bytes(MAX_RECORDING_BYTES - len(build_mp4(b""))))

    assert (await upload_recording(device_a, content)).status_code == 200


async def test_invalid_id_is_named(device_a):
    assert list_invalid_fields(await upload_recording(device_a, audio_key="../x")) == ["id"]


async def test_missing_file_is_named(device_a):
    response = await device_a.request("POST", "/audio", data={"id": AUDIO_KEY})

    assert list_invalid_fields(response) == ["file"]


@pytest.mark.parametrize(("hours_later", "is_kept"), [(23, True), (25, False)])
async def test_unreferenced_recording_is_purged_after_24_hours(
    device_a, database, hours_later, is_kept
):
    await upload_recording(device_a)

    await run_purge(database, hours_later)

    assert get_recording_path(device_a.account.id, AUDIO_KEY).exists() == is_kept


async def test_recording_whose_note_arrives_late_is_not_purged(device_a, database, client):
    await upload_recording(device_a)
    await device_a.push("/notes", build_note(audioKey=AUDIO_KEY))

    await run_purge(database, hours_later=25)

    assert (await client.get(await get_link(device_a))).content == RECORDING


async def test_recording_is_purged_24_hours_after_its_note_is_deleted(
    link, note, device_a, database
):
    path = get_recording_path(device_a.account.id, AUDIO_KEY)
    await run_purge(database, hours_later=25)
    await device_a.push("/notes", build_deletion(note, 10))

    await run_purge(database, hours_later=23.99)
    assert path.exists()
    await run_purge(database, hours_later=0.02)
    assert not path.exists()


@pytest.fixture
async def purged_recording(link, note, device_a, database):
    await device_a.push("/notes", build_deletion(note, 10))
    await run_purge(database, hours_later=25)


@pytest.fixture
async def revived_note(purged_recording, note, device_b):
    return await device_b.push("/notes", build_edit(note, 11, body="Edited later"))


async def test_purged_recording_without_a_note_is_not_listed(purged_recording, device_a):
    assert await device_a.get_json("/audio/purged") == {"audioKeys": []}


async def test_purged_recording_of_a_revived_note_is_listed_for_its_owner_only(
    revived_note, device_a, other_user
):
    assert await device_a.get_json("/audio/purged") == {"audioKeys": [AUDIO_KEY]}
    assert await other_user.get_json("/audio/purged") == {"audioKeys": []}


async def test_purged_recording_has_its_own_error_code(revived_note, device_b):
    response = await device_b.request("GET", f"/audio/{AUDIO_KEY}")

    assert get_error(response) == (410, "recording_purged")


async def test_new_upload_restores_a_purged_recording(revived_note, device_a, device_b, client):
    await upload_recording(device_a)

    assert (await client.get(await get_link(device_b))).content == RECORDING
    assert await device_a.get_json("/audio/purged") == {"audioKeys": []}
