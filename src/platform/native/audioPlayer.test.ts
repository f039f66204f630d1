import { createFakePlatform } from '../../../test/fakes/platform';
import { createAudioPlayer } from './audioPlayer';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startPlayer: jest.fn(),
  seekToPlayer: jest.fn(),
  stopPlayer: jest.fn(),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
};

jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));

beforeEach(() => jest.clearAllMocks());

const createListener = () => ({ onProgress: jest.fn(), onEnd: jest.fn() });
const flushPromises = () => new Promise(resolve => setTimeout(resolve));

async function startPlayback() {
  const { appState } = createFakePlatform();
  const player = createAudioPlayer(appState);
  const listener = createListener();
  await player.play('file:///first.m4a', listener);
  const [emitEnd] = mockSound.addPlaybackEndListener.mock.lastCall;
  return { appState, player, listener, emitEnd };
}

it('seeks in milliseconds', async () => {
  const { player } = await startPlayback();
  await player.seek(2.5);
  expect(mockSound.seekToPlayer).toHaveBeenCalledWith(2500);
});

it('ends the current playback when another starts', async () => {
  const { player, listener } = await startPlayback();
  await player.play('file:///second.m4a', createListener());
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

it('ignores a late end event from a replaced playback', async () => {
  const { player, emitEnd } = await startPlayback();
  const secondListener = createListener();
  await player.play('file:///second.m4a', secondListener);

  emitEnd();
  await flushPromises();

  expect(secondListener.onEnd).not.toHaveBeenCalled();
});

it('stops a source that was still loading when stop was called', async () => {
  const player = createAudioPlayer(createFakePlatform().appState);
  mockSound.startPlayer.mockImplementationOnce(flushPromises);

  await Promise.all([player.play('https://example.com/note', createListener()), player.stop()]);

  expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
});

it('stops when the app leaves the foreground', async () => {
  const { appState } = await startPlayback();
  appState.setStatus('background');
  await flushPromises();
  expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
});
