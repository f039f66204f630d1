import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AdCreative, AdSlot } from '../platform/adSlot';
import { createBackendAdSlot } from '../services/ads/backendAdSlot';
import { usePublicApi } from './useApi';

const CREATIVE_LIFETIME_MS = 60 * 60 * 1000;

export function useBackendAdSlot(): AdSlot {
  const publicApi = usePublicApi();
  return useMemo(() => createBackendAdSlot(publicApi), [publicApi]);
}

/** Returns null while `isVisible` is false, and until a creative has loaded. */
export function useAdCreative(adSlot: AdSlot, isVisible: boolean): AdCreative | null {
  const { data: creative = null } = useQuery({
    queryKey: ['adCreative'],
    queryFn: () => adSlot.loadCreative(),
    enabled: isVisible,
    staleTime: CREATIVE_LIFETIME_MS,
    retry: false,
  });
  return isVisible ? creative : null;
}
