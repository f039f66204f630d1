"""Runs real API and worker processes, and searches all their output for private values."""

import logging
import re
from contextlib import ExitStack, asynccontextmanager

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed

from evenday.core.celery import celery_app
from evenday.core.logging import RedactingFormatter
from evenday.core.settings import get_settings
from tests.audio.uploads import AUDIO_KEY, upload_recording
from tests.auth.support import NEW_PASSWORD, sign_in
from tests.exports.requests import run_export, start_export
from tests.fixtures.accounts import PASSWORD
from tests.fixtures.journal import Device, build_check_in, build_note
from tests.fixtures.processes import create_http_client, run_api, run_celery
from tests.live.sockets import connect_socket, receive_message
from tests.support import wait_until

JOURNAL_TEXT = "confidential-journal-text"


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "output.log"


@pytest.fixture(scope="module")
def api_address(migrated_database, log_path):
    celery_app.control.purge()
    with ExitStack() as stack:
        log = stack.enter_context(log_path.open("a"))
        output = {"stdout": log, "stderr": log}
        stack.enter_context(run_celery("worker", "--pool=solo", "--loglevel=info", **output))
        yield stack.enter_context(run_api(**output)).address


@pytest.fixture
async def device(api_address, account):
    async with create_http_client(api_address) as client:
        yield Device(client, account)


@pytest.fixture
def assert_not_logged(log_path, account):
    """Return a check that waits for `expected_text`, the last line that the test causes."""

    async def check_log(expected_text, *private_values):
        await wait_until(lambda: expected_text in log_path.read_text())
        secret_key = get_settings().secret_key.get_secret_value()
        for value in (JOURNAL_TEXT, PASSWORD, account.token, account.email, secret_key):
            assert value not in log_path.read_text()
        for value in private_values:
            assert value not in log_path.read_text()

    return check_log


@asynccontextmanager
async def reject_new_rows(database, table_name):
    """PostgreSQL's message for a violated check quotes the whole row."""
    await database.execute(
        text(f"ALTER TABLE {table_name} ADD CONSTRAINT rejection CHECK (false) NOT VALID")
    )
    await database.commit()
    try:
        yield
    finally:
        await database.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT rejection"))
        await database.commit()


async def test_journal_export_and_signed_links(device, assert_not_logged):
    await device.push("/checkins", build_check_in(positiveText=JOURNAL_TEXT))
    await device.push("/notes", build_note(body=JOURNAL_TEXT, audioKey=AUDIO_KEY))
    await upload_recording(device)
    urls = [
        (await run_export(device))["url"],
        (await device.get_json(f"/audio/{AUDIO_KEY}"))["url"],
    ]

    for url in urls:
        response = await device.client.get(url.removeprefix(get_settings().public_url))
        assert response.status_code == 200

    await assert_not_logged("GET /downloads/recording", *(url.split("token=")[1] for url in urls))


async def test_sign_in_and_password_reset(device, mailbox, assert_not_logged):
    session = (await sign_in(device.client, device.account.email)).json()
    await sign_in(device.client, device.account.email, NEW_PASSWORD)
    await device.client.post("/auth/forgot", json={"email": device.account.email})
    [message] = await wait_until(lambda: mailbox)
    token = re.search(r"token=(\S+)", message.get_body("plain").get_content()).group(1)

    await device.client.get("/reset-password", params={"token": token})
    await device.client.post("/auth/reset", json={"token": token, "password": NEW_PASSWORD})

    await assert_not_logged("POST /auth/reset", session["token"], token, NEW_PASSWORD)


async def test_invalid_requests(api_address, device, assert_not_logged):
    async with connect_socket(api_address) as socket:
        await socket.send(f'{{"token": "{device.account.token}", {JOURNAL_TEXT}')
        with pytest.raises(ConnectionClosed):
            await receive_message(socket)
    await device.send_batch("/checkins", build_check_in(mood=JOURNAL_TEXT))
    await device.request("PUT", "/notes", content=JOURNAL_TEXT)
    await device.client.post("/auth/signup", json={"password": PASSWORD})

    await device.request("GET", "/friends/search", params={"query": JOURNAL_TEXT})

    await assert_not_logged("GET /friends/search")


async def test_database_error_in_a_request(device, database, assert_not_logged):
    async with reject_new_rows(database, "notes"):
        response = await device.send_batch("/notes", build_note(body=JOURNAL_TEXT))

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    await assert_not_logged("psycopg.errors.CheckViolation")


async def test_validation_error_in_a_job(device, database, assert_not_logged):
    await device.push("/checkins", build_check_in())
    await database.execute(text("UPDATE check_ins SET kind = :kind"), {"kind": JOURNAL_TEXT})
    await database.commit()

    await start_export(device)

    await assert_not_logged("ValidationError")


def test_exception_log_has_the_type_and_location_but_no_values(caplog):
    caplog.handler.setFormatter(RedactingFormatter())

    try:
        int(JOURNAL_TEXT)
    except ValueError:
        logging.getLogger(__name__).exception("Conversion failed")

    assert "ValueError" in caplog.text
    assert "test_logging.py" in caplog.text
    assert JOURNAL_TEXT not in caplog.text
