import { useState } from 'react';

import { Button } from '../../components/Button';
import { HelperText } from '../../components/HelperText';
import { Chip, ChipGroup } from '../../components/Chip';
import { InlineMessage } from '../../components/InlineMessage';
import { SectionHeader } from '../../components/SectionHeader';
import { LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import type { Activity } from '../../hooks/useImport';

/** This many of the most frequent activities are shown and chosen at first. */
export const INITIAL_ACTIVITY_COUNT = 40;

interface Props {
  /** Most frequent first. */
  activities: Activity[];
  chosenActivities: readonly Activity[];
  onChange: (activities: readonly Activity[]) => void;
}

export function ActivityChoice({ activities, chosenActivities, onChange }: Props) {
  const [showsAll, setShowsAll] = useState(() =>
    activities.slice(INITIAL_ACTIVITY_COUNT).some(activity => chosenActivities.includes(activity)),
  );
  const offeredActivities = activities.slice(0, LIMITS.habitCount);
  const visibleActivities = showsAll
    ? offeredActivities
    : activities.slice(0, INITIAL_ACTIVITY_COUNT);
  const hiddenCount = offeredActivities.length - visibleActivities.length;
  const omittedCount = activities.length - offeredActivities.length;
  const isAllChosen = chosenActivities.length === visibleActivities.length;
  return (
    <>
      <SectionHeader
        title="Activities"
        action={{
          label: isAllChosen ? 'Select none' : 'Select all',
          onPress: () => onChange(isAllChosen ? [] : visibleActivities),
        }}
      />
      <HelperText isBelowHeader>
        Each one you choose becomes a habit to observe, ticked on the days it happened.
      </HelperText>
      <ChipGroup>
        {visibleActivities.map(activity => {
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
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="secondary"
          isCompact
          onPress={() => setShowsAll(true)}
        />
      )}
      {showsAll && omittedCount > 0 && (
        <InlineMessage
          message={`Left out: ${formatCount(omittedCount, 'rarer activity', 'rarer activities')}. A journal can have ${LIMITS.habitCount} habits.`}
        />
      )}
    </>
  );
}
