"""Reads the routes from the OpenAPI document, so a new route is covered without a new test."""

import re
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from jose import jwt

from evenday.auth.sessions import create_session, issue_token
from evenday.auth.tokens import ALGORITHM, SESSION_TOKEN, TokenClaims, encode_token
from tests.fixtures.accounts import build_headers

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /support",
    "GET /articles",
    "GET /ads/banner",
    "POST /auth/signup",
    "POST /auth/signin",
    "POST /auth/2fa/verify",
    "POST /auth/forgot",
    "POST /auth/reset",
}


@pytest.fixture
async def operations(client):
    document = (await client.get("/openapi.json")).json()
    return {
        f"{method.upper()} {path}"
        for path, methods in document["paths"].items()
        for method in methods
    }


@pytest.fixture
async def headers_by_fault(client, account, database):
    revoked_device = await account.add_device()
    await client.post("/auth/signout", headers=revoked_device.headers)
    pending_session = await create_session(database, account.id, None, is_two_factor_pending=True)
    await database.commit()

    expired_purpose = replace(SESSION_TOKEN, lifetime=timedelta(minutes=-1))
    expired_token = encode_token(expired_purpose, TokenClaims(account.id, account.session_id))
    foreign_token = jwt.encode(jwt.get_unverified_claims(account.token), "x" * 32, ALGORITHM)
    return {
        "missing": {},
        "malformed": build_headers("not-a-token"),
        "signed with another key": build_headers(foreign_token),
        "expired": build_headers(expired_token),
        "revoked": revoked_device.headers,
        "two-factor pending": build_headers(issue_token(pending_session)),
    }


async def test_public_list_names_only_existing_operations(operations):
    assert operations >= PUBLIC_OPERATIONS


@pytest.mark.parametrize(
    "fault",
    ["missing", "malformed", "signed with another key", "expired", "revoked", "two-factor pending"],
)
async def test_every_private_operation_refuses_token(client, operations, headers_by_fault, fault):
    private_operations = operations - PUBLIC_OPERATIONS
    results = {}
    for operation in private_operations:
        method, path = re.sub(r"\{\w+\}", str(uuid4()), operation).split()
        response = await client.request(method, path, headers=headers_by_fault[fault])
        results[operation] = response.status_code

    assert "GET /account" in results
    assert results == dict.fromkeys(private_operations, 401)
