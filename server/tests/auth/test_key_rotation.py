import pyotp
import pytest
from pydantic import SecretStr

from evenday.auth import key_rotation
from evenday.auth.key_rotation import reencrypt_totp_secrets
from evenday.auth.totp import encrypt_secret
from evenday.core.settings import get_settings
from tests.audio.uploads import AUDIO_KEY, RECORDING, upload_recording
from tests.auth.support import get_session_state, sign_in
from tests.fixtures.journal import build_note

TOTP = pyotp.TOTP(pyotp.random_base32())


@pytest.fixture
def rotate_key(monkeypatch):
    def replace_secret_key():
        settings = get_settings()
        monkeypatch.setattr(settings, "previous_secret_keys", [settings.secret_key])
        monkeypatch.setattr(settings, "secret_key", SecretStr("x" * 32))

    return replace_secret_key


@pytest.fixture
def retire_previous_key(monkeypatch):
    return lambda: monkeypatch.setattr(get_settings(), "previous_secret_keys", [])


@pytest.fixture
async def two_factor_accounts(create_account):
    columns = {"two_factor_enabled": True, "encrypted_totp_secret": encrypt_secret(TOTP.secret)}
    return [await create_account(**columns) for _ in range(3)]


async def can_sign_in_with_code(client, account):
    challenge_token = (await sign_in(client, account.email)).json()["challengeToken"]
    request = {"challengeToken": challenge_token, "code": TOTP.now()}
    return (await client.post("/auth/2fa/verify", json=request)).status_code == 200


async def test_sessions_links_and_codes_survive(client, device_a, two_factor_accounts, rotate_key):
    await device_a.push("/notes", build_note(audioKey=AUDIO_KEY))
    await upload_recording(device_a)
    url = (await device_a.get_json(f"/audio/{AUDIO_KEY}"))["url"]

    rotate_key()

    assert await get_session_state(client, device_a.account) == "active"
    assert (await client.get(url)).content == RECORDING
    assert await can_sign_in_with_code(client, two_factor_accounts[0])


async def test_retired_key_ends_only_its_sessions(client, account, rotate_key, retire_previous_key):
    rotate_key()
    new_device = await account.add_device()

    retire_previous_key()

    assert await get_session_state(client, account) == "session_expired"
    assert await get_session_state(client, new_device) == "active"


async def test_reencrypted_secrets_outlive_the_previous_key(
    client, two_factor_accounts, rotate_key, retire_previous_key, monkeypatch
):
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 2)
    rotate_key()

    assert await reencrypt_totp_secrets() == 0
    retire_previous_key()

    for account in two_factor_accounts:
        assert await can_sign_in_with_code(client, account)


async def test_secret_under_an_unlisted_key_is_counted_and_kept(
    client, two_factor_accounts, rotate_key, retire_previous_key, monkeypatch
):
    rotate_key()
    retire_previous_key()

    assert await reencrypt_totp_secrets() == len(two_factor_accounts)

    monkeypatch.undo()
    assert await can_sign_in_with_code(client, two_factor_accounts[0])
