import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { BACKEND_DIRECTORY } from './buildRelay';
import { waitUntil } from './waitUntil';

export const RELAY_ENTRY = path.join(BACKEND_DIRECTORY, 'dist/main.js');

export function hasExited(child: ChildProcess) {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves to the exit code. */
export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM') {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, 'close');
  }
  return child.exitCode;
}

export type RelayProcess = Awaited<ReturnType<typeof spawnRelay>>;

/** Starts the built relay on loopback, by default on a free port. */
export async function spawnRelay(settings: Record<string, string>) {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...settings };
  const child = spawn(process.execPath, [RELAY_ENTRY], { env });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  const findPort = () => /"port":(\d+)/.exec(output)?.[1];
  await waitUntil(() => findPort() ?? hasExited(child), 30_000).catch(() => child.kill('SIGKILL'));
  const port = findPort();
  if (!port) throw new Error(`The relay did not start: ${output}`);
  return { child, port, url: `http://127.0.0.1:${port}`, getOutput: () => output };
}
