import { createReadStream } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { resolveUrl } from '@gallery/contract/client';
import type { Send } from '../types';

/** Not `fetch`, which loses a refusal that arrives while the body is still being sent. */
export function sendFromFolder(folder: string, serverUrl: string): Send {
  return ({ url, method, headers, fileId, start, end, bytes, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      const target = new URL(resolveUrl(serverUrl, url));
      const request = (target.protocol === 'https:' ? https : http).request(target, {
        method,
        headers: { ...headers, 'content-length': end - start },
        signal,
      });
      const body: Readable = bytes
        ? Readable.from([bytes])
        : createReadStream(join(folder, fileId), { start, end: end - 1, highWaterMark: 256 * 1024 });
      let sent = 0;
      body.on('data', (chunk: Uint8Array | string) => onProgress((sent += chunk.length)));
      body.on('error', (error) => request.destroy(error));
      request.on('error', reject);
      request.on('close', () => body.destroy());
      request.on('response', (response) => {
        text(response)
          .then((reply) => resolve({ status: response.statusCode!, body: reply }), reject)
          .finally(() => request.writableEnded || request.destroy());
      });
      body.pipe(request);
    });
}
