import { createSound } from 'react-native-nitro-sound';

import { type AudioPlayer, type PlaybackListener, PROGRESS_INTERVAL_MS } from '../audio';
import type { AppState } from '../device';
import { SerialQueue } from '../serialQueue';

interface Playback {
  sound: ReturnType<typeof createSound>;
  listener: PlaybackListener;
}

export function createAudioPlayer(appState: AppState): AudioPlayer {
  // On iOS a stop that overtakes a loading source is ignored, and the source then plays.
  const queue = new SerialQueue();
  let currentPlayback: Playback | null = null;

  async function endPlayback(playback: Playback | null): Promise<void> {
    if (playback === null || playback !== currentPlayback) return;
    currentPlayback = null;
    playback.sound.removePlayBackListener();
    playback.sound.removePlaybackEndListener();
    playback.listener.onEnd();
    await playback.sound.stopPlayer();
  }

  async function startPlayback(uri: string, listener: PlaybackListener): Promise<void> {
    await endPlayback(currentPlayback);
    const sound = createSound();
    const playback = { sound, listener };
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
    sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition / 1000));
    sound.addPlaybackEndListener(() => void queue.run(() => endPlayback(playback)));
    await sound.startPlayer(uri);
    currentPlayback = playback;
  }

  const stop = () => queue.run(() => endPlayback(currentPlayback));

  const controlSound = (command: (sound: Playback['sound']) => Promise<string>) =>
    queue.run(async () => {
      if (currentPlayback) await command(currentPlayback.sound);
    });

  // Android would go on playing a private note with the phone locked and no controls.
  appState.subscribe(status => {
    if (status === 'background') void stop();
  });

  return {
    play: (uri, listener) => queue.run(() => startPlayback(uri, listener)),
    pause: () => controlSound(sound => sound.pausePlayer()),
    resume: () => controlSound(sound => sound.resumePlayer()),
    seek: positionSeconds => controlSound(sound => sound.seekToPlayer(positionSeconds * 1000)),
    stop,
  };
}
