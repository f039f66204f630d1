import { useMemo } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { createFormatter } from '../domain/formatter';
import type { Formatter } from '../domain/formatter';

export function useFormatter(): Formatter {
  const { locale } = usePlatform();
  const localeTag = locale.getLocaleTag();
  const uses24HourClock = locale.uses24HourClock();
  const decimalSeparator = locale.getDecimalSeparator();
  return useMemo(
    () => createFormatter({ localeTag, uses24HourClock, decimalSeparator }),
    [localeTag, uses24HourClock, decimalSeparator],
  );
}
