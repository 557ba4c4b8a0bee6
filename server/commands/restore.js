import { resolve } from 'node:path';
import { plural } from '../../domain/text.js';
import { restoreBackup } from '../data/backup/backups.js';

export async function run(settings, folder) {
  const { photos, taken_at } = await restoreBackup(settings, resolve(folder));
  return `Restored the database and ${plural(photos, 'photo')}, as of ${taken_at}, to ${settings.dataDir}`;
}
