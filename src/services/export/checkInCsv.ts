import Papa from 'papaparse';

import { computeCombinedScore } from '../../domain/combinedScore';
import type { CheckIn } from '../../domain/records';

const COLUMN_NAMES = [
  'localDate',
  'kind',
  'mood',
  'sleepHours',
  'sleepQuality',
  'energyBalance',
  'calm',
  'focus',
  'connection',
  'positiveMoment',
  'positiveText',
  'stressors',
  'note',
  'combinedScore',
];

/** Text that a spreadsheet could evaluate, also after trimming or from full-width characters. */
const FORMULA_PATTERN = /^(?:\s*[=+\-@＝＋－＠]|[\t\r\n])/;
/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns one row per check-in, oldest first. Text that could run as a formula gets a `'` prefix. */
export function buildCheckInCsv(checkIns: readonly CheckIn[]): string {
  const data = [...checkIns]
    .sort((first, second) => (first.localDate < second.localDate ? -1 : 1))
    .map(checkIn => ({
      ...checkIn,
      stressors: checkIn.stressors.join(' | '),
      combinedScore: computeCombinedScore(checkIn),
    }));
  const csv = Papa.unparse(
    { fields: COLUMN_NAMES, data },
    { escapeFormulae: FORMULA_PATTERN, quotes: value => typeof value === 'string' },
  );
  return BYTE_ORDER_MARK + csv;
}
