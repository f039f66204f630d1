import { SCALE_FIELDS, type ScaleField } from './areas';
import { computeEvidenceLevel, type EvidenceLevel } from './insightEvidence';
import { listPairSamples, type InsightSource, type Pair, type Predictor } from './insightPairs';
import type { LocalDate } from './localDate';

export const MIN_PAIR_COUNT = 14;
const MIN_GROUP_SIZE = 5;
const MIN_MEAN_DIFFERENCE = 0.5;
const FEATURED_EARLY_COUNT = 3;

export interface InsightGroup {
  mean: number;
  pairCount: number;
}

export interface Insight {
  /** The outcome's field name. */
  area: ScaleField;
  predictor: Predictor;
  pairCount: number;
  /** `presentGroup.mean - absentGroup.mean`. */
  meanDifference: number;
  evidenceLevel: EvidenceLevel;
  presentGroup: InsightGroup;
  absentGroup: InsightGroup;
}

interface GroupTotal {
  sum: number;
  pairCount: number;
}

function sumGroup(pairs: readonly Pair[], isPresent: boolean): GroupTotal {
  const total = { sum: 0, pairCount: 0 };
  for (const pair of pairs) {
    if (pair.isPresent !== isPresent) continue;
    total.sum += pair.outcome;
    total.pairCount += 1;
  }
  return total;
}

function hasEnoughPairs(present: GroupTotal, absent: GroupTotal): boolean {
  return (
    present.pairCount + absent.pairCount >= MIN_PAIR_COUNT &&
    Math.min(present.pairCount, absent.pairCount) >= MIN_GROUP_SIZE
  );
}

/** Divides two integers once, so that a difference of exactly 0.5 has no rounding error. */
function computeMeanDifference(present: GroupTotal, absent: GroupTotal): number {
  const numerator = present.sum * absent.pairCount - absent.sum * present.pairCount;
  return numerator / (present.pairCount * absent.pairCount);
}

function toInsightGroup({ sum, pairCount }: GroupTotal): InsightGroup {
  return { mean: sum / pairCount, pairCount };
}

function compareInsights(a: Insight, b: Insight): number {
  if (a.evidenceLevel !== b.evidenceLevel) return a.evidenceLevel === 'consistent' ? -1 : 1;
  return Math.abs(b.meanDifference) - Math.abs(a.meanDifference);
}

/**
 * Returns the next-day patterns of the 180 days ending on `referenceDate`: consistent ones first,
 * each level by descending absolute difference. docs/insights.md explains the rule.
 */
export function computeInsights(
  source: InsightSource,
  referenceDate: LocalDate,
  timeZone = 'UTC',
): Insight[] {
  const samples = listPairSamples(source, referenceDate, timeZone)
    .map(sample => ({
      ...sample,
      present: sumGroup(sample.pairs, true),
      absent: sumGroup(sample.pairs, false),
    }))
    .filter(({ present, absent }) => hasEnoughPairs(present, absent));
  const predictorCount = new Set(samples.map(sample => sample.predictor)).size;
  const comparisonCount = SCALE_FIELDS.length * predictorCount;

  return samples
    .flatMap(({ area, predictor, pairs, present, absent }): Insight | [] => {
      const meanDifference = computeMeanDifference(present, absent);
      if (Math.abs(meanDifference) < MIN_MEAN_DIFFERENCE) return [];
      return {
        area,
        predictor,
        pairCount: pairs.length,
        meanDifference,
        evidenceLevel: computeEvidenceLevel(pairs, meanDifference, comparisonCount),
        presentGroup: toInsightGroup(present),
        absentGroup: toInsightGroup(absent),
      };
    })
    .sort(compareInsights);
}

/** Returns the progress toward `MIN_PAIR_COUNT`: the most pairs of any predictor and outcome. */
export function countInsightPairs(
  source: InsightSource,
  referenceDate: LocalDate,
  timeZone = 'UTC',
): number {
  const samples = listPairSamples(source, referenceDate, timeZone);
  return Math.max(...samples.map(sample => sample.pairs.length));
}

/** Returns how many leading items of a `computeInsights` result show before "Show more". */
export function countFeaturedInsights(insights: readonly Insight[]): number {
  const consistentCount = insights.filter(insight => insight.evidenceLevel === 'consistent').length;
  return Math.min(insights.length, consistentCount + FEATURED_EARLY_COUNT);
}
