import path from 'node:path';

import { getConfiguredDatabaseUrl, queryDatabase } from '../backend/database';
import {
  type BackendSettings,
  migrateDatabase,
  seedContent,
  startApi,
  startBeat,
  startWorker,
} from '../backend/services';
import { startSmtpSink } from '../backend/smtpSink';
import { seedDemoAccounts } from '../demo/demoAccounts';
import { PROJECT_DIRECTORY, VITE_CONFIG_PATH, VITE_PATH } from '../paths';
import { LOOPBACK_HOST } from '../ports';
import { type ManagedProcess, startProcess, waitForServer } from '../processes';
import { getNetworkSettings } from './network';
import { printLine, printMail, printSummary } from './output';
import { checkServerPackages, getFreePort } from './prerequisites';

const REACT_NATIVE_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');

const processes: ManagedProcess[] = [];
let isReady = false;
let isStopping = false;

async function stopEverything(error?: Error): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (error) console.error(error.message);
  await Promise.all(processes.map(child => child.stop()));
  process.exit(error ? 1 : 0);
}

function superviseProcess(child: ManagedProcess): ManagedProcess {
  processes.push(child);
  void child.exit.then(({ exitCode, output }) =>
    stopEverything(new Error(`${child.name} exited with code ${exitCode}:\n${output}`)),
  );
  return child;
}

function startPreview(port: number, apiUrl: string): ManagedProcess {
  const options = `--host ${LOOPBACK_HOST} --port ${port} --strictPort --logLevel warn`.split(' ');
  return startProcess({
    name: 'preview',
    command: [process.execPath, VITE_PATH, '--config', VITE_CONFIG_PATH, ...options],
    directory: PROJECT_DIRECTORY,
    // The warning is about a config loader that this project does not use.
    environment: { API_URL: apiUrl, VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
    onOutput: printLine,
  });
}

function startMetro(host: string, port: number): ManagedProcess {
  const options = `--host ${host} --port ${port} --no-interactive`.split(' ');
  return startProcess({
    name: 'metro',
    command: [process.execPath, REACT_NATIVE_CLI_PATH, 'start', ...options],
    directory: PROJECT_DIRECTORY,
    // Metro's start-up output is a banner; it is shown only if Metro exits.
    onOutput: (name, line) => isReady && printLine(name, line),
  });
}

async function startEverything(): Promise<void> {
  checkServerPackages();
  const { bindHost, publicHost, serverEnvironment } = getNetworkSettings(process.env.LAN_HOST);
  const apiPort = await getFreePort('API_PORT', 8000);
  const previewPort = await getFreePort('PREVIEW_PORT', 5173);
  const metroPort = await getFreePort('RCT_METRO_PORT', 8081);
  const apiUrl = `http://localhost:${apiPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const metroUrl = `http://localhost:${metroPort}`;

  const smtpSink = await startSmtpSink(printMail);
  const settings: BackendSettings = {
    databaseUrl: getConfiguredDatabaseUrl(),
    apiHost: bindHost,
    apiPort,
    publicUrl: `http://${publicHost}:${apiPort}`,
    smtpPort: smtpSink.port,
    audioDirectory: path.join(PROJECT_DIRECTORY, '.dev-data/audio'),
    previewUrl,
    environment: serverEnvironment,
    onOutput: printLine,
  };
  await migrateDatabase(settings);
  console.log('Starting the servers and seeding the demo accounts…');

  const api = superviseProcess(startApi(settings));
  const preview = superviseProcess(startPreview(previewPort, apiUrl));
  superviseProcess(startWorker(settings));
  superviseProcess(startBeat(settings));
  // The preview does not need Metro, so Metro's exit stops nothing else.
  const metro = startMetro(bindHost, metroPort);
  processes.push(metro);

  await Promise.all([seedContent(settings), waitForServer(api, `${apiUrl}/health`)]);
  const users = await queryDatabase(settings.databaseUrl, 'SELECT email FROM users');
  await seedDemoAccounts(
    apiUrl,
    users.map(user => user.email),
  );
  await waitForServer(preview, previewUrl);
  const metroAddress = await waitForServer(metro, `${metroUrl}/status`).then(
    () => metroUrl,
    String,
  );

  isReady = true;
  printSummary({
    Preview: previewUrl,
    API: settings.publicUrl,
    Metro: metroAddress,
    'SMTP sink': `localhost:${smtpSink.port} (each mail's link is printed here)`,
  });
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopEverything());
startEverything().catch(stopEverything);
