import { readFileSync } from 'node:fs';
import { isIPv6, type Server } from 'node:net';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import { type FileSystem, FtpSrv, type FtpServerOptions } from 'ftp-srv';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { errorCode, Refusal, SetupError } from '../../errors';
import { authenticateFtp } from '../keys/service';
import { FtpCamera } from './camera';
import { type Control, plainAddress, takeCommands } from './control';
import { DropBox } from './drop-box';

/** Those left to the library. No RETR, so nothing is read back, and no REST, so a cut file is sent again whole. */
const COMMANDS =
  'ABOR ALLO AUTH CDUP CWD DELE MKD MODE NOOP OPTS PASS PBSZ PROT PWD QUIT RNFR RNTO SIZE STRU SYST TYPE USER XCUP XCWD XMKD XPWD';
const MAX_CONNECTIONS = 1000;
const MAX_PER_ADDRESS = 100;
const SIGNALS = ['SIGTERM', 'SIGINT', 'SIGQUIT'] as const;

type Library = FtpSrv & Pick<Control['server'], 'options'> & { server: Server; connections: Record<string, Control> };

function readCertificate({ FTP_TLS_CERT: cert, FTP_TLS_KEY: key }: Config): SecureContextOptions | false {
  if (!cert && !key) return false;
  if (!cert || !key) throw new SetupError('FTPS needs both FTP_TLS_CERT and FTP_TLS_KEY.');
  try {
    const options = { cert: readFileSync(cert), key: readFileSync(key) };
    createSecureContext(options);
    return options;
  } catch (error) {
    throw new SetupError(
      `FTP_TLS_CERT and FTP_TLS_KEY must name a certificate and its key in PEM files (${errorCode(error)}).`,
    );
  }
}

/** The library would end the process at a signal, before the database has been closed. */
function createLibrary(options: FtpServerOptions): Library {
  const library = new FtpSrv(options) as Library;
  for (const signal of SIGNALS) process.off(signal, process.listeners(signal).at(-1)!);
  return library;
}

/** Resolves to a function that stops it. */
export async function startFtp(context: Context): Promise<() => Promise<void>> {
  const { config, log } = context;
  const cameras = new Map<string, FtpCamera>();
  const library = createLibrary({
    url: `ftp://${isIPv6(config.HOST) ? `[${config.HOST}]` : config.HOST}:${config.FTP_PORT}`,
    tls: readCertificate(config),
    whitelist: COMMANDS.split(' '),
    // Its log would hold passwords.
    log: log.child({}, { level: 'silent' }),
  });
  library.server.maxConnections = MAX_CONNECTIONS;

  library.addListener('connect', ({ connection }: { connection: Control }) => {
    const alike = Object.values(library.connections).filter(({ ip }) => ip === connection.ip);
    if (alike.length > MAX_PER_ADDRESS) return void connection.commandSocket.destroy();
    try {
      // A certificate is renewed every few weeks.
      library.options.tls = readCertificate(config);
    } catch (error) {
      log.warn({ err: error }, 'keeping the last FTPS certificate');
    }
    takeCommands(context, connection);
  });

  async function logIn(control: Control, user: string, password: string): Promise<DropBox> {
    const key = await authenticateFtp(context, user, password, plainAddress(control.ip));
    if (control.commandSocket.destroyed) throw new Refusal('ended', 'gone', 'The connection has ended.');
    const camera = cameras.get(key.id) ?? new FtpCamera(context, key, () => cameras.delete(key.id));
    cameras.set(key.id, camera);
    camera.add(control);
    const box = new DropBox(context, camera);
    // Should this fail, the job that was sent with the file takes it a minute later.
    control.once('gone', () => void box.close().catch(() => {}));
    return box;
  }

  library.on('login', ({ connection, username, password }, resolve, reject) => {
    logIn(connection as Control, username, password).then(
      (box) => resolve({ fs: box as unknown as FileSystem }),
      (error: unknown) => {
        if (!(error instanceof Refusal)) log.error({ err: error }, 'FTP login failed');
        reject(error instanceof Refusal ? error : new Error('The server is busy. Try again.'));
      },
    );
  });

  await library.listen().catch((error: unknown) => {
    throw new SetupError(`Cannot listen on FTP_PORT ${config.FTP_PORT} (${errorCode(error)}). Set it to another.`);
  });
  return async () => {
    await library.close();
    await Promise.all([...cameras.values()].map((camera) => camera.close()));
  };
}
