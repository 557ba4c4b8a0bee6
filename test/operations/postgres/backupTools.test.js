import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { serve } from '../../api/setup.js';
import { failureOf, runCommand, storageOf } from '../../support/command.js';
import { scratchFolder } from '../../support/folders.js';
import { queryPostgres, signIn, signUp, startPostgresCluster } from '../../support/index.js';

const DB_PASSWORD = 'db-password @/:%';

/** A folder for PATH, whose pg_dump and pg_restore note their arguments and then run the real ones. */
async function recordingTools(t) {
  const folder = await scratchFolder(t);
  for (const tool of ['pg_dump', 'pg_restore']) {
    const script = `#!/bin/sh\necho ${tool} "$@" >>'${folder}/calls'\nPATH='${process.env.PATH}'\nexec ${tool} "$@"\n`;
    await writeFile(join(folder, tool), script, { mode: 0o700 });
  }
  return folder;
}

test('backups as an ordinary PostgreSQL user with a password', async (t) => {
  const cluster = await startPostgresCluster();
  t.after(cluster.close);
  await queryPostgres(cluster.url, `create user leaks password '${DB_PASSWORD}'`);
  for (const name of ['live', 'restored'])
    await queryPostgres(cluster.url, `create database ${name} owner leaks`);
  const urlOf = (name, password = DB_PASSWORD) =>
    `postgres://leaks:${encodeURIComponent(password)}@${new URL(cluster.url).host}/${name}`;

  const { server } = await serve({ DATABASE_URL: urlOf('live') }, t);
  const admin = await signUp(server.url, 'admin@example.com');
  const [PATH, backup, DATA_DIR] = [await recordingTools(t), await scratchFolder(t), await scratchFolder(t)];
  const live = storageOf(server);

  await t.test('a failure says why, without the password, and leaves nothing', async () => {
    const complaint = await failureOf(
      { ...live, DATABASE_URL: urlOf('live', 'old-password') },
      'backup',
      backup,
    );
    assert.match(complaint, /DATABASE_URL: password authentication failed/);
    assert.doesNotMatch(complaint, /old-password/);
    assert.match(await failureOf({ ...live, PATH: DATA_DIR }, 'backup', backup), /pg_dump is not on PATH/);
    assert.match(await failureOf({ DATA_DIR: server.dataDir }, 'backup', backup), /Set DATABASE_URL/);
    assert.deepEqual(await readdir(backup), []);
  });

  await runCommand({ ...live, PATH }, 'backup', backup);

  await t.test('a restore needs an empty database of the same kind', async () => {
    assert.match(await failureOf({ ...live, DATA_DIR }, 'restore', backup), /DATABASE_URL is not empty/);
    assert.match(await failureOf({ DATA_DIR }, 'restore', backup), /a PostgreSQL database. Set DATABASE_URL/);
  });

  await t.test("the password is in no program's arguments", async (t) => {
    const storage = {
      DATA_DIR,
      DATABASE_URL: `${urlOf('restored', '')}?password=${encodeURIComponent(DB_PASSWORD)}`,
    };
    await runCommand({ ...storage, PATH }, 'restore', backup);
    const calls = await readFile(join(PATH, 'calls'), 'utf8');
    assert.match(calls, /^pg_dump .*\npg_restore /);
    assert.doesNotMatch(calls, /db-password/);
    assert.equal((await signIn((await serve(storage, t)).server.url, admin.email)).id, admin.id);
  });
});
