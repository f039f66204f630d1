import httpx
import pytest
from sqlalchemy import func, update

from evenday.auth.rate_limits import (
    CONFIRMATION_PER_ACCOUNT,
    PASSWORD_PER_ADDRESS,
    SIGN_IN_PER_ACCOUNT,
    SIGN_IN_PER_ACCOUNT_AND_ADDRESS,
)
from evenday.core.models import RateLimitCounter
from evenday.core.rate_limits import enforce_rate_limit
from evenday.main import app
from tests.auth.support import NEW_PASSWORD, get_error, get_session_state, sign_in
from tests.fixtures.accounts import PASSWORD, build_headers, generate_email


@pytest.fixture
async def other_client(client):
    """An in-process client that the application sees at another client address."""
    transport = httpx.ASGITransport(app, client=("192.0.2.1", 123))
    async with httpx.AsyncClient(transport=transport, base_url=client.base_url) as other_client:
        yield other_client


async def fail_sign_in(client, email, attempt_count):
    for _ in range(attempt_count):
        assert (await sign_in(client, email, "wrong password")).status_code == 401


async def change_password(client, account, current_password):
    request = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.post("/auth/password", json=request, headers=account.headers)


async def test_sign_in_opens_a_session(client, account):
    signed_in = (await sign_in(client, f" {account.email.upper()} ")).json()

    response = await client.get("/account", headers=build_headers(signed_in["token"]))

    assert response.json()["id"] == str(account.id)


async def test_wrong_password_and_unknown_email_get_the_same_response(client, account):
    known = await sign_in(client, account.email, "wrong password")
    unknown = await sign_in(client, generate_email(), "wrong password")

    assert get_error(known) == (401, "invalid_credentials")
    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


async def test_password_guessing_is_throttled_for_known_and_unknown_emails(client, account):
    for email in (account.email, generate_email()):
        await fail_sign_in(client, email, SIGN_IN_PER_ACCOUNT_AND_ADDRESS.max_count)

        response = await sign_in(client, email)

        assert get_error(response) == (429, "rate_limited")
        assert int(response.headers["Retry-After"]) > 0


async def test_throttling_ends_with_its_window(client, account, database):
    await fail_sign_in(client, account.email, SIGN_IN_PER_ACCOUNT_AND_ADDRESS.max_count)
    await database.execute(update(RateLimitCounter).values(expires_at=func.now()))
    await database.commit()

    assert (await sign_in(client, account.email)).status_code == 200


async def test_correct_password_clears_earlier_failures(client, account):
    await fail_sign_in(client, account.email, SIGN_IN_PER_ACCOUNT_AND_ADDRESS.max_count - 1)
    await sign_in(client, account.email)

    assert (await sign_in(client, account.email)).status_code == 200


async def test_one_address_is_throttled_across_accounts(client, account):
    for _ in range(PASSWORD_PER_ADDRESS.max_count):
        await fail_sign_in(client, generate_email(), 1)

    assert (await sign_in(client, account.email)).status_code == 429


async def test_failures_at_another_address_do_not_lock_the_owner_out(client, other_client, account):
    for _ in range(PASSWORD_PER_ADDRESS.max_count):
        await sign_in(other_client, account.email, "wrong password")

    assert (await sign_in(client, account.email)).status_code == 200


async def test_one_account_is_throttled_across_addresses(client, other_client, account):
    for _ in range(SIGN_IN_PER_ACCOUNT.max_count - 1):
        await enforce_rate_limit(SIGN_IN_PER_ACCOUNT, account.email)
    await fail_sign_in(other_client, account.email, 1)

    assert (await sign_in(client, account.email)).status_code == 429


async def test_failed_sign_ins_do_not_block_a_password_change(client, account):
    await fail_sign_in(client, account.email, SIGN_IN_PER_ACCOUNT_AND_ADDRESS.max_count)

    assert (await change_password(client, account, PASSWORD)).status_code == 204


async def test_current_password_guessing_is_throttled(client, account):
    for _ in range(CONFIRMATION_PER_ACCOUNT.max_count):
        await change_password(client, account, "wrong password")

    assert (await change_password(client, account, PASSWORD)).status_code == 429


async def test_change_password_replaces_the_password(client, account):
    await change_password(client, account, PASSWORD)

    assert (await sign_in(client, account.email, PASSWORD)).status_code == 401
    assert (await sign_in(client, account.email, NEW_PASSWORD)).status_code == 200


async def test_change_password_signs_out_other_devices_only(client, account):
    other_device = await account.add_device()

    await change_password(client, account, PASSWORD)

    assert await get_session_state(client, account) == "active"
    assert await get_session_state(client, other_device) == "session_expired"


async def test_change_password_requires_the_current_password(client, account):
    response = await change_password(client, account, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")
    assert response.json()["fields"][0]["field"] == "currentPassword"
    assert (await sign_in(client, account.email, PASSWORD)).status_code == 200
