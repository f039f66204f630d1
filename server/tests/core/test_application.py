import re
from uuid import uuid4

import pytest
from alembic import command
from pydantic import ValidationError
from sqlalchemy import func

from evenday.core.body_limit import MAX_BODY_BYTES
from evenday.core.database import Base, get_autocommit_engine, open_session
from evenday.core.settings import Settings
from evenday.main import app
from tests.support import TIMEOUT_SECONDS, list_invalid_fields

PUBLIC_OPERATIONS = {
    "get /health",
    "get /support",
    "get /articles",
    "get /ads/banner",
    "post /auth/signup",
    "post /auth/signin",
    "post /auth/forgot",
    "post /auth/reset",
    "post /auth/2fa/verify",
}
JSON_HEADERS = {"Content-Type": "application/json"}


def test_migrations_match_the_models(alembic_config):
    command.check(alembic_config)


def test_every_user_table_is_deleted_with_its_user():
    for table in Base.metadata.tables.values():
        if "user_id" in table.c:
            assert [key.ondelete for key in table.c.user_id.foreign_keys] == ["CASCADE"], table


async def test_only_the_listed_operations_work_without_a_token(client):
    public_operations = set()
    for path, operations in app.openapi()["paths"].items():
        for method in operations:
            response = await client.request(method, re.sub(r"{\w+}", str(uuid4()), path))
            if response.status_code != 401:
                public_operations.add(f"{method} {path}")

    assert public_operations == PUBLIC_OPERATIONS


async def test_dropped_pool_connection_fails_no_request(client):
    async with open_session() as database:
        backend_id = await database.scalar(func.pg_backend_pid())
    async with get_autocommit_engine().connect() as connection:
        await connection.execute(func.pg_terminate_backend(backend_id, TIMEOUT_SECONDS * 1000))

    assert (await client.get("/health")).json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/notes", "/unknown"])
async def test_responses_forbid_caching(client, account, path):
    response = await client.get(path, headers=account.headers)

    assert response.headers["Cache-Control"] == "no-store"


async def test_unknown_path_has_the_error_shape(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("body", [b"{", b"[]", b""])
async def test_malformed_body_is_named(client, account, body):
    response = await client.put("/notes", content=body, headers=account.headers | JSON_HEADERS)

    assert list_invalid_fields(response) == ["body"]


async def test_validation_error_does_not_echo_the_input(client):
    response = await client.post("/auth/signin", json={"password": "private value"})

    assert list_invalid_fields(response) == ["email"]
    assert "private value" not in response.text


@pytest.mark.parametrize("is_chunked", [False, True])
async def test_oversized_body_names_the_limit(client, is_chunked):
    body = bytes(MAX_BODY_BYTES + 1)

    async def stream_body():
        yield body

    content = stream_body() if is_chunked else body
    response = await client.put("/notes", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")
    assert "10 MB" in response.json()["message"]


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://preview.test", True), ("http://other.test", False)]
)
async def test_cors_allows_only_configured_origins(client, origin, is_allowed):
    response = await client.get("/health", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == is_allowed


@pytest.mark.parametrize("secret_key", ["", "too-short-value"])
def test_missing_or_short_secret_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key") as refusal:
        Settings()

    assert "too-short-value" not in str(refusal.value)
