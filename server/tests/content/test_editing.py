import pytest
from psycopg.errors import CheckViolation
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support import SERVER_DIRECTORY

ROLE_SCRIPT = (SERVER_DIRECTORY / "evenday/content/editor_role.sql").read_text()


@pytest.fixture
async def editor(database):
    """A session with the editor role. Its transaction, role included, is rolled back."""
    await database.execute(text(ROLE_SCRIPT))
    await database.execute(text("GRANT evenday_editor TO CURRENT_USER"))
    await database.execute(text("SET LOCAL ROLE evenday_editor"))
    return database


async def test_the_role_has_privileges_on_the_content_tables_only(editor):
    table_names = await editor.scalars(
        text("""
            SELECT relname FROM pg_class
            WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
                AND has_table_privilege(oid, 'SELECT, INSERT, UPDATE, DELETE, TRUNCATE')
        """)
    )

    assert set(table_names) == {
        "articles",
        "support_resources",
        "emergency_numbers",
        "ad_creatives",
    }


async def test_an_editor_inserts_a_row_without_choosing_an_id(editor):
    article_id = await editor.scalar(
        text("""
            INSERT INTO articles (title, summary, body, areas, source_note)
            VALUES ('Title', 'Summary', 'Body', '{calm,habits}', 'Source') RETURNING id
        """)
    )

    assert article_id.version == 4


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE articles SET title = '  '",
        "UPDATE articles SET body = repeat('a', 20001)",
        "UPDATE articles SET areas = '{}'",
        "UPDATE articles SET areas = '{energy}'",
        "UPDATE articles SET areas = '{sleep,NULL}'",
        "UPDATE articles SET areas = '{{sleep},{mood}}'",
        "UPDATE articles SET published_at = 'infinity'",
        "UPDATE support_resources SET region = 'us'",
        "UPDATE support_resources SET action_type = 'email' WHERE action_type = 'call'",
        "UPDATE support_resources SET action_value = '116 123 or 999' WHERE action_type = 'call'",
        "UPDATE support_resources SET action_value = 'example.org' WHERE action_type = 'web'",
        "UPDATE support_resources SET action_value = 'http://a.org' WHERE action_type = 'web'",
        "UPDATE support_resources SET text_keyword = 'HOME' WHERE action_type = 'call'",
        "UPDATE emergency_numbers SET number = '112 or 999'",
        "UPDATE ad_creatives SET destination = 'https://example.org'",
    ],
)
async def test_a_value_that_the_app_cannot_use_is_rejected(editor, statement):
    with pytest.raises(IntegrityError) as failure:
        await editor.execute(text(statement))

    assert isinstance(failure.value.orig, CheckViolation)
