import { notFound } from '../../errors';
import type { Feature } from '../../feature';
import { findOwnedEvent } from '../events/repository';
import { findProgress } from './repository';

export const progress: Feature = {
  routes(route, { db }) {
    route('GET /jobs/:id', async ({ user, params }) => {
      const job = await findProgress(db, params.id);
      if (!job || !(await findOwnedEvent(db, user.id, job.eventId))) throw notFound('The job');
      return job;
    });
  },
};
