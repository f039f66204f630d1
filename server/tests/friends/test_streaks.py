from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from evenday.accounts.models import User
from evenday.checkins.models import CheckIn
from evenday.friends.streaks import compute_streaks
from tests.friends.support import create_friendship, list_friends, send_request, share_streak

NOW = datetime(2026, 5, 10, 20, 0, tzinfo=UTC)


@pytest.fixture
def add_check_ins(database):
    async def insert_check_ins(account, local_dates, **columns):
        defaults = {"kind": "quick", "mood": 2, "created_at": NOW, "updated_at": NOW, "revision": 1}
        database.add_all(
            CheckIn(id=uuid4(), user_id=account.id, local_date=local_date, **defaults | columns)
            for local_date in local_dates
        )
        await database.commit()

    return insert_check_ins


@pytest.fixture
async def friends_with_streak(client, user_a, user_b, add_check_ins):
    """User A, who has a 3-day streak, and their friend User B."""
    today = datetime.now(UTC).date()
    await add_check_ins(user_a, [today - timedelta(days=offset) for offset in range(3)])
    await create_friendship(client, user_a, user_b)
    return user_a, user_b


def list_may_dates(days):
    return [date(2026, 5, day) for day in days]


async def compute_streak(database, account):
    owner = await database.get(User, account.id)
    return (await compute_streaks(database, [owner], NOW))[account.id]


@pytest.mark.parametrize(
    ("days", "expected_streak"),
    [([], 0), ([10], 1), ([8, 9, 10], 3), ([8, 9], 2), ([7, 8], 0), ([7, 8, 10], 1), ([10, 11], 1)],
)
async def test_streak_on_may_10(database, account, add_check_ins, days, expected_streak):
    await add_check_ins(account, list_may_dates(days))

    assert await compute_streak(database, account) == expected_streak


@pytest.mark.parametrize(
    ("timezone", "expected_streak"), [("America/Los_Angeles", 2), ("Asia/Tokyo", 0)]
)
async def test_streak_uses_the_owners_timezone(
    database, create_account, add_check_ins, timezone, expected_streak
):
    owner = await create_account(timezone=timezone)
    await add_check_ins(owner, list_may_dates([8, 9]))

    assert await compute_streak(database, owner) == expected_streak


async def test_imported_check_ins_count(database, account, add_check_ins):
    await add_check_ins(account, list_may_dates(range(1, 10)), kind="imported")
    await add_check_ins(account, list_may_dates([10]))

    assert await compute_streak(database, account) == 10


async def test_deleted_check_in_does_not_count(database, account, add_check_ins):
    await add_check_ins(account, list_may_dates([8, 10]))
    await add_check_ins(account, list_may_dates([9]), deleted_at=NOW)

    assert await compute_streak(database, account) == 1


async def test_another_users_check_ins_do_not_count(database, user_a, user_b, add_check_ins):
    await add_check_ins(user_a, list_may_dates([10]))
    await add_check_ins(user_b, list_may_dates([8, 9]))

    assert await compute_streak(database, user_a) == 1


@pytest.mark.parametrize(
    ("owner_shares", "viewer_shares", "expected_streak"),
    [(False, False, None), (True, False, None), (False, True, None), (True, True, 3)],
)
async def test_friend_sees_only_these_fields_and_a_streak_that_both_share(
    client, friends_with_streak, owner_shares, viewer_shares, expected_streak
):
    owner, viewer = friends_with_streak
    await share_streak(client, owner, viewer, owner_shares)

    response = await share_streak(client, viewer, owner, viewer_shares)

    expected_friend = {
        "id": str(owner.id),
        "displayName": "User A",
        "tag": owner.id.hex[:6].upper(),
        "state": "accepted",
        "shareStreak": viewer_shares,
        "friendSharesStreak": owner_shares,
        "streak": expected_streak,
    }
    assert response.json() == expected_friend
    assert await list_friends(client, viewer) == [expected_friend]


async def test_sharing_requires_an_accepted_friendship(client, user_a, user_b):
    await send_request(client, user_a, user_b)

    assert (await share_streak(client, user_a, user_b)).status_code == 404
