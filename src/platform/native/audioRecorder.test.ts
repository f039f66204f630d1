import { createFakePlatform } from '../../../test/fakes/platform';
import { createAudioRecorder, PROGRESS_TIMEOUT_MS } from './audioRecorder';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  pauseRecorder: jest.fn(),
  resumeRecorder: jest.fn(),
  stopRecorder: jest.fn(async () => 'file:///cache/recording.m4a'),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
};

jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));
jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/cache' }));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

async function startRecording() {
  const { appState } = createFakePlatform();
  const recorder = createAudioRecorder(appState);
  const listener = { onProgress: jest.fn(), onInterrupt: jest.fn() };
  await recorder.start(listener);
  const [emitProgress] = mockSound.addRecordBackListener.mock.lastCall;
  return { appState, recorder, listener, emitProgress };
}

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %d dB as level %d', async (currentMetering, level) => {
  const { listener, emitProgress } = await startRecording();
  emitProgress({ currentPosition: 1500, currentMetering });
  expect(listener.onProgress).toHaveBeenCalledWith({ elapsedSeconds: 1.5, level });
});

it('keeps the recording when the phone is locked', async () => {
  const { appState, recorder, listener, emitProgress } = await startRecording();
  emitProgress({ currentPosition: 90_000 });

  appState.setStatus('background');

  expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
  expect(await recorder.stop()).toEqual({
    uri: 'file:///cache/recording.m4a',
    durationSeconds: 90,
  });
});

it('continues recording while the app is only inactive', async () => {
  const { appState, listener } = await startRecording();
  appState.setStatus('inactive');
  expect(listener.onInterrupt).not.toHaveBeenCalled();
});

it('reports one interruption when a call stops progress and then backgrounds the app', async () => {
  const { appState, listener } = await startRecording();
  jest.advanceTimersByTime(PROGRESS_TIMEOUT_MS);
  expect(listener.onInterrupt).toHaveBeenCalledTimes(1);

  appState.setStatus('background');
  expect(listener.onInterrupt).toHaveBeenCalledTimes(1);
});

it.each(['pause', 'stop'] as const)('reports no interruption after %s', async command => {
  const { recorder, listener } = await startRecording();
  await recorder[command]();
  jest.advanceTimersByTime(PROGRESS_TIMEOUT_MS);
  expect(listener.onInterrupt).not.toHaveBeenCalled();
});

it('can record again after stopping failed', async () => {
  const { recorder, listener } = await startRecording();
  mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  await expect(recorder.stop()).rejects.toThrow('stop failed');

  await recorder.start(listener);

  expect(mockSound.startRecorder).toHaveBeenCalledTimes(2);
});
