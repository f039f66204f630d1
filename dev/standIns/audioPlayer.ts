import type { AudioPlayer } from '../../src/platform';
import { PROGRESS_INTERVAL_MS } from '../../src/platform/audio';

export function createAudioPlayer(): AudioPlayer {
  let playback: { audio: HTMLAudioElement; end(): void } | null = null;

  function endPlayback(): void {
    const endedPlayback = playback;
    playback = null;
    endedPlayback?.end();
  }

  return {
    async play(uri, listener) {
      endPlayback();
      const audio = new Audio(uri);
      const timer = setInterval(() => {
        if (!audio.paused) listener.onProgress(audio.currentTime);
      }, PROGRESS_INTERVAL_MS);
      audio.addEventListener('ended', endPlayback);
      playback = {
        audio,
        end() {
          clearInterval(timer);
          audio.pause();
          listener.onEnd();
        },
      };

      try {
        await audio.play();
      } catch (error) {
        // Pausing or stopping while the source loads aborts the request; the source is not at fault.
        if (error instanceof DOMException && error.name === 'AbortError') return;
        clearInterval(timer);
        if (playback?.audio === audio) playback = null;
        throw error;
      }
    },
    pause: async () => playback?.audio.pause(),
    resume: async () => playback?.audio.play(),
    async seek(positionSeconds) {
      if (playback) playback.audio.currentTime = positionSeconds;
    },
    stop: async () => endPlayback(),
  };
}
