"""Sends seeded, generated requests to the API."""

import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error

from tests.fixtures.journal import Device, build_habit
from tests.fixtures.processes import run_api
from tests.resilience.journal_strategies import RECORD_IDS, batches
from tests.support import SERVER_DIRECTORY, TIMEOUT_SECONDS

CASES_PER_OPERATION = int(os.environ.get("FUZZ_CASES_PER_OPERATION", "10"))
JOURNAL_COUNT = int(os.environ.get("FUZZ_JOURNAL_COUNT", "10"))
BATCHES_PER_JOURNAL = 20
SEED = int(os.environ.get("FUZZ_SEED", "1"))

FUZZ_SETTINGS = settings(database=None, deadline=None, suppress_health_check=list(HealthCheck))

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
@settings(FUZZ_SETTINGS, max_examples=CASES_PER_OPERATION)
def test_no_input_causes_a_server_error(case, base_url, http_session, account):
    case.call_and_validate(
        base_url=base_url,
        session=http_session,
        headers=account.headers,
        checks=[not_a_server_error],
        timeout=TIMEOUT_SECONDS,
        allow_redirects=False,
    )


@seed(SEED)
@settings(FUZZ_SETTINGS, max_examples=JOURNAL_COUNT)
@given(
    st.lists(
        st.tuples(st.integers(0, 1), batches),
        min_size=BATCHES_PER_JOURNAL,
        max_size=BATCHES_PER_JOURNAL,
    )
)
async def test_valid_writes_from_two_devices_are_stored_and_pulled(client, create_account, steps):
    """Writes from the OpenAPI file rarely pass validation, and never match a stored record."""
    account = await create_account()
    devices = [Device(client, account), Device(client, await account.add_device())]
    await devices[0].push_all("/habits", [build_habit(id=id, hour=0) for id in RECORD_IDS])

    for device_index, (path, writes) in steps:
        *_, record = await devices[device_index].push_all(path, writes)

        query = {"afterRevision": record["revision"] - 1, "limit": 1}
        assert await devices[1 - device_index].pull(path, **query) == [record]
