import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatDayName } from '../../domain/journalDays';
import type { LocalDate } from '../../domain/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';

interface Props extends PropsWithChildren {
  date: LocalDate;
  badge?: ReactNode;
  title?: ReactNode;
  onPress: () => void;
}

/** A dated preview of the user's text, which is given as `children`. */
export function EntryCard({ date, badge, title, onPress, children }: Props) {
  const today = useToday();
  const formatter = useFormatter();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" color="textSecondary" style={styles.date}>
          {formatDayName(date, today, formatter)}
        </Text>
        {badge}
      </View>
      {title ? (
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      {children ? (
        <Text color={title ? 'textSecondary' : 'text'} numberOfLines={3}>
          {children}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.tight,
  },
  date: { flexShrink: 1 },
});
