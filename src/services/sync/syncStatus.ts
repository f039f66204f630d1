import { ApiError, UNREACHABLE_CODE } from '../api/apiError';
import type { Backlog, Refusal } from './backlog';
import type { FirstSyncProgress } from './recordSync';
import type { RetryingTask } from './retryingTask';

export type SyncState = 'backedUp' | 'syncing' | 'waiting' | 'failed';

export interface SyncStatus {
  state: SyncState;
  /** Records and recordings that the server does not have, refused ones included. */
  pendingCount: number;
  queuedAudioKeys: string[];
  refusals: Refusal[];
  /** Null once this device has received the whole journal. */
  firstSync: FirstSyncProgress | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  state: 'syncing',
  pendingCount: 0,
  queuedAudioKeys: [],
  refusals: [],
  firstSync: null,
};

/** An unreachable server is not a failure: the backlog is waiting for a connection. */
function hasFailed({ lastError }: RetryingTask): boolean {
  const isUnreachable = lastError instanceof ApiError && lastError.code === UNREACHABLE_CODE;
  return lastError !== null && !isUnreachable;
}

export function computeSyncStatus(
  { recordCount, queuedAudioKeys, refusals }: Backlog,
  firstSync: FirstSyncProgress | null,
  tasks: RetryingTask[],
): SyncStatus {
  const pendingCount = recordCount + queuedAudioKeys.length;
  const hasWork = pendingCount > refusals.length || firstSync !== null;
  let state: SyncState = 'waiting';
  if (!hasWork) state = refusals.length > 0 ? 'failed' : 'backedUp';
  else if (tasks.some(task => task.isRunning)) state = 'syncing';
  else if (refusals.length > 0 || tasks.some(hasFailed)) state = 'failed';
  return { state, pendingCount, queuedAudioKeys, refusals, firstSync };
}
