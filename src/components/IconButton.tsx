import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { radii, sizes } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `plain` has no circle, for use inside a card or field. */
  variant?: 'outlined' | 'plain' | 'primary';
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  size = sizes.touchTarget,
  isDisabled = false,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const iconColors = {
    outlined: colors.text,
    plain: colors.textSecondary,
    primary: colors.onAccent,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} color={iconColors[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  primary: { backgroundColor: colors.accent },
}));
