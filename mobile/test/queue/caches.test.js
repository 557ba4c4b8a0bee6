import { existsSync, utimesSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { makeJpeg } from '../../../test/support/jpeg';
import { readUri } from '../hardware/fileSystem';
import { serveTests } from '../support/backend';
import { signedInPhone, startQueueRun } from '../support/queueRun';

const backend = serveTests();
let org;
let phone;
let run;

beforeAll(async () => void (org = await backend.newOrganization()));
beforeEach(async () => {
  phone = await signedInPhone(org.contractor, backend);
  run = startQueueRun(phone);
});

test('a download that meets a full disk leaves no half photo to be shown later', async () => {
  const photo = await org.staff.upload((await org.report()).id, await makeJpeg());
  phone.isFull = true;
  await expect(run.photoUri(phone.account, photo)).rejects.toThrow('No space');

  phone.isFull = false;
  const file = readUri(await run.photoUri(phone.account, photo));
  expect(await sharp(file).metadata()).toMatchObject({ width: 640 });
});

test('cached photos stay within their budget: the oldest go', async () => {
  const { id } = await org.report();
  const cacheOne = async () => run.photoUri(phone.account, await org.staff.upload(id, await makeJpeg()));
  const [older, newer] = [await cacheOne(), await cacheOne()];
  utimesSync(fileURLToPath(older), 0, 0);
  await run.trimPhotoCache(readUri(newer).length);

  expect([older, newer].map((uri) => existsSync(fileURLToPath(uri)))).toEqual([false, true]);
});

test('cached replies stay within their budget: the oldest go, and essential ones stay', async () => {
  const cache = await run.openReplyCache(phone.account);
  for (const key of ['buildings', 'first', 'second', 'third', 'fourth'])
    await cache.save({ key, value: 'x'.repeat(400_000), essential: key === 'buildings' });
  expect(phone.records('cache').map(({ key }) => key)).toEqual(['buildings', 'third', 'fourth']);
});

test('a cache that cannot be read is dropped', async () => {
  await (await run.openReplyCache(phone.account)).save({ key: 'buildings', value: [] });
  phone.beforeStep = (_, step) => step === 'storage get many' && Promise.reject(new Error('Row too big'));
  expect((await run.openReplyCache(phone.account)).entries).toEqual([]);
  expect(phone.records('cache')).toEqual([]);
});
