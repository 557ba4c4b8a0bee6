import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { scratchFolder } from './folders.js';
import paths from './paths.cjs';
import { createDatabase } from './postgres.js';

/** Runs `roof-leak` with only the settings in `env`, and gives `{ code, stdout, stderr }`. */
export const tryCommand = (env, ...operands) =>
  new Promise((resolve) => {
    const options = { env: { PATH: process.env.PATH, PORT: 0, ...env }, timeout: 100_000 };
    execFile(process.execPath, [paths.cli, ...operands], options, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

/** The same for a command that must succeed. Gives what it printed. */
export async function runCommand(env, ...operands) {
  const { code, stdout, stderr } = await tryCommand(env, ...operands);
  assert.equal(code, 0, stderr);
  return stdout.trim();
}

/** The same for a command that must fail. Gives its complaint. */
export async function failureOf(env, ...operands) {
  const { code, stdout, stderr } = await tryCommand(env, ...operands);
  assert.equal(code, 1, stdout + stderr);
  return stderr.trim();
}

/** The settings that name a test server's data. */
export const storageOf = (server) => ({ DATA_DIR: server.dataDir, DATABASE_URL: server.databaseUrl });

/** The settings for an empty folder and, given a PostgreSQL cluster, an empty database. */
export async function emptyStorage(t, clusterUrl = process.env.TEST_DATABASE_URL) {
  const database = clusterUrl ? await createDatabase(clusterUrl) : undefined;
  t.after(() => database?.drop());
  return { DATA_DIR: await scratchFolder(t), DATABASE_URL: database?.url };
}
