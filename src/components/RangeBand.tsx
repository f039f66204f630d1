import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { getFieldArea } from '../domain/areas';
import type { NumericField } from '../domain/areas';
import type { UsualRange } from '../domain/usualRange';
import { applyOpacity, radii } from '../theme';

const DOT_SIZE = 16;
const BAND_HEIGHT = 12;

interface Props {
  field: NumericField;
  value: number | null;
  usualRange: UsualRange | null;
}

/** Returns the track's ends. The hours track widens to hold unusually short or long nights. */
function getTrackBounds({ field, value, usualRange }: Props): [number, number] {
  if (field !== 'sleepHours') return [1, 5];
  const hours = [4, 10, value, usualRange?.lowerBound, usualRange?.upperBound].filter(
    candidate => typeof candidate === 'number',
  );
  return [Math.min(...hours), Math.max(...hours)];
}

/** The usual range as a soft band, with a dot for `value`. Decorative: pair it with text. */
export function RangeBand(props: Props) {
  const { field, value, usualRange } = props;
  const { color } = useTheme().areaColors[getFieldArea(field)];
  const styles = useStyles();
  const [minimum, maximum] = getTrackBounds(props);
  const toPercent = (distance: number) => `${(distance / (maximum - minimum)) * 100}%` as const;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track} />
      <View style={styles.scale}>
        {usualRange && (
          <View
            style={[
              styles.band,
              {
                left: toPercent(usualRange.lowerBound - minimum),
                right: toPercent(maximum - usualRange.upperBound),
                backgroundColor: applyOpacity(color, 0.3),
              },
            ]}
          />
        )}
        {value !== null && (
          <View
            style={[styles.dot, { left: toPercent(value - minimum), backgroundColor: color }]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: DOT_SIZE, justifyContent: 'center' },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  scale: { position: 'absolute', top: 0, bottom: 0, left: 11, right: 11 },
  band: {
    position: 'absolute',
    top: (DOT_SIZE - BAND_HEIGHT) / 2,
    height: BAND_HEIGHT,
    marginHorizontal: -11,
    borderRadius: radii.pill,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
