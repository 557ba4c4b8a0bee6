import sharp from 'sharp';

/**
 * A JPEG of one colour. `noisy` makes it as large as a real photo, `orientation` is the EXIF value,
 * and `exif` holds tags as sharp's `withExif` takes them.
 */
export function makeJpeg({
  width = 640,
  height = 480,
  color = '#4a7fb5',
  noisy = false,
  orientation,
  exif,
} = {}) {
  const noise = noisy ? { noise: { type: 'gaussian', mean: 128, sigma: 12 } } : {};
  const image = sharp({ create: { width, height, channels: 3, background: color, ...noise } });
  if (exif) image.withExif(exif);
  if (orientation) image.withMetadata({ orientation });
  return image.jpeg().toBuffer();
}
