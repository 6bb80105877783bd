import sharp, { type Sharp } from 'sharp';
import type { Account } from './account';
import { sample } from './samples';
import type { TestServer } from './server';

export interface Tags {
  /** Seconds past 14:00; null writes no metadata at all. */
  second?: number | null;
  /** Null names no camera. */
  serial?: string | null;
  software?: string;
  xmp?: string;
}

export function tagged(picture: Sharp, { second = 0, serial = '1', software, xmp }: Tags = {}) {
  if (second === null) return picture.jpeg().toBuffer();
  const time = new Date(Date.UTC(2027, 5, 19, 14, 0, second)).toISOString().slice(11, 19);
  picture.withExif({
    IFD0: { ...(serial && { Make: 'Maker', Model: 'Body' }), ...(software && { Software: software }) },
    IFD2: { DateTimeOriginal: `2027:06:19 ${time}`, ...(serial && { BodySerialNumber: serial }) },
  });
  if (xmp) {
    picture.withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description rdf:about="" xmlns:xmp="http://ns.adobe.com/xap/1.0/"
        xmlns:crs="http://ns.adobe.com/camera-raw-settings/1.0/" ${xmp}/></rdf:RDF></x:xmpmeta>`);
  }
  return picture.jpeg().toBuffer();
}

/** A camera's file of one of the sample scenes, and the preview that a device would make of it. */
export async function shotOf(scene: number, tags?: Tags) {
  const sized = (width: number) => tagged(sharp(sample(scene)).resize(width), tags);
  return { bytes: await sized(2400), preview: await sized(2048) };
}

/** Announces a file and sends only its preview. */
export async function sendPreview(
  server: TestServer,
  owner: Account,
  eventId: string,
  { bytes, preview }: { bytes: Buffer; preview: Buffer },
  options?: Parameters<Account['announce']>[2],
) {
  const reply = await owner.announce(eventId, bytes, options);
  if (!reply.previewUploadUrl) return { ...reply, status: null };
  const { status } = await fetch(server.url + reply.previewUploadUrl, { method: 'PUT', body: preview as BodyInit });
  return { ...reply, status };
}
