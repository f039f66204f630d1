import { ConfirmDialog } from '../../components/Dialog';
import type { Habit } from '../../domain/records';
import { useHabitActions } from './useHabitActions';

interface Props {
  /** Null hides the dialog. */
  habit: Habit | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteHabitDialog({ habit, onClose, onDeleted }: Props) {
  const { deleteHabit } = useHabitActions();
  if (!habit) return null;
  return (
    <ConfirmDialog
      isVisible
      title="Delete this habit?"
      message={`“${habit.name}” and every day you ticked it will be gone from all your devices. This can’t be undone.`}
      confirmLabel="Delete habit"
      onConfirm={async () => {
        onClose();
        if (await deleteHabit(habit)) onDeleted?.();
      }}
      onCancel={onClose}
    />
  );
}
