import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import type { MenuAction } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/Dialog';
import { showErrorToast } from '../../components/showErrorToast';
import { showToast } from '../../components/Toast';
import { getCheckInDraftKey } from '../../domain/checkInDraft';
import type { CheckIn } from '../../domain/records';
import { useDraftStore } from '../../hooks/useDrafts';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';

export function CheckInMenu({ checkIn: { localDate, kind } }: { checkIn: CheckIn }) {
  const navigation = useNavigation();
  const journal = useJournal();
  const { clearDraft } = useDraftStore(getCheckInDraftKey(localDate));
  const { formatDate } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteCheckIn(): Promise<void> {
    setIsConfirming(false);
    await journal.remove('checkIns', { localDate });
    // An abandoned edit holds a copy of the deleted words.
    await clearDraft();
    showToast('Check-in deleted');
  }

  const actions: MenuAction[] = [
    {
      label: kind === 'full' ? 'Edit reflection' : 'Make it a full reflection',
      icon: 'thought-bubble-outline',
      onPress: () => navigation.navigate('CheckIn', { kind: 'full', localDate }),
    },
    {
      label: 'Delete check-in',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ];
  return (
    <>
      <ActionMenu
        title={formatDate(localDate, 'medium')}
        accessibilityLabel="More options"
        actions={actions}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this check-in?"
        message="Its answers and anything you wrote in it will be gone from all your devices. This day’s separate notes and habits stay."
        confirmLabel="Delete"
        onConfirm={() => void deleteCheckIn().catch(showErrorToast)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
