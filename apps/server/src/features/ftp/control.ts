// ftp-srv does the login, TLS and folders. It lacks whole lines, limits, and a way to tell a cut transfer.
import { once } from 'node:events';
import { isIPv4, type Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { createSecureContext, type SecureContext, type SecureContextOptions, TLSSocket } from 'node:tls';
import type { FtpConnection } from 'ftp-srv';
import type { Context } from '../../context';
import { ActiveCall, ownPort } from './active';
import { PassivePort } from './passive';
import { receiveFile } from './upload';

const MAX_LINE_CHARS = 2048;
const MAX_WAITING_COMMANDS = 50;
const ANSWER_LIMIT_MS = 30_000;
const KEEP_ALIVE_MS = 20_000;
/** Cameras ask what a server can do, so this lists only what it does. */
const FEATURES = ['EPRT', 'EPSV', 'PASV', 'SIZE', 'UTF8'];
const TLS_FEATURES = ['AUTH TLS', 'PBSZ', 'PROT'];

/** Members that ftp-srv has and does not declare. */
export interface Control extends FtpConnection {
  /** Set at login. */
  fs?: { keep(path: string, bytes: AsyncIterable<Buffer>): Promise<void> };
  commandSocket: Socket;
  commands: { handle(line: string): Promise<unknown> };
  connector: { waitForConnection(): Promise<Socket>; end(): void };
  server: FtpConnection['server'] & { options: { tls: SecureContextOptions | false } };
}

/** A server on `::` sees IPv4 addresses in this form. */
export const plainAddress = (address = ''): string => address.replace(/^::ffff:/, '');

/** Emits `interrupted` on the connection when the client aborts a transfer or goes away. */
export function takeCommands({ config, log }: Pick<Context, 'config' | 'log'>, control: Control): void {
  const socket = control.commandSocket;
  const { tls } = control.server.options;
  const dataSecurity = (): SecureContext | null => (control.secure && tls ? createSecureContext(tls) : null);

  function openActive(line: string): Promise<void> {
    const host = plainAddress(socket.remoteAddress);
    const port = ownPort(line, host);
    if (!port) return control.reply(504, 'Name your own address and a port from 1024, or use passive mode.');
    control.connector = new ActiveCall({ host, port, localAddress: plainAddress(socket.localAddress) }, dataSecurity());
    return control.reply(200);
  }

  async function openPassive(verb: string): Promise<void> {
    const host = config.FTP_PUBLIC_ADDRESS ?? plainAddress(socket.localAddress);
    if (verb === 'PASV' && !isIPv4(host)) return control.reply(425, 'Use EPSV.');
    const passive = new PassivePort(socket, dataSecurity());
    control.connector = passive;
    const port = await passive
      .listen(config.FTP_PASSIVE_PORTS)
      .catch((error: unknown) => log.warn({ err: error }, 'no FTP port'));
    if (!port) return control.reply(425, 'No passive port is free. Try again.');
    if (verb === 'EPSV') return control.reply(229, `Entering Extended Passive Mode (|||${port}|)`);
    return control.reply(227, `Entering Passive Mode (${[...host.split('.'), port >> 8, port & 255].join()})`);
  }

  async function listNothing(): Promise<void> {
    const { connector } = control;
    const data = await connector.waitForConnection().catch(() => null);
    if (!data) return control.reply(425);
    await control.reply(150);
    const limit = { signal: AbortSignal.timeout(ANSWER_LIMIT_MS) };
    data.resume();
    // Closing sooner would cut the handshake short.
    if (data instanceof TLSSocket && !data.getPeerFinished()) await once(data, 'secure', limit).catch(() => {});
    await finished(data.end(), limit).catch(() => data.destroy());
    connector.end();
    return control.reply(226);
  }

  async function run(line: string): Promise<unknown> {
    const verb = line.split(' ', 1)[0]!.toUpperCase();
    if (socket.destroyed) return;
    if (verb === 'FEAT') {
      const lines = [...FEATURES, ...(tls ? TLS_FEATURES : [])].map((name) => ({ raw: true, message: ` ${name}` }));
      return control.reply(211, 'Features', ...lines, 'End');
    }
    if (verb === 'AUTH' && !control.secure) {
      // The client's handshake can arrive before the library has put TLS on the socket. It must wait there, unheard.
      socket.pause().off('data', hear);
      return control.commands.handle(line).finally(() => control.commandSocket.on('data', hear).resume());
    }
    const { fs } = control;
    if (!fs) return control.commands.handle(line);
    const path = line.slice(verb.length + 1);
    if (verb === 'STOR' || verb === 'APPE')
      return path ? receiveFile(log, control, (bytes) => fs.keep(path, bytes)) : control.reply(501);
    if (/^EPSV ALL$/i.test(line)) return control.reply(200);
    if (verb === 'LIST' || verb === 'NLST') return listNothing();
    if (['PASV', 'EPSV', 'PORT', 'EPRT', 'ABOR'].includes(verb)) control.connector.end();
    if (verb === 'PORT' || verb === 'EPRT') return openActive(line);
    return verb === 'PASV' || verb === 'EPSV' ? openPassive(verb) : control.commands.handle(line);
  }

  let unfinished = '';
  let waiting = 0;
  let turn: Promise<unknown> = Promise.resolve();
  function hear(bytes: Buffer): void {
    const lines = (unfinished + bytes.toString('latin1')).split(/\r?\n/);
    unfinished = lines.pop()!;
    waiting += lines.length;
    if (waiting > MAX_WAITING_COMMANDS || [unfinished, ...lines].some(({ length }) => length > MAX_LINE_CHARS)) {
      return void socket.destroy();
    }
    for (const raw of lines) {
      // Telnet's interrupt signals may come before ABOR.
      const line = Buffer.from(raw.replace(/^[^a-z]+/i, ''), 'latin1')
        .toString()
        .replace(/\p{Cc}/gu, '');
      if (/^ABOR$/i.test(line)) control.emit('interrupted');
      turn = turn
        .then(() => run(line))
        .catch(() => control.reply(501))
        .finally(() => waiting--);
    }
  }
  socket.removeAllListeners('data').on('data', hear);

  const loginLimit = setTimeout(() => control.fs || socket.destroy(), ANSWER_LIMIT_MS);
  socket.setNoDelay().setKeepAlive(true, KEEP_ALIVE_MS);
  socket.prependListener('end', () => control.emit('interrupted'));
  socket.prependListener('close', () => {
    clearTimeout(loginLimit);
    control.emit('interrupted');
    control.emit('gone');
  });
}
