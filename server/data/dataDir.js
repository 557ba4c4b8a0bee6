import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makePrivateFolder, SECRET_FILE } from './files.js';
import { sqliteFileIn } from './store.js';

/** Marks a folder that a backup or a restore is still filling. */
export const UNFINISHED_FILE = 'unfinished';

export async function prepareDataDir({ dataDir, databaseUrl }) {
  if (existsSync(join(dataDir, UNFINISHED_FILE)))
    throw new Error('a restore into it did not finish. Restore again, into a new folder.');
  await makePrivateFolder(dataDir);
  // SQLite would make its file readable by all, and the operator's own folder may be too.
  if (!databaseUrl) await writeFile(sqliteFileIn(dataDir), '', { flag: 'a', mode: 0o600 });
}

/** For commands that work on a server's data, and must not create any when a setting is forgotten. */
export function requireData({ dataDir, databaseUrl }) {
  if (!existsSync(join(dataDir, SECRET_FILE)))
    throw new Error(`there is no data in ${dataDir}. Set DATA_DIR as the server has it.`);
  if (!databaseUrl && !existsSync(sqliteFileIn(dataDir)))
    throw new Error(`there is no database in ${dataDir}. Set DATABASE_URL as the server has it.`);
}
