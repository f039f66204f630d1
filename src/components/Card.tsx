import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  variant?: 'card' | 'panel' | 'notice';
  /** Makes the whole card one button; it must then hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'card', onPress, accessibilityLabel, style, children }: Props) {
  const styles = useStyles();
  const cardStyle = [styles.base, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { padding: spacing.card, gap: spacing.gap, borderRadius: radii.card },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  panel: { backgroundColor: colors.panel, borderRadius: radii.panel },
  notice: { backgroundColor: colors.notice },
}));
