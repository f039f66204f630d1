import { StyleSheet, Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import type { ColorName, TextVariant } from '../theme';

// Larger type grows less, as in Dynamic Type, so that single words still fit a narrow phone.
const DEFAULT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.3,
  heading: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Caps the user's text size where the layout cannot grow, such as a calendar cell. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale = DEFAULT_MAX_SCALES[variant] ?? 2,
  style,
  ...textProps
}: TextProps) {
  const { typography, textScale } = useTheme();
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  const { fontSize, lineHeight } = typography[variant];
  const capRatio = Math.min(1, maxScale / textScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        variantStyles[variant],
        colorStyles[color],
        capRatio < 1 && { fontSize: fontSize * capRatio, lineHeight: lineHeight * capRatio },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

// Shared style objects let React skip the style comparison of each of a screen's many texts.
const useVariantStyles = createThemedStyles(({ typography }) => typography);

const useColorStyles = createThemedStyles(({ colors }) => {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(entries) as Record<ColorName, { color: string }>;
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
