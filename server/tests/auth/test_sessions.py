from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, event, select, update

from evenday.accounts.models import User
from evenday.auth.models import UserSession
from evenday.auth.sessions import SESSION_IDLE_TIMEOUT
from evenday.auth.tasks import purge_expired_credentials
from evenday.core.database import get_engine
from tests.auth.support import get_session_state, sign_in

ONE_DAY = timedelta(days=1)


async def age_session(database, account, duration):
    await database.execute(
        update(UserSession)
        .where(UserSession.id == account.session_id)
        .values(
            created_at=UserSession.created_at - duration,
            last_active_at=UserSession.last_active_at - duration,
        )
    )
    await database.commit()


async def test_authentication_executes_one_statement(client, account):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(get_engine().sync_engine, "before_cursor_execute", record_statement)
    await client.get("/account", headers=account.headers)
    event.remove(get_engine().sync_engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1


async def test_sign_out_ends_only_that_session(client, account):
    other_device = await account.add_device()

    await client.post("/auth/signout", headers=account.headers)

    assert await get_session_state(client, account) == "session_expired"
    assert await get_session_state(client, other_device) == "active"


async def test_active_session_outlives_the_idle_timeout(client, account, database):
    for _ in range(3):
        await age_session(database, account, SESSION_IDLE_TIMEOUT - ONE_DAY)

        assert await get_session_state(client, account) == "active"


async def test_idle_session_expires(client, account, database):
    await age_session(database, account, SESSION_IDLE_TIMEOUT + ONE_DAY)

    assert await get_session_state(client, account) == "session_expired"


async def test_purge_deletes_idle_sessions_only(account, database):
    idle_device = await account.add_device()
    await age_session(database, idle_device, SESSION_IDLE_TIMEOUT + ONE_DAY)
    await age_session(database, account, SESSION_IDLE_TIMEOUT - ONE_DAY)

    await purge_expired_credentials(database)

    assert list(await database.scalars(select(UserSession.id))) == [account.session_id]


async def test_user_missing_from_a_restored_database_is_not_reported_as_deleted(
    client, account, database
):
    await database.execute(delete(User))
    await database.commit()

    assert await get_session_state(client, account) == "session_expired"


async def test_device_list_has_own_devices_with_the_current_one_first(
    client, account, create_account
):
    await create_account()
    await sign_in(client, account.email, deviceName="Tablet")

    devices = (await client.get("/auth/sessions", headers=account.headers)).json()["sessions"]

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [
        (None, True),
        ("Tablet", False),
    ]
    assert datetime.fromisoformat(devices[1]["lastActiveAt"]) <= datetime.now(UTC)


async def test_sign_out_other_devices(client, account, create_account):
    other_device = await account.add_device()
    other_user = await create_account()

    await client.delete("/auth/sessions", headers=account.headers)

    assert await get_session_state(client, other_device) == "session_expired"
    assert await get_session_state(client, account) == "active"
    assert await get_session_state(client, other_user) == "active"


async def test_sign_out_one_device(client, account):
    other_device = await account.add_device()

    await client.delete(f"/auth/sessions/{other_device.session_id}", headers=account.headers)

    assert await get_session_state(client, other_device) == "session_expired"


async def test_user_cannot_sign_out_another_users_device(client, account, create_account):
    user_b = await create_account()

    response = await client.delete(f"/auth/sessions/{account.session_id}", headers=user_b.headers)

    assert response.status_code == 404
    assert await get_session_state(client, account) == "active"
