import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { usePlatform } from '../contexts/PlatformContext';

export interface Playback {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'failed';
  positionSeconds: number;
  /** Resumes, or opens `uri` at `positionSeconds`. */
  play(uri: string): void;
  pause(): void;
  seek(positionSeconds: number): void;
}

/**
 * Drives the device's one audio player. Playback ends when another component starts its own, and
 * when this component unmounts or its screen loses focus.
 */
export function usePlayback(): Playback {
  const { audioPlayer } = usePlatform();
  const [status, setStatus] = useState<Playback['status']>('idle');
  const [positionSeconds, setPositionSeconds] = useState(0);
  const ownsPlayer = useRef(false);

  const releasePlayer = useCallback(() => {
    if (!ownsPlayer.current) return;
    ownsPlayer.current = false;
    void audioPlayer.stop();
  }, [audioPlayer]);
  useFocusEffect(useCallback(() => releasePlayer, [releasePlayer]));

  function handleFailure(): void {
    releasePlayer();
    setStatus('failed');
  }

  async function openSource(uri: string): Promise<void> {
    ownsPlayer.current = true;
    setStatus('loading');
    await audioPlayer.play(uri, {
      onProgress: setPositionSeconds,
      onEnd() {
        ownsPlayer.current = false;
        setStatus(current => (current === 'failed' ? current : 'idle'));
        setPositionSeconds(0);
      },
    });
    if (!ownsPlayer.current) return;
    if (positionSeconds > 0) await audioPlayer.seek(positionSeconds);
    setStatus(current => (current === 'loading' ? 'playing' : current));
  }

  return {
    status,
    positionSeconds,
    play(uri) {
      if (ownsPlayer.current) setStatus('playing');
      (ownsPlayer.current ? audioPlayer.resume() : openSource(uri)).catch(handleFailure);
    },
    pause() {
      setStatus('paused');
      audioPlayer.pause().catch(handleFailure);
    },
    seek(targetSeconds) {
      setPositionSeconds(targetSeconds);
      if (ownsPlayer.current) audioPlayer.seek(targetSeconds).catch(handleFailure);
    },
  };
}
