import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAddress, TetherError } from '../src';
import { parseCanonEvents } from '../src/dialects/canon-events';
import { parseNikonEvents } from '../src/dialects/nikon';
import { parseSonyExtensions, parseSonyProperties } from '../src/dialects/sony-properties';
import { parseDate, parseDeviceInfo, parseObjectInfo } from '../src/ptp/datasets';
import { containerTransport } from '../src/transport/containers';
import { ptpIpTransport } from '../src/transport/ptpip';
import { Scope, SILENCE_LIMIT_MS } from '../src/waiting';
import { streamOf, TestClock } from './support';

fc.configureGlobal({ seed: 15740, numRuns: 300 });

// Written out here, so that the parsers are not checked by their own encoders.
const u32 = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const u16 = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
const sized = (...parts: Uint8Array[]) => Buffer.concat([u32(4 + Buffer.concat(parts).length), ...parts]);
const GET_OBJECT = { code: 0x1009, params: [1] };
const LIMIT = 4096;

const framings = {
  'USB containers': {
    open: containerTransport,
    packets: (parts: Uint8Array[], params: number[]) => [
      sized(u16(2, 0x1009), u32(0), ...parts),
      sized(u16(3, 0x2001), u32(0, ...params)),
    ],
  },
  'PTP/IP': {
    open: ptpIpTransport,
    packets: (parts: Uint8Array[], params: number[]) => [
      sized(u32(9, 0, Buffer.concat(parts).length, 0)),
      ...parts.map((part, index) => sized(u32(index === parts.length - 1 ? 12 : 10, 0), part)),
      sized(u32(7), u16(0x2001), u32(0, ...params)),
    ],
  },
};

const parts = fc.array(fc.uint8Array({ maxLength: 600, size: 'max' }), { minLength: 1, maxLength: 4 });
const params = fc.array(fc.integer({ min: 0, max: 0xffffffff }), { maxLength: 5 });

function split(bytes: Buffer, cuts: number[]) {
  const edges = [0, ...cuts.map((cut) => cut % (bytes.length + 1)).sort((a, b) => a - b), bytes.length];
  return edges.slice(1).map((end, index) => bytes.subarray(edges[index], end));
}

describe.each(Object.entries(framings))('%s', (_, { open, packets }) => {
  function receive(stream: ReturnType<typeof streamOf>, clock = new TestClock()) {
    const pieces: Uint8Array[] = [];
    const write = (piece: Uint8Array) => void pieces.push(piece);
    const response = open(new Scope(clock), stream).run(GET_OBJECT, { limit: LIMIT, write });
    return { response, data: () => Buffer.concat(pieces) };
  }

  it('parse the same however the stream is split, zero-length packets included', () =>
    fc.assert(
      fc.asyncProperty(
        parts,
        params,
        fc.array(fc.nat(), { maxLength: 60, size: 'max' }),
        async (parts, params, cuts) => {
          const { response, data } = receive(streamOf(split(Buffer.concat(packets(parts, params)), cuts)));
          expect(await response).toEqual({ code: 0x2001, params });
          expect(data()).toEqual(Buffer.concat(parts));
        },
      ),
    ));

  it('refuse an impossible length at once, without waiting for its bytes', () => {
    const impossible = fc.oneof(fc.integer({ min: 0, max: 7 }), fc.integer({ min: LIMIT + 13, max: 0xffffffff }));
    return fc.assert(
      fc.asyncProperty(parts, params, fc.nat(), impossible, async (parts, params, which, length) => {
        const all = packets(parts, params);
        all[which % all.length]!.writeUInt32LE(length);
        const stream = streamOf([Buffer.concat(all)]);
        const neverEnds = { ...stream, read: async () => (await stream.read()) ?? new Promise<never>(() => {}) };
        await expect(receive(neverEnds).response).rejects.toThrow('impossible length');
      }),
    );
  });

  it('give an error or the right bytes when any length is slightly wrong', () =>
    fc.assert(
      fc.asyncProperty(parts, fc.nat(), fc.integer({ min: -8, max: 40 }), async (parts, which, error) => {
        const all = packets(parts, []);
        const damaged = all[which % all.length]!;
        damaged.writeUInt32LE(damaged.length + error);
        const { response, data } = receive(streamOf([Buffer.concat(all)]));
        const outcome = await response.then(data, (error) => error);
        expect(outcome).toEqual(error === 0 ? Buffer.concat(parts) : expect.any(TetherError));
      }),
    ));

  it('time out on silence, not on the total', async () => {
    const clock = new TestClock();
    const stream = streamOf(split(Buffer.concat(packets([new Uint8Array(900)], [])), [100, 200, 300, 400]));
    const slowly = async () => {
      await new Promise<void>((resolve) => clock.after(SILENCE_LIMIT_MS - 1, resolve));
      return stream.read();
    };
    const slow = receive({ ...stream, read: slowly }, clock).response;
    const silent = receive({ ...stream, read: () => new Promise(() => {}) }, clock).response.catch((error) => error);
    await clock.advance(10 * SILENCE_LIMIT_MS);
    expect(await slow).toMatchObject({ code: 0x2001 });
    expect(await silent).toMatchObject({ code: 'link', message: 'The camera stopped answering.' });
  });
});

it('ends a USB transfer of whole packets with an empty one', async () => {
  for (const [dataBytes, lengths] of [
    [500, [16, 512, 0]],
    [499, [16, 511]],
  ] as const) {
    const stream = streamOf([sized(u16(3, 0x2001), u32(0))]);
    const request = { code: 0x1016, params: [1], data: new Uint8Array(dataBytes) };
    await containerTransport(new Scope(new TestClock()), stream, 512).run(request, { limit: 0, write() {} });
    expect(stream.written.map(({ length }) => length)).toEqual(lengths);
  }
});

it('parses any bytes as a dataset, or says that they are damaged', () => {
  const parsers = [parseDeviceInfo, parseObjectInfo, parseCanonEvents, parseSonyProperties, parseSonyExtensions];
  const nikon = [0x90c7, 0x941c].map((code) => (data: Uint8Array) => parseNikonEvents(data, code));
  const likely = fc.oneof(fc.constantFrom(0, 0, 0, 1, 2, 4, 0x40, 0xc1, 0x89, 0x8a, 0xff), fc.nat(255));
  fc.assert(
    fc.property(fc.array(likely, { maxLength: 200, size: 'max' }), (bytes) => {
      for (const parse of [...parsers, ...nikon]) {
        try {
          expect(JSON.stringify(parse(Uint8Array.from(bytes))).length).toBeLessThan(100 + 40 * bytes.length + 100);
        } catch (error) {
          expect(error).toBeInstanceOf(TetherError);
        }
      }
    }),
    { numRuns: 2000 },
  );
});

it('reads both of Nikon’s event layouts', () => {
  const added = { code: 0x4002, params: [77] };
  expect(parseNikonEvents(Buffer.concat([u16(1, 0x4002), u32(77)]), 0x90c7)).toEqual([added]);
  const extended = Buffer.concat([u16(2, 0, 0x400d, 0, 0x4002, 1), u32(77)]);
  expect(parseNikonEvents(extended, 0x941c)).toEqual([{ code: 0x400d, params: [] }, added]);
});

it.each([
  ['20270619T140305', new Date(2027, 5, 19, 14, 3, 5).getTime()],
  ['20270619T140305.7Z', Date.UTC(2027, 5, 19, 14, 3, 5, 700)],
  ['20270619T140305.0-0530', Date.UTC(2027, 5, 19, 19, 33, 5)],
  ['00000000T000000', null],
  ['', null],
])('reads the date "%s"', (text, time) => expect(parseDate(text)).toBe(time));

it.each([
  [' 192.168.001.010 ', { host: '192.168.1.10' }],
  ['192. 168. 1. 2', { host: '192.168.1.2' }],
  ['192,168,1,2', { host: '192.168.1.2' }],
  ['ws://127.0.0.1:15740/', { host: '127.0.0.1', port: 15740 }],
  ['Z9.local', { host: 'z9.local' }],
  ...['', '192.168.1', '192.168.1.256', '127.0.0.1:0', '127.0.0.1:70000', 'a/b'].map((text) => [text, null] as const),
])('reads the address "%s"', (text, address) => expect(parseAddress(text)).toEqual(address));
