import { usePlatform } from '../contexts/PlatformContext';
import { createFormatter } from '../domain/formatter';
import type { Formatter } from '../domain/formatter';

/** Shared by all components, since creating a formatter needs a slow `Intl` lookup. */
const formattersBySettings = new Map<string, Formatter>();

export function useFormatter(): Formatter {
  const { locale } = usePlatform();
  const settings = {
    localeTag: locale.getLocaleTag(),
    uses24HourClock: locale.uses24HourClock(),
    decimalSeparator: locale.getDecimalSeparator(),
  };
  const key = JSON.stringify(settings);
  const formatter = formattersBySettings.get(key) ?? createFormatter(settings);
  formattersBySettings.set(key, formatter);
  return formatter;
}
