import { readFile } from 'node:fs/promises';
import { decodeImage } from '@gallery/vision';
import type { Page } from '@playwright/test';
import { defocused, shifted, toJpeg } from '../packages/vision/test/support/derive';
import { expect, sample, test, type Account } from './support/fixtures';
import { button, expectAccessible } from './support/page';

const picture = (n: number) => decodeImage(sample(n), { maxEdge: 1200 });
const tile = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}, `) });

/** An event with these files, a second apart, all analysed. */
async function eventWith(account: Account, files: Record<string, Buffer>, autoCull = true) {
  const { id } = await account.createEvent();
  await account.api('PATCH /events/:id', { params: { id }, body: { autoCull } });
  for (const [at, [name, bytes]] of Object.entries(files).entries()) {
    await account.upload(id, bytes, { name, capturedAt: new Date(Date.UTC(2027, 5, 19, 14, 0, at)).toISOString() });
  }
  await account.analysed(id);
  return id;
}

const sharpAndBlurred = async () => ({
  'sharp.jpg': sample(6),
  'blurred.jpg': await toJpeg(await defocused(await picture(3), 0.006)),
});

test('acceptance check 4: culling on Medium rejects the blurred photo and keeps the sharp one', async ({
  app,
  account,
}) => {
  const id = await eventWith(account, await sharpAndBlurred(), false);
  await app.goto(`/app/event/${id}`);
  await button(app, 'Cull').click();
  await expect(app.getByRole('radio', { name: 'Medium: keeps 1 of 2' })).toBeChecked();
  await button(app, 'Run on unculled').click();
  await expect(app.getByText('Culling finished: 1 kept, 1 rejected')).toBeVisible();
  await expectAccessible(app);

  await button(app, /^Blur\s*1$/).click();
  await expect(tile(app, 'blurred.jpg')).toHaveAccessibleName(/rejected.*blur/);
  await expect(tile(app, 'sharp.jpg')).toBeHidden();
  await button(app, 'Blink 0').click();
  await expect(app.getByText('Nothing rejected for blink')).toBeVisible();
  await button(app, 'Blink 0').click();
  await expect(tile(app, 'blurred.jpg')).toBeVisible();
  await button(app, /^Kept/).click();
  await expect(tile(app, 'sharp.jpg')).toHaveAccessibleName(/kept/);
});

test('acceptance check 5: a photo overridden to kept stays kept after a re-run on High', async ({ app, account }) => {
  const id = await eventWith(account, await sharpAndBlurred());
  await app.goto(`/app/event/${id}`);
  await tile(app, 'blurred.jpg').click();
  await button(app, 'Keep').click();
  await button(app, 'Close').click();

  await button(app, 'Cull').click();
  await app.getByRole('radio', { name: 'High: keeps 2 of 2' }).click();
  await button(app, 'Re-run on High').click();
  await expect(app.getByText('Culling finished: 2 kept, 0 rejected')).toBeVisible();
  await expect(app.getByText('High is in use')).toBeVisible();
  await button(app, 'Back').click();
  await expect(tile(app, 'blurred.jpg')).toHaveAccessibleName(/kept/);
  expect((await account.photos(id)).find(({ userOverride }) => userOverride)).toMatchObject({
    cameraFileName: 'blurred.jpg',
    cullState: 'kept',
  });
});

test('a badge explains itself, and one tap picks another frame of a burst', async ({ app, account }) => {
  const image = await picture(1);
  const id = await eventWith(account, {
    'best.jpg': await toJpeg(await shifted(image, 0.5, 0.5)),
    'softer.jpg': await toJpeg(await defocused(await shifted(image, 0.2, 0.7), 0.0015)),
  });
  await app.goto(`/app/event/${id}`);
  await tile(app, 'softer.jpg').click();
  await button(app, 'Details').click();
  await expect(app.getByText('Another frame of this burst is kept.')).toBeVisible();
  await expect(app.getByRole('meter')).toHaveCount(3);
  await expect(app.getByText(/^Eyes closed/)).toBeVisible();

  await button(app, 'Compare 2 frames').click();
  await expect(button(app, 'Pick best.jpg')).toContainText('Kept');
  await button(app, 'Pick softer.jpg').click();
  await expect(button(app, 'Pick softer.jpg')).toContainText('Your pick');
  await expect(button(app, 'Pick best.jpg')).toContainText('Duplicate');
});

test('the Culling screen exports verdicts, switches culling off, and says when it is offline', async ({
  app,
  account,
}) => {
  const id = await eventWith(account, await sharpAndBlurred());
  await app.addInitScript(() => ((window as any).showDirectoryPicker = () => navigator.storage.getDirectory()));
  await app.goto(`/app/event/${id}/culling`);
  const saved = async (name: RegExp) => {
    const [download] = await Promise.all([app.waitForEvent('download'), button(app, name).click()]);
    return readFile(await download.path());
  };
  expect(String(await saved(/^Save kept file names/))).toBe('sharp.jpg\n');

  // The browser's own private folder stands in for the one that its dialog would give.
  await app.evaluate(async () => {
    const folder = await navigator.storage.getDirectory();
    const edits = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:crs="http://ns.adobe.com/camera-raw-settings/1.0/" crs:Exposure2012="+0.65"/></rdf:RDF></x:xmpmeta>`;
    for (const [name, text] of Object.entries({ 'sharp.CR3': 'raw', 'blurred.CR3': 'raw', 'sharp.xmp': edits })) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(text);
      await stream.close();
    }
  });
  await button(app, /^Add stars to your RAW files/).click();
  await button(app, 'Choose folder').click();
  await expect(app.getByText('2 sidecars written')).toBeVisible();
  const merged = await app.evaluate(async () =>
    (await (await (await navigator.storage.getDirectory()).getFileHandle('sharp.xmp')).getFile()).text(),
  );
  expect(merged).toMatch(/crs:Exposure2012="\+0.65".*xmp:Rating="3"/);

  await app.getByRole('switch', { name: 'Cull photos as they arrive' }).click();
  await expect.poll(async () => (await account.api('GET /events/:id', { params: { id } })).autoCull).toBe(false);

  await app.context().setOffline(true);
  await expect(app.getByText("You're offline. Culling needs")).toBeVisible();
  await expect(button(app, 'Re-run on Medium')).toBeDisabled();
  await app.context().setOffline(false);
  await expect(button(app, 'Re-run on Medium')).toBeEnabled();
});
