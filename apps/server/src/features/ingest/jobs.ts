import type { Feature } from '../../feature';
import { handle } from '../../jobs/definition';
import { analysePhoto } from './analyse';
import { describeUpload } from './describe';
import { analyseJob, describeJob } from './queueing';

export const ingest: Feature = {
  jobs: (context) => [
    handle(describeJob, ({ fileId }, run) => describeUpload(context, fileId, run)),
    handle(analyseJob, async ({ photoId, uploadedAt }, run) => {
      await analysePhoto(context, photoId, run);
      if (uploadedAt) context.metrics.uploadToVerdictSeconds.observe((Date.now() - uploadedAt) / 1000);
    }),
  ],
};
