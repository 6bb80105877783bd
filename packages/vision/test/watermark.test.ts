import { WATERMARK_POSITIONS, watermarkBox } from '@gallery/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { prepareBrandImage } from '../src/watermark/brand-image';
import { renderForGuests } from '../src/watermark/burn';

const flat = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });
const pixel = async (image, left, top) => [
  ...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

describe('watermarks', () => {
  it('fits any logo inside any photo', () => {
    const size = fc.record({ width: fc.integer({ min: 1, max: 20_000 }), height: fc.integer({ min: 1, max: 20_000 }) });
    fc.assert(
      fc.property(size, size, fc.constantFrom(...WATERMARK_POSITIONS), (photo, mark, position) => {
        const box = watermarkBox(photo, mark, position);
        expect(Math.min(box.left, box.top)).toBeGreaterThanOrEqual(0);
        expect(box.left + box.width).toBeLessThanOrEqual(photo.width);
        expect(box.top + box.height).toBeLessThanOrEqual(photo.height);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ['tl', 30, 30],
    ['tr', 370, 30],
    ['bl', 30, 270],
    ['br', 370, 270],
    ['center', 200, 150],
  ] as const)('puts a mark at %s and nowhere else', async (position, x, y) => {
    const logo = await prepareBrandImage({ kind: 'watermark', bytes: await flat(90, 50, 'white').png().toBuffer() });
    const marked = await renderForGuests({
      source: await flat(400, 300, 'black').jpeg().toBuffer(),
      size: 'thumb',
      mark: { ...logo, key: 'white', position, opacity: 25 },
    });
    expect(Math.abs((await pixel(marked, x, y))[0] - 64)).toBeLessThan(4);
    expect((await pixel(marked, 200, 20))[0]).toBeLessThan(4);
  });

  it.each([
    ['colour', (logo) => logo.png()],
    ['grey', (logo) => logo.toColourspace('b-w').png()],
    ['palette', (logo) => logo.png({ palette: true })],
    ['16-bit', (logo) => logo.toColourspace('rgb16').png()],
    ['WebP', (logo) => logo.webp({ lossless: true })],
  ])('keeps the transparency of a %s logo', async (key, encode) => {
    const halfClear = await flat(50, 50, 'white').extend({ right: 50, background: '#0000' }).png().toBuffer();
    const logo = await prepareBrandImage({ kind: 'watermark', bytes: await encode(sharp(halfClear)).toBuffer() });
    const marked = await renderForGuests({
      source: await flat(400, 400, '#808080').jpeg().toBuffer(),
      size: 'download',
      mark: { ...logo, key, position: 'center', opacity: 100 },
    });
    expect((await pixel(marked, 130, 200))[0]).toBeGreaterThan(250);
    expect(Math.abs((await pixel(marked, 270, 200))[0] - 128)).toBeLessThan(4);
  });
});
