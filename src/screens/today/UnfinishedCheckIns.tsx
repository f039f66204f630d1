import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { ListRow } from '../../components/List';
import {
  CHECK_IN_DRAFT_PREFIX,
  checkInDraftSchema,
  getCheckInDraftKey,
} from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import { useDraft, useDrafts } from '../../hooks/useDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';

function UnfinishedCheckIn({ draft }: { draft: CheckInDraft }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { clearDraft } = useDraft(getCheckInDraftKey(draft.localDate), checkInDraftSchema);
  const [isConfirming, setIsConfirming] = useState(false);
  const isEdit = draft.openedVersion !== null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="progress-pencil"
        label={isEdit ? 'Unsaved changes to a check-in' : 'Unfinished check-in'}
        description={formatDate(draft.localDate ?? draft.startedDate, 'long')}
      />
      <View style={styles.buttons}>
        <Button
          label="Continue"
          variant="tonal"
          isCompact
          onPress={() =>
            navigation.navigate('CheckIn', {
              kind: draft.kind,
              localDate: draft.localDate ?? undefined,
            })
          }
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
        message="Its answers and anything you wrote or recorded in it will be gone."
        confirmLabel="Discard draft"
        onConfirm={() => void clearDraft()}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

function DraftList() {
  const { data: drafts = [] } = useDrafts(CHECK_IN_DRAFT_PREFIX, checkInDraftSchema);
  return drafts.map(({ key, value }) => <UnfinishedCheckIn key={key} draft={value} />);
}

/** Unmounted while another screen is in front, so that answering does not re-render Today. */
export function UnfinishedCheckIns() {
  return useIsFocused() ? <DraftList /> : null;
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: spacing.gap, gap: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  button: { flexGrow: 1 },
});
