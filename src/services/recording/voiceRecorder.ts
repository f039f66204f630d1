import { v4 as createUuid } from 'uuid';

import { LIMITS } from '../../domain/limits';
import type { VoiceNote } from '../../domain/voiceNote';
import type { Platform, Recording, RecordingProgress } from '../../platform';
import { SerialQueue } from '../../platform/serialQueue';
import { createObservableValue } from '../../platform/subscription';

/** The number of microphone levels kept for the meter. */
export const LEVEL_HISTORY_LENGTH = 40;

/** `unsaved`: capture has ended, but its temporary file could not be moved into the store. */
export type RecorderStatus = 'idle' | 'recording' | 'paused' | 'unsaved';

/** Why the last recording did not start, or ended without a request. */
export type RecorderNotice =
  'permissionDenied' | 'startFailed' | 'stopFailed' | 'interrupted' | 'limitReached';

export interface RecorderState {
  status: RecorderStatus;
  notice: RecorderNotice | null;
}

export interface MeterState {
  elapsedSeconds: number;
  /** The most recent levels, from 0 to 1, oldest first. */
  levels: number[];
}

type RecorderPlatform = Pick<
  Platform,
  'audioRecorder' | 'audioPlayer' | 'recordingFiles' | 'microphonePermission' | 'keepAwake'
>;

const INITIAL_METER_STATE: MeterState = { elapsedSeconds: 0, levels: [] };

/** Records voice notes into the user's recording files. Commands run in order and never reject. */
export class VoiceRecorder {
  readonly state = createObservableValue<RecorderState>({ status: 'idle', notice: null });
  readonly meter = createObservableValue(INITIAL_METER_STATE);
  private readonly queue = new SerialQueue();
  private unsavedRecording: Recording | null = null;

  constructor(
    private readonly platform: RecorderPlatform,
    private readonly userId: string,
    private readonly onSaved: (voiceNote: VoiceNote) => void,
  ) {}

  start(): Promise<void> {
    const { audioPlayer, audioRecorder, keepAwake, microphonePermission } = this.platform;
    return this.queue.run(async () => {
      if (this.state.get().status !== 'idle') return;
      try {
        if (!(await microphonePermission.request())) {
          return this.setState('idle', 'permissionDenied');
        }
        await audioPlayer.stop();
        this.meter.set(INITIAL_METER_STATE);
        await audioRecorder.start({
          onProgress: progress => this.handleProgress(progress),
          onInterrupt: () => void this.finish('interrupted'),
        });
        keepAwake.activate();
        this.setState('recording');
      } catch {
        this.setState('idle', 'startFailed');
      }
    });
  }

  setPaused(isPaused: boolean): Promise<void> {
    const { audioRecorder } = this.platform;
    return this.queue.run(async () => {
      if (this.state.get().status !== (isPaused ? 'recording' : 'paused')) return;
      try {
        await (isPaused ? audioRecorder.pause() : audioRecorder.resume());
        this.setState(isPaused ? 'paused' : 'recording');
      } catch {
        await this.saveRecording('interrupted');
      }
    });
  }

  /** Stops any recording and passes it to `onSaved`. Resolves to false if it could not be kept. */
  finish(notice: RecorderNotice | null = null): Promise<boolean> {
    return this.queue.run(async () => {
      return this.state.get().status === 'idle' || this.saveRecording(notice);
    });
  }

  /** Drops any recording that has not been passed to `onSaved`, and clears the notice. */
  discard(): Promise<void> {
    return this.queue.run(async () => {
      if (this.state.get().status !== 'idle' && !this.unsavedRecording) await this.stopCapture();
      this.unsavedRecording = null;
      this.setState('idle');
    });
  }

  /** Clears a `permissionDenied` notice if the permission has been granted since. */
  async refreshPermission(): Promise<void> {
    const isGranted = await this.platform.microphonePermission.isGranted();
    if (isGranted && this.state.get().notice === 'permissionDenied') this.setState('idle');
  }

  private setState(status: RecorderStatus, notice: RecorderNotice | null = null): void {
    this.state.set({ status, notice });
  }

  private handleProgress({ elapsedSeconds, level }: RecordingProgress): void {
    const levels = [...this.meter.get().levels, level].slice(-LEVEL_HISTORY_LENGTH);
    this.meter.set({ elapsedSeconds, levels });
    if (elapsedSeconds >= LIMITS.recordingSeconds) void this.finish('limitReached');
  }

  /** Resolves to null if the device produced no file, as Android does for an instant stop. */
  private stopCapture(): Promise<Recording | null> {
    this.platform.keepAwake.deactivate();
    return this.platform.audioRecorder.stop().catch(() => null);
  }

  private async saveRecording(notice: RecorderNotice | null): Promise<boolean> {
    const recording = this.unsavedRecording ?? (await this.stopCapture());
    if (!recording) {
      this.setState('idle', 'stopFailed');
      return false;
    }
    const audioKey = createUuid();
    try {
      await this.platform.recordingFiles.save(this.userId, audioKey, recording.uri);
    } catch {
      this.unsavedRecording = recording;
      this.setState('unsaved');
      return false;
    }
    this.unsavedRecording = null;
    const roundedSeconds = Math.max(1, Math.round(recording.durationSeconds));
    this.onSaved({ audioKey, audioSeconds: Math.min(LIMITS.recordingSeconds, roundedSeconds) });
    this.setState('idle', notice);
    return true;
  }
}
