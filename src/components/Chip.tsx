import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for independent choices. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
}: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {role === 'checkbox' && isSelected && <Icon name="check" size={16} color={colors.onAccent} />}
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays chips out on as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={useStyles().group}>{children}</View>;
}

/** Lays chips out on one line that scrolls to the screen's edges. */
export function ChipScroller({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollerContent: { paddingHorizontal: spacing.screen, gap: spacing.tight },
}));
