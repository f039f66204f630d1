import type { ApiAccount } from '../../dev/demo/apiAccount';

export async function sendFriendRequest(sender: ApiAccount, recipient: ApiAccount): Promise<void> {
  await sender.request('POST', '/friends', { userId: recipient.id });
}

export async function makeFriends(first: ApiAccount, second: ApiAccount): Promise<void> {
  await sendFriendRequest(first, second);
  await second.request('POST', `/friends/${first.id}/accept`);
}

export async function shareStreak(owner: ApiAccount, friend: ApiAccount): Promise<void> {
  await owner.request('PATCH', `/friends/${friend.id}`, { shareStreak: true });
}
