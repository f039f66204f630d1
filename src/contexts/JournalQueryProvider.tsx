import {
  focusManager,
  notifyManager,
  onlineManager,
  type Query,
  QueryClient,
  QueryClientProvider,
  type QueryFilters,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { CollectionName } from '../domain/records';
import { ApiError } from '../services/api/apiError';
import type { UserStore } from '../services/store/userStore';
import { usePlatform } from './PlatformContext';

export type LocalSource = CollectionName | 'drafts' | 'settings';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The stored data that the query reads. A change to it reruns the query. */
      sources?: readonly LocalSource[];
      /** The rerun waits until the screen that made the change has been drawn. */
      isLowPriority?: boolean;
    };
  }
}

const LOW_PRIORITY_DELAY_MS = 200;

// The default is a timer, which shows a frame of skeletons even if the records are in memory.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once, so that a screen shows its error and not a spinner.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && (error.status ?? 0) >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Invalidation or a refetch alone would keep the result of a first read that predates a change. */
export function rerunQueries(queryClient: QueryClient, filters: QueryFilters): void {
  void queryClient
    .cancelQueries(filters)
    .then(() => queryClient.invalidateQueries({ ...filters, refetchType: 'all' }));
}

function refreshQueries(queryClient: QueryClient, source: LocalSource): void {
  const readsSource = (query: Query) => query.meta?.sources?.includes(source) ?? false;
  // An unobserved result is dropped, so that no screen ever opens on outdated records.
  queryClient.removeQueries({
    predicate: query => readsSource(query) && query.getObserversCount() === 0,
  });
  rerunQueries(queryClient, {
    predicate: query => readsSource(query) && !query.meta?.isLowPriority,
  });
  setTimeout(
    () =>
      rerunQueries(queryClient, {
        predicate: query => readsSource(query) && !!query.meta?.isLowPriority,
      }),
    LOW_PRIORITY_DELAY_MS,
  );
}

interface JournalQueryProviderProps {
  store: UserStore | null;
  children: ReactNode;
}

/** Provides one account's query client, and reruns its local queries when `store` changes. */
export function JournalQueryProvider({ store, children }: JournalQueryProviderProps) {
  const { appState, network } = usePlatform();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  useEffect(() => {
    onlineManager.setEventListener(setOnline => {
      setOnline(network.isOnline());
      return network.subscribe(setOnline);
    });
    focusManager.setEventListener(setFocused =>
      appState.subscribe(status => setFocused(status === 'active')),
    );
  }, [appState, network]);

  useEffect(() => {
    if (!store) return undefined;
    const subscriptions = [
      store.tables.changes.subscribe(collection => refreshQueries(queryClient, collection)),
      store.drafts.changes.subscribe(() => refreshQueries(queryClient, 'drafts')),
      store.settings.changes.subscribe(() => refreshQueries(queryClient, 'settings')),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [queryClient, store]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
