import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Level } from '../domain/records';
import { artworkColors, levelColors } from '../theme';

const OPEN_EYES =
  'M16.4 21a1.1 1.1 0 1 0 2.2 0a1.1 1.1 0 1 0-2.2 0M29.4 21a1.1 1.1 0 1 0 2.2 0a1.1 1.1 0 1 0-2.2 0';
const LAUGHING_MOUTH = 'M15.5 27.5q8.5 11 17 0z';

const FEATURE_PATHS: Record<Level, string> = {
  1: 'M14 21q3 3 6 0M28 21q3 3 6 0M17 33q7-7 14 0',
  2: `${OPEN_EYES}M18 32q6-3.5 12 0`,
  3: `${OPEN_EYES}M18 31h12`,
  4: `${OPEN_EYES}M17 29q7 6 14 0`,
  5: `M14 21q3-4 6 0M28 21q3-4 6 0${LAUGHING_MOUTH}`,
};

/** Decorative: show or speak the level's label beside it. */
export const MoodFace = memo(function MoodFace({ level, size }: { level: Level; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect x={1} y={1} width={46} height={46} rx={20} fill={levelColors[level]} />
      <Path
        d={FEATURE_PATHS[level]}
        fill="none"
        stroke={artworkColors.faceInk}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {level === 5 && <Path d={LAUGHING_MOUTH} fill={artworkColors.faceInk} />}
    </Svg>
  );
});
