import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlatform } from '../../contexts/PlatformContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatSleepHours } from '../../domain/areas';
import { useLiveAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../../theme';

const STEP_HOURS = 0.5;
const MAX_HOURS = 24;
const PRESET_HOURS = [5, 6, 7, 8, 9];

interface Props {
  hours: number;
  onChange: (hours: number) => void;
}

export function SleepHoursAnswer({ hours, onChange }: Props) {
  const { haptics } = usePlatform();
  const styles = useStyles();
  useLiveAnnouncement(formatSleepHours(hours));
  function selectHours(newHours: number) {
    haptics.tap();
    onChange(newHours);
  }
  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          accessibilityLabel="Half an hour less"
          isDisabled={hours <= 0}
          onPress={() => selectHours(hours - STEP_HOURS)}
        />
        <Text variant="display" maxScale={1} aria-live="polite">
          {formatSleepHours(hours)
            .split(/(\D+)/)
            .map((part, index) =>
              index % 2 === 0 ? (
                part
              ) : (
                <Text key={part} variant="heading" color="textSecondary" maxScale={1}>
                  {part}
                </Text>
              ),
            )}
        </Text>
        <IconButton
          icon="plus"
          accessibilityLabel="Half an hour more"
          isDisabled={hours >= MAX_HOURS}
          onPress={() => selectHours(hours + STEP_HOURS)}
        />
      </View>
      <View role="radiogroup" aria-label="Common answers" style={styles.presets}>
        {PRESET_HOURS.map(preset => (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={preset === hours}
            onPress={() => selectHours(preset)}
            style={[styles.preset, preset === hours && styles.selectedPreset]}
          >
            <Text variant="label" color={preset === hours ? 'accentText' : 'text'} maxScale={1.3}>
              {formatSleepHours(preset)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 20, paddingVertical: 22, paddingHorizontal: spacing.gap },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  presets: { flexDirection: 'row', gap: 6 },
  preset: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selectedPreset: { borderColor: colors.accent, backgroundColor: colors.panel },
}));
