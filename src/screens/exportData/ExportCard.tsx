import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import type { IconName } from '../../components/Icon';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isExportRunning, type ExportState } from '../../hooks/useDataExport';
import { spacing } from '../../theme';

type FinishedState = Extract<ExportState, { status: 'finished' }>;

function describeOmission({ kind, isSynced, missingRecordingCount }: FinishedState): string | null {
  if (missingRecordingCount > 0) {
    return `${formatCount(missingRecordingCount, 'recording')} couldn’t be fetched. Try again when this phone and the one that recorded them have been online.`;
  }
  if (isSynced) return null;
  return kind === 'json'
    ? 'Changes that aren’t backed up yet are not in this file.'
    : 'Evenday couldn’t sync first, so anything new on your other devices is missing.';
}

/** Android reports most shares as dismissed, so an omission is shown even if `isShared` is false. */
function ExportOutcome({ state }: { state: FinishedState }) {
  const confirmation = state.isShared ? 'Shared. Your journal stays here, just as it was.' : null;
  const omission = describeOmission(state);
  useAnnouncement([confirmation, omission].filter(Boolean).join(' '));
  return (
    <>
      {confirmation && <InlineMessage icon="check-circle-outline" message={confirmation} />}
      {omission && <InlineMessage color="noticeText" message={omission} />}
    </>
  );
}

function ExportProgress({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.progress}>
      <ProgressBar accessibilityLabel={label} value={percent} total={100} />
      <Text variant="caption" color="textSecondary">
        {`${label}… ${percent}%`}
      </Text>
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  description: string;
  action: ButtonProps;
  /** Null unless the latest export is this card's. */
  state: ExportState | null;
  onCancel: () => void;
}

export function ExportCard({ icon, title, subtitle, description, action, state, onCancel }: Props) {
  return (
    <Card>
      <CardHeading icon={icon} title={title} subtitle={subtitle} />
      <Text color="textSecondary">{description}</Text>
      {state?.status === 'syncing' && <ExportProgress label="Backing up first" fraction={0} />}
      {state?.status === 'preparing' && (
        <ExportProgress label="Preparing your export" fraction={state.fraction} />
      )}
      {state?.status === 'failed' && <InlineError message={state.message} />}
      {state?.status === 'finished' && (state.isShared || describeOmission(state)) && (
        <ExportOutcome state={state} />
      )}
      {isExportRunning(state) ? (
        <Button label="Cancel" variant="tonal" isCompact onPress={onCancel} />
      ) : (
        <Button isCompact {...action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.tight },
});
