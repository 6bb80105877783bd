// Real cameras' descriptions of themselves, published by libgphoto2. They are not ours to ship.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BRANDS } from '@gallery/contract/rules';
import { expect, it } from 'vitest';
import { type Description, parseDescription } from '../src/simulator';
import { cabled, photo } from './support';

const vectors = process.env.CAMERA_VECTORS;
if (!vectors)
  console.warn('NOT RUN: real cameras’ descriptions were not tried, because CAMERA_VECTORS names no folder.');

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

/** Described in card-reader or MTP mode, where the right answer is to name the mode to choose. */
const IN_ANOTHER_MODE = [
  ...['X-A2', 'X-A5', 'X-E1', 'X-E2', 'X-E3', 'X-E4', 'X-M5', 'X-T1', 'X-T10', 'X-T20', 'X10', 'X20', 'XF1'],
  ...['ILCE-3000', 'ILCE-7M3'],
];
/** From before the EOS operations. */
const UNSUPPORTED = ['Canon EOS 350D DIGITAL'];

/** A row of the manual's table. */
function modelsOf(descriptions: Description[]) {
  const names = descriptions.map(({ model }) => model.replace(/^Canon EOS[ -]| DIGITAL$/g, ''));
  return [...new Set(names)].sort((a, b) => a.localeCompare(b, 'en', { numeric: true })).join(', ');
}

it.skipIf(!vectors)('every real camera’s description starts up and gives a shot, as the manual says', async () => {
  const folder = join(vectors!, 'device-summaries');
  const all = readdirSync(folder).flatMap((name) => parseDescription(readFileSync(join(folder, name), 'latin1')) ?? []);
  expect(all.length).toBeGreaterThanOrEqual(161);
  const passed: Description[] = [];
  for (const description of all) {
    const { model } = description;
    const expected = IN_ANOTHER_MODE.includes(model)
      ? 'wrong-mode'
      : UNSUPPORTED.includes(model)
        ? 'unsupported'
        : 'connected';
    expect(await outcomeOf(description), model).toBe(expected);
    if (expected === 'connected') passed.push(description);
  }

  const manual = readFileSync(new URL('../../../docs/cameras.md', import.meta.url), 'utf8')
    .replace(/\s+/g, ' ')
    .replaceAll('\\', '');
  for (const brand of BRANDS) {
    const inFull = passed.filter((other) => other.brand === brand && other.operations);
    const inPart = passed.filter(
      (other) => other.brand === brand && !inFull.some(({ model }) => model === other.model),
    );
    const listed = `${modelsOf(inFull)}. In part: ${modelsOf(inPart)}.`;
    expect.soft(manual.includes(listed), `The manual should list: ${listed}`).toBe(true);
  }
});
