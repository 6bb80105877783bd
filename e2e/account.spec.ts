import type { Page } from '@playwright/test';
import { expect, PASSWORD, test, tinyJpeg, until } from './support/fixtures';
import { button, expectAccessible } from './support/page';

const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });
const emptyEvents = (page: Page) => page.getByText('Create your first event');

async function enter(page: Page, email: string, { create = false, password = PASSWORD } = {}) {
  if (create) await button(page, 'Create an account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, create ? 'Create account' : 'Sign in').click();
}

/** Every value that the page keeps in localStorage and IndexedDB, as text. */
function storedText(page: Page) {
  return page
    .context()
    .storageState({ indexedDB: true })
    .then(({ origins }) => JSON.stringify(origins));
}

test('acceptance check 1: a new user sees the empty state, and a new event appears with 0 photos', async ({ page }) => {
  await page.goto('/');
  await enter(page, `new-${crypto.randomUUID()}@example.com`, { create: true });
  await expect(emptyEvents(page)).toBeVisible();

  await button(page, 'New event').click();
  await expect(page.getByRole('radio', { name: 'Medium' })).toBeChecked();
  await button(page, 'Create event').click();
  await expect(page.getByRole('alert')).toHaveText('The name is required.');
  await field(page, 'Name').fill('Smith Wedding');
  await field(page, 'Date').fill('2027-06-19');
  await button(page, 'Create event').click();

  const card = page.getByRole('link', { name: /Smith Wedding/ });
  await expect(card).toContainText('19 Jun 2027 · 0 photos');
  await page.reload();
  await expect(card).toBeVisible();
});

test('many events can be searched by name and date', async ({ app, account }) => {
  for (let n = 1; n <= 8; n++) await account.createEvent({ name: `Fête ${n}`, date: `2027-0${n}-10` });
  await app.goto('/app/');
  await app.getByLabel('Search events').fill('MAR fete');
  await expect(app.getByRole('link')).toHaveText([/Fête 3/]);
});

test('acceptance check 12: deleting the account signs out, and a new sign-in shows no events', async ({
  app,
  account,
  server,
}) => {
  const event = await account.createEvent({ name: 'Private Party' });
  await account.upload(event.id, await tinyJpeg());
  await app.goto('/app/');
  await expect(app.getByRole('link', { name: /Private Party/ })).toContainText('1 photo');
  await until(async () => (await storedText(app)).includes('Private Party'));

  await app.getByRole('tab', { name: 'Me' }).click();
  await button(app, 'Delete account').click();
  await button(app, 'Delete everything').click();
  await expect(app.getByText('Your account has been deleted.')).toBeVisible();
  await expect(account.api('GET /me')).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => storedText(app)).not.toContain('Private Party');
  await expect.poll(() => server.storedKeys(`events/${event.id}/`)).toEqual([]);

  await enter(app, account.email, { create: true });
  await expect(emptyEvents(app)).toBeVisible();
});

test('an event is renamed and deleted, and typed text is not lost without a question', async ({ app, account }) => {
  await account.createEvent({ name: 'Gala' });
  await app.goto('/app/');
  await button(app, 'Actions for Gala').click();
  await button(app, 'Edit event').click();
  await field(app, 'Name').fill('Winter Gala');
  await app.keyboard.press('Escape');
  await button(app, 'Keep editing').click();
  await button(app, 'Save').click();

  await button(app, 'Actions for Winter Gala').click();
  await button(app, 'Delete').click();
  await button(app, 'Delete event').click();
  await expect(emptyEvents(app)).toBeVisible();
  expect((await account.api('GET /events')).events).toEqual([]);
});

test('a start without the server shows the saved list and a retry banner, unlike a start without a network', async ({
  app,
  account,
}) => {
  await account.createEvent({ name: 'Harbour Regatta' });
  await app.goto('/app/');
  await until(async () => (await storedText(app)).includes('Harbour Regatta'));

  const everyCall = (url: URL) => !url.pathname.startsWith('/app/');
  await app.route(everyCall, (route) => route.abort());
  await app.reload();
  await expect(app.getByRole('link', { name: /Harbour Regatta/ })).toBeVisible();
  await expect(app.getByRole('alert')).toContainText('Your server is not answering.');
  await expect(button(app, 'Retry')).toBeVisible();

  await app.context().setOffline(true);
  await expect(app.getByRole('alert')).toContainText('No network.');
  await account.createEvent({ name: 'Made Meanwhile' });
  await app.unroute(everyCall);
  await app.context().setOffline(false);
  await expect(app.getByRole('link', { name: /Made Meanwhile/ })).toBeVisible();
  await expect(app.getByRole('alert')).toBeHidden();
});

test('a refused token is renewed once, and an ended session leads to Sign In', async ({ app, account, server }) => {
  await app.goto('/app/');
  await expect(emptyEvents(app)).toBeVisible();
  const renewals: string[] = [];
  app.on('request', (request) => request.url().endsWith('/auth/refresh') && renewals.push(request.url()));

  await app.route('**/events', (route) => route.fulfill({ status: 401 }), { times: 1 });
  await button(app, 'New event').click();
  await field(app, 'Name').fill('After Renewal');
  await button(app, 'Create event').click();
  await expect(app.getByRole('link', { name: /After Renewal/ })).toBeVisible();
  expect(renewals).toHaveLength(1);

  await server.admin('password', account.email);
  await app.getByRole('tab', { name: 'Me' }).click();
  await expect(app.getByText(/Sign in again to carry on/)).toBeVisible();
  expect(renewals).toHaveLength(2);
});

test('signing out warns about unsent shots, and leaves nothing for the next account', async ({
  app,
  account,
  server,
}) => {
  const event = await account.createEvent({ name: 'Private Party' });
  await app.route('**/uploads/**', () => {});
  await app.goto(`/app/event/${event.id}`);
  const chooser = app.waitForEvent('filechooser');
  await button(app, 'Import').click();
  await button(app, 'Choose files').click();
  await (await chooser).setFiles({ name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer: await tinyJpeg() });
  await until(async () => (await account.photos(event.id)).length === 1);
  await button(app, 'Back').click();

  await app.getByRole('tab', { name: 'Me' }).click();
  await button(app, 'Sign out').click();
  await expect(app.getByRole('dialog')).toContainText('1 file on this device is not uploaded yet');
  await button(app, 'Sign out anyway').click();
  await expect(button(app, 'Sign in')).toBeVisible();
  await expect.poll(() => storedText(app)).not.toMatch(/Private Party|thumbUrl/);

  await app.goto(`/app/event/${event.id}`);
  await enter(app, (await server.signUp()).email);
  await button(app, 'Back to events').click();
  await expect(emptyEvents(app)).toBeVisible();
});

test('Me changes the name, the password and the theme, and sends feedback', async ({ app, account, server }) => {
  await app.goto('/app/me');
  await button(app, new RegExp(account.email)).click();
  await field(app, 'Name').fill('Ana Lens');
  await button(app, 'Save').click();
  await expect(button(app, /Ana Lens/)).toBeVisible();

  await button(app, 'Change password').click();
  await field(app, 'Current password').fill('not my password');
  await field(app, 'New password').fill('a new password');
  await button(app, 'Save password').click();
  await expect(app.getByRole('alert')).toHaveText('The current password is wrong.');
  await field(app, 'Current password').fill(PASSWORD);
  await button(app, 'Save password').click();
  await expect(app.getByText('Password changed')).toBeVisible();

  await app.getByRole('radio', { name: 'Dark' }).click();
  await app.reload();
  await expect(app.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(app.locator('html')).toHaveCSS('background-color', 'rgb(18, 18, 18)');

  await button(app, 'Help & Feedback').click();
  await field(app, 'Your feedback').fill('Too short');
  await button(app, 'Send').click();
  await expect(app.getByRole('alert')).toHaveText('The message needs at least 10 characters.');
  await field(app, 'Your feedback').fill('The queue sheet is a joy.');
  await button(app, 'Back').click();
  await button(app, 'Keep editing').click();
  const chooser = app.waitForEvent('filechooser');
  await button(app, 'Add a screenshot').click();
  await (await chooser).setFiles({ name: 'screen.jpg', mimeType: 'image/jpeg', buffer: await tinyJpeg() });
  await expect(button(app, 'Remove screenshot')).toBeVisible();
  await button(app, 'Send').click();
  await expect(app.getByText('Your feedback was sent.')).toBeVisible();
  expect(await server.admin('feedback')).toContain('The queue sheet is a joy.\nScreenshot: http');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Sign In, Events, Me and Help meet WCAG AA in ${colorScheme}`, async ({ page, account }) => {
    await account.createEvent();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/app/');
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectAccessible(page);
    await enter(page, account.email);
    for (const next of [
      button(page, 'New event'),
      button(page, 'Close'),
      page.getByRole('tab', { name: 'Me' }),
      button(page, 'Help & Feedback'),
    ]) {
      await next.click();
      await expectAccessible(page);
    }
  });
}
