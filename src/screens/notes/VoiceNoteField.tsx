import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineMessage';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { LIMITS } from '../../domain/limits';
import { useRecorderState } from '../../hooks/useVoiceRecorder';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { radii, sizes, spacing } from '../../theme';
import { RecorderNoticeView } from './RecorderNoticeView';
import { RecordingPanel } from './RecordingPanel';
import { VoiceNotePlayer } from './VoiceNotePlayer';

function RecordButton({ recorder }: { recorder: VoiceRecorder }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card
      variant="panel"
      onPress={() => {
        Keyboard.dismiss();
        void recorder.start();
      }}
      style={styles.recordButton}
    >
      <View style={styles.microphone}>
        <Icon name="microphone" size={22} color={colors.onAccent} />
      </View>
      <View style={styles.texts}>
        <Text variant="label" maxScale={1.6}>
          Record a voice note
        </Text>
        <Text variant="caption" color="textSecondary" maxScale={1.6}>
          Up to {LIMITS.recordingSeconds / 60} minutes
        </Text>
      </View>
    </Card>
  );
}

interface Props {
  recorder: VoiceRecorder;
  audioKey: string | null;
  audioSeconds: number | null;
  onRemove: () => void;
}

/** An editor's one voice note: the record button, the recording in progress, or its player. */
export function VoiceNoteField({ recorder, audioKey, audioSeconds, onRemove }: Props) {
  const styles = useStyles();
  const { status, notice } = useRecorderState(recorder);
  const [isConfirming, setIsConfirming] = useState(false);

  function askToDelete(): void {
    void recorder.setPaused(true);
    setIsConfirming(true);
  }

  async function deleteVoiceNote(): Promise<void> {
    setIsConfirming(false);
    await recorder.discard();
    onRemove();
  }

  function renderControls() {
    if (status === 'unsaved') {
      return (
        <Card>
          <InlineError message="Your recording isn’t saved yet. Your phone may be out of space: free some up, then try again." />
          <Button label="Try again" isCompact onPress={() => void recorder.finish()} />
          <Button label="Delete voice note" variant="plainDanger" onPress={askToDelete} />
        </Card>
      );
    }
    if (status !== 'idle') {
      const isPaused = status === 'paused';
      return <RecordingPanel recorder={recorder} isPaused={isPaused} onDelete={askToDelete} />;
    }
    if (audioKey === null) return <RecordButton recorder={recorder} />;
    const deleteButton = (
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel="Delete voice note"
        onPress={askToDelete}
      />
    );
    return (
      <VoiceNotePlayer audioKey={audioKey} audioSeconds={audioSeconds} trailing={deleteButton} />
    );
  }

  return (
    <View style={styles.field}>
      {notice && <RecorderNoticeView notice={notice} />}
      {renderControls()}
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this voice note?"
        message="The recording will be gone. Anything you wrote stays."
        confirmLabel="Delete recording"
        onConfirm={() => void deleteVoiceNote()}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.tight },
  recordButton: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.gap,
    borderRadius: radii.card,
  },
  microphone: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
}));
