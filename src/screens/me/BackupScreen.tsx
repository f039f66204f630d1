import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { IntroPanel } from '../../components/IntroPanel';
import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { showErrorToast } from '../../components/showErrorToast';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { Refusal } from '../../hooks/useSyncStatus';
import { getSyncStateCopy } from './syncStateCopy';

function RefusalCard({ refusal }: { refusal: Refusal }) {
  const { retryRefusal, discardRefusal } = useSyncStatus();
  const { formatDate } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, localDate, message } = refusal;
  return (
    <Card>
      <View>
        <Text variant="subheading">
          {localDate ? `${label} · ${formatDate(localDate, 'medium')}` : label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
      <ButtonRow
        actions={[
          {
            label: 'Try again',
            variant: 'tonal',
            onPress: () => retryRefusal(refusal).catch(showErrorToast),
          },
          { label: 'Discard', variant: 'plainDanger', onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this change?"
        message="It exists only on this phone and can’t be brought back."
        confirmLabel="Discard change"
        onConfirm={() => discardRefusal(refusal).catch(showErrorToast)}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

export function BackupScreen() {
  const { state, pendingCount, refusals, syncNow } = useSyncStatus();
  const { icon, title, explanation } = getSyncStateCopy(state, pendingCount);

  async function syncAndReport() {
    if (await syncNow()) showToast('Up to date');
    else showToast('Not everything could sync yet. Evenday will keep trying.', 'error');
  }

  return (
    <Screen
      header={<StackHeader title="Backup" />}
      footer={<Button label="Sync now" isBusy={state === 'syncing'} onPress={syncAndReport} />}
    >
      <IntroPanel icon={icon} title={title} message={explanation} />
      {refusals.map(refusal => (
        <RefusalCard key={refusal.id} refusal={refusal} />
      ))}
      <ListGroup>
        <ListRow
          icon="sync"
          label="It happens by itself"
          description="Whenever you save something and are online."
        />
        <ListRow
          icon="pencil-outline"
          label="Drafts stay on this phone"
          description="They join your backup when you save them."
        />
      </ListGroup>
    </Screen>
  );
}
