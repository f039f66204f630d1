"""The production layout: two API processes, two prefork workers and beat, with Redis as broker."""

import json
from contextlib import ExitStack

import psutil
import pytest
from sqlalchemy import func, text, update

from evenday.audio.storage import get_export_path
from evenday.auth.rate_limits import RESET_MAIL_PER_ACCOUNT
from evenday.core.settings import get_settings
from evenday.jobs.models import Job
from tests.exports.requests import run_export, start_export, wait_for_export
from tests.fixtures.database import lock_table, wait_until_blocked
from tests.fixtures.journal import Device, build_note
from tests.fixtures.processes import (
    create_http_client,
    kill_process_group,
    run_api,
    run_celery,
    run_command,
)
from tests.live.sockets import connect_socket, receive_message
from tests.support import find_free_port, wait_until

# The last table that an export reads. Its file is already open by then.
LAST_EXPORTED_TABLE = "habit_logs"
APPLICATION_NAME = "cluster"


@pytest.fixture(scope="module")
def environment(migrated_database, tmp_path_factory):
    port = find_free_port()
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_command("redis-server", *options, "--dir", tmp_path_factory.mktemp("redis")):
        environment = {
            "CELERY_BROKER_URL": f"redis://127.0.0.1:{port}",
            "PGAPPNAME": APPLICATION_NAME,
        }
        with run_celery("beat", environment=environment):
            yield environment


@pytest.fixture(scope="module")
def addresses(environment):
    with run_api(environment=environment) as api_a, run_api(environment=environment) as api_b:
        yield api_a.address, api_b.address


@pytest.fixture
def workers(environment):
    with ExitStack() as stack:
        yield [
            stack.enter_context(
                run_celery("worker", "--concurrency=1", f"-n{name}", environment=environment)
            )
            for name in ("a", "b")
        ]


@pytest.fixture
async def devices(addresses, account):
    """Two devices of one user, each on its own API process."""
    address_a, address_b = addresses
    async with create_http_client(address_a) as client_a, create_http_client(address_b) as client_b:
        yield Device(client_a, account), Device(client_b, await account.add_device())


async def subscribe_device(socket, device):
    await socket.send(json.dumps({"token": device.account.token}))
    assert await receive_message(socket) == {"type": "ready"}


async def wait_for_topic(socket, topic):
    while (await receive_message(socket))["topic"] != topic:
        pass


async def download_note_bodies(device, job):
    response = await device.client.get(job["url"].removeprefix(get_settings().public_url))
    return [note["body"] for note in response.json()["notes"]]


def is_writing_export(worker):
    children = psutil.Process(worker.pid).children()
    return any("/exports/" in file.path for child in children for file in child.open_files())


async def test_write_on_one_process_reaches_a_socket_on_the_other(addresses, devices):
    device_a, device_b = devices
    async with connect_socket(addresses[1]) as socket:
        await subscribe_device(socket, device_b)

        note = await device_a.push("/notes", build_note())

        await wait_for_topic(socket, "notes")
    assert await device_b.pull("/notes") == [note]


async def test_processes_share_a_rate_limit(devices, account):
    statuses = []
    for index in range(RESET_MAIL_PER_ACCOUNT.max_count + 1):
        client = devices[index % 2].client
        response = await client.post("/auth/forgot", json={"email": account.email})
        statuses.append(response.status_code)

    assert 429 not in statuses[:-1]
    assert statuses[-1] == 429


async def test_two_jobs_run_on_two_workers(workers, devices):
    device_a, device_b = devices
    await device_a.push("/notes", build_note(body="Exported"))

    async with lock_table(LAST_EXPORTED_TABLE):
        job_ids = [await start_export(device_a), await start_export(device_b)]
        await wait_until(lambda: all(is_writing_export(worker) for worker in workers))

    for device, job_id in zip((device_b, device_a), job_ids, strict=True):
        job = await wait_for_export(device, job_id)
        assert await download_note_bodies(device, job) == ["Exported"]


async def test_beat_restarts_the_export_of_a_killed_worker(workers, devices, account, database):
    device, _ = devices
    await device.push("/notes", build_note(body="Exported"))

    async with lock_table(LAST_EXPORTED_TABLE):
        job_id = await start_export(device)
        await wait_until_blocked(1)
        [busy_worker] = filter(is_writing_export, workers)
        kill_process_group(busy_worker)
    # Skips the 30 seconds of backoff.
    await database.execute(update(Job).values(retry_at=func.now()))
    await database.commit()

    job = await wait_for_export(device, job_id)
    assert await download_note_bodies(device, job) == ["Exported"]
    export_path = get_export_path(account.id, job_id)
    assert list(export_path.parent.iterdir()) == [export_path]


async def test_export_completes_after_all_connections_are_dropped(workers, devices, database):
    device, _ = devices
    await run_export(device)

    terminations = await database.scalars(
        text(f"""
            SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
            WHERE datname = current_database() AND application_name = '{APPLICATION_NAME}'
        """)
    )

    assert any(terminations)
    assert (await run_export(device))["status"] == "succeeded"
