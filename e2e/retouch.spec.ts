import type { Page } from '@playwright/test';
import { keptPhotos, loseOriginal, versionsOf } from '../apps/server/test/edit-helpers';
import { expect, sample, signInPage, startTestServer, test, type Account } from './support/fixtures';
import { button, expectAccessible } from './support/page';

const slider = (page: Page, name: string) => page.getByRole('slider', { name });
const picture = (page: Page, name = 'The photo with these settings') => page.getByRole('img', { name }).last();

async function openEditor(page: Page, account: Account) {
  const { id: eventId } = await account.createEvent();
  const photoId = await account.upload(eventId, sample(1));
  await page.goto(`/app/event/${eventId}/edit/${photoId}`);
  await expect(picture(page)).toBeVisible();
  return photoId;
}

test('acceptance check 6: a free user taps wrinkle removal, and the Paywall opens', async ({ app, account }) => {
  await openEditor(app, account);
  await slider(app, 'Exposure').fill('0.5');
  await expectAccessible(app);
  await button(app, 'Wrinkle removal, needs Premium').click();
  await expect(app).toHaveURL(/paywall/);
  await expect(app.getByText('Wrinkle removal needs Premium.')).toBeVisible();

  await button(app, 'Subscribe').click();
  await button(app, 'Decline').click();
  await expect(app.getByText('The purchase was not approved')).toBeVisible();
  expect((await account.api('GET /me')).plan).toBe('free');

  await button(app, 'Subscribe').click();
  await button(app, 'Approve').click();
  await slider(app, 'Wrinkle removal').fill('60');
  await expect(slider(app, 'Exposure')).toHaveValue('0.5');
  expect((await account.api('GET /me')).plan).toBe('premium');
});

test('acceptance check 7: a batch of 25 has one failure, and Retry completes it', async ({ app, account, server }) => {
  await server.admin('plan', account.email, 'premium');
  const { eventId, photoIds } = await keptPhotos(account, 25);
  const putBack = await loseOriginal(server, account, photoIds[6]!);
  await app.goto(`/app/event/${eventId}/batch`);
  await app.getByRole('radio', { name: 'Natural portrait' }).click();
  await button(app, 'Retouch 25 photos').click();

  await expect(button(app, 'Retry')).toBeVisible({ timeout: 90_000 });
  await expect(app.getByText('24 of 25 photos retouched, 1 failed')).toBeVisible();
  await expect(app.getByText('IMG_7.JPG')).toBeVisible();
  await expectAccessible(app);

  await putBack();
  await app.reload();
  await button(app, 'Retry').click();
  await expect(app.getByText('25 of 25 photos retouched', { exact: true })).toBeVisible();
  await expect(button(app, 'Retry')).toBeHidden();
  for (const id of photoIds) {
    const { edits, currentEditId } = await versionsOf(account, id);
    expect(edits).toMatchObject([{ id: currentEditId, state: 'done', params: { smooth: 50 } }]);
  }
});

test('the Editor previews, compares, saves and reverts, and keeps its sliders while offline', async ({
  app,
  account,
}) => {
  const photoId = await openEditor(app, account);
  const neutral = await picture(app).getAttribute('src');
  await slider(app, 'Exposure').fill('1');
  await expect(picture(app)).not.toHaveAttribute('src', neutral!);

  const { x, y, width, height } = (await picture(app).boundingBox())!;
  await app.mouse.move(x + width / 2, y + height / 2);
  await app.mouse.down();
  await expect(picture(app, 'The original photo')).toHaveAttribute('src', neutral!);
  await app.mouse.up();
  await expect(picture(app, 'The original photo')).toBeHidden();

  await button(app, 'Back').click();
  await button(app, 'Keep editing').click();
  await app.context().setOffline(true);
  await expect(app.getByText("You're offline")).toBeVisible();
  await app.context().setOffline(false);
  await expect(slider(app, 'Exposure')).toHaveValue('1');

  await button(app, 'Save').click();
  await expect(app.getByText('Saved as a new version')).toBeVisible();
  await expect(button(app, 'Save')).toBeDisabled();
  expect((await versionsOf(account, photoId)).edits).toMatchObject([{ state: 'done', params: { exposure: 1 } }]);

  await slider(app, 'Contrast').fill('20');
  await button(app, 'Versions').click();
  await button(app, 'Revert to Original').click();
  await button(app, 'Discard').click();
  await expect(slider(app, 'Exposure')).toHaveValue('0');
  expect((await versionsOf(account, photoId)).currentEditId).toBeNull();
});

test('the Editor applies a preset, shows 100%, moves on, and keeps a save that failed', async ({
  app,
  account,
  server,
}) => {
  const { id: eventId } = await account.createEvent();
  const ids: string[] = [];
  for (const n of [3, 6])
    ids.push(await account.upload(eventId, sample(n), { name: `IMG_${n}.JPG`, capturedAt: `2027-06-19T12:0${n}:00Z` }));
  const { width } = (await account.analysed(eventId)).find(({ id }) => id === ids[0])!;
  await app.goto(`/app/event/${eventId}/edit/${ids[0]}`);
  await button(app, 'Bright and airy').click();
  await expect(slider(app, 'Exposure')).toHaveValue('0.5');
  await button(app, '100%').click();
  await expect.poll(async () => (await picture(app).boundingBox())?.width).toBe(width);
  await button(app, 'Fit').click();
  await expect.poll(async () => (await picture(app).boundingBox())?.width).toBeLessThan(width);

  const { store } = server.context;
  const { put } = store;
  store.put = (key, ...rest) =>
    key.includes(`${ids[0]}/edit-`) ? Promise.reject(new Error('refused')) : put(key, ...rest);
  await button(app, 'Save').click();
  await expect(app.getByText(/^Not saved/)).toBeVisible();
  store.put = put;
  await button(app, 'Next photo').click();
  await expect(app.getByText('IMG_6.JPG')).toBeVisible();
  await expect(slider(app, 'Exposure')).toHaveValue('0');

  await button(app, 'Previous photo').click();
  await expect(app.getByText(/^Not saved/)).toBeVisible();
  await expect(slider(app, 'Exposure')).toHaveValue('0.5');
  await button(app, 'Save again').click();
  await expect(app.getByText('Saved as a new version')).toBeVisible();
  await expect(app.getByText(/^Not saved/)).toBeHidden();
});

test('a preset is saved, renamed and deleted, and a finished batch is announced', async ({ app, account }) => {
  await app.addInitScript(() => {
    const shown: string[] = ((window as any).shown = []);
    Object.defineProperty(document, 'hidden', { value: true });
    (window as any).Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title: string, { body }: { body: string }) {
        shown.push(`${title}: ${body}`);
      }
    };
  });
  const { eventId } = await keptPhotos(account, 2);
  await app.goto(`/app/event/${eventId}/batch`);
  await app.getByRole('radio', { name: 'Custom' }).click();
  await slider(app, 'Temperature').fill('30');
  await button(app, 'Save as preset').click();
  await app.getByRole('textbox', { name: 'Name' }).fill('Golden hour');
  await button(app, 'Save preset').click();
  await expect(app.getByRole('radio', { name: 'Golden hour' })).toBeChecked();

  await button(app, 'Retouch 2 photos').click();
  await expect
    .poll(() => app.evaluate(() => (window as any).shown))
    .toEqual(['Batch retouch finished: 2 photos retouched.']);

  await button(app, 'Undo batch').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Undo', exact: true }).click();
  await expect(app.getByText('Batch undone')).toBeVisible();
  expect((await account.photos(eventId)).map(({ currentEditId }) => currentEditId)).toEqual([null, null]);

  await button(app, 'Options for Golden hour').click();
  await button(app, 'Rename').click();
  await app.getByRole('textbox', { name: 'Name' }).fill('Sunset');
  await button(app, 'Rename').click();
  await button(app, 'Options for Sunset').click();
  await button(app, 'Delete').click();
  await app
    .getByRole('dialog', { name: /Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(app.getByRole('radio', { name: 'Sunset' })).toBeHidden();
});

test('by default the Paywall says who grants Premium, and picks up the grant', async ({ page }) => {
  const server = await startTestServer();
  try {
    const account = await server.signUp();
    await signInPage(page, server.url, account);
    await page.goto(`${server.url}/app/paywall`);
    await expect(page.getByText(`Ask them to turn it on for ${account.email}`)).toBeVisible();
    await expect(button(page, 'Subscribe')).toBeHidden();
    await expectAccessible(page);
    await button(page, 'Check my plan').click();
    await expect(page.getByText('This account is on the Free plan')).toBeVisible();
    await server.admin('plan', account.email, 'premium');
    await button(page, 'Check my plan').click();
    await expect(page.getByText('Premium is on')).toBeVisible();
  } finally {
    await server.close();
  }
});
