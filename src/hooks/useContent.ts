import { useQuery } from '@tanstack/react-query';

import { usePlatform } from '../contexts/PlatformContext';
import type { Article } from '../domain/articles';
import type { SupportDirectory } from '../domain/support';
import {
  ARTICLE_SOURCE,
  BUNDLED_SUPPORT_DIRECTORY,
  refreshContent,
  SUPPORT_SOURCE,
} from '../services/content/contentSources';
import type { ContentSource } from '../services/content/contentSources';
import { readContent } from '../services/content/contentStorage';
import { usePublicApi } from './useApi';

export interface Content<Value> {
  /** The server's copy once fetched, else the cached one, else null. */
  value: Value | null;
  isLoading: boolean;
  /** Why the latest request failed. `value` can still hold an earlier copy. */
  error: Error | null;
  refresh(): Promise<unknown>;
}

interface ContentOptions {
  refreshOnMount?: boolean;
}

function useContent<Value>(
  source: ContentSource<Value>,
  { refreshOnMount = false }: ContentOptions = {},
): Content<Value> {
  const platform = usePlatform();
  const publicApi = usePublicApi();
  const cached = useQuery({
    queryKey: ['content', source.key, 'cached'],
    queryFn: () => readContent(platform, source),
    staleTime: Infinity,
  });
  const fetched = useQuery({
    queryKey: ['content', source.key, 'fetched'],
    queryFn: () => refreshContent(platform, publicApi, source),
    refetchOnMount: refreshOnMount,
  });
  const value = fetched.data ?? cached.data ?? null;
  return {
    value,
    isLoading: value === null && (cached.isPending || fetched.isFetching),
    error: fetched.error,
    refresh: () => fetched.refetch(),
  };
}

export function useArticles(): Content<Article[]> {
  return useContent(ARTICLE_SOURCE);
}

/** Always has a list, with no loading or error state. */
export function useSupportDirectory(): SupportDirectory {
  return useContent(SUPPORT_SOURCE, { refreshOnMount: true }).value ?? BUNDLED_SUPPORT_DIRECTORY;
}

/** Caches both lists before their screens first open. Call it once, near the root. */
export function useContentPrefetch(): void {
  useContent(SUPPORT_SOURCE);
  useContent(ARTICLE_SOURCE);
}
