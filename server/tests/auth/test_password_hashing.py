"""bcrypt is slow, so a request that held a connection during it could exhaust the pool."""

import pytest

from evenday.auth.password_reset import create_reset_token
from evenday.auth.passwords import password_context
from evenday.core.database import get_engine
from tests.auth.support import NEW_PASSWORD, sign_in
from tests.fixtures.accounts import PASSWORD


@pytest.fixture
def held_connection_counts(monkeypatch):
    """The number of connections that were checked out of the pool at each bcrypt call."""
    counts = []

    def spy_on_method(name):
        method = getattr(password_context, name)

        def record_call(*arguments):
            counts.append(get_engine().pool.checkedout())
            return method(*arguments)

        monkeypatch.setattr(password_context, name, record_call)

    spy_on_method("hash")
    spy_on_method("verify")
    return counts


async def test_sign_in_holds_no_connection(client, account, held_connection_counts):
    await sign_in(client, account.email)

    assert held_connection_counts == [0]


async def test_password_change_holds_no_connection(client, account, held_connection_counts):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    await client.post("/auth/password", json=body, headers=account.headers)

    assert held_connection_counts == [0, 0]


async def test_password_reset_holds_no_connection(
    client, account, database, held_connection_counts
):
    token = create_reset_token(database, account.id)
    await database.commit()

    await client.post("/auth/reset", json={"token": token, "password": NEW_PASSWORD})

    assert held_connection_counts == [0]
