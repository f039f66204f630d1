from dataclasses import replace

import pytest

from evenday.friends.router import SEARCH_PER_ACCOUNT
from tests.fixtures.accounts import build_user
from tests.friends.support import search_names, search_users
from tests.support import list_invalid_fields


@pytest.fixture
def create_users(database):
    async def insert_users(*display_names):
        users = [build_user(display_name=display_name) for display_name in display_names]
        database.add_all(users)
        await database.commit()
        return users

    return insert_users


@pytest.mark.parametrize(
    ("query", "display_name"),
    [
        ("jose", "José"),
        ("JOSÈ", "Jose"),
        ("nguyen", "Nguyễn"),
        ("strauss", "Strauß"),
        ("ipek", "İpek"),
        ("soren", "Søren"),
        ("lukasz", "Łukasz"),
        ("алена", "Алёна"),
        ("σοφια", "Σοφία"),
        ("محمد", "مُحَمَّد"),
        ("שרה", "שָׂרָה"),
        ("さくら", "サクラ"),
        ("さくら", "ｻｸﾗ"),
        ("민수", "김민수"),
        ("o'brien", "O\N{RIGHT SINGLE QUOTATION MARK}Brien"),
        (" ana  maria ", "Ana María"),
        ("明", "明"),
        ("0%", "100% awake"),
        ("fan #1", "Fan #1"),
    ],
)
async def test_query_finds_name(client, account, create_users, query, display_name):
    await create_users(display_name)

    assert await search_names(client, account, query) == [display_name]


@pytest.mark.parametrize(
    ("query", "display_name"),
    [
        ("かく", "がく"),
        ("राम", "रीमा"),
        ("มด", "มืด"),
        ("j", "José"),
        ("", "José"),
        ("\u0301\u0301", "José"),
        ("%%", "José"),
        ("j_", "José"),
        ("nana", "Ana Nn Nan"),
    ],
)
async def test_query_does_not_find_name(client, account, create_users, query, display_name):
    await create_users(display_name)

    assert await search_names(client, account, query) == []


async def test_whole_name_ranks_before_prefix_before_substring(client, account, create_users):
    await create_users("Joanna", "Annabel", "Anna")

    assert await search_names(client, account, "anna") == ["Anna", "Annabel", "Joanna"]


async def test_results_are_limited_to_20_and_include_the_whole_name(client, account, create_users):
    await create_users(*(f"Anna {index}" for index in range(25)), "Anna")

    names = await search_names(client, account, "anna")

    assert (len(names), names[0]) == (20, "Anna")


async def test_tag_selects_one_of_many_equal_names(client, account, create_users):
    *_, user = await create_users(*["Anna"] * 25)

    assert await search_users(client, account, f"Anna #{user.tag}") == [
        {"id": str(user.id), "displayName": "Anna", "tag": user.tag}
    ]


async def test_search_leaves_out_the_viewer_and_unfindable_users(client, user_a, create_account):
    await create_account(display_name="User B", is_findable=False)

    assert await search_names(client, user_a, "user") == []


async def test_search_follows_a_name_change(client, user_a, user_b):
    await client.patch("/account", json={"displayName": "Zoë"}, headers=user_b.headers)

    assert await search_names(client, user_a, "oe") == ["Zoë"]
    assert await search_names(client, user_a, "user") == []


@pytest.mark.parametrize("query", ["a\x00b", "a" * 101])
async def test_invalid_query_names_the_field(client, account, query):
    response = await client.get("/friends/search", params={"query": query}, headers=account.headers)

    assert list_invalid_fields(response) == ["query"]


async def test_search_is_throttled(client, account, monkeypatch):
    limit = replace(SEARCH_PER_ACCOUNT, max_count=1)
    monkeypatch.setattr("evenday.friends.router.SEARCH_PER_ACCOUNT", limit)
    await search_users(client, account, "anna")

    response = await client.get("/friends/search?query=anna", headers=account.headers)

    assert response.status_code == 429
