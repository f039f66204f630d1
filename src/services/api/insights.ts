import type { Insight } from '../../domain/insights';
import type { ApiClient } from './client';

export type CachedInsight = Omit<Insight, 'presentGroup' | 'absentGroup'>;

export function toCachedInsight(insight: Insight): CachedInsight {
  const { area, predictor, pairCount, meanDifference, evidenceLevel } = insight;
  return { area, predictor, pairCount, meanDifference, evidenceLevel };
}

export async function replaceInsights(api: ApiClient, insights: CachedInsight[]): Promise<void> {
  await api.put('/insights', { body: { insights } });
}
