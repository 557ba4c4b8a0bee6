import assert from 'node:assert/strict';
import { test } from 'node:test';
import { historyReply } from '../../domain/replies/leaks.js';
import { idsOf, readPages, serve } from './setup.js';

// 23:30 in Chicago on a day of 25 hours, when the clocks go back.
const LATE_EVENING = Date.parse('2030-11-03T23:30:00-06:00');
const { newOrganization } = await serve({ CLOCK_AHEAD_MS: LATE_EVENING - Date.now() });

test("a leak at 23:30 falls on that day in the viewer's zone", async () => {
  const org = await newOrganization({ timeZone: 'America/Chicago' });
  const leak = await org.report();
  const isListed = async (query) => (await org.owner.get('/history', query)).items.length === 1;
  const on = (day, time_zone) => isListed({ from: day, to: day, time_zone });

  assert.deepEqual(
    [await on('2030-11-02'), await on('2030-11-03'), await on('2030-11-04')],
    [false, true, false],
  );
  assert.deepEqual(
    [await on('2030-11-03', 'Asia/Tokyo'), await on('2030-11-04', 'Asia/Tokyo')],
    [false, true],
  );
  assert.equal(await isListed({ from: leak.reported_at, to: leak.reported_at }), true);
  assert.equal(await isListed({ to: '2030-11-03T23:29:00-06:00' }), false);
});

test('a reopened and twice repaired leak is one row, with both repairs and its times', async () => {
  const org = await newOrganization();
  const reopened = await org.act(org.owner, await org.leakIn('completed'), 'reopen');
  const documented = await org.repair(await org.advance(reopened, 'dispatched'), {
    source_category: 'drain',
  });
  const leak = await org.advance(documented, 'completed');
  const secondsTo = (time) => Math.round((Date.parse(time) - Date.parse(leak.reported_at)) / 1000);

  for (const source_category of [undefined, 'flashing', 'drain']) {
    const { items, roof_area_counts } = historyReply.parse(
      await org.owner.get('/history', { source_category }),
    );
    assert.deepEqual(
      items.map((row) => row.repairs.map((repair) => repair.source_category)),
      [['flashing', 'drain']],
    );
    assert.equal(items[0].response_seconds, secondsTo(leak.acknowledged_at));
    assert.equal(items[0].repair_seconds, secondsTo(leak.completed_at));
    assert.equal(roof_area_counts[0].count, 1);
  }
  assert.deepEqual((await org.owner.get('/history', { source_category: 'membrane' })).items, []);
});

test('filters narrow the rows, and the counts cover the whole filter', async () => {
  const org = await newOrganization();
  const gym = { roof_area_id: org.areas[0].id };
  const here = [
    await org.report(gym),
    await org.report(gym),
    await org.leakIn('cancelled', gym),
    await org.report(),
  ];
  await org.report({ building_id: org.otherBuilding.id }, org.admin);
  const counts = async (query) =>
    (await org.admin.get('/history', { limit: 1, ...query })).roof_area_counts?.map((area) => [
      area.building_name,
      area.label,
      area.count,
    ]);

  const rows = await readPages(org.admin, '/history', { building_id: org.building.id });
  assert.deepEqual(idsOf(rows), idsOf(here).reverse());
  assert.deepEqual([rows[0].response_seconds, rows[0].repair_seconds], [null, null]);
  assert.deepEqual(await counts(), [
    ['North School', 'Gym roof', 3],
    ['North School', null, 1],
    ['South Depot', null, 1],
  ]);
  assert.deepEqual(await counts({ status: 'cancelled,verified' }), [['North School', 'Gym roof', 1]]);
  assert.equal(await counts({ counts: false }), undefined);
});
