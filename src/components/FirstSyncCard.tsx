import { useFirstSync } from '../hooks/useSyncStatus';
import { Card } from './Card';
import { ProgressBar } from './Progress';
import { Text } from './Text';

const LABEL = 'Bringing your journal to this phone';

export function FirstSyncCard() {
  const firstSync = useFirstSync();
  if (!firstSync || firstSync.receivedCount === 0) return null;
  return (
    <Card>
      <Text variant="label" maxScale={1.3}>
        {LABEL}
      </Text>
      <ProgressBar
        accessibilityLabel={LABEL}
        value={Math.round(firstSync.fraction * 100)}
        total={100}
      />
    </Card>
  );
}
