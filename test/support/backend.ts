import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getConfiguredDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/backend/database';
import {
  type BackendSettings,
  migrateDatabase,
  seedContent,
  startApi,
  startWorker,
} from '../../dev/backend/services';
import { startSmtpSink } from '../../dev/backend/smtpSink';
import { findFreePort, LOOPBACK_HOST } from '../../dev/ports';
import { type ManagedProcess, waitForServer } from '../../dev/processes';
import { checkServerPackages } from '../../dev/runner/prerequisites';
import { storeMail } from './mailbox';

export interface BackendOptions {
  /** Defaults to a free port. */
  apiPort?: number;
  previewUrl?: string;
  /** False leaves out the Celery worker. Beat never runs: its tasks have server tests. */
  hasCelery?: boolean;
  /** Server settings that override the development values. */
  environment?: NodeJS.ProcessEnv;
}

export interface BackendLocations {
  apiUrl: string;
  databaseUrl: string;
  audioDirectory: string;
  mailDirectory: string;
}

export interface Backend extends BackendLocations {
  /** For starting further processes on the same database. */
  settings: BackendSettings;
  readonly apiPid: number | undefined;
  /** Kills the API with SIGKILL, and starts it again on the same port. */
  restartApi(): Promise<void>;
  /** Stops the processes, drops the database and deletes the files. */
  stop(): Promise<void>;
}

/** Starts the real server on a new database and free ports. Several can run at once. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  checkServerPackages();
  const databaseName = `evenday_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getConfiguredDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);

  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'evenday-backend-'));
  const audioDirectory = path.join(dataDirectory, 'audio');
  const mailDirectory = path.join(dataDirectory, 'mail');
  const smtpSink = await startSmtpSink(mail => storeMail(mailDirectory, mail));
  const apiPort = options.apiPort ?? (await findFreePort());
  const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  const settings: BackendSettings = {
    databaseUrl,
    apiPort,
    publicUrl: apiUrl,
    smtpPort: smtpSink.port,
    audioDirectory,
    previewUrl: options.previewUrl,
    environment: options.environment,
    onOutput: (processName, line) => console.error(`[${processName}] ${line}`),
  };

  // The API touches no table before its first request, so it loads while the migrations run.
  let api = startApi(settings);
  const processes: ManagedProcess[] = [api];

  async function restartApi(): Promise<void> {
    await api.stop('SIGKILL');
    api = startApi(settings);
    processes.push(api);
    await waitForServer(api, `${apiUrl}/health`);
  }

  async function stop(): Promise<void> {
    // Everything that the processes write is deleted next, so they need no graceful shutdown.
    await Promise.all(processes.map(child => child.stop('SIGKILL')));
    await smtpSink.stop();
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true });
  }

  try {
    await migrateDatabase(settings);
    if (options.hasCelery ?? true) processes.push(startWorker(settings));
    await seedContent(settings);
    await waitForServer(api, `${apiUrl}/health`);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    apiUrl,
    databaseUrl,
    audioDirectory,
    mailDirectory,
    settings,
    get apiPid() {
      return api.pid;
    },
    restartApi,
    stop,
  };
}
