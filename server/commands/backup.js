import { resolve } from 'node:path';
import { plural } from '../../domain/text.js';
import { takeBackup } from '../data/backup/backups.js';

export async function run(settings, folder) {
  const { photos, missing } = await takeBackup(settings, resolve(folder));
  if (missing.length > 0) {
    console.error(`DATA_DIR has lost these files, so the backup lacks them too:\n${missing.join('\n')}`);
    process.exitCode = 1;
  }
  return `Backed up the database and ${plural(photos, 'photo')} to ${resolve(folder)}`;
}
