import { expect, test } from 'vitest';
import { isPair, kindOfFile, weighFiles, type PhotoFile } from '../src';

const head = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

test.each([
  ['a.heic', '\xff\xd8\xff\xe1', 'jpeg'],
  ['no extension', '\x89PNG\r\n', 'png'],
  ['a.jpg', '\0\0\0\x1cftypmif1\0\0\0\0mif1avif', 'avif'],
  ['a.HIF', '\0\0\0\x18ftypheix', 'heif'],
  ['a.tif', 'MM\0*\0\0\0\x08', 'tiff'],
  ['a.NEF', 'MM\0*\0\0\0\x08', 'raw'],
  ['damaged.jpg', '\0\0\0\0\x91\x03', 'jpeg'],
  ['damaged.bin', '\0\0\0\0\x91\x03', null],
  ['fake.jpg', 'Milk, eggs\n', null],
  ['film.jpg', '\0\0\0\x18ftypmp42', null],
  ['._IMG_1.JPG', '\0\x05\x16\x07\0\x02', null],
])('what %s is', (name, start, kind) => expect(kindOfFile(name, head(start))).toBe(kind));

test('a pair is a RAW and a picture of one name, moment and camera', () => {
  const raw = { name: 'dsc_1.NEF', at: 0, cameraId: 'A' };
  expect(isPair(raw, { name: 'DSC_1.jpg', at: 2000 })).toBe(true);
  for (const other of [{ at: 2001 }, { name: 'DSC_2.jpg' }, { name: 'DSC_1.dng' }, { cameraId: 'B' }]) {
    expect(isPair(raw, { name: 'DSC_1.jpg', at: 0, ...other })).toBe(false);
  }
});

test("only the camera's own bytes make a shot safe, and a preview is never exported", () => {
  const file = (role: PhotoFile['role'], more: Partial<PhotoFile> = {}) =>
    ({ role, sha256: role, uploadState: 'uploaded', error: null, hasPreview: false, ...more }) as PhotoFile;
  const waiting = file('camera', { uploadState: 'queued', hasPreview: true });
  expect(weighFiles([waiting], null)).toMatchObject({
    shown: { role: 'preview' },
    exported: null,
    uploadState: 'queued',
  });
  expect(weighFiles([waiting, file('finished')], 'finished')).toMatchObject({
    shown: { role: 'finished' },
    uploadState: 'queued',
  });
  expect(weighFiles([file('camera', { error: 'Damaged' }), file('raw')], null).shown?.role).toBe('raw');
  expect(weighFiles([file('camera'), file('finished', { uploadState: 'failed' })], 'finished')).toMatchObject({
    shown: { role: 'camera' },
    uploadState: 'uploaded',
  });
});
