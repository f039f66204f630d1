"""Delivery through a real Celery worker and a real SMTP server."""

import asyncio
import re

import pytest
from sqlalchemy import func, select, update

from evenday.core.celery import celery_app, get_task_name
from evenday.core.settings import get_settings
from evenday.jobs.models import Job
from evenday.jobs.tasks import enqueue_overdue_jobs
from tests.auth.support import NEW_PASSWORD, sign_in
from tests.fixtures.processes import run_module
from tests.support import TIMEOUT_SECONDS, wait_until

OUTAGE_ATTEMPT_COUNT = 2


@pytest.fixture(autouse=True)
def purge_broker():
    """Messages left by earlier tests would delay the worker."""
    celery_app.control.purge()


def run_worker():
    return run_module("celery", "-A", "evenday.worker", "worker", "--pool=solo")


async def request_reset(client, account):
    await client.post("/auth/forgot", json={"email": account.email})


async def start_stub_smtp_server():
    """Return a server that never greets, and the queue of its connections' writers."""
    connections = asyncio.Queue()
    settings = get_settings()
    server = await asyncio.start_server(
        lambda _reader, writer: connections.put_nowait(writer),
        settings.smtp_host,
        settings.smtp_port,
    )
    return server, connections


async def trigger_retry(database):
    """Skip the backoff, then publish the task that beat publishes periodically."""
    await database.execute(update(Job).values(retry_at=func.now()))
    await database.commit()
    celery_app.send_task(get_task_name(enqueue_overdue_jobs))


async def assert_mail_resets_password(client, account, mailbox):
    [message] = await wait_until(lambda: mailbox)
    link = re.search(r"http\S+", message.get_body("plain").get_content()).group()
    page = await client.get(link)
    token = re.search(r'evenday://reset-password\?token=([^"]+)', page.text).group(1)
    await client.post("/auth/reset", json={"token": token, "password": NEW_PASSWORD})

    assert message["To"] == account.email
    assert f'href="{link}"' in message.get_body("html").get_content()
    assert (await sign_in(client, account.email, NEW_PASSWORD)).status_code == 200


async def test_mailed_link_resets_the_password(client, account, mailbox):
    with run_worker():
        await request_reset(client, account)

        await assert_mail_resets_password(client, account, mailbox)


async def test_mail_arrives_after_the_worker_is_killed_while_sending(
    client, account, database, request
):
    stub_server, connections = await start_stub_smtp_server()
    with run_worker() as worker:
        await request_reset(client, account)
        connection = await asyncio.wait_for(connections.get(), TIMEOUT_SECONDS)
        worker.kill()
    connection.close()
    stub_server.close()

    mailbox = request.getfixturevalue("mailbox")
    with run_worker():
        await trigger_retry(database)

        await assert_mail_resets_password(client, account, mailbox)


async def test_mail_arrives_after_an_smtp_outage(client, account, database, request):
    stub_server, connections = await start_stub_smtp_server()
    with run_worker():
        await request_reset(client, account)
        for retry_count in range(OUTAGE_ATTEMPT_COUNT):
            if retry_count > 0:
                await trigger_retry(database)
            connection = await asyncio.wait_for(connections.get(), TIMEOUT_SECONDS)
            connection.close()
        stub_server.close()

        mailbox = request.getfixturevalue("mailbox")
        await trigger_retry(database)

        await assert_mail_resets_password(client, account, mailbox)
        assert await database.scalar(select(Job.attempt_count)) == OUTAGE_ATTEMPT_COUNT + 1
