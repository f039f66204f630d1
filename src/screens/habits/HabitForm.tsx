import { useState } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { HabitTile } from '../../components/HabitTile';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { LeaveDialog } from '../../components/LeaveDialog';
import { ChoiceRow, ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { HABIT_TYPE_LABELS, HABIT_TYPES, habitFormSchema } from '../../domain/habits';
import type { Habit } from '../../domain/records';
import { useJournal } from '../../hooks/useJournal';
import { useServerForm } from '../../hooks/useServerForm';
import { useStepBack } from '../../hooks/useStepBack';
import { DeleteHabitDialog } from './DeleteHabitDialog';
import { HABIT_TYPE_DESCRIPTIONS } from './habitCopy';
import { useHabitActions } from './useHabitActions';

/** Edits `habit`, or creates one without it. */
export function HabitForm({ habit }: { habit?: Habit }) {
  const journal = useJournal();
  const { archiveHabit } = useHabitActions();
  const [id] = useState(() => habit?.id ?? createUuid());
  const [dialog, setDialog] = useState<'delete' | 'leave' | null>(null);
  const form = useServerForm({
    schema: habitFormSchema,
    defaultValues: { name: habit?.name ?? '', type: habit?.type ?? 'build' },
    async onSubmit(values) {
      await journal.save({ habits: [{ id, archivedAt: habit?.archivedAt ?? null, ...values }] });
      leaveEditor();
      showToast(habit ? 'Habit saved' : 'Habit added');
    },
  });
  const leaveEditor = useStepBack(form.formState.isDirty, () => setDialog('leave'));
  const selectedType = form.watch('type');

  const saveAndArchive = form.handleSubmit(async values => {
    if (await archiveHabit({ id, archivedAt: null, ...values })) leaveEditor();
  });

  return (
    <Screen
      header={<StackHeader title={habit ? 'Edit habit' : 'New habit'} />}
      footer={
        <>
          {form.formError && <InlineError message={form.formError} />}
          <Button label="Save" isBusy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <FormField
          control={form.control}
          name="name"
          label="Name"
          placeholder="e.g. Evening walk"
          autoFocus={!habit}
          returnKeyType="done"
        />
      </Card>
      <View role="radiogroup" aria-label="Type">
        <ListGroup>
          {HABIT_TYPES.map(type => (
            <ChoiceRow
              key={type}
              label={HABIT_TYPE_LABELS[type]}
              description={HABIT_TYPE_DESCRIPTIONS[type]}
              leading={<HabitTile type={type} size={40} />}
              isSelected={type === selectedType}
              onPress={() => form.setValue('type', type, { shouldDirty: true })}
            />
          ))}
        </ListGroup>
      </View>
      <InlineMessage message="A tick only means that it happened. There’s no score to keep up." />
      {habit && (
        <ListGroup>
          {habit.archivedAt === null && (
            <ListRow
              icon="archive-outline"
              label="Archive"
              description="Hides it and keeps its history"
              hasChevron={false}
              onPress={() => void saveAndArchive()}
            />
          )}
          <ListRow
            icon="trash-can-outline"
            label="Delete"
            isDestructive
            hasChevron={false}
            onPress={() => setDialog('delete')}
          />
        </ListGroup>
      )}
      <DeleteHabitDialog
        habit={habit && dialog === 'delete' ? habit : null}
        onClose={() => setDialog(null)}
        onDeleted={leaveEditor}
      />
      <LeaveDialog
        isVisible={dialog === 'leave'}
        message="Your changes to this habit will be lost."
        onLeave={leaveEditor}
        onClose={() => setDialog(null)}
      />
    </Screen>
  );
}
