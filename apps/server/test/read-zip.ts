import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

export async function listEntries(zip: yauzl.ZipFile) {
  const entries: yauzl.Entry[] = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  return entries;
}

/** Each file's bytes by name, read by a library other than the one that wrote them. */
export async function readZip(bytes: ArrayBuffer | Uint8Array) {
  const zip = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(Buffer.from(bytes as Uint8Array));
  const files = new Map<string, Buffer>();
  for (const entry of await listEntries(zip)) {
    if (files.has(entry.fileName)) throw new Error(`${entry.fileName} is in the ZIP twice.`);
    files.set(entry.fileName, await buffer((await promisify(zip.openReadStream.bind(zip))(entry)) as any));
  }
  return files;
}
