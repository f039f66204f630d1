import re

from tests.support import SERVER_DIRECTORY

DEMO_ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "demo" / "demoAccounts.ts"


def test_server_package_and_migrations_hold_no_demo_login():
    source = DEMO_ACCOUNTS_PATH.read_text(encoding="utf-8")
    [password] = re.findall(r"DEMO_PASSWORD = '(.+)'", source)
    emails = re.findall(r"email: '(.+?)'", source)
    paths = [*SERVER_DIRECTORY.glob("evenday/**/*.*"), *SERVER_DIRECTORY.glob("migrations/**/*.py")]

    matches = [
        (path, credential)
        for path in paths
        for credential in (password, *emails)
        if credential.encode() in path.read_bytes()
    ]

    assert emails
    assert matches == []
