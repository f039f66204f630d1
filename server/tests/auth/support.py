from tests.fixtures.accounts import PASSWORD

NEW_PASSWORD = "another long password"


async def sign_in(client, email, password=PASSWORD, **fields):
    return await client.post("/auth/signin", json={"email": email, "password": password, **fields})


async def get_session_state(client, account):
    """Return "active", or the code of the error that the account's token gets."""
    response = await client.get("/account", headers=account.headers)
    return "active" if response.status_code == 200 else response.json()["code"]


def get_error(response):
    return response.status_code, response.json()["code"]
