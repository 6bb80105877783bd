import { malformed } from '../errors';
import { concat, NO_BYTES, Reader, Writer } from '../ptp/bytes';
import type { StreamReader } from './stream-reader';

export const PTPIP_PORT = 15740;
export const PTPIP_VERSION = 0x00010000;
export const PACKET_HEADER_BYTES = 8;
export const DataPhase = { NoneOrIn: 1, Out: 2 } as const;
export const InitFailure = { Rejected: 1, Busy: 2 } as const;

export const Packet = {
  InitCommand: 1,
  InitCommandAck: 2,
  InitEvent: 3,
  InitEventAck: 4,
  InitFail: 5,
  Request: 6,
  Response: 7,
  Event: 8,
  StartData: 9,
  Data: 10,
  EndData: 12,
  Probe: 13,
  ProbeReply: 14,
} as const;

/** Every packet but a data packet is a few codes and at most one name. */
const MAX_CONTROL_BYTES = 1024;

export interface PacketHeader {
  type: number;
  bodyLength: number;
}

export function packetHeader({ type, bodyLength }: PacketHeader): Uint8Array {
  return new Writer().u32(PACKET_HEADER_BYTES + bodyLength, type).done();
}

export function packet(type: number, body: Writer | null = null): Uint8Array {
  const bytes = body?.done() ?? NO_BYTES;
  return concat([packetHeader({ type, bodyLength: bytes.length }), bytes]);
}

export async function readPacketHeader(reader: StreamReader): Promise<PacketHeader> {
  const header = new Reader(await reader.take(PACKET_HEADER_BYTES));
  return { bodyLength: header.u32() - PACKET_HEADER_BYTES, type: header.u32() };
}

export async function readPacketBody(reader: StreamReader, { bodyLength }: PacketHeader): Promise<Reader> {
  if (bodyLength < 0 || bodyLength > MAX_CONTROL_BYTES) throw malformed('a packet with an impossible length');
  return new Reader(await reader.take(bodyLength));
}

export async function readPacket(reader: StreamReader): Promise<{ type: number; body: Reader }> {
  const header = await readPacketHeader(reader);
  return { type: header.type, body: await readPacketBody(reader, header) };
}
