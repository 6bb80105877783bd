import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { decodeImage, encodeDelivery, encodePreview, inspectFile, isFileFault, openImage } from '../src';
import { codedProfile } from '../src/image/colour-profiles';
import { withProfile } from '../src/image/jpeg-segments';
import { describeFile } from '../src/image/describe';
import { isPlainSrgb } from '../src/image/plain-srgb';
import { expectPatches, fakeNef, PATCHES, patches, storedAs, withEmptyProfile } from './patches';
import { withSecondImage } from './support/derive';

const folder = await mkdtemp(join(tmpdir(), 'image-test-'));
afterAll(() => rm(folder, { recursive: true }));

const fixture = (name: string) => readFile(new URL(`fixtures/${name}`, import.meta.url));

async function saved(bytes: Uint8Array, name: string = crypto.randomUUID()) {
  await writeFile(join(folder, name), bytes);
  return join(folder, name);
}

const described = async (bytes: Uint8Array, timeZone = 'UTC') => describeFile({ path: await saved(bytes), timeZone });

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i', (orientation) => {
  test('a JPEG gives an upright size and thumbnail', async () => {
    const jpeg = await (await storedAs(orientation)).withMetadata({ orientation }).jpeg().toBuffer();
    const { width, height, thumb } = await described(jpeg);
    expect([width, height]).toEqual([800, 400]);
    expect(await sharp(thumb!).metadata()).toMatchObject({ width: 480, height: 240 });
    expect((await sharp(thumb!).metadata()).exif).toBeUndefined();
    expectPatches(await decodeImage(thumb!));
  });

  test('a TIFF is upright', async () => {
    expectPatches(
      await decodeImage(
        await (await storedAs(orientation)).withMetadata({ orientation }).tiff({ compression: 'lzw' }).toBuffer(),
      ),
    );
  });

  test("a RAW shows its largest preview, turned by the RAW's own tag", async () => {
    const large = await (await storedAs(orientation)).withMetadata({ orientation: 1 }).jpeg().toBuffer();
    const small = await patches(PATCHES.toReversed(), 640, 320).jpeg().toBuffer();
    const raw = fakeNef(orientation, small, large, small);
    expect((await inspectFile(await saved(raw))).kind).toBe('raw');
    expectPatches(await decodeImage(raw));
  });
});

describe("a camera's screen copy", () => {
  const thumbOf = async (jpeg: Buffer) => decodeImage((await described(jpeg)).thumb!);
  const other = (width = 640, height = 320) => patches(PATCHES.toReversed(), width, height).jpeg().toBuffer();

  test("makes the thumbnail, with the photo's orientation and profile, and nothing else", async () => {
    const photo = await patches(PATCHES.toReversed(), 800, 1600)
      .withMetadata({ orientation: 6 })
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();
    const inP3 = await (await storedAs(6)).withIccProfile('p3').png().toBuffer();
    const jpeg = withSecondImage(photo, await sharp(inP3, { ignoreIcc: true }).jpeg({ quality: 95 }).toBuffer());
    expectPatches(await thumbOf(jpeg));
    expect(Buffer.compare((await decodeImage(jpeg)).data, (await decodeImage(photo)).data)).toBe(0);
  });

  test.each([
    ['a gain map', () => other(), 0],
    ['of another shape', () => other(640, 480), undefined],
    ['too small', () => other(320, 160), undefined],
    ['too large', () => other(4200, 2100), undefined],
    ['cut short', async () => (await other()).subarray(0, -900), undefined],
    ['damaged', async () => (await other()).fill(0xff, 30, 60).fill(0, 180, 200), undefined],
  ])('is passed over when it is %s', async (_name, second, type) => {
    expectPatches(await thumbOf(withSecondImage(await patches().jpeg().toBuffer(), await second(), type)));
  });
});

describe('colour', () => {
  // Worked out with the conversion matrix of the Adobe RGB (1998) specification.
  const inAdobeRgb = PATCHES.map((colour) => {
    const [r, g, b] = colour.map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
    return [0.71513 * r + 0.28487 * g, g, 0.04116 * g + 0.95884 * b].map((x) => Math.round(255 * x ** (256 / 563)));
  });

  test.each([
    ['sRGB', () => patches().withIccProfile('srgb').jpeg({ quality: 95 })],
    ['Display P3', () => patches().withIccProfile('p3').jpeg({ quality: 95 })],
    ['Display P3 WebP', () => patches().withIccProfile('p3').webp({ lossless: true })],
    ['16-bit PNG', () => patches().toColourspace('rgb16').png()],
    ['16-bit PNG with a profile', () => patches().toColourspace('rgb16').withIccProfile('p3').png()],
    ['TIFF', () => patches().tiff({ compression: 'lzw' })],
    [
      '16-bit TIFF with a profile',
      () => patches().toColourspace('rgb16').withIccProfile('p3').tiff({ compression: 'deflate' }),
    ],
    ['AVIF with a profile', () => patches().withIccProfile('p3').avif({ quality: 90, effort: 0 })],
    ['opaque alpha', () => patches().ensureAlpha().png()],
    [
      'camera Adobe RGB, which has no profile',
      () =>
        patches(inAdobeRgb)
          .withExif({ IFD2: { ColorSpace: '65535' }, IFD4: { InteroperabilityIndex: 'R03' } })
          .jpeg({ quality: 95 }),
    ],
  ])('%s gives the same sRGB colours', async (_name, make) => {
    expectPatches(await decodeImage(await make().toBuffer(), { maxEdge: 400 }));
  });

  test('only a profile that changes no colour is skipped, and a damaged one loses no photo', async () => {
    const profileOf = async (name: string) =>
      (await sharp(await patches().withIccProfile(name).jpeg().toBuffer()).metadata()).icc!;
    expect(await isPlainSrgb(await profileOf('srgb'))).toBe(true);
    expect(await isPlainSrgb(await profileOf('p3'))).toBe(false);
    for (const profile of [Buffer.alloc(500, 7), await profileOf('cmyk')]) {
      expectPatches(await decodeImage(withProfile(await patches().jpeg().toBuffer(), profile)));
    }
  });

  test('CMYK comes close, within what ink can print', async () => {
    const printable = PATCHES.map((colour) => colour.map((value) => 80 + Math.round(value * 0.4)));
    const cmyk = await patches(printable).withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer();
    expect((await sharp(cmyk).metadata()).space).toBe('cmyk');
    expectPatches(await decodeImage(cmyk), printable, 15);
  });

  test('grey becomes three channels, and transparency becomes white', async () => {
    const greys = [40, 100, 160, 220].map((value) => [value, value, value]);
    expectPatches(await decodeImage(await patches(greys).toColourspace('b-w').jpeg().toBuffer()), greys);
    const clear = await patches().ensureAlpha(0).png().toBuffer();
    expectPatches(await decodeImage(clear), Array(4).fill([255, 255, 255]));
  });

  test('a rotated Display P3 HEIC named selfie.jpg is read as HEIC', async () => {
    const path = await saved(await fixture('patches-p3-rotated.heic'), 'selfie.jpg');
    expect(await inspectFile(path)).toMatchObject({ kind: 'heif', pixels: 128 * 64, isLarge: false });
    expectPatches(await decodeImage(path));
    const { converted } = await describeFile({ path, timeZone: 'UTC' });
    expectPatches(await decodeImage(converted!));
  });

  // Reference white and the 18% grey card of ITU-R BT.2408, in each curve's own code values.
  test.each([
    ['PQ', 16, [148, 97]],
    ['HLG', 18, [191, 97]],
  ])('%s HDR keeps its greys, and rolls its highlights off', async (_name, transfer, [white, grey]) => {
    const greys = (...values: number[]) => values.map((value) => [value, value, value]);
    const jpeg = await patches(greys(0, grey, white, 255))
      .jpeg()
      .toBuffer();
    expectPatches(await decodeImage(withProfile(jpeg, codedProfile(9, transfer)!)), greys(0, 100, 231, 253));
  });

  test('a HEIC whose profile was stripped is read as sRGB', async () => {
    const stripped = withEmptyProfile(await fixture('patches-p3-rotated.heic'));
    expectPatches(await decodeImage(stripped), PATCHES, 35);
  });

  test('a HEIF that names its colour space by code', async () => {
    expectPatches(await decodeImage(await fixture('patches-p3-coded.heic')));
  });
});

describe('capture details', () => {
  const shot = (IFD2: Record<string, string>) =>
    patches()
      .withExif({ IFD0: { Make: 'NIKON CORPORATION', Model: 'NIKON Z 6' }, IFD2 })
      .jpeg()
      .toBuffer();
  const DateTimeOriginal = '2026:06:20 15:04:05';

  test.each([
    [{ DateTimeOriginal, SubSecTimeOriginal: '07', OffsetTimeOriginal: '-04:00' }, '2026-06-20T19:04:05.070Z'],
    [{ DateTimeOriginal, SubSecTimeOriginal: '5' }, '2026-06-20T13:04:05.500Z'],
    [{ DateTimeOriginal: '2026-01-20T15:04:05', OffsetTimeOriginal: '   :  ' }, '2026-01-20T14:04:05.000Z'],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [{}, null],
  ])('%o is %s in Paris', async (tags, expected) => {
    const { capturedAt } = await described(await shot(tags), 'Europe/Paris');
    expect(capturedAt).toBe(expected && Date.parse(expected));
  });

  test('two bodies of one model are two cameras', async () => {
    const first = await described(await shot({ BodySerialNumber: '1', FNumber: '28/10', ISOSpeedRatings: '800' }));
    const second = await described(await shot({ BodySerialNumber: '2' }));
    expect(first.details).toMatchObject({ camera: 'NIKON Z 6', aperture: 2.8, iso: 800, lens: null });
    expect(first.cameraId).not.toBe(second.cameraId);
  });

  test('a cut-off file gives its metadata and the reason, without its path', async () => {
    const whole = await shot({ DateTimeOriginal });
    const result = await described(whole.subarray(0, whole.length - 1500));
    expect(result).toMatchObject({ thumb: null, capturedAt: Date.parse('2026-06-20T15:04:05Z') });
    expect(result.error).toBe('This photo is damaged or incomplete, and cannot be shown.');
  });
});

describe('refusals', () => {
  test('other files are named by type', async () => {
    expect(await inspectFile(await patches().gif().toBuffer())).toMatchObject({ kind: null, otherType: 'image/gif' });
    expect(await inspectFile(await saved(Buffer.alloc(0)))).toMatchObject({
      kind: null,
      otherType: null,
      pixels: null,
    });
    await expect(openImage(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).rejects.toMatchObject({
      code: 'not-a-photo',
    });
  });

  test('over 200 megapixels is refused from the header', async () => {
    const jpeg = await patches().jpeg().toBuffer();
    const size = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    jpeg.writeUInt16BE(15_000, size);
    jpeg.writeUInt16BE(15_000, size + 2);
    expect((await inspectFile(jpeg)).pixels).toBe(225_000_000);
    await expect(openImage(jpeg)).rejects.toMatchObject({ code: 'too-many-pixels' });
  });

  test.each([false, true])(
    'a JPEG without its end marker is shown, unless it lacks rows (progressive: %s)',
    async (progressive) => {
      const jpeg = await patches().jpeg({ progressive, quality: 95 }).toBuffer();
      expectPatches(await decodeImage(jpeg.subarray(0, -2)));
      await expect(decodeImage(jpeg.subarray(0, jpeg.length >> 1))).rejects.toMatchObject({ code: 'undecodable' });
    },
  );

  test('a cut-off HEIC is refused', async () => {
    const heic = await fixture('patches-p3-rotated.heic');
    await expect(decodeImage(heic.subarray(0, -10))).rejects.toMatchObject({ code: 'undecodable' });
  });

  test('a RAW with only an index thumbnail, or with a picture larger than any camera embeds, has no preview', async () => {
    const small = await patches(PATCHES, 160, 80).jpeg().toBuffer();
    const giant = Buffer.from(small);
    giant.writeUInt32BE(14_000 * 0x10001, giant.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    for (const jpeg of [small, giant]) {
      await expect(openImage(fakeNef(1, jpeg))).rejects.toMatchObject({ code: 'no-preview' });
    }
  });

  test('damaged files decode or fail with a reason, and never otherwise', async () => {
    const jpeg = await patches()
      .withExif({ IFD0: { Make: 'Canon' } })
      .jpeg()
      .toBuffer();
    const files = [jpeg, fakeNef(6, jpeg), await patches().png().toBuffer(), await patches().webp().toBuffer()];
    const damage = fc.array(fc.tuple(fc.nat(900), fc.nat(255)), { maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), damage, fc.nat(12_000), async (file, changes, length) => {
        const bytes = Buffer.from(file.subarray(0, length));
        for (const [at, value] of changes) bytes[at] = value;
        await inspectFile(bytes);
        return decodeImage(bytes, { maxEdge: 64 }).then(
          ({ data, width, height }) => data.length === width * height * 3,
          isFileFault,
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('encoders', () => {
  const NO_CREDITS = { creators: [], copyright: null, credit: null, usageTerms: null, website: null, cameraTime: null };

  test('a delivery JPEG keeps the credits and nothing else', async () => {
    const credits = { ...NO_CREDITS, copyright: '© 2026 José <Studio> & Co (UK)', creators: ['山田'] };
    const original = await (
      await storedAs(6)
    )
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD2: { BodySerialNumber: 'SERIAL123' }, IFD3: { GPSMapDatum: 'SECRETPLACE' } })
      .jpeg()
      .toBuffer();
    expect(original.includes('SERIAL123') && original.includes('SECRETPLACE')).toBe(true);

    const delivered = await encodeDelivery((await openImage(original)).pipeline(), { credits });
    expect(delivered.includes('SERIAL123') || delivered.includes('SECRETPLACE')).toBe(false);
    expect((await sharp(delivered).metadata()).icc).toBeDefined();
    const reopened = await openImage(delivered);
    expect(reopened.metadata).toMatchObject({ orientation: 1, credits });
    expectPatches(await reopened.decode());
  });

  test('one credit alone is kept', async () => {
    const credits = { ...NO_CREDITS, creators: ['Ana'] };
    expect((await openImage(await encodeDelivery(patches(), { credits }))).metadata.credits).toEqual(credits);
  });

  test('a preview is at most 2048 px and is never enlarged', async () => {
    expect((await sharp(await encodePreview(patches(PATCHES, 3000, 1500))).metadata()).width).toBe(2048);
    expect((await sharp(await encodePreview(patches())).metadata()).width).toBe(800);
  });
});
