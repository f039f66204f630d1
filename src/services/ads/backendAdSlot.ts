import { AD_DESTINATIONS } from '../../platform/adSlot';
import type { AdSlot } from '../../platform/adSlot';
import type { ApiClient } from '../api/client';

/** `publicApi` must be the client that sends no token. */
export function createBackendAdSlot(publicApi: ApiClient): AdSlot {
  return {
    async loadCreative() {
      const { creative } = await publicApi.get('/ads/banner');
      // A newer server can name a destination that this release lacks.
      return creative && AD_DESTINATIONS.includes(creative.destination) ? creative : null;
    },
  };
}
