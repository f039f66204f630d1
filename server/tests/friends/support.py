async def search_names(client, viewer, query):
    return [user["displayName"] for user in await search_users(client, viewer, query)]


async def search_users(client, viewer, query):
    response = await client.get("/friends/search", params={"query": query}, headers=viewer.headers)
    return response.json()["users"]


async def list_friends(client, viewer):
    return (await client.get("/friends", headers=viewer.headers)).json()["friends"]


async def list_states(client, viewer):
    return [friend["state"] for friend in await list_friends(client, viewer)]


async def send_request(client, requester, addressee):
    request = {"userId": str(addressee.id)}
    return await client.post("/friends", json=request, headers=requester.headers)


async def answer_request(client, addressee, requester, answer):
    return await client.post(f"/friends/{requester.id}/{answer}", headers=addressee.headers)


async def create_friendship(client, requester, addressee):
    await send_request(client, requester, addressee)
    await answer_request(client, addressee, requester, "accept")


async def remove_friend(client, user, friend):
    return await client.delete(f"/friends/{friend.id}", headers=user.headers)


async def share_streak(client, user, friend, is_shared=True):
    update = {"shareStreak": is_shared}
    return await client.patch(f"/friends/{friend.id}", json=update, headers=user.headers)


async def block_user(client, blocker, blocked):
    return await client.put(f"/friends/blocks/{blocked.id}", headers=blocker.headers)
