import { sql } from 'kysely';
import { inEvent } from '../src/features/events/repository';
import { grantAccess, resolveAccess } from '../src/features/subjects/access';
import { storeFaces } from '../src/features/subjects/indexing';
import { matchEmbedding } from '../src/features/subjects/selfie';
import { settleNow } from '../src/features/subjects/settling';
import { addPhotoOf, type DerivedFace, faceRecords } from './derived-faces';
import type { Account, TestServer } from './support';

/** A new event, with a short way to do each thing to its subjects. */
export async function subjectEvent(server: TestServer, account: Account, near: (who: Float32Array) => Float32Array) {
  const { id } = await account.createEvent();
  const { api } = account;
  const at = (clusterId: string) => ({ id, clusterId });
  const list = async () => (await api('GET /events/:id/clusters', { params: { id } })).clusters;
  const add = (...faces: DerivedFace[]) => addPhotoOf(server.context, id, faces);
  const facesOf = async (photoId: string) => (await api('GET /photos/:id/faces', { params: { id: photoId } })).faces;
  return {
    id,
    list,
    add,
    facesOf,
    /** Adds that many photos of one person alone. */
    async shoot(who: Float32Array, count: number) {
      const photoIds: string[] = [];
      while (photoIds.length < count) photoIds.push(await add(near(who)));
      return { photoIds, id: (await facesOf(photoIds[0]))[0].subject!.id };
    },
    settle: () => settleNow(server.context, id),
    galleries: async () => (await list()).map(({ photoIds }) => photoIds),
    reindex: (photoId: string, ...faces: DerivedFace[]) =>
      inEvent(server.context.db, id, (tx, event) =>
        storeFaces(server.context, tx, event, photoId, faceRecords(server.context, faces)),
      ),
    find: async (selfie: Float32Array) => (await matchEmbedding(server.context, id, selfie))?.subjectId ?? null,
    async link(subjectId: string) {
      const grant = (await grantAccess(server.context.db, id, subjectId))!;
      return () => resolveAccess(server.context.db, id, grant);
    },
    get: (subject: string) => api('GET /events/:id/clusters/:clusterId', { params: at(subject) }),
    patch: (subject: string, body: object) =>
      api('PATCH /events/:id/clusters/:clusterId', { params: at(subject), body }),
    erase: (subject: string) => api('DELETE /events/:id/clusters/:clusterId', { params: at(subject) }),
    merge: (subject: string, ...clusterIds: string[]) =>
      api('POST /events/:id/clusters/:clusterId/merge', { params: at(subject), body: { clusterIds } }),
    unmerge: (subject: string, ...clusterIds: string[]) =>
      api('POST /events/:id/clusters/:clusterId/unmerge', { params: at(subject), body: { clusterIds } }),
    split: (subject: string, ...photoIds: string[]) =>
      api('POST /events/:id/clusters/:clusterId/split', { params: at(subject), body: { photoIds } }),
    removeAnswering: (links: 'keep' | 'end', subject: string, ...photoIds: string[]) =>
      api('POST /events/:id/clusters/:clusterId/remove', { params: at(subject), body: { photoIds, links } }),
    /** A link that the photographer has made, and what it now leads to. */
    async handOut(subject: string) {
      const { url } = await api('PUT /events/:id/clusters/:clusterId/link', { params: at(subject) });
      const links = server.context.db.selectFrom('subjectLinks').select(['subjectId', 'accessEpoch']);
      const grant = await links.where('slug', '=', url!.split('/').at(-1)!).executeTakeFirstOrThrow();
      return () => resolveAccess(server.context.db, id, grant);
    },
    answer: (subject: string, body: { yes?: string[]; no?: string[] }) =>
      api('POST /events/:id/clusters/:clusterId/answers', { params: at(subject), body }),
    reframe: (photoId: string, ...faces: DerivedFace[]) =>
      inEvent(server.context.db, id, (tx, event) =>
        storeFaces(server.context, tx, event, photoId, faceRecords(server.context, faces), { reframed: true }),
      ),
    remove: (subject: string, ...photoIds: string[]) =>
      api('POST /events/:id/clusters/:clusterId/remove', { params: at(subject), body: { photoIds } }),
    put: (subject: string, photoId: string, faceId?: string) =>
      api('POST /events/:id/clusters/:clusterId/add', { params: at(subject), body: { photoId, faceId } }),
    suggestions: async (clusterId?: string) =>
      (await api('GET /events/:id/merge-suggestions', { params: { id }, query: { clusterId } })).suggestions,
    candidates: async (subject: string) =>
      (await api('GET /events/:id/clusters/:clusterId/candidates', { params: at(subject) })).faces,
    async storedVectors() {
      const { rows } = await sql<{ count: number }>`select
        (select count(embedding) from faces where event_id = ${id}) +
        (select count(looks) from subjects where event_id = ${id}) as count`.execute(server.context.db);
      return rows[0].count;
    },
  };
}
