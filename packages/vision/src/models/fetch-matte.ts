// A step of the build. The running product contacts no hub.
import { createHash } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import { hasMatteModel, MATTE } from './matte';

async function download(): Promise<void> {
  const response = await fetch(MATTE.url);
  if (!response.ok) throw new Error(`status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (createHash('sha256').update(bytes).digest('hex') !== MATTE.sha256) throw new Error('wrong checksum');
  await writeFile(`${MATTE.path}.part`, bytes);
  await rename(`${MATTE.path}.part`, MATTE.path);
}

if (!hasMatteModel()) {
  await download().catch(({ message }: Error) =>
    console.error(
      `\nBackground cleanup is off, because its model could not be fetched (${message}). Everything else works.\n` +
        `To turn it on, save ${MATTE.url} as ${MATTE.path}`,
    ),
  );
}
