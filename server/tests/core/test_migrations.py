"""What an earlier release stored must open whole after `alembic upgrade head`.

The sample has that release's rows and files, and its API's responses for one account.
"""

import json
import shutil

import pyotp
import pytest
from alembic import command

from evenday.core.database import dispose_engines, get_autocommit_engine, get_engine
from evenday.core.settings import get_settings
from tests.auth.support import sign_in
from tests.fixtures.accounts import build_headers
from tests.fixtures.database import create_configured_storage
from tests.support import SERVER_DIRECTORY

SAMPLE_DIRECTORY = SERVER_DIRECTORY.parent / "test/fixtures/serverV1"
SAMPLE = json.loads((SAMPLE_DIRECTORY / "sample.json").read_bytes())


def clear_cached_settings():
    for get_cached_value in (get_settings, get_engine, get_autocommit_engine):
        get_cached_value.cache_clear()


def omit_new_keys(actual, expected):
    """Return `actual` without the keys that `expected` lacks, which later releases may add."""
    if isinstance(expected, dict):
        return {key: omit_new_keys(actual[key], value) for key, value in expected.items()}
    if isinstance(expected, list):
        return [omit_new_keys(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


@pytest.fixture
def sample_settings(tmp_path):
    database_url = get_settings().sqlalchemy_url
    sample_url = database_url.set(database=f"{database_url.database}_sample")
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("DATABASE_URL", sample_url.render_as_string(hide_password=False))
        patch.setenv("AUDIO_DIRECTORY", str(tmp_path / "audio"))
        patch.setenv("SECRET_KEY", SAMPLE["secretKey"])
        clear_cached_settings()
        yield get_settings()
    clear_cached_settings()


@pytest.fixture
async def migrated_sample(sample_settings, alembic_config):
    with create_configured_storage():
        shutil.copytree(SAMPLE_DIRECTORY / "audio", sample_settings.audio_directory)
        command.upgrade(alembic_config, SAMPLE["revision"])
        async with get_engine().begin() as connection:
            await connection.exec_driver_sql((SAMPLE_DIRECTORY / "rows.sql").read_text("utf-8"))
        command.upgrade(alembic_config, "head")
        yield
        await dispose_engines()


async def sign_in_with_code(client, code):
    challenge = (await sign_in(client, SAMPLE["email"], SAMPLE["password"])).json()
    return await client.post("/auth/2fa/verify", json=challenge | {"code": code})


@pytest.fixture
async def sample_headers(migrated_sample, client):
    response = await sign_in_with_code(client, pyotp.TOTP(SAMPLE["totpSecret"]).now())
    return build_headers(response.json()["token"])


async def test_account_and_journal_are_unchanged(client, sample_headers):
    for path, expected in SAMPLE["responses"].items():
        response = await client.get(path, headers=sample_headers)

        assert omit_new_keys(response.json(), expected) == expected, path


async def test_recording_is_unchanged(client, sample_headers):
    [recording_path] = SAMPLE_DIRECTORY.glob("audio/*/recordings/*")

    link = await client.get(f"/audio/{SAMPLE['audioKey']}", headers=sample_headers)

    assert (await client.get(link.json()["url"])).content == recording_path.read_bytes()


async def test_recovery_code_signs_in(migrated_sample, client):
    response = await sign_in_with_code(client, SAMPLE["recoveryCode"])

    assert response.json()["user"]["email"] == SAMPLE["email"]
