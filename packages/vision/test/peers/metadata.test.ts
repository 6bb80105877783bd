// exiftool writes what we read, and reads what we write.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { encodeDelivery, openImage } from '../../src';
import { captureInstant, readCameraTime } from '../../src/image/capture-time';
import { describeFile } from '../../src/image/describe';
import { renderForPrint } from '../../src/image/print';
import { patches } from '../patches';

const folder = mkdtempSync(join(tmpdir(), 'metadata-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(bytes: Uint8Array, extension = 'jpg') {
  const path = join(folder, `${crypto.randomUUID()}.${extension}`);
  writeFileSync(path, bytes);
  return path;
}

async function tagged(format: string, tags: string[]) {
  const bytes =
    format === 'heic'
      ? readFileSync(new URL('../fixtures/patches-p3-coded.heic', import.meta.url))
      : await patches(undefined, 128, 64)
          .toFormat(format as any)
          .toBuffer();
  const path = saved(bytes, format);
  execFileSync('exiftool', ['-q', '-overwrite_original', ...tags.map((tag) => `-${tag}`), path]);
  return path;
}

const described = (path: string) => describeFile({ path, timeZone: 'Europe/Berlin' });
const readBack = (jpeg: Uint8Array) =>
  JSON.parse(execFileSync('exiftool', ['-json', '-G0', saved(jpeg)], { encoding: 'utf8' }))[0];

const SHOT = 'EXIF:DateTimeOriginal=2026:06:20 15:00:00';

test.each([
  ["the last change's offset", [SHOT, 'EXIF:ModifyDate=2026:11:02 10:00:00', 'EXIF:OffsetTime=+01:00'], '13:00:00.000'],
  ['an offset and no other date', [SHOT, 'EXIF:OffsetTime=+01:00'], '13:00:00.000'],
  ["the same moment's offset", [SHOT, 'EXIF:ModifyDate=2026:06:20 15:00:00', 'EXIF:OffsetTime=-04:00'], '19:00:00.000'],
  ['its offset in XMP', [SHOT, 'XMP-photoshop:DateCreated=2026:06:20 15:00:00.25+05:30'], '09:30:00.250'],
  ['a later date in XMP', [SHOT, 'XMP-xmp:CreateDate=2026:11:02 10:00:00+01:00'], '13:00:00.000'],
  ['XMP alone', ['XMP-exif:DateTimeOriginal=2026:06:20 15:00:00+02:00'], '13:00:00.000'],
  ['XMP without seconds', ['XMP-photoshop:DateCreated=2026:06:20 15:00'], '13:00:00.000'],
  ['XMP in UTC', ['XMP-xmp:CreateDate=2026:06:20 15:00:00Z'], '15:00:00.000'],
  ['IPTC alone', ['IPTC:DateCreated=2026:06:20', 'IPTC:TimeCreated=15:00:00-07:00'], '22:00:00.000'],
  ['a day alone', ['IPTC:DateCreated=2026:06:20'], '10:00:00.000'],
])('a shot with %s', async (_, tags, time) => {
  expect((await described(await tagged('jpeg', tags))).capturedAt).toBe(Date.parse(`2026-06-20T${time}Z`));
});

test('any text as a date gives a real time or none', () => {
  const text = fc.oneof(
    fc.string(),
    fc.stringMatching(/^\d{4}[:-]\d\d[:-]\d\d([ T]\d\d:\d\d(:\d\d)?(\.\d+)?(Z|[+-]\d\d:?\d\d)?)?$/),
  );
  fc.assert(
    fc.property(text, text, (inExif, inXmp) => {
      const time = readCameraTime({
        exif: { DateTimeOriginal: { value: [inExif] } },
        xmp: { DateCreated: { value: inXmp } },
        iptc: {},
      });
      return time === null || Number.isFinite(captureInstant(time, 'UTC'));
    }),
    { seed: 20, numRuns: 2000 },
  );
});

describe.each(['jpeg', 'png', 'webp', 'tiff', 'avif', 'heic'])("an editor's %s", (format) => {
  test('keeps its credits, time and marks in a print export, and loses its place and serial number', async () => {
    const path = await tagged(format, [
      ...['XMP-dc:Creator=Zoë', 'XMP-dc:Creator=山田, jr', 'XMP-dc:Rights=© Müller & Söhne <2026>'],
      ...[
        'XMP-photoshop:Credit=Agency',
        'XMP-xmpRights:UsageTerms=Personal use',
        'XMP-iptcCore:CreatorWorkURL=https://example.com',
      ],
      ...[
        'XMP-xmp:Rating=5',
        'XMP-xmp:Label=Blue',
        'XMP-xmp:CreatorTool=Adobe Lightroom',
        'XMP-crs:RawFileName=IMG_7.CR3',
      ],
      ...[
        SHOT,
        'EXIF:OffsetTimeOriginal=+02:00',
        'EXIF:SerialNumber=SN998877',
        'EXIF:GPSLatitude=10',
        'XMP-exif:GPSLongitude=10',
      ],
    ]);
    const { marks, origin, converted } = await described(path);
    expect(marks).toEqual({ rating: 5, label: 'Blue', rejected: false });
    expect(origin).toEqual({ originalName: 'IMG_7.CR3', software: 'Adobe Lightroom', isEdited: true });

    const tags = readBack(await renderForPrint({ path: converted ? saved(converted) : path }));
    expect(tags).toMatchObject({
      'EXIF:DateTimeOriginal': '2026:06:20 15:00:00',
      'EXIF:OffsetTimeOriginal': '+02:00',
      'XMP:Creator': ['Zoë', '山田, jr'],
      'XMP:Rights': '© Müller & Söhne <2026>',
      'XMP:Credit': 'Agency',
      'XMP:UsageTerms': 'Personal use',
      'XMP:Rating': 5,
      'XMP:Label': 'Blue',
    });
    expect(JSON.stringify(tags)).toContain('https://example.com');
    expect(JSON.stringify(tags)).not.toMatch(/GPS|SN998877/);
  });
});

test.each(['jpeg', 'tiff'])("credits in a %s's IPTC alone reach a guest, and the stars do not", async (format) => {
  const opened = await openImage(
    await tagged(format, [
      'IPTC:By-line=Zoë',
      'IPTC:CopyrightNotice=(c) Studio',
      'IPTC:Credit=Agency',
      'XMP-xmp:Rating=2',
    ]),
  );
  const tags = readBack(await encodeDelivery(opened.pipeline(), { credits: opened.metadata.credits }));
  expect(tags).toMatchObject({ 'XMP:Creator': 'Zoë', 'XMP:Rights': '(c) Studio', 'XMP:Credit': 'Agency' });
  expect(tags).not.toHaveProperty(['XMP:Rating']);
});

test.each([
  ['XMP-xmp:Rating=-1', { rating: null, rejected: true }],
  ['XMP-xmpDM:Good=false', { rating: null, rejected: true }],
  ['XMP-xmp:Rating=0', { rating: null, rejected: false }],
  ['EXIF:Rating=4', { rating: 4, rejected: false }],
])('%s is read, and survives an export', async (tag, marks) => {
  const path = await tagged('jpeg', [tag]);
  for (const file of [path, saved(await renderForPrint({ path }))])
    expect((await described(file)).marks).toMatchObject(marks);
});
