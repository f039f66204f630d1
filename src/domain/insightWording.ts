import type { ScaleField } from './areas';
import type { EvidenceLevel } from './insightEvidence';
import { getHabitPredictor, SLEEP_HOURS_THRESHOLD, type Predictor } from './insightPairs';
import type { Insight } from './insights';
import type { HabitContent } from './records';

export const EVIDENCE_STATEMENTS: Record<EvidenceLevel, string> = {
  early: 'Early patterns are often chance and may fade; this does not show a cause.',
  consistent: 'A pattern in your own check-ins; this does not show a cause.',
};

export const EVIDENCE_LABELS: Record<EvidenceLevel, string> = {
  early: 'Early pattern',
  consistent: 'Consistent pattern',
};

const OUTCOME_PHRASES: Record<ScaleField, { higher: string; lower: string }> = {
  mood: { higher: 'your mood tended to be higher', lower: 'your mood tended to be lower' },
  sleepQuality: {
    higher: 'you tended to rate your sleep higher',
    lower: 'you tended to rate your sleep lower',
  },
  energyBalance: {
    higher: 'your energy tended to be more balanced',
    lower: 'your energy tended to be lower',
  },
  calm: { higher: 'you tended to feel calmer', lower: 'you tended to feel less calm' },
  focus: { higher: 'you tended to feel more focused', lower: 'you tended to feel less focused' },
  connection: {
    higher: 'you tended to feel closer to others',
    lower: 'you tended to feel less close to others',
  },
};

interface InsightWording {
  sentence: string;
  presentLabel: string;
  absentLabel: string;
}

export function getPredictorHabit(
  predictor: Predictor,
  habits: readonly HabitContent[],
): HabitContent {
  const habit = habits.find(({ id }) => getHabitPredictor(id) === predictor);
  if (!habit) throw new Error(`habits has no entry for predictor ${predictor}`);
  return habit;
}

function describePredictor(predictor: Predictor, habits: readonly HabitContent[]) {
  if (predictor === 'sleepHours') {
    return {
      phrase: `you reported ${SLEEP_HOURS_THRESHOLD}+ hours of sleep`,
      presentLabel: `After ${SLEEP_HOURS_THRESHOLD}+ hours`,
      absentLabel: 'After less',
    };
  }
  if (predictor === 'positiveMoment') {
    return {
      phrase: 'you noted a good moment',
      presentLabel: 'After a good moment',
      absentLabel: 'Other days',
    };
  }
  const { name } = getPredictorHabit(predictor, habits);
  return { phrase: `“${name}”`, presentLabel: 'After it', absentLabel: 'Other days' };
}

/** `habits` must be the list that `insight` was computed from. */
export function describeInsight(insight: Insight, habits: readonly HabitContent[]): InsightWording {
  const { phrase, ...groupLabels } = describePredictor(insight.predictor, habits);
  const outcome = OUTCOME_PHRASES[insight.area][insight.meanDifference > 0 ? 'higher' : 'lower'];
  return { sentence: `The day after ${phrase}, ${outcome}.`, ...groupLabels };
}
