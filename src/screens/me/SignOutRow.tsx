import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { ListRow } from '../../components/List';
import { showErrorToast } from '../../components/showErrorToast';
import { formatCount } from '../../domain/text';
import { useAuth } from '../../hooks/useAuth';
import type { UnsyncedCounts } from '../../hooks/useAuth';

/** Returns a phrase such as "2 changes, 1 draft", or an empty string when all counts are zero. */
function describeUnsynced({ recordCount, recordingCount, draftCount }: UnsyncedCounts): string {
  const parts = [
    recordCount > 0 && formatCount(recordCount, 'change'),
    recordingCount > 0 && formatCount(recordingCount, 'recording'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Syncs, then signs out; asks first if anything would be lost. */
export function SignOutRow() {
  const { prepareSignOut, signOut } = useAuth();
  const [unsyncedSummary, setUnsyncedSummary] = useState('');
  const attempt = useMutation({
    async mutationFn() {
      const summary = describeUnsynced(await prepareSignOut());
      if (summary) setUnsyncedSummary(summary);
      else await signOut();
    },
    onError: showErrorToast,
  });
  return (
    <>
      <ListRow
        icon="logout"
        label="Sign out"
        value={attempt.isPending ? 'Backing up…' : undefined}
        hasChevron={false}
        onPress={() => !attempt.isPending && attempt.mutate()}
      />
      <ConfirmDialog
        isVisible={unsyncedSummary !== ''}
        title="Not everything is backed up"
        message={`Signing out now erases what is only on this phone: ${unsyncedSummary}.`}
        cancelLabel="Stay signed in"
        confirmLabel="Sign out and erase"
        onCancel={() => setUnsyncedSummary('')}
        onConfirm={() => signOut().catch(showErrorToast)}
      />
    </>
  );
}
