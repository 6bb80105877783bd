import { malformed } from '../errors';
import { Reader } from '../ptp/bytes';

export const SonyOp = { Connect: 0x9201, GetExtensions: 0x9202, SetProp: 0x9205, GetAllProps: 0x9209 } as const;
export const SonyProp = { FilesWaiting: 0xd215, Battery: 0xd218, Destination: 0xd222, TransferSize: 0xd268 } as const;
export const SonyDestination = { Host: 1, Card: 0x10, Both: 0x11 } as const;
export const SONY_QUEUE_HANDLE = 0xffffc001;
/** Set in the count of waiting files once they may be read. */
export const SONY_READY = 0x8000;
export const SONY_VERSION = 300;

const STRING_TYPE = 0xffff;
const ARRAY_FLAG = 0x4000;
const WIDEST_TYPE = 10;
const Form = { Range: 1, List: 2 };
/** Property codes are far above any list's length. */
const MAX_LIST_LENGTH = 0x200;

export function parseSonyExtensions(data: Uint8Array): { version: number; properties: number[]; controls: number[] } {
  const reader = new Reader(data);
  return { version: reader.u16(), properties: reader.array(2), controls: reader.remaining > 0 ? reader.array(2) : [] };
}

/** Reads integers of up to 32 bits, unsigned, and steps over anything else. */
function readValue(reader: Reader, type: number): number | null {
  if (type === STRING_TYPE) {
    reader.string();
    return null;
  }
  const element = type & ~ARRAY_FLAG;
  if (element < 1 || element > WIDEST_TYPE) throw malformed('a property of an unknown type');
  const width = 2 ** Math.floor((element - 1) / 2);
  if (type === element && width <= 4) return width === 1 ? reader.u8() : width === 2 ? reader.u16() : reader.u32();
  reader.skip(type === element ? width : width * reader.u32());
  return null;
}

/** Each property's current value, in the order sent. A code can appear twice, as a property and as a control. */
export function parseSonyProperties(data: Uint8Array): { code: number; value: number | null }[] {
  const reader = new Reader(data);
  const count = reader.u32();
  reader.skip(4);
  const properties = [];
  while (properties.length < count && reader.remaining > 0) {
    const code = reader.u16();
    const type = reader.u16();
    const skipValues = (length: number): void => {
      for (let index = 0; index < length; index++) readValue(reader, type);
    };
    reader.skip(2);
    skipValues(1);
    properties.push({ code, value: readValue(reader, type) });
    const form = reader.u8();
    if (form === Form.Range) skipValues(3);
    if (form === Form.List) {
      skipValues(reader.u16());
      // Newer bodies send a second list.
      if (reader.remaining >= 2 && reader.peekU16() < MAX_LIST_LENGTH) skipValues(reader.u16());
    }
  }
  return properties;
}
