import { act, waitFor } from '@testing-library/react-native';

import { renderSignedInHook } from '../../test/fakes/renderSignedInHook';
import { createSignedInPlatform } from '../../test/fakes/storedSession';
import { useUserSession } from '../contexts/AuthContext';
import { fetchFriends } from '../services/api/friends';
import { type Friend, useFriends } from './useFriends';

jest.mock('../services/api/friends');

const INCOMING_REQUEST: Friend = {
  id: 'user-b',
  displayName: 'User B',
  tag: '3F9A1C',
  state: 'incoming',
  shareStreak: false,
  friendSharesStreak: false,
  streak: null,
};

it('shows a change that is announced while the first request is in flight', async () => {
  let resolveFirstRequest: (friends: Friend[]) => void = () => {};
  jest
    .mocked(fetchFriends)
    .mockReturnValueOnce(new Promise(resolve => (resolveFirstRequest = resolve)))
    .mockResolvedValue([INCOMING_REQUEST]);
  const { result } = await renderSignedInHook(
    () => ({ friends: useFriends().data, topics: useUserSession().sync.topics }),
    await createSignedInPlatform(),
  );

  act(() => result.current.topics.emit('friends'));
  await act(async () => resolveFirstRequest([]));

  await waitFor(() => expect(result.current.friends).toEqual([INCOMING_REQUEST]));
});
