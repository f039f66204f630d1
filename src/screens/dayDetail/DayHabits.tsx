import { HabitTile } from '../../components/HabitTile';
import { ChoiceRow, ListGroup } from '../../components/List';
import { SectionHeader } from '../../components/SectionHeader';
import { listDayHabits } from '../../domain/journalDays';
import type { LocalDate } from '../../domain/localDate';
import type { Habit, HabitLog } from '../../domain/records';
import { useHabitTick } from '../habits/useHabitTick';

interface Props {
  localDate: LocalDate;
  habits: Habit[];
  /** The logs of `localDate`. */
  logs: HabitLog[];
}

export function DayHabits({ localDate, habits, logs }: Props) {
  const tickHabit = useHabitTick();
  const dayHabits = listDayHabits(habits, logs);
  if (dayHabits.length === 0) return null;
  return (
    <>
      <SectionHeader title="Habits" caption="Tick what happened" />
      <ListGroup>
        {dayHabits.map(({ habit, isDone }) => (
          <ChoiceRow
            key={habit.id}
            role="checkbox"
            leading={<HabitTile type={habit.type} />}
            label={habit.name}
            value={habit.archivedAt === null ? undefined : 'Archived'}
            isSelected={isDone}
            onPress={() => tickHabit({ habitId: habit.id, localDate, done: !isDone })}
          />
        ))}
      </ListGroup>
    </>
  );
}
