import logging

import httpx

from evenday.core.logging import RedactingFormatter
from tests.support import TIMEOUT_SECONDS, wait_until


async def test_access_log_omits_query_strings(server, server_log_path):
    async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        await client.get(f"http://{server}/downloads/recording?token=private-token")

    await wait_until(lambda: "/downloads/recording" in server_log_path.read_text())
    assert "private-token" not in server_log_path.read_text()


def test_exception_log_has_the_type_and_location_but_no_values(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    journal_text = "private words"

    try:
        int(journal_text)
    except ValueError:
        logging.getLogger(__name__).exception("Conversion failed")

    assert "ValueError" in caplog.text
    assert "test_logging.py" in caplog.text
    assert journal_text not in caplog.text
