import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { IntroPanel } from '../../components/IntroPanel';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

// docs/privacy.md names the code behind each statement. Change both together.
const SECTIONS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'notebook-outline',
    title: 'What we store',
    text: 'Your check-ins, notes, recordings, habits and insights, on this phone and on our server. Also your e-mail, name, region, time zone, friends and signed-in devices. Your password is stored only in a scrambled form.',
  },
  {
    icon: 'server-outline',
    title: 'Who could read it',
    text: 'No other user can. Your journal is not end-to-end encrypted, so the people who run the server could technically reach it. That is also why a forgotten password doesn’t lose it.',
  },
  {
    icon: 'account-multiple-outline',
    title: 'What friends see',
    text: 'Your name and tag, and your check-in streak if you both choose to share it. Never your answers, notes or scores. You can hide your name from search.',
  },
  {
    icon: 'bullhorn-outline',
    title: 'Ads know nothing about you',
    text: 'They aren’t chosen from your account or your journal. Evenday has no trackers or analytics, and doesn’t use your location or contacts.',
  },
  {
    icon: 'lifebuoy',
    title: 'Nobody is alerted',
    text: 'No answer sets off a message to anyone, and neither does opening Support. If you open it during a check-in, that is saved with the check-in, and shows only in your own data export.',
  },
  {
    icon: 'tray-arrow-up',
    title: 'Take it or erase it',
    text: 'Export your data or delete your account from Me at any time. Signing out erases your journal from this phone. Deleting your account erases it from our server too.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <IntroPanel
        icon="shield-lock-outline"
        title="Your journal is yours"
        message="Your answers are never sold, and never used to choose ads."
      />
      {SECTIONS.map(({ icon, title, text }) => (
        <Card key={title} style={styles.card}>
          <View style={styles.titleRow}>
            <IconTile icon={icon} />
            <Text variant="subheading" role="heading" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text color="textSecondary">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
