import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { LIMITS } from '../../domain/limits';
import { formatDuration } from '../../domain/voiceNote';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useMeterState } from '../../hooks/useVoiceRecorder';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { spacing } from '../../theme';
import { LevelMeter } from './LevelMeter';

function RecordingProgress({ recorder, isPaused }: Omit<Props, 'onDelete'>) {
  const { elapsedSeconds, levels } = useMeterState(recorder);
  const { isShort } = useScreenSize();
  return (
    <>
      <LevelMeter levels={levels} height={isShort ? 28 : 48} />
      <View accessible role="timer" style={styles.time}>
        <Text variant="heading" style={styles.digits}>
          {formatDuration(elapsedSeconds)}
        </Text>
        <Text variant="caption" color="textSecondary" maxScale={1.6}>
          {` of ${formatDuration(LIMITS.recordingSeconds)}${isPaused ? ' · Paused' : ''}`}
        </Text>
      </View>
    </>
  );
}

interface Props {
  recorder: VoiceRecorder;
  isPaused: boolean;
  onDelete: () => void;
}

/** The meter, time and controls of a recording in progress. */
export function RecordingPanel({ recorder, isPaused, onDelete }: Props) {
  useAnnouncement(isPaused ? 'Paused' : 'Recording');
  return (
    <Card variant="panel" style={styles.panel}>
      <RecordingProgress recorder={recorder} isPaused={isPaused} />
      <View style={styles.controls}>
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel="Delete voice note"
          onPress={onDelete}
        />
        <IconButton
          variant="primary"
          icon="stop"
          size={64}
          accessibilityLabel="Stop recording"
          onPress={() => void recorder.finish()}
        />
        <IconButton
          icon={isPaused ? 'microphone' : 'pause'}
          accessibilityLabel={isPaused ? 'Resume recording' : 'Pause recording'}
          onPress={() => void recorder.setPaused(!isPaused)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.tight, paddingHorizontal: 22 },
  time: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 28 },
});
