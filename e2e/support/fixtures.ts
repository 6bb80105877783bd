import { test as base, type Page } from '@playwright/test';
import { startTestServer, type Account, type TestServer } from '../../apps/server/test/support';

export { expect } from '@playwright/test';
export * from '../../apps/server/test/support';

/** Sets the session's cookie without going through the Sign In screen. */
export async function signInPage(page: Page, url: string, { email, password }: Account) {
  await page.request.post(`${url}/auth/email`, { data: { email, password }, failOnStatusCode: true });
}

export const test = base.extend<{ account: Account; app: Page }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startTestServer({ BILLING: 'local', RATE_LIMIT_SCALE: '100' });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  account: async ({ server }, use) => use(await server.signUp()),
  /** A page that is signed in as `account`, and has not yet gone anywhere. */
  app: async ({ page, server, account }, use) => {
    await signInPage(page, server.url, account);
    await use(page);
  },
});
