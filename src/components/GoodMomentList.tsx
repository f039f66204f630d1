import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { GoodMoment } from '../domain/goodMoments';
import { useFormatter } from '../hooks/useFormatter';
import { spacing } from '../theme';
import { AreaTile } from './IconTile';
import { ListGroup } from './List';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';
import { Touchable } from './Touchable';

function GoodMomentRow({ date, text }: GoodMoment) {
  const navigation = useNavigation();
  const dateLabel = useFormatter().formatDate(date, 'long');
  return (
    <Touchable
      aria-label={`${text}, ${dateLabel}`}
      onPress={() => navigation.navigate('DayDetail', { localDate: date })}
      style={styles.row}
    >
      <AreaTile area="positiveMoments" />
      <View style={styles.texts}>
        <Text>{text}</Text>
        <Text variant="caption" color="textSecondary">
          {dateLabel}
        </Text>
      </View>
    </Touchable>
  );
}

/** Good moments in the user's own words; each opens its day. Renders nothing when empty. */
export function GoodMomentList({ title, moments }: { title: string; moments: GoodMoment[] }) {
  if (moments.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {moments.map(moment => (
          <GoodMomentRow key={moment.date} {...moment} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, paddingVertical: 12 },
  texts: { flex: 1, gap: 1 },
});
