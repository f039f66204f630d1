"""Sockets connect to a separate server process, so every event crosses processes."""

import json
from contextlib import AsyncExitStack
from typing import get_args

import pytest
from sqlalchemy import delete, text
from websockets.exceptions import ConnectionClosed

from evenday.auth.models import UserSession
from evenday.live.events import CHANNEL, Topic
from tests.audio.uploads import upload_recording
from tests.fixtures.journal import (
    build_check_in,
    build_deletion,
    build_habit,
    build_habit_log,
    build_note,
)
from tests.live.sockets import connect_socket, receive_message
from tests.support import wait_until

LISTENERS = f"pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN {CHANNEL}'"


async def receive_topics(socket, topic_count):
    return {(await receive_message(socket))["topic"] for _ in range(topic_count)}


async def receive_close(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_message(socket)
    return closure.value.rcvd.code, closure.value.rcvd.reason


async def count_listeners(database):
    listener_count = await database.scalar(text(f"SELECT count(*) FROM {LISTENERS}"))
    await database.rollback()
    return listener_count


@pytest.fixture
async def open_socket(server, database):
    await wait_until(lambda: count_listeners(database))
    async with AsyncExitStack() as stack:

        async def open_with_message(first_message):
            socket = await stack.enter_async_context(connect_socket(server))
            await socket.send(first_message)
            return socket

        yield open_with_message


@pytest.fixture
def subscribe_device(open_socket):
    async def open_ready_socket(device):
        socket = await open_socket(json.dumps({"token": device.account.token}))
        assert await receive_message(socket) == {"type": "ready"}
        return socket

    return open_ready_socket


async def test_write_reaches_a_device_on_another_process(subscribe_device, device_a, device_b):
    socket = await subscribe_device(device_b)

    await device_a.push("/checkins", build_check_in())

    assert await receive_message(socket) == {"type": "changed", "topic": "checkins"}


async def test_upload_publishes_audio(subscribe_device, device_a, device_b):
    socket = await subscribe_device(device_b)

    await upload_recording(device_a)

    assert await receive_topics(socket, 1) == {"audio"}


async def test_conflict_copy_publishes_notes(subscribe_device, device_a, device_b):
    await device_a.push("/checkins", build_check_in(positiveText="Tea"))
    socket = await subscribe_device(device_a)

    await device_b.push("/checkins", build_check_in(hour=10))

    assert await receive_topics(socket, 2) == {"checkins", "notes"}


async def test_habit_deletion_publishes_logs(subscribe_device, device_a, device_b):
    habit = await device_a.push("/habits", build_habit())
    await device_a.push("/habitlogs", build_habit_log(habit))
    socket = await subscribe_device(device_b)

    await device_a.push("/habits", build_deletion(habit, 10))

    assert await receive_topics(socket, 2) == {"habits", "habitlogs"}


async def test_other_user_is_not_notified(subscribe_device, device_a, other_user):
    own_socket, other_socket = await subscribe_device(device_a), await subscribe_device(other_user)

    await device_a.push("/notes", build_note())
    await receive_message(own_socket)
    await other_socket.send("ping")

    assert await receive_message(other_socket) == {"type": "pong"}


async def test_sign_out_closes_only_that_devices_socket(subscribe_device, device_a, device_b):
    socket_a, socket_b = await subscribe_device(device_a), await subscribe_device(device_b)

    await device_a.request("POST", "/auth/signout")

    assert await receive_close(socket_a) == (4401, "session_expired")
    assert await receive_topics(socket_b, 1) == {"account"}


async def test_account_deletion_closes_every_socket(subscribe_device, device_a, device_b):
    socket = await subscribe_device(device_b)

    await device_a.request("DELETE", "/account")

    assert await receive_close(socket) == (4401, "account_deleted")


async def test_invalid_token_is_refused(open_socket):
    socket = await open_socket(json.dumps({"token": "invalid"}))

    assert await receive_close(socket) == (4401, "session_expired")


@pytest.mark.parametrize("message", ["not JSON", "{}", b"binary"])
async def test_malformed_first_message_is_refused(open_socket, message):
    code, _ = await receive_close(await open_socket(message))

    assert code == 1008


async def test_clients_catch_up_after_the_listener_reconnects(subscribe_device, device_a, database):
    socket = await subscribe_device(device_a)

    await database.execute(text(f"SELECT pg_terminate_backend(pid) FROM {LISTENERS}"))

    all_topics = set(get_args(Topic))
    assert await receive_topics(socket, len(all_topics)) == all_topics
    await device_a.push("/notes", build_note())
    assert await receive_topics(socket, 1) == {"notes"}


async def test_revocation_missed_by_the_listener_closes_the_socket(
    subscribe_device, device_a, database
):
    socket = await subscribe_device(device_a)
    await database.execute(delete(UserSession))
    await database.commit()

    await database.execute(text(f"SELECT pg_terminate_backend(pid) FROM {LISTENERS}"))

    assert await receive_close(socket) == (4401, "session_expired")
