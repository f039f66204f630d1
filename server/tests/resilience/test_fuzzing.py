"""Sends valid and invalid requests, generated from the OpenAPI file, to a real API process."""

import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error

from tests.fixtures.processes import run_api
from tests.support import SERVER_DIRECTORY, TIMEOUT_SECONDS

CASES_PER_OPERATION = int(os.environ.get("FUZZ_CASES_PER_OPERATION", "10"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json",
    config=schemathesis.Config.from_dict(
        {
            # Generated credentials would only ever reach the 401 response.
            "generation": {"with-security-parameters": False},
            "phases": {"coverage": {"enabled": "FUZZ_CASES_PER_OPERATION" in os.environ}},
        }
    ),
)


@pytest.fixture(scope="module")
def base_url(migrated_database):
    with run_api(environment={"RATE_LIMIT_MULTIPLIER": "1000000"}) as process:
        yield f"http://{process.address}"


@pytest.fixture(scope="module")
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


@schema.parametrize()
@seed(SEED)
@settings(
    max_examples=CASES_PER_OPERATION,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_no_input_causes_a_server_error(case, base_url, http_session, account):
    case.call_and_validate(
        base_url=base_url,
        session=http_session,
        headers=account.headers,
        checks=[not_a_server_error],
        timeout=TIMEOUT_SECONDS,
        allow_redirects=False,
    )
