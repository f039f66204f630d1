import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, VITE_CONFIG_PATH, VITE_PATH } from '../../dev/paths';
import { LOOPBACK_HOST } from '../../dev/ports';
import { type ProcessOptions, runProcess, startProcess, waitForServer } from '../../dev/processes';

export interface PreviewOptions {
  apiUrl: string;
  port: number;
  /** A development build reports React's warnings; benchmarks need a production build. */
  mode: 'development' | 'production';
}

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview into a temporary directory and serves it on `port`. */
export async function startPreview({ apiUrl, port, mode }: PreviewOptions): Promise<Preview> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'evenday-preview-'));
  const url = `http://${LOOPBACK_HOST}:${port}`;

  function describeVite(command: string): ProcessOptions {
    const options = ['--config', VITE_CONFIG_PATH, '--mode', mode, '--outDir', outputDirectory];
    return {
      name: `vite ${command}`,
      command: [process.execPath, VITE_PATH, ...command.split(' '), ...options],
      directory: PROJECT_DIRECTORY,
      environment: { API_URL: apiUrl, NODE_ENV: mode },
    };
  }

  const server = startProcess(
    describeVite(`preview --host ${LOOPBACK_HOST} --port ${port} --strictPort`),
  );

  async function stop(): Promise<void> {
    await server.stop();
    await rm(outputDirectory, { recursive: true });
  }

  try {
    await runProcess(describeVite('build --logLevel error'));
    await waitForServer(server, url);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
