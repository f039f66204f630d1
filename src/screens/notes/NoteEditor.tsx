import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineMessage';
import { LeaveDialog } from '../../components/LeaveDialog';
import { ScreenFrame } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { getYear } from '../../domain/calendar';
import { NO_RECORDING } from '../../domain/noteDraft';
import { useFormatter } from '../../hooks/useFormatter';
import type { OpenedNote } from '../../hooks/useOpenedNote';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { NoteFields } from './NoteFields';
import { NoteStatusBar } from './NoteStatusBar';
import { useNoteEditor } from './useNoteEditor';
import { VoiceNoteField } from './VoiceNoteField';

/** Below this free height, as with the keyboard open, the voice note shows only on request. */
const COMPACT_HEIGHT = 420;

const DELETE_NOTE_COPY = {
  title: 'Delete this note?',
  message: 'It will be gone from all your devices. This can’t be undone.',
  confirmLabel: 'Delete note',
};

const DISCARD_DRAFT_COPY = {
  title: 'Discard this draft?',
  message: 'Anything you wrote or recorded in it will be gone.',
  confirmLabel: 'Discard draft',
};

export function NoteEditor({ openedNote }: { openedNote: OpenedNote }) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const [isCompact, setIsCompact] = useState(false);
  const [isVoiceNoteRequested, setIsVoiceNoteRequested] = useState(false);
  const [dialog, setDialog] = useState<'delete' | 'leave' | null>(null);
  const editor = useNoteEditor(openedNote, () => setDialog('leave'));
  const { draft, editDraft, isSavedNote } = editor;
  const deleteCopy = isSavedNote ? DELETE_NOTE_COPY : DISCARD_DRAFT_COPY;
  const isThisYear = getYear(draft.localDate) === getYear(today);
  const paddingBottom = isCompact ? spacing.tight : Math.max(insets.bottom, spacing.gap);
  const isVoiceNoteHidden =
    isCompact && !isVoiceNoteRequested && editor.recorderStatus !== 'unsaved';
  const saveButton = <Button label="Save" isCompact maxTextScale={1.2} onPress={editor.saveNote} />;

  function showVoiceNote(): void {
    Keyboard.dismiss();
    setIsVoiceNoteRequested(true);
  }

  return (
    <ScreenFrame
      header={<StackHeader title={isSavedNote ? 'Note' : 'New note'} actions={saveButton} />}
    >
      <View
        onLayout={event => setIsCompact(event.nativeEvent.layout.height < COMPACT_HEIGHT)}
        style={[styles.content, { paddingBottom }]}
      >
        <Card style={[styles.page, isCompact && styles.compactPage]}>
          {!isCompact && (
            <Text variant="caption" color="textSecondary" maxScale={1.6}>
              {formatDate(draft.localDate, isThisYear ? 'long' : 'full')}
            </Text>
          )}
          <NoteFields
            draft={draft}
            isCompact={isCompact}
            onChange={editDraft}
            onFocus={() => setIsVoiceNoteRequested(false)}
          />
          {editor.error && (
            <View style={styles.error}>
              <InlineError message={editor.error} />
            </View>
          )}
          <NoteStatusBar body={draft.body} autosaveStatus={editor.autosaveStatus}>
            {isVoiceNoteHidden && (
              <IconButton
                variant={editor.recorderStatus === 'idle' ? 'plain' : 'primary'}
                icon="microphone"
                accessibilityLabel="Show voice note controls"
                onPress={showVoiceNote}
              />
            )}
            {editor.canDelete && (
              <Button
                variant="plain"
                label={deleteCopy.confirmLabel}
                maxTextScale={1.3}
                onPress={() => setDialog('delete')}
              />
            )}
          </NoteStatusBar>
        </Card>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.voiceNote, isVoiceNoteHidden && styles.hidden]}
        >
          <VoiceNoteField
            recorder={editor.recorder}
            audioKey={draft.audioKey}
            audioSeconds={draft.audioSeconds}
            onRemove={() => editDraft(NO_RECORDING)}
          />
        </ScrollView>
      </View>
      <ConfirmDialog
        {...deleteCopy}
        isVisible={dialog === 'delete'}
        onConfirm={() => {
          setDialog(null);
          editor.deleteNote();
        }}
        onCancel={() => setDialog(null)}
      />
      <LeaveDialog
        isVisible={dialog === 'leave'}
        onLeave={editor.leaveEditor}
        onClose={() => setDialog(null)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.screen, paddingTop: 4 },
  page: { flex: 1, gap: 0, paddingBottom: 0 },
  error: { paddingVertical: spacing.tight },
  compactPage: { paddingTop: 4 },
  voiceNote: { flexGrow: 0, maxHeight: '55%' },
  hidden: { display: 'none' },
});
