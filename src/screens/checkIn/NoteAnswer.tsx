import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components/TextField';
import { useTheme } from '../../contexts/ThemeContext';
import { getPageError } from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import { useRecorderState } from '../../hooks/useVoiceRecorder';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { spacing } from '../../theme';
import { VoiceNoteField } from '../notes/VoiceNoteField';

interface Props {
  draft: CheckInDraft;
  recorder: VoiceRecorder;
  onChange: (changes: Partial<CheckInDraft>) => void;
}

export function NoteAnswer({ draft, recorder, onChange }: Props) {
  const { isLargeText } = useTheme();
  const isCollapsed = useRecorderState(recorder).status !== 'idle' && !isLargeText;
  return (
    <View style={styles.page}>
      <TextField
        label="Your note (optional)"
        placeholder="What would you like to remember?"
        multiline
        value={draft.note}
        error={getPageError(draft, 'note')}
        onChangeText={note => onChange({ note })}
        style={isCollapsed ? styles.collapsedInput : styles.input}
      />
      <VoiceNoteField
        recorder={recorder}
        audioKey={draft.recording?.audioKey ?? null}
        audioSeconds={draft.recording?.audioSeconds ?? null}
        onRemove={() => onChange({ recording: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.gap },
  // A fixed height makes long text scroll inside the field, which keeps the caret in view.
  input: { height: 132 },
  // One line leaves room for the recorder's controls on a small phone.
  collapsedInput: { height: 50, minHeight: 50 },
});
