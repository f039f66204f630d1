import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MoodFace } from '../../components/MoodFace';
import { Text } from '../../components/Text';
import type { LocalDate } from '../../domain/localDate';
import { LEVELS } from '../../domain/records';
import { spacing } from '../../theme';

export function MissedDayCard({ localDate }: { localDate: LocalDate }) {
  const navigation = useNavigation();
  return (
    <Card variant="panel">
      <View style={styles.faces}>
        {LEVELS.map(level => (
          <MoodFace key={level} level={level} size={36} />
        ))}
      </View>
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          No check-in for this day
        </Text>
        <Text color="textSecondary" isCentered>
          That’s okay. You can add one any time.
        </Text>
      </View>
      <Button
        label="Check in for this day"
        onPress={() => navigation.navigate('CheckIn', { kind: 'quick', localDate })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingTop: spacing.tight },
  texts: { gap: 4, paddingBottom: 4 },
});
