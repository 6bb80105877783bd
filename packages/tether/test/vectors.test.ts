// Bytes captured from real cameras and published by libgphoto2, vcam and rocc. They are not ours to ship.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { parseCanonEvents } from '../src/dialects/canon-events';
import { recognise } from '../src/dialects/recognise';
import { parseSonyExtensions, parseSonyProperties } from '../src/dialects/sony-properties';
import { concat } from '../src/ptp/bytes';
import { parseDeviceInfo, parseObjectInfo } from '../src/ptp/datasets';
import { readContainerHeader } from '../src/transport/containers';
import { greet, ptpIpTransport } from '../src/transport/ptpip';
import { StreamReader } from '../src/transport/stream-reader';
import { Scope } from '../src/waiting';
import { streamOf, TestClock } from './support';

const folder = process.env.CAMERA_VECTORS;
if (!folder) console.warn('NOT RUN: real cameras’ bytes were not decoded, because CAMERA_VECTORS names no folder.');

const read = (name: string) => readFileSync(join(folder!, name));

async function payload(name: string) {
  if (name.endsWith('.payload.bin')) return read(name);
  const reader = new StreamReader(streamOf([read(name)]).read);
  const header = await readContainerHeader(reader, 1e6);
  expect(header).toMatchObject({
    type: 2,
    code: parseInt(name.slice(-12, -8), 16),
    bodyLength: read(name).length - 12,
  });
  return reader.take(header.bodyLength);
}

const valueOf = (items: any[], key: string, code: number) =>
  items.find((item) => item[key] === code && 'value' in item)?.value;

/** What the camera sent in each step of a recorded PTP/IP conversation. */
function recordedAnswers(name: string) {
  const bytes = ({ data }: { data: string }) => Buffer.from(data.replaceAll(' ', ''), 'hex');
  const steps: any[] = JSON.parse(read(name).toString()).steps;
  return steps
    .filter(({ packetReceived }) => packetReceived?.loop === 'control')
    .map(({ packetReceived, response = [] }) => ({
      request: bytes(packetReceived),
      packets: response.filter(({ loop }: any) => loop === 'control').map(bytes) as Buffer[],
    }));
}

/** Runs our transport on the recorded packets. The recordings were edited, so their transaction ids are set to ours. */
async function replay(name: string, code: number) {
  const isWanted = ({ request }: { request: Buffer }) =>
    request.readUInt32LE(4) === 6 && request.readUInt16LE(12) === code;
  const stream = Buffer.concat(recordedAnswers(name).find(isWanted)!.packets);
  for (let at = 0; at < stream.length; at += stream.readUInt32LE(at)) {
    stream.writeUInt32LE(0, at + (stream.readUInt32LE(at + 4) === 7 ? 10 : 8));
  }
  const pieces: Uint8Array[] = [];
  const transport = ptpIpTransport(new Scope(new TestClock()), streamOf([stream]));
  const response = await transport.run({ code, params: [] }, { limit: 1e6, write: (piece) => void pieces.push(piece) });
  return { status: response.code, data: concat(pieces) };
}

describe.skipIf(!folder)('real cameras’ bytes', () => {
  it('describe a Canon 60D and a Fujifilm X-H1, which share an extension id', async () => {
    const canon = parseDeviceInfo(await payload('canon-60d-1001.usb.bin'));
    const fuji = parseDeviceInfo(await payload('fuji-xh1-1001.usb.bin'));
    expect(canon).toMatchObject({ manufacturer: 'Canon Inc.', model: 'Canon EOS 60D', extensionId: 6 });
    expect(fuji).toMatchObject({ manufacturer: 'FUJIFILM', model: 'X-H1', firmware: '2.14', extensionId: 6 });
    expect([canon.operations.length, fuji.operations.length]).toEqual([87, 27]);
    expect([recognise(canon), recognise(fuji)]).toEqual(['canon', 'fujifilm']);
  });

  it.each([
    ['canon-60d-9116.usb.bin', 164, 1],
    ['canon-m50-9116.usb.bin', 243, 2],
  ])('give battery and destination in %s', async (name, count, battery) => {
    const events = parseCanonEvents(await payload(name));
    expect(events).toHaveLength(count);
    expect([valueOf(events, 'property', 0xd111), valueOf(events, 'property', 0xd11c)]).toEqual([battery, 2]);
  });

  it('list a Canon’s destinations, and end at the terminator', async () => {
    const events = parseCanonEvents(await payload('canon-eos-9116.payload.bin'));
    expect(events).toHaveLength(184);
    expect(events).toContainEqual({ kind: 'allowed', property: 0xd11c, values: [2, 4, 6] });
  });

  it('give a Sony A7S III’s extensions and properties', async () => {
    const { version, properties, controls } = parseSonyExtensions(await payload('sony-a7s3-9202.usb.bin'));
    expect([version, properties.length, controls.length]).toEqual([300, 320, 47]);
    const values = parseSonyProperties(await payload('sony-a7s3-9209.usb.bin'));
    expect(values).toHaveLength(320);
    expect([0xd215, 0xd218, 0xd222, 0xd25a].map((code) => valueOf(values, 'code', code))).toEqual([0, 71, 1, 0]);
  });

  it.each([
    ['fuji-1008-placeholder-size.payload.bin', 102400],
    ['fuji-1008-true-size.payload.bin', 695522],
  ])('describe a Fujifilm file in %s', async (name, size) => {
    const expected = { name: 'DSCF5085.JPG', captureDate: '20150523T214046', size };
    expect(parseObjectInfo(await payload(name))).toMatchObject(expected);
  });

  it('carry a Sony RX100 VII’s conversation over PTP/IP', async () => {
    const [greeting] = recordedAnswers('PTPFlow_Sony_Connect.json');
    const attempt = { scope: new Scope(new TestClock()), report() {}, log() {} };
    expect(await greet(attempt, streamOf(greeting!.packets), greeting!.request)).toEqual({ accepted: true, value: 1 });

    const device = parseDeviceInfo((await replay('PTPFlow_Sony_Connect.json', 0x1001)).data);
    expect([device.model, recognise(device)]).toEqual(['DSC-RX100M7', 'sony']);
    expect((await replay('PTPFlow_Sony_Connect_Already_Open.json', 0x9201)).status).toBe(0xa101);
    const values = parseSonyProperties((await replay('PTPFlow_Sony_GetEvent.json', 0x9209)).data);
    expect([values.length, valueOf(values, 'code', 0xd218)]).toEqual([78, 70]);
  });
});
