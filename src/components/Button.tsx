import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { sizes, spacing } from '../theme';
import type { ColorName } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  /** On the screen background or a tinted panel. */
  secondary: { background: 'card', foreground: 'accentText' },
  /** On a card. */
  tonal: { background: 'panel', foreground: 'accentText' },
  plain: { background: null, foreground: 'accentText' },
  danger: { background: 'error', foreground: 'onAccent' },
  plainDanger: { background: null, foreground: 'error' },
  notice: { background: 'noticeText', foreground: 'notice' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 high instead of 52, for headers and cards. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  maxTextScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxTextScale,
  style,
}: ButtonProps) {
  const { colors, isLargeText } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const isSmall = isCompact || background === null;
  // A label that grows without a cap needs the icon's width.
  const isIconShown = !isBusy && (!isLargeText || maxTextScale !== undefined);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && isIconShown && <Icon name={icon} size={18} color={colors[foreground]} />}
      <Text
        variant={isSmall ? 'label' : 'subheading'}
        color={foreground}
        isCentered
        maxScale={maxTextScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    paddingHorizontal: 16,
    paddingVertical: 8,
    // Fully rounded with one line of text at any size, and not an ellipse with two.
    borderRadius: 30,
  },
  small: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
