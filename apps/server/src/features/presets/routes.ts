import type { Feature } from '../../feature';
import { createPreset, deletePreset, listPresets, renamePreset } from './service';

export const presets: Feature = {
  routes(route, { db }) {
    route('GET /presets', async ({ user }) => ({ presets: await listPresets(db, user.id) }));
    route('POST /presets', ({ user, body }) => createPreset(db, user, body.name, body.params));
    route('PATCH /presets/:id', ({ user, params, body }) => renamePreset(db, user.id, params.id, body.name));
    route('DELETE /presets/:id', async ({ user, params }) => {
      await deletePreset(db, user.id, params.id);
      return { ok: true };
    });
  },
};
