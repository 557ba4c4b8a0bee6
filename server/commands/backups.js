import { resolve } from 'node:path';
import { plural } from '../../domain/text.js';
import { restoreBackup, takeBackup } from '../data/backup/backups.js';

export const backup = {
  operands: ['FOLDER'],
  summary: 'copy the database, photos and secret to a new folder; the server may be running',
  failure: 'Cannot back up',
  async run(settings, folder) {
    const { photos, missing } = await takeBackup(settings, resolve(folder));
    if (missing.length > 0) {
      console.error(`DATA_DIR has lost these files, so the backup lacks them too:\n${missing.join('\n')}`);
      process.exitCode = 1;
    }
    return `Backed up the database and ${plural(photos, 'photo')} to ${resolve(folder)}`;
  },
};

export const restore = {
  operands: ['FOLDER'],
  summary: 'put a backup into an empty DATA_DIR and database',
  failure: 'Cannot restore',
  async run(settings, folder) {
    const { photos, taken_at } = await restoreBackup(settings, resolve(folder));
    return `Restored the database and ${plural(photos, 'photo')}, as of ${taken_at}, to ${settings.dataDir}`;
  },
};
