import { randomUUID } from 'node:crypto';
import type { JobProgress, Scores, Sensitivity } from '@gallery/contract';
import type { Db } from '../../src/db/tables';
import { storeAssessment } from '../../src/features/culling/service';
import { inEvent } from '../../src/features/events/repository';
import { insertPhoto } from '../../src/features/photos/repository';
import { until, type Account } from './account';

/** Starts a run and resolves when it has ended. */
export async function runCulling(account: Account, id: string, sensitivity: Sensitivity, scope?: 'unculled') {
  const { jobId } = await account.api('POST /events/:id/cull', { params: { id }, body: { sensitivity, scope } });
  const ended = async () => {
    const job = await account.api('GET /jobs/:id', { params: { id: jobId } });
    return job.state === 'done' && job;
  };
  return (await until(ended, undefined, 20)) as JobProgress;
}

export interface AssessedShot {
  name: string;
  time: number;
  scores: Scores;
  signature: Uint8Array;
}

/** Photos without files, stored as the analysis job would store them. Returns their ids. */
export function storeShots(db: Db, eventId: string, shots: AssessedShot[]) {
  return inEvent(db, eventId, async (tx, event) => {
    const ids: string[] = [];
    for (const { name, time, scores, signature } of shots) {
      const [id, cameraTime] = [randomUUID(), new Date(time)];
      await insertPhoto(tx, {
        id,
        eventId,
        cameraFileName: name,
        storageKey: String(time),
        cameraTime,
        capturedAt: cameraTime,
        uploadState: 'uploaded',
        analysis: 'done',
      });
      await storeAssessment(tx, event, id, {
        version: 1,
        scores,
        signature,
        evidence: { faces: [], exposure: 'dark' },
      });
      ids.push(id);
    }
    return ids;
  });
}
