import pytest

from evenday.accounts.models import User
from evenday.auth.rate_limits import SIGN_UP_PER_ACCOUNT, SIGN_UP_PER_ADDRESS
from evenday.core.rate_limits import enforce_rate_limit
from tests.fixtures.accounts import PASSWORD, build_headers
from tests.support import list_invalid_fields

SIGN_UP_REQUEST = {
    "email": "user-a@example.com",
    "password": PASSWORD,
    "displayName": "User A",
    "region": "DE",
    "timezone": "Europe/Berlin",
}


async def sign_up(client, **overrides):
    return await client.post("/auth/signup", json=SIGN_UP_REQUEST | overrides)


async def test_sign_up_returns_a_token_that_opens_the_new_profile(client):
    signed_in = (await sign_up(client)).json()

    profile = (await client.get("/account", headers=build_headers(signed_in["token"]))).json()

    assert profile == signed_in["user"]
    assert profile["displayName"] == "User A"
    assert profile["disclaimerAcceptedAt"] is None
    assert profile["isFindable"] is True
    assert profile["twoFactorEnabled"] is False


async def test_sign_up_can_opt_out_of_search(client):
    response = await sign_up(client, isFindable=False)

    assert response.json()["user"]["isFindable"] is False


@pytest.mark.parametrize(
    ("limit", "subject"),
    [(SIGN_UP_PER_ACCOUNT, SIGN_UP_REQUEST["email"]), (SIGN_UP_PER_ADDRESS, "127.0.0.1")],
    ids=["per account", "per client address"],
)
async def test_sign_up_is_throttled(client, limit, subject):
    for _ in range(limit.max_count):
        await enforce_rate_limit(limit, subject)

    assert (await sign_up(client)).status_code == 429


async def test_password_is_stored_as_a_bcrypt_hash(client, database):
    response = await sign_up(client)

    user = await database.get(User, response.json()["user"]["id"])
    assert user.password_hash.startswith("$bcrypt-sha256$")


async def test_email_is_trimmed_and_case_insensitive(client):
    await sign_up(client)

    response = await sign_up(client, email="  USER-A@Example.COM ")

    assert response.status_code == 409
    assert response.json()["code"] == "email_taken"
    assert response.json()["fields"][0]["field"] == "email"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "user-a"),
        ("email", "user-a@example.com\r\nBcc: user-b@example.com"),
        ("password", "a" * 9),
        ("password", "a" * 129),
        ("password", "long enough \x00"),
        ("displayName", "   "),
        ("displayName", "\N{ZERO WIDTH SPACE}"),
        ("displayName", "a" * 41),
        ("displayName", "a\x07"),
        ("region", "Germany"),
        ("timezone", "Europe/Nowhere"),
        ("timezone", "Europe"),
        ("deviceName", "a" * 101),
    ],
)
async def test_invalid_input_names_the_field(client, field, value):
    response = await sign_up(client, **{field: value})

    assert list_invalid_fields(response) == [field]


@pytest.mark.parametrize(
    ("chosen_password", "typed_password", "expected_status"),
    [
        ("caf\u00e9 au lait", "cafe\u0301 au lait", 200),
        ("비밀번호" * 32, "비밀번호" * 32, 200),
        ("a" * 127 + "b", "a" * 127 + "c", 401),
        (" padded password ", "padded password", 401),
    ],
    ids=["normalised", "any script", "not truncated", "not trimmed"],
)
async def test_password_comparison(client, chosen_password, typed_password, expected_status):
    await sign_up(client, password=chosen_password)

    response = await client.post(
        "/auth/signin", json={"email": SIGN_UP_REQUEST["email"], "password": typed_password}
    )

    assert response.status_code == expected_status
