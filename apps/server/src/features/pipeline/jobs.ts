import type { Context } from '../../context';
import { handle, type JobHandler } from '../../jobs/definition';
import { analysePhoto, editPhoto } from './analyse';
import { discardFile } from './announce';
import { describeFile } from './describe';
import * as queues from './queueing';
import { forgetAbandonedUploads } from './receive';
import { redoNext } from './redo';

export const pipelineJobs = (context: Context): JobHandler[] => [
  ...[queues.describeJob, queues.describeLargeJob, queues.describeLateJob].map((job) =>
    handle(job, ({ fileId }, run) => describeFile(context, fileId, run)),
  ),
  ...[queues.analyseJob, queues.analyseLargeJob].map((job) =>
    handle(job, (order, run) => analysePhoto(context, order, run)),
  ),
  handle(queues.arrivalEditJob, ({ photoId }, run) => editPhoto(context, photoId, run)),
  handle(queues.redoJob, (_, run) => redoNext(context, run)),
  handle(queues.discardJob, (file) => discardFile(context, file)),
  handle(queues.abandonedUploadsJob, () => forgetAbandonedUploads(context)),
];
