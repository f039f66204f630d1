import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InlineMessage } from '../../components/InlineMessage';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import { getTypedBody } from '../../domain/journalDays';
import type { LocalDate } from '../../domain/localDate';
import type { Note } from '../../domain/records';
import { VOICE_NOTE_BODY } from '../../domain/voiceNote';
import { sizes, spacing } from '../../theme';
import { VoiceNotePlayer } from '../notes/VoiceNotePlayer';

const MAX_BODY_LINE_COUNT = 10;

function NoteCard({ note }: { note: Note }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const body = getTypedBody(note);
  const title = note.title ?? (body === null ? VOICE_NOTE_BODY : null);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens the note to read, edit or delete it"
        onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
        style={styles.link}
      >
        <View style={styles.texts}>
          {title ? <Text variant="subheading">{title}</Text> : null}
          {body ? (
            <Text color={title ? 'textSecondary' : 'text'} numberOfLines={MAX_BODY_LINE_COUNT}>
              {body}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-right" size={22} color={colors.textTertiary} />
      </Touchable>
      {note.audioKey !== null && (
        <VoiceNotePlayer audioKey={note.audioKey} audioSeconds={note.audioSeconds} />
      )}
    </Card>
  );
}

interface Props {
  localDate: LocalDate;
  notes: Note[];
  canAddNote: boolean;
}

export function DayNotes({ localDate, notes, canAddNote }: Props) {
  const navigation = useNavigation();
  const addAction = {
    label: 'Add note',
    onPress: () => navigation.navigate('NoteEditor', { localDate }),
  };
  return (
    <>
      <SectionHeader title="Notes" action={canAddNote ? addAction : undefined} />
      {notes.length === 0 && (
        <Card>
          <InlineMessage icon="note-text-outline" message="No notes from this day." />
        </Card>
      )}
      {notes.map(note => (
        <NoteCard key={note.id} note={note} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: 10 },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
  },
  texts: { flex: 1, gap: 2 },
});
