import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { NoSuchKey, NotFound, paginateListObjectsV2, S3, S3Client } from '@aws-sdk/client-s3';
import pRetry from 'p-retry';
import { pino } from 'pino';
import type { Config } from '../config';
import { errorCode, SetupError } from '../errors';
import { MissingFileError, storeVerdict, type MediaStore } from './media-store';
import { openDeletion } from './s3-deletion';
import type { Scratch } from './scratch';

/** A phone waits half a minute for its answer, and then sends the photo again itself. */
const RETRY_FOR_MS = 20_000;

export async function openS3Store(config: Config, Bucket: string, scratch: Scratch): Promise<MediaStore> {
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  if (!accessKeyId || !secretAccessKey) {
    throw new SetupError('Bad setting S3_BUCKET: it needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  // The notice is about later releases of the SDK, which an operator does not choose.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const s3 = new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: Boolean(config.S3_ENDPOINT),
    // Many compatible stores do not read the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Its errors reach our log. Its warnings would go to the console, between the lines of JSON.
    logger: pino({ enabled: false }),
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: { maxSockets: 512 },
      httpsAgent: { maxSockets: 512 },
    },
  });
  await s3.headBucket({ Bucket }).catch((error: Error) => {
    throw new SetupError(`The bucket in S3_BUCKET cannot be opened (${errorCode(error) ?? error.name}).`);
  });

  const pages = (Prefix: string) => paginateListObjectsV2({ client: s3 as S3Client }, { Bucket, Prefix });

  const open: MediaStore['open'] = async (Key) => {
    const { Body, ContentLength = 0 } = await s3.getObject({ Bucket, Key }).catch((error: unknown) => {
      throw error instanceof NoSuchKey ? new MissingFileError() : error;
    });
    return { stream: Body as Readable, size: ContentLength };
  };

  return {
    open,
    put: async (Key, Body) => void (await s3.putObject({ Bucket, Key, Body })),
    async putFile(Key, path) {
      const { size } = await stat(path);
      const send = (): Promise<unknown> => {
        const Body = createReadStream(path);
        return s3.putObject({ Bucket, Key, Body, ContentLength: size }).finally(() => Body.destroy());
      };
      // The SDK repeats every other call itself, but it cannot rewind a stream.
      await pRetry(send, {
        retries: 3,
        maxRetryTime: RETRY_FOR_MS,
        minTimeout: 100,
        randomize: true,
        shouldRetry: ({ error }) => storeVerdict(error) !== 'refused',
      });
    },
    read: async (key) => buffer((await open(key)).stream),
    withLocalFile: (key, use) =>
      scratch.withPath(async (path) => {
        const { stream, size } = await open(key);
        await scratch
          .withSpareRoom(size, () => pipeline(stream, createWriteStream(path)))
          .finally(() => stream.destroy());
        return use(path);
      }),
    async exists(Key) {
      try {
        return Boolean(await s3.headObject({ Bucket, Key }));
      } catch (error) {
        if (error instanceof NotFound) return false;
        throw error;
      }
    },
    ...(await openDeletion(s3, Bucket)),
    async *list(folder) {
      for await (const { Contents = [] } of pages(folder)) {
        for (const { Key, Size = 0 } of Contents) if (Key) yield { key: Key, size: Size };
      }
    },
  };
}
