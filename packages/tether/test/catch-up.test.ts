import { namesInGap } from '@gallery/contract/gaps';
import { describe, expect, it } from 'vitest';
import { describeHeldBack } from '../src';
import { cabled, photo } from './support';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

describe.each(['canon', 'nikon'] as const)('catching up with a %s', (brand) => {
  it('leaves the card’s photos alone, and fetches those taken during a long battery swap', async () => {
    const { clock, camera, body, connect, shoot } = cabled(brand);
    for (const age of [DAY, 1000, -DAY]) body.preload(photo(`OLD_${age}.JPG`), clock.now() - age);
    const { session, names, notices } = await connect();
    await shoot('A_0001.JPG');
    camera.unplug();
    await shoot('A_0002.JPG');
    await clock.advance(20 * MINUTE);
    expect(session.snapshot.state).toBe('closed');

    body.renumber();
    camera.plugIn();
    session.connect();
    await clock.advance(1000);
    expect([names(), notices(), session.snapshot.shotsReceived]).toEqual([['A_0001.JPG', 'A_0002.JPG'], [], 2]);
  });

  it('keeps the baseline over a restart, for each event and camera apart', async () => {
    const { clock, camera, body, connect, shoot } = cabled(brand);
    async function visit(eventId: string) {
      const { session, names } = await connect(eventId);
      void session.disconnect();
      await clock.advance(1000);
      return names();
    }
    await visit('wedding');
    await shoot('A_0001.JPG');
    expect(await visit('wedding')).toEqual(['A_0001.JPG']);
    expect(await visit('party')).toEqual([]);
    expect(await visit('wedding')).toEqual([]);

    await shoot('B_0001.JPG');
    camera.body.serial = 'another body';
    expect(await visit('wedding')).toEqual([]);
    expect(body.requestCounts.has(0x100b)).toBe(false);
  });

  it.each([0, 9 * 60 * MINUTE, -400 * DAY])(
    'keeps another client’s photos on a swapped card out of the event, with its clock off by %i ms',
    async (clockErrorMs) => {
      const { clock, camera, body, connect, shoot } = cabled(brand, { clockErrorMs });
      const { names, session } = await connect();
      await shoot('A_0001.JPG');
      camera.unplug();
      body.insertEmptyCard();
      body.preload(photo('THEIRS_1.JPG'), body.time - 30 * MINUTE);
      body.preload(photo('THEIRS_2.JPG'), body.time - 7 * DAY);
      await shoot('A_0002.JPG');
      camera.plugIn();
      await clock.advance(2 * MINUTE);
      expect(names()).toEqual(['A_0001.JPG', 'A_0002.JPG']);
      expect(session.snapshot.notices).toEqual([{ kind: 'older', message: expect.stringContaining('2 files') }]);
    },
  );

  it('keeps them out too when they appear unannounced, before the first shot', async () => {
    const { clock, body, connect } = cabled(brand);
    const { names, notices } = await connect();
    body.preload(photo('THEIRS_1.JPG'), body.time - 7 * DAY);
    await clock.advance(MINUTE);
    expect([names(), notices()]).toEqual([[], ['older']]);
  });

  it('fetches what a camera with an unset clock shot in a drop', async () => {
    const { clock, camera, connect, shoot } = cabled(brand, { clockErrorMs: -9000 * DAY });
    const { names, notices } = await connect();
    camera.unplug();
    await shoot('A_0001.JPG');
    camera.plugIn();
    await clock.advance(6000);
    await shoot('A_0002.JPG');
    expect([names().sort(), notices()]).toEqual([['A_0001.JPG', 'A_0002.JPG'], []]);
  });

  it('finds a shot that was never announced', async () => {
    const { clock, body, connect } = cabled(brand, { clockErrorMs: -9000 * DAY }, { cataloguePercent: () => 100 });
    const { names } = await connect();
    body.preload(photo('A_0001.JPG'), body.time);
    await clock.advance(3000);
    expect(names()).toEqual(['A_0001.JPG']);
  });

  it('shows progress on a full card, and puts a missed shot before the rescan', async () => {
    const { clock, camera, body, connect, shoot } = cabled(brand);
    for (let index = 0; index < 3000; index++) body.preload(photo(`OLD_${index}.JPG`, 10), clock.now() - DAY);
    const { history, disk, names } = await connect();
    expect(history.filter(({ progress }) => progress?.fraction).length).toBeGreaterThan(50);

    camera.unplug();
    await shoot('A_0001.JPG');
    body.requestCounts.clear();
    let filesLookedAt = 0;
    disk.beforeCommit = async () => void (filesLookedAt = body.requestCounts.get(0x1008)!);
    camera.plugIn();
    await clock.advance(6000);
    expect(names()).toEqual(['A_0001.JPG']);
    expect(filesLookedAt).toBeLessThan(50);
  });

  it('takes a burst’s JPEGs before its RAW files, skips videos, and keeps two files of one name', async () => {
    const { clock, body, connect, shoot } = cabled(brand);
    const { names, notices, session } = await connect();
    for (const stem of ['A_1', 'A_2']) body.shoot([photo(`${stem}.NEF`), photo(`${stem}.JPG`)]);
    await clock.advance(10_000);
    await shoot('A_1.JPG', 'CLIP.MOV');
    expect(names()).toEqual(['A_1.JPG', 'A_2.JPG', 'A_1.NEF', 'A_2.NEF', 'A_1.JPG']);
    expect([session.snapshot.shotsReceived, notices()]).toEqual([3, ['skipped']]);
  });
});

describe.each(['canon', 'nikon'] as const)('a %s that comes back to an old event', (brand) => {
  async function afterWedding(clockErrorMs = 0) {
    const faults = { clockErrorMs };
    const rig = cabled(brand, faults);
    async function leave({ session }: Awaited<ReturnType<typeof rig.connect>>) {
      void session.disconnect();
      await rig.clock.advance(1000);
    }
    const wedding = await rig.connect('wedding');
    await rig.shoot('A_0001.JPG');
    await leave(wedding);
    await rig.shoot('A_0002.JPG');
    return { ...rig, faults, leave };
  }

  it.each([0, -400 * DAY])(
    'asks once about what it shot after a long gap, with its clock off by %i ms',
    async (error) => {
      const { clock, body, connect, shoot, leave } = await afterWedding(error);
      await clock.advance(7 * DAY);
      const from = body.time;
      await shoot('B_0003.JPG', 'B_0003.NEF');
      await shoot('B_0004.JPG');

      const back = await connect('wedding');
      await shoot('A_0005.JPG');
      expect(back.names()).toEqual(['A_0002.JPG', 'A_0005.JPG']);
      const asked = new Set(back.history.flatMap(({ heldBack }) => (heldBack ? JSON.stringify(heldBack) : [])));
      expect([...asked]).toEqual([JSON.stringify({ files: 3, from, to: from + 1000 })]);
      expect(describeHeldBack(back.session.snapshot.heldBack!)).toMatch(/3 files .*\(\d+ \w+.* \d\d:\d\d\)/);

      // An unanswered question outlives a restart, though that gap is short.
      await leave(back);
      const again = await connect('wedding');
      expect([again.names(), again.session.snapshot.heldBack?.files]).toEqual([[], 3]);
      again.session.answerHeldBack(true);
      await clock.advance(1000);
      expect([again.names().sort(), again.session.snapshot.heldBack]).toEqual([
        ['B_0003.JPG', 'B_0003.NEF', 'B_0004.JPG'],
        null,
      ]);
    },
  );

  it('holds back what another event took minutes ago, and remembers a no', async () => {
    const { clock, connect, shoot, leave } = await afterWedding();
    const party = await connect('party');
    await shoot('B_0003.JPG');
    await leave(party);
    await shoot('B_0004.JPG');

    const back = await connect('wedding');
    expect([back.names(), back.session.snapshot.heldBack?.files]).toEqual([['A_0002.JPG'], 2]);
    back.session.answerHeldBack(false);
    await clock.advance(1000);
    await leave(back);
    const again = await connect('wedding');
    expect([again.names(), again.session.snapshot.heldBack]).toEqual([[], null]);
    await leave(again);
    expect((await connect('party')).names()).toEqual(['B_0004.JPG']);
  });

  it('is not misled by a clock that was changed meanwhile', async () => {
    const { clock, faults, connect, shoot } = await afterWedding();
    await clock.advance(DAY);
    faults.clockErrorMs = 60 * MINUTE;
    await shoot('B_0003.JPG');
    const back = await connect('wedding');
    expect([back.names().includes('B_0003.JPG'), back.session.snapshot.heldBack?.files]).toEqual([false, 1]);
  });

  it('holds back the other job’s card when it is put in later, and still catches up after an ordinary drop', async () => {
    const { clock, camera, body, connect, shoot } = await afterWedding();
    await clock.advance(7 * DAY);
    const { names, session } = await connect('wedding');
    camera.unplug();
    body.insertEmptyCard();
    body.preload(photo('B_0003.JPG'), body.time - MINUTE);
    await shoot('A_0004.JPG');
    camera.plugIn();
    await clock.advance(6000);
    expect([names(), session.snapshot.heldBack?.files]).toEqual([['A_0002.JPG', 'A_0004.JPG'], 1]);
  });
});

describe.each(['sony', 'fujifilm'] as const)('a drop with a %s', (brand) => {
  it('says that shots taken meanwhile stay on the card, and names them', async () => {
    const { clock, camera, connect, shoot } = cabled(brand);
    const { session, names, notices } = await connect();
    await shoot('DSC00008.JPG');
    camera.unplug();
    await shoot('DSC00009.JPG');
    expect(notices()).toEqual(['gap']);
    await shoot('DSC00010.JPG');
    camera.plugIn();
    await clock.advance(6000);
    await shoot('DSC00011.JPG');
    expect(names()).toEqual(['DSC00008.JPG', 'DSC00011.JPG']);
    expect(session.snapshot.notices[0]!.message).toMatch(/Import them from the card\. Missing: DSC00009, DSC00010\./);
  });

  it('counts a shot whose download broke off at once, and once only', async () => {
    const { clock, body, camera, connect, shoot } = cabled(brand);
    const { session, names } = await connect();
    body.faults.drop = (length) => length > 2000;
    await shoot('DSC09999.JPG');
    camera.unplug();
    expect([names(), session.snapshot.gaps.flatMap(namesInGap)]).toEqual([[], ['DSC09999']]);

    body.faults.drop = undefined;
    await shoot('DSC00001.JPG');
    camera.plugIn();
    await clock.advance(6000);
    await shoot('DSC00002.JPG');
    expect(session.snapshot.gaps.flatMap(namesInGap)).toEqual(['DSC09999', 'DSC00001']);
  });

  it('knows them after a restart too, and where the numbers start again', async () => {
    const { clock, connect, shoot } = cabled(brand);
    const before = await connect();
    await shoot('DSC09998.JPG');
    void before.session.disconnect();
    await clock.advance(1000);
    await shoot('DSC09999.JPG');
    await shoot('DSC00001.JPG');
    const { session } = await connect();
    await shoot('DSC00002.JPG');
    expect(session.missed).toEqual(['DSC09999', 'DSC00001']);
    expect(session.snapshot.gaps).toEqual([{ count: 2, next: { name: 'DSC00002.JPG', byteSize: 3000 } }]);
  });
});
