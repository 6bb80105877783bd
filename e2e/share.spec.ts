import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { cornerLevels, flatJpeg, portrait, publishPhotos, whiteLogo } from '../apps/server/test/support/guests';
import { expect, sample, test } from './support/fixtures';

async function chooseFile(page: Page, button: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name, mimeType: name.endsWith('png') ? 'image/png' : 'image/jpeg', buffer });
}

async function scan(picture: Buffer | string) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('acceptance check 11: a watermark set bottom-right at 50% is on each photo that guests see', async ({
  app,
  account,
  server,
}) => {
  await server.admin('plan', account.email, 'premium');
  const { slug, params } = await publishPhotos(account, [await flatJpeg(3000, 2000), await flatJpeg(2000, 3000)]);
  await account.api('PATCH /events/:id/branding', { params, body: { watermarkPos: 'tl', watermarkOpacity: 90 } });
  await app.goto(`/app/event/${params.id}/branding`);
  await chooseFile(app, 'Choose watermark', 'logo.png', await whiteLogo());
  await app.getByRole('button', { name: 'Bottom right' }).click();
  await app.getByRole('slider', { name: 'Opacity' }).fill('50');

  // Half of white over black.
  const expectMarked = async (image: Buffer) => {
    const { br, ...others } = await cornerLevels(image);
    expect(Math.abs(br - 128)).toBeLessThan(6);
    expect(Math.max(...Object.values(others))).toBeLessThan(6);
  };
  await expect(async () => expectMarked(await app.getByLabel('Preview of the watermark').screenshot())).toPass();
  await app.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(app.getByText('Branding saved')).toBeVisible();

  await app.goto(`/g/${slug}`);
  const tiles = app.locator('[data-photo] img');
  await expect(tiles).toHaveCount(2);
  for (const tile of await tiles.all()) {
    await expect(tile).not.toHaveJSProperty('naturalWidth', 0);
    await expectMarked(await tile.screenshot());
    await tile.click();
    const link = app.getByRole('dialog').getByRole('link', { name: 'Download' });
    const urls = [await tile.locator('..').getAttribute('href'), await link.getAttribute('href')];
    for (const url of urls) await expectMarked(await (await app.request.get(url!)).body());
    await app.keyboard.press('Escape');
    await expect(app.getByRole('dialog')).toHaveCount(0);
    await expect.poll(() => app.evaluate(() => history.state)).toBeNull();
  }
});

test('a free account brands the banner, and the locks lead to the Paywall', async ({ app, account }) => {
  const { params } = await publishPhotos(account, []);
  await app.goto(`/app/event/${params.id}/branding`);
  await app.getByLabel('Photo book link').fill('javascript:alert(1)');
  await app.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(app.getByRole('alert').filter({ hasText: 'Enter a web address' })).toBeVisible();
  await app.getByLabel('Photo book link').fill('studio.test/books');
  await app.getByLabel('Banner text').fill('Lee Studio');
  await expect(app.getByTestId('banner-preview')).toHaveText('Lee StudioOrder a photo book');
  await app.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(app.getByLabel('Photo book link')).toHaveValue('https://studio.test/books');

  await test.step('a change made elsewhere shows, and is not saved over', async () => {
    await account.api('PATCH /events/:id/branding', { params, body: { bookCtaText: 'Get the album' } });
    await app.reload();
    await expect(app.getByLabel('Photo book button')).toHaveValue('Get the album');
    await account.api('PATCH /events/:id/branding', { params, body: { bannerLink: 'lee.test' } });
    await app.getByLabel('Banner text').fill('Lee & Co');
    await app.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(app.getByLabel('Banner link')).toHaveValue('https://lee.test/');
  });

  for (const feature of ['Custom watermark', 'Banner image', 'Custom domain']) {
    await app.getByRole('button', { name: `${feature}, needs Premium` }).click();
    await expect(app).toHaveURL(/paywall/);
    await app.goBack();
  }
});

test('Share publishes, sets a password, saves a QR code that scans, and replaces the link', async ({
  app,
  account,
}) => {
  const event = await account.createEvent();
  const entry = (url: string) => app.request.get(`${url}/entry`);
  await app.goto(`/app/event/${event.id}/share`);
  await expect(app.getByText("work only on the server's own computer")).toBeVisible();
  await app.getByRole('radio', { name: 'Published' }).click();
  await expect(app.getByRole('radio', { name: 'Published' })).toBeChecked();

  await app.getByRole('radio', { name: 'Password' }).click();
  await app.getByLabel('Gallery password').fill('short');
  await app.getByRole('button', { name: 'Save password' }).click();
  await expect(app.getByText('needs at least 6 characters')).toBeVisible();
  await app.getByLabel('Gallery password').fill('confetti');
  await app.getByRole('button', { name: 'Save password' }).click();
  await expect(app.getByRole('radio', { name: 'Password' })).toBeChecked();
  expect(await (await entry(event.shareUrl)).json()).toMatchObject({ hasPassword: true });

  const download = app.waitForEvent('download');
  await app.getByRole('button', { name: 'Save QR' }).click();
  expect(await scan(await (await download).path())).toBe(event.shareUrl);

  await app.getByRole('button', { name: 'New link' }).click();
  await expect(app.getByText('own links keep working')).toBeVisible();
  await app.getByRole('button', { name: 'Make new link' }).click();
  await expect(app.getByTestId('share-url')).not.toHaveText(event.shareUrl);
  expect((await entry(event.shareUrl)).status()).toBe(404);
  expect((await entry(await app.getByTestId('share-url').innerText())).status()).toBe(200);
});

test("the app's viewer opens a gallery with no account, and finds a guest", async ({ page, account }) => {
  const { slug } = await publishPhotos(account, [sample(3), sample(6)], 'confetti');
  await page.goto(`/app/g/${slug}`);
  await page.getByLabel('Password').fill('confetti');
  await page.getByRole('button', { name: 'Open gallery' }).click();
  const photos = page.getByRole('button', { name: /^Photo taken/ });
  await expect(photos).toHaveCount(2);

  await page.getByRole('button', { name: 'Find Me' }).click();
  await page.getByRole('checkbox').click();
  await chooseFile(page, 'Upload a photo', 'selfie.jpg', await portrait('ann'));
  await expect(page.getByRole('radio', { name: 'My photos' })).toBeChecked();
  await expect(photos).toHaveCount(1);

  await photos.click();
  const download = page.waitForEvent('download');
  await page.getByRole('dialog', { name: 'Photo viewer' }).getByRole('button', { name: 'Download' }).click();
  const [saved, original] = await Promise.all([
    sharp(await (await download).path()).metadata(),
    sharp(sample(3)).metadata(),
  ]);
  expect([saved.width, saved.height]).toEqual([original.width, original.height]);
});

test("a subject's private link shows that subject alone, until it is revoked", async ({ app, account, browser }) => {
  const { params, ids } = await publishPhotos(account, [await portrait('ann', 1), await portrait('bea', 1)]);
  const { clusters } = await account.api('GET /events/:id/clusters', { params });
  await app.goto(`/app/event/${params.id}/subjects/${clusters.find(({ photoIds }) => photoIds.includes(ids[0]!))!.id}`);
  await app.getByRole('button', { name: 'Link', exact: true }).click();
  await app.getByRole('button', { name: 'Create link' }).click();
  const guest = await browser.newPage();
  await guest.goto(await app.getByTestId('share-url').innerText());
  await expect(guest.locator('[data-photo]')).toHaveAttribute('data-photo', ids[0]!);
  await expect(guest.getByRole('button', { name: 'Find Me' })).toBeHidden();

  await app.getByRole('button', { name: 'Revoke link' }).click();
  await app.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(app.getByRole('button', { name: 'Create link' })).toBeVisible();
  await guest.reload();
  await expect(guest.getByRole('heading', { name: 'This gallery is not open' })).toBeVisible();
  await guest.close();
});

test('Share limits what guests see and download, and prints cards that scan', async ({ app, account, context }) => {
  const { params, ids } = await publishPhotos(account, [await portrait('ann', 1)]);
  await app.goto(`/app/event/${params.id}/share`);
  for (const name of ['Web size', 'Own link only']) {
    await app.getByRole('radio', { name }).click();
    await expect(app.getByRole('radio', { name })).toBeChecked();
  }
  expect(await account.api('GET /events/:id', { params })).toMatchObject({ guestsSee: 'link', downloads: 'web' });

  const opening = context.waitForEvent('page');
  await app.getByRole('button', { name: 'Print cards' }).click();
  const sheet = await opening;
  await expect(sheet.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await sheet.goto((await scan(await sheet.locator('section').screenshot()))!);
  await expect(sheet.locator('[data-photo]')).toHaveAttribute('data-photo', ids[0]!);
});

test('Branding chooses the cover, its focal point and the order', async ({ app, account }) => {
  const { params, ids, slug } = await publishPhotos(account, [
    await flatJpeg(600, 400),
    await flatJpeg(600, 400, 'teal'),
  ]);
  const { cameraFileName } = await account.api('GET /photos/:id', { params: { id: ids[1]! } });
  await app.goto(`/app/event/${params.id}/branding`);
  await app.getByRole('button', { name: 'Choose cover' }).click();
  await app.getByRole('dialog').getByRole('button', { name: cameraFileName }).click();
  await app.getByLabel('Focal point').click({ position: { x: 60, y: 40 } });
  await app.getByRole('slider', { name: 'From the left' }).press('End');
  await app.getByRole('radio', { name: 'Oldest first' }).click();
  await app.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(app.getByText('Branding saved')).toBeVisible();

  expect(await account.api('GET /events/:id/branding', { params })).toMatchObject({
    coverX: 1,
    coverY: expect.closeTo(0.25, 1),
  });
  await app.goto(`/g/${slug}`);
  await expect(app.locator(`[data-cover="${ids[1]}"]`)).toHaveCSS('object-position', / 2[45][\d.]*% /);
  await expect(app.locator('[data-photo]').first()).toHaveAttribute('data-photo', ids[0]!);
  await expect(app.locator('[property="og:image"]')).toHaveAttribute('content', new RegExp(ids[1]!));
  await account.api('PATCH /events/:id', { params, body: { password: 'confetti' } });
  await app.reload();
  await expect(app.locator('[property="og:title"]')).toHaveAttribute('content', 'Smith Wedding');
  await expect(app.locator('[property="og:image"]')).toHaveCount(0);
});
