import type { FtpServer } from '@gallery/contract';
import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { keysOfEvent } from './repository';
import { issueKey, keyView, revokeKey } from './service';

function ftpServer({ config, site }: Pick<Context, 'config' | 'site'>): FtpServer | null {
  if (!config.FTP_PORT) return null;
  const host = config.FTP_PUBLIC_ADDRESS ?? new URL(site.url).hostname;
  return { host, port: config.FTP_PORT, secure: Boolean(config.FTP_TLS_CERT) };
}

export const keys: Feature = {
  routes(route, context) {
    const { db } = context;
    route('POST /events/:id/keys', ({ event, body }) => issueKey(context, event.id, body.name));
    route('GET /events/:id/keys', async ({ event }) => ({
      keys: (await keysOfEvent(db, event.id)).map(keyView),
      ftpServer: ftpServer(context),
    }));
    route('DELETE /events/:id/keys/:keyId', async ({ event, params }) => {
      await revokeKey(db, event.id, params.keyId);
      return { ok: true };
    });
    route('GET /key', async ({ key, event: { id, name, timeZone } }) => ({
      id: key.id,
      name: key.name,
      event: { id, name, timeZone },
    }));
  },
};
