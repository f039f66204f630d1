import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { EmptyState } from '../../components/EmptyState';
import { HabitTile } from '../../components/HabitTile';
import { IconButton } from '../../components/IconButton';
import { ListGroup, ListRow } from '../../components/List';
import { HABIT_TYPE_LABELS } from '../../domain/habits';
import { LIMITS } from '../../domain/limits';
import type { Habit } from '../../domain/records';
import { SUGGESTED_HABITS } from './habitCopy';
import { useHabitActions } from './useHabitActions';

interface Props {
  archivedHabits: Habit[];
  onCreate: () => void;
}

export function NoHabits({ archivedHabits, onCreate }: Props) {
  const { addHabit } = useHabitActions();
  // The ids are fixed, so that a double tap adds one habit.
  const [candidates] = useState(() =>
    SUGGESTED_HABITS.map(habit => ({ ...habit, id: createUuid(), archivedAt: null })),
  );
  const suggestions = candidates.filter(({ name }) =>
    archivedHabits.every(habit => habit.name !== name),
  );
  return (
    <EmptyState
      icon="sprout"
      title="Start with one small thing"
      message="Tick it on the days it happens, and see how it fits with the way you feel."
      action={{ label: 'Add your own habit', onPress: onCreate }}
    >
      {suggestions.length > 0 && archivedHabits.length < LIMITS.habitCount && (
        <ListGroup>
          {suggestions.map(habit => (
            <ListRow
              key={habit.id}
              label={habit.name}
              description={HABIT_TYPE_LABELS[habit.type]}
              leading={<HabitTile type={habit.type} size={36} />}
              trailing={
                <IconButton
                  icon="plus"
                  accessibilityLabel={`Add ${habit.name}`}
                  onPress={() => void addHabit(habit)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </EmptyState>
  );
}
