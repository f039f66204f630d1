import { HabitTile } from '../../components/HabitTile';
import { InlineMessage } from '../../components/InlineMessage';
import { JournalQuery } from '../../components/JournalQuery';
import { ChoiceRow, ListGroup } from '../../components/List';
import { usePlatform } from '../../contexts/PlatformContext';
import type { CheckInDraft } from '../../domain/checkInDraft';
import type { LocalDate } from '../../domain/localDate';
import type { Habit } from '../../domain/records';
import { useHabitLogs } from '../../hooks/useRecords';

interface Props {
  habits: Habit[];
  localDate: LocalDate;
  habitTicks: CheckInDraft['habitTicks'];
  onChange: (habitTicks: CheckInDraft['habitTicks']) => void;
}

export function HabitAnswers({ habits, localDate, habitTicks, onChange }: Props) {
  const { haptics } = usePlatform();
  const logsQuery = useHabitLogs({ from: localDate, to: localDate });
  if (habits.length === 0) return <InlineMessage message="You have no habits to tick right now." />;
  return (
    <JournalQuery queries={[logsQuery]} skeletonHeights={[160]}>
      {logs => (
        <ListGroup>
          {habits.map(({ id, name, type }) => {
            const isDone = habitTicks[id] ?? logs.some(log => log.habitId === id && log.done);
            return (
              <ChoiceRow
                key={id}
                role="checkbox"
                label={name}
                leading={<HabitTile type={type} size={36} />}
                isSelected={isDone}
                onPress={() => {
                  haptics.tap();
                  onChange({ ...habitTicks, [id]: !isDone });
                }}
              />
            );
          })}
        </ListGroup>
      )}
    </JournalQuery>
  );
}
