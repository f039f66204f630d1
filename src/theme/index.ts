import type { AreaId } from '../domain/areas';
import { darkAreaColors, darkColors, lightAreaColors, lightColors } from './colors';
import type { AreaColors, Colors } from './colors';
import { createTypography } from './typography';
import type { Typography } from './typography';

export { areaIcons } from './areaIcons';
export { applyOpacity, artworkColors, levelColors } from './colors';
export type { AreaColors, ColorName } from './colors';
export { habitTypeStyles } from './habitTypeStyles';
export { ANIMATION_MS, radii, sizes, spacing } from './metrics';
export { fonts } from './typography';
export type { TextVariant } from './typography';

const LARGE_TEXT_SCALE = 1.4;

export interface ThemeOptions {
  isDark: boolean;
  /** Multiplies the type scale, on top of `systemFontScale`, which React Native applies itself. */
  textScale: number;
  systemFontScale: number;
  isMotionReduced: boolean;
}

export interface Theme extends ThemeOptions {
  colors: Colors;
  areaColors: Record<AreaId, AreaColors>;
  typography: Typography;
  /** Opacity of an icon tile's fill. */
  tileOpacity: number;
  /** True when side-by-side content must stack to stay readable. */
  isLargeText: boolean;
}

export function createTheme(options: ThemeOptions): Theme {
  const { isDark, textScale, systemFontScale } = options;
  return {
    ...options,
    colors: isDark ? darkColors : lightColors,
    areaColors: isDark ? darkAreaColors : lightAreaColors,
    typography: createTypography(textScale),
    tileOpacity: isDark ? 0.2 : 0.14,
    isLargeText: textScale * systemFontScale >= LARGE_TEXT_SCALE,
  };
}
