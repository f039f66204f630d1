import { Dialog } from '../../components/Dialog';
import { HelperText } from '../../components/HelperText';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { formatCount } from '../../domain/text';
import { isExportRunning, useDataExport, type ExportKind } from '../../hooks/useDataExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCheckIns, useNotes } from '../../hooks/useRecords';
import { ExportCard } from './ExportCard';

function describeContents(format: string, count: number | undefined, noun: string): string {
  if (count === undefined) return format;
  return `${format} · ${count === 0 ? `No ${noun}s yet` : formatCount(count, noun)}`;
}

export function ExportDataScreen() {
  const { state, start, cancel } = useDataExport();
  const isOnline = useIsOnline();
  const checkInCount = useCheckIns().data?.length;
  const recordingCount = useNotes().data?.filter(note => note.audioKey !== null).length;

  const getCardProps = (kind: ExportKind, label: string, isAvailable: boolean) => ({
    state: state?.kind === kind ? state : null,
    onCancel: cancel,
    action: {
      label,
      variant: kind === 'json' ? ('primary' as const) : ('tonal' as const),
      isDisabled: isExportRunning(state) || !isAvailable,
      onPress: () => start(kind),
    },
  });

  return (
    <Screen header={<StackHeader title="Export data" />}>
      <HelperText>Your journal is yours. Take a copy any time.</HelperText>
      {!isOnline && (
        <InlineMessage
          icon="cloud-off-outline"
          message="You’re offline. The full export needs a connection; the others use what is on this phone."
        />
      )}
      <ExportCard
        icon="archive-arrow-up-outline"
        title="Everything"
        subtitle="JSON · Can be imported again"
        description="Every check-in, note and habit. Links to your recordings last 24 hours, so save those too."
        {...getCardProps('json', 'Export everything', isOnline)}
      />
      <ExportCard
        icon="microphone-outline"
        title="Recordings"
        subtitle={describeContents('Audio files', recordingCount, 'recording')}
        description="Your voice notes, each named by its date."
        {...getCardProps('recordings', 'Save recordings', recordingCount !== 0)}
      />
      <ExportCard
        icon="table-large"
        title="Check-ins"
        subtitle={describeContents('CSV', checkInCount, 'check-in')}
        description="One row for each day, ready for a spreadsheet."
        {...getCardProps('csv', 'Export check-ins', checkInCount !== 0)}
      />
      <InlineMessage
        icon="lock-outline"
        message="Anyone who has these files can read them. Keep them somewhere private."
      />
      {state?.status === 'unsynced' && (
        <Dialog
          isVisible
          title="Not everything is backed up"
          message={`The export would be missing ${formatCount(state.pendingCount, 'change')} made on this phone.`}
          onDismiss={cancel}
          actions={[
            { label: 'Try backing up again', onPress: () => start('json') },
            {
              label: 'Export anyway',
              variant: 'plain',
              onPress: () => start('json', { allowsUnsynced: true }),
            },
            { label: 'Cancel', variant: 'plain', onPress: cancel },
          ]}
        />
      )}
    </Screen>
  );
}
