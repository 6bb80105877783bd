// Plain JavaScript with no imports from npm, because it runs before anything is installed.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = join(dirname(fileURLToPath(import.meta.url)), '..');

const PNPM = 'pnpm@10.34.11';
const STAMPS = join(ROOT, 'node_modules/.cache/steps');
const TICK_MS = 3000;
const NOT_SOURCE = new Set(['node_modules', 'dist', 'test', 'ios', 'android', 'expo-env.d.ts']);

Object.assign(process.env, {
  ORT_DISABLE_TELEMETRY: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
});

/**
 * Ends this process when the command fails. Its output is shown only then, unless `stdio` says otherwise.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export async function run(command, args, options = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    shell: process.platform === 'win32',
    ...options,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
  const code = await new Promise((resolve, reject) => child.once('close', resolve).once('error', reject));
  if (code === 0) return;
  await new Promise((resolve) => process.stderr.write(`\n${output}`, resolve));
  process.exit(code ?? 1);
}

/**
 * @param {import('node:crypto').Hash} hash
 * @param {string} path
 */
function addFolder(hash, path) {
  for (const entry of readdirSync(join(ROOT, path), { withFileTypes: true })) {
    if (NOT_SOURCE.has(entry.name) || /^\.|\.tsbuildinfo$/.test(entry.name)) continue;
    const child = join(path, entry.name);
    if (entry.isDirectory()) addFolder(hash, child);
    else hash.update(child).update(readFileSync(join(ROOT, child)));
  }
}

/**
 * Runs `work` unless the lockfile and the folders are as they were when it last succeeded.
 * @param {{ label: string, stamp: string, folders?: string[], output?: string }} step
 * @param {() => Promise<void>} work
 */
async function ifStale({ label, stamp, folders = [], output = '.' }, work) {
  const hash = createHash('sha256').update(readFileSync(join(ROOT, 'pnpm-lock.yaml')));
  for (const folder of folders) addFolder(hash, folder);
  const fingerprint = hash.digest('hex');
  const file = join(STAMPS, stamp);
  if (existsSync(join(ROOT, output)) && existsSync(file) && readFileSync(file, 'utf8') === fingerprint) return;
  const startedAt = Date.now();
  process.stderr.write(`▸ ${label} `);
  const ticks = setInterval(() => process.stderr.write('.'), TICK_MS);
  await work().finally(() => clearInterval(ticks));
  console.error(` ${Math.round((Date.now() - startedAt) / 1000)} s`);
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(file, fingerprint);
}

/** @param {{ needsTools: boolean }} script The tools are the devDependencies. A checkout that has them keeps them. */
export async function install({ needsTools }) {
  const isLean = !needsTools && !existsSync(join(STAMPS, 'install'));
  const args = [
    '--yes',
    PNPM,
    'install',
    '--frozen-lockfile',
    `--prod=${isLean}`,
    '--config.confirmModulesPurge=false',
  ];
  await ifStale({ label: 'Installing packages', stamp: isLean ? 'lean-install' : 'install' }, () => run('npx', args));
  const models = 'packages/vision/src/models';
  await ifStale(
    {
      label: 'Converting the models',
      stamp: 'models',
      folders: [models],
      output: 'packages/vision/dist/models/embedder.onnx',
    },
    () => run('tsx', [`${models}/convert/build.ts`]),
  );
}

/** Where the model cannot be had, it says so and the product runs without it. */
export function fetchMatte() {
  const label = 'Fetching the model for background cleanup (176 MB)';
  return ifStale({ label, stamp: 'matte', output: 'packages/vision/dist/models/matte.onnx' }, () =>
    run('tsx', ['packages/vision/src/models/fetch-matte.ts'], { stdio: 'inherit' }),
  );
}

export async function build() {
  await fetchMatte();
  const shared = readdirSync(join(ROOT, 'packages'))
    .filter((name) => name !== 'vision')
    .map((name) => `packages/${name}`);
  for (const { app, label } of [
    { app: 'guest', label: 'Building the guest page' },
    { app: 'mobile', label: 'Building the web app (a minute or two the first time)' },
  ]) {
    const folder = `apps/${app}`;
    await ifStale({ label, stamp: app, folders: [folder, ...shared], output: `${folder}/dist/index.html` }, () =>
      run('npm', ['run', '--silent', 'build'], { cwd: join(ROOT, folder) }),
    );
  }
}
