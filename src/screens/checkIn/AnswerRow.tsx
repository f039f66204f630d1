import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';

interface Props {
  label: string;
  isSelected: boolean;
  isCompact?: boolean;
  leading?: ReactNode;
  /** Shown in place of the check mark while the row is not selected. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function AnswerRow({ label, isSelected, isCompact, leading, trailing, onPress }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compact, isSelected && styles.selected]}
    >
      {leading}
      <Text variant="subheading" style={styles.label}>
        {label}
      </Text>
      {isSelected ? <Icon name="check-circle" size={24} color={colors.accent} /> : trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: 2 },
  selected: { borderColor: colors.accent, backgroundColor: colors.panel },
  label: { flex: 1 },
}));
