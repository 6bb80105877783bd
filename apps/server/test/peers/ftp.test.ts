import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Account, sample, startTestServer, type TestServer, tinyJpeg, until } from '../support';
import { ftpClient, ftpEvent, kept } from '../support/ftp';
import { freePorts } from '../support/network';

const run = promisify(execFile);
const folder = mkdtempSync(join(tmpdir(), 'gallery-ftp-'));
const [cert, certKey] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
let server: TestServer;
let owner: Account;
let port: number;

beforeAll(async () => {
  port = (await freePorts(1))[0]!;
  const subject = '-subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1';
  const make = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes ${subject}`.split(' ');
  await run('openssl', [...make, '-keyout', certKey, '-out', cert]);
  server = await startTestServer({ FTP_PORT: String(port), FTP_TLS_CERT: cert, FTP_TLS_KEY: certKey });
  owner = await server.signUp();
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const tls = ['--ssl-reqd', '--cacert', cert];
test.each([
  ['EPSV', []],
  ['PASV', ['--disable-epsv']],
  ['EPRT', ['-P', '127.0.0.1']],
  ['PORT', ['-P', '127.0.0.1', '--disable-eprt']],
  ['FTPS', tls],
])('curl sends by %s into new folders, and reads nothing back', async (_, options) => {
  const { issued, held } = await ftpEvent(owner);
  const path = join(folder, 'IMG_0001.JPG');
  const bytes = sample(1);
  writeFileSync(path, bytes);
  const url = `ftp://127.0.0.1:${port}/A/DCIM/100CANON/`;
  const curl = (...args: string[]) =>
    run('curl', ['-sS', '--noproxy', '*', '-u', `${issued.ftp.user}:${issued.ftp.password}`, ...options, ...args]);
  await curl('--ftp-create-dirs', '-T', path, url);
  expect(await held()).toEqual([kept('IMG_0001.JPG', bytes)]);
  expect((await curl(url)).stdout).toBe('');
  await expect(curl(`${url}IMG_0001.JPG`)).rejects.toThrow();
});

test.each([
  ['passive', 'set ftp:ssl-allow no'],
  ['active', 'set ftp:ssl-allow no; set ftp:passive-mode no'],
  ['FTPS', `set ftp:ssl-force yes; set ssl:ca-file ${cert}`],
  ['active FTPS', `set ftp:ssl-force yes; set ssl:ca-file ${cert}; set ftp:passive-mode no`],
  ['temporary names', 'set ftp:ssl-allow no; set xfer:use-temp-file yes; set xfer:temp-file-name upload.tmp'],
])('lftp mirrors a card twice, %s, and each photo is there once', async (mode, settings) => {
  const { issued, held } = await ftpEvent(owner);
  const card = join(folder, mode.replace(' ', '-'));
  const expected = [];
  for (const [index, name] of ['100MSDCF/DSC00001.JPG', '100MSDCF/Café 2.jpg', '101MSDCF/DSC00001.JPG'].entries()) {
    const bytes = await tinyJpeg({ IFD2: { DateTimeOriginal: `2027:06:19 1${index}:00:00` } });
    mkdirSync(join(card, name, '..'), { recursive: true });
    writeFileSync(join(card, name), bytes);
    expected.push(kept(name.split('/')[1]!, bytes));
  }
  const mirror = `mirror -R --no-perms ${card} DCIM`;
  const open = `open -u ${issued.ftp.user},${issued.ftp.password} -p ${port} 127.0.0.1`;
  await run('lftp', [
    '--norc',
    '-c',
    `set ftp:proxy ""; set cmd:fail-exit yes; set net:max-retries 1; ${settings}; ${open}; ${mirror}; ${mirror}`,
  ]);
  expect(await held()).toEqual(expected.sort());
});

test('a TLS handshake that follows AUTH at once is never lost', async () => {
  const { issued } = await ftpEvent(owner);
  const login = `${issued.ftp.user}:${issued.ftp.password}`;
  const list = ['-sS', '--noproxy', '*', '-u', login, '--ssl-reqd', '--cacert', cert, `ftp://127.0.0.1:${port}/`];
  for (let tries = 0; tries < 30; tries++) expect((await run('curl', list)).stdout).toBe('');
});

test('a curl that is killed in mid-file leaves no photo', async () => {
  const { issued, held } = await ftpEvent(owner);
  const curl = spawn('curl', [
    '-sv',
    '--noproxy',
    '*',
    '-u',
    `${issued.ftp.user}:${issued.ftp.password}`,
    '-T',
    '-',
    `ftp://127.0.0.1:${port}/A.JPG`,
  ]);
  let said = '';
  curl.stderr.on('data', (text) => (said += text));
  await new Promise((resolve) => curl.stdin.write(sample(1).subarray(0, -1000), resolve));
  await until(() => said.includes('< 150'));
  curl.kill('SIGKILL');
  await once(curl, 'exit');
  const { put, control } = await ftpClient(port, issued.ftp);
  await put('B.JPG', sample(2));
  control.destroy();
  expect(await held()).toEqual([kept('B.JPG', sample(2))]);
});
