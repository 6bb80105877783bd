import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Server, type Socket } from 'node:net';
import { type SecureContext, TLSSocket } from 'node:tls';
import { errorCode } from '../../errors';

export const CONNECT_LIMIT_MS = 30_000;

/**
 * Takes the place of ftp-srv's passive connector, which throws out of the event loop when a caller resets at once,
 * ends the session when a stranger calls, and can hang when two transfers pick one port.
 */
export class PassivePort {
  socket: Socket | null = null;
  private readonly server: Server;
  private readonly ended = new AbortController();

  constructor(
    private readonly control: Socket,
    secureContext: SecureContext | null,
  ) {
    const client = control.remoteAddress;
    this.server = createServer({ pauseOnConnect: true }, (socket) => {
      socket.on('error', () => {});
      if (this.socket || !client || socket.remoteAddress !== client) return void socket.destroy();
      this.socket = secureContext ? new TLSSocket(socket, { isServer: true, secureContext }) : socket;
      this.server.close().emit('called');
    });
  }

  /** On the address that the client has already reached. Without a range, the system picks the port. */
  async listen([first = 0, last = 0]: readonly number[] = []): Promise<number> {
    const count = last - first + 1;
    for (let tries = 0, start = randomInt(count); tries < count; tries++) {
      try {
        const port = first + ((start + tries) % count);
        await once(
          this.server.listen({ host: this.control.localAddress, port, signal: this.ended.signal }),
          'listening',
        );
        this.server.on('error', () => this.end());
        return (this.server.address() as AddressInfo).port;
      } catch (error) {
        if (errorCode(error) !== 'EADDRINUSE') throw error;
      }
    }
    throw new Error('Every passive port is in use.');
  }

  async waitForConnection(): Promise<Socket> {
    const limit = setTimeout(() => this.end(), CONNECT_LIMIT_MS);
    if (!this.socket) await once(this.server, 'called', { signal: this.ended.signal }).catch(() => {});
    clearTimeout(limit);
    if (!this.socket || this.socket.destroyed) throw new Error('No data connection was made.');
    return this.socket;
  }

  end(): void {
    this.ended.abort();
    this.socket?.destroySoon();
    this.socket = null;
  }
}
