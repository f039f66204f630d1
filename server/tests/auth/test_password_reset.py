import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from evenday.auth.models import PasswordResetToken
from evenday.auth.password_reset import create_reset_token
from evenday.auth.rate_limits import RESET_MAIL_PER_ACCOUNT, RESET_PER_ADDRESS, SIGN_IN_PER_ACCOUNT
from evenday.core.rate_limits import enforce_rate_limit
from evenday.core.settings import get_settings
from evenday.jobs.models import Job
from tests.auth.support import NEW_PASSWORD, get_error, get_session_state, sign_in
from tests.fixtures.accounts import PASSWORD, generate_email
from tests.support import list_invalid_fields


@pytest.fixture
async def reset_token(account, database):
    token = create_reset_token(database, account.id)
    await database.commit()
    return token


async def request_reset(client, email):
    return await client.post("/auth/forgot", json={"email": email})


async def reset_password(client, token, password=NEW_PASSWORD):
    return await client.post("/auth/reset", json={"token": token, "password": password})


async def test_known_and_unknown_emails_get_the_same_response(client, account, database):
    known = await request_reset(client, account.email)
    unknown = await request_reset(client, generate_email())

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)
    assert list(await database.scalars(select(Job.user_id))) == [account.id]


async def test_reset_mail_is_throttled_for_known_and_unknown_emails(client, account):
    for email in (account.email, generate_email()):
        for _ in range(RESET_MAIL_PER_ACCOUNT.max_count):
            await request_reset(client, email)

        assert (await request_reset(client, email)).status_code == 429


async def test_reset_is_throttled_per_client_address(client, reset_token):
    for _ in range(RESET_PER_ADDRESS.max_count):
        await request_reset(client, generate_email())

    assert get_error(await reset_password(client, reset_token)) == (429, "rate_limited")


async def test_reset_replaces_the_password(client, account, reset_token):
    await reset_password(client, reset_token)

    assert (await sign_in(client, account.email, PASSWORD)).status_code == 401
    assert (await sign_in(client, account.email, NEW_PASSWORD)).status_code == 200


async def test_reset_ends_the_throttling_of_sign_in(client, account, reset_token):
    for _ in range(SIGN_IN_PER_ACCOUNT.max_count):
        await enforce_rate_limit(SIGN_IN_PER_ACCOUNT, account.email)

    await reset_password(client, reset_token)

    assert (await sign_in(client, account.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_all_sessions_and_does_not_sign_in(client, account, reset_token):
    response = await reset_password(client, reset_token)

    assert (response.status_code, response.content) == (204, b"")
    assert await get_session_state(client, account) == "session_expired"


async def test_token_is_stored_hashed(database, reset_token):
    assert reset_token not in await database.scalar(select(PasswordResetToken.token_digest))


async def test_reused_token_is_rejected(client, reset_token):
    await reset_password(client, reset_token)

    assert get_error(await reset_password(client, reset_token)) == (400, "invalid_reset_token")


async def test_concurrent_resets_accept_one_token_once(client, reset_token):
    responses = await asyncio.gather(*(reset_password(client, reset_token) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 400, 400]


async def test_reset_invalidates_the_users_other_tokens(client, account, database, reset_token):
    other_token = create_reset_token(database, account.id)
    await database.commit()

    await reset_password(client, other_token)

    assert (await reset_password(client, reset_token)).status_code == 400


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(28, 204), (30, 400)])
async def test_token_is_valid_for_30_minutes(
    client, database, reset_token, age_minutes, expected_status
):
    expires_at = PasswordResetToken.expires_at - timedelta(minutes=age_minutes)
    await database.execute(update(PasswordResetToken).values(expires_at=expires_at))
    await database.commit()

    assert (await reset_password(client, reset_token)).status_code == expected_status


async def test_refused_password_does_not_consume_the_token(client, reset_token):
    assert list_invalid_fields(await reset_password(client, reset_token, "short")) == ["password"]
    assert (await reset_password(client, reset_token)).status_code == 204


async def test_landing_page_links_to_the_app_without_consuming_the_token(client, reset_token):
    page = await client.get("/reset-password", params={"token": reset_token})

    assert f'href="evenday://reset-password?token={reset_token}"' in page.text
    assert page.headers["Cache-Control"] == "no-store"
    assert page.headers["Referrer-Policy"] == "no-referrer"
    assert (await reset_password(client, reset_token)).status_code == 204


async def test_landing_page_uses_the_app_link_base_setting(client, reset_token, monkeypatch):
    monkeypatch.setattr(get_settings(), "app_link_base", "http://preview.test/")

    page = await client.get("/reset-password", params={"token": reset_token})

    assert f'href="http://preview.test/reset-password?token={reset_token}"' in page.text


async def test_landing_page_offers_a_new_link_and_does_not_echo_an_unknown_token(client):
    page = await client.get("/reset-password", params={"token": '"><b>unknown'})

    assert page.status_code == 410
    assert 'href="evenday://forgot-password"' in page.text
    assert "unknown" not in page.text
