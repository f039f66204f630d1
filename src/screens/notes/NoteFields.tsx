import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import type { TextInputHandle } from '../../components/TextInput';
import { useTheme } from '../../contexts/ThemeContext';
import type { NoteDraft } from '../../domain/noteDraft';

const TITLE_PLACEHOLDER = 'Title';
const MAX_TITLE_LINE_COUNT = 3;

interface Props {
  draft: NoteDraft;
  /** Keeps the title to one line's height. */
  isCompact: boolean;
  onChange: (changes: Partial<NoteDraft>) => void;
  onFocus: () => void;
}

/** The text fills the free height and scrolls inside it, which keeps the caret in view. */
export function NoteFields({ draft, isCompact, onChange, onFocus }: Props) {
  const bodyInput = useRef<TextInputHandle>(null);
  const { isLargeText } = useTheme();
  const titleVariant = isLargeText ? 'subheading' : 'heading';
  return (
    <>
      <View>
        {/* The invisible copy gives the title input its height, in whole lines. */}
        <Text
          aria-hidden
          variant={titleVariant}
          maxScale={2}
          numberOfLines={isCompact ? 1 : MAX_TITLE_LINE_COUNT}
          style={[styles.title, styles.invisible]}
        >
          {draft.title || TITLE_PLACEHOLDER}
        </Text>
        <TextInput
          accessibilityLabel="Title"
          placeholder={TITLE_PLACEHOLDER}
          variant={titleVariant}
          multiline
          returnKeyType="next"
          submitBehavior="submit"
          value={draft.title}
          onFocus={onFocus}
          onChangeText={title => onChange({ title: title.replace(/[\r\n]+/g, ' ') })}
          onSubmitEditing={() => bodyInput.current?.focus()}
          style={[styles.title, StyleSheet.absoluteFill]}
        />
      </View>
      <TextInput
        ref={bodyInput}
        accessibilityLabel="Note"
        placeholder="What would you like to remember?"
        variant="reading"
        multiline
        value={draft.body}
        onFocus={onFocus}
        onChangeText={body => onChange({ body })}
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 0, paddingTop: 9, paddingBottom: 9 },
  invisible: { opacity: 0 },
  body: { flex: 1, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
});
