from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import Text, cast, exists, func, select

from evenday.accounts.models import User
from evenday.accounts.tasks import purge_files_of_deleted_accounts
from evenday.audio.models import Recording
from evenday.audio.storage import get_export_path, get_recording_path, get_user_directory
from evenday.auth.password_reset import create_reset_token
from evenday.auth.recovery_codes import replace_recovery_codes
from evenday.checkins.models import CheckIn
from evenday.core.database import Base
from evenday.friends.models import Block, Friendship
from evenday.habits.models import Habit, HabitLog
from evenday.insights.models import Insight
from evenday.jobs.models import Job
from evenday.notes.models import Note
from evenday.sync.models import AppliedWrite, RevisionCounter
from tests.auth.support import get_error, get_session_state, sign_in
from tests.fixtures.accounts import PASSWORD

NOW = datetime(2026, 5, 10, tzinfo=UTC)
AUDIO_KEY = uuid4()


def write_file(path):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"content")


def build_rows(user_id):
    synced = {"user_id": user_id, "id": uuid4(), "revision": 1}
    synced |= {"created_at": NOW, "updated_at": NOW}
    insight = {"area": "mood", "predictor": "sleepHours", "evidence_level": "early"}
    insight |= {"sort_order": 0, "pair_count": 14, "mean_difference": 1, "computed_at": NOW}
    return [
        CheckIn(**synced, local_date=NOW.date()),
        Note(**synced, body="Voice note", audio_key=AUDIO_KEY),
        Habit(**synced),
        HabitLog(**synced, habit_id=synced["id"], local_date=NOW.date()),
        Insight(**insight, user_id=user_id),
        Recording(user_id=user_id, id=AUDIO_KEY, media_type="audio/mp4"),
        Job(user_id=user_id, task_name="export", retry_at=NOW),
        AppliedWrite(user_id=user_id, write_id=uuid4()),
    ]


@pytest.fixture
def create_full_account(create_account, database):
    """Return a factory for an account that has files and a row in every user-related table."""

    async def insert_full_account():
        account, friend, blocked_user = [await create_account() for _ in range(3)]
        database.add(RevisionCounter(user_id=account.id, last_revision=1))
        await replace_recovery_codes(database, account.id)
        create_reset_token(database, account.id)
        database.add_all(build_rows(account.id))
        for first, second in [(account, friend), (blocked_user, account)]:
            database.add(Friendship(requester_id=first.id, addressee_id=second.id))
            database.add(Block(blocker_id=first.id, blocked_id=second.id))
        await database.commit()
        write_file(get_recording_path(account.id, AUDIO_KEY))
        write_file(get_export_path(account.id, uuid4()))
        return account

    return insert_full_account


async def find_tables_containing(database, value):
    """Return the names of the tables in which any column of any row contains `value`."""
    return {
        name
        for name, table in Base.metadata.tables.items()
        if await database.scalar(
            select(exists().where(cast(func.row(*table.columns), Text).contains(str(value))))
        )
    }


def list_user_related_tables():
    return {"users"} | {
        name
        for name, table in Base.metadata.tables.items()
        if "user_id" in table.columns
        or any(key.references(User.__table__) for key in table.foreign_keys)
    }


async def delete_account(client, account):
    assert (await client.delete("/account", headers=account.headers)).status_code == 204


async def test_no_table_holds_the_users_id_or_email(client, database, create_full_account):
    account = await create_full_account()
    await sign_in(client, account.email, "wrong password")
    # Fails for a new table until `create_full_account` fills it.
    assert await find_tables_containing(database, account.id) == list_user_related_tables()

    await delete_account(client, account)

    assert await find_tables_containing(database, account.id) == set()
    assert await find_tables_containing(database, account.email) == set()


async def test_recordings_and_exports_are_deleted(client, create_full_account):
    account = await create_full_account()

    await delete_account(client, account)

    assert not get_user_directory(account.id).exists()


async def test_other_users_keep_their_rows_and_files(client, database, create_full_account):
    user_a, user_b = await create_full_account(), await create_full_account()

    await delete_account(client, user_a)

    assert await find_tables_containing(database, user_b.id) == list_user_related_tables()
    assert get_recording_path(user_b.id, AUDIO_KEY).exists()


async def test_audio_links_stop_working_at_once(client, create_full_account):
    account = await create_full_account()
    url = (await client.get(f"/audio/{AUDIO_KEY}", headers=account.headers)).json()["url"]
    assert (await client.get(url)).status_code == 200

    await delete_account(client, account)

    assert (await client.get(url)).status_code == 404


async def test_sign_in_fails_after_deletion(client, account):
    await delete_account(client, account)

    assert get_error(await sign_in(client, account.email)) == (401, "invalid_credentials")


async def test_other_device_gets_account_deleted_even_if_the_email_is_reused(client, account):
    other_device = await account.add_device()
    await delete_account(client, account)
    profile = {"displayName": "User B", "region": "US", "timezone": "UTC"}

    response = await client.post(
        "/auth/signup", json={"email": account.email, "password": PASSWORD, **profile}
    )

    assert response.status_code == 201
    assert await get_session_state(client, other_device) == "account_deleted"


async def test_purge_deletes_orphaned_files_of_deleted_accounts_only(client, database, account):
    await delete_account(client, account)
    orphaned_path = get_export_path(account.id, uuid4())
    unknown_user_path = get_recording_path(uuid4(), AUDIO_KEY)
    write_file(orphaned_path)
    write_file(unknown_user_path)

    await purge_files_of_deleted_accounts(database)

    assert not orphaned_path.exists()
    assert unknown_user_path.exists()
