import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserSession } from '../contexts/AuthContext';
import type { LocalSource } from '../contexts/JournalQueryProvider';
import type { UserStore } from '../services/store/userStore';

/** Records keep their identity in the store, so thousands are compared without a deep walk. */
export function shareRecords(previous: unknown, next: unknown): unknown {
  if (!Array.isArray(previous) || !Array.isArray(next)) return next;
  const isEqual =
    previous.length === next.length && next.every((record, index) => record === previous[index]);
  return isEqual ? previous : next;
}

interface LocalQueryOptions {
  structuralSharing?: typeof shareRecords;
  /** For data that is out of view when it changes: its rerun does not delay the next frame. */
  isLowPriority?: boolean;
}

/** Reads from the user's store, never waits for the network, and reruns when a source changes. */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  sources: readonly LocalSource[],
  read: (store: UserStore) => Promise<Data>,
  { structuralSharing = replaceEqualDeep, isLowPriority }: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const { store } = useUserSession();
  return useQuery({
    queryKey: ['local', ...key],
    queryFn: () => read(store),
    meta: { sources, isLowPriority },
    staleTime: Infinity,
    structuralSharing,
  });
}
