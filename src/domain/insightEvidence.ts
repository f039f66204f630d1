import type { Pair } from './insightPairs';

/** A sum of squares below this is rounding error: one differing integer gives far more. */
const VARIANCE_EPSILON = 1e-9;

export type EvidenceLevel = 'early' | 'consistent';

type CompletePair = Pair & { previousOutcome: number };
type Variable = (pair: CompletePair) => number;

const getPredictor: Variable = pair => (pair.isPresent ? 1 : 0);
const getOutcome: Variable = pair => pair.outcome;
const getPreviousOutcome: Variable = pair => pair.previousOutcome;

function computeDotProduct(a: number[], b: number[]): number {
  return a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);
}

function centerWithinStrata(strata: CompletePair[][], getValue: Variable): number[] {
  return strata.flatMap(stratum => {
    const mean = stratum.reduce((sum, pair) => sum + getValue(pair), 0) / stratum.length;
    return stratum.map(pair => getValue(pair) - mean);
  });
}

/** Returns the residuals of the least-squares regression of centred `values` on `control`. */
function computeResiduals(values: number[], control: number[]): number[] {
  const controlSumOfSquares = computeDotProduct(control, control);
  if (controlSumOfSquares < VARIANCE_EPSILON) return values;
  const slope = computeDotProduct(values, control) / controlSumOfSquares;
  return values.map((value, index) => value - slope * (control[index] ?? 0));
}

/** Returns null when the predictor or the outcome has no residual variance. */
function computePartialCorrelation(strata: CompletePair[][]): number | null {
  const control = centerWithinStrata(strata, getPreviousOutcome);
  const predictor = computeResiduals(centerWithinStrata(strata, getPredictor), control);
  const outcome = computeResiduals(centerWithinStrata(strata, getOutcome), control);
  const predictorSumOfSquares = computeDotProduct(predictor, predictor);
  const outcomeSumOfSquares = computeDotProduct(outcome, outcome);
  if (Math.min(predictorSumOfSquares, outcomeSumOfSquares) < VARIANCE_EPSILON) return null;
  return (
    computeDotProduct(predictor, outcome) / Math.sqrt(predictorSumOfSquares * outcomeSumOfSquares)
  );
}

/**
 * Runs a likelihood-ratio test of the predictor's partial correlation with the outcome, given the
 * previous outcome and the weekend, against a Bonferroni-style threshold for `comparisonCount`.
 */
export function computeEvidenceLevel(
  pairs: readonly Pair[],
  meanDifference: number,
  comparisonCount: number,
): EvidenceLevel {
  const completePairs = pairs.filter((pair): pair is CompletePair => pair.previousOutcome !== null);
  const strata = [true, false]
    .map(isWeekend => completePairs.filter(pair => pair.isWeekend === isWeekend))
    .filter(stratum => stratum.length > 0);

  const partialCorrelation = computePartialCorrelation(strata);
  if (partialCorrelation === null) return 'early';
  if (Math.sign(partialCorrelation) !== Math.sign(meanDifference)) return 'early';

  const degreesOfFreedom = completePairs.length - 2 - strata.length;
  // Rounding can put a perfect correlation slightly above 1.
  const unexplainedFraction = Math.max(0, 1 - partialCorrelation ** 2);
  const statistic = -degreesOfFreedom * Math.log(unexplainedFraction);
  return statistic >= 4 + 2 * Math.log(comparisonCount) ? 'consistent' : 'early';
}
