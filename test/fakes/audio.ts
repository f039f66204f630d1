import type {
  AudioPlayer,
  AudioRecorder,
  PlaybackListener,
  RecordingListener,
  RecordingProgress,
} from '../../src/platform';
import type { FakeFileSystem } from './files';

export interface FakeAudioRecorder extends AudioRecorder {
  status: 'idle' | 'recording' | 'paused';
  reportProgress(progress: RecordingProgress): void;
  interrupt(): void;
}

/** The file-type box with which an M4A file starts. */
const M4A_HEADER = '\0\0\0\x18ftypM4A \0\0\0\0M4A isom';
const RECORDING_URI = 'file:///temporary/recording.m4a';

export function createFakeAudioRecorder(fileSystem: FakeFileSystem): FakeAudioRecorder {
  let activeListener: RecordingListener | null = null;
  let durationSeconds = 0;
  const recorder: FakeAudioRecorder = {
    status: 'idle',
    async start(listener) {
      activeListener = listener;
      durationSeconds = 0;
      recorder.status = 'recording';
    },
    async pause() {
      recorder.status = 'paused';
    },
    async resume() {
      recorder.status = 'recording';
    },
    async stop() {
      if (!activeListener) throw new Error('No recording is in progress');
      activeListener = null;
      recorder.status = 'idle';
      fileSystem.set(RECORDING_URI, new Blob([M4A_HEADER], { type: 'audio/mp4' }));
      return { uri: RECORDING_URI, durationSeconds };
    },
    reportProgress(progress) {
      durationSeconds = progress.elapsedSeconds;
      activeListener?.onProgress(progress);
    },
    interrupt: () => activeListener?.onInterrupt(),
  };
  return recorder;
}

export interface FakeAudioPlayer extends AudioPlayer {
  status: 'idle' | 'playing' | 'paused';
  uri: string | null;
}

/** `seek` reports progress and `stop` ends playback, so a test drives the player through both. */
export function createFakeAudioPlayer(): FakeAudioPlayer {
  let activeListener: PlaybackListener | null = null;
  const player: FakeAudioPlayer = {
    status: 'idle',
    uri: null,
    async play(uri, listener) {
      await player.stop();
      activeListener = listener;
      player.uri = uri;
      player.status = 'playing';
    },
    async pause() {
      player.status = 'paused';
    },
    async resume() {
      player.status = 'playing';
    },
    seek: async positionSeconds => activeListener?.onProgress(positionSeconds),
    async stop() {
      const listener = activeListener;
      activeListener = null;
      player.uri = null;
      player.status = 'idle';
      listener?.onEnd();
    },
  };
  return player;
}
