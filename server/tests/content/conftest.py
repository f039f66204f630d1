import pytest
from sqlalchemy import text

from evenday.content.seed import seed_content
from evenday.content.seed_files import read_seed_rows


@pytest.fixture(autouse=True)
async def seeded_content(database):
    await seed_content(database, read_seed_rows())
    yield
    await database.rollback()
    for table_name in ["seeded_rows", *(table.name for table in read_seed_rows())]:
        await database.execute(text(f"DELETE FROM {table_name}"))
    await database.commit()


@pytest.fixture
def commit_sql(database):
    async def execute_and_commit(statement):
        await database.execute(text(statement))
        await database.commit()

    return execute_and_commit
