import { malformed } from '../errors';

export const NO_BYTES = new Uint8Array(0);
const U32_RANGE = 2 ** 32;
/** A PTP string counts its units, the closing NUL among them, in one byte. */
const MAX_STRING_UNITS = 254;

export function concat(pieces: readonly Uint8Array[]): Uint8Array {
  if (pieces.length === 1) return pieces[0]!;
  const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

/** Reads little-endian PTP values. Running past the end is an error, never a zero. */
export class Reader {
  private readonly view: DataView;

  constructor(
    private readonly data: Uint8Array,
    private offset = 0,
  ) {
    this.view = new DataView(data.buffer, data.byteOffset, data.byteLength);
  }

  get remaining(): number {
    return this.data.length - this.offset;
  }

  private advance(length: number): number {
    if (length < 0 || length > this.remaining) throw malformed('a record that is cut short');
    this.offset += length;
    return this.offset - length;
  }

  skip(length: number): this {
    this.advance(length);
    return this;
  }

  bytes(length: number): Uint8Array {
    return this.data.subarray(this.advance(length), this.offset);
  }

  u8(): number {
    return this.view.getUint8(this.advance(1));
  }

  u16(): number {
    return this.view.getUint16(this.advance(2), true);
  }

  u32(): number {
    return this.view.getUint32(this.advance(4), true);
  }

  u64(): number {
    return this.u32() + this.u32() * U32_RANGE;
  }

  peekU16(): number {
    return new Reader(this.data, this.offset).u16();
  }

  /** The count is checked against the bytes at hand before anything is allocated. */
  list(count: number, width: 2 | 4): number[] {
    const items = new Reader(this.bytes(count * width));
    return Array.from({ length: count }, () => (width === 2 ? items.u16() : items.u32()));
  }

  array(width: 2 | 4): number[] {
    return this.list(this.u32(), width);
  }

  /** The u32 values that fill the rest of a packet. */
  params(): number[] {
    return this.list(Math.floor(this.remaining / 4), 4);
  }

  /** Hermes' TextDecoder has no UTF-16. */
  string(): string {
    return String.fromCharCode(...this.list(this.u8(), 2)).split('\0')[0]!;
  }
}

export class Writer {
  private readonly data: number[] = [];

  u8(...values: number[]): this {
    return this.bytes(values);
  }

  u16(...values: number[]): this {
    for (const value of values) this.data.push(value & 0xff, (value >>> 8) & 0xff);
    return this;
  }

  u32(...values: number[]): this {
    for (const value of values) this.u16(value & 0xffff, value >>> 16);
    return this;
  }

  u64(value: number): this {
    return this.u32(value % U32_RANGE, Math.floor(value / U32_RANGE));
  }

  bytes(bytes: Iterable<number>): this {
    for (const byte of bytes) this.data.push(byte);
    return this;
  }

  array(width: 2 | 4, values: readonly number[]): this {
    this.u32(values.length);
    for (const value of values) this[width === 2 ? 'u16' : 'u32'](value);
    return this;
  }

  /** UTF-16 with a closing NUL and no count. */
  utf16(text: string): this {
    return this.u16(...text.split('').map((unit) => unit.charCodeAt(0)), 0);
  }

  string(text: string): this {
    const kept = text.slice(0, MAX_STRING_UNITS);
    return kept ? this.u8(kept.length + 1).utf16(kept) : this.u8(0);
  }

  padTo(length: number): this {
    while (this.data.length < length) this.data.push(0);
    return this;
  }

  done(): Uint8Array {
    return Uint8Array.from(this.data);
  }
}
