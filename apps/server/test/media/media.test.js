import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import { MAX_IMAGE_BYTES } from '@bus-ticket-running/contract';
import sharp from 'sharp';
import { asFile, createRace } from '../support/events.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const rider = await server.rider();
const picture = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const upload = async (bytes) => rider.uploadMedia({ file: asFile(await bytes) });
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

test('a photo is turned upright, resized, and loses its place and camera', async () => {
  const photo = picture(4000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'Sample Camera' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '7/1 48/1 0/1' },
    });
  const original = await photo.jpeg().toBuffer();
  assert.ok(original.includes('Sample Camera'));
  const stored = await download((await upload(original)).url);
  const { format, width, height, exif, xmp, orientation } = await sharp(stored).metadata();
  assert.deepEqual(
    [format, width, height, exif, xmp, orientation],
    ['jpeg', 800, 1600, undefined, undefined, undefined],
  );
});

test('a small clear picture stays its size, on white', async () => {
  const { url, width } = await upload(picture(40, 30, '#0000').png().toBuffer());
  assert.deepEqual(
    [
      width,
      (
        await sharp(await download(url))
          .raw()
          .toBuffer()
      )[0],
    ],
    [40, 255],
  );
  assert.equal((await upload(picture(40, 30).webp().toBuffer())).height, 30);
});

test("an operator's picture can be a cover, and a rider's cannot", async () => {
  const file = asFile(await picture(40, 30).png().toBuffer());
  const { url } = await (await server.admin()).uploadMedia({ file });
  assert.equal((await createRace(server, { coverUrl: url })).coverUrl, url);
  await refused(createRace(server, { coverUrl: (await rider.uploadMedia({ file })).url }), 'invalid_input');
});

test('photos from phones sold as 16, 50 and 64 megapixels are accepted, at their real weight', async () => {
  const photo = (width, height, options) => picture(width, height).jpeg(options).toBuffer();
  // Phones append depth maps and motion clips after the picture.
  const heavy = Buffer.concat([await photo(8160, 6144), Buffer.alloc(20 * 1024 * 1024)]);
  for (const bytes of [heavy, await photo(9248, 6936), await photo(4624, 3472, { progressive: true })])
    assert.equal((await upload(bytes)).width, 1600);
});

test('a file is judged by its content and its size', async () => {
  const jpeg = await picture(800, 800).jpeg().toBuffer();
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>';
  for (const wrong of ['', '<html></html>', svg, jpeg.subarray(0, jpeg.length / 2)]) {
    await refused(upload(wrong), 'bad_image');
  }
  await refused(upload(picture(10_000, 6501).jpeg({ quality: 1 }).toBuffer()), 'image_too_large');
  await refused(upload(picture(4000, 4251).jpeg({ progressive: true }).toBuffer()), 'image_too_large');
  await refused(upload(Buffer.alloc(MAX_IMAGE_BYTES + 1)), 'too_large');
});

test('a small file that claims a vast picture is refused from its header alone', async () => {
  const png = await picture(1, 1).png().toBuffer();
  png.writeUInt32BE(60_000, 16);
  png.writeUInt32BE(60_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await refused(upload(png), 'image_too_large');
});

test('only stored pictures are served', async () => {
  for (const path of ['', 'missing.jpg', '..%2Fsecrets.json']) {
    const { status } = await fetch(`${server.url}/media/${path}`);
    assert.ok(status >= 400 && status < 500, path);
  }
});
