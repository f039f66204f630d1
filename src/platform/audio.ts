export interface RecordingProgress {
  /** Excludes pauses. */
  elapsedSeconds: number;
  /** Microphone level, from 0 (silence) to 1. */
  level: number;
}

export interface RecordingListener {
  /** Called about ten times a second, except while paused. */
  onProgress(progress: RecordingProgress): void;
  /**
   * Called once when capture cannot continue: the app left the foreground, the phone was locked,
   * or a call took the microphone. The listener calls `stop()` to keep what was recorded.
   */
  onInterrupt(): void;
}

export interface Recording {
  /** A temporary file, valid until the next `start()`. `RecordingFiles.save` makes it durable. */
  uri: string;
  durationSeconds: number;
}

/** Records mono MP4 audio, one recording at a time. Needs the microphone permission. */
export interface AudioRecorder {
  start(listener: RecordingListener): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<Recording>;
}

export interface PlaybackListener {
  /** Called about ten times a second, except while paused. */
  onProgress(positionSeconds: number): void;
  /** Called once when playback is over: it reached the end, or `stop()` or `play()` was called. */
  onEnd(): void;
}

/** Plays one recording at a time. */
export interface AudioPlayer {
  /** Plays a local URI or an http(s) URL from its start. Rejects if it cannot be opened. */
  play(uri: string, listener: PlaybackListener): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionSeconds: number): Promise<void>;
  stop(): Promise<void>;
}

/** Each user's recordings, outside purgeable caches and excluded from device backups. */
export interface RecordingFiles {
  /** Moves the temporary file `recordingUri` into the store. */
  save(userId: string, audioKey: string, recordingUri: string): Promise<void>;
  /** Rejects, and stores nothing, unless `url` answers with status 200. */
  download(userId: string, audioKey: string, url: string): Promise<void>;
  exists(userId: string, audioKey: string): Promise<boolean>;
  /** Returns a URI for `AudioPlayer.play` or `ExportFiles.copy`, or null if there is no file. */
  getUri(userId: string, audioKey: string): Promise<string | null>;
  /** Appends the file to `formData` as the multipart part `file`. Rejects if there is no file. */
  appendToFormData(userId: string, audioKey: string, formData: FormData): Promise<void>;
  listAudioKeys(userId: string): Promise<string[]>;
  /** Does nothing if there is no file. */
  remove(userId: string, audioKey: string): Promise<void>;
  clear(userId: string): Promise<void>;
}

export const PROGRESS_INTERVAL_MS = 100;

const SILENCE_DECIBELS = -60;

/** Maps a power in dBFS linearly to `RecordingProgress.level`. */
export function toRecordingLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
