import type { Feature } from '../../feature';
import { keysOfEvent } from './repository';
import { issueKey, keyView, revokeKey } from './service';

export const keys: Feature = {
  routes(route, context) {
    const { db } = context;
    route('POST /events/:id/keys', ({ event, body }) => issueKey(context, event.id, body.name));
    route('GET /events/:id/keys', async ({ event }) => ({
      keys: (await keysOfEvent(db, event.id)).map(keyView),
      ftpServer: null,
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
