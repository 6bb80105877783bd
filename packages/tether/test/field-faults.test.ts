import { BRANDS } from '@gallery/contract/rules';
import { describe, expect, it } from 'vitest';
import { describeProblem, TetherError, usbLink } from '../src';
import { simulatedUsb } from '../src/simulator';
import { cabled, EVENT_ID, photo, startSession } from './support';

const DELETE = 0x100b;
const DENIED = 0x200f;
const onCard = (body: { card: Map<number, { name: string }> }) =>
  [...body.card.values()].map(({ name }) => name).slice(1);

describe.each(BRANDS)('%s', (brand) => {
  it('is switched from host-only to saving on the card', async () => {
    const { body, connect, shoot } = cabled(brand, { hostOnly: true });
    const { names, notices } = await connect();
    await shoot('A_0001.JPG');
    expect([names(), onCard(body), notices()]).toEqual([['A_0001.JPG'], ['A_0001.JPG'], []]);
  });

  it('warns when card saving does not take, and still delivers each shot once', async () => {
    const { clock, body, connect, shoot } = cabled(brand, { hostOnly: 'stuck' });
    const { names, notices } = await connect();
    await shoot('A_0001.JPG', 'A_0001.DNG');
    await clock.advance(30_000);
    expect([names(), onCard(body), notices()]).toEqual([['A_0001.JPG', 'A_0001.DNG'], [], ['card-off']]);
    expect(body.requestCounts.has(DELETE)).toBe(false);
  });

  it('retries an object that answers Access Denied, and later shots still arrive', async () => {
    const { clock, body, connect, shoot } = cabled(brand);
    const { names, notices, states } = await connect();
    body.faults.refuse = (_, name) => (name === 'A_0001.JPG' ? DENIED : undefined);
    await shoot('A_0001.JPG');
    await shoot('A_0002.JPG');
    await clock.advance(5000);
    // A Sony offers only the head of its queue, so there the later shot waits its turn.
    expect([names(), notices()]).toEqual([brand === 'sony' ? [] : ['A_0002.JPG'], ['unreadable']]);
    body.faults.refuse = undefined;
    await clock.advance(30_000);
    expect([names().sort(), notices(), states()]).toEqual([
      ['A_0001.JPG', 'A_0002.JPG'],
      [],
      ['connecting', 'connected'],
    ]);
  });

  it('survives a cable knocked out in mid-transfer, with no partial file', async () => {
    const { clock, camera, body, connect } = cabled(brand, { pieceLength: () => 100_000 });
    const { saved, disk, states } = await connect();
    let sent = 0;
    body.faults.drop = (length) => camera.isReachable && (sent += length) > 1_500_000 && sent < 1_600_001;
    const file = photo('A_0001.JPG', 3_000_000);
    body.shoot([file]);
    await clock.advance(1000);
    expect([saved, disk.open, disk.largestPiece > 0]).toEqual([[], 0, true]);
    body.faults.drop = undefined;
    await clock.advance(6000);
    expect(saved).toMatchObject([{ hash: file.hash }]);
    expect(states()).toEqual(['connecting', 'connected', 'lost', 'connected']);
  });

  it('keeps the link alive and never takes the controls', async () => {
    const { clock, body, connect } = cabled(brand);
    const sent: { code: number; params: readonly number[]; at: number }[] = [];
    body.faults.refuse = ({ code, params }) => void sent.push({ code, params, at: clock.now() });
    await connect();
    await clock.advance(120_000);
    expect(Math.max(...sent.slice(1).map(({ at }, index) => at - sent[index]!.at))).toBeLessThanOrEqual(500);
    expect([0x911b, 0x90c2].filter((lock) => body.requestCounts.has(lock))).toEqual([]);
    expect(sent.filter(({ params }) => params[0] === 0xd25a)).toEqual([]);
    if (brand === 'canon') expect(body.requestCounts.get(0x911d)).toBeGreaterThanOrEqual(12);
  });

  it('shows progress while an iPhone catalogues the card for minutes, and leaves its session alone', async () => {
    let percent = 0;
    const { clock, body, connect, shoot } = cabled(brand, {}, { cataloguePercent: () => percent });
    const { session, names } = await connect();
    for (percent = 10; percent < 100; percent += 10) {
      await clock.advance(30_000);
      expect(session.snapshot).toMatchObject({ state: 'connecting', progress: { fraction: percent / 100 } });
    }
    await clock.advance(1000);
    await shoot('A_0001.JPG');
    void session.disconnect();
    await clock.advance(1000);
    expect(names()).toEqual(['A_0001.JPG']);
    expect([body.requestCounts.get(0x1002), body.requestCounts.get(0x1003)]).toEqual([1, undefined]);
  });
});

it('does not give up on an iPhone that catalogues again after a drop', async () => {
  let percent = 100;
  const { clock, camera, connect } = cabled('canon', {}, { cataloguePercent: () => percent });
  const { states } = await connect();
  percent = 5;
  camera.drop();
  for (; percent < 100; percent += 19) await clock.advance(60_000);
  await clock.advance(1000);
  expect(states()).toEqual(['connecting', 'connected', 'lost', 'connected']);
});

describe('Canon', () => {
  it.each([0xc181, 0xc1a7, 0xc1b6])(
    'is named from ObjectInfo when record %i carries a garbled name',
    async (record) => {
      const { body, connect, shoot } = cabled('canon');
      Object.assign(body, { announcesWith: record, announcedName: '\u0001ÿ/..' });
      const { saved } = await connect();
      const [file] = await shoot('IMG_0001.CR3');
      expect(saved).toMatchObject([{ name: 'IMG_0001.CR3', hash: file!.hash }]);
    },
  );

  it('gets its display back at Disconnect', async () => {
    const { clock, body, connect } = cabled('canon');
    const { session } = await connect();
    const sent: string[] = [];
    body.faults.refuse = ({ code, params }) => void sent.push(`${code.toString(16)}(${params})`);
    void session.disconnect();
    await clock.advance(1000);
    expect(sent).toEqual(['9114(0)', '9114(1)', '9115(0)', '1003()']);
  });
});

describe('Nikon', () => {
  it.each([
    ['extended polls', { pollOperations: [0x941c] }],
    ['plain polls', { pollOperations: [0x90c7] }],
    ['pushed events', { pollOperations: [] }],
    ['both at once', { repeatsEvents: true }],
  ])('delivers a shot once by %s', async (_, generation) => {
    const { body, connect, shoot } = cabled('nikon');
    Object.assign(body, generation);
    const { names } = await connect();
    await shoot('DSC_0001.JPG');
    expect(names()).toEqual(['DSC_0001.JPG']);
  });

  it('is never asked to pair over USB', async () => {
    const { body, connect } = cabled('nikon');
    body.pairing = 'waiting';
    const { states } = await connect();
    expect([states().at(-1), body.requestCounts.has(0x952b)]).toEqual(['connected', false]);
  });
});

describe('Sony', () => {
  it('is not read before it says that a file is ready', async () => {
    const { clock, body, connect, shoot } = cabled('sony');
    const { names } = await connect();
    body.stillWriting = true;
    await shoot('DSC00001.JPG', 'DSC00001.XML', 'DSC00001.ARW');
    expect(names()).toEqual([]);
    body.stillWriting = false;
    await clock.advance(1000);
    expect([names(), body.queue, body.crashed]).toEqual([['DSC00001.JPG', 'DSC00001.ARW'], [], false]);
  });

  it('is opened again after a stale session', async () => {
    let refusals = 1;
    const { clock, connect } = cabled('sony', {
      refuse: ({ code }) => (code === 0x9201 && refusals-- > 0 ? 0xa101 : 0),
    });
    const { states } = await connect();
    await clock.advance(1000);
    expect(states()).toEqual(['connecting', 'connected']);
  });
});

it('does not wait for ever on an iPhone that has stopped reading the card', async () => {
  const { clock, connect } = cabled('canon', {}, { cataloguePercent: () => 0 });
  const { session } = await connect();
  await clock.advance(125_000);
  expect(session.snapshot).toMatchObject({
    state: 'idle',
    problem: { message: expect.stringMatching(/^iOS has stopped/) },
  });
});

it.each([
  ['answer', false],
  ['transfer', true],
  ['session', true],
] as const)('connects to a camera in which a killed app left its %s', async (leftOver, needsReset) => {
  const { clock, connect, shoot } = cabled('nikon', { leftOver });
  const { session, names, states } = await connect();
  await clock.advance(2000);
  await shoot('DSC_0001.JPG');
  expect([states(), names()]).toEqual([['connecting', 'connected'], ['DSC_0001.JPG']]);
  expect(String(session.log).includes('resetting')).toBe(needsReset);
});

it.each([
  ['Canon EOS M50', 0x15],
  ['Canon EOS M6 Mark II', 1],
  ['Canon EOS R5', 1],
])('puts a %s in its own remote mode', async (model, mode) => {
  const { body, connect } = cabled('canon');
  body.identity.model = model;
  await connect();
  expect(body.remoteModes).toEqual([mode]);
});

it('keeps a log that tells what happened, and holds no names, addresses or serial numbers', async () => {
  const { clock, camera, body, connect, shoot } = cabled('canon');
  const { session, disk } = await connect();
  await shoot('CLIENT_0001.JPG');
  disk.beforeCommit = () =>
    Promise.reject(new Error("no room in '/home/ann/CLIENT_0002.JPG' at 10.0.0.7:15740, fe80::1 or cam.local"));
  await shoot('CLIENT_0002.JPG');
  camera.unplug();
  await clock.advance(70_000);
  const log = String(session.log);
  expect(log).toMatch(
    /Canon EOS R6 Mark III, firmware 1\.0[^]*0x9114\(0x0001\) 0x2001[^]*saved jpeg of 3000 bytes[^]*no room[^]*closed/,
  );
  expect(log).not.toMatch(new RegExp(`CLIENT|home|10\\.0\\.0|fe80|cam\\.local|${body.serial}`));
  expect(log.split('\n').length).toBeLessThan(120);
});

describe('Fujifilm', () => {
  it('that lists its card beside its queue has nothing fetched from the card, and nothing erased', async () => {
    const { clock, body, connect, shoot } = cabled('fujifilm');
    body.showsCard = true;
    body.preload(photo('EARLIER.JPG'), clock.now());
    const { names } = await connect();
    await shoot('DSCF0001.JPG');
    expect([names(), onCard(body), body.queue.size]).toEqual([['DSCF0001.JPG'], ['EARLIER.JPG', 'DSCF0001.JPG'], 0]);
  });

  it('drains RAW files from its queue, with shutter and dials left to the camera', async () => {
    const { body, connect, shoot } = cabled('fujifilm');
    const { names } = await connect();
    await shoot('DSCF0001.RAF', 'DSCF0001.JPG');
    expect([body.queue.size, body.setting(0xd207)]).toEqual([0, 1]);
    expect([names(), onCard(body)]).toEqual(Array(2).fill(['DSCF0001.RAF', 'DSCF0001.JPG']));
  });

  it('frees a slot only once the file is durable', async () => {
    const { clock, body, connect, shoot } = cabled('fujifilm');
    const { disk } = await connect();
    disk.beforeCommit = () => Promise.reject(new Error('ENOSPC'));
    await shoot('DSCF0001.JPG');
    disk.beforeCommit = () => new Promise((resolve) => clock.after(8000, resolve));
    await clock.advance(10_000);
    expect(body.requestCounts.has(DELETE)).toBe(false);
    await clock.advance(5000);
    expect(body.queue.size).toBe(0);
  });

  it('in card-reader mode never gets DeleteObject', async () => {
    const { clock, body, connect } = cabled('fujifilm', { wrongMode: true });
    body.preload(photo('DSCF0001.JPG'), clock.now());
    const { session, names } = await connect();
    await clock.advance(60_000);
    expect(session.snapshot).toMatchObject({ state: 'idle', problem: { code: 'wrong-mode' } });
    expect([body.requestCounts.has(DELETE), onCard(body), names()]).toEqual([false, ['DSCF0001.JPG'], []]);
  });

  it('nor gets it when it turns into a card reader with a download under way', async () => {
    const { clock, body, connect, shoot } = cabled('fujifilm');
    body.preload(photo('EARLIER.JPG'), clock.now());
    const { disk, names } = await connect();
    disk.beforeCommit = async () => void (body.faults.wrongMode = true);
    await shoot('DSCF0001.JPG');
    await clock.advance(30_000);
    expect([body.requestCounts.has(DELETE), onCard(body)]).toEqual([false, ['EARLIER.JPG', 'DSCF0001.JPG']]);
    expect(names()).toEqual(['DSCF0001.JPG']);
  });
});

describe('a camera that cannot be used', () => {
  async function problemOf({ clock, connect }: ReturnType<typeof cabled<any>>) {
    const { session } = await connect();
    await clock.advance(5000);
    expect(session.snapshot.state).toBe('idle');
    return describeProblem(session.snapshot.problem!);
  }

  it('names the setting to change', async () => {
    expect(await problemOf(cabled('sony', {}, { massStorage: true }))).toMatch(/^Wrong camera mode.*PC Remote/);
    expect(await problemOf(cabled('sony', { wrongMode: true }))).toMatch(/^Wrong camera mode.*PC Remote/);
    expect(await problemOf(cabled('nikon', { wrongMode: true }))).toMatch(/^Wrong camera mode.*Picture transfer/);
    expect(await problemOf(cabled('fujifilm', { wrongMode: true }))).toMatch(/^Wrong camera mode.*Tether Shooting/);
  });

  it('tells a missing camera from an unsupported one', async () => {
    const missing = cabled('canon');
    missing.camera.unplug();
    expect(await problemOf(missing)).toMatch(/^Camera not found/);
    const otherMake = cabled('nikon');
    otherMake.body.identity.manufacturer = 'Panasonic';
    for (const rig of [otherMake, cabled('canon', { wrongMode: true })]) {
      expect(await problemOf(rig)).toBe('This camera is not supported yet.');
    }
  });

  it('is not asked for again and again once the owner has refused', async () => {
    const { clock, camera, journal } = cabled('canon');
    const usb = simulatedUsb(camera);
    const { session, states } = startSession(usbLink({ brand: 'canon', eventId: EVENT_ID, usb, journal }), clock);
    await clock.advance(1000);
    let prompts = 0;
    usb.open = () => Promise.reject(new TetherError('permission', `Refusal ${++prompts}.`));
    camera.drop();
    await clock.advance(30_000);
    expect([states().at(-1), session.snapshot.problem?.code, prompts]).toEqual(['closed', 'permission', 1]);
  });

  it('is used anyway when only the wrong brand was picked', async () => {
    const { clock, camera, journal } = cabled('nikon');
    const link = usbLink({ brand: 'canon', eventId: EVENT_ID, usb: simulatedUsb(camera), journal });
    const { session } = startSession(link, clock);
    await clock.advance(1000);
    expect(session.snapshot).toMatchObject({ state: 'connected', brand: 'nikon' });
  });
});
