import { createHash } from 'node:crypto';
import { DeleteObjectsCommand, type ObjectIdentifier, type S3 } from '@aws-sdk/client-s3';
import { SetupError } from '../errors';
import { storeVerdict, type MediaStore } from './media-store';

const PROBE_KEY = 'versioning-probe';

/** The SDK sends a CRC in its place, which several stores refuse. */
function withContentMd5(command: DeleteObjectsCommand): DeleteObjectsCommand {
  command.middlewareStack.add(
    (next) => (args) => {
      const { headers, body } = args.request as { headers: Record<string, string>; body: string };
      for (const name of Object.keys(headers)) if (/^x-amz-(sdk-)?checksum-/i.test(name)) delete headers[name];
      headers['content-md5'] = createHash('md5').update(body).digest('base64');
      return next(args);
    },
    { step: 'build', priority: 'low' },
  );
  return command;
}

/** Some stores have no versions, and some keys may not list them. That is safe only where none are kept. */
async function canListVersions(s3: S3, Bucket: string): Promise<boolean> {
  try {
    return Boolean(await s3.listObjectVersions({ Bucket, MaxKeys: 1 }));
  } catch (error) {
    const isUnknownCall = (error as Error).name === 'NotImplemented';
    if (isUnknownCall) return false;
    if (storeVerdict(error as Error) !== 'refused') throw error;
  }
  const { VersionId = 'null' } = await s3.putObject({ Bucket, Key: PROBE_KEY, Body: '' });
  await s3.deleteObject({ Bucket, Key: PROBE_KEY });
  if (VersionId === 'null') return false;
  throw new SetupError(
    'The bucket keeps versions, so deleted photos would stay. Allow its key s3:ListBucketVersions and s3:DeleteObjectVersion.',
  );
}

/** On a bucket that keeps versions, a plain delete only hides the file, so each version is deleted by its id. */
export async function openDeletion(s3: S3, Bucket: string): Promise<Pick<MediaStore, 'remove' | 'removeFolder'>> {
  const hasVersions = await canListVersions(s3, Bucket);

  async function firstPage(Prefix: string): Promise<{ found: ObjectIdentifier[]; isTruncated?: boolean }> {
    if (!hasVersions) {
      const { Contents = [], IsTruncated } = await s3.listObjectsV2({ Bucket, Prefix });
      return { found: Contents.map(({ Key }) => ({ Key })), isTruncated: IsTruncated };
    }
    const { Versions = [], DeleteMarkers = [], IsTruncated } = await s3.listObjectVersions({ Bucket, Prefix });
    const found = [...Versions, ...DeleteMarkers].map(({ Key, VersionId }) => ({ Key, VersionId }));
    return { found, isTruncated: IsTruncated };
  }

  async function removeAll(prefix: string, isMeant: (key?: string) => boolean): Promise<void> {
    const { found, isTruncated } = await firstPage(prefix);
    const Objects = found.filter(({ Key }) => isMeant(Key));
    if (Objects.length === 0) return;
    const { Errors } = await s3.send(withContentMd5(new DeleteObjectsCommand({ Bucket, Delete: { Objects } })));
    if (Errors?.length) throw new Error(`The store refused to delete ${Errors.length} files (${Errors[0]?.Code}).`);
    if (isTruncated) await removeAll(prefix, isMeant);
  }

  return {
    remove: (key) => removeAll(key, (found) => found === key),
    removeFolder: (folder) => removeAll(folder, () => true),
  };
}
