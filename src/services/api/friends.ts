import type { ApiClient, ApiSchemas } from './client';

export type Friend = ApiSchemas['Friend'];
export type PublicProfile = ApiSchemas['PublicProfile'];

export async function fetchFriends(api: ApiClient): Promise<Friend[]> {
  return (await api.get('/friends')).friends;
}

export async function fetchBlockedUsers(api: ApiClient): Promise<PublicProfile[]> {
  return (await api.get('/friends/blocks')).users;
}

export async function searchUsers(api: ApiClient, query: string): Promise<PublicProfile[]> {
  return (await api.get('/friends/search', { query: { query } })).users;
}

const FRIEND_ACTIONS = {
  sendRequest: (api, id) => api.post('/friends', { body: { userId: id } }),
  acceptRequest: (api, id) => api.post('/friends/{id}/accept', { path: { id } }),
  declineRequest: (api, id) => api.post('/friends/{id}/decline', { path: { id } }),
  removeFriendship: (api, id) => api.delete('/friends/{id}', { path: { id } }),
  shareStreak: (api, id) =>
    api.patch('/friends/{id}', { path: { id }, body: { shareStreak: true } }),
  hideStreak: (api, id) =>
    api.patch('/friends/{id}', { path: { id }, body: { shareStreak: false } }),
  blockUser: (api, id) => api.put('/friends/blocks/{id}', { path: { id } }),
  unblockUser: (api, id) => api.delete('/friends/blocks/{id}', { path: { id } }),
} satisfies Record<string, (api: ApiClient, id: string) => Promise<unknown>>;

export type FriendAction = keyof typeof FRIEND_ACTIONS;

/** `removeFriendship` also cancels the user's own request. */
export async function sendFriendAction(
  api: ApiClient,
  action: FriendAction,
  userId: string,
): Promise<void> {
  await FRIEND_ACTIONS[action](api, userId);
}
