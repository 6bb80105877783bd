import { BRANDS } from '@gallery/contract/rules';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type CameraLink, isActive, replayLink, SessionReporter, TetherError } from '../src';
import { cabled, photo, startSession, TestClock } from './support';

/** A link with no protocol beneath, which fails the instant that the test says so. */
function switchedLink(clock: TestClock) {
  const replay = replayLink({ brand: 'canon', files: [], intervalMs: 1000 });
  const wire = { isUp: true, hangs: false, tries: [] as number[], open: 0, cut() {} };
  const link: CameraLink = {
    ...replay,
    async open(attempt) {
      wire.tries.push(clock.now());
      if (wire.hangs) await new Promise(() => {});
      if (!wire.isUp) throw new TetherError('not-found', 'No camera.');
      wire.open++;
      attempt.scope.onClose(() => wire.open--);
      wire.cut = () => attempt.scope.close();
      return replay.open(attempt);
    },
  };
  return { link, wire };
}

async function connected() {
  const clock = new TestClock();
  const { link, wire } = switchedLink(clock);
  const tether = startSession(link, clock);
  await clock.advance(1234);
  return { clock, wire, ...tether };
}

describe('the session', () => {
  it('retries every 5 s for 60 s, then closes, and reopens on request', async () => {
    const { clock, wire, session, states } = await connected();
    const lostAt = clock.now();
    wire.isUp = false;
    wire.cut();
    await clock.advance(59_999);
    expect(session.snapshot.state).toBe('lost');
    await clock.advance(1);
    expect(session.snapshot).toMatchObject({ state: 'closed', problem: { code: 'not-found' } });
    await clock.advance(600_000);
    expect(wire.tries.slice(1).map((time) => (time - lostAt) / 5000)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);

    wire.isUp = true;
    session.connect();
    await clock.advance(0);
    expect(states()).toEqual(['connecting', 'connected', 'lost', 'closed', 'connecting', 'connected']);
  });

  it('closes after 60 s even if a retry hangs', async () => {
    const { clock, wire, session } = await connected();
    wire.hangs = true;
    wire.cut();
    await clock.advance(60_000);
    expect(session.snapshot.state).toBe('closed');
  });

  it('gives each drop its own 60 s', async () => {
    const { clock, wire, states } = await connected();
    for (let drop = 0; drop < 2; drop++) {
      wire.isUp = false;
      wire.cut();
      await clock.advance(50_000);
      wire.isUp = true;
      await clock.advance(5000);
    }
    expect(states()).toEqual(['connecting', 'connected', 'lost', 'connected', 'lost', 'connected']);
  });

  it('only ever takes the allowed steps, and leaves nothing open or ticking', () => {
    const allowed = {
      idle: ['connecting'],
      connecting: ['connected', 'idle', 'closed'],
      connected: ['lost', 'closed'],
      lost: ['connected', 'closed'],
      closed: ['connecting'],
    };
    const action = fc.constantFrom('connect', 'disconnect', 'down', 'up', 'hang', 0, 700, 5000, 61_000);
    return fc.assert(
      fc.asyncProperty(fc.array(action, { maxLength: 25 }), async (actions) => {
        const { clock, wire, session, states } = await connected();
        for (const step of actions) {
          if (typeof step === 'number') await clock.advance(step);
          else if (step === 'connect' || step === 'disconnect') void session[step]();
          else Object.assign(wire, { isUp: step === 'up', hangs: step === 'hang' }).cut();
          expect(wire.open).toBeLessThanOrEqual(1);
        }
        const left = session.disconnect();
        await clock.advance(20_000);
        await left;
        states().reduce((from, to) => (expect(allowed[from]).toContain(to), to), 'idle');
        expect([isActive(session.snapshot.state), wire.open, clock.pending]).toEqual([false, 0, 0]);
      }),
      { seed: 60, numRuns: 200 },
    );
  });

  it('replays files without a camera, counting a RAW and its JPEG as one shot', async () => {
    const clock = new TestClock();
    const files = ['A_1.JPG', 'A_1.CR3', 'A_2.JPG'].map((name) => photo(name));
    const loadable = files.map(({ name, bytes }) => ({ name, load: async () => bytes }));
    const { session, saved } = startSession(replayLink({ brand: 'canon', files: loadable, intervalMs: 500 }), clock);
    await clock.advance(5000);
    expect(saved).toMatchObject(files.map(({ name, hash }) => ({ name, hash })));
    expect(session.snapshot.shotsReceived).toBe(2);
  });

  it('reports states at once, counts now and then, and a sign of life in between', async () => {
    const { clock, session } = await connected();
    const sent: any[] = [];
    const api: any = async (_: string, { body }: any) => sent.push(`${body.state} ${body.shotsReceived}`);
    const reporter = new SessionReporter({ api, clock, eventId: 'e', sessionId: 's', onEventGone() {} });
    for (let shotsReceived = 0; shotsReceived < 10; shotsReceived++) {
      reporter.update({ ...session.snapshot, shotsReceived });
      await clock.advance(100);
    }
    await clock.advance(40_000);
    reporter.update({ ...session.snapshot, state: 'closed', shotsReceived: 9 });
    await clock.advance(600_000);
    expect(sent).toEqual(['connected 0', 'connected 9', 'connected 9', 'closed 9']);
  });
});

describe.each(BRANDS)('a %s session', (brand) => {
  it('finishes the shot in hand at Disconnect, and closes the camera’s session', async () => {
    const { clock, body, connect, shoot } = cabled(brand);
    const { session, disk, names } = await connect();
    disk.beforeCommit = () => new Promise((resolve) => clock.after(3000, resolve));
    await shoot('A_0001.JPG');
    void session.disconnect();
    expect(session.snapshot).toMatchObject({ state: 'closed', problem: null });
    await clock.advance(3000);
    expect([names(), session.snapshot.shotsReceived]).toEqual([['A_0001.JPG'], 1]);
    expect([body.requestCounts.get(0x1003), clock.pending]).toEqual([1, 0]);
  });

  it('says when the disk is full, and gets the shot once there is room', async () => {
    const { clock, body, connect } = cabled(brand, { pieceLength: () => 1000 });
    const { disk, saved, notices } = await connect();
    const file = photo('A_0001.JPG', 2_000_000);
    disk.full = true;
    body.shoot([file]);
    await clock.advance(12_000);
    expect(notices()).toContain('storage');
    disk.full = false;
    await clock.advance(6000);
    expect(saved).toMatchObject([{ hash: file.hash }]);
    expect([notices().includes('storage'), disk.open]).toEqual([false, 0]);
  });
});
