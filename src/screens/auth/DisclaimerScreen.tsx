import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { showErrorToast } from '../../components/showErrorToast';
import { Text } from '../../components/Text';
import { describeError } from '../../hooks/useApi';
import { useAuth } from '../../hooks/useAuth';
import { spacing } from '../../theme';

export function DisclaimerScreen() {
  const { acceptDisclaimer, signOut } = useAuth();
  const acceptance = useMutation({ mutationFn: acceptDisclaimer });
  return (
    <Screen header={<TabHeader title="Before you start" />}>
      <View style={styles.intro}>
        <Text variant="reading" color="textSecondary">
          Evenday is for self-reflection and general wellbeing.
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="chart-bell-curve-cumulative"
          label="You are compared only with you"
          description="One hard day is never turned into a label."
        />
        <ListRow
          icon="stethoscope"
          label="It isn’t medical care"
          description="It doesn’t diagnose, treat or predict a crisis, and it can’t replace professional or emergency care."
        />
        <ListRow
          icon="gauge"
          label="The score is just a summary"
          description="It is not a validated clinical measure."
        />
        <ListRow
          icon="lock-outline"
          label="Your answers are private"
          description="Nobody monitors them. They are never sold or used for ads."
        />
      </ListGroup>
      <Card variant="notice">
        <InlineMessage
          icon="alert-circle-outline"
          color="noticeText"
          message="If you or someone else is in immediate danger, call emergency services now. Support is one tap away on every screen."
        />
      </Card>
      {/* Not a footer: on a small screen, that could be accepted without seeing the notice. */}
      <View style={styles.actions}>
        {acceptance.isError && <InlineError message={describeError(acceptance.error)} />}
        <Button label="I understand" isBusy={acceptance.isPending} onPress={acceptance.mutate} />
        <Button
          label="Not now, sign out"
          variant="plain"
          onPress={() => signOut().catch(showErrorToast)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: 4 },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.tight },
});
