// English names of ISO 3166-1 regions from Unicode CLDR 48 (Unicode License v3), in name order.
// Hermes has no Intl.DisplayNames.
import REGION_NAMES from './regionNames.json';

export interface Region {
  code: string;
  name: string;
}

/** The code for "no particular country", which holds the international directories. */
export const INTERNATIONAL_REGION = 'ZZ';

export const REGIONS: readonly Region[] = Object.entries(REGION_NAMES).map(([code, name]) => ({
  code,
  name,
}));

const SEARCH_ALIASES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, United States of America',
};

export function getRegionName(code: string): string {
  return REGIONS.find(region => region.code === code)?.name ?? 'International';
}
