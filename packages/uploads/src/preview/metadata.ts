// Copies a file's capture details for its preview, tag by tag and unread, so that the server finds the same camera
// and time in both. The whole EXIF block would not do: its maker note and thumbnail can be a sixth of a preview.
import type { FileKind } from '@gallery/contract/rules';

const EXIF_FOLDER = 0x8769;
const INTEROP_FOLDER = 0xa005;
const ORIENTATION = 0x0112;
const COLOUR_SPACE = 0xa001;
/** Make, model, orientation, software, date, artist, rating and copyright. The rest describe the stored pixels. */
const MAIN_TAGS = [0x010f, 0x0110, ORIENTATION, 0x0131, 0x0132, 0x013b, 0x4746, 0x8298, EXIF_FOLDER];
/** The maker note, and the original's width and height. */
const LEFT_OUT = [0x927c, 0xa002, 0xa003];
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
const LONG = 4;
const MAX_TAGS = 200;
const MAX_VALUE_BYTES = 1024;
const MAX_SEGMENT_BYTES = 65_533;
const IPTC_MARKER = 0xffed;
const XMP_SIGNATURE = 'http://ns.adobe.com/xap/1.0/\0';

interface Tag {
  id: number;
  type: number;
  count: number;
  value: Uint8Array | Tag[];
}

/** Some editors move these from the EXIF folder to the main one. */
const isCaptureTag = (id: number): boolean => id >= 0x9000 && id < 0xb000;
const bytesOf = (text: string): Uint8Array => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const isLittleEndian = (tiff: Uint8Array): boolean => tiff[0] === 0x49;

function find(bytes: Uint8Array, text: string, from = 0): number {
  const sought = bytesOf(text);
  let at = bytes.indexOf(sought[0]!, from);
  while (at >= 0 && !sought.every((byte, index) => bytes[at + index] === byte)) at = bytes.indexOf(sought[0]!, at + 1);
  return at;
}

function after(bytes: Uint8Array, text: string): Uint8Array | null {
  const at = find(bytes, text);
  return at < 0 ? null : bytes.subarray(at + text.length);
}

/** `inner` lists the folders that may lie within this one, outermost first. */
function readFolder(tiff: Uint8Array, inner: number[], pointerAt = 4): Tag[] {
  const [view, little] = [viewOf(tiff), isLittleEndian(tiff)];
  const start = pointerAt + 4 <= tiff.length ? view.getUint32(pointerAt, little) : Infinity;
  if (start + 2 > tiff.length) return [];
  const end = Math.min(start + 2 + 12 * Math.min(view.getUint16(start, little), MAX_TAGS), tiff.length);
  const tags: Tag[] = [];
  for (let at = start + 2; at + 12 <= end; at += 12) {
    const [id, type, count] = [
      view.getUint16(at, little),
      view.getUint16(at + 2, little),
      view.getUint32(at + 4, little),
    ];
    if (tags.some((tag) => tag.id === id)) continue;
    if (id === inner[0]) {
      tags.push({ id, type: LONG, count: 1, value: readFolder(tiff, inner.slice(1), at + 8) });
      continue;
    }
    const size = (TYPE_BYTES[type] ?? 0) * count;
    const from = size > 4 ? view.getUint32(at + 8, little) : at + 8;
    const isPointer = id === EXIF_FOLDER || id === INTEROP_FOLDER;
    if (size > 0 && size <= MAX_VALUE_BYTES && from + size <= tiff.length && !isPointer && !LEFT_OUT.includes(id)) {
      tags.push({ id, type, count, value: tiff.subarray(from, from + size) });
    }
  }
  return tags;
}

function readTags(head: Uint8Array, kind: FileKind): { tags: Tag[]; little: boolean } | null {
  const isTiff = (bytes: Uint8Array | null): boolean =>
    /^(II\*\0|MM\0\*)/.test(String.fromCharCode(...(bytes?.subarray(0, 4) ?? [])));
  // A CR3 keeps the two folders in boxes of their own. JPEG, RAF, HEIF and WebP mark the block alike.
  const boxes = kind === 'raw' && !isTiff(head) ? [after(head, 'CMT1'), after(head, 'CMT2')] : [];
  const blocks = ['Exif\0\0II*\0', 'Exif\0\0MM\0*'].map((mark) => find(head, mark)).filter((at) => at >= 0);
  const tiff = isTiff(head)
    ? head
    : boxes.every(isTiff) && boxes[0]
      ? boxes[0]
      : head.subarray(Math.min(...blocks) + 6);
  if (!isTiff(tiff)) return null;
  let tags = readFolder(tiff, [EXIF_FOLDER, INTEROP_FOLDER]).filter(
    ({ id }) => MAIN_TAGS.includes(id) || isCaptureTag(id),
  );
  if (tiff === boxes[0]) {
    const value = readFolder(boxes[1]!, [INTEROP_FOLDER]);
    tags = [...tags.filter(({ id }) => id !== EXIF_FOLDER), { id: EXIF_FOLDER, type: LONG, count: 1, value }];
  }
  return { tags, little: isLittleEndian(tiff) };
}

function writeTiff(tags: Tag[], little: boolean, leftOut: number[]): Uint8Array {
  const bytes = new Uint8Array(MAX_SEGMENT_BYTES - 6);
  const view = viewOf(bytes);
  let end = 8;

  function writeFolder(all: Tag[], pointerAt: number): void {
    const kept = all.filter(({ id }) => !leftOut.includes(id));
    const start = end;
    view.setUint32(pointerAt, start, little);
    view.setUint16(start, kept.length, little);
    end += 2 + 12 * kept.length + 4;
    kept.forEach(({ id, type, count, value }, index) => {
      const at = start + 2 + 12 * index;
      view.setUint16(at, id, little);
      view.setUint16(at + 2, type, little);
      view.setUint32(at + 4, count, little);
      if (Array.isArray(value)) return writeFolder(value, at + 8);
      if (value.length <= 4) return bytes.set(value, at + 8);
      view.setUint32(at + 8, end, little);
      bytes.set(value, end);
      end += value.length + (value.length % 2);
    });
  }

  bytes.set(bytesOf(little ? 'II*\0' : 'MM\0*'));
  writeFolder(tags, 4);
  return bytes.subarray(0, end);
}

function segment(signature: string, content: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(4 + signature.length + content.length);
  viewOf(bytes).setUint32(0, 0xffe10000 + bytes.length - 2);
  bytes.set(bytesOf(signature), 4);
  bytes.set(content, 4 + signature.length);
  return bytes;
}

function xmpSegments(head: Uint8Array): Uint8Array[] {
  const closing = '</x:xmpmeta>';
  const start = find(head, '<x:xmpmeta');
  const end = start < 0 ? -1 : find(head, closing, start);
  const packet = head.subarray(start, end + closing.length);
  return end < 0 || packet.length + XMP_SIGNATURE.length > MAX_SEGMENT_BYTES ? [] : [segment(XMP_SIGNATURE, packet)];
}

function iptcSegments(head: Uint8Array): Uint8Array[] {
  const start = find(head, 'Photoshop 3.0\0') - 4;
  if (start < 0 || viewOf(head).getUint16(start) !== IPTC_MARKER) return [];
  const end = start + 2 + viewOf(head).getUint16(start + 2);
  return end <= head.length ? [head.subarray(start, end)] : [];
}

/** JPEG segments: for the picture as the camera stored it, and for the same once it has been turned and reduced. */
export function captureSegments(head: Uint8Array, kind: FileKind): { asShot: Uint8Array[]; upright: Uint8Array[] } {
  const found = readTags(head, kind);
  const exif = (leftOut: number[]): Uint8Array[] =>
    found ? [segment('Exif\0\0', writeTiff(found.tags, found.little, leftOut))] : [];
  // A decoder applies a profile, but not the tags by which cameras mark Adobe RGB. Those are left for the server.
  const keepsColours = kind === 'raw' || (kind === 'jpeg' && find(head, 'ICC_PROFILE\0') < 0);
  const applied = keepsColours ? [ORIENTATION] : [ORIENTATION, COLOUR_SPACE, INTEROP_FOLDER];
  return { asShot: exif([]), upright: [...exif(applied), ...xmpSegments(head), ...iptcSegments(head)] };
}
