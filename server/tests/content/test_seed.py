from uuid import uuid4

import pytest
from sqlalchemy import select

from evenday.content.models import Article, EmergencyNumber, SupportResource
from evenday.content.seed import seed_content
from evenday.content.seed_files import get_table, read_seed_rows


@pytest.fixture
def seed_rows():
    return read_seed_rows()


@pytest.fixture
def article_id(seed_rows):
    return next(iter(seed_rows[get_table(Article)]))


async def get_title(database, article_id):
    return await database.scalar(select(Article.title).filter_by(id=article_id))


async def test_seeding_again_changes_nothing(client, database, seed_rows):
    paths = ["/articles", "/support", "/ads/banner"]
    expected_bodies = [(await client.get(path)).json() for path in paths]

    await seed_content(database, seed_rows)

    assert [(await client.get(path)).json() for path in paths] == expected_bodies


async def test_an_unedited_row_follows_each_change_of_its_file(database, seed_rows, article_id):
    for title in ["First correction", "Second correction"]:
        seed_rows[get_table(Article)][article_id]["title"] = title

        await seed_content(database, seed_rows)

        assert await get_title(database, article_id) == title


async def test_an_edited_row_ignores_a_change_of_its_file(
    database, commit_sql, seed_rows, article_id
):
    await commit_sql("UPDATE articles SET title = 'Edited'")
    seed_rows[get_table(Article)][article_id]["title"] = "Corrected"

    await seed_content(database, seed_rows)

    assert await get_title(database, article_id) == "Edited"


async def test_deleted_rows_stay_deleted(database, commit_sql, seed_rows):
    await commit_sql("DELETE FROM support_resources")

    await seed_content(database, seed_rows)

    assert (await database.scalars(select(SupportResource))).all() == []


async def test_an_unedited_row_is_removed_with_its_file(database, seed_rows, article_id):
    del seed_rows[get_table(Article)][article_id]

    await seed_content(database, seed_rows)

    assert await get_title(database, article_id) is None


async def test_an_edited_row_outlives_its_file(database, commit_sql, seed_rows, article_id):
    await commit_sql("UPDATE articles SET title = 'Edited'")
    del seed_rows[get_table(Article)][article_id]

    await seed_content(database, seed_rows)

    assert await get_title(database, article_id) == "Edited"


async def test_an_editors_emergency_number_wins_over_a_new_seed_row(
    database, commit_sql, seed_rows
):
    await commit_sql("INSERT INTO emergency_numbers (region, number) VALUES ('XA', '123')")
    seed_rows[get_table(EmergencyNumber)][uuid4()] = {"region": "XA", "number": "456"}

    await seed_content(database, seed_rows)

    assert await database.scalar(select(EmergencyNumber.number).filter_by(region="XA")) == "123"
