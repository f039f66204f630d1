import { useQuery } from '@tanstack/react-query';

import { usePlatform } from '../contexts/PlatformContext';

interface ReminderPermission {
  /** Undefined until first read. It is read again on foreground, as after a visit to settings. */
  isGranted: boolean | undefined;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export function useReminderPermission(): ReminderPermission {
  const { permission } = usePlatform().pushService;
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => permission.isGranted(),
  });
  return {
    isGranted,
    async requestPermission() {
      const isNowGranted = await permission.request();
      await refetch();
      return isNowGranted;
    },
    openSettings: () => permission.openSettings(),
  };
}
