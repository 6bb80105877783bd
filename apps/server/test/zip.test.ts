import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import yauzl from 'yauzl';
import { numberedStem, safeName, uniqueNames } from '../src/downloads/file-names';
import { MISSING_FILES_NOTE, streamZip, type ZipEntry } from '../src/downloads/zip';
import { listEntries, readZip } from './read-zip';

const MIB = 2 ** 20;
const entry = (names: string | string[], open: () => any): ZipEntry => ({
  names: [names].flat(),
  modifiedAt: new Date('2026-06-20T12:00:00Z'),
  open: async () => open(),
});
const text = (value: string) => Readable.from([Buffer.from(value)]);

test('a file that cannot be opened is named in a note, and the rest arrive', async () => {
  const render = vi.fn(() => Buffer.from('bytes'));
  const zip = streamZip([
    entry(['Zoë/1.jpg', '山田/1.jpg'], render),
    entry('2.jpg', () => Promise.reject(new Error('ENOENT /secret/path'))),
    entry(['a/3.cr3', 'b/3.cr3'], () => text('stream')),
  ]);
  const files = Object.fromEntries([...(await readZip(await buffer(zip)))].map(([name, bytes]) => [name, `${bytes}`]));
  expect(files).toEqual({
    'Zoë/1.jpg': 'bytes',
    '山田/1.jpg': 'bytes',
    'a/3.cr3': 'stream',
    'b/3.cr3': 'stream',
    [MISSING_FILES_NOTE]: expect.stringMatching(/2\.jpg: The stored file could not be read\.\r\n$/),
  });
  expect(render).toHaveBeenCalledOnce();
});

test('a file that breaks halfway fails the download', async () => {
  async function* broken() {
    yield Buffer.from('half');
    throw new Error('disk error');
  }
  await expect(buffer(streamZip([entry('1.jpg', () => Readable.from(broken()))]))).rejects.toThrow('disk error');
});

test('a reader that stalls holds the work back, and one that leaves closes every file', async () => {
  const opened: Readable[] = [];
  const entries = Array.from({ length: 100 }, (_, index) =>
    entry(`${index}.jpg`, () => {
      opened.push(Readable.from(Array(64).fill(Buffer.alloc(MIB)), { objectMode: false }));
      return opened.at(-1);
    }),
  );
  const zip = streamZip(entries, { lookAhead: 2 });
  await vi.waitUntil(() => opened[0]?.isPaused() && zip.readableLength > 0, { timeout: 30_000 });
  zip.destroy();
  await vi.waitUntil(() => opened.every((source) => source.destroyed), { timeout: 30_000 });
  expect(opened).toHaveLength(3);
});

test('a ZIP over 4 GiB streams in flat memory, and its last file can be read', async () => {
  const block = Buffer.alloc(MIB, 1);
  let made = 0;
  function* content() {
    for (let count = 0; count < 100; count++, made += MIB) yield block;
  }
  const entries = Array.from({ length: 41 }, (_, index) =>
    entry(`${index}.cr3`, () => Readable.from(content(), { objectMode: false })),
  );
  let [size, mostHeld, tail] = [0, 0, Buffer.alloc(0)];
  for await (const chunk of streamZip([...entries, entry('last.txt', () => text('the end'))])) {
    size += chunk.length;
    mostHeld = Math.max(mostHeld, made - size);
    if (size > 4099 * MIB) tail = Buffer.concat([tail, chunk]);
  }
  expect(size).toBeGreaterThan(2 ** 32);
  expect(mostHeld).toBeLessThan(20 * MIB);

  class TailReader extends yauzl.RandomAccessReader {
    _readStreamForRange(start: number, end: number) {
      return Readable.from([setImmediate(tail.subarray(start - size + tail.length, end - size + tail.length))]);
    }
  }
  const zip: any = await promisify(yauzl.fromRandomAccessReader as any)(new TailReader(), size, { autoClose: false });
  const listed = await listEntries(zip);
  expect(listed).toHaveLength(42);
  expect(`${await buffer(await promisify(zip.openReadStream.bind(zip))(listed.at(-1)))}`).toBe('the end');
});

test('any text becomes one safe name, and no two collide', () => {
  const awkward = fc.constantFrom(
    '..',
    '../up',
    'CON',
    ' nul ',
    'a.',
    'A',
    'a',
    'a (2)',
    'é',
    'e\u0301',
    'C:\\x',
    '\u202egpj',
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 300, size: 'max' }))), (labels) => {
      const unique = uniqueNames();
      const names = labels.map((label) => unique(safeName(label, 'Subject')));
      expect(new Set(names.map((name) => name.normalize('NFC').toLowerCase())).size).toBe(labels.length);
      for (const name of names) {
        expect(name).not.toMatch(/^$|[/\\:*?"<>|\p{Cc}\u202e]|^[. ]|[. ]$|^(con|nul)$/iu);
        expect(Buffer.byteLength(name)).toBeLessThan(220);
      }
    }),
    { seed: 5 },
  );
  expect([numberedStem(6, 40, 'IMG_0001.JPG'), numberedStem(6, 1200, '../x.cr3')]).toEqual(['007_IMG_0001', '0007__x']);
});

test('other work gets a turn between the small files of a ZIP', async () => {
  let [written, writtenByThen] = [0, Infinity];
  const entries = Array.from({ length: 50 }, (_, index) => entry(`${index}.xmp`, () => Buffer.from('x')));
  void setImmediate().then(() => (writtenByThen = written));
  await buffer(streamZip(entries, { onEntry: () => written++ }));
  expect(writtenByThen).toBeLessThan(5);
});
