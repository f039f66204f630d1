import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { ProgressBar } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { Level } from '../../domain/records';
import { formatCount } from '../../domain/text';
import type { Activity, ImportChoices, ImportFile, ImportProgress } from '../../hooks/useImport';
import { spacing } from '../../theme';
import { ActivityChoice, INITIAL_ACTIVITY_COUNT } from './ActivityChoice';
import { FileOverview } from './FileOverview';
import { MoodMapping } from './MoodMapping';

const STEP_LABELS: Record<ImportProgress['step'], string> = {
  syncing: 'Checking what you already have',
  converting: 'Reading your days',
  downloading: 'Fetching your recordings',
  saving: 'Adding to your journal',
};

function ProgressView({ progress }: { progress: ImportProgress }) {
  const percent = Math.round(progress.fraction * 100);
  return (
    <EmptyState
      icon="tray-arrow-down"
      title="Bringing it all in"
      message={STEP_LABELS[progress.step]}
    >
      <View style={styles.progress}>
        <ProgressBar accessibilityLabel="Importing" value={percent} total={100} />
        <Text variant="caption" color="textSecondary" isCentered>{`${percent}%`}</Text>
      </View>
    </EmptyState>
  );
}

interface Props {
  file: ImportFile;
  /** Non-null while the import runs. The choices stay mounted, so a failure does not reset them. */
  progress: ImportProgress | null;
  failure: string | null;
  onImport: (choices: ImportChoices) => void;
  onPickFile: () => void;
}

export function ImportReview({ file, progress, failure, onImport, onPickFile }: Props) {
  const { format, dayCount, moodLabels, activities } = file.preview;
  const [moodLevels, setMoodLevels] = useState<ReadonlyMap<string, Level>>(new Map());
  const [chosenActivities, setChosenActivities] = useState<readonly Activity[]>(
    activities.slice(0, INITIAL_ACTIVITY_COUNT),
  );

  if (progress) {
    return (
      <Screen header={<StackHeader title="Import" />}>
        <ProgressView progress={progress} />
      </Screen>
    );
  }

  const unmappedCount = moodLabels.filter(
    mood => mood.defaultLevel === null && !moodLevels.has(mood.label),
  ).length;
  return (
    <Screen
      header={<StackHeader title="Import" />}
      footer={
        <>
          {unmappedCount > 0 && (
            <InlineMessage message={`${formatCount(unmappedCount, 'mood')} left to match.`} />
          )}
          {unmappedCount === 0 && activities.length > 0 && (
            <InlineMessage
              icon="sprout-outline"
              message={`${chosenActivities.length} of ${formatCount(activities.length, 'activity', 'activities')} chosen as habits.`}
            />
          )}
          <Button
            label={dayCount > 0 ? `Import ${formatCount(dayCount, 'day')}` : 'Import'}
            isDisabled={unmappedCount > 0}
            onPress={() => onImport({ moodLevels, activities: chosenActivities })}
          />
        </>
      }
    >
      {failure && (
        <Card>
          <InlineError message={`${failure} Nothing was changed.`} />
        </Card>
      )}
      <FileOverview file={file} />
      {format === 'daylio' && (
        <MoodMapping
          moodLabels={moodLabels}
          chosenLevels={moodLevels}
          onChange={(label, level) => setMoodLevels(new Map(moodLevels).set(label, level))}
        />
      )}
      {activities.length > 0 && (
        <ActivityChoice
          activities={activities}
          chosenActivities={chosenActivities}
          onChange={setChosenActivities}
        />
      )}
      <Button label="Choose another file" variant="plain" onPress={onPickFile} />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.tight } });
