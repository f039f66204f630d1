import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime

import pyotp
import pytest
from pydantic import SecretStr
from sqlalchemy import select

from evenday.accounts.models import User
from evenday.auth.models import RecoveryCode
from evenday.auth.password_reset import create_reset_token
from evenday.auth.rate_limits import CODE_PER_ACCOUNT, TOTP_PER_ACCOUNT_DAILY
from evenday.core.rate_limits import enforce_rate_limit
from evenday.core.settings import get_settings
from tests.auth.support import NEW_PASSWORD, get_error, sign_in
from tests.fixtures.accounts import PASSWORD, build_headers


@dataclass
class Enrollment:
    totp: pyotp.TOTP
    used_code: str
    recovery_codes: list[str]

    @property
    def unused_code(self):
        return self.totp.at(datetime.now(UTC), counter_offset=1)

    @property
    def wrong_code(self):
        return self.totp.at(datetime.now(UTC), counter_offset=5)


async def post_action(client, account, action, **request):
    return await client.post(f"/auth/2fa/{action}", json=request, headers=account.headers)


async def get_challenge(client, account):
    return (await sign_in(client, account.email)).json()["challengeToken"]


async def verify_code(client, challenge_token, code):
    request = {"challengeToken": challenge_token, "code": code}
    return await client.post("/auth/2fa/verify", json=request)


async def sign_in_with_code(client, account, code):
    return await verify_code(client, await get_challenge(client, account), code)


@pytest.fixture
async def enrollment(client, account):
    totp = pyotp.TOTP((await post_action(client, account, "setup")).json()["secret"])
    code = totp.now()
    response = await post_action(client, account, "enable", password=PASSWORD, code=code)
    return Enrollment(totp, code, response.json()["recoveryCodes"])


async def test_qr_code_uri_carries_the_copyable_key(client, account):
    setup = (await post_action(client, account, "setup")).json()

    totp = pyotp.parse_uri(setup["otpauthUri"])

    assert (totp.secret, totp.issuer, totp.name) == (setup["secret"], "Evenday", account.email)


async def test_reopening_setup_returns_the_same_key(client, account):
    first_setup = await post_action(client, account, "setup")

    assert (await post_action(client, account, "setup")).json() == first_setup.json()


async def test_two_factor_stays_disabled_until_a_valid_code(client, account):
    totp = pyotp.TOTP((await post_action(client, account, "setup")).json()["secret"])

    response = await post_action(
        client,
        account,
        "enable",
        password=PASSWORD,
        code=totp.at(datetime.now(UTC), counter_offset=5),
    )

    assert get_error(response) == (401, "invalid_credentials")
    assert "token" in (await sign_in(client, account.email)).json()


async def test_enabling_requires_the_password(client, account):
    totp = pyotp.TOTP((await post_action(client, account, "setup")).json()["secret"])

    response = await post_action(
        client, account, "enable", password="wrong password", code=totp.now()
    )

    assert get_error(response) == (401, "invalid_credentials")
    assert "token" in (await sign_in(client, account.email)).json()


async def test_setup_does_not_reveal_an_enabled_secret(client, account, enrollment):
    assert get_error(await post_action(client, account, "setup")) == (409, "two_factor_enabled")


async def test_secret_and_recovery_codes_are_not_stored_in_plain_text(database, enrollment):
    stored_secret = await database.scalar(select(User.encrypted_totp_secret))
    stored_codes = set(await database.scalars(select(RecoveryCode.code_digest)))

    assert enrollment.totp.secret not in stored_secret
    assert len(stored_codes) == 10
    assert stored_codes.isdisjoint(code.replace("-", "") for code in enrollment.recovery_codes)


async def test_password_alone_returns_only_a_challenge(client, account, enrollment):
    assert (await sign_in(client, account.email)).json().keys() == {"challengeToken"}


async def test_valid_code_after_a_wrong_one_completes_sign_in(client, account, enrollment):
    challenge_token = await get_challenge(client, account)

    rejected = await verify_code(client, challenge_token, enrollment.wrong_code)
    accepted = await verify_code(client, challenge_token, enrollment.unused_code)

    assert get_error(rejected) == (401, "invalid_credentials")
    profile = await client.get("/account", headers=build_headers(accepted.json()["token"]))
    assert profile.json()["twoFactorEnabled"] is True


async def test_reused_code_is_rejected(client, account, enrollment):
    response = await sign_in_with_code(client, account, enrollment.used_code)

    assert get_error(response) == (401, "invalid_credentials")


async def test_concurrent_sign_ins_accept_one_code_once(client, account, enrollment):
    challenge_tokens = [await get_challenge(client, account) for _ in range(3)]
    code = enrollment.unused_code

    responses = await asyncio.gather(
        *(verify_code(client, token, code) for token in challenge_tokens)
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_challenge_works_once(client, account, enrollment):
    challenge_token = await get_challenge(client, account)
    await verify_code(client, challenge_token, enrollment.unused_code)

    response = await verify_code(client, challenge_token, enrollment.recovery_codes[0])

    assert get_error(response) == (401, "session_expired")


async def test_code_guessing_is_throttled_across_challenges(client, account, enrollment):
    for _ in range(CODE_PER_ACCOUNT.max_count):
        await sign_in_with_code(client, account, enrollment.wrong_code)

    response = await sign_in_with_code(client, account, enrollment.unused_code)

    assert get_error(response) == (429, "rate_limited")


async def test_daily_limit_refuses_authenticator_codes_but_not_recovery_codes(
    client, account, enrollment
):
    for _ in range(TOTP_PER_ACCOUNT_DAILY.max_count):
        await enforce_rate_limit(TOTP_PER_ACCOUNT_DAILY, account.id)

    totp_response = await sign_in_with_code(client, account, enrollment.unused_code)
    recovery_response = await sign_in_with_code(client, account, enrollment.recovery_codes[0])

    assert (totp_response.status_code, recovery_response.status_code) == (429, 200)


async def test_recovery_code_works_once(client, account, enrollment):
    code = enrollment.recovery_codes[0]

    assert (await sign_in_with_code(client, account, code)).status_code == 200
    assert (await sign_in_with_code(client, account, code)).status_code == 401
    status = await client.get("/auth/2fa", headers=account.headers)
    assert status.json() == {"isEnabled": True, "recoveryCodeCount": 9}


async def test_recovery_code_ignores_case_and_separators(client, account, enrollment):
    typed_code = enrollment.recovery_codes[0].upper().replace("-", " ")

    assert (await sign_in_with_code(client, account, typed_code)).status_code == 200


async def test_recovery_code_of_another_user_is_rejected(client, enrollment, create_account):
    user_b = await create_account(two_factor_enabled=True)

    response = await sign_in_with_code(client, user_b, enrollment.recovery_codes[0])

    assert response.status_code == 401


async def test_only_recovery_codes_survive_a_change_of_the_secret_key(
    client, account, enrollment, monkeypatch
):
    monkeypatch.setattr(get_settings(), "secret_key", SecretStr("x" * 32))

    assert (await sign_in_with_code(client, account, enrollment.unused_code)).status_code == 401
    response = await sign_in_with_code(client, account, enrollment.recovery_codes[0])
    assert response.status_code == 200


async def test_new_recovery_codes_replace_the_previous_ones(client, account, enrollment):
    response = await post_action(
        client, account, "recovery-codes", password=PASSWORD, code=enrollment.unused_code
    )

    previous_code, new_code = enrollment.recovery_codes[0], response.json()["recoveryCodes"][0]
    assert (await sign_in_with_code(client, account, previous_code)).status_code == 401
    assert (await sign_in_with_code(client, account, new_code)).status_code == 200


@pytest.mark.parametrize("wrong_field", ["password", "code"])
async def test_disabling_requires_both_factors(client, account, enrollment, wrong_field):
    request = {"password": PASSWORD, "code": enrollment.unused_code}

    response = await post_action(
        client, account, "disable", **request | {wrong_field: enrollment.wrong_code}
    )

    assert get_error(response) == (401, "invalid_credentials")
    assert response.json()["fields"][0]["field"] == wrong_field
    assert "challengeToken" in (await sign_in(client, account.email)).json()


async def test_disabling_discards_the_secret_and_recovery_codes(client, account, enrollment):
    await post_action(client, account, "disable", password=PASSWORD, code=enrollment.unused_code)

    status = await client.get("/auth/2fa", headers=account.headers)
    assert status.json() == {"isEnabled": False, "recoveryCodeCount": 0}
    assert "token" in (await sign_in(client, account.email)).json()
    assert (await post_action(client, account, "setup")).json()["secret"] != enrollment.totp.secret


async def test_password_reset_keeps_two_factor_and_ends_open_challenges(
    client, account, enrollment, database
):
    challenge_token = await get_challenge(client, account)
    reset_token = create_reset_token(database, account.id)
    await database.commit()

    await client.post("/auth/reset", json={"token": reset_token, "password": NEW_PASSWORD})

    response = await verify_code(client, challenge_token, enrollment.unused_code)
    assert get_error(response) == (401, "session_expired")
    assert "challengeToken" in (await sign_in(client, account.email, NEW_PASSWORD)).json()
