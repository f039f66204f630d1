import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InlineError, InlineMessage } from '../../components/InlineMessage';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { formatDuration } from '../../domain/voiceNote';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlayback } from '../../hooks/usePlayback';
import { useRecordingSource } from '../../hooks/useRecordingSource';
import type { RecordingSource } from '../../hooks/useRecordingSource';
import { radii, sizes, spacing } from '../../theme';
import { SeekBar } from './SeekBar';

function SourceStatus({ source, hasFailed }: { source: RecordingSource; hasFailed: boolean }) {
  const isOnline = useIsOnline();
  const isUnavailable = source.status === 'unavailable';
  const isUploading = source.status === 'uploading';
  if (!isOnline && !source.isQueued && (isUnavailable || isUploading || hasFailed)) {
    return (
      <InlineMessage icon="cloud-off-outline" message="You’re offline. Connect to listen to it." />
    );
  }
  if (isUploading) {
    return (
      <InlineMessage
        icon="cloud-upload-outline"
        message="Still uploading. It will play here once the phone that recorded it has backed it up."
      />
    );
  }
  if (source.status === 'purged') {
    return (
      <InlineMessage
        icon="microphone-off"
        message="This recording was deleted earlier. It comes back only if another of your phones still has it."
      />
    );
  }
  if (isUnavailable) {
    return (
      <>
        <InlineError message="This voice note didn’t load." />
        <Button label="Try again" variant="secondary" isCompact onPress={source.retry} />
      </>
    );
  }
  if (hasFailed) return <InlineError message="This voice note didn’t play. Please try again." />;
  if (!source.isQueued) return null;
  return <InlineMessage icon="cellphone-check" message="Saved on this phone. Not backed up yet." />;
}

interface Props {
  audioKey: string;
  audioSeconds: number | null;
  /** A control at the end of the player's row. */
  trailing?: ReactNode;
}

function Player({ audioKey, audioSeconds, trailing }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const source = useRecordingSource(audioKey);
  const { status, positionSeconds, play, pause, seek } = usePlayback();
  const durationSeconds = audioSeconds ?? 0;
  const isPlaying = status === 'playing';
  const hasStarted = isPlaying || positionSeconds > 0;

  function togglePlayback(): void {
    if (isPlaying) return pause();
    // The signed link can be the cause of a failure, so a new one is fetched for the next attempt.
    if (status === 'failed') source.retry();
    if (source.uri !== null) play(source.uri);
  }

  return (
    <View role="group" aria-label="Voice note" style={styles.panel}>
      <View style={styles.row}>
        {status === 'loading' || source.status === 'loading' ? (
          <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.spinner} />
        ) : (
          <IconButton
            variant="primary"
            icon={isPlaying ? 'pause' : 'play'}
            accessibilityLabel={isPlaying ? 'Pause voice note' : 'Play voice note'}
            isDisabled={source.uri === null}
            onPress={togglePlayback}
          />
        )}
        <SeekBar
          positionSeconds={positionSeconds}
          durationSeconds={durationSeconds}
          isDisabled={source.uri === null || audioSeconds === null}
          onSeek={seek}
        />
        <Text variant="captionStrong" color="textSecondary" maxScale={1.4} style={styles.time}>
          {formatDuration(hasStarted ? positionSeconds : durationSeconds)}
        </Text>
        {trailing}
      </View>
      <SourceStatus source={source} hasFailed={status === 'failed'} />
    </View>
  );
}

/** Plays a recording from this device or the server, on a tinted panel. */
export function VoiceNotePlayer(props: Props) {
  return <Player key={props.audioKey} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.tight,
    padding: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.panel,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  time: { fontVariant: ['tabular-nums'] },
}));
