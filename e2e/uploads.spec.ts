import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startSimulator } from '@gallery/tether/node';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, sample, sha256, test, tinyJpeg } from './support/fixtures';
import { button, connectCamera, importFiles, safety, startRelay, tiles } from './support/stream';

const UPLOAD_ROUTES = /\/(photos$|uploads\/)/;

async function pause(page: Page, label: 'Pause' | 'Resume' = 'Pause') {
  await safety(page).click();
  await button(page, label).click();
  await button(page, 'Close').click();
}

const localFiles = (page: Page, ownerId: string) =>
  page.evaluate(async (name) => {
    const result = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    return result((await result(indexedDB.open(name))).transaction('files').objectStore('files').count());
  }, `upload-files:${ownerId}`);

test('acceptance check 3: shots taken in airplane mode show as queued, and upload once the network is back', async ({
  app,
  account,
  server,
}) => {
  const event = await account.createEvent();
  const [relay, camera] = await Promise.all([startRelay(server.url), startSimulator({ brand: 'canon' })]);
  try {
    await app.goto(`${relay.url}/app/event/${event.id}`);
    await connectCamera(app, camera);

    relay.cut();
    await camera.shoot({ name: 'IMG_0001.JPG', bytes: sample(1) });
    await camera.shoot({ name: 'IMG_0002.JPG', bytes: sample(2) });
    await expect(tiles(app, /, queued/)).toHaveCount(2);
    await expect(safety(app)).toContainText(/0 of 2 safe.*Offline/);
    await expect(tiles(app).locator('img[src^="data:"]')).toHaveCount(2);
    expect(await account.photos(event.id)).toEqual([]);

    // From here on, every frame that is drawn must hold two tiles, each with a picture.
    await app.evaluate(() => {
      const seen = ((window as any).seen = new Set<string>());
      const look = () => {
        const shown = [...document.querySelectorAll('[data-testid=photo-tile]')];
        const pictured = shown.filter((tile) => [...tile.querySelectorAll('img')].some((img) => img.naturalWidth > 0));
        seen.add(`${shown.length} tiles, ${pictured.length} pictures`);
        requestAnimationFrame(look);
      };
      look();
    });
    relay.restore();
    await expect(tiles(app, /, uploaded/)).toHaveCount(2);
    await expect(safety(app)).toContainText('All 2 safe');
    await expect(tiles(app).locator('img[src^="data:"]')).toHaveCount(0);
    expect(await app.evaluate(() => [...(window as any).seen])).toEqual(['2 tiles, 2 pictures']);

    const hashes = (await account.photos(event.id)).flatMap((photo) => photo.files.map((file) => file.sha256));
    expect(hashes.sort()).toEqual([sample(1), sample(2)].map(sha256).sort());
    await expect.poll(() => localFiles(app, account.user.id)).toBe(0);
  } finally {
    relay.close();
    await camera.close();
  }
});

test('on plain HTTP, a reload loses nothing, and two tabs send each file once', async ({
  page,
  context,
  account,
  server,
}) => {
  const event = await account.createEvent();
  const address = `${server.url.replace('127.0.0.1', 'studio.test')}/app/event/${event.id}`;
  await page.goto(address);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await page.getByLabel('Email').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Wedding' })).toBeVisible();

  await pause(page);
  const large = Buffer.concat([await tinyJpeg(), randomBytes(5_000_000)]);
  await importFiles(page, { 'A.JPG': await tinyJpeg(), 'B.JPG': large });
  await expect(tiles(page, /, queued/)).toHaveCount(2);
  await page.reload();
  await expect(tiles(page, /, queued/)).toHaveCount(2);
  await expect(tiles(page).locator('img')).toHaveCount(2);
  await expect(safety(page)).toContainText(/0 of 2 safe.*Paused/);

  const second = await context.newPage();
  await second.goto(address);
  await importFiles(second, { 'C.JPG': await tinyJpeg() });
  for (const tab of [page, second]) await expect(tiles(tab, /, queued/)).toHaveCount(3);

  await pause(second, 'Resume');
  for (const tab of [page, second]) await expect(safety(tab)).toContainText('All 3 safe');
  const photos = await account.photos(event.id);
  expect(photos.map((photo) => photo.uploadAttempts)).toEqual([1, 1, 1]);
  expect(photos.map((photo) => photo.files[0].sha256)).toContain(sha256(large));

  // The tab that is left takes over what a closed one had not sent.
  await second.route(UPLOAD_ROUTES, () => {});
  await importFiles(second, { 'D.JPG': await tinyJpeg() });
  await expect(tiles(page)).toHaveCount(4);
  await second.close();
  await expect(safety(page)).toContainText('All 4 safe');
});

test('the queue belongs to its owner, and outlives signing out', async ({ app, account, server }) => {
  const event = await account.createEvent();
  const other = await server.signUp();
  const otherEvent = await other.createEvent({ name: 'Gala' });
  async function switchTo({ email, password }: typeof account, eventName: string) {
    await button(app, 'Back').click();
    await app.getByRole('tab', { name: 'Me' }).click();
    await button(app, 'Sign out').click();
    if (email === other.email)
      await app
        .getByRole('dialog')
        .getByRole('button', { name: /sign out/i })
        .click();
    await app.getByLabel('Email').fill(email);
    await app.getByLabel('Password', { exact: true }).fill(password);
    await button(app, 'Sign in').click();
    await app.getByText(eventName).click();
  }

  await app.goto(`/app/event/${event.id}`);
  await pause(app);
  await importFiles(app, { 'A.JPG': await tinyJpeg() });
  await expect(tiles(app, /, queued/)).toHaveCount(1);

  await switchTo(other, otherEvent.name);
  await safety(app).click();
  await expect(app.getByText('Nothing waits on this device')).toBeVisible();
  await button(app, 'Resume').click();
  await button(app, 'Close').click();
  expect(await account.photos(event.id)).toEqual([]);

  await switchTo(account, event.name);
  await expect(tiles(app, /^A.JPG, uploaded/)).toHaveCount(1);
});

test('a dropped folder is imported, and skipped files are listed with their reasons', async ({
  app,
  account,
  context,
}, info) => {
  const event = await account.createEvent();
  const [known, deleted, fresh] = [await tinyJpeg(), await tinyJpeg(), await tinyJpeg()];
  await account.upload(event.id, known);
  const deletedId = await account.upload(event.id, deleted);
  await account.api('PATCH /photos/:id', { params: { id: deletedId }, body: { deleted: true } });

  const folder = info.outputPath('card');
  await mkdir(join(folder, 'DCIM'), { recursive: true });
  const files = {
    'DCIM/new.jpg': fresh,
    'no extension': await tinyJpeg(),
    'known.jpg': known,
    'deleted.jpg': deleted,
    'notes.txt': 'Shot list',
    'fake.jpg': 'Shot list',
    'DCIM/new copy.jpg': fresh,
    'empty.jpg': '',
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);

  await app.goto(`/app/event/${event.id}`);
  await expect(tiles(app)).toHaveCount(1);
  const devtools = await context.newCDPSession(app);
  const drag = { x: 200, y: 500, data: { items: [], files: [folder], dragOperationsMask: 1 } };
  for (const type of ['dragEnter', 'dragOver'] as const)
    await devtools.send('Input.dispatchDragEvent', { type, ...drag });
  await expect(app.getByText('Drop to import')).toBeVisible();
  await devtools.send('Input.dispatchDragEvent', { type: 'drop', ...drag });

  await expect(app.getByText('6 files skipped')).toBeVisible();
  await expect(safety(app)).toContainText('All 3 safe');
  await expect(tiles(app)).toHaveCount(3);
  await expect(tiles(app, /^new.jpg/)).toHaveCount(1);
  await expect(button(app, 'Deleted 1')).toBeVisible();
  await button(app, 'See why').click();
  for (const line of [
    /Already in this event.*known.jpg/s,
    /Already in this event.*new copy.jpg/s,
    /You deleted this.*Deleted.deleted.jpg/,
    /Not a JPEG.*photo.fake.jpg.notes.txt/s,
    /is empty.empty.jpg/,
  ]) {
    await expect(app.getByRole('dialog')).toContainText(line);
  }
});

test('a refused file shows as failed with its reason, and can be tried again', async ({ app, account }) => {
  const event = await account.createEvent();
  await app.route('**/uploads/*', (route) =>
    route.fulfill({ status: 415, json: { code: 'not_a_photo', message: 'Not this time.' } }),
  );
  await app.goto(`/app/event/${event.id}`);
  await importFiles(app, { 'A.JPG': await tinyJpeg(), 'B.JPG': await tinyJpeg() });
  await expect(safety(app)).toContainText(/0 of 2 safe.*2 uploads failed/);
  await app.unrouteAll();

  await button(app, 'Retry A.JPG').click();
  await expect(safety(app)).toContainText(/1 of 2 safe.*1 upload failed/);
  await safety(app).click();
  await expect(app.getByRole('listitem')).toHaveText(/B.JPG.*Failed after 1 attempt.*Not this time/);
  await button(app, 'Retry all').click();
  await expect(safety(app)).toContainText('All 2 safe');
});

test('files removed from the queue leave no tile, and can be imported again', async ({ app, account }) => {
  const event = await account.createEvent();
  const files = { 'A.JPG': await tinyJpeg(), 'B.JPG': await tinyJpeg() };
  await app.addInitScript(() => (navigator.storage.estimate = async () => ({ quota: 4e8, usage: 0 })));
  await app.route('**/uploads/*', (route) => route.abort());
  await app.goto(`/app/event/${event.id}`);
  await expect(app.getByText('Only 400 MB is free on this device')).toBeVisible();
  await importFiles(app, files);
  await expect.poll(() => account.photos(event.id)).toHaveLength(2);

  await safety(app).click();
  await button(app, 'Remove 2 files from the queue').click();
  await button(app, 'Remove').click();
  await button(app, 'Close').click();
  await expect(safety(app)).toContainText('No shots yet');
  await expect(app.getByRole('button', { name: /^Deleted [1-9]/ })).toHaveCount(0);

  await app.unrouteAll();
  await importFiles(app, files);
  await expect(safety(app)).toContainText('All 2 safe');
});

test('with originals on Wi-Fi only, a shot goes live from a preview, and is safe later', async ({ app, account }) => {
  const event = await account.createEvent();
  await app.addInitScript(() => {
    const connection = Object.assign(new EventTarget(), { type: 'cellular' });
    Object.defineProperty(navigator, 'connection', { value: connection });
  });
  const sideways = await sharp(sample(1))
    .rotate(270)
    .resize(6000, 4000, { fit: 'fill' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Canon', Model: 'Canon EOS R6' } })
    .jpeg({ quality: 95 })
    .toBuffer();
  await app.goto(`/app/event/${event.id}`);
  await safety(app).click();
  await app.getByRole('switch', { name: 'Originals on Wi-Fi only' }).click();
  await button(app, 'Close').click();

  await importFiles(app, { 'A.JPG': sideways });
  await expect(safety(app)).toContainText(/1 live, 0 safe.*Originals wait for Wi-Fi/);
  const live = { shown: 'preview', uploadState: 'queued', camera: 'Canon EOS R6', width: 1365, height: 2048 };
  await expect.poll(() => account.photos(event.id)).toMatchObject([live]);
  await safety(app).click();
  await expect(app.getByRole('listitem')).toContainText('Live · original queued');

  await app.evaluate(() =>
    Object.assign((navigator as any).connection, { type: 'wifi' }).dispatchEvent(new Event('change')),
  );
  await expect(safety(app)).toContainText('1 shot safe');
  expect(await account.photos(event.id)).toMatchObject([{ files: [{ sha256: sha256(sideways) }] }]);
});

test('a reload in mid-import says what was left, and importing again doubles nothing', async ({ app, account }) => {
  const event = await account.createEvent();
  const files = Object.fromEntries(
    await Promise.all([1, 2, 3, 4, 5, 6].map(async (n) => [`${n}.JPG`, await tinyJpeg()])),
  );
  await app.goto(`/app/event/${event.id}`);
  // From the third file on, the record is written and the file never is.
  await app.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    let stored = 0;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!(value instanceof Blob) || ++stored <= 2) return put.call(this, value, key);
      const stall = (): IDBRequest => Object.assign(this.count(), { onsuccess: stall });
      return stall();
    };
  });
  await importFiles(app, files);
  await expect(app.getByText('Importing 3 of 6')).toBeVisible();
  app.once('dialog', (dialog) => void dialog.accept());
  await app.reload();
  await expect(app.getByText('Import cut short: 4 of 6 files left.')).toBeVisible();
  await expect(safety(app)).toContainText('All 2 safe');

  await importFiles(app, files);
  await expect(safety(app)).toContainText('All 6 safe');
  await expect(tiles(app)).toHaveCount(6);
  await expect(app.getByText('cut short')).toBeHidden();
});

test('the files of an event that was deleted elsewhere can be moved to another', async ({ app, account }) => {
  const [event, other] = [await account.createEvent(), await account.createEvent({ name: 'Gala' })];
  const bytes = await tinyJpeg();
  await app.goto(`/app/event/${event.id}`);
  await pause(app);
  await importFiles(app, { 'A.JPG': bytes });
  await expect(tiles(app, /, queued/)).toHaveCount(1);
  await account.api('DELETE /events/:id', { params: { id: event.id } });

  await app.goto('/app/');
  await expect(app.getByText('1 file of a deleted event')).toBeVisible();
  await button(app, 'Move').click();
  await app.getByRole('dialog').getByText('Gala').click();
  await app.goto(`/app/event/${other.id}`);
  await pause(app, 'Resume');
  await expect(safety(app)).toContainText('1 shot safe');
  expect(await account.photos(other.id)).toMatchObject([{ files: [{ sha256: sha256(bytes) }] }]);
});

test('an import of edited files ends by saying what became of them', async ({ app, account }) => {
  const event = await account.createEvent();
  await account.upload(event.id, sample(1), { name: 'IMG_1.JPG' });
  await account.analysed(event.id);
  const edited = await sharp(sample(1))
    .modulate({ brightness: 1.1 })
    .withExif({ IFD0: { Software: 'Adobe Lightroom 9.0' } })
    .toBuffer();
  await app.goto(`/app/event/${event.id}`);
  await importFiles(app, { 'IMG_1-Edit.jpg': edited, 'IMG_2.JPG': sample(2) });
  await expect(app.getByText('1 finished, 1 new')).toBeVisible();
});

test("a second shooter opens a key's link, tethers and imports with no account, and outlasts a revoked key", async ({
  page,
  account,
}) => {
  const params = { id: (await account.createEvent()).id };
  const newKey = () => account.api('POST /events/:id/keys', { params, body: { name: 'Second' } });
  const key = await newKey();
  const camera = await startSimulator({ brand: 'canon' });
  try {
    await page.goto(`/app/shoot#${key.key}`);
    await expect(page.getByText('Shooting as Second')).toBeVisible();
    await expect(page).not.toHaveURL(new RegExp(key.key));
    await page.getByLabel(/address/i).fill(camera.address);
    await button(page, 'Connect').click();
    await camera.connected();
    await camera.shoot({ name: 'IMG_1.JPG', bytes: await tinyJpeg() });
    await expect(page.getByText('1 file safe', { exact: true })).toBeVisible();
    await button(page, 'Disconnect').click();
  } finally {
    await camera.close();
  }

  await account.api('DELETE /events/:id/keys/:keyId', { params: { ...params, keyId: key.id } });
  await importFiles(page, { 'IMG_2.JPG': await tinyJpeg() });
  await expect(page.getByText('This key has ended')).toBeVisible();
  await page.goto('/app/');
  await expect(page.getByText('1 of 2 files safe')).toBeVisible();
  await page.getByLabel("The key's link").fill((await newKey()).url);
  await button(page, 'Join').click();
  await expect(page.getByText('2 files safe', { exact: true })).toBeVisible();
  expect(await account.photos(params.id)).toMatchObject([{ shooter: 'Second' }, { shooter: 'Second' }]);
});
