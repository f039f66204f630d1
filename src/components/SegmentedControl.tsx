import { View } from 'react-native';

import { createThemedStyles } from '../contexts/ThemeContext';
import { radii, sizes } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'accentText' : 'textSecondary'}
                isCentered
                maxScale={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.panel },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: 4 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.input - 4 },
  selectedThumb: { backgroundColor: colors.segmentThumb },
}));
