import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addPage, addUpdates, orderOf, startFeed } from '../src/feed';

const PAGE = 3;
const photoOf = (id, second) =>
  ({ id: `p${id}`, fileName: `IMG_${id % 3}`, capturedAt: new Date(second * 1000).toISOString() }) as any;

const step = fc.oneof(
  fc.record({ kind: fc.constant('show'), id: fc.nat(20), second: fc.nat(8) }),
  fc.record({ kind: fc.constant('remove'), id: fc.nat(20) }),
  fc.record({ kind: fc.constantFrom('page', 'poll') }),
);

it('ends as the server’s list however pages, changes and polls interleave', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), fc.boolean(), (steps: any[], oldestFirst) => {
      const order = orderOf({ oldestFirst });
      const rows = new Map<string, any>();
      let version = 0;
      const write = (photo, visible) => rows.set(photo.id, { photo, visible, version: ++version });
      const visible = () => [...rows.values()].flatMap((row) => (row.visible ? [row.photo] : [])).sort(order);
      const page = (next?) => {
        const rest = visible().filter((photo) => !next || order(photo, JSON.parse(next)) > 0);
        const cursor = rest.length > PAGE ? JSON.stringify(rest[PAGE - 1]) : null;
        return {
          photos: rest.slice(0, PAGE),
          next: cursor,
          oldestFirst,
          count: visible().length,
          since: String(version),
        };
      };
      const updates = (since) => {
        const changed = [...rows.values()].filter((row) => row.version > Number(since));
        return {
          photos: changed.filter((row) => row.visible).map((row) => row.photo),
          removed: changed.filter((row) => !row.visible).map((row) => row.photo.id),
          count: visible().length,
          since: String(version),
          reset: false,
        };
      };

      for (let id = 0; id < 10; id++) write(photoOf(id, id % 8), true);
      let feed = startFeed(page());
      for (const { kind, id, second } of steps) {
        if (kind === 'show' || kind === 'remove') write(photoOf(id, second ?? 0), kind === 'show');
        if (kind === 'page' && feed.next) feed = addPage(feed, page(feed.next));
        if (kind !== 'poll') continue;
        feed = addUpdates(feed, updates(feed.since));
        expect(feed.photos).toEqual(visible().slice(0, feed.photos.length));
      }
      feed = addUpdates(feed, updates(feed.since));
      while (feed.next) feed = addPage(feed, page(feed.next));
      expect(feed.photos).toEqual(visible());
    }),
    { seed: 7, numRuns: 300 },
  );
});
