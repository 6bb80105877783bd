import type { Photo, PhotoFile } from '@gallery/contract';
import type { UploadItem } from '@gallery/uploads';
import fc from 'fast-check';
import { momentsOf } from '@/features/books/moments';
import { formatOffset, parseOffset } from '@/features/stream/clock-offset';
import { inverseOf } from '@/features/photos/feed/patches';
import { PhotoSet } from '@/features/photos/feed/photo-set';
import { buildTiles } from '@/features/photos/feed/tiles';
import { describeSafety, tallyShots } from '@/features/stream/safety';
import { describeExposure } from '@/features/viewer/capture';
import { photoAt, uploadAt } from './support/stream';

function stream(photos: Photo[], uploads: UploadItem[]) {
  const set = new PhotoSet();
  set.merge(photos);
  set.markComplete();
  const view = set.view();
  const tiles = buildTiles(view, uploads);
  return { ids: tiles.map((tile) => tile.id), ...tallyShots(tiles, view.counts) };
}

const file = (sha256: string, uploadState: string) => ({ sha256, uploadState }) as PhotoFile;

test('a local file is one tile, before and after the server has it', () => {
  const local = uploadAt(2, 'A.JPG');
  const announced = photoAt(2, { id: 'A.JPG', uploadState: 'queued', files: [file('a', 'queued')] });
  const others = [photoAt(1), photoAt(3)];
  const ids = ['p3', 'A.JPG', 'p1'];
  expect(stream(others, [local])).toMatchObject({ ids, received: 3, safe: 2 });
  // The socket can bring the photo before the announcement's reply does.
  expect(stream([...others, announced], [local])).toMatchObject({ ids, received: 3, safe: 2 });
  const confirmed = { ...local, state: 'uploaded', sha256: 'a' } as const;
  expect(stream([...others, announced], [confirmed])).toMatchObject({ ids, received: 3, safe: 3 });
});

test('RAW and JPEG are one shot, safe only when both are', () => {
  const [jpeg, raw] = [uploadAt(1, 'A.JPG'), uploadAt(2, 'a.cr3')];
  expect(stream([], [raw, jpeg])).toMatchObject({ ids: ['A.JPG'], received: 1, safe: 0 });

  const photo = photoAt(1, {
    id: 'A.JPG',
    cameraFileName: 'A.JPG',
    files: [{ ...file('a', 'uploaded'), kind: 'jpeg' }],
  });
  const sent = { ...jpeg, state: 'uploaded', photoId: 'A.JPG', sha256: 'a' } as const;
  expect(stream([photo], [raw, sent])).toMatchObject({ ids: ['A.JPG'], safe: 0 });
  // The JPEG has left the queue, and the network went before the RAW was announced.
  expect(stream([photo], [raw])).toMatchObject({ ids: ['A.JPG'], safe: 0 });
  expect(stream([], [jpeg, uploadAt(9, 'A.CR3')]).received).toBe(2);
});

test('a RAW that the server has joined to another photo follows it', () => {
  const photos = [photoAt(1), photoAt(9, { mergedInto: 'p1', deleted: true })];
  expect(stream(photos, [uploadAt(9, 'B.CR3', { photoId: 'p9' })])).toMatchObject({
    ids: ['p1'],
    received: 1,
    safe: 0,
  });
});

const NOTHING_ELSE = { failed: 0, elsewhere: 0, pairs: 0, importing: 0, onCard: 0 };

test('the header never says that all is safe while it is not, or is not known', () => {
  const queue = { waiting: 0, failed: 0, paused: false, held: null, timeLeft: null };
  const say = (tally: object, known = true) =>
    describeSafety({ received: 5000, live: 0, safe: 5000, ...NOTHING_ELSE, known, ...tally }, queue);
  expect(say({})).toMatchObject({ kind: 'safe', title: 'All 5,000 safe' });
  expect(say({ safe: 4998 })).toMatchObject({ kind: 'moving', title: '4,998 of 5,000 safe' });
  expect(say({ safe: 4998, failed: 1 })).toMatchObject({ kind: 'failed', detail: '1 upload failed' });
  expect(say({ onCard: 3 })).toEqual({ kind: 'held', title: '5,000 of 5,003 safe', detail: '3 still on the card' });
  expect(say({ importing: 2 })).toMatchObject({ kind: 'moving', detail: '2 files to import' });
  expect(say({}, false).kind).toBe('empty');
});

test('the header tells live from safe, and says why two files are one shot', () => {
  const queue = { waiting: 67, failed: 0, paused: false, held: null, timeLeft: 'about 40 min' };
  const say = (photos: Photo[], uploads: UploadItem[], waiting = 67) =>
    describeSafety({ ...NOTHING_ELSE, ...stream(photos, uploads), known: true }, { ...queue, waiting });
  const previewed = photoAt(2, { shown: 'preview', uploadState: 'queued' });
  expect(say([photoAt(1), previewed], [uploadAt(2, 'B.JPG', { photoId: 'p2' }), uploadAt(3, 'C.JPG')])).toMatchObject({
    title: '2 live, 1 safe',
    detail: 'Uploading · about 40 min · 1 not live yet',
  });
  expect(say([previewed], [uploadAt(2, 'B.JPG', { photoId: 'p2' })]).detail).toBe('Sending originals · about 40 min');
  const files = [{ name: 'A.JPG' }, { name: 'A.CR3' }] as PhotoFile[];
  expect(say([photoAt(1, { files })], [], 0).detail).toBe('1 RAW+JPEG pair, counted once');
});

test('shots of one second are in the order of their names', () => {
  const photos = ['B', 'C', 'A'].map((name, n) => photoAt(1, { id: `p${n}`, cameraFileName: `${name}.JPG` }));
  expect(stream(photos, []).ids).toEqual(['p1', 'p0', 'p2']);
});

test("undo gives culling's verdicts back to culling, and the user's own back to the user", () => {
  const photos = [photoAt(1, { cullState: 'kept' }), photoAt(2, { cullState: 'kept', userOverride: true }), photoAt(3)];
  expect(inverseOf(photos, { cullState: 'rejected' })).toEqual([
    { photoIds: ['p1', 'p3'], patch: { cullState: 'pending' } },
    { photoIds: ['p2'], patch: { cullState: 'kept' } },
  ]);
});

test.each([
  ['', 0],
  [' +1H 5m ', 3_900_000],
  ['− 1,5 hours', -5_400_000],
  ['-0:00:30', -30_000],
  ['2 days 3 sec', 172_803_000],
  ['1:05', null],
  ['90', null],
  ['5 ms', null],
  ['1 month', null],
])('the clock offset "%s"', (text, ms) => expect(parseOffset(text)).toBe(ms));

test('a clock offset reads back as it was written', () => {
  fc.assert(
    fc.property(fc.integer({ min: -3e12, max: 3e12 }), (ms) => parseOffset(formatOffset(ms)) === ms),
    { seed: 1 },
  );
});

test('one photo from another year leaves a book the moments of its day', () => {
  const day = Array.from({ length: 60 }, (_, n) => ({ capturedAt: new Date(n * 600_000).toISOString() }));
  const moments = momentsOf([...day, { capturedAt: '2027-01-01T00:00:00.000Z' }]);
  expect(moments.flat()).toHaveLength(61);
  expect(moments.filter(({ length }) => length > 0).length).toBeGreaterThan(30);
});

test('exposure reads as a camera shows it', () => {
  const details = { focalLength: 85, aperture: 1.7999, exposureSeconds: 0.004, iso: 400 } as any;
  expect(describeExposure(details)).toBe('85 mm · f/1.8 · 1/250 s · ISO 400');
  expect(describeExposure({ ...details, focalLength: null, exposureSeconds: 0.6 })).toBe('f/1.8 · 0.6 s · ISO 400');
});
