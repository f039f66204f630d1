import { Chip, ChipGroup } from '../../components/Chip';
import { InlineMessage } from '../../components/InlineMessage';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/text';
import type { Activity } from '../../hooks/useImport';

interface Props {
  activities: Activity[];
  /** The number of rarer activities in the file that are not offered. */
  omittedCount: number;
  chosenActivities: readonly Activity[];
  onChange: (activities: readonly Activity[]) => void;
}

export function ActivityChoice({ activities, omittedCount, chosenActivities, onChange }: Props) {
  const isAllChosen = chosenActivities.length === activities.length;
  return (
    <>
      <SectionHeader
        title="Activities"
        action={{
          label: isAllChosen ? 'Select none' : 'Select all',
          onPress: () => onChange(isAllChosen ? [] : activities),
        }}
      />
      <Text color="textSecondary">
        Each one you choose becomes a habit to observe, ticked on the days it happened.
      </Text>
      <ChipGroup>
        {activities.map(activity => {
          const isChosen = chosenActivities.includes(activity);
          return (
            <Chip
              key={activity.key}
              role="checkbox"
              label={activity.name}
              accessibilityLabel={`${activity.name}, ${formatCount(activity.dayCount, 'day')}`}
              isSelected={isChosen}
              onPress={() =>
                onChange(
                  isChosen
                    ? chosenActivities.filter(other => other !== activity)
                    : [...chosenActivities, activity],
                )
              }
            />
          );
        })}
      </ChipGroup>
      {omittedCount > 0 && (
        <InlineMessage
          message={`Left out: ${formatCount(omittedCount, 'rarer activity', 'rarer activities')}. A journal can have ${activities.length} habits.`}
        />
      )}
    </>
  );
}
