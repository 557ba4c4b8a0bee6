import assert from 'node:assert/strict';
import { appendFile, chmod, cp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { serve } from '../api/setup.js';
import { emptyStorage, failureOf, runCommand, storageOf } from '../support/command.js';
import { doCoreJob } from '../support/coreJob.js';
import { scratchFolder } from '../support/folders.js';
import { signIn } from '../support/index.js';
import { reachedAt } from './setup.js';
import { assertNothingLost, startTraffic } from './traffic.js';

async function assertPrivate(folder) {
  for (const name of await readdir(folder, { recursive: true }))
    assert.equal((await stat(join(folder, name))).mode & 0o077, 0, name);
}

test('a backup taken under writes', async (t) => {
  const { server, newOrganization } = await serve({}, t);
  const org = await newOrganization();
  const live = storageOf(server);
  const backups = await scratchFolder(t);
  const backup = join(backups, 'night one');
  await chmod(backups, 0o755);

  const traffic = startTraffic(t, org);
  await traffic.untilMore(10);
  const confirmed = traffic.confirmed();
  assert.match(await runCommand(live, 'backup', backup), /^Backed up the database and \d+ photos to /);
  await traffic.stop();
  const { storage_path: photoPath } = confirmed.find(({ photo }) => photo).photo;

  await t.test('restores whole into an empty folder, where the work goes on', async (t) => {
    const storage = await emptyStorage(t);
    await runCommand(storage, 'restore', backup);
    const { server: restored } = await serve(storage, t);
    await assertNothingLost(reachedAt(restored, org), confirmed);
    await doCoreJob({ ...reachedAt(restored, org), staff: await signIn(restored.url, org.staff.email) });
    await restored.stop();
    await assertPrivate(storage.DATA_DIR);
  });

  await t.test('can be read by no other user, and nor can DATA_DIR', async () => {
    await assertPrivate(backups);
    await assertPrivate(server.dataDir);
  });

  await t.test('overwrites nothing, and is not overwritten', async () => {
    assert.match(await failureOf(live, 'restore', backup), /is not empty/);
    assert.match(await failureOf(live, 'backup', backup), /is not empty/);
    await assertNothingLost(org, traffic.confirmed());
  });

  await t.test('is refused once it is damaged or unfinished', async (t) => {
    const [copy, storage] = [await scratchFolder(t), await emptyStorage(t)];
    await cp(backup, copy, { recursive: true });
    await appendFile(join(copy, photoPath), 'x');
    assert.match(await failureOf(storage, 'restore', copy), new RegExp(`damaged: ${photoPath}`));
    await rm(join(copy, 'backup.json'));
    assert.match(await failureOf(storage, 'restore', copy), /not a finished backup/);
    assert.deepEqual(await readdir(storage.DATA_DIR), []);
  });

  await t.test('names a photo that the disk has lost, and keeps the rest', async (t) => {
    await rm(join(server.dataDir, photoPath));
    const next = join(backups, 'night two');
    assert.match(await failureOf(live, 'backup', next), new RegExp(`lost these files.*\n${photoPath}$`));
    assert.match(await runCommand(await emptyStorage(t), 'restore', next), /^Restored/);
  });
});

test('a backup of the wrong DATA_DIR fails, and creates nothing', async (t) => {
  const storage = await emptyStorage(t);
  assert.match(await failureOf(storage, 'backup', join(storage.DATA_DIR, 'backup')), /Set DATA_DIR/);
  assert.deepEqual(await readdir(storage.DATA_DIR), []);
});

test('the server does not start on a restore that was interrupted', async (t) => {
  const storage = await emptyStorage(t);
  await writeFile(join(storage.DATA_DIR, 'unfinished'), '');
  assert.match(await failureOf(storage), /DATA_DIR: a restore into it did not finish/);
});
