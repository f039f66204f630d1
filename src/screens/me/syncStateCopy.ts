import type { IconName } from '../../components/Icon';
import { formatCount } from '../../domain/text';
import type { SyncState } from '../../hooks/useSyncStatus';

interface SyncStateCopy {
  icon: IconName;
  title: string;
  explanation: string;
}

export function getSyncStateCopy(state: SyncState, pendingCount: number): SyncStateCopy {
  switch (state) {
    case 'backedUp':
      return {
        icon: 'cloud-check-outline',
        title: 'Everything is backed up',
        explanation: 'Sign in on another phone and your whole journal will be there.',
      };
    case 'syncing':
      return {
        icon: 'cloud-sync-outline',
        title: 'Syncing…',
        explanation: 'You can keep using Evenday meanwhile.',
      };
    case 'waiting':
      return {
        icon: 'cloud-clock-outline',
        title:
          pendingCount > 0
            ? `${formatCount(pendingCount, 'change')} waiting to back up`
            : 'Waiting for a connection',
        explanation: 'Everything is saved on this phone. Syncing resumes when you’re online.',
      };
    case 'failed':
      return {
        icon: 'cloud-alert-outline',
        title: 'Couldn’t sync',
        explanation: 'Nothing is lost. It’s all still on this phone.',
      };
  }
}
