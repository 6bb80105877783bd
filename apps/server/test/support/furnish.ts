import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { until } from './account';
import { sample, tinyJpeg, unique } from './samples';
import type { TestServer } from './server';

/** Tables that belong to the server and to no account. */
const SERVER_TABLES = ['invitations', 'kysely_migration', 'kysely_migration_lock', 'rate_limits', 'secrets'];

export async function accountTables({ context }: TestServer) {
  const { rows } = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(context.db);
  return rows
    .map(({ name }) => name)
    .filter((name) => !SERVER_TABLES.includes(name))
    .sort();
}

/** Every row of every account, as "table: row". */
export async function allRows(server: TestServer) {
  const selects = (await accountTables(server)).map(
    (table) => sql`select ${table} || ': ' || t::text as row from ${sql.table(table)} t`,
  );
  const { rows } = await sql<{ row: string }>`${sql.join(selects, sql` union all `)}`.execute(server.context.db);
  return rows.map(({ row }) => row).sort();
}

function formOf(fields: Record<string, string | Uint8Array>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.append(name, typeof value === 'string' ? value : new Blob([value as BlobPart]));
  return form;
}

/** An account that has used every feature. All of its texts hold `mark`. */
export async function furnish(server: TestServer, mark: string) {
  const account = await server.signUp(`${mark}-${randomUUID()}@example.com`);
  const { api } = account;
  await server.admin('plan', account.email, 'premium');
  const event = await account.createEvent({ name: mark });
  const params = { id: event.id };
  const photoId = await account.upload(event.id, unique(sample(1)), { name: `${mark}.jpg` });
  await account.announce(event.id, await tinyJpeg(), { name: `${mark}-unsent.jpg` });
  await account.analysed(event.id);
  await api('PATCH /photos/:id', { params: { id: photoId }, body: { cullState: 'kept' } });
  await api('PATCH /events/:id', { params, body: { galleryState: 'published' } });

  const subjectId = (await api('GET /events/:id/clusters', { params })).clusters[0]!.id;
  const subject = await api('PATCH /events/:id/clusters/:clusterId', {
    params: { ...params, clusterId: subjectId },
    body: { label: mark },
  });
  await api('PUT /events/:id/clusters/:clusterId/link', { params: { ...params, clusterId: subjectId } });
  await api('PATCH /events/:id/book/picks', { params, body: { subjectIds: [subjectId], count: 1 } });
  const book = await api('POST /events/:id/books', { params, body: { name: mark, subjectIds: [subjectId] } });
  const key = await api('POST /events/:id/keys', { params, body: { name: mark } });
  const link = await api('POST /events/:id/client-links', { params, body: { name: mark } });
  const plan = await api('POST /events/:id/exports', {
    params,
    body: { scope: { of: 'photos', photoIds: [photoId], title: mark } },
  });

  const preset = await api('POST /presets', { body: { name: mark, params: { contrast: 10 } } });
  const { edit } = await api('POST /edits', { body: { photoId, params: { exposure: 0.5 } } });
  const { jobId } = await api('POST /events/:id/batch', { params, body: { presetId: preset.id, scope: 'kept' } });
  await until(async () => (await api('GET /jobs/:id', { params: { id: jobId } })).state === 'done');

  const tetherId = randomUUID();
  await api('PUT /events/:id/tether', {
    params,
    body: { id: tetherId, brand: 'canon', link: 'wifi', state: 'connected', shotsReceived: 1, model: mark },
  });
  await api('PATCH /events/:id/branding', { params, body: { bannerText: mark } });
  await api('POST /events/:id/branding/:image', {
    params: { ...params, image: 'watermark' },
    body: formOf({ image: await tinyJpeg() }),
  });
  await api('POST /feedback', { body: formOf({ text: `Feedback from ${mark}`, screenshot: await tinyJpeg() }) });

  const slug = event.shareSlug;
  const { token: guestToken } = await server.api('POST /g/:slug/unlock', { params: { slug }, body: {} });
  const listed = await fetch(`${server.url}/g/${slug}/photos`, { headers: { authorization: `Bearer ${guestToken}` } });
  const guestImageUrl: string = (await listed.json()).photos[0].thumbUrl;
  // Stores the guests' watermarked copy.
  await (await fetch(server.url + guestImageUrl)).arrayBuffer();
  await server.idle();

  const ids = {
    eventId: event.id,
    photoId,
    subjectId,
    faceId: subject.faces[0]!.id,
    presetId: preset.id,
    editId: edit.id,
    jobId,
    exportId: plan.id,
    tetherId,
    bookId: book.id,
    keyId: key.id,
    linkId: link.id,
  };
  const ownerImageUrl = (await api('GET /photos/:id', { params: { id: photoId } })).thumbUrl!;
  return {
    account,
    ids,
    slug,
    guestToken,
    shooterKey: key.key,
    links: [guestImageUrl, ownerImageUrl, plan.url, subject.coverUrl!],
  };
}

export type Furnished = Awaited<ReturnType<typeof furnish>>;
