import { createContext, useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';

import { getLocalTime } from '../domain/localDate';
import type { LocalTime } from '../domain/localDate';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

const MILLISECONDS_PER_MINUTE = 60_000;

const LocalTimeContext = createContext<LocalTime | null>(null);

/**
 * Tracks the device's date and hour. It reads the clock on foreground and at each minute boundary,
 * which covers midnight and a timezone change.
 */
export function LocalTimeProvider({ children }: PropsWithChildren) {
  const { clock, appState } = usePlatform();
  const [localTime, setLocalTime] = useState(() => getLocalTime(clock.now(), clock.getTimeZone()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateLocalTime() {
      const now = clock.now();
      const next = getLocalTime(now, clock.getTimeZone());
      setLocalTime(current =>
        current.date === next.date && current.hour === next.hour ? current : next,
      );
      clearTimeout(timer);
      timer = setTimeout(
        updateLocalTime,
        MILLISECONDS_PER_MINUTE - (now % MILLISECONDS_PER_MINUTE),
      );
    }
    updateLocalTime();
    const unsubscribe = appState.subscribe(updateLocalTime);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [clock, appState]);

  return <LocalTimeContext value={localTime}>{children}</LocalTimeContext>;
}

export function useLocalTime(): LocalTime {
  return useRequiredContext(LocalTimeContext, 'LocalTimeProvider');
}
