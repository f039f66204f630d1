import { View } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { LEVEL_HISTORY_LENGTH } from '../../hooks/useVoiceRecorder';
import { radii } from '../../theme';

const MIN_BAR_HEIGHT = 4;

interface Props {
  /** From 0 to 1, oldest first. */
  levels: number[];
  height: number;
}

/** One bar per microphone level, filling from the left and then scrolling. */
export function LevelMeter({ levels, height }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden testID="level-meter" style={[styles.meter, { height }]}>
      {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= levels.length && styles.emptyBar,
            { height: Math.max(MIN_BAR_HEIGHT, (levels[index] ?? 0) * height) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.accent },
  emptyBar: { opacity: 0.3 },
}));
