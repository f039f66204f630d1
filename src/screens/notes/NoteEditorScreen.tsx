import { EmptyState } from '../../components/EmptyState';
import { JournalQuery } from '../../components/JournalQuery';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useOpenedNote } from '../../hooks/useOpenedNote';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../routes';
import { NoteEditor } from './NoteEditor';

/** Loads the note and any draft of it, then opens the editor. */
export function NoteEditorScreen({ navigation, route: { params } }: ScreenProps<'NoteEditor'>) {
  const today = useToday();
  const openedNoteQuery = useOpenedNote({ ...params, localDate: params?.localDate ?? today });
  if (openedNoteQuery.data) return <NoteEditor openedNote={openedNoteQuery.data} />;
  return (
    <Screen header={<StackHeader title={params?.noteId ? 'Note' : 'New note'} />}>
      <JournalQuery queries={[openedNoteQuery]} skeletonHeights={[380, 68]}>
        {() => (
          <EmptyState
            icon="note-remove-outline"
            title="This note is gone"
            message="It may have been deleted on another device."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </JournalQuery>
    </Screen>
  );
}
