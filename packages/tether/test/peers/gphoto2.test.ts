import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BRANDS } from '@gallery/contract/rules';
import { expect, it, onTestFinished } from 'vitest';
import { startGphoto2 } from '../gphoto2';
import { onWifi, photo, sha256, until } from '../support';

it.each(BRANDS)('gphoto2 downloads shots from the simulated %s', async (brand) => {
  const { camera } = await onWifi(brand);
  const gphoto2 = await startGphoto2(brand, camera.port);
  onTestFinished(gphoto2.stop);
  const saved = () => readdirSync(gphoto2.folder).filter((name) => name.endsWith('.jpg'));
  const hashes = () => saved().map((name) => sha256(readFileSync(join(gphoto2.folder, name))));

  // At first it lists what is already there, and would count an early shot among that.
  const polls = () => Math.max(...camera.body.requestCounts.values(), 0);
  await Promise.race([until(() => polls() > 8), gphoto2.failed]);
  const files = [photo('IMG_0001.JPG', 4000), photo('IMG_0002.JPG', 2_500_000), photo('IMG_0003.JPG', 1024 * 1024)];
  for (const [index, file] of files.entries()) {
    await camera.shoot(file);
    await Promise.race([until(() => saved().length > index), gphoto2.failed]);
  }
  await expect.poll(hashes, { timeout: 30_000 }).toEqual(files.map(({ hash }) => hash));
});
