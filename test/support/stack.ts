import { findFreePort, LOOPBACK_HOST } from '../../dev/ports';
import { type Backend, type BackendOptions, startBackend } from './backend';
import { type PreviewOptions, startPreview } from './preview';

export interface Stack {
  backend: Backend;
  previewUrl: string;
  stop(): Promise<void>;
}

/** Starts a backend and a preview that is built for it, concurrently. */
export async function startStack(
  mode: PreviewOptions['mode'],
  backendOptions: BackendOptions = {},
): Promise<Stack> {
  const [apiPort, port] = await Promise.all([findFreePort(), findFreePort()]);
  const previewUrl = `http://${LOOPBACK_HOST}:${port}`;
  const backendStart = startBackend({ ...backendOptions, apiPort, previewUrl });
  const previewStart = startPreview({ apiUrl: `http://${LOOPBACK_HOST}:${apiPort}`, port, mode });

  async function stop(): Promise<void> {
    await Promise.allSettled([backendStart, previewStart].map(async start => (await start).stop()));
  }

  try {
    const [backend] = await Promise.all([backendStart, previewStart]);
    return { backend, previewUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
