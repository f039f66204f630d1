"""Points the settings at resources that belong to this run, then loads `tests/fixtures`."""

import os
import pkgutil
import secrets
import tempfile
from pathlib import Path

from sqlalchemy import make_url

from evenday.core.settings import DatabaseSettings
from tests.support import find_free_port

run_id = secrets.token_hex(4)
base_url = make_url(DatabaseSettings().database_url)
test_url = base_url.set(database=f"{base_url.database}_test_{run_id}")

os.environ.update(
    DATABASE_URL=test_url.render_as_string(hide_password=False),
    SECRET_KEY=secrets.token_hex(32),
    PREVIOUS_SECRET_KEYS="",
    PUBLIC_URL="http://testserver",
    APP_LINK_BASE="",
    AUDIO_DIRECTORY=str(Path(tempfile.gettempdir()) / f"evenday-test-{run_id}"),
    CELERY_BROKER_URL="",
    CORS_ORIGINS="http://preview.test",
    RATE_LIMIT_MULTIPLIER="1",
    SMTP_HOST="127.0.0.1",
    SMTP_PORT=str(find_free_port()),
    SMTP_SECURITY="none",
    SMTP_USERNAME="",
    SMTP_PASSWORD="",
)

pytest_plugins = [
    f"tests.fixtures.{module.name}"
    for module in pkgutil.iter_modules([str(Path(__file__).parent / "fixtures")])
]
