// The camera's side of the two framings.
import { CanonOp } from '../dialects/canon-events';
import { SonyOp } from '../dialects/sony-properties';
import { linkClosed } from '../errors';
import type { ByteStream } from '../platform';
import { concat, NO_BYTES, Writer } from '../ptp/bytes';
import { Op, Status } from '../ptp/codes';
import {
  Container,
  containerHeader,
  messageContainer,
  readContainerHeader,
  readMessage,
} from '../transport/containers';
import { DataPhase, Packet, packet, packetHeader, readPacket } from '../transport/ptpip-packets';
import type { StreamReader } from '../transport/stream-reader';
import type { Body } from './body';
import type { Content } from './objects';

const READ_BYTES = 1024 * 1024;
const MAX_DATA_IN = 4096;
/** Containers do not say whether data follows a request, so the camera must know. */
const TAKES_DATA: number[] = [Op.SetPropValue, CanonOp.SetPropValue, SonyOp.SetProp];

export type Send = (bytes: Uint8Array) => Promise<void>;

/** Writes with the body's faults: split anywhere, and dropped anywhere. */
export function faultySend({ faults }: Body, stream: ByteStream): Send {
  return async (bytes) => {
    for (let offset = 0; offset < bytes.length;) {
      const piece = bytes.subarray(offset, offset + (faults.pieceLength?.() ?? bytes.length));
      if (faults.drop?.(piece.length)) throw linkClosed();
      await stream.write(piece);
      offset += piece.length;
    }
  };
}

async function sendContent(content: Content, send: Send): Promise<void> {
  for (let offset = 0; offset < content.size; offset += READ_BYTES) {
    await send(await content.read(offset, Math.min(READ_BYTES, content.size - offset)));
  }
}

export async function answerContainer(body: Body, reader: StreamReader, send: Send): Promise<void> {
  const header = await readContainerHeader(reader, 0);
  const request = await readMessage(reader, header);
  const { code, id } = header;
  const dataHeader = TAKES_DATA.includes(code) ? await readContainerHeader(reader, MAX_DATA_IN) : null;
  const data = dataHeader ? await reader.take(dataHeader.bodyLength) : undefined;

  const answer = body.handle({ ...request, data });
  if (answer.data) {
    await send(containerHeader({ bodyLength: answer.data.size, type: Container.Data, code, id }));
    await sendContent(answer.data, send);
  }
  const response = { code: answer.status ?? Status.Ok, params: answer.params ?? [] };
  await send(messageContainer(Container.Response, response, id));
  answer.sent?.();
}

async function readDataPackets(reader: StreamReader): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  for (;;) {
    const { type, body } = await readPacket(reader);
    if (type !== Packet.StartData) pieces.push(body.skip(4).bytes(body.remaining));
    if (type === Packet.EndData) return concat(pieces);
  }
}

export async function answerPtpIp(body: Body, reader: StreamReader, send: Send): Promise<void> {
  const { body: fields } = await readPacket(reader);
  const [phase, code, id] = [fields.u32(), fields.u16(), fields.u32()];
  const params = fields.params();
  const data = phase === DataPhase.Out ? await readDataPackets(reader) : undefined;

  const answer = body.handle({ code, params, data });
  const idBytes = new Writer().u32(id).done();
  // A Sony puts everything in a Data packet and leaves EndData empty.
  const endsEmpty = body.brand === 'sony';
  if (answer.data) {
    const start = packet(Packet.StartData, new Writer().u32(id).u64(answer.data.size));
    const type = endsEmpty ? Packet.Data : Packet.EndData;
    await send(concat([start, packetHeader({ type, bodyLength: idBytes.length + answer.data.size }), idBytes]));
    await sendContent(answer.data, send);
  }
  const end = answer.data && endsEmpty ? packet(Packet.EndData, new Writer().u32(id)) : NO_BYTES;
  const response = new Writer().u16(answer.status ?? Status.Ok).u32(id, ...(answer.params ?? []));
  await send(concat([end, packet(Packet.Response, response)]));
  answer.sent?.();
}
