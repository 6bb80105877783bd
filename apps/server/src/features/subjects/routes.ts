import type { SubjectDetails } from '@gallery/contract';
import { asBuffer } from '@gallery/vision';
import type { Context } from '../../context';
import { notFound } from '../../errors';
import type { Feature } from '../../feature';
import type { AddRoute } from '../../http/router';
import { handle } from '../../jobs/definition';
import { answerFaces } from './answers';
import {
  addToSubject,
  changeSubject,
  correct,
  eraseSubject,
  removePhotos,
  splitOff,
  startFromFace,
  subjectIn,
  unmergedSubjectIn,
} from './corrections';
import type { Draft } from './draft';
import { mergeInto, tellApart, undoMerge } from './merges';
import { catchUpJob, expiryJob, refinementJob, reindexJob } from './queueing';
import { refineEvent } from './refinement';
import { catchUp, reindexEvent, reindexTask } from './reindex';
import { findFaceToCrop, showFaces } from './repository/faces';
import { countOutdated, countUnscanned } from './repository/scans';
import { findCurrentSubject, summariseSubjects } from './repository/subjects';
import { expireFaceData } from './retention';
import { suggestFaces, suggestMerges } from './suggestions';
import type { SubjectRow } from './tables';
import { CROP_LINK_SECONDS, cropUrl, faceView, showSubject, subjectView } from './view';

const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };

function readingRoutes(route: AddRoute, context: Context): void {
  const { db, signer, embedder, store, vision } = context;

  async function currentId(eventId: string, subjectId: string): Promise<string> {
    const subject = await findCurrentSubject(db, eventId, subjectId);
    if (!subject) throw notFound('The subject');
    return subject.id;
  }

  route('GET /events/:id/clusters', async ({ event }) => {
    const [unscanned] = await countUnscanned(db, embedder.version, event.id);
    const summaries = await summariseSubjects(db, event.id);
    const photosToIndex = (unscanned?.count ?? 0) + (await countOutdated(db, event.id, embedder.version));
    return { clusters: summaries.map((summary) => subjectView(signer, summary)), photosToIndex };
  });

  route('GET /events/:id/clusters/:clusterId', ({ event, params }) => showSubject(context, event.id, params.clusterId));

  route('GET /events/:id/clusters/:clusterId/candidates', async ({ event, params }) => {
    const faces = await suggestFaces(context, event.id, await currentId(event.id, params.clusterId));
    return {
      faces: faces.map((face) => ({
        ...faceView(signer, face),
        bodyUrl: cropUrl(signer, face.id, { framing: 'body' }),
      })),
    };
  });

  route('GET /events/:id/merge-suggestions', async ({ event, query: { clusterId } }) => ({
    suggestions: await suggestMerges(context, event.id, clusterId && (await currentId(event.id, clusterId))),
  }));

  route('GET /photos/:id/faces', async ({ photo }) => ({
    faces: (await showFaces(db, 'photoId', [photo.id])).map((face) => faceView(signer, face)),
  }));

  // Cut afresh each time, so that erasing a person leaves no picture of their face behind.
  route('GET /faces/:faceId/crop', async ({ params, query: { framing }, reply }) => {
    const face = await findFaceToCrop(db, params.faceId);
    if (!face?.previewKey) throw notFound('The face');
    const input = { source: await store.read(face.previewKey), box: face.box ?? WHOLE_PHOTO, framing };
    const jpeg = asBuffer(await vision.run('cropFace', input, 'thumbnail'));
    return reply.type('image/jpeg').header('cache-control', `private, max-age=${CROP_LINK_SECONDS}`).send(jpeg);
  });
}

function correctionRoutes(route: AddRoute, context: Context): void {
  /** Replies with the subject whose id the correction returns, or else with the one that it corrected. */
  async function correctSubject(
    { id: eventId, clusterId }: { id: string; clusterId: string },
    work: (draft: Draft, subject: SubjectRow) => Promise<string | void>,
    find = subjectIn,
  ): Promise<SubjectDetails> {
    const newId = await correct(context, eventId, async (draft) => work(draft, await find(draft, clusterId)));
    return showSubject(context, eventId, newId ?? clusterId);
  }

  route('POST /events/:id/clusters', async ({ event, body }) =>
    showSubject(
      context,
      event.id,
      await correct(context, event.id, (draft) => startFromFace(draft, body.faceId, body.links)),
    ),
  );
  route('PATCH /events/:id/clusters/:clusterId', ({ params, body }) => {
    // Whoever asked to be hidden is in the merged subject too.
    const find = body.hidden && body.label === undefined ? subjectIn : unmergedSubjectIn;
    return correctSubject(params, (draft, subject) => changeSubject(draft, subject, body), find);
  });
  route('POST /events/:id/clusters/:clusterId/merge', ({ params, body }) =>
    correctSubject(params, (draft, subject) => mergeInto(draft, subject, body.clusterIds)),
  );
  route('POST /events/:id/clusters/:clusterId/unmerge', ({ params, body }) =>
    correctSubject(params, (draft, subject) => undoMerge(draft, subject, body.clusterIds)),
  );
  route('POST /events/:id/clusters/:clusterId/split', ({ params, body }) =>
    correctSubject(params, (draft, subject) => splitOff(draft, subject, body.photoIds)),
  );
  route('POST /events/:id/clusters/:clusterId/remove', ({ params, body }) =>
    correctSubject(params, (draft, subject) => removePhotos(draft, subject, body.photoIds, body.links)),
  );
  route('POST /events/:id/clusters/:clusterId/add', ({ params, body }) =>
    correctSubject(params, (draft, subject) => addToSubject(draft, subject, body)),
  );
  route('POST /events/:id/clusters/:clusterId/answers', ({ params, body }) =>
    correctSubject(params, (draft, subject) => answerFaces(draft, subject, body), unmergedSubjectIn),
  );

  route('DELETE /events/:id/clusters/:clusterId', async ({ event, params }) => {
    await correct(context, event.id, async (draft) =>
      eraseSubject(context, draft, await unmergedSubjectIn(draft, params.clusterId)),
    );
    return { ok: true };
  });

  route('POST /events/:id/merge-suggestions/dismiss', async ({ event, body: { clusterIds } }) => {
    await correct(context, event.id, async (draft) =>
      tellApart(draft, await subjectIn(draft, clusterIds[0]), await subjectIn(draft, clusterIds[1])),
    );
    return { ok: true };
  });
}

export const subjects: Feature = {
  routes(route, context) {
    readingRoutes(route, context);
    correctionRoutes(route, context);
    context.jobs.send(context.db, catchUpJob, {}).catch((err: unknown) => context.log.warn({ err }, 'not queued'));
  },
  jobs: (context) => [
    handle(reindexJob, ({ eventId }, run) => reindexEvent(context, eventId, run)),
    handle(refinementJob, ({ eventId }, run) => refineEvent(context, eventId, run)),
    handle(catchUpJob, () => catchUp(context)),
    handle(expiryJob, () => expireFaceData(context)),
  ],
  admin: [reindexTask],
};
