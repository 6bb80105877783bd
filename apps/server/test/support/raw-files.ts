// RAW files in their makers' containers, with a real picture and noise for the sensor's data.
import { randomBytes } from 'node:crypto';

const SENSOR_BYTES = 60_000;

function words(order: 'BE' | 'LE', ...values: number[]) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes[`writeUInt32${order}`](value, 4 * index));
  return bytes;
}

const box = (type: string, content: Buffer) => [words('BE', 8 + content.length), Buffer.from(type), content];

export function rawAround(jpeg: Buffer, name: string) {
  const sensor = Buffer.from(randomBytes(SENSOR_BYTES).map((byte) => byte & 0x7f));
  if (name.endsWith('.CR3')) {
    const preview = Buffer.concat([Buffer.alloc(16), jpeg]);
    return Buffer.concat(
      [box('ftyp', Buffer.from('crx \0\0\0\x01crx isom')), box('uuid', preview), box('mdat', sensor)].flat(),
    );
  }
  if (name.endsWith('.RAF')) {
    const parts = words('BE', 108, jpeg.length, 108, 0, 108 + jpeg.length, sensor.length);
    return Buffer.concat([Buffer.from('FUJIFILMCCD-RAW '.padEnd(84, '\0')), parts, jpeg, sensor]);
  }
  const tags = { 0x111: 62 + jpeg.length, 0x117: sensor.length, 0x201: 62, 0x202: jpeg.length };
  const entries = Object.entries(tags).map(([tag, value]) => words('LE', 0x40000 + Number(tag), 1, value));
  return Buffer.concat([Buffer.from('II*\0\x08\0\0\0\x04\0'), ...entries, words('LE', 0), jpeg, sensor]);
}
