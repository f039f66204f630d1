import { useNavigation } from '@react-navigation/native';

import { IconTile } from '../../components/IconTile';
import { LinkCard } from '../../components/LinkCard';
import { useLocalTime } from '../../contexts/LocalTimeContext';
import { addDays } from '../../domain/localDate';
import type { CheckIn } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';

const NIGHT_END_HOUR = 4;

/** Shortly after midnight, offers the day that just ended if it has no check-in. */
export function YesterdayCard({ checkIns }: { checkIns: CheckIn[] }) {
  const navigation = useNavigation();
  const { date, hour } = useLocalTime();
  const { formatDate } = useFormatter();
  const yesterday = addDays(date, -1);
  if (hour >= NIGHT_END_HOUR || checkIns.some(checkIn => checkIn.localDate === yesterday)) {
    return null;
  }
  return (
    <LinkCard
      leading={<IconTile icon="weather-night" size={40} />}
      title={`Check in for ${formatDate(yesterday, 'weekday')}`}
      subtitle="Still up? You can add yesterday too."
      onPress={() => navigation.navigate('CheckIn', { kind: 'quick', localDate: yesterday })}
    />
  );
}
