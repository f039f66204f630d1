import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { createFakePlatform } from '../../test/fakes/platform';
import { PlatformProvider } from '../contexts/PlatformContext';
import { usePlayback } from './usePlayback';

function renderTwoPlayers() {
  const platform = createFakePlatform();
  const rendered = renderHook(() => ({ first: usePlayback(), second: usePlayback() }), {
    wrapper: ({ children }) => (
      <PlatformProvider platform={platform}>
        <NavigationContainer>{children}</NavigationContainer>
      </PlatformProvider>
    ),
  });
  return { ...rendered, audioPlayer: platform.audioPlayer };
}

test('starting one player ends the other', async () => {
  const { result, audioPlayer } = renderTwoPlayers();
  await act(async () => result.current.first.play('first.m4a'));

  await act(async () => result.current.second.play('second.m4a'));

  expect([result.current.first.status, result.current.second.status]).toEqual(['idle', 'playing']);
  expect(audioPlayer.uri).toBe('second.m4a');
});

test('a seek before playing moves no other player, and sets the start position', async () => {
  const { result, audioPlayer } = renderTwoPlayers();
  const seek = jest.spyOn(audioPlayer, 'seek');
  await act(async () => result.current.first.play('first.m4a'));

  await act(async () => result.current.second.seek(12));
  expect(seek).not.toHaveBeenCalled();
  await act(async () => result.current.second.play('second.m4a'));

  expect(seek).toHaveBeenCalledWith(12);
});

test('playing after a pause resumes at the same position', async () => {
  const { result } = renderTwoPlayers();
  await act(async () => result.current.first.play('first.m4a'));
  await act(async () => result.current.first.seek(5));
  await act(async () => result.current.first.pause());

  await act(async () => result.current.first.play('first.m4a'));

  expect(result.current.first).toMatchObject({ status: 'playing', positionSeconds: 5 });
});

test('a source that cannot be opened is reported', async () => {
  const { result, audioPlayer } = renderTwoPlayers();
  jest.spyOn(audioPlayer, 'play').mockRejectedValue(new Error('Unreadable source'));

  await act(async () => result.current.first.play('first.m4a'));

  expect(result.current.first.status).toBe('failed');
});

test('unmounting stops playback', async () => {
  const { result, audioPlayer, unmount } = renderTwoPlayers();
  await act(async () => result.current.first.play('first.m4a'));

  unmount();

  expect(audioPlayer.status).toBe('idle');
});
