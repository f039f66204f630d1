import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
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
      <View style={styles.buttons}>
        <Button
          label="Continue"
          variant="tonal"
          isCompact
          onPress={onContinue}
          style={styles.button}
        />
        <Button
          label="Discard"
          variant="plain"
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      </View>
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  button: { flexGrow: 1 },
});
