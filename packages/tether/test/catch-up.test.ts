import { describe, expect, it } from 'vitest';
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
    expect(await visit('party')).toEqual([]);
    expect(await visit('wedding')).toEqual(['A_0001.JPG']);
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
});
