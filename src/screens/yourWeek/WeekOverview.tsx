import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { useScreenSize } from '../../hooks/useScreenSize';
import { Icon } from '../../components/Icon';
import { MoodFace } from '../../components/MoodFace';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { formatAnswer } from '../../domain/areas';
import type { WeekReview } from '../../domain/weekReview';
import { useFormatter } from '../../hooks/useFormatter';
import { radii } from '../../theme';

function DayCell({ date, mood, hasCheckIn }: WeekReview['days'][number]) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const faceSize = useScreenSize().isNarrow ? 28 : 32;
  const checkInStatus = hasCheckIn ? 'checked in' : 'no check-in';
  const status = mood === null ? checkInStatus : `mood ${formatAnswer('mood', mood)}`;
  return (
    <Touchable
      aria-label={`${formatDate(date, 'long')}, ${status}`}
      onPress={() => navigation.navigate('DayDetail', { localDate: date })}
      style={styles.day}
    >
      {mood === null ? (
        <View style={[styles.emptyFace, { width: faceSize, height: faceSize }]}>
          {hasCheckIn && <Icon name="check" size={16} color={colors.textSecondary} />}
        </View>
      ) : (
        <MoodFace level={mood} size={faceSize} />
      )}
      <Text variant="small" color="textSecondary" maxScale={1.4}>
        {formatDate(date, 'weekdayInitial')}
      </Text>
    </Touchable>
  );
}

export function WeekOverview({ review: { range, checkInCount, days } }: { review: WeekReview }) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  return (
    <Card variant="panel">
      <View>
        <Text variant="heading" role="heading">
          {formatDate(range.from, 'short')} to {formatDate(range.to, 'short')}
        </Text>
        <Text variant="caption" color="textSecondary">
          You checked in on {checkInCount} days
        </Text>
      </View>
      <View style={styles.days}>
        {days.map(day => (
          <DayCell key={day.date} {...day} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  day: { flex: 1, alignItems: 'center', gap: 4, paddingTop: 12, paddingBottom: 8 },
  emptyFace: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
