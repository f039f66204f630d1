import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { ListRow } from '../../components/List';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import type { LocalDate } from '../../domain/localDate';
import { useDraftStore } from '../../hooks/useDrafts';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';

interface Props {
  draftKey: string;
  label: string;
  localDate: LocalDate;
  excerpt?: string;
  onContinue: () => void;
}

export function DraftCard({ draftKey, label, localDate, excerpt, onContinue }: Props) {
  const { formatDate } = useFormatter();
  const { clearDraft } = useDraftStore(draftKey);
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardDraft(): Promise<void> {
    setIsConfirming(false);
    if (!(await clearDraft())) showToast('The draft couldn’t be discarded. Try again.', 'error');
  }

  return (
    <Card style={styles.card}>
      <ListRow icon="progress-pencil" label={label} description={formatDate(localDate, 'long')} />
      {excerpt ? (
        <Text color="textSecondary" numberOfLines={2} style={styles.excerpt}>
          {excerpt}
        </Text>
      ) : null}
      <ButtonRow
        actions={[
          { label: 'Continue', variant: 'tonal', onPress: onContinue },
          { label: 'Discard', variant: 'plain', onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this draft?"
        message="Anything you chose, wrote or recorded in it will be gone."
        confirmLabel="Discard draft"
        onConfirm={() => void discardDraft()}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: spacing.gap, gap: 0 },
  excerpt: { marginBottom: spacing.gap },
});
