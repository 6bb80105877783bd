import { startMailServer } from '../apps/server/test/support/mail';
import { startProvider } from '../apps/server/test/support/provider';
import { expect, startTestServer, test, type TestServer } from './support/fixtures';

let server: TestServer;
let provider: Awaited<ReturnType<typeof startProvider>>;
let mail: Awaited<ReturnType<typeof startMailServer>>;

test.beforeAll(async () => {
  [provider, mail] = await Promise.all([startProvider(), startMailServer()]);
  server = await startTestServer({ ...provider.settings, SMTP_URL: mail.url });
});
test.afterAll(() => Promise.all([server.close(), provider.close(), mail.close()]));
// The shared server is not needed.
test.use({ baseURL: undefined });

test("a provider's refusal is explained, and its consent signs in", async ({ page }) => {
  await page.goto(server.url);
  const social = page.getByRole('button', { name: /^Continue with/ });
  await expect(social).toHaveText(['Continue with Studio ID']);

  provider.person = { sub: 'ana', email: 'ana@example.com', email_verified: false, name: 'Ana Lens' };
  await social.click();
  await expect(page.getByRole('alert')).toContainText('no verified email address');

  provider.person.email_verified = true;
  await social.click();
  await page.getByRole('tab', { name: 'Me' }).click();
  await expect(page.getByRole('button', { name: /Ana Lens.*ana@example.com/ })).toBeVisible();
});

test('a link opened while signed out is followed after sign-in, and only once', async ({ page }) => {
  const { email, password, createEvent } = await server.signUp();
  const { id } = await createEvent();
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  async function signIn() {
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await press('Sign in');
  }
  await page.goto(`${server.url}/app/event/${id}?filter=rejected`);
  await signIn();
  await expect(page.getByText('Nothing rejected')).toBeVisible();

  await press('Back');
  await page.getByRole('tab', { name: 'Me' }).click();
  await press('Sign out');
  await signIn();
  await expect(page.getByRole('button', { name: 'New event' })).toBeVisible();
});

test('a forgotten password is reset by an emailed link', async ({ page }) => {
  const { email } = await server.signUp();
  await page.goto(server.url);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('forgotten');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('The address or the password is wrong.');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByText('a link is on its way')).toBeVisible();
  const link = await mail.linkFor(email);
  await page.goto(link);
  await page.getByLabel('New password').fill('chosen by link');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Create your first event')).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await expect(page.getByLabel('New password')).toBeHidden();
});

test('"Forgot password?" still emails a link when the sign-in options could not be loaded', async ({ page }) => {
  const { email } = await server.signUp();
  await page.route('**/auth/options', (route) => route.fulfill({ status: 500 }));
  await page.goto(server.url);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Email me a link' }).click();
  expect(await mail.linkFor(email)).toContain('/app/reset-password#');
});

test('behind a proxy, an invitation link opens sign-up, and a deleted account can start again', async ({ page }) => {
  await page.setExtraHTTPHeaders({ 'x-forwarded-for': '127.0.0.1' });
  const email = 'invited@example.com';
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  async function createAccount() {
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password', { exact: true }).fill('a long password');
    await press('Create account');
  }
  await page.goto(server.url);
  await press('Create an account');
  await createAccount();
  await expect(page.getByRole('alert')).toContainText('need an invitation link');

  await page.goto('about:blank');
  await page.goto((await server.admin('invite', email)).split('\n').at(-1)!);
  await createAccount();
  await page.getByRole('tab', { name: 'Me' }).click();
  await press('Delete account');
  await press('Delete everything');
  await press('Create an account');
  await createAccount();
  await expect(page.getByText('Create your first event')).toBeVisible();
});
