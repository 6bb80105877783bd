import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const S3_CREDENTIALS = { accessKeyId: 'test', secretAccessKey: 'test-secret' };

/**
 * Settings for a database and a bucket of a test's own, when `npm run test:scale` has started PostgreSQL and an
 * S3-compatible store. Empty otherwise.
 */
export async function scaleBackends(): Promise<Record<string, string>> {
  const { TEST_DATABASE_URL, TEST_S3_ENDPOINT } = process.env;
  if (!TEST_DATABASE_URL || !TEST_S3_ENDPOINT) return {};
  const name = `t${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());

  const { S3 } = await import('@aws-sdk/client-s3');
  await new S3({
    endpoint: TEST_S3_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: S3_CREDENTIALS,
  }).createBucket({
    Bucket: name,
  });
  return {
    DATABASE_URL: new URL(`/${name}`, TEST_DATABASE_URL).href,
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: name,
    S3_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey,
  };
}
