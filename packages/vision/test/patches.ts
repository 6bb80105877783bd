import sharp from 'sharp';
import { expect } from 'vitest';
import { toSharp, type RgbImage } from '../src';

/** Top left, top right, bottom left, bottom right. The HEIC fixtures hold the same four, encoded with pillow-heif. */
export const PATCHES = [
  [200, 60, 50],
  [60, 170, 80],
  [50, 80, 200],
  [230, 190, 150],
];

export function patches(colours = PATCHES, width = 800, height = 400) {
  const data = new Uint8Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(colours[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)], (y * width + x) * 3);
    }
  }
  return toSharp({ data, width, height });
}

export function expectPatches({ data, width, height }: RgbImage, colours = PATCHES, tolerance = 5) {
  expect(width / height).toBe(2);
  expect(data.length).toBe(width * height * 3);
  colours.forEach((colour, index) => {
    const at = (height * (index < 2 ? 0.25 : 0.75) * width + width * (index % 2 ? 0.75 : 0.25)) * 3;
    const found = [...data.subarray(at, at + 3)];
    const error = Math.max(...found.map((value, channel) => Math.abs(value - colour[channel])));
    expect(error, `patch ${index} is ${found}`).toBeLessThanOrEqual(tolerance);
  });
}

/** The pixels that a camera held at this EXIF orientation would store. */
export async function storedAs(orientation: number) {
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await patches().withMetadata({ orientation: inverse }).png().toBuffer();
  return sharp(await sharp(tagged).autoOrient().png().toBuffer());
}

/** A TIFF laid out as a NEF is: tags that describe a small image, then previews among the sensor data. */
export function fakeNef(orientation: number, ...previews: Buffer[]) {
  const make = Buffer.from('NIKON CORPORATION\0');
  const entries = [
    [0x00fe, 4, 1, 1],
    [0x010f, 2, make.length, 50],
    [0x0112, 3, 1, orientation],
  ];
  const head = Buffer.alloc(50);
  head.write('49492a0008000000', 'hex');
  head.writeUInt16LE(entries.length, 8);
  entries.forEach(([tag, type, count, value], index) => {
    Buffer.from(Uint32Array.of(tag | (type << 16), count, value).buffer).copy(head, 10 + index * 12);
  });
  const losslessSensorData = Buffer.from('ffd8ffc3000e0e0fa01770020111000211 00ffda000a'.replace(' ', ''), 'hex');
  return Buffer.concat([head, make, losslessSensorData, Buffer.alloc(500, 7), ...previews]);
}

/** As a tool that strips metadata leaves a HEIC: the profile's box is there, with nothing in it. */
export function withEmptyProfile(heic: Buffer) {
  const box = heic.indexOf('colrprof') - 4;
  const lost = heic.readUInt32BE(box) - 12;
  const metaEnd = heic.indexOf('meta') - 4 + heic.readUInt32BE(heic.indexOf('meta') - 4);
  // Padding keeps the pixels where the index says that they are.
  const padding = Buffer.concat([Buffer.from([0, 0, lost >> 8, lost & 255]), Buffer.from('free'.padEnd(lost - 4))]);
  const kept = [heic.subarray(0, box + 12), heic.subarray(box + 12 + lost, metaEnd), padding, heic.subarray(metaEnd)];
  const stripped = Buffer.concat(kept);
  for (const at of ['meta', 'iprp', 'ipco', 'colrprof'].map((name) => heic.indexOf(name) - 4)) {
    stripped.writeUInt32BE(heic.readUInt32BE(at) - lost, at);
  }
  return stripped;
}
