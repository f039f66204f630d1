import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatDuration } from '../../domain/voiceNote';
import { applyOpacity, radii, sizes } from '../../theme';

const THUMB_SIZE = 14;
const SEEK_STEP_SECONDS = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  positionSeconds: number;
  durationSeconds: number;
  isDisabled: boolean;
  onSeek: (positionSeconds: number) => void;
}

/** Seeks on release, so that a scroll which starts on the bar changes nothing. */
export function SeekBar({ positionSeconds, durationSeconds, isDisabled, onSeek }: Props) {
  const styles = useStyles();
  const geometry = useRef({ pageX: 0, width: 1 });
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);

  const clampSeconds = (seconds: number) => Math.min(durationSeconds, Math.max(0, seconds));
  const shownSeconds = clampSeconds(dragSeconds ?? positionSeconds);
  const percentage = `${(shownSeconds / Math.max(1, durationSeconds)) * 100}%` as const;

  function getTouchSeconds({ nativeEvent }: GestureResponderEvent): number {
    const { pageX, width } = geometry.current;
    return clampSeconds(((nativeEvent.pageX - pageX) / width) * durationSeconds);
  }

  return (
    <View
      accessible
      // `role="slider"` does not give iOS the adjustable trait.
      accessibilityRole="adjustable"
      aria-label="Playback position"
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={durationSeconds}
      aria-valuenow={Math.floor(shownSeconds)}
      aria-valuetext={`${formatDuration(shownSeconds)} of ${formatDuration(durationSeconds)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const direction = actionName === 'increment' ? 1 : -1;
        if (!isDisabled) onSeek(clampSeconds(positionSeconds + direction * SEEK_STEP_SECONDS));
      }}
      onLayout={event => {
        geometry.current.width = event.nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={event => {
        // On Android, `locationX` is reliable only while the touch is inside the view.
        geometry.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setDragSeconds(getTouchSeconds(event));
      }}
      onResponderMove={event => setDragSeconds(getTouchSeconds(event))}
      onResponderRelease={event => {
        onSeek(getTouchSeconds(event));
        setDragSeconds(null);
      }}
      onResponderTerminate={() => setDragSeconds(null)}
      style={styles.touchArea}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: percentage }]} />
        {!isDisabled && <View style={[styles.thumb, { left: percentage }]} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accent, 0.25),
    pointerEvents: 'none',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
