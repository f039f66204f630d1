import { renderSignedInHook } from '../../test/fakes/renderSignedInHook';
import { createSignedInPlatform } from '../../test/fakes/storedSession';
import { useUserSession } from '../contexts/AuthContext';
import { useLiveTopic } from './useLiveTopic';

async function renderFriendsListener() {
  const listener = jest.fn();
  const { result, unmount } = await renderSignedInHook(
    () => {
      useLiveTopic('friends', listener);
      return useUserSession().sync.topics;
    },
    await createSignedInPlatform(),
  );
  return { listener, topics: result.current, unmount };
}

it('calls the listener for its own topic only', async () => {
  const { listener, topics } = await renderFriendsListener();
  topics.emit('notes');
  topics.emit('friends');
  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not call the listener after unmount', async () => {
  const { listener, topics, unmount } = await renderFriendsListener();
  unmount();
  topics.emit('friends');
  expect(listener).not.toHaveBeenCalled();
});
