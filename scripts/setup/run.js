import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '../..');

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const HEARTBEAT_SECONDS = 15;

/** Runs a command line from the repository's root, and ends this process if it fails. */
export async function run(commandLine, env = {}) {
  const child = spawn(commandLine, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [code] = await once(child, 'exit');
  if (code === 0) return;
  console.error(`\nFailed: ${commandLine}`);
  process.exit(code ?? 1);
}

/** Announces slow work, and keeps saying that it is still going. */
export async function withProgress(label, work) {
  console.log(`\n${label}…`);
  let seconds = 0;
  const heartbeat = setInterval(
    () => console.log(`${label}… ${(seconds += HEARTBEAT_SECONDS)} s`),
    HEARTBEAT_SECONDS * 1000,
  );
  try {
    await work();
  } finally {
    clearInterval(heartbeat);
  }
}
