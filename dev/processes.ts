import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const RETAINED_LINE_COUNT = 40;
const STOP_TIMEOUT_MS = 5_000;
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

export type OutputListener = (processName: string, line: string) => void;

export interface ProcessOptions {
  name: string;
  command: [executable: string, ...parameters: string[]];
  directory: string;
  environment?: NodeJS.ProcessEnv;
  onOutput?: OutputListener;
}

export interface ManagedProcess {
  name: string;
  pid: number | undefined;
  /** Resolves when the process ends, with its last lines of output. */
  exit: Promise<{ exitCode: number | null; output: string }>;
  /** Sends `signal` (default SIGTERM), then SIGKILL if the process has not ended in 5 seconds. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function startProcess(options: ProcessOptions): ManagedProcess {
  const [executable, ...parameters] = options.command;
  const child = spawn(executable, parameters, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  const lines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      if (lines.push(line) > RETAINED_LINE_COUNT) lines.shift();
      options.onOutput?.(options.name, line);
    });
  }
  child.on('error', error => lines.push(error.message));

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit: ManagedProcess['exit'] = new Promise(resolve => {
    child.once('close', exitCode => {
      process.off('exit', killChild);
      resolve({ exitCode, output: lines.join('\n') });
    });
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    const timer = setTimeout(killChild, STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(timer);
  }

  return { name: options.name, pid: child.pid, exit, stop };
}

/** Runs a process to its end, and throws with its output unless the exit code is 0. */
export async function runProcess(options: ProcessOptions): Promise<void> {
  const { exitCode, output } = await startProcess(options).exit;
  if (exitCode !== 0) throw new Error(`${options.name} exited with code ${exitCode}:\n${output}`);
}

/** Resolves once `url` answers with a 2xx status. Throws if `server` exits first. */
export async function waitForServer(server: ManagedProcess, url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url, { headers: { connection: 'close' } }).catch(() => null);
    await response?.arrayBuffer();
    if (response?.ok) return;
    const exit = await Promise.race([server.exit, sleep(POLL_INTERVAL_MS)]);
    if (exit) throw new Error(`${server.name} exited with code ${exit.exitCode}:\n${exit.output}`);
  }
  throw new Error(`${server.name} did not answer at ${url} in ${START_TIMEOUT_MS} ms.`);
}
