import { isInRange, type DateRange, type LocalDate } from './localDate';
import type { CheckInContent } from './records';

export interface GoodMoment {
  date: LocalDate;
  text: string;
}

/** Returns the positive moments in `range` that have text, in the order of `checkIns`. */
export function listGoodMoments(
  checkIns: readonly CheckInContent[],
  range: DateRange,
): GoodMoment[] {
  return checkIns.flatMap(({ localDate, positiveMoment, positiveText }) =>
    positiveMoment && positiveText && isInRange(localDate, range)
      ? { date: localDate, text: positiveText }
      : [],
  );
}
