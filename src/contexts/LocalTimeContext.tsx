import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';

import { getLocalTime } from '../domain/localDate';
import type { LocalTime } from '../domain/localDate';
import type { Clock } from '../platform';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

const MILLISECONDS_PER_MINUTE = 60_000;

interface ZonedTime extends LocalTime {
  timeZone: string;
}

const LocalTimeContext = createContext<ZonedTime | null>(null);

function readZonedTime(clock: Clock): ZonedTime {
  const timeZone = clock.getTimeZone();
  return { ...getLocalTime(clock.now(), timeZone), timeZone };
}

/**
 * Tracks the device's date, hour and time zone. It reads the clock on foreground and at each
 * minute boundary, which covers midnight and a time zone change.
 */
export function LocalTimeProvider({ children }: PropsWithChildren) {
  const { clock, appState } = usePlatform();
  const [localTime, setLocalTime] = useState(() => readZonedTime(clock));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateLocalTime() {
      const now = clock.now();
      const next = readZonedTime(clock);
      setLocalTime(current => replaceEqualDeep(current, next));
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

export function useLocalTime(): ZonedTime {
  return useRequiredContext(LocalTimeContext, 'LocalTimeProvider');
}
