import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import { useLiveAnnouncement } from '../../hooks/useAnnouncement';
import { sizes } from '../../theme';

interface Props {
  title: string;
  /** Completes the control names, as in "Previous month". */
  unit: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  /** Makes the title a button that opens a picker. */
  onTitlePress?: () => void;
}

export function PeriodHeader({ title, unit, hasPrevious, hasNext, onStep, onTitlePress }: Props) {
  const { colors } = useTheme();
  useLiveAnnouncement(title);
  const titleText = (
    <Text variant="subheading" maxScale={1.3} isCentered aria-live="polite" style={styles.text}>
      {title}
    </Text>
  );
  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        accessibilityLabel={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onTitlePress ? (
        <Touchable
          aria-label={`${title}, choose a ${unit}`}
          onPress={() => onTitlePress()}
          style={styles.title}
        >
          {titleText}
          <Icon name="menu-down" size={22} color={colors.accent} />
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton
        variant="plain"
        icon="chevron-right"
        accessibilityLabel={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
});
