import type { Feature } from '../../feature';
import { ownedJob, progressOf } from './service';

export const progress: Feature = {
  routes(route, { db }) {
    route('GET /jobs/:id', async ({ user, params }) => progressOf(db, await ownedJob(db, user.id, params.id)));
  },
};
