"""Which users get the `friends` topic. `tests/live` covers delivery to their sockets."""

import json
from uuid import UUID

import psycopg
import pytest

from evenday.core.settings import get_settings
from evenday.live.events import CHANNEL
from tests.friends.support import (
    answer_request,
    block_user,
    create_friendship,
    remove_friend,
    send_request,
    share_streak,
)


async def collect_notified_user_ids(request):
    """Await the HTTP `request`, and return the ids of the users who got `friends`."""
    events = []
    url = get_settings().sqlalchemy_url.set(drivername="postgresql")
    with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
        connection.add_notify_handler(lambda notice: events.append(json.loads(notice.payload)))
        connection.execute(f"LISTEN {CHANNEL}")
        (await request).raise_for_status()
        # PostgreSQL delivers committed notifications before it completes the next statement.
        connection.execute("SELECT 1")
    return {UUID(event["user_id"]) for event in events if event.get("topic") == "friends"}


async def test_request_notifies_both_users(client, user_a, user_b):
    request = send_request(client, user_a, user_b)

    assert await collect_notified_user_ids(request) == {user_a.id, user_b.id}


async def test_accepting_notifies_both_users(client, user_a, user_b):
    await send_request(client, user_a, user_b)

    request = answer_request(client, user_b, user_a, "accept")

    assert await collect_notified_user_ids(request) == {user_a.id, user_b.id}


async def test_declining_does_not_notify_the_requester(client, user_a, user_b):
    await send_request(client, user_a, user_b)

    request = answer_request(client, user_b, user_a, "decline")

    assert await collect_notified_user_ids(request) == {user_b.id}


async def test_blocking_a_stranger_does_not_notify_them(client, user_a, user_b):
    request = block_user(client, user_a, user_b)

    assert await collect_notified_user_ids(request) == {user_a.id}


@pytest.mark.parametrize("change_friendship", [share_streak, remove_friend, block_user])
async def test_friendship_change_notifies_both_users(client, user_a, user_b, change_friendship):
    await create_friendship(client, user_a, user_b)

    request = change_friendship(client, user_a, user_b)

    assert await collect_notified_user_ids(request) == {user_a.id, user_b.id}


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"displayName": "A"}), ("DELETE", None)])
async def test_rename_and_account_deletion_notify_friends(client, user_a, user_b, method, body):
    await create_friendship(client, user_a, user_b)

    request = client.request(method, "/account", json=body, headers=user_a.headers)

    assert await collect_notified_user_ids(request) == {user_b.id}
