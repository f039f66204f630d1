import pytest


@pytest.fixture
async def user_a(create_account):
    return await create_account(display_name="User A")


@pytest.fixture
async def user_b(create_account):
    return await create_account(display_name="User B")
