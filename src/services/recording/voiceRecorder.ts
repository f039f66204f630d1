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
  'permissionDenied' | 'startFailed' | 'stopFailed' | 'interrupted' | 'limitReached' | 'lost';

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

/**
 * Records voice notes into the user's recording files. Commands run in order and never reject.
 * `onChange` gets the voice note while it is still being recorded, and null if it is dropped, so a
 * draft names the file even if the session ends before the recording does.
 */
export class VoiceRecorder {
  readonly state = createObservableValue<RecorderState>({ status: 'idle', notice: null });
  readonly meter = createObservableValue(INITIAL_METER_STATE);
  private readonly queue = new SerialQueue();
  private unsavedRecording: Recording | null = null;
  private voiceNote: VoiceNote = { audioKey: '', audioSeconds: 0 };

  constructor(
    private readonly platform: RecorderPlatform,
    private readonly userId: string,
    private readonly onChange: (voiceNote: VoiceNote | null) => void,
    initialNotice: RecorderNotice | null = null,
  ) {
    this.setState('idle', initialNotice);
  }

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
        this.voiceNote = { audioKey: createUuid(), audioSeconds: 0 };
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

  /** Stops any recording and stores its file. Resolves to false if it could not be kept. */
  finish(notice: RecorderNotice | null = null): Promise<boolean> {
    return this.queue.run(async () => {
      return this.state.get().status === 'idle' || this.saveRecording(notice);
    });
  }

  /** Drops any recording whose file has not been stored, and clears the notice. */
  discard(): Promise<void> {
    return this.queue.run(async () => {
      if (this.state.get().status !== 'idle') {
        if (!this.unsavedRecording) await this.stopCapture();
        this.onChange(null);
      }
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
    this.reportDuration(elapsedSeconds);
    if (elapsedSeconds >= LIMITS.recordingSeconds) void this.finish('limitReached');
  }

  private reportDuration(seconds: number): void {
    const audioSeconds = Math.min(LIMITS.recordingSeconds, Math.max(1, Math.round(seconds)));
    if (audioSeconds === this.voiceNote.audioSeconds) return;
    this.voiceNote = { ...this.voiceNote, audioSeconds };
    this.onChange(this.voiceNote);
  }

  /** Resolves to null if the device produced no file, as Android does for an instant stop. */
  private stopCapture(): Promise<Recording | null> {
    this.platform.keepAwake.deactivate();
    return this.platform.audioRecorder.stop().catch(() => null);
  }

  private async saveRecording(notice: RecorderNotice | null): Promise<boolean> {
    const recording = this.unsavedRecording ?? (await this.stopCapture());
    if (!recording) {
      this.onChange(null);
      this.setState('idle', 'stopFailed');
      return false;
    }
    try {
      await this.platform.recordingFiles.save(this.userId, this.voiceNote.audioKey, recording.uri);
    } catch {
      this.unsavedRecording = recording;
      this.setState('unsaved');
      return false;
    }
    this.unsavedRecording = null;
    this.reportDuration(recording.durationSeconds);
    this.setState('idle', notice);
    return true;
  }
}
