import assert from 'node:assert/strict';
import sharp from 'sharp';
import { makeJpeg } from './jpeg.js';
import { leakHelpers } from './leaks.js';

/** Staff report a leak with a photo; the contractor is alerted, gets the details and dispatches a crew. */
export async function doCoreJob({ building, staff, contractor }) {
  const { report, advance } = leakHelpers({ building, staff, contractor });
  const { position } = await contractor.get('/notifications');
  const leak = await report({ description: 'Water by the window', photo_count: 1 });
  await staff.upload(leak.id, await makeJpeg());

  const { items } = await contractor.get('/notifications', { after: position });
  const alerts = items.filter((item) => item.leak_id === leak.id && item.type === 'reported');
  assert.equal(alerts.length, 1);
  const { description, photos } = await contractor.get(`/leaks/${leak.id}`);
  const { width } = await sharp(await contractor.get(`/photos/${photos[0].id}`)).metadata();
  assert.deepEqual([description, width], ['Water by the window', 640]);

  await advance(leak, 'dispatched');
  const { status, crew_name } = await staff.get(`/leaks/${leak.id}`);
  assert.deepEqual([status, crew_name], ['dispatched', 'Crew A']);
  return leak;
}
