import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import type { MenuAction } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/Dialog';
import { showToast } from '../../components/Toast';
import type { CheckIn } from '../../domain/records';
import { describeError } from '../../hooks/useApi';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';

export function CheckInMenu({ checkIn: { localDate, kind } }: { checkIn: CheckIn }) {
  const navigation = useNavigation();
  const journal = useJournal();
  const { formatDate } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteCheckIn(): void {
    setIsConfirming(false);
    journal.remove('checkIns', { localDate }).then(
      () => showToast('Check-in deleted'),
      error => showToast(describeError(error), 'error'),
    );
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
        title={formatDate(localDate, 'long')}
        accessibilityLabel="More options"
        actions={actions}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this check-in?"
        message="Its answers and anything you wrote in it will be gone from all your devices. This day’s separate notes and habits stay."
        confirmLabel="Delete"
        onConfirm={deleteCheckIn}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
