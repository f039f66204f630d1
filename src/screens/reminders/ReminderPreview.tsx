import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { REMINDER_TEXT } from '../../domain/reminders';
import { spacing } from '../../theme';

/** Shows the notification as it appears on the lock screen. */
export function ReminderPreview({ formattedTime }: { formattedTime: string }) {
  return (
    <Card variant="panel">
      <Text variant="heading">A gentle nudge, when it suits you</Text>
      <Card style={styles.notification}>
        <Logo size={38} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="label">{REMINDER_TEXT.title}</Text>
            <Text variant="small" color="textSecondary">
              {formattedTime}
            </Text>
          </View>
          <Text variant="caption">{REMINDER_TEXT.body}</Text>
        </View>
      </Card>
      <Text variant="caption" color="textSecondary">
        That’s all your lock screen shows. Never your answers.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notification: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.tight,
  },
});
