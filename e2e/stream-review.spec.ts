import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { tagged } from '../apps/server/test/support/shots';
import { createApi } from '../packages/contract/src';
import { expect, sample, sha256, test, tinyJpeg } from './support/fixtures';
import { expectAccessible } from './support/page';
import { at, button, eventWith, namesOnScreen, safety, tiles } from './support/stream';

const DESK = { width: 1280, height: 800 };
const put = (url: string, body: Buffer) =>
  fetch(url, { method: 'PUT', headers: { 'content-type': 'application/octet-stream' }, body: body as BodyInit });

test('at a desk, the stream is searched, narrowed and ordered beside the sidebar', async ({ app, account, server }) => {
  const shot = (Model: string) => tinyJpeg({ IFD0: { Make: 'Canon', Model } });
  const id = await eventWith(account, 3, (n) => shot(n === 2 ? 'EOS R6' : 'EOS R5'));
  const { key } = await account.api('POST /events/:id/keys', { params: { id }, body: { name: 'Second shooter' } });
  const bytes = sample(1);
  const { uploadUrl } = await createApi({ baseUrl: () => server.url, token: () => key })('POST /photos', {
    body: { id: randomUUID(), eventId: id, cameraFileName: 'B4.JPG', byteSize: bytes.length, sha256: sha256(bytes) },
  });
  await put(new URL(uploadUrl!, server.url).href, bytes);
  await account.analysed(id);
  await app.setViewportSize(DESK);
  await app.goto(`/app/event/${id}`);
  const listed = expect.poll(() => namesOnScreen(app));
  const tab = (name: string) => app.getByRole('tab', { name, exact: true });

  await expect(tiles(app, /^B4.JPG.*by Second shooter/).locator('img')).toHaveCSS('object-fit', 'contain');
  const width = async () => (await tiles(app).first().boundingBox())!.width;
  const before = await width();
  await button(app, 'Larger tiles').click();
  await expect.poll(width).toBeGreaterThan(before);
  await expectAccessible(app);

  await button(app, 'Shot by').click();
  await app.getByRole('button', { name: /^You/ }).click();
  await listed.toEqual(['3.JPG', '2.JPG', '1.JPG']);
  await button(app, 'Newest first').click();
  await listed.toEqual(['1.JPG', '2.JPG', '3.JPG']);
  await button(app, 'Camera').click();
  await app.getByRole('button', { name: /EOS R5/ }).click();
  await listed.toEqual(['1.JPG', '3.JPG']);

  await tab('Subjects').click();
  await tab('Book').click();
  await expect(tab('Book')).toHaveAttribute('aria-selected', 'true');
  await tab('Photos').click();
  await expect(button(app, 'All 2')).toBeVisible();
  await app.getByLabel('Search by file name').fill(' 3.jpg');
  await listed.toEqual(['3.JPG']);
  await app.getByLabel('Search by file name').fill('2');
  await button(app, 'Clear the search').click();
  await expect(tiles(app)).toHaveCount(4);

  await button(app, 'Person').click();
  await app
    .getByRole('dialog')
    .getByRole('button', { name: /Subject \d/ })
    .first()
    .click();
  await listed.toEqual(['B4.JPG']);
  await tab('Me').click();
  await expect(app.getByText('Storage used')).toBeVisible();
});

test('a shot is live from its preview, and its original joins the same tile without a blink', async ({
  app,
  account,
  server,
}) => {
  const id = await eventWith(account, 0);
  const original = sample(1);
  const { uploadUrl, previewUploadUrl } = await account.announce(id, original);
  await app.goto(`/app/event/${id}`);
  await expect(safety(app)).toContainText('0 of 1 safe');
  await put(new URL(previewUploadUrl!, server.url).href, await sharp(original).resize(1000).toBuffer());
  await expect(safety(app)).toContainText('1 live, 0 safe');
  await expect(
    tiles(app, /live, original to come/)
      .locator('img')
      .first(),
  ).not.toHaveJSProperty('naturalWidth', 0);

  await app.evaluate(() => {
    const frames = ((window as any).pictured = new Set<string>());
    (function look() {
      const all = [...document.querySelectorAll('[data-testid=photo-tile]')];
      frames.add(all.map((tile) => [...tile.querySelectorAll('img')].some((img) => img.naturalWidth > 0)).join());
      requestAnimationFrame(look);
    })();
  });
  await put(new URL(uploadUrl!, server.url).href, original);
  await expect(safety(app)).toContainText('1 shot safe');
  await expect.poll(async () => (await account.photos(id)).map(({ shown }) => shown)).toEqual(['camera']);
  await tiles(app, /uploaded/).click();
  expect(await app.evaluate(() => [...(window as any).pictured])).toEqual(['true']);
});

test('held photos are reviewed one after another, or released all at once', async ({ app, account }) => {
  const id = await eventWith(account, 0);
  const params = { id };
  await app.goto(`/app/event/${id}`);
  await button(app, 'More').click();
  await app.getByText('New photos').click();
  await app.getByLabel('Hold for review').click();
  await app.getByRole('radio', { name: 'Enhance' }).click();
  await expect
    .poll(() => account.api('GET /events/:id', { params }))
    .toMatchObject({ holdForReview: true, arrivalPresetId: expect.any(String) });
  await button(app, 'Close').click();

  const photoIds: string[] = [];
  for (const n of [1, 2, 3, 4])
    photoIds.push(await account.upload(id, await tinyJpeg(), { name: `${n}.JPG`, capturedAt: at(n * 10) }));
  await account.api('PATCH /events/:id/photos', { params, body: { photoIds, cullState: 'kept' } });
  const released = expect.poll(
    async () => (await account.photos(id)).filter(({ stage }) => stage === 'released').length,
  );
  await expect(app.getByText('4 photos wait for you')).toBeVisible();
  await button(app, 'Review').dblclick();
  await tiles(app, /^2.JPG.*waiting for review, edited/).click();
  const viewer = app.getByRole('dialog', { name: 'Photo viewer' });
  const picture = viewer.getByRole('img', { name: /JPG$/ });
  await button(app, 'Release').click();
  await expect(picture).toHaveAccessibleName('1.JPG');
  await app.keyboard.down('x');
  await expect(picture).toHaveAccessibleName('4.JPG');
  // A second one repeats the key, as holding it does.
  await app.keyboard.down('x');
  await app.keyboard.up('x');
  await released.toBe(1);
  await button(app, 'Close').click();

  await button(app, 'Release all').click();
  await expect(app.getByText('Nothing waits for review')).toBeVisible();
  await released.toBe(3);

  await app.keyboard.press('Control+z');
  await tiles(app, /^4.JPG/).click();
  await app.keyboard.press('r');
  await expect(picture).toHaveAccessibleName('3.JPG');
  await app.keyboard.press('r');
  await expect(viewer).toBeHidden();

  await button(app, 'Show all').click();
  await button(app, 'Publish…').click();
  await expect(app).toHaveURL(/share$/);
  await button(app, 'Back').click();
  await expect(button(app, 'All 4')).toBeVisible();
  await expect(app.getByText('Guests see nothing yet')).toBeHidden();
});

test('a doubtful finished file is placed by hand, and Versions goes back', async ({ app, account, server }) => {
  const scene = () => sharp(sample(3)).resize(1200, 800);
  const frames = [scene(), scene().linear(1.01, 0)];
  const id = await eventWith(account, 2, (n) => tagged(frames[n - 1]));
  await server.idle();
  const software = 'Adobe Photoshop Lightroom Classic 14.0';
  await account.upload(id, await tagged(scene().gamma(1, 1.4), { software }), { name: 'Smith.jpg' });
  await app.setViewportSize(DESK);
  await app.goto(`/app/event/${id}`);
  await button(app, 'Check').click();
  await button(app, 'Made from 2.JPG').click();
  await button(app, 'Finished 1').click();
  await expect(button(app, 'All 2')).toBeVisible();

  await tiles(app).click();
  await button(app, 'Show 2.JPG, From the camera').click();
  await expect(app.getByRole('button', { name: /^Show Smith.jpg/ })).toBeVisible();
  await button(app, 'Close').click();
  await expect(app.getByText('Nothing finished yet')).toBeVisible();
});
