import { startPostgres, startSeaweed } from './services';

/** Puts every test server on real PostgreSQL and a real S3-compatible store, both on loopback. */
export default async function setUp() {
  const store = await startSeaweed();
  const postgres = await startPostgres().catch(async (error) => Promise.reject((await store.stop(), error)));
  Object.assign(process.env, { TEST_DATABASE_URL: postgres.url, TEST_S3_ENDPOINT: store.url });
  return () => Promise.all([postgres.stop(), store.stop()]);
}
