import { BYTECODE_CACHE_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from '../paths';
import { LOOPBACK_HOST } from '../ports';
import {
  type ManagedProcess,
  type OutputListener,
  type ProcessOptions,
  runProcess,
  startProcess,
} from '../processes';
import { createDatabaseIfMissing } from './database';

const DEVELOPMENT_SECRET_KEY = 'development-only-secret-key-0123456789abcdef';
const CELERY_COMMAND = 'celery --quiet --app evenday.worker';

export interface BackendSettings {
  databaseUrl: string;
  apiPort: number;
  /** The address that the API binds. Defaults to loopback. */
  apiHost?: string;
  publicUrl: string;
  smtpPort: number;
  audioDirectory: string;
  /** May call the API, and opens from a reset link in place of the phone app. */
  previewUrl?: string;
  /** Variables that override the development values. */
  environment?: NodeJS.ProcessEnv;
  onOutput?: OutputListener;
}

function listOrigins(previewUrl: string): string[] {
  return ['localhost', LOOPBACK_HOST].map(host => `http://${host}:${new URL(previewUrl).port}`);
}

function describeModule(settings: BackendSettings, name: string, command: string): ProcessOptions {
  return {
    name,
    command: [PYTHON_PATH, '-u', '-m', ...command.split(' ')],
    directory: SERVER_DIRECTORY,
    environment: {
      DATABASE_URL: settings.databaseUrl,
      SECRET_KEY: DEVELOPMENT_SECRET_KEY,
      PUBLIC_URL: settings.publicUrl,
      AUDIO_DIRECTORY: settings.audioDirectory,
      CORS_ORIGINS: settings.previewUrl && listOrigins(settings.previewUrl).join(','),
      APP_LINK_BASE: settings.previewUrl && `${settings.previewUrl}/`,
      // An empty value selects the database as the broker.
      CELERY_BROKER_URL: '',
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(settings.smtpPort),
      SMTP_SECURITY: 'none',
      SMTP_USERNAME: '',
      SMTP_PASSWORD: '',
      // Development containers often run as root, which Celery reports at length.
      PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
      // Without cached bytecode, each process spends most of its start-up compiling packages.
      PYTHONDONTWRITEBYTECODE: '',
      PYTHONPYCACHEPREFIX: BYTECODE_CACHE_DIRECTORY,
      ...settings.environment,
    },
  };
}

/** Starts `python -m COMMAND` in the server directory. */
export function startModule(
  settings: BackendSettings,
  name: string,
  command: string,
): ManagedProcess {
  return startProcess({ ...describeModule(settings, name, command), onOutput: settings.onOutput });
}

/** Creates the database if it is missing, and applies the migrations. */
export async function migrateDatabase(settings: BackendSettings): Promise<void> {
  await createDatabaseIfMissing(settings.databaseUrl);
  await runProcess(describeModule(settings, 'migrations', 'alembic upgrade head'));
}

export function seedContent(settings: BackendSettings): Promise<void> {
  return runProcess(describeModule(settings, 'content seed', 'evenday.content.seed'));
}

export function startApi(settings: BackendSettings): ManagedProcess {
  const { apiHost = LOOPBACK_HOST, apiPort } = settings;
  return startModule(
    settings,
    'api',
    `uvicorn evenday.main:app --host ${apiHost} --port ${apiPort} --log-level warning`,
  );
}

export function startWorker(settings: BackendSettings): ManagedProcess {
  return startModule(settings, 'worker', `${CELERY_COMMAND} worker --pool solo --loglevel warning`);
}

export function startBeat(settings: BackendSettings): ManagedProcess {
  return startModule(settings, 'beat', `${CELERY_COMMAND} beat --loglevel warning`);
}
