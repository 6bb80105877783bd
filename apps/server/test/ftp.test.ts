import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { basename, join } from 'node:path';
import { kindOfName } from '@gallery/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { FileEnds } from '../src/features/ftp/whole';
import { type Account, sample, startTestServer, type TestServer, tinyJpeg, until } from './support';
import { ftpClient, ftpEvent, kept } from './support/ftp';
import { freePorts } from './support/network';
import { rawAround } from './support/raw-files';

/** Below the ports that the system hands out. */
const PASSIVE = [24_100, 24_160] as const;
let server: TestServer;
let owner: Account;
let port: number;

beforeAll(async () => {
  port = (await freePorts(1))[0]!;
  server = await startTestServer({ FTP_PORT: String(port), FTP_PASSIVE_PORTS: PASSIVE.join('-') });
  owner = await server.signUp();
});
afterAll(() => server.close());

async function shoot() {
  const event = await ftpEvent(owner);
  async function camera(login = event.issued.ftp) {
    const client = await ftpClient(port, login);
    onTestFinished(() => void client.control.destroy());
    return client;
  }
  return { ...event, camera };
}

test('a camera shows as connected, and its shots carry its key’s name', async () => {
  const { id, issued, camera } = await shoot();
  const { put, passivePort } = await camera({
    user: issued.ftp.user.toUpperCase(),
    password: issued.ftp.password.toUpperCase(),
  });
  expect(await put('DSC_0001.JPG', await tinyJpeg())).toMatch(/^226/);
  expect(await owner.photos(id)).toMatchObject([{ shooter: 'Second', uploadState: 'uploaded' }]);
  const sessions = async () => (await owner.api('GET /events/:id/tether', { params: { id } })).sessions;
  await until(async () => (await sessions())[0]?.shotsReceived === 1);
  expect(await sessions()).toMatchObject([{ link: 'ftp', state: 'connected', shooter: 'Second' }]);
  const offered = await passivePort();
  expect(offered >= PASSIVE[0] && offered <= PASSIVE[1]).toBe(true);
  expect((await owner.api('GET /events/:id/keys', { params: { id } })).ftpServer).toMatchObject({
    host: '127.0.0.1',
    port,
  });
});

// Modelled on the choices in each brand's FTP menu, not recorded from a camera.
const HABITS = {
  'Canon: active mode, its own folders, and a login for each file': {
    names: ['0L4A0001.CR3', '0L4A0001.WAV', '0L4A0001.JPG'],
    before: ['PWD', 'MKD A', 'CWD A', 'MKD DCIM', 'CWD DCIM', 'MKD 100EOSR5', 'CWD 100EOSR5', 'TYPE I'],
    isActive: true,
    repeatAs: '0L4A0001_1.JPG',
  },
  'Sony: whole paths, and a look for the name first': {
    names: ['/A/DCIM/100MSDCF/DSC00001.JPG', '/A/DCIM/100MSDCF/DSC00001.ARW'],
    before: ['OPTS UTF8 ON', 'PWD', 'MKD /A/DCIM/100MSDCF', 'TYPE I'],
    isActive: false,
    repeatAs: '/A/DCIM/100MSDCF/DSC00001_01.JPG',
  },
  'Nikon: a voice memo with the shot, and overwriting': {
    names: ['_DSC0001.NEF', '_DSC0001.JPG', '_DSC0001.WAV'],
    before: ['SYST', 'FEAT', 'CWD /', 'TYPE I', 'MODE S', 'STRU F', 'NOOP'],
    isActive: false,
    repeatAs: '_DSC0001.JPG',
  },
  'Fujifilm: a chosen folder': {
    names: ['DSCF0001.JPG', 'DSCF0001.RAF'],
    before: ['CWD \\wedding', 'PWD', 'TYPE I', 'ALLO 70000'],
    isActive: true,
    repeatAs: 'DSCF0001.JPG',
  },
};

test.each(Object.entries(HABITS))('%s gives one photo of a RAW+JPEG shot that is sent again', async (_, habit) => {
  const { id, camera, held } = await shoot();
  const jpeg = await tinyJpeg({ IFD2: { DateTimeOriginal: '2027:06:19 15:00:00' } });
  const rawName = habit.names.find((name) => kindOfName(name) === 'raw')!;
  const raw = rawAround(await sharp(jpeg).resize(900).keepExif().toBuffer(), rawName);
  for (const name of [...habit.names, habit.repeatAs]) {
    const bytes = name === rawName ? raw : name.endsWith('.WAV') ? Buffer.from('RIFF\x04\0\0\0WAVE') : jpeg;
    const { send, put, putActively } = await camera();
    for (const command of habit.before) expect(await send(command), command).toMatch(/^2/);
    expect(await send(`SIZE ${name}`)).toMatch(/^550/);
    expect(await (habit.isActive ? putActively : put)(name, bytes), name).toMatch(/^226/);
    expect([await send(`SIZE ${name}`), (await send('QUIT')).slice(0, 3)]).toEqual([`213 ${bytes.length}`, '221']);
  }
  await owner.analysed(id);
  const shown = basename(habit.names.find((name) => name.endsWith('.JPG'))!);
  await expect.poll(held).toEqual([kept(shown, jpeg), kept(shown, raw)].sort());
});

test('temporary names give way to real ones, and a file that is never renamed still arrives', async () => {
  const { id, camera, held } = await shoot();
  const { put, send } = await camera();
  const files = await Promise.all([tinyJpeg(), tinyJpeg(), tinyJpeg()]);
  for (const [index, temporary] of ['A_0.JPG.part', '\\DCIM\\FTP00001.TMP'].entries()) {
    expect(await put(temporary, files[index]!)).toMatch(/^226/);
    expect(await send(`SIZE ${temporary}`)).toBe(`213 ${files[index]!.length}`);
    await send(`DELE A_${index}.JPG`);
    await send(`RNFR ${temporary}`);
    expect(await send(`RNTO A_${index}.JPG`)).toMatch(/^250/);
  }
  await send('DELE A_1.JPG');
  expect(await put('A_2.TMP', files[2])).toMatch(/^226/);
  await send('QUIT');
  await until(async () => (await held()).filter((file) => file.endsWith('uploaded')).length === 3);
  expect(await held()).toEqual([kept('A_0.JPG', files[0]), kept('A_1.JPG', files[1]), kept('A_2.TMP', files[2])]);
  await until(async () => (await server.storedKeys(`events/${id}/ftp/`)).length === 0);
});

test('a cut transfer makes no photo, however it ends, and the repeat makes one', async () => {
  const { camera, held } = await shoot();
  const bytes = sample(2);
  const part = (share: number) => bytes.subarray(0, bytes.length * share);

  const closed = await camera();
  expect(await closed.put('IMG_1.JPG', part(0.5))).toMatch(/^426.*cut short/);
  expect(await closed.put('IMG_1.TMP', part(0.99))).toMatch(/^426.*cut short/);
  const reset = await closed.begin('IMG_1.JPG');
  reset.write(part(0.6), () => reset.resetAndDestroy());
  expect(await closed.reply()).toMatch(/^426/);
  (await closed.begin('IMG_1.JPG')).write(part(0.7));
  expect([await closed.send('ABOR'), await closed.reply()]).toEqual([
    expect.stringMatching(/^426/),
    expect.stringMatching(/^22/),
  ]);
  const killed = await camera();
  const data = await killed.begin('IMG_1.JPG');
  data.write(part(0.8), () => killed.control.destroy());
  await new Promise((resolve) => data.on('close', resolve));
  expect(await held()).toEqual([]);

  expect(await closed.put('IMG_1.JPG', bytes)).toMatch(/^226/);
  expect(await held()).toEqual([kept('IMG_1.JPG', bytes)]);
});

test('what is no photo is refused, and a file that is damaged on the card does not block the camera for ever', async () => {
  const { camera, held } = await shoot();
  const { put } = await camera();
  for (const name of ['C0001.MP4', 'NOTES.JPG'])
    expect(await put(name, Buffer.from('not a photo'))).toMatch(/^5.* photo\.$/);
  expect(await put('EMPTY.JPG', Buffer.alloc(0))).toMatch(/^5.*empty/);
  const damaged = sample(3).subarray(0, 50_000);
  const replies = [];
  for (let tries = 0; tries < 3; tries++) replies.push((await put('IMG_1.JPG', damaged)).slice(0, 3));
  expect([replies, await held()]).toEqual([['426', '426', '226'], [kept('IMG_1.JPG', damaged)]]);
});

test('data connections are with the client’s own address only', async () => {
  const { camera } = await shoot();
  const { send, passivePort, begin, reply } = await camera();
  for (const command of [
    'PORT 127,0,0,2,200,10',
    'EPRT |1|127.0.0.2|51210|',
    'EPRT |1|localhost|51210|',
    'PORT 127,0,0,1,0,0',
  ])
    expect(await send(command)).toMatch(/^5/);
  const dataPort = await passivePort();
  // Only Linux has a second loopback address without setting one up.
  if (process.platform === 'linux')
    await once(connect({ host: '127.0.0.1', port: dataPort, localAddress: '127.0.0.2' }).resume(), 'close');
  (await begin('IMG_1.JPG', dataPort)).end(await tinyJpeg());
  expect(await reply()).toMatch(/^226/);
});

test('odd commands get an answer, and a command may arrive in pieces', async () => {
  const { camera } = await shoot();
  const stranger = await ftpClient(port);
  for (const command of ['PASV', 'LIST', 'STOR A.JPG', 'PORT 127,0,0,1,200,10'])
    expect(await stranger.send(command)).toMatch(/^5/);
  expect(await stranger.send('A'.repeat(5000))).toBe('closed');
  const { send, control } = await camera();
  for (const command of ['OPTS', 'PORT', 'EPRT', 'STOR', 'SIZE', 'RNTO x', 'RETR x', 'REST 5', 'LIST', '']) {
    expect(await send(command), command).toMatch(/^[45]/);
  }
  await new Promise((resolve) => control.write('CWD ../..', resolve));
  await send('/DCIM');
  expect(await send('PWD')).toBe('257 "/DCIM"');
});

test('a revoked key stops a camera that is logged in, and guessing locks only that login', async () => {
  const [first, second] = [await shoot(), await shoot()];
  const { put } = await first.camera();
  await owner.api('DELETE /events/:id/keys/:keyId', { params: { id: first.id, keyId: first.issued.id } });
  expect(await put('IMG_1.JPG', await tinyJpeg()).catch(String)).not.toMatch(/^226/);
  expect([(await first.camera()).welcome, await first.held()]).toEqual([expect.stringMatching(/^530/), []]);

  const guessed = await shoot();
  for (let guess = 0; guess < 10; guess++) await guessed.camera({ ...guessed.issued.ftp, password: `guess${guess}` });
  expect((await guessed.camera()).welcome).toMatch(/^530 Too many/);
  expect((await second.camera()).welcome).toMatch(/^230/);
});

describe('telling a cut file from a whole one', () => {
  function isCut(bytes: Buffer) {
    const ends = new FileEnds();
    for (let at = 0; at < bytes.length; at += 65_536) ends.add(bytes.subarray(at, at + 65_536));
    return ends.isCut;
  }
  function expectTold(name: string, bytes: Buffer) {
    const cuts = [0.002, 0.1, 0.5, 0.9].map((share) => isCut(bytes.subarray(0, Math.max(40, bytes.length * share))));
    expect([isCut(bytes), cuts], name).toEqual([false, [true, true, true, true]]);
  }

  test.each(['jpeg', 'png', 'webp', 'avif', 'tiff'] as const)('works for %s', async (format) => {
    expectTold(format, await sharp(sample(1)).resize(200).toFormat(format).toBuffer());
  });

  test.each(['A.CR3', 'A.NEF', 'A.RAF'])('works for %s, wherever it is cut', async (name) => {
    const bytes = rawAround(await tinyJpeg(), name);
    const lengths = Array.from({ length: bytes.length - 16 }, (_, index) => 16 + index);
    const tried = lengths.filter((length) => length < 10_000 || length > bytes.length - 20);
    expect([isCut(bytes), tried.filter((length) => !isCut(bytes.subarray(0, length)))]).toEqual([false, []]);
  });

  const corpus = process.env.PHOTO_CORPUS;
  if (!corpus) console.warn('NOT RUN: real cameras’ files were not cut, because PHOTO_CORPUS names no folder.');
  test.skipIf(!corpus)('works for real cameras’ files', () => {
    const names = readdirSync(corpus!, { recursive: true, encoding: 'utf8' }).filter(
      (name) => kindOfName(name) && !name.endsWith('.jpg'),
    );
    expect(names.length).toBeGreaterThan(5);
    for (const name of names) {
      const bytes = readFileSync(join(corpus!, name));
      // ExifTool's sample was shortened with its offsets put right.
      if (name.includes('truncated') && !name.includes('exiftool')) expect(isCut(bytes), name).toBe(true);
      else if (name.includes('exiftool')) expect(isCut(bytes), name).toBe(false);
      else expectTold(name, bytes);
    }
  });

  test('never throws, whatever follows a known start', () => {
    const starts = [
      '\xff\xd8\xff',
      'II*\0\x08\0\0\0',
      'MM\0*',
      'FUJIFILMCCD-RAW',
      '\0\0\0\x10ftypheic',
      'RIFF0000WEBP',
    ];
    const rest = fc.uint8Array({ maxLength: 300, max: 20, size: 'max' });
    const check = (start: string, bytes: Uint8Array) =>
      typeof isCut(Buffer.concat([Buffer.from(start, 'latin1'), bytes])) === 'boolean';
    fc.assert(fc.property(fc.constantFrom(...starts), rest, check), { seed: 21, numRuns: 2000 });
  });
});
