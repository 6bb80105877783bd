import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { type SimulatorServer, startSimulator } from '@gallery/tether/node';
import { contentOf } from '@gallery/tether/simulator';
import type { Page } from '@playwright/test';
import { ftpClient } from '../apps/server/test/support/ftp';
import { freePorts } from '../apps/server/test/support/network';
import {
  expect,
  sample,
  sha256,
  signInPage,
  startTestServer,
  test as base,
  tinyJpeg,
  unique,
} from './support/fixtures';
import { button, expectAccessible } from './support/page';

const test = base.extend<{ plugIn: typeof startSimulator }>({
  // eslint-disable-next-line no-empty-pattern
  plugIn: async ({}, use) => {
    const cameras: SimulatorServer[] = [];
    await use(async (options) => {
      const camera = await startSimulator(options);
      cameras.push(camera);
      return camera;
    });
    await Promise.all(cameras.map((camera) => camera.close()));
  },
});

const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });
const tile = (page: Page, name: string) => page.getByLabel(`${name}, uploaded`);

async function connect(page: Page, eventId: string, { body, address }: SimulatorServer) {
  await page.goto(`/app/event/${eventId}/tether?brand=${body.brand}&address=${address}`);
  await button(page, 'Connect').click();
}

test('acceptance check 2: three shots from a Wi-Fi camera show in the stream and reach uploaded', async ({
  app,
  account,
  plugIn,
}) => {
  const event = await account.createEvent();
  const camera = await plugIn({ brand: 'canon' });
  camera.body.preload({ name: 'IMG_0900.JPG', ...contentOf(sample(6)) }, Date.now());
  await app.goto(`/app/event/${event.id}`);
  await button(app, 'No camera').click();
  await expect(app.getByText(/Use the phone app, or run “tethered-gallery tether”/)).toBeVisible();
  await app.getByLabel('Simulator address').fill(camera.address);
  await button(app, 'Connect').click();
  await expect(shown(app, 'Canon EOS R6 Mark III')).toBeVisible();
  await expect(app.getByLabel('Battery: 82%')).toBeVisible();
  await app.goBack();

  const shots = [1, 2, 3].map((number) => ({ name: `IMG_000${number}.JPG`, bytes: unique(sample(number)) }));
  for (const shot of shots) await camera.shoot(shot);
  // The 10 s target is measured by the benchmarks; a test on a busy machine only waits.
  for (const { name } of shots) await expect(tile(app, name)).toBeVisible();

  const photos = await account.photos(event.id);
  expect(photos.map(({ cameraFileName }) => cameraFileName).sort()).toEqual(shots.map(({ name }) => name));
  for (const { id, cameraFileName } of photos) {
    const original = await (await account.api('GET /photos/:id/original', { params: { id } })).arrayBuffer();
    expect(sha256(new Uint8Array(original))).toBe(sha256(shots.find(({ name }) => name === cameraFileName)!.bytes));
  }
  await button(app, 'Connected').click();
  await expect(app.getByLabel('Shots received: 3')).toBeVisible();
  await button(app, 'Disconnect').click();
  await expect(shown(app, 'Disconnected')).toBeVisible();
});

test('a lost camera closes after a minute, reopens with one tap, and catches up, also over a reload', async ({
  app,
  account,
  plugIn,
}) => {
  const event = await account.createEvent();
  const camera = await plugIn({ brand: 'nikon' });
  await app.clock.install();
  await connect(app, event.id, camera);
  await expect(shown(app, 'Connected')).toBeVisible();

  camera.unplug();
  await camera.shoot({ name: 'DSC_0001.JPG', bytes: await tinyJpeg() });
  await expect(app.getByText('Trying again every 5 s for 60 s')).toBeVisible();
  await app.clock.fastForward(61_000);
  await expect(app.getByText(/^Camera not found/)).toBeVisible();
  camera.plugIn();
  await button(app, 'Reconnect').first().click();
  await expect(app.getByLabel('Shots received: 1')).toBeVisible();

  camera.unplug();
  await app.reload();
  await camera.shoot({ name: 'DSC_0002.JPG', bytes: await tinyJpeg() });
  await expect(shown(app, 'Reconnecting…')).toBeVisible();
  camera.plugIn();
  await expect(app.getByLabel('Shots received: 2')).toBeVisible();
  await expect.poll(async () => (await account.photos(event.id)).length).toBe(2);
  await expect(shown(app, 'Other cameras')).toBeHidden();
  const { sessions } = await account.api('GET /events/:id/tether', { params: { id: event.id } });
  expect([sessions.length, camera.guids.size]).toEqual([1, 1]);

  const saving = app.waitForEvent('download');
  await button(app, 'Share a log of this session').click();
  const log = readFileSync(await (await saving).path(), 'utf8');
  expect([log.includes('Z 9'), /DSC_|127\.0/.test(log)]).toEqual([true, false]);

  await button(app, 'Disconnect').click();
  await app.reload();
  await expect(app.getByLabel('Simulator address')).toHaveValue(camera.address);
});

test('what a camera shot for another event waits behind a question', async ({ app, account, plugIn }) => {
  const [wedding, party] = [await account.createEvent(), await account.createEvent({ name: 'Party' })];
  const camera = await plugIn({ brand: 'nikon' });
  for (const [index, { id }] of [wedding, party].entries()) {
    await connect(app, id, camera);
    await expect(shown(app, 'Connected')).toBeVisible();
    await camera.shoot({ name: `DSC_000${index + 1}.JPG`, bytes: await tinyJpeg() });
    await expect.poll(async () => (await account.photos(id))[0]?.uploadState).toBe('uploaded');
    await button(app, 'Disconnect').click();
  }
  await connect(app, wedding.id, camera);
  await expect(app.getByText(/^The card holds 1 file shot while the camera was away/)).toBeVisible();
  await expectAccessible(app);
  expect(await account.photos(wedding.id)).toHaveLength(1);
  await button(app, 'Add them').click();
  await expect.poll(async () => (await account.photos(wedding.id)).length).toBe(2);
});

test('shots that a Sony missed in a drop are not called safe, and tethering ends with its event', async ({
  app,
  account,
  plugIn,
}) => {
  const { id } = await account.createEvent();
  const camera = await plugIn({ brand: 'sony' });
  const shoot = async (number: number) => camera.shoot({ name: `DSC0000${number}.JPG`, bytes: await tinyJpeg() });
  await connect(app, id, camera);
  await camera.connected();
  await shoot(1);
  await expect.poll(async () => (await account.photos(id))[0]?.uploadState).toBe('uploaded');
  camera.unplug();
  await shoot(2);
  await shoot(3);
  await app.goto(`/app/event/${id}`);
  camera.plugIn();
  await camera.connected();
  await shoot(4);
  await expect(tile(app, 'DSC00004.JPG')).toBeVisible();
  await expect(app.getByText(/^2 shots still on the card/)).toBeVisible();
  await expect(app.getByTestId('safety-status')).not.toContainText('All');

  for (const name of ['DSC00002.JPG', 'DSC00003.JPG']) await account.upload(id, await tinyJpeg(), { name });
  await expect(app.getByTestId('safety-status')).toContainText('All 4 safe');

  await account.api('DELETE /events/:id', { params: { id } });
  await shoot(5);
  await expect(app.getByText('The event has been deleted. New shots stay on the camera’s card.')).toBeVisible();
});

test('an FTP login made on Tether works on a camera, shows it as connected, and can be revoked', async ({ page }) => {
  const port = (await freePorts(1))[0]!;
  const server = await startTestServer({ FTP_PORT: String(port) });
  try {
    const account = await server.signUp();
    const { id } = await account.createEvent();
    await signInPage(page, server.url, account);
    await page.goto(`${server.url}/app/event/${id}/tether`);
    await page.getByRole('radio', { name: 'Nikon' }).click();
    await page.getByRole('radio', { name: 'FTP' }).click();
    await expect(page.getByLabel(`Port: ${port}`)).toBeVisible();
    await button(page, 'Make an FTP login').click();
    await page.getByLabel('Who is shooting').fill('Second');
    await button(page, 'Make key').click();
    const valueOf = async (label: string) =>
      (await page.getByLabel(`${label}: `).getAttribute('aria-label'))!.split(' ')[1]!;
    const login = { user: await valueOf('User'), password: await valueOf('Password') };
    await expect(page.getByRole('dialog').getByText(/Connect to FTP server/)).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Their phone' }).click();
    await expect(page.getByTestId('share-url')).toHaveText(/\/app\/shoot#shoot_/);
    await button(page, 'Done').click();

    const camera = await ftpClient(port, login);
    await camera.put('DSC_0001.JPG', await tinyJpeg());
    await expect(shown(page, 'Second’s camera')).toBeVisible();
    await expect(page.getByLabel('Shots received: 1')).toBeVisible();
    await button(page, 'Revoke Second').click();
    await button(page, 'Revoke').click();
    await expect(shown(page, 'Second’s camera')).toBeHidden();
    expect((await ftpClient(port, login)).welcome).toMatch(/^530/);
  } finally {
    await server.close();
  }
});

test('the Tether screen tells its problems apart', async ({ app, account, plugIn }) => {
  const event = await account.createEvent();
  const unplugged = await plugIn({ brand: 'canon' });
  unplugged.unplug();
  const cases = [
    [unplugged, /^Camera not found/],
    [await plugIn({ brand: 'sony', faults: { wrongMode: true } }), /^Wrong camera mode.*PC Remote/],
    [await plugIn({ brand: 'canon', faults: { wrongMode: true } }), /^This camera is not supported yet\.$/],
    [
      await plugIn({ brand: 'fujifilm', faults: { hostOnly: 'stuck' } }),
      /^Shots may not be reaching the camera’s card/,
    ],
  ] as const;
  await app.goto(`/app/event/${event.id}/tether`);
  await button(app, 'Connect').click();
  await expect(app.getByText(/^Enter an address/)).toBeVisible();
  await expectAccessible(app);
  for (const [camera, message] of cases) {
    await app.getByRole('radio', { name: camera.body.brand }).click();
    await app.getByLabel('Simulator address').fill(camera.address);
    await button(app, 'Connect').click();
    await expect(app.getByText(message)).toBeVisible();
  }
  await expectAccessible(app);
});

test('a second device sees the camera’s state', async ({ app, account }) => {
  const { id } = await account.createEvent();
  await app.goto(`/app/event/${id}`);
  await expect(button(app, 'No camera')).toBeVisible();
  const body = { id: randomUUID(), brand: 'sony', link: 'usb', state: 'connected', model: 'ILCE-7M4' } as const;
  const report = (shotsReceived: number) =>
    account.api('PUT /events/:id/tether', { params: { id }, body: { ...body, shotsReceived } });
  // A device repeats its report, so one sent before this page's socket has opened is made good.
  await expect.poll(() => report(41).then(() => button(app, 'Other device').isVisible())).toBe(true);
  await button(app, 'Other device').click();
  await report(42);
  await expect(app.getByLabel('Shots received: 42')).toBeVisible();
});
