import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { artworkColors, levelColors } from '../theme';

export function Logo({ size }: { size: number }) {
  const { logoBackground, logoLine } = artworkColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={26} fill={logoBackground} />
      <Rect x={12} y={38} width={72} height={26} rx={13} fill={logoLine} opacity={0.24} />
      <Path
        d="M20 54c8 0 9-11 17-11s9 17 18 17 9-17 17-22"
        fill="none"
        stroke={logoLine}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={73} cy={37} r={8} fill={levelColors[5]} />
    </Svg>
  );
}
