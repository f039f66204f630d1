import { foldText } from './foldText';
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

/** Returns the regions with a word in their name or aliases that starts with `query`. */
export function searchRegions(query: string): Region[] {
  const prefix = toSearchKey(query).trimEnd();
  return REGIONS.filter(({ code, name }) =>
    toSearchKey(`${name} ${SEARCH_ALIASES[code] ?? ''}`).includes(prefix),
  );
}

/** Returns the words of `text` in lower case without accents, each after one space. */
function toSearchKey(text: string): string {
  return ` ${foldText(text)}`.replace(/[\s.,'’()&-]+/g, ' ');
}
