import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, text, update

from evenday.core.celery import celery_app
from evenday.core.tasks import purge_consumed_messages
from evenday.exports.tasks import build_export
from evenday.jobs import service
from evenday.jobs.models import Job
from evenday.jobs.service import MAX_ATTEMPT_COUNT, enqueue_job, run_job
from evenday.jobs.tasks import enqueue_overdue_jobs, purge_expired_jobs
from tests.support import wait_until


async def get_status(database):
    return await database.scalar(select(Job.status))


async def wait_until_succeeded(database):
    await wait_until(lambda: database.scalar(select(Job.status == "succeeded")))


@pytest.fixture
def published_ids(monkeypatch):
    """Replaces the broker, as if it lost every message."""
    job_ids = []
    monkeypatch.setattr(service, "publish_job", lambda _name, job_id: job_ids.append(job_id))
    return job_ids


@pytest.fixture
async def job_id(published_ids, database, account):
    job = await enqueue_job(database, build_export, account.id)
    await database.commit()
    return job.id


async def test_job_is_published_only_after_the_commit(published_ids, database, account):
    job = await enqueue_job(database, build_export, account.id)
    assert published_ids == []

    await database.commit()

    assert await wait_until(lambda: published_ids) == [job.id]


async def test_duplicate_messages_run_the_handler_once(job_id):
    runs = []

    async def record_run(_database, job):
        runs.append(job.id)

    await asyncio.gather(run_job(record_run, job_id), run_job(record_run, job_id))
    await run_job(record_run, job_id)

    assert runs == [job_id]


async def test_failing_job_stays_pending_until_its_last_attempt(job_id, database):
    async def raise_error(_database, _job):
        raise ConnectionError

    statuses = []
    for _ in range(MAX_ATTEMPT_COUNT):
        await run_job(raise_error, job_id)
        statuses.append(await get_status(database))

    assert statuses == ["pending"] * (MAX_ATTEMPT_COUNT - 1) + ["failed"]


async def test_interrupted_job_can_run_again(job_id, database):
    has_started = asyncio.Event()

    async def block_forever(_database, _job):
        has_started.set()
        await asyncio.Event().wait()

    attempt = asyncio.create_task(run_job(block_forever, job_id))
    await has_started.wait()
    attempt.cancel()
    await asyncio.wait([attempt])
    await run_job(build_export, job_id)

    assert await get_status(database) == "succeeded"


async def test_beat_recovers_a_job_whose_message_was_lost(worker, job_id, database):
    await database.execute(update(Job).values(retry_at=func.now()))
    await database.commit()

    celery_app.send_task("evenday.jobs.tasks.enqueue_overdue_jobs")

    await wait_until_succeeded(database)


async def test_job_that_is_not_overdue_is_not_enqueued_again(job_id, database):
    retry_at = await database.scalar(select(Job.retry_at))

    await enqueue_overdue_jobs(database)

    assert await database.scalar(select(Job.retry_at)) == retry_at


async def test_consumed_messages_are_purged(worker, database, account):
    await enqueue_job(database, build_export, account.id)
    await database.commit()
    await wait_until_succeeded(database)

    await purge_consumed_messages(database)

    assert await database.scalar(text("SELECT count(*) FROM kombu_message")) == 0


@pytest.mark.parametrize(("age_in_hours", "expected_count"), [(23, 1), (25, 0)])
async def test_jobs_are_purged_after_24_hours(job_id, database, age_in_hours, expected_count):
    created_at = func.now() - timedelta(hours=age_in_hours)
    await database.execute(update(Job).values(created_at=created_at))

    await purge_expired_jobs(database)

    assert await database.scalar(func.count(Job.id)) == expected_count
