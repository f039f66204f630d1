import io
import json
import os
import time
from datetime import timedelta

import pytest
from sqlalchemy import func, update

from evenday.audio.models import Recording
from evenday.audio.storage import get_export_path, get_user_directory
from evenday.exports import document, tasks
from evenday.jobs.models import Job
from evenday.jobs.service import run_job
from evenday.jobs.tasks import purge_expired_jobs
from tests.audio.uploads import AUDIO_KEY, RECORDING, upload_recording
from tests.exports.requests import run_export
from tests.fixtures.journal import (
    build_check_in,
    build_deletion,
    build_habit,
    build_habit_log,
    build_note,
)
from tests.insights.requests import INSIGHT, replace_insights


async def download_export(device):
    return (await device.client.get((await run_export(device))["url"])).json()


def remove_sync_fields(record):
    return {name: value for name, value in record.items() if name not in ("revision", "deletedAt")}


@pytest.fixture
async def job(worker, device_a):
    return await run_export(device_a)


async def test_export_holds_the_live_records(worker, device_a):
    habit = await device_a.push("/habits", build_habit())
    records = {
        "habits": habit,
        "habitLogs": await device_a.push("/habitlogs", build_habit_log(habit)),
        "checkIns": await device_a.push("/checkins", build_check_in(supportRequested=True)),
        "notes": await device_a.push("/notes", build_note(body='今天很好 "🙂"\n\\')),
    }
    deleted_note = await device_a.push("/notes", build_note())
    await device_a.push("/notes", build_deletion(deleted_note, 10))
    await replace_insights(device_a, INSIGHT)

    export = await download_export(device_a)

    assert export["formatVersion"] == 1
    assert export["user"] == await device_a.get_json("/account")
    assert export["insights"] == (await device_a.get_json("/insights"))["insights"]
    for key, record in records.items():
        assert export[key] == [remove_sync_fields(record)]


async def test_export_links_to_the_recordings(worker, device_a, client):
    await device_a.push("/notes", build_note(audioKey=AUDIO_KEY))
    await upload_recording(device_a)

    [recording] = (await download_export(device_a))["recordings"]

    assert recording["audioKey"] == AUDIO_KEY
    assert (await client.get(recording["url"])).content == RECORDING


async def test_export_has_no_link_to_a_purged_recording(worker, device_a, database):
    await device_a.push("/notes", build_note(audioKey=AUDIO_KEY))
    await upload_recording(device_a)
    await database.execute(update(Recording).values(is_purged=True))
    await database.commit()

    assert (await download_export(device_a))["recordings"] == []


async def test_export_holds_nothing_of_another_user(worker, device_a, other_user):
    await device_a.push("/checkins", build_check_in())
    await device_a.push("/notes", build_note(audioKey=AUDIO_KEY))
    await upload_recording(device_a)
    await replace_insights(device_a, INSIGHT)

    export = await download_export(other_user)

    assert [key for key, value in export.items() if isinstance(value, list) and value] == []


async def test_other_user_cannot_see_the_job(job, other_user):
    assert (await other_user.request("GET", f"/export/{job['id']}")).status_code == 404


async def test_export_link_does_not_open_recordings(job, client):
    assert (await client.get(job["url"].replace("/export", "/recording"))).status_code == 404


async def test_link_expires_with_the_job(job, database, client):
    await database.execute(update(Job).values(created_at=func.now() - timedelta(hours=25)))
    await database.commit()

    assert (await client.get(job["url"])).status_code == 404


async def test_file_is_deleted_with_its_expired_job(job, account, database):
    await database.execute(update(Job).values(created_at=func.now() - timedelta(hours=24.01)))

    await purge_expired_jobs(database)

    assert not get_export_path(account.id, job["id"]).exists()


@pytest.mark.parametrize(("age_in_hours", "is_kept"), [(23, True), (25, False)])
async def test_orphaned_file_is_deleted_after_24_hours(
    job, account, database, age_in_hours, is_kept
):
    path = get_export_path(account.id, job["id"])
    written_at = time.time() - age_in_hours * 3600
    os.utime(path, (written_at, written_at))

    await tasks.purge_orphaned_exports(database)

    assert path.exists() == is_kept


async def test_progress_is_reported_per_fetch(device_a, database, monkeypatch):
    monkeypatch.setattr(document, "ROWS_PER_FETCH", 2)
    await device_a.push_all("/notes", [build_note() for _ in range(5)])
    file, fractions = io.BytesIO(), []

    async def record_progress(fraction):
        fractions.append(fraction)

    await document.write_document(database, device_a.account.id, file, record_progress)

    assert fractions == [0.4, 0.8, 1]
    assert len(json.loads(file.getvalue())["notes"]) == 5


async def test_account_deleted_as_the_export_starts_leaves_no_file(device_a, database, monkeypatch):
    job = Job(user_id=device_a.account.id, task_name="export", retry_at=func.now())
    database.add(job)
    await database.commit()

    async def delete_account_first(*arguments):
        await device_a.request("DELETE", "/account")

    monkeypatch.setattr(tasks, "write_document", delete_account_first)
    await run_job(tasks.build_export, job.id)

    assert not get_user_directory(device_a.account.id).exists()
