import { randomUUID } from 'node:crypto';
import { type SimulatorServer, startSimulator } from '@gallery/tether/node';
import { contentOf } from '@gallery/tether/simulator';
import type { Page } from '@playwright/test';
import { expect, sample, sha256, test as base, tinyJpeg, unique } from './support/fixtures';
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

  await app.goto(`/app/event/${event.id}/tether`);
  await camera.shoot({ name: 'DSC_0002.JPG', bytes: await tinyJpeg() });
  await expect(app.getByLabel('Simulator address')).toHaveValue(camera.address);
  await button(app, 'Connect').click();
  await expect.poll(async () => (await account.photos(event.id)).length).toBe(2);
  expect(camera.guids.size).toBe(1);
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
