import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextInput } from '../../components/TextInput';
import type { TextInputHandle } from '../../components/TextInput';
import type { NoteDraft } from '../../domain/noteDraft';
import { sizes } from '../../theme';

const MAX_TITLE_HEIGHT = 124;

interface Props {
  draft: NoteDraft;
  /** Keeps the title to one line's height. */
  isCompact: boolean;
  onChange: (changes: Partial<NoteDraft>) => void;
}

/** The text fills the free height and scrolls inside it, which keeps the caret in view. */
export function NoteFields({ draft, isCompact, onChange }: Props) {
  const bodyInput = useRef<TextInputHandle>(null);
  const [titleContentHeight, setTitleContentHeight] = useState(sizes.touchTarget);
  const maxHeight = isCompact ? sizes.touchTarget : MAX_TITLE_HEIGHT;
  const minHeight = Math.min(maxHeight, Math.max(sizes.touchTarget, titleContentHeight));
  return (
    <>
      <TextInput
        accessibilityLabel="Title"
        placeholder="Title (optional)"
        variant="heading"
        multiline
        returnKeyType="next"
        submitBehavior="submit"
        value={draft.title}
        onChangeText={title => onChange({ title: title.replace(/[\r\n]+/g, ' ') })}
        onContentSizeChange={event => setTitleContentHeight(event.nativeEvent.contentSize.height)}
        onSubmitEditing={() => bodyInput.current?.focus()}
        style={[styles.title, { minHeight, maxHeight }]}
      />
      <TextInput
        ref={bodyInput}
        accessibilityLabel="Note"
        placeholder="What would you like to remember?"
        variant="reading"
        multiline
        value={draft.body}
        onChangeText={body => onChange({ body })}
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 0, paddingTop: 9, paddingBottom: 9 },
  body: { flex: 1, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
});
