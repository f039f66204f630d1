import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { ListRow } from '../../components/List';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../domain/text';
import { describeError } from '../../hooks/useApi';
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

function showFailure(error: unknown): void {
  showToast(describeError(error), 'error');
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
    onError: showFailure,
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
        onConfirm={() => signOut().catch(showFailure)}
      />
    </>
  );
}
