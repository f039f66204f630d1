import { ApiError } from '../api/apiError';
import { SerialQueue } from '../../platform/serialQueue';
import { computeBackoffMs } from './backoff';

/** Runs one operation at a time, coalesces requests, and retries a failure with backoff. */
export class RetryingTask {
  isRunning = false;
  /** The error of the last run; null if that succeeded. */
  lastError: unknown = null;

  private readonly runs = new SerialQueue();
  private queuedRun: Promise<boolean> | null = null;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly operation: () => Promise<void>,
    private readonly onStateChange: () => void,
  ) {}

  /** Resolves to whether a run that started after this call succeeded. It never rejects. */
  request(): Promise<boolean> {
    this.queuedRun ??= this.runs.run(() => this.runOnce());
    return this.queuedRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runOnce(): Promise<boolean> {
    this.queuedRun = null;
    if (this.isStopped) return false;
    clearTimeout(this.retryTimer);
    this.isRunning = true;
    this.onStateChange();
    try {
      await this.operation();
      this.lastError = null;
      this.failureCount = 0;
      return true;
    } catch (error) {
      this.lastError = error;
      this.failureCount += 1;
      this.scheduleRetry(error);
      return false;
    } finally {
      this.isRunning = false;
      this.onStateChange();
    }
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) return;
    const retryAfterSeconds = (error instanceof ApiError && error.retryAfterSeconds) || 0;
    const delayMs = Math.max(computeBackoffMs(this.failureCount), retryAfterSeconds * 1000);
    this.retryTimer = setTimeout(() => void this.request(), delayMs);
  }
}
