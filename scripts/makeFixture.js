// Stores a small data set on each database as this version writes it, for later versions to open.
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCommand, storageOf } from '../test/support/command.js';
import { buildOrganization, makeJpeg, startPostgresCluster, startTestServer } from '../test/support/index.js';
import { STATUSES } from '../domain/labels.js';
import { ROOT } from './setup/run.js';

async function addLeaks(org) {
  const leaks = [];
  for (const status of STATUSES) leaks.push(await org.leakIn(status));
  const full = await org.report({
    roof_area_id: org.areas[0].id,
    floor_room: 'Café, 2nd floor',
    severity: 'severe',
    active_water: true,
    hazards: ['near_electrics'],
    description: 'Dripping 💧\nby the panel',
    callback_phone: '555-0144',
    lat: 41.8781,
    lng: -87.6298,
  });
  await org.staff.upload(full.id, await makeJpeg({ width: 64, height: 48 }));
  await org.act(org.staff, full, 'notes', { body: 'Bucket placed' });
  return [...leaks, full];
}

async function makeFixture(folder, DATABASE_URL) {
  const server = await startTestServer({ DATABASE_URL });
  try {
    const org = await buildOrganization(server.url);
    const leaks = await addLeaks(org);
    const invite = await org.admin.post('/invites', { email: 'invited@example.com', role: 'staff' });
    const reads = {
      admin: ['/people', '/buildings', '/contractor-companies', '/invites'],
      contractor: ['/notifications', '/crews', ...leaks.map(({ id }) => `/leaks/${id}`)],
      rival: ['/leaks'],
    };
    const replies = [];
    for (const [role, paths] of Object.entries(reads))
      for (const path of paths) replies.push({ role, path, body: await org[role].get(path) });

    await rm(folder, { recursive: true, force: true });
    console.log(await runCommand(storageOf(server), 'backup', folder));
    const expected = {
      refresh_token: org.staff.refreshToken,
      invite: { email: invite.email, code: invite.code },
      repeat: { body: org.reportBody({ client_id: leaks[0].client_id }), leak_id: leaks[0].id },
      replies,
    };
    await writeFile(join(folder, 'expected.json'), `${JSON.stringify(expected)}\n`);
  } finally {
    await server.close();
  }
}

const release = join(ROOT, 'test/fixtures/releases', await runCommand({}, '--version'));
const cluster = await startPostgresCluster();
try {
  await makeFixture(join(release, 'sqlite'));
  await makeFixture(join(release, 'postgres'), cluster.url);
} finally {
  await cluster.close();
}
