import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { readPages } from '../api/setup.js';
import { atOnce, eventually, makeJpeg } from '../support/index.js';

const PHONES = 6;
const jpeg = await makeJpeg({ noisy: true });

/**
 * Phones that keep reporting leaks, each with a photo. Like the app's queue, they send a write again when the
 * connection breaks. Any error reply fails the test.
 */
export function startTraffic(t, org) {
  const confirmed = [];
  let cutOff = 0;
  let running = true;
  let abandoned = false;
  t.after(() => (abandoned = true));

  async function untilConfirmed(write) {
    while (!abandoned) {
      try {
        return await write();
      } catch (error) {
        if (error.status) throw error;
        if (error.code !== 'ECONNREFUSED') cutOff++;
        await sleep(50);
      }
    }
    throw new Error('The test has ended');
  }

  async function phone() {
    while (running) {
      const client_id = randomUUID();
      const report = { leak: await untilConfirmed(() => org.report({ client_id, photo_count: 1 })) };
      confirmed.push(report);
      report.photo = await untilConfirmed(() => org.staff.upload(report.leak.id, jpeg, { client_id }));
    }
  }

  const phones = atOnce(PHONES, phone);
  return {
    /** Each report confirmed so far, as `{ leak, photo? }`. */
    confirmed: () => structuredClone(confirmed),
    cutOff: () => cutOff,
    untilMore(count) {
      const goal = confirmed.length + count;
      return Promise.race([phones, eventually(() => confirmed.length >= goal)]);
    },
    stop() {
      running = false;
      return phones;
    },
  };
}

export const everyItem = (user, path) => readPages(user, path, { limit: 200 });

async function assertLeakWhole(user, id, confirmedPhoto) {
  const { timeline, photos } = await user.get(`/leaks/${id}`);
  assert.equal(timeline.filter(({ type }) => type === 'reported').length, 1);
  if (confirmedPhoto) assert.deepEqual(photos, [confirmedPhoto]);
  for (const photo of photos) {
    for (const size of ['', 'thumb']) {
      const bytes = await user.get(`/photos/${photo.id}`, { size });
      const { info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
      assert.equal(info.width, size ? 320 : 640);
    }
  }
}

/**
 * Every confirmed report is there, and every leak that is there has its own number, its event, one alert for
 * each contractor, and photos that decode. Gives the number of leaks.
 */
export async function assertNothingLost({ contractor, contractor2 }, confirmed) {
  const leaks = (await everyItem(contractor, '/leaks')).sort((a, b) => a.number - b.number);
  leaks.forEach(({ number }, index) => assert.equal(number, 1001 + index));
  const ids = leaks.map(({ id }) => id);
  for (const { leak } of confirmed) assert.equal(ids[leak.number - 1001], leak.id);

  for (const user of [contractor, contractor2]) {
    const alerts = (await everyItem(user, '/notifications')).filter(({ type }) => type === 'reported');
    assert.deepEqual(alerts.map(({ leak_id }) => leak_id).reverse(), ids);
  }
  const photos = new Map(confirmed.map(({ leak, photo }) => [leak.id, photo]));
  const limit = pLimit(4);
  await Promise.all(ids.map((id) => limit(assertLeakWhole, contractor, id, photos.get(id))));
  return leaks.length;
}
