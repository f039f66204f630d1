import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const LABEL = 'Bringing your journal to this phone';

export function FirstSyncCard() {
  const { firstSync } = useSyncStatus();
  if (!firstSync || firstSync.receivedCount === 0) return null;
  return (
    <Card>
      <Text variant="label">{LABEL}</Text>
      <ProgressBar
        accessibilityLabel={LABEL}
        value={Math.round(firstSync.fraction * 100)}
        total={100}
      />
    </Card>
  );
}
