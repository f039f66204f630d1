import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { JournalQuery } from '../../components/JournalQuery';
import { ListScreen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { describeRecording, getTypedBody } from '../../domain/journalDays';
import type { Note } from '../../domain/records';
import { createExcerpt } from '../../domain/searchExcerpt';
import { useRecentNotes } from '../../hooks/useHistory';
import { EntryCard } from './EntryCard';

const PAGE_SIZE = 20;

const NoteRow = memo(function NoteRow({ note }: { note: Note }) {
  const navigation = useNavigation();
  const body = getTypedBody(note);
  return (
    <EntryCard
      date={note.localDate}
      title={note.title}
      badge={
        note.audioKey !== null && (
          <Badge
            icon="microphone"
            label={describeRecording(note)}
            background="panel"
            color="accentText"
          />
        )
      }
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
    >
      {body && createExcerpt(body, [])}
    </EntryCard>
  );
});

interface Props {
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function NoteList(screenProps: Props) {
  const navigation = useNavigation();
  const [minCount, setMinCount] = useState(PAGE_SIZE);
  const notesQuery = useRecentNotes(minCount);
  const { notes, isComplete } = notesQuery.isSuccess
    ? notesQuery.data
    : { notes: [], isComplete: true };
  const writeAction = { label: 'Write a note', onPress: () => navigation.navigate('NoteEditor') };
  return (
    <ListScreen
      {...screenProps}
      data={notes}
      keyExtractor={note => note.id}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={isComplete ? undefined : () => setMinCount(notes.length + PAGE_SIZE)}
      renderItem={({ item }) => <NoteRow note={item} />}
      ListHeaderComponent={
        notes.length > 0 ? <SectionHeader title="Your notes" action={writeAction} /> : null
      }
      ListEmptyComponent={
        <JournalQuery queries={[notesQuery]} skeletonHeights={[110, 110, 110]}>
          {() => (
            <EmptyState
              icon="note-edit-outline"
              title="Room for your own words"
              message="Write or record whatever is on your mind, and find it here later."
              action={writeAction}
            />
          )}
        </JournalQuery>
      }
    />
  );
}
