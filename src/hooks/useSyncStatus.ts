import { useMemo, useSyncExternalStore } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import type { SyncEngine } from '../services/sync/syncEngine';
import type { SyncStatus } from '../services/sync/syncStatus';

export type { Refusal } from '../services/sync/backlog';
export type { SyncState } from '../services/sync/syncStatus';

export type SyncControls = SyncStatus &
  Pick<SyncEngine, 'syncNow' | 'retryRefusal' | 'discardRefusal'>;

export function useSyncStatus(): SyncControls {
  const { sync } = useUserSession();
  const status = useSyncExternalStore(sync.status.subscribe, sync.status.get);
  const actions = useMemo(
    () => ({
      syncNow: sync.syncNow.bind(sync),
      retryRefusal: sync.retryRefusal.bind(sync),
      discardRefusal: sync.discardRefusal.bind(sync),
    }),
    [sync],
  );
  return { ...status, ...actions };
}

/** The action alone, for a screen that should not render again on each status change. */
export function useSyncNow(): SyncEngine['syncNow'] {
  const { sync } = useUserSession();
  return useMemo(() => sync.syncNow.bind(sync), [sync]);
}

/** Renders again only during a new phone's first sync, and not on each status change. */
export function useFirstSync(): SyncStatus['firstSync'] {
  const { sync } = useUserSession();
  return useSyncExternalStore(sync.status.subscribe, () => sync.status.get().firstSync);
}
