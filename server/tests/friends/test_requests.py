import asyncio

import pytest

from tests.friends.support import (
    answer_request,
    block_user,
    create_friendship,
    list_friends,
    list_states,
    remove_friend,
    search_names,
    send_request,
    share_streak,
)


async def list_blocked_names(client, viewer):
    response = await client.get("/friends/blocks", headers=viewer.headers)
    return [user["displayName"] for user in response.json()["users"]]


async def test_request_is_outgoing_for_one_and_incoming_for_the_other(client, user_a, user_b):
    await send_request(client, user_a, user_b)

    assert await list_states(client, user_a) == ["outgoing"]
    assert await list_states(client, user_b) == ["incoming"]


async def test_repeated_request_changes_nothing(client, user_a, user_b):
    first = await send_request(client, user_a, user_b)
    second = await send_request(client, user_a, user_b)

    assert second.json() == first.json()
    assert await list_states(client, user_b) == ["incoming"]


async def test_accepting_makes_both_friends(client, user_a, user_b):
    await create_friendship(client, user_a, user_b)

    assert await list_states(client, user_a) == await list_states(client, user_b) == ["accepted"]


async def test_requester_cannot_accept_their_own_request(client, user_a, user_b):
    await send_request(client, user_a, user_b)

    assert (await answer_request(client, user_a, user_b, "accept")).status_code == 404
    assert await list_states(client, user_b) == ["incoming"]


async def test_simultaneous_crossing_requests_become_one_friendship(client, user_a, user_b):
    await asyncio.gather(send_request(client, user_a, user_b), send_request(client, user_b, user_a))

    assert await list_states(client, user_a) == await list_states(client, user_b) == ["accepted"]


async def test_decline_is_silent(client, user_a, user_b):
    await send_request(client, user_a, user_b)
    list_before_decline = await list_friends(client, user_a)

    await answer_request(client, user_b, user_a, "decline")

    assert await list_friends(client, user_a) == list_before_decline
    assert await list_friends(client, user_b) == []


async def test_repeating_a_declined_request_does_not_show_it_again(client, user_a, user_b):
    await send_request(client, user_a, user_b)
    await answer_request(client, user_b, user_a, "decline")

    assert (await send_request(client, user_a, user_b)).json()["state"] == "outgoing"
    assert await list_friends(client, user_b) == []


async def test_user_who_declined_can_still_become_a_friend(client, user_a, user_b):
    await send_request(client, user_a, user_b)
    await answer_request(client, user_b, user_a, "decline")

    assert (await send_request(client, user_b, user_a)).json()["state"] == "accepted"


async def test_cancelling_withdraws_the_request(client, user_a, user_b):
    await send_request(client, user_a, user_b)

    await remove_friend(client, user_a, user_b)

    assert await list_friends(client, user_a) == await list_friends(client, user_b) == []


async def test_removing_a_friend_also_discards_the_sharing_flags(client, user_a, user_b):
    await create_friendship(client, user_a, user_b)
    await share_streak(client, user_a, user_b)

    await remove_friend(client, user_b, user_a)

    assert await list_friends(client, user_a) == []
    await create_friendship(client, user_a, user_b)
    assert (await list_friends(client, user_a))[0]["shareStreak"] is False


async def test_request_to_oneself_is_refused(client, user_a):
    assert (await send_request(client, user_a, user_a)).status_code == 404


async def test_third_user_cannot_read_or_change_a_request(client, user_a, user_b, create_account):
    user_c = await create_account(display_name="User C")
    await send_request(client, user_a, user_b)

    responses = [
        await answer_request(client, user_c, user_a, "accept"),
        await answer_request(client, user_c, user_a, "decline"),
        await share_streak(client, user_c, user_a),
        await remove_friend(client, user_c, user_b),
    ]

    assert {response.status_code for response in responses} == {404}
    assert await list_friends(client, user_c) == []
    assert await list_states(client, user_b) == ["incoming"]


async def test_block_ends_the_friendship(client, user_a, user_b):
    await create_friendship(client, user_a, user_b)

    await block_user(client, user_a, user_b)

    assert await list_friends(client, user_a) == await list_friends(client, user_b) == []
    assert await list_blocked_names(client, user_a) == ["User B"]
    assert await list_blocked_names(client, user_b) == []


async def test_blocked_user_cannot_find_the_blocker(client, user_a, user_b):
    await block_user(client, user_a, user_b)

    assert await search_names(client, user_b, "User A") == []


@pytest.mark.parametrize("act_on_user", [send_request, block_user])
async def test_blocker_is_indistinguishable_from_an_unfindable_user(
    client, user_a, user_b, create_account, act_on_user
):
    unfindable_user = await create_account(is_findable=False)
    await block_user(client, user_a, user_b)

    blocker_response = await act_on_user(client, user_b, user_a)
    unfindable_response = await act_on_user(client, user_b, unfindable_user)

    assert blocker_response.status_code == unfindable_response.status_code == 404
    assert blocker_response.json() == unfindable_response.json()


async def test_unfindable_requester_can_be_blocked(client, user_a, create_account):
    requester = await create_account(display_name="User C", is_findable=False)
    await send_request(client, requester, user_a)

    await block_user(client, user_a, requester)

    assert await list_blocked_names(client, user_a) == ["User C"]


async def test_only_the_blocker_can_unblock(client, user_a, user_b):
    await block_user(client, user_a, user_b)

    await client.delete(f"/friends/blocks/{user_a.id}", headers=user_b.headers)
    assert (await send_request(client, user_b, user_a)).status_code == 404

    await client.delete(f"/friends/blocks/{user_b.id}", headers=user_a.headers)
    assert (await send_request(client, user_b, user_a)).status_code == 200
