import { readFileSync } from 'node:fs';
import { startSimulator } from '@gallery/tether/node';
import { createApi } from '@gallery/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { portrait, visit } from '../apps/server/test/support/guests';
import { expect, PASSWORD, sample, spawnCli, startTestServer, test } from './support/fixtures';
import { button, connectCamera, safety, tiles } from './support/stream';

test.use({ baseURL: undefined });

async function expectFindMe(guest: Page, galleryUrl: string, { all, mine }: { all: number; mine: number }) {
  await guest.goto(galleryUrl);
  await expect(guest.locator('[data-photo]')).toHaveCount(all);
  await button(guest, 'Find Me').click();
  await guest.getByRole('checkbox').check();
  const chooser = guest.waitForEvent('filechooser');
  await button(guest, 'Upload a photo').click();
  await (await chooser).setFiles({ name: 'selfie.jpg', mimeType: 'image/jpeg', buffer: await portrait('ann') });
  await expect(guest.getByRole('link', { name: 'Download all' })).toBeVisible();
  await expect(guest.locator('[data-photo]')).toHaveCount(mine);
}

// Browsers treat localhost as secure, which hides what breaks on a venue's network.
test('the main job runs through the screens alone, on a plain-HTTP host name', async ({ page, browser }) => {
  const [server, camera] = await Promise.all([startTestServer(), startSimulator({ brand: 'canon' })]);
  try {
    server.context.site.url = server.url.replace('127.0.0.1', 'venue.test');
    await page.goto((await server.admin('invite', 'photographer@example.com')).split('\n').at(-1)!);
    expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
    await page.getByLabel('Email').fill('photographer@example.com');
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, 'Create account').click();
    await button(page, 'New event').click();
    await page.getByLabel('Name', { exact: true }).fill('Smith Wedding');
    await button(page, 'Create event').click();
    await page.getByRole('link', { name: /Smith Wedding/ }).click();
    await page.reload();

    await connectCamera(page, camera);
    await camera.shoot({ name: 'IMG_1.JPG', bytes: sample(3) });
    await camera.shoot({ name: 'IMG_2.JPG', bytes: sample(6) });
    await camera.shoot({ name: 'IMG_3.JPG', bytes: await sharp(sample(4)).blur(12).toBuffer() });
    await expect(safety(page)).toContainText('All 3 safe');
    await expect(tiles(page, /^IMG_[12].JPG.*kept/)).toHaveCount(2);
    await expect(tiles(page, /^IMG_3.JPG.*rejected/)).toHaveCount(1);

    await button(page, 'Share').click();
    await page.getByRole('radio', { name: 'Published' }).click();
    await expect(page.getByRole('radio', { name: 'Published' })).toBeChecked();
    const guest = await browser.newPage();
    await expectFindMe(guest, await page.getByTestId('share-url').innerText(), { all: 2, mine: 1 });
    await guest.close();
  } finally {
    await Promise.all([camera.close(), server.close()]);
  }
});

test('the demo opens signed in at its one link, shows each culling reason, and finds its selfie', async ({ page }) => {
  // Playwright forces colour, of which Node warns in two more lines where NO_COLOR is set.
  const demo = spawnCli(['demo', '--interval', '50'], { PORT: '0', FORCE_COLOR: undefined as never });
  try {
    const [, link, selfie, email, password] = await demo.printed(
      /ready at (\S+)\n[^]*send (\S+)\n[^]*as (\S+), password (\S+)\./,
    );
    await page.setViewportSize({ width: 1440, height: 1400 });
    await page.goto(link!);
    await expect(tiles(page, /uploaded.*kept/)).toHaveCount(8);
    for (const reason of ['blink', 'blur', 'exposure', 'duplicate'])
      await expect(tiles(page, new RegExp(reason, 'i'))).toHaveCount(1);

    const url = new URL(link!).origin;
    const { token } = await createApi({ baseUrl: () => url })('POST /auth/email', {
      body: { email: email!, password: password! },
    });
    const api = createApi({ baseUrl: () => url, token: () => token });
    const { id, shareSlug } = (await api('GET /events')).events[0]!;
    expect((await api('GET /events/:id/clusters', { params: { id } })).clusters.length).toBeGreaterThan(5);
    expect((await (await visit(url, shareSlug)).findMe(readFileSync(selfie!))).photos.length).toBeGreaterThanOrEqual(2);
    expect(demo.output().trim().split('\n').length).toBeLessThan(12);
  } finally {
    expect((await demo.stop()).code).toBe(0);
  }
});
