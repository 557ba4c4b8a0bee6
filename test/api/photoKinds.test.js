import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { formOf } from '../support/index.js';
import { serve } from './setup.js';

const { newOrganization } = await serve();
const org = await newOrganization();

const [RED, GREEN, BLUE, GREY, WHITE] = [
  [200, 60, 60],
  [60, 160, 90],
  [60, 90, 170],
  [128, 128, 128],
  [255, 255, 255],
];
// Top left, top right, bottom left, bottom right.
const UPRIGHT = [RED, GREEN, BLUE, GREY];

const picture = (corners = UPRIGHT) =>
  sharp(Buffer.from(corners.flat()), { raw: { width: 2, height: 2, channels: 3 } }).resize(120, 80, {
    fit: 'fill',
    kernel: 'nearest',
  });

async function send(file, label) {
  const leak = await org.report();
  const form = formOf({ kind: 'report', taken_at: leak.reported_at, file }, label);
  return org.staff.send('POST', `/leaks/${leak.id}/photos`, form);
}

async function assertShown({ status, body }, corners = UPRIGHT, [width, height] = [120, 80]) {
  assert.equal(status, 201, body.message);
  const stored = sharp(await org.contractor.get(`/photos/${body.id}`));
  const { format, space, ...size } = await stored.metadata();
  assert.deepEqual([format, space, size.width, size.height], ['jpeg', 'srgb', width, height]);
  const pixels = await stored.raw().toBuffer();
  const seen = [0, width - 1, width * (height - 1), width * height - 1].flatMap((at) => [
    ...pixels.subarray(at * 3, at * 3 + 3),
  ]);
  // Printing inks cannot show every colour of a screen.
  assert.ok(
    corners.flat().every((value, index) => Math.abs(value - seen[index]) < 35),
    String(seen),
  );
}

const jpeg = await picture().jpeg().toBuffer();
const KINDS = {
  'a PNG': picture().png(),
  'an interlaced PNG with a palette': picture().png({ palette: true, progressive: true }),
  'a 16-bit PNG': picture().toColourspace('rgb16').png(),
  'a WebP': picture().webp(),
  'a lossless WebP': picture().webp({ lossless: true }),
  'a progressive JPEG': picture().jpeg({ progressive: true }),
  'a CMYK JPEG': picture().withIccProfile('cmyk').jpeg(),
  'a CMYK JPEG without a profile': picture().toColourspace('cmyk').jpeg(),
  'a Display P3 JPEG': picture().withIccProfile('p3').jpeg(),
};

for (const [kind, image] of Object.entries(KINDS))
  test(`${kind} keeps its colours`, async () => assertShown(await send(await image.toBuffer())));

test('greyscale stays grey, and what is transparent becomes white', async () => {
  const greys = [GREY, WHITE, WHITE, GREY];
  await assertShown(await send(await picture(greys).toColourspace('b-w').jpeg().toBuffer()), greys);
  await assertShown(await send(await picture().ensureAlpha(0).png().toBuffer()), Array(4).fill(WHITE));
});

test('every EXIF orientation is turned upright', async () => {
  const asStored = [
    [RED, GREEN, BLUE, GREY],
    [GREEN, RED, GREY, BLUE],
    [GREY, BLUE, GREEN, RED],
    [BLUE, GREY, RED, GREEN],
    [RED, BLUE, GREEN, GREY],
    [GREEN, GREY, RED, BLUE],
    [GREY, GREEN, BLUE, RED],
    [BLUE, RED, GREY, GREEN],
  ];
  for (const [index, corners] of asStored.entries()) {
    const file = await picture(corners)
      .withMetadata({ orientation: index + 1 })
      .jpeg()
      .toBuffer();
    await assertShown(await send(file), UPRIGHT, index < 4 ? [120, 80] : [80, 120]);
  }
});

test('what cameras add to a JPEG is ignored: a video, a second picture, or padding', async () => {
  const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  for (const parts of [
    [jpeg, Buffer.from('\0\0\0\x18ftypmp42'), Buffer.alloc(50_000, 7)],
    [jpeg, jpeg],
    [jpeg.subarray(0, -2), Buffer.alloc(40), jpeg.subarray(-2)],
    [jpeg.subarray(0, scan), Buffer.alloc(3), jpeg.subarray(scan)],
  ])
    await assertShown(await send(Buffer.concat(parts)));
});

test("a photo's name and declared type do not matter", async () => {
  const names = [
    'IMG_0001.HEIC',
    'blob',
    'Décke 天井.png',
    '../../secret',
    `roof.${'x'.repeat(300)}`,
    'a.j%00g',
  ];
  for (const filename of names) await assertShown(await send(jpeg, { filename }));
  for (const type of ['image/png', 'image/jpg', 'application/octet-stream', 'text/plain', 'application/json'])
    await assertShown(await send(jpeg, { type }));
});

test('another format, or half a file, is refused with the formats that work', async () => {
  const halves = [picture().png(), picture().webp(), picture().jpeg({ progressive: true })].map(
    async (image) => {
      const bytes = await image.toBuffer();
      return bytes.subarray(0, bytes.length / 2);
    },
  );
  const others = ['gif', 'tiff', 'avif'].map((format) => picture().toFormat(format).toBuffer());
  for (const file of await Promise.all([...halves, ...others])) {
    const { status, body } = await send(file);
    assert.deepEqual([status, body.fields], [400, { file: 'Not a whole JPEG, PNG or WebP photo' }]);
  }
});
