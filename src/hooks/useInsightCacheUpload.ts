import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { replaceInsights, toCachedInsight } from '../services/api/insights';
import type { CachedInsight } from '../services/api/insights';
import { useApi } from './useApi';
import { useInsights } from './useInsights';
import { useSyncStatus } from './useSyncStatus';
import { useUserSetting } from './useUserSetting';

const RETRY_COUNT = 3;

/**
 * Replaces the server's cached insights when they differ from this device's last upload. It waits
 * until the journal is backed up, so that a partly downloaded journal never replaces the cache.
 */
export function useInsightCacheUpload(): void {
  const api = useApi();
  const { data, isFetching } = useInsights();
  const isBackedUp = useSyncStatus().state === 'backedUp';
  const lastUpload = useUserSetting('uploadedInsights', z.string());
  const { mutate: uploadInsights } = useMutation({
    scope: { id: 'insightCache' },
    networkMode: 'online',
    retry: RETRY_COUNT,
    async mutationFn(insights: CachedInsight[]) {
      await replaceInsights(api, insights);
      await lastUpload.setValue(JSON.stringify(insights));
    },
  });

  const isReady = isBackedUp && !isFetching && lastUpload.isLoaded;
  useEffect(() => {
    if (!isReady || !data) return;
    const insights = data.insights.map(toCachedInsight);
    if (JSON.stringify(insights) !== lastUpload.value) uploadInsights(insights);
  }, [isReady, data, lastUpload.value, uploadInsights]);
}
