"""Requests that were authenticated before the account's deletion committed."""

import asyncio

import pytest

from evenday.audio.storage import get_user_directory
from tests.audio.uploads import upload_recording
from tests.auth.support import get_error
from tests.fixtures.database import lock_table, wait_until_blocked
from tests.fixtures.journal import build_note
from tests.insights.requests import INSIGHT, replace_insights

REQUESTS = {
    "note": lambda device: device.send_batch("/notes", build_note()),
    "recording": upload_recording,
    "insights": lambda device: replace_insights(device, INSIGHT),
    "export": lambda device: device.request("POST", "/export"),
    "profile": lambda device: device.request("PATCH", "/account", json={"region": "KR"}),
}


@pytest.mark.parametrize("send_request", REQUESTS.values(), ids=REQUESTS)
async def test_write_behind_a_deletion_gets_a_conflict(device_a, device_b, send_request):
    await device_a.push("/notes", build_note())

    async with lock_table("deleted_accounts"):
        deletion = asyncio.create_task(device_a.request("DELETE", "/account"))
        await wait_until_blocked(1)
        write = asyncio.create_task(send_request(device_b))
        await wait_until_blocked(2)

    assert (await deletion).status_code == 204
    assert get_error(await write) == (409, "conflict")
    assert get_error(await send_request(device_b)) == (401, "account_deleted")
    assert not get_user_directory(device_a.account.id).exists()


async def test_deletion_waits_for_a_write_without_a_deadlock(device_a, device_b):
    await device_a.push("/notes", build_note())

    async with lock_table("notes"):
        write = asyncio.create_task(device_b.send_batch("/notes", build_note()))
        await wait_until_blocked(1)
        deletion = asyncio.create_task(device_a.request("DELETE", "/account"))
        await wait_until_blocked(2)

    assert (await write).status_code == 200
    assert (await deletion).status_code == 204
