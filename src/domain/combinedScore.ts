import { SCALE_FIELDS } from './areas';
import type { ScaleField } from './areas';
import type { Answers } from './records';

/** Maps the mean of the six scale answers to 0–100, rounded half up; null if any is missing. */
export function computeCombinedScore(answers: Pick<Answers, ScaleField>): number | null {
  let pointsAboveMinimum = 0;
  for (const field of SCALE_FIELDS) {
    const level = answers[field];
    if (level === null) return null;
    pointsAboveMinimum += level - 1;
  }
  return Math.round((pointsAboveMinimum * 100) / (4 * SCALE_FIELDS.length));
}
