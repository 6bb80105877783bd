import { createSocket, type Socket as UdpSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Brand } from '@gallery/contract/rules';
import { createWebSocketStream, WebSocketServer } from 'ws';
import { parseHeaders } from '../address';
import { Simulator, type SimulatorOptions } from '../simulator';
import type { AnnouncePorts } from '../transport/fujifilm-wireless';
import { groupShots, listPhotos, loadPhoto, type PhotoSource } from './photo-files';
import { byteStreamOf } from './streams';

const HOST = '127.0.0.1';
const MAX_MESSAGE_BYTES = 64 * 1024;
const UPGRADE_REQUIRED = 426;
/** Names and addresses that no public site can have. */
const LOCAL_HOST = /^(localhost|\[::1\]|.+\.(local|test)|((10|127)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

export interface ServerOptions<B extends Brand> extends SimulatorOptions<B> {
  /** Any free port by default. */
  port?: number;
  /** Makes a Fujifilm answer announcements; port 0 takes any free one. */
  fujifilmPorts?: AnnouncePorts;
}

export interface ShootOptions {
  intervalMs: number;
  onShot?(paths: string[], done: number, total: number): void;
}

/** A simulated camera on loopback. One port takes both TCP and WebSocket clients. */
export class SimulatorServer<B extends Brand = Brand> extends Simulator<B> {
  private readonly sockets = new Set<Socket>();
  private readonly closing = new AbortController();
  private readonly http = createHttpServer((_, response) => response.writeHead(UPGRADE_REQUIRED).end());
  private readonly tcp = createServer({ noDelay: true }, (socket) => this.admit(socket));
  private udp: UdpSocket | null = null;

  get port(): number {
    return (this.tcp.address() as AddressInfo).port;
  }

  get address(): string {
    return `${HOST}:${this.port}`;
  }

  get announcePort(): number | undefined {
    return this.udp?.address().port;
  }

  async listen({ port = 0, fujifilmPorts }: ServerOptions<B>): Promise<void> {
    new WebSocketServer({
      server: this.http,
      maxPayload: MAX_MESSAGE_BYTES,
      // Any public site that the user has open could otherwise read the simulated card.
      verifyClient: ({ origin }: { origin?: string }) =>
        !origin || (URL.canParse(origin) && LOCAL_HOST.test(new URL(origin).hostname)),
    }).on('connection', (socket) => void this.accept(byteStreamOf(createWebSocketStream(socket))));
    await once(this.tcp.listen(port, HOST), 'listening');
    if (!fujifilmPorts) return;
    this.udp = createSocket('udp4', (message) => this.callBack(message.toString(), fujifilmPorts.callback));
    await once(this.udp.bind(fujifilmPorts.announce, HOST), 'listening');
  }

  private track(socket: Socket): Socket {
    this.sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => this.sockets.delete(socket));
  }

  private admit(socket: Socket): void {
    if (!this.isReachable) return void socket.resetAndDestroy();
    this.track(socket).once('readable', () => {
      const start = socket.read() as Buffer | null;
      if (!start) return void socket.destroy();
      socket.unshift(start);
      // As a PTP/IP length, these letters would be half a gigabyte.
      if (start.toString('latin1', 0, 4) === 'GET ') this.http.emit('connection', socket);
      else void this.accept(byteStreamOf(socket));
    });
  }

  private callBack(announcement: string, port: number): void {
    const headers = parseHeaders(announcement);
    if (!this.isReachable || headers.get('service') !== 'PCSS/1.0' || headers.get('host') !== HOST) return;
    const { model } = this.body.identity;
    const notify = `NOTIFY * HTTP/1.1\r\nDSC: ${HOST}\r\nCAMERANAME: ${model}\r\nDSCPORT: ${this.port}\r\nMX: 7\r\nSERVICE: PCSS/1.0\r\n`;
    this.track(connect(port, HOST)).resume().write(notify);
  }

  /** Resolves once a client is set up and polling for shots. */
  connected(): Promise<void> {
    return this.body.connected();
  }

  /** One press of the shutter; several files are its RAW and JPEG. */
  async shoot(...files: PhotoSource[]): Promise<void> {
    this.body.shoot(await Promise.all(files.map(loadPhoto)));
  }

  /** Waits for a client, then shoots each photo. Like a photographer, it does not stop if the link drops. */
  async shootFolder(photos: string | readonly string[], { intervalMs, onShot }: ShootOptions): Promise<void> {
    const shots = groupShots(typeof photos === 'string' ? await listPhotos(photos) : photos);
    const { signal } = this.closing;
    await Promise.race([this.connected(), signal.aborted || once(signal, 'abort')]);
    for (const [index, paths] of shots.entries()) {
      if (index > 0) await sleep(intervalMs, null, { signal }).catch(() => {});
      if (signal.aborted) return;
      await this.shoot(...paths);
      onShot?.(paths, index + 1, shots.length);
    }
  }

  async close(): Promise<void> {
    if (this.closing.signal.aborted) return;
    this.closing.abort();
    this.unplug();
    this.udp?.close();
    for (const socket of this.sockets) socket.destroy();
    await new Promise((resolve) => this.tcp.close(resolve));
  }
}

export async function startSimulator<B extends Brand>(options: ServerOptions<B>): Promise<SimulatorServer<B>> {
  const simulator = new SimulatorServer(options);
  try {
    await simulator.listen(options);
    return simulator;
  } catch (error) {
    await simulator.close();
    throw error;
  }
}
