// FTP ends a file by closing its connection, which is also what a camera that gives up does. Only the file can tell.
import { kindOfFile } from '@gallery/contract';

const KEPT_BYTES = 1024 * 1024;
const JPEG = { start: Buffer.of(0xff, 0xd8, 0xff), end: Buffer.of(0xff, 0xd9), scan: 0xda };
const PNG_END = Buffer.from('IEND\xaeB`\x82', 'latin1');
const TIFF_SUB_DIRECTORIES = 0x14a;
/** Each tag of offsets with its tag of lengths: strips, tiles and an embedded JPEG. */
const TIFF_PARTS = [
  [0x111, 0x117],
  [0x144, 0x145],
  [0x201, 0x202],
] as const;
const MAX_TIFF_DIRECTORIES = 32;
const MAX_TIFF_ENTRIES = 512;
const MAX_TIFF_VALUES = 4096;
const LAST_TIFF_TYPE = 13;
const BOX_HEADER_BYTES = 16;
const RAF_PARTS_AT = [84, 92, 100];

/** Where the picture's data starts, after the segments that may hold a whole thumbnail. */
function jpegScanAt(head: Buffer): number {
  let at = 2;
  while (at + 4 <= head.length && head[at + 1] !== JPEG.scan)
    at += head[at + 1] === 0xff ? 1 : 2 + head.readUInt16BE(at + 2);
  return at;
}

function boxesEnd(head: Buffer): number {
  let at = 0;
  let hasPictures = false;
  while (at + BOX_HEADER_BYTES <= head.length) {
    const [short, type] = [head.readUInt32BE(at), head.toString('latin1', at + 4, at + 8)];
    const length = short === 1 ? Number(head.readBigUInt64BE(at + 8)) : short;
    if (length < 8 || !/^[a-z ]{4}$/i.test(type)) return at;
    hasPictures ||= type === 'mdat';
    at += length;
  }
  return hasPictures ? at : at + BOX_HEADER_BYTES;
}

function tiffEnd(head: Buffer): number {
  const view = new DataView(head.buffer, head.byteOffset, head.length);
  const isLittle = head[0] === 0x49;
  const [u16, u32] = [(at: number) => view.getUint16(at, isLittle), (at: number) => view.getUint32(at, isLittle)];
  if (u16(2) !== 42) return 0;
  // Some writers fill this in last.
  if (u32(4) === 0) return Infinity;
  const directories = [u32(4)];
  let end = 0;
  for (let index = 0; index < Math.min(directories.length, MAX_TIFF_DIRECTORIES); index++) {
    const at = directories[index]!;
    // What is no directory says nothing about the file's length.
    if (at + 6 <= head.length && (u16(at + 4) === 0 || u16(at + 4) > LAST_TIFF_TYPE)) continue;
    const nextAt = at + 2 + 12 * (at + 2 <= head.length ? Math.min(u16(at), MAX_TIFF_ENTRIES) : 0);
    end = Math.max(end, nextAt + 4);
    if (nextAt + 4 > head.length) continue;
    const entries = new Map<number, number>();
    for (let entry = at + 2; entry < nextAt; entry += 12) entries.set(u16(entry), entry);
    const valuesOf = (tag: number): number[] => {
      const entry = entries.get(tag);
      if (!entry) return [];
      const [width, count] = [u16(entry + 2) === 3 ? 2 : 4, u32(entry + 4)];
      const from = width * count <= 4 ? entry + 8 : u32(entry + 8);
      end = Math.max(end, from + width * count);
      if (from + width * count > head.length || count > MAX_TIFF_VALUES) return [];
      return Array.from({ length: count }, (_, item) => (width === 2 ? u16 : u32)(from + item * width));
    };
    for (const [offsets, lengths] of TIFF_PARTS.map((tags) => tags.map(valuesOf))) {
      for (const [item, offset] of offsets!.entries()) end = Math.max(end, offset + (lengths![item] ?? 0));
    }
    directories.push(...[...valuesOf(TIFF_SUB_DIRECTORIES), u32(nextAt)].filter(Boolean));
  }
  return end;
}

/** Keeps the two ends of a file that streams by. */
export class FileEnds {
  size = 0;
  private readonly first: Buffer[] = [];
  private readonly last: Buffer[] = [];
  private lastBytes = 0;

  add(piece: Buffer): void {
    if (this.size < KEPT_BYTES) this.first.push(piece);
    this.size += piece.length;
    this.last.push(piece);
    this.lastBytes += piece.length;
    while (this.lastBytes - this.last[0]!.length >= KEPT_BYTES) this.lastBytes -= this.last.shift()!.length;
  }

  /** True when a photo's own structure says that more should follow. */
  get isCut(): boolean {
    const [head, tail] = [Buffer.concat(this.first), Buffer.concat(this.last)];
    const kind = kindOfFile('', head);
    if (!kind) return false;
    if (kind === 'png') return !tail.includes(PNG_END);
    if (kind === 'jpeg') {
      // Cameras append a preview, which is another JPEG, and then padding.
      const endAt = tail.lastIndexOf(JPEG.end);
      return endAt < 0 || this.size - tail.length + endAt < jpegScanAt(head) || tail.includes(JPEG.start, endAt);
    }
    if (head.length < 16) return true;
    if (kind === 'webp') return this.size < 8 + head.readUInt32LE(4);
    if (head.toString('latin1', 4, 8) === 'ftyp') return this.size < boxesEnd(head);
    if (head.toString('latin1', 0, 4) !== 'FUJI') return this.size < tiffEnd(head);
    return RAF_PARTS_AT.some(
      (at) => at + 8 > head.length || this.size < head.readUInt32BE(at) + head.readUInt32BE(at + 4),
    );
  }
}
