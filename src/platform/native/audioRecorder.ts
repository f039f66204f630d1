import { type AudioSet, createSound } from 'react-native-nitro-sound';

import {
  type AudioRecorder,
  PROGRESS_INTERVAL_MS,
  type RecordingListener,
  toRecordingLevel,
} from '../audio';
import type { AppState } from '../device';
import { TEMPORARY_RECORDING_PATH } from './fileSystem';
import { SerialQueue } from '../serialQueue';

/** AAC in MP4, the library's default format, at about 1.8 MB for five minutes. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 48_000,
};

/** When a call takes the microphone on iOS, the only sign is that progress events stop. */
export const PROGRESS_TIMEOUT_MS = 2000;

async function startSession(appState: AppState, listener: RecordingListener) {
  const sound = createSound();
  let durationSeconds = 0;
  let isPaused = false;
  let isMonitoring = true;
  let progressTimeout: ReturnType<typeof setTimeout> | undefined;

  function stopMonitoring(): void {
    isMonitoring = false;
    clearTimeout(progressTimeout);
  }

  function reportInterruption(): void {
    if (!isMonitoring) return;
    stopMonitoring();
    listener.onInterrupt();
  }

  function resetProgressTimeout(): void {
    clearTimeout(progressTimeout);
    if (!isMonitoring || isPaused) return;
    progressTimeout = setTimeout(reportInterruption, PROGRESS_TIMEOUT_MS);
  }

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
  await sound.startRecorder(TEMPORARY_RECORDING_PATH, AUDIO_SETTINGS, true);
  resetProgressTimeout();

  sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) => {
    // The app can leave the foreground while the recorder is starting.
    if (appState.getStatus() === 'background') reportInterruption();
    if (!isMonitoring) return;
    durationSeconds = currentPosition / 1000;
    resetProgressTimeout();
    listener.onProgress({
      elapsedSeconds: durationSeconds,
      level: toRecordingLevel(currentMetering),
    });
  });
  const unsubscribe = appState.subscribe(status => {
    if (status === 'background') reportInterruption();
  });

  return {
    async setPaused(shouldPause: boolean) {
      if (shouldPause === isPaused) return;
      await (shouldPause ? sound.pauseRecorder() : sound.resumeRecorder());
      isPaused = shouldPause;
      resetProgressTimeout();
    },
    async stop() {
      stopMonitoring();
      unsubscribe();
      sound.removeRecordBackListener();
      return { uri: await sound.stopRecorder(), durationSeconds };
    },
  };
}

export function createAudioRecorder(appState: AppState): AudioRecorder {
  const queue = new SerialQueue();
  let session: Awaited<ReturnType<typeof startSession>> | null = null;
  return {
    start: listener =>
      queue.run(async () => {
        if (session) throw new Error('A recording is already in progress');
        session = await startSession(appState, listener);
      }),
    pause: () => queue.run(async () => session?.setPaused(true)),
    resume: () => queue.run(async () => session?.setPaused(false)),
    stop: () =>
      queue.run(async () => {
        if (!session) throw new Error('No recording is in progress');
        const recording = session.stop();
        session = null;
        return recording;
      }),
  };
}
