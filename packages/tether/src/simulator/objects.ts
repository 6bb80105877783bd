import { kindOfName, splitFileName } from '@gallery/contract/rules';
import { Writer } from '../ptp/bytes';
import { Format } from '../ptp/codes';

/** Read on demand, so that a simulated card can be larger than memory. */
export interface Content {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface SimulatedFile extends Content {
  name: string;
}

export interface StoredObject extends SimulatedFile {
  handle: number;
  storage: number;
  parent: number;
  format: number;
  capturedAt: number;
}

export const STORAGE_ID = 0x00010001;

const RAW_FORMATS: Record<string, number> = { cr2: 0xb103, cr3: 0xb108, arw: 0xb101, raf: 0xb103 };
const PARENT_AT = 38;
const STRINGS_AT = 52;

export function contentOf(bytes: Uint8Array): Content {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export function formatOf(name: string): number {
  return kindOfName(name) === 'jpeg' ? Format.Jpeg : (RAW_FORMATS[splitFileName(name).extension] ?? Format.Undefined);
}

/** Local time with no zone, as cameras write it. */
export function formatDate(time: number): string {
  const local = new Date(time - new Date(time).getTimezoneOffset() * 60_000);
  return local.toISOString().replace(/[-:]|\..*/g, '');
}

export function encodeObjectInfo({ name, size, storage, format, parent, capturedAt }: StoredObject): Uint8Array {
  const date = formatDate(capturedAt);
  const info = new Writer().u32(storage).u16(format, 0).u32(size).padTo(PARENT_AT).u32(parent);
  info.u16(format === Format.Folder ? 1 : 0).padTo(STRINGS_AT);
  return info.string(name).string(date).string(date).string('').done();
}
