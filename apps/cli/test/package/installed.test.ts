import { execFile, spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { sample, signUp, until, watch } from '../../../server/test/support';
import { ftpClient, ftpEvent } from '../../../server/test/support/ftp';
import { portrait, visit } from '../../../server/test/support/guests';
import { freePorts } from '../../../server/test/support/network';

const ROOT = fileURLToPath(new URL('../../../../', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'gallery-package-'));
/** As a user's shell has it: nothing of this checkout's npm run. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_(package|lifecycle|config_local)|NODE_(?!EXTRA_CA_CERTS)|VITEST)/.test(name),
    ),
  ),
  PATH: process.env
    .PATH!.split(':')
    .filter((dir) => !dir.startsWith(ROOT))
    .join(':'),
};
const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 1e8 });
afterAll(() => rmSync(scratch, { recursive: true }));

const sources = {
  async 'the packed file'() {
    await npm(ROOT, 'pack', '--pack-destination', scratch);
    return join(
      scratch,
      readdirSync(scratch).find((name) => name.endsWith('.tgz'))!,
    );
  },
  'a git URL': async () => `git+file://${ROOT}`,
};

test.each(Object.entries(sources))(
  'installed from %s, it runs the main job',
  { timeout: 1_500_000 },
  async (_, source) => {
    const cwd = mkdtempSync(join(scratch, 'user-'));
    writeFileSync(join(cwd, 'package.json'), '{}');
    await npm(cwd, 'install', '--no-audit', await source());
    function command(args: string[], settings = {}) {
      const running = watch(
        spawn(join(cwd, 'node_modules/.bin/tethered-gallery'), args, { cwd, env: { ...env, ...settings } }),
      );
      onTestFinished(async () => void (await running.stop('SIGKILL')));
      return running;
    }
    expect((await command(['--help']).exited).output).toMatch(/serve[^]*tether[^]*backup|serve[^]*backup[^]*tether/);

    const [ftpPort] = await freePorts(1);
    const server = command(['serve'], { PORT: '0', FTP_PORT: String(ftpPort) });
    const url = (await server.printed(/ready at (\S+)\n/))[1];
    const owner = await signUp(url);
    const { id, shareSlug } = await owner.createEvent();
    await owner.api('PATCH /events/:id', { params: { id }, body: { galleryState: 'published' } });

    mkdirSync(join(cwd, 'card'));
    for (const n of [3, 6]) writeFileSync(join(cwd, `card/${n}.jpg`), sample(n));
    const camera = command(['camera', '--brand', 'canon', '--photos', 'card', '--port', '0', '--interval', '100']);
    const port = (await camera.printed(/127\.0\.0\.1:(\d+)/))[1];
    command(['tether', '--brand', 'canon', '--host', '127.0.0.1', '--port', port, '--server', url, '--event', id], {
      GALLERY_EMAIL: owner.email,
      GALLERY_PASSWORD: owner.password,
      DATA_DIR: join(cwd, 'tether'),
    });
    await until(async () => (await owner.photos(id)).filter(({ cullState }) => cullState === 'kept').length === 2);

    const guest = await visit(url, shareSlug);
    const { photos } = await guest.findMe(await portrait('ann'));
    expect(photos).toHaveLength(1);
    expect((await guest.bytes(photos[0].downloadUrl)).length).toBeGreaterThan(5000);
    for (const page of ['/app/', `/g/${shareSlug}`]) {
      const script = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(url + page)).text())![1];
      expect((await fetch(url + script)).headers.get('content-type')).toMatch(/javascript/);
    }

    // The bundle's other ways in: FTP, and the process of its own that a picture this large gets.
    const second = await ftpEvent(owner);
    const ftp = await ftpClient(ftpPort, second.issued.ftp);
    const large = await sharp({ create: { width: 7500, height: 7500, channels: 3, background: 'grey' } })
      .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
      .toBuffer();
    expect(await ftp.put('LARGE.JPG', large)).toMatch(/^226/);
    ftp.control.destroy();
    expect(await owner.analysed(second.id)).toMatchObject([{ analysis: 'done', width: 7500 }]);

    expect((await command(['admin', 'plan', owner.email, 'premium']).exited).code).toBe(0);
    expect(await owner.api('GET /me')).toMatchObject({ plan: 'premium' });
    expect((await server.stop()).code).toBe(0);
  },
);
