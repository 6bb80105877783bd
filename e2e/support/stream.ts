import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import type { Page } from '@playwright/test';
import { type Account, tinyJpeg } from './fixtures';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last();
export const tiles = (page: Page, label?: RegExp) =>
  label ? page.getByTestId('photo-tile').and(page.getByLabel(label)) : page.getByTestId('photo-tile');
export const safety = (page: Page) => page.getByTestId('safety-status');

export const at = (second: number) => new Date(Date.UTC(2027, 5, 19, 14, 0, second)).toISOString();

/** Frames 1.JPG to N.JPG, ten seconds apart, which culling leaves alone. */
export async function eventWith(
  account: Account,
  count: number,
  bytes: (n: number) => Buffer | Promise<Buffer> = () => tinyJpeg(),
) {
  const { id } = await account.createEvent();
  await account.api('PATCH /events/:id', { params: { id }, body: { autoCull: false } });
  for (let n = 1; n <= count; n++)
    await account.upload(id, await bytes(n), { name: `${n}.JPG`, capturedAt: at(n * 10) });
  return id;
}

/** The list reuses its elements, so their order on screen is not their order in the page. */
export const namesOnScreen = (page: Page) =>
  tiles(page).evaluateAll((elements) =>
    elements
      .map((element) => ({ name: element.ariaLabel!.split(',')[0], box: element.getBoundingClientRect() }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ name }) => name),
  );

export async function importFiles(page: Page, files: Record<string, Buffer>) {
  await button(page, 'Import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (await chooser).setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })));
}

/** From the Event Stream, and back to it. */
export async function connectCamera(page: Page, camera: { address: string; connected(): Promise<void> }) {
  await button(page, 'Tether').click();
  await page.getByLabel(/address/i).fill(camera.address);
  await button(page, 'Connect').click();
  await camera.connected();
  await button(page, 'Back').click();
}

/** A way to the server that can be cut, sockets and all, while the camera's link stays up. */
export async function startRelay(serverUrl: string) {
  const sockets = new Set<Socket>();
  let isUp = true;
  const relay = createServer((client) => {
    if (!isUp) return void client.resetAndDestroy();
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [socket, other] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(socket);
      socket
        .on('error', () => other.destroy())
        .on('close', () => sockets.delete(socket))
        .pipe(other);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isUp = false;
    for (const socket of sockets) socket.destroy();
  }
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    restore: () => void (isUp = true),
    close() {
      cut();
      relay.close();
    },
  };
}
