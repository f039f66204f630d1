import pytest

from tests.support import list_invalid_fields


async def update_profile(client, account, **fields):
    return await client.patch("/account", json=fields, headers=account.headers)


async def get_profile(client, account):
    return (await client.get("/account", headers=account.headers)).json()


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("displayName", "  User   B ", "User B"),
        ("displayName", "🙂" * 40, "🙂" * 40),
        ("region", "kr", "KR"),
        ("timezone", "Asia/Calcutta", "Asia/Calcutta"),
        ("isFindable", False, False),
    ],
)
async def test_update_changes_only_the_given_field(client, account, field, value, expected_value):
    previous_profile = await get_profile(client, account)

    await update_profile(client, account, **{field: value})

    assert await get_profile(client, account) == previous_profile | {field: expected_value}


async def test_update_ignores_fields_outside_the_profile(client, account):
    previous_profile = await get_profile(client, account)

    await update_profile(client, account, email="user-b@example.com", twoFactorEnabled=True)

    assert await get_profile(client, account) == previous_profile


async def test_disclaimer_keeps_its_first_acceptance_time(client, account):
    first = (await update_profile(client, account, disclaimerAccepted=True)).json()
    second = (await update_profile(client, account, disclaimerAccepted=True)).json()

    assert first["disclaimerAcceptedAt"] is not None
    assert second["disclaimerAcceptedAt"] == first["disclaimerAcceptedAt"]


@pytest.mark.parametrize(
    ("field", "value"), [("displayName", ""), ("timezone", "UTC+25"), ("disclaimerAccepted", False)]
)
async def test_invalid_update_names_the_field(client, account, field, value):
    assert list_invalid_fields(await update_profile(client, account, **{field: value})) == [field]
