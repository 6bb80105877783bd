import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { until } from './account';
import { S3_CREDENTIALS } from './backends';
import { freePorts } from './network';

const SEAWEED_HOME = fileURLToPath(new URL('../../../../node_modules/.cache/seaweedfs', import.meta.url));
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function findProgram(name: string, more: string[]) {
  return [...process.env.PATH!.split(delimiter), ...more]
    .map((dir) => join(dir, name))
    .find((path) => existsSync(path));
}

function service(program: string, args: string[], dir: string, options = {}) {
  const child = spawn(program, args, { cwd: dir, stdio: 'ignore', ...options });
  const exited = once(child, 'exit');
  return async (signal: NodeJS.Signals) => {
    child.kill(signal);
    await exited;
    rmSync(dir, { recursive: true, force: true, maxRetries: 5 });
  };
}

export async function startPostgres() {
  const debian = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES).map((v) => join(DEBIAN_POSTGRES, v, 'bin'))
    : [];
  const initdb = findProgram('initdb', debian);
  if (!initdb) throw new Error('This needs PostgreSQL: install it, so that initdb is on the PATH.');
  const dir = mkdtempSync(join(tmpdir(), 'gallery-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(dir, user.uid, user.gid);
  execFileSync(initdb, ['-D', dir, '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'], {
    cwd: dir,
    ...user,
  });

  const [port] = await freePorts(1);
  const args = ['-D', dir, '-h', '127.0.0.1', '-p', String(port), '-k', dir, '-N', '300'];
  const stop = service(join(initdb, '../postgres'), args, dir, user);
  const url = `postgres://test@127.0.0.1:${port}/postgres`;
  await until(() => {
    const client = new pg.Client(url);
    return client.connect().then(
      () => client.end().then(() => true),
      () => false,
    );
  });
  return { url, stop: () => stop('SIGQUIT') };
}

export async function startSeaweed() {
  const find = () => findProgram('weed', [join(SEAWEED_HOME, 'bin')]);
  if (!find()) execFileSync('micromamba', ['create', '-y', '-q', '-p', SEAWEED_HOME, '-c', 'conda-forge', 'seaweedfs']);
  const dir = mkdtempSync(join(tmpdir(), 'gallery-seaweed-'));
  const credentials = [{ accessKey: S3_CREDENTIALS.accessKeyId, secretKey: S3_CREDENTIALS.secretAccessKey }];
  writeFileSync(
    join(dir, 's3.json'),
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );

  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(portFlags.length);
  const flags = {
    ...Object.fromEntries(portFlags.map((flag, n) => [flag, ports[n]])),
    dir,
    ip: '127.0.0.1',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.telemetry': false,
    // Every test has a bucket of its own, and every bucket takes several volumes.
    'master.volumeSizeLimitMB': 512,
    'volume.max': 2000,
  };
  const stop = service(find()!, ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)], dir);
  const url = `http://127.0.0.1:${ports[0]}`;
  await until(
    () =>
      fetch(`${url}/healthz`).then(
        ({ ok }) => ok,
        () => false,
      ),
    100_000,
    250,
  );
  return { url, stop: () => stop('SIGKILL') };
}
