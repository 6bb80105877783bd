// Real cameras' descriptions of themselves, published by libgphoto2. They are not ours to ship.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { type Description, parseDescription } from '../src/simulator';
import { cabled, photo } from './support';

const vectors = process.env.CAMERA_VECTORS;
if (!vectors) console.warn('NOT RUN: real cameras’ descriptions were not tried, because CAMERA_VECTORS names no folder.');

async function outcomeOf(description: Description) {
  const { clock, body, connect, shoot } = cabled(description.brand);
  body.takeOn(description);
  body.preload(photo('OLD_0001.JPG'), clock.now() - 86_400_000);
  const { session, saved } = await connect();
  const files = await shoot('IMG_0002.JPG');
  const { state, problem } = session.snapshot;
  expect(saved.map(({ hash }) => hash)).toEqual(state === 'connected' ? files.map(({ hash }) => hash) : []);
  expect([...body.card.values()].map(({ name }) => name)).toEqual(['DCIM', 'OLD_0001.JPG', 'IMG_0002.JPG']);
  if ('queue' in body) expect([...body.queue]).toEqual([]);
  return problem?.code ?? state;
}

describe.skipIf(!vectors)('real cameras’ descriptions', () => {
  it('x', async () => {
    const folder = join(vectors!, 'device-summaries');
    const out = [];
    for (const name of readdirSync(folder)) {
      const d = parseDescription(readFileSync(join(folder, name), 'latin1'));
      out.push(d ? `${name} | ${d.model} | ops ${d.operations?.length} props ${d.properties?.length} stores ${d.stores?.map((s) => +s.isRemovable)} | ${await outcomeOf(d).catch((e) => e.message)}` : `${name} NONE`);
    }
    (await import('node:fs')).writeFileSync('/work/data/cameras/outcomes.txt', out.join('\n'));
  });
});
