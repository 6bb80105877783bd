import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { readZip } from '../apps/server/test/read-zip';
import { addKeptPhoto, clonePhoto, flatJpeg, portrait, publishPhotos } from '../apps/server/test/support/guests';
import { expect, sample, test } from './support/fixtures';
import { expectAccessible, expectShown, firstPhotoLoaded, shownIds } from './support/guest-page';

async function uploadSelfie(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload a photo' }).click();
  await (await chooser).setFiles({ name: 'selfie.jpg', mimeType: 'image/jpeg', buffer });
}

async function enter(page: Page, password: string) {
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Open gallery' }).click();
}

test('acceptance check 8: a wrong password shows an error, and the right one only kept photos', async ({
  page,
  account,
  browser,
  server,
}) => {
  const { slug, ids, params } = await publishPhotos(account, [sample(3), sample(4), sample(6)], 'confetti');
  await account.api('PATCH /photos/:id', { params: { id: ids[1]! }, body: { cullState: 'rejected' } });
  await page.goto(`/g/${slug}`);
  await enter(page, 'wrong one');
  await expect(page.getByRole('alert')).toContainText('That password is not right');
  expect(await shownIds(page)).toEqual([]);
  await expectAccessible(page);

  await enter(page, 'confetti');
  await expectShown(page, [ids[2]!, ids[0]!]);
  await firstPhotoLoaded(page);
  await page.reload();
  await expectShown(page, [ids[2]!, ids[0]!]);

  await test.step("the unlocked page's address asks another browser for the password", async () => {
    const other = await browser.newPage({ baseURL: server.url });
    await other.goto(page.url());
    await expect(other.getByLabel('Password')).toBeVisible();
    await other.close();
  });
  await test.step('a new password closes the open page', async () => {
    await account.api('PATCH /events/:id', { params, body: { password: 'bouquet' } });
    await expect(page.getByLabel('Password')).toBeVisible();
    expect(await shownIds(page)).toEqual([]);
  });
});

test("acceptance check 9: Find Me shows only the matching subject's photos", async ({ page, account, server }) => {
  const { slug, ids, params } = await publishPhotos(account, [
    sample(3),
    sample(6),
    await portrait('ann', 2),
    await portrait('bea', 2),
  ]);
  const { clusters } = await account.api('GET /events/:id/clusters', { params });
  const anns = [ids[0]!, ids[2]!];
  expect(clusters.find(({ photoIds }) => photoIds.includes(ids[2]!))!.photoIds.toSorted()).toEqual(anns.toSorted());

  // A plain-HTTP host name, where browsers withhold the most.
  await page.goto(`${server.url.replace('127.0.0.1', 'venue.test')}/g/${slug}`);
  await page.setViewportSize({ width: 390, height: 600 });
  await page.locator('[data-photo]').last().scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Find Me' }).click();
  await page.getByRole('button', { name: 'Upload a photo' }).click();
  await expect(page.getByRole('alert')).toContainText('agree');
  await expectAccessible(page);
  await page.getByRole('checkbox').check();
  // As a phone saves it: large, and on its side with an orientation tag.
  const selfie = sharp(await portrait('ann'))
    .resize(3000)
    .rotate(270)
    .withMetadata({ orientation: 6 });
  await uploadSelfie(page, await selfie.jpeg({ quality: 100 }).toBuffer());
  await expectShown(page, anns);
  await expectAccessible(page);
  expect(await page.evaluate(() => scrollY)).toBe(0);

  await test.step('it is remembered, grows, downloads and can be forgotten', async () => {
    anns.push(await addKeptPhoto(account, params.id, await portrait('ann', 3)));
    await expectShown(page, anns);
    await page.reload();
    await expectShown(page, anns);
    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Download all' }).click();
    expect((await readZip(Buffer.concat(await (await (await download).createReadStream()).toArray()))).size).toBe(3);

    await page.getByRole('button', { name: 'Forget me' }).click();
    await page.getByRole('button', { name: 'Forget this match' }).click();
    await expect(page.getByRole('button', { name: 'Find Me' })).toBeVisible();
    await page.reload();
    await expect(page.locator('[data-photo]')).toHaveCount(5);
  });
});

test('acceptance check 10: a selfie that matches nobody gets "No photos found yet"', async ({ page, account }) => {
  const { slug } = await publishPhotos(account, [sample(3), sample(6)]);
  await page.goto(`/g/${slug}`);
  await page.getByRole('button', { name: 'Find Me' }).click();
  await page.getByRole('checkbox').check();
  await uploadSelfie(page, await portrait('stranger'));
  await expect(page.getByText('No photos found yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'My photos' })).toBeHidden();

  await page.getByRole('button', { name: 'Try again' }).click();
  await uploadSelfie(page, await flatJpeg(300, 300));
  await expect(page.getByRole('alert')).toContainText('No face was found');

  await page.route(/findme$/, (route) => route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }));
  await uploadSelfie(page, await flatJpeg(300, 300));
  await expect(page.getByRole('alert')).toContainText('server has a problem');
});

test('the guest page is light, private and accessible, and keeps text as text', async ({ page, account, server }) => {
  const { slug, params } = await publishPhotos(account, [sample(3), sample(4)]);
  const name = "</script><img src=x> $' Smith";
  await account.api('PATCH /events/:id', { params, body: { name } });
  await account.api('PATCH /events/:id/branding', { params, body: { bookCtaUrl: 'studio.test/books' } });
  const scripts: Promise<Buffer>[] = [];
  const requests: Promise<[string, string | null]>[] = [];
  page.on('response', (response) => response.request().resourceType() === 'script' && scripts.push(response.body()));
  page.on('request', (request) =>
    requests.push(Promise.all([new URL(request.url()).origin, request.headerValue('referer')])),
  );

  const response = await page.goto(`/g/${slug}`);
  await firstPhotoLoaded(page);
  const gzipped = (await Promise.all(scripts)).reduce((sum, script) => sum + gzipSync(script).length, 0);
  expect(gzipped).toBeGreaterThan(0);
  expect(gzipped).toBeLessThanOrEqual(120_000);
  expect(response!.headers()['x-robots-tag']).toContain('noindex');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(page.getByRole('link', { name: 'Order a photo book' })).toHaveAttribute(
    'href',
    'https://studio.test/books',
  );
  await expectAccessible(page);

  await page.locator('[data-photo]').first().click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  const download = page.waitForEvent('download');
  await viewer.getByRole('link', { name: 'Download' }).click();
  expect((await download).suggestedFilename()).toMatch(/^IMG_\d+\.jpg$/);
  await expectAccessible(page);
  await page.goBack();
  await expect(viewer).toBeHidden();
  await expect(page.locator('[data-photo]')).toHaveCount(2);
  for (const [origin, referrer] of await Promise.all(requests))
    expect([origin, referrer || null]).toEqual([server.url, null]);
});

test('an open page pages, gains and loses photos, and outlives its token and the network', async ({
  page,
  account,
  server,
  context,
}) => {
  const { slug, ids, params } = await publishPhotos(account, [await flatJpeg(600, 400, 'teal')], 'confetti');
  await clonePhoto(server.context.db, ids[0]!, 149);
  await page.goto(`/g/${slug}`);
  const unlocking = page.waitForResponse(/unlock/);
  await enter(page, 'confetti');
  const { token } = await (await unlocking).json();
  const photos = page.locator('[data-photo]');
  await expect(photos).toHaveCount(60);
  await expect(async () => {
    await page.keyboard.press('End');
    expect(await photos.count()).toBe(150);
  }).toPass();

  const { signer } = server.context;
  const expired = await signer.issueToken('guest-token', (await signer.readToken('guest-token', token))!, -1);
  await page.route(/updates/, (route) => route.continue({ headers: { authorization: `Bearer ${expired}` } }), {
    times: 1,
  });
  const renewal = page.waitForResponse(/unlock/);
  const added = await addKeptPhoto(account, params.id, await flatJpeg(400, 600, 'orange'));
  await page.getByRole('button', { name: '1 new' }).click();
  await expect(photos.first()).toHaveAttribute('data-photo', added);
  expect((await renewal).status()).toBe(200);

  await context.setOffline(true);
  await account.api('PATCH /photos/:id', { params: { id: added }, body: { cullState: 'rejected' } });
  await expect(page.getByText("You're offline")).toBeVisible();
  await context.setOffline(false);
  await expect(photos).toHaveCount(150);

  await account.api('PATCH /events/:id', { params, body: { galleryState: 'draft' } });
  await expect(page.getByRole('heading', { name: 'This gallery is not open' })).toBeVisible();
  await expect(photos).toHaveCount(0);
});

test("Find Me takes a selfie with a computer's camera, and then switches it off", async ({ page, account }) => {
  const { slug, ids } = await publishPhotos(account, [sample(3), sample(6)]);
  await page.goto(`/g/${slug}`);
  // The camera is a canvas that shows a portrait.
  await page.evaluate(
    async (bytes) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = Object.assign(document.createElement('canvas'), { width: picture.width, height: picture.height });
      setInterval(() => canvas.getContext('2d')!.drawImage(picture, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => ((window as any).camera = canvas.captureStream());
    },
    [...(await portrait('bea'))],
  );
  await page.getByRole('button', { name: 'Find Me' }).click();
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Take a selfie' }).click();
  await page.getByRole('button', { name: 'Use this picture' }).click();
  await expectShown(page, [ids[1]!]);
  expect(await page.evaluate(() => (window as any).camera.active)).toBe(false);
});

test('an early guest is found later, after the page was closed, and sees nobody else', async ({ account, context }) => {
  const { slug, params } = await publishPhotos(account, [await portrait('bea', 1)]);
  await account.api('PATCH /events/:id', { params, body: { guestsSee: 'own' } });
  const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

  async function askToKeepLooking(page: Page) {
    await page.getByRole('button', { name: 'Find Me' }).click();
    await page.getByRole('checkbox').check();
    await uploadSelfie(page, await portrait('ann'));
    await page.getByRole('button', { name: 'Keep looking for me' }).click();
    await expect(page.getByRole('alert')).toContainText('agree');
    expect(await stored(page)).not.toContain('ticket');
    await page.getByRole('checkbox').check();
    await page.getByRole('button', { name: 'Keep looking for me' }).click();
    await expect(page.getByText('Looking for you. Your photos')).toBeVisible();
  }

  const early = await context.newPage();
  await early.goto(`/g/${slug}`);
  await expect(early.getByText('only their own photos')).toBeVisible();
  await askToKeepLooking(early);
  await early.getByRole('button', { name: 'Forget me' }).click();
  await expect.poll(() => stored(early)).not.toContain('ticket');
  await askToKeepLooking(early);
  await early.close();

  const later = await context.newPage();
  await later.goto(`/g/${slug}`);
  await expect(later.getByText('Looking for you. Your photos')).toBeVisible();
  await expectShown(later, [await addKeptPhoto(account, params.id, await portrait('ann', 1))]);
  await firstPhotoLoaded(later);
  expect(await stored(later)).not.toContain('ticket');

  await account.api('PATCH /events/:id', { params, body: { faceMatching: false } });
  await later.reload();
  await expect(later.getByText('has switched Find Me off')).toBeVisible();
});

test('the viewer shares, drops a hidden photo, and never saves a refusal', async ({ page, account }) => {
  const { slug, ids } = await publishPhotos(account, [await flatJpeg(600, 400), await flatJpeg(600, 400, 'teal')]);
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async (data) =>
      void ((window as any).shared = data!.files!.map(({ type, size }) => [type, size > 0]));
  });
  await page.goto(`/g/${slug}`);
  await test.step('Back closes a sheet and stays in the gallery', async () => {
    await page.getByRole('button', { name: 'Find Me' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('a tap while offline keeps the page', async () => {
    await page.route(/viewer|preview/, (route) => route.abort());
    await page.locator('[data-photo]').first().click();
    await expect(page.getByText("You're offline")).toBeVisible();
    await page.unrouteAll();
    await page.reload();
  });

  await page.locator(`[data-photo="${ids[1]}"]`).click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await viewer.getByRole('button', { name: 'Share' }).click();
  await expect.poll(() => page.evaluate(() => (window as any).shared)).toEqual([['image/jpeg', true]]);

  await page.route(/download/, (route) => route.fulfill({ status: 409 }), { times: 1 });
  await viewer.getByRole('link', { name: 'Download' }).click();
  await expect(page.getByText('still on its way')).toBeVisible();

  const hide = (id: string) => account.api('PATCH /photos/:id', { params: { id }, body: { hidden: true } });
  await hide(ids[1]!);
  await expect(viewer.getByRole('link', { name: 'Download' })).toHaveAttribute('href', new RegExp(ids[0]!));
  await expect(page.locator(`img[src*="${ids[1]}"]`)).toHaveCount(0);
  await hide(ids[0]!);
  await expect(viewer).toHaveCount(0);
  await expect(page.locator('img')).toHaveCount(0);

  await page.route(/updates/, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText('server has a problem')).toBeVisible();
});
