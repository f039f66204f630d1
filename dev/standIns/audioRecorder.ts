import type { AppState, AudioRecorder, Recording, RecordingListener } from '../../src/platform';
import { PROGRESS_INTERVAL_MS, toRecordingLevel } from '../../src/platform/audio';

const MIME_TYPE = 'audio/mp4';

function createLevelMeter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    readLevel(): number {
      analyser.getFloatTimeDomainData(samples);
      const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
      return toRecordingLevel(10 * Math.log10(power));
    },
    close: () => context.close(),
  };
}

async function startSession(appState: AppState, listener: RecordingListener) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const meter = createLevelMeter(stream);
  const recorder = new MediaRecorder(stream, { mimeType: MIME_TYPE, audioBitsPerSecond: 48_000 });
  const content = new Promise<Blob>(resolve => {
    recorder.addEventListener('dataavailable', event => resolve(event.data));
  });
  recorder.start();

  let elapsedSeconds = 0;
  let lastTickTime = performance.now();
  function updateElapsedTime(): void {
    const now = performance.now();
    if (recorder.state === 'recording') elapsedSeconds += (now - lastTickTime) / 1000;
    lastTickTime = now;
  }

  const timer = setInterval(() => {
    updateElapsedTime();
    if (recorder.state !== 'recording') return;
    listener.onProgress({ elapsedSeconds, level: meter.readLevel() });
  }, PROGRESS_INTERVAL_MS);

  const unsubscribe = appState.subscribe(status => {
    if (status !== 'background') return;
    unsubscribe();
    listener.onInterrupt();
  });

  return {
    recorder,
    async stop(): Promise<Recording> {
      updateElapsedTime();
      clearInterval(timer);
      unsubscribe();
      recorder.stop();
      const blob = new Blob([await content], { type: MIME_TYPE });
      stream.getTracks().forEach(track => track.stop());
      await meter.close();
      return { uri: URL.createObjectURL(blob), durationSeconds: elapsedSeconds };
    },
  };
}

export function createAudioRecorder(appState: AppState): AudioRecorder {
  let session: Awaited<ReturnType<typeof startSession>> | null = null;
  return {
    async start(listener) {
      if (session) throw new Error('A recording is already in progress');
      session = await startSession(appState, listener);
    },
    pause: async () => session?.recorder.pause(),
    resume: async () => session?.recorder.resume(),
    async stop() {
      if (!session) throw new Error('No recording is in progress');
      const recording = session.stop();
      session = null;
      return recording;
    },
  };
}
