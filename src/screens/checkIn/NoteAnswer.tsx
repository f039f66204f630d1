import { StyleSheet } from 'react-native';

import { TextField } from '../../components/TextField';
import { getPageError } from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';

interface Props {
  draft: CheckInDraft;
  onChange: (changes: Partial<CheckInDraft>) => void;
}

export function NoteAnswer({ draft, onChange }: Props) {
  return (
    <TextField
      label="Your note (optional)"
      placeholder="What would you like to remember?"
      multiline
      value={draft.note}
      error={getPageError(draft, 'note')}
      onChangeText={note => onChange({ note })}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // A fixed height makes long text scroll inside the field, which keeps the caret in view.
  input: { height: 150 },
});
