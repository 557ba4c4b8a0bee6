import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { timeNow } from '../../domain/time.js';

export const SECRET_FILE = 'secret';
const MIN_SECRET_LENGTH = 32;

export const makePrivateFolder = (folder) => mkdir(folder, { recursive: true, mode: 0o700 });

export const writeDurably = (file, content) => writeFile(file, content, { mode: 0o600, flush: true });

/** A new file survives a power cut only once its folder is synced too. Windows has no such call. */
export async function syncFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** The signing secret, made at the first start. Linking fails if the name exists, so racing starts agree. */
export async function loadSecret(dataDir) {
  const file = join(dataDir, SECRET_FILE);
  if (!existsSync(file)) {
    const draft = `${file}.${randomUUID()}`;
    await writeDurably(draft, randomBytes(48).toString('base64url'));
    await link(draft, file).catch((error) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
    await syncFolder(dataDir);
  }
  const secret = await readFile(file, 'utf8');
  if (secret.length < MIN_SECRET_LENGTH) throw new Error(`${file} is damaged. Take it from a backup.`);
  return secret;
}

/** Plain text, not MIME, so that the operator can copy a link straight out of the file. */
export async function writeMailFile(dataDir, { to, subject, text }) {
  const folder = join(dataDir, 'mail');
  await makePrivateFolder(folder);
  const name = `${timeNow().replaceAll(':', '-')}-${randomUUID()}.txt`;
  await writeDurably(join(folder, name), `To: ${to}\nSubject: ${subject}\n\n${text}`);
}
