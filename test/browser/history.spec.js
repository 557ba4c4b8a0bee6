import { buildOrganization } from '../support/index.js';
import { expect, test } from './support/fixtures.js';
import { button, fill, pick, press, sees } from './support/steps.js';

const rows = (page) => button(page, /^Leak \d+, /);

test('a leak reported at 23:30 in the viewer’s zone falls on that day', async ({ server, open }) => {
  await server.restart({ CLOCK_AHEAD_MS: Date.parse('2099-01-15T23:30:00-08:00') - Date.now() });
  const org = await buildOrganization(server.url);
  await org.report();
  const owner = await open(org.owner, { path: 'history', timezoneId: 'America/Los_Angeles' });
  await press(owner, 'More filters');
  await fill(owner, { From: '2099-01-16', To: '2099-01-16' });
  await sees(owner, 'No leaks match');
  await fill(owner, { To: '2099-01-15', From: '2099-01-15' });
  await expect(rows(owner)).toHaveText([/Jan 15, 2099, 11:3\d PM/]);
});

test('a reopened and twice-repaired leak is one row with both repairs, found by either source', async ({
  org,
  open,
}) => {
  const reopened = await org.act(org.owner, await org.leakIn('completed'), 'reopen');
  await org.repair(await org.advance(reopened, 'dispatched'), {
    source_category: 'drain',
    work_performed: 'Cleared the drain',
  });
  await org.report();
  const owner = await open(org.owner, { path: 'history' });
  await press(owner, 'More filters');
  for (const source of ['Flashing', 'Drain']) {
    await pick(owner, 'Source', source);
    await expect(rows(owner)).toHaveText([/Flashing: Resealed the flashing.*Drain: Cleared the drain/]);
  }
  await pick(owner, 'Status', 'Reported');
  await press(owner, 'Clear filters');
  await expect(rows(owner)).toHaveCount(2);
});
