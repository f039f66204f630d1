import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconTile } from '../../components/IconTile';
import { LinkCard } from '../../components/LinkCard';
import { useFormatter } from '../../hooks/useFormatter';
import { useWeekReview } from '../../hooks/useWeekReview';

/** Renders nothing until last week has enough check-ins for a review. */
export const YourWeekEntry = memo(function YourWeekEntry() {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const range = useWeekReview().data?.range;
  if (!range) return null;
  return (
    <LinkCard
      leading={<IconTile icon="calendar-heart" size={40} />}
      title="Your week"
      subtitle={`A look back at ${formatDate(range.from, 'short')} to ${formatDate(range.to, 'short')}`}
      onPress={() => navigation.navigate('YourWeek')}
    />
  );
});
