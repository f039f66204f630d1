import { createFakePlatform } from '../../../test/fakes/platform';
import { LEVEL_HISTORY_LENGTH, VoiceRecorder } from './voiceRecorder';

const USER_ID = 'user';

function createRecorder() {
  const platform = createFakePlatform();
  const keepAwake = { activate: jest.fn(), deactivate: jest.fn() };
  const onChange = jest.fn();
  const recorder = new VoiceRecorder({ ...platform, keepAwake }, USER_ID, onChange);
  return { platform, keepAwake, onChange, recorder };
}

async function startRecording(elapsedSeconds = 90) {
  const setup = createRecorder();
  await setup.recorder.start();
  setup.platform.audioRecorder.reportProgress({ elapsedSeconds, level: 0.5 });
  return setup;
}

test('finishing stores the file and reports its key and duration', async () => {
  const { platform, recorder, onChange } = await startRecording(41.6);

  expect(await recorder.finish()).toBe(true);

  const [audioKey] = await platform.recordingFiles.listAudioKeys(USER_ID);
  expect(onChange).toHaveBeenLastCalledWith({ audioKey, audioSeconds: 42 });
});

test('the screen is kept awake until an interruption', async () => {
  const { platform, recorder, keepAwake } = await startRecording();
  expect(keepAwake.activate).toHaveBeenCalled();
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  platform.audioRecorder.interrupt();
  await recorder.finish();

  expect(keepAwake.deactivate).toHaveBeenCalled();
});

test('an interruption keeps the recording', async () => {
  const { platform, recorder, onChange } = await startRecording();

  platform.audioRecorder.interrupt();
  await recorder.finish();

  expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({ audioSeconds: 90 }));
  expect(recorder.state.get()).toEqual({ status: 'idle', notice: 'interrupted' });
});

test('recording stops at five minutes and never reports a longer duration', async () => {
  const { platform, recorder, onChange } = await startRecording(300);
  platform.audioRecorder.reportProgress({ elapsedSeconds: 300.7, level: 0 });

  await recorder.finish();

  expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({ audioSeconds: 300 }));
  expect(recorder.state.get().notice).toBe('limitReached');
});

test('starting twice starts one recording', async () => {
  const { platform, recorder } = createRecorder();
  const start = jest.spyOn(platform.audioRecorder, 'start');

  await Promise.all([recorder.start(), recorder.start()]);

  expect(start).toHaveBeenCalledTimes(1);
});

test('finishing during the start leaves the microphone off', async () => {
  const { platform, recorder } = createRecorder();

  await Promise.all([recorder.start(), recorder.finish()]);

  expect(platform.audioRecorder.status).toBe('idle');
});

test('the meter keeps the most recent levels', async () => {
  const { platform, recorder } = await startRecording();

  for (let index = 0; index < LEVEL_HISTORY_LENGTH; index++) {
    platform.audioRecorder.reportProgress({ elapsedSeconds: 91, level: 1 });
  }

  expect(recorder.meter.get().levels).toEqual(Array(LEVEL_HISTORY_LENGTH).fill(1));
});

test('a recording that could not be stored is kept for another attempt', async () => {
  const { platform, recorder } = await startRecording();
  jest.spyOn(platform.recordingFiles, 'save').mockRejectedValueOnce(new Error('ENOSPC'));

  expect(await recorder.finish()).toBe(false);
  expect(recorder.state.get().status).toBe('unsaved');
  expect(await recorder.finish()).toBe(true);

  expect(await platform.recordingFiles.listAudioKeys(USER_ID)).toHaveLength(1);
});

test('a failure to resume keeps what was recorded', async () => {
  const { platform, recorder } = await startRecording();
  jest.spyOn(platform.audioRecorder, 'resume').mockRejectedValue(new Error('Microphone in use'));

  await recorder.setPaused(true);
  await recorder.setPaused(false);

  expect(await platform.recordingFiles.listAudioKeys(USER_ID)).toHaveLength(1);
});

test('discarding stops the capture and stores nothing', async () => {
  const { platform, recorder, onChange } = await startRecording();

  await recorder.discard();

  expect(platform.audioRecorder.status).toBe('idle');
  expect(await platform.recordingFiles.listAudioKeys(USER_ID)).toEqual([]);
  expect(onChange).toHaveBeenLastCalledWith(null);
});

test('a microphone in use is reported', async () => {
  const { platform, recorder } = createRecorder();
  jest.spyOn(platform.audioRecorder, 'start').mockRejectedValue(new Error('Microphone in use'));

  await recorder.start();

  expect(recorder.state.get()).toEqual({ status: 'idle', notice: 'startFailed' });
});

test('a recording in progress is reported under the key that its file will have', async () => {
  const { platform, recorder, onChange } = await startRecording(12);
  const [[voiceNote]] = onChange.mock.calls;

  await recorder.finish();

  expect(await platform.recordingFiles.listAudioKeys(USER_ID)).toEqual([voiceNote.audioKey]);
});

test('a recording that produced no file is withdrawn', async () => {
  const { platform, recorder, onChange } = await startRecording();
  jest.spyOn(platform.audioRecorder, 'stop').mockRejectedValue(new Error('Stop failed'));

  await recorder.finish();

  expect(onChange).toHaveBeenLastCalledWith(null);
});
