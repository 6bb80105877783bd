import { malformed } from '../errors';
import { Reader } from '../ptp/bytes';

export const CanonOp = {
  SetPropValue: 0x9110,
  SetRemoteMode: 0x9114,
  SetEventMode: 0x9115,
  GetEvent: 0x9116,
  TransferComplete: 0x9117,
  KeepAwake: 0x911d,
} as const;

export const CanonProp = { Battery: 0xd111, Destination: 0xd11c } as const;
export const CANON_HOST_ONLY = 4;

export const CanonRecord = {
  Added: 0xc181,
  Added64: 0xc1a7,
  AddedLongName: 0xc1b6,
  Held: 0xc186,
  Held64: 0xc1a9,
  HeldLongName: 0xc1b8,
  PropValue: 0xc189,
  AllowedValues: 0xc18a,
  AboutToSleep: 0xc18d,
  StoreAdded: 0xc192,
  StoreRemoved: 0xc193,
} as const;

export type CanonEvent =
  | { kind: 'added'; handle: number }
  /** In the camera's memory only, until we acknowledge it. */
  | { kind: 'held'; handle: number; format: number; size: number }
  | { kind: 'value'; property: number; value: number }
  | { kind: 'allowed'; property: number; values: number[] }
  | { kind: 'sleepy' | 'card-changed' | 'other' };

const RECORD_HEADER_BYTES = 8;

function parseRecord(code: number, body: Reader): CanonEvent {
  switch (code) {
    // Only the handle sits at the same place in all three, and ObjectInfo tells the rest.
    case CanonRecord.Added:
    case CanonRecord.Added64:
    case CanonRecord.AddedLongName:
      return { kind: 'added', handle: body.u32() };
    case CanonRecord.Held:
    case CanonRecord.Held64:
    case CanonRecord.HeldLongName:
      return { kind: 'held', handle: body.u32(), format: body.u16(), size: body.skip(6).u32() };
    case CanonRecord.PropValue:
      return body.remaining < 8 ? { kind: 'other' } : { kind: 'value', property: body.u32(), value: body.u32() };
    case CanonRecord.AllowedValues: {
      if (body.remaining < 12) return { kind: 'other' };
      const property = body.u32();
      const count = body.skip(4).u32();
      return { kind: 'allowed', property, values: body.params().slice(0, count) };
    }
    case CanonRecord.AboutToSleep:
      return { kind: 'sleepy' };
    case CanonRecord.StoreAdded:
    case CanonRecord.StoreRemoved:
      return { kind: 'card-changed' };
    default:
      return { kind: 'other' };
  }
}

export function parseCanonEvents(data: Uint8Array): CanonEvent[] {
  const reader = new Reader(data);
  const events: CanonEvent[] = [];
  while (reader.remaining >= RECORD_HEADER_BYTES) {
    const size = reader.u32();
    const code = reader.u32();
    if (code === 0) break;
    if (size < RECORD_HEADER_BYTES) throw malformed('an event with an impossible length');
    events.push(parseRecord(code, new Reader(reader.bytes(size - RECORD_HEADER_BYTES))));
  }
  return events;
}
