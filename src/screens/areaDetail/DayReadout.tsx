import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { LocalDate } from '../../domain/localDate';
import { useLiveAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { radii, sizes } from '../../theme';

interface Props {
  date: LocalDate;
  answer: string;
  previousDate: LocalDate | undefined;
  nextDate: LocalDate | undefined;
  onSelectDate: (date: LocalDate) => void;
}

/** The chart's selected day. Its arrows reach each day without precise touch, or sight. */
export function DayReadout({ date, answer, previousDate, nextDate, onSelectDate }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const dateLabel = formatDate(date, 'long');
  useLiveAnnouncement(`${dateLabel}: ${answer}`);
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        accessibilityLabel="Previous check-in"
        isDisabled={!previousDate}
        onPress={() => previousDate && onSelectDate(previousDate)}
      />
      <Touchable
        aria-label={`${dateLabel}: ${answer}. Open day`}
        aria-live="polite"
        onPress={() => navigation.navigate('DayDetail', { localDate: date })}
        style={styles.day}
      >
        <Text variant="caption" color="textSecondary" isCentered>
          {dateLabel}
        </Text>
        <Text variant="label" isCentered>
          {answer} ·{' '}
          <Text variant="label" color="accentText">
            {'Open\u00A0day'}
          </Text>
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        variant="plain"
        accessibilityLabel="Next check-in"
        isDisabled={!nextDate}
        onPress={() => nextDate && onSelectDate(nextDate)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  day: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: 8 },
}));
