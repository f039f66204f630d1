import { Animated, View } from 'react-native';

import { createThemedStyles } from '../contexts/ThemeContext';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { radii } from '../theme';

interface Props {
  accessibilityLabel: string;
  value: number;
  total: number;
}

function getProgressProps({ accessibilityLabel, value, total }: Props) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': total,
    'aria-valuenow': value,
  } as const;
}

function Track({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const scaleX = useAnimatedTarget(fraction);
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
}

export function ProgressBar(props: Props) {
  return (
    <View {...getProgressProps(props)} style={useStyles().row}>
      <Track fraction={props.total === 0 ? 0 : Math.min(1, props.value / props.total)} />
    </View>
  );
}

/** One segment per step; for a small `total`. */
export function ProgressSegments(props: Props) {
  return (
    <View {...getProgressProps(props)} style={useStyles().row}>
      {Array.from({ length: props.total }, (_, index) => (
        <Track key={index} fraction={index < props.value ? 1 : 0} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 4 },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
}));
