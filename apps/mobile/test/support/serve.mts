import { sample, samplePath, startTestServer } from '../../../server/test/support';

const server = await startTestServer({ BILLING: 'local', RATE_LIMIT_SCALE: '100' });
process.once('disconnect', () => server.close().finally(() => process.exit()));

const account = await server.signUp();
const { id: eventId, shareSlug: slug } = await account.createEvent({ name: 'Smith Wedding' });
const params = { id: eventId };
const photoId = await account.upload(eventId, sample(1));
await account.analysed(eventId);
await account.api('PATCH /photos/:id', { params: { id: photoId }, body: { cullState: 'kept' } });
await account.api('PATCH /events/:id', { params, body: { galleryState: 'published' } });
await server.idle();
const { clusters } = await account.api('GET /events/:id/clusters', { params });

const { email, password } = account;
process.send!({
  url: server.url,
  email,
  password,
  eventId,
  photoId,
  slug,
  subjectId: clusters[0]!.id,
  photoPath: samplePath(2),
});
