from datetime import date, timedelta

import pytest

from evenday.ads.service import select_creative
from tests.support import list_invalid_fields


async def test_support_lists_a_region_in_order_then_the_international_directories(client):
    directory = (await client.get("/support?region=us")).json()

    assert directory["emergencyNumbers"] == {"US": "911"}
    assert [(row["region"], row["sortOrder"]) for row in directory["resources"]] == [
        *[("US", sort_order) for sort_order in (1, 2, 3, 4)],
        ("ZZ", 1),
        ("ZZ", 2),
    ]


async def test_support_gives_an_unlisted_region_only_the_international_directories(client):
    directory = (await client.get("/support?region=IS")).json()

    assert directory["emergencyNumbers"] == {}
    assert {row["region"] for row in directory["resources"]} == {"ZZ"}


async def test_support_without_a_region_lists_every_region(client):
    directory = (await client.get("/support")).json()

    regions = {row["region"] for row in directory["resources"]}
    assert regions == {*directory["emergencyNumbers"], "ZZ"}


async def test_support_keeps_leading_zeros(client):
    directory = (await client.get("/support?region=AU")).json()

    assert directory["emergencyNumbers"] == {"AU": "000"}
    assert "0477 131 114" in [row["actionValue"] for row in directory["resources"]]


@pytest.mark.parametrize("region", ["", "USA", "U\x00", "US\n", "1'", "ÜS"])
async def test_support_rejects_a_malformed_region(client, region):
    response = await client.get("/support", params={"region": region})

    assert list_invalid_fields(response) == ["region"]


async def test_articles_are_listed_newest_first_without_a_token(client):
    articles = (await client.get("/articles")).json()["articles"]

    instants = [article["publishedAt"] for article in articles]
    assert len(articles) == 14
    assert instants == sorted(instants, reverse=True)


async def test_drafts_are_not_listed(client, commit_sql):
    await commit_sql("UPDATE articles SET published_at = NULL")

    assert (await client.get("/articles")).json() == {"articles": []}


async def test_the_banner_holds_only_a_headline_and_a_destination(client):
    response = await client.get("/ads/banner")

    assert response.json()["creative"].keys() == {"headline", "destination"}
    assert "set-cookie" not in response.headers


async def test_the_banner_is_null_without_creatives(client, commit_sql):
    await commit_sql("DELETE FROM ad_creatives")

    assert (await client.get("/ads/banner")).json() == {"creative": None}


async def test_consecutive_days_rotate_through_every_creative(database):
    days = [date(2027, 1, 1) + timedelta(days=offset) for offset in range(4)]

    destinations = {(await select_creative(database, day)).destination for day in days}

    assert destinations == {"reading", "habits", "reminders", "report"}
