import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import type { VoiceNote } from '../domain/voiceNote';
import { VoiceRecorder } from '../services/recording/voiceRecorder';
import type { MeterState, RecorderState } from '../services/recording/voiceRecorder';
import { useUser } from './useAuth';

export { LEVEL_HISTORY_LENGTH } from '../services/recording/voiceRecorder';
export type { RecorderNotice, VoiceRecorder } from '../services/recording/voiceRecorder';

/**
 * Returns the screen's recorder, which finishes when the screen loses focus or unmounts. The
 * `onChange` of the first render is kept, and can be called after the screen has unmounted.
 */
export function useVoiceRecorder(
  onChange: (voiceNote: VoiceNote | null) => void,
  isRecordingLost: boolean,
): VoiceRecorder {
  const platform = usePlatform();
  const user = useUser();
  const [recorder] = useState(
    () => new VoiceRecorder(platform, user.id, onChange, isRecordingLost ? 'lost' : null),
  );

  useFocusEffect(useCallback(() => () => void recorder.finish(), [recorder]));
  useEffect(
    () =>
      platform.appState.subscribe(status => {
        if (status === 'active') void recorder.refreshPermission();
      }),
    [platform, recorder],
  );
  return recorder;
}

export function useRecorderState({ state }: VoiceRecorder): RecorderState {
  return useSyncExternalStore(state.subscribe, state.get);
}

/** Changes about ten times a second while recording. */
export function useMeterState({ meter }: VoiceRecorder): MeterState {
  return useSyncExternalStore(meter.subscribe, meter.get);
}
