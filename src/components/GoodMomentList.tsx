import { useNavigation } from '@react-navigation/native';

import type { GoodMoment } from '../domain/goodMoments';
import { useFormatter } from '../hooks/useFormatter';
import { AreaTile } from './IconTile';
import { ListGroup, ListRow } from './List';
import { SectionHeader } from './SectionHeader';

/** Good moments in the user's own words; each opens its day. Renders nothing when empty. */
export function GoodMomentList({ title, moments }: { title: string; moments: GoodMoment[] }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  if (moments.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {moments.map(({ date, text }) => (
          <ListRow
            key={date}
            leading={<AreaTile area="positiveMoments" />}
            label={text}
            description={formatDate(date, 'long')}
            onPress={() => navigation.navigate('DayDetail', { localDate: date })}
          />
        ))}
      </ListGroup>
    </>
  );
}
