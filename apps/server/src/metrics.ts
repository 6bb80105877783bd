import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { definedJobs } from './jobs/definition';
import type { JobQueue } from './jobs/queue';

export interface Metrics {
  analysisSeconds: Histogram;
  uploadToVerdictSeconds: Histogram;
  /** In Prometheus's text format. */
  render(): Promise<string>;
}

const BUCKETS = [0.1, 0.25, 0.5, 1, 2, 5, 10, 30, 120, 600];

export function createMetrics(jobs: JobQueue): Metrics {
  const register = new Registry();
  const registers = [register];
  const histogram = (name: string, help: string): Histogram =>
    new Histogram({ name, help, buckets: BUCKETS, registers });
  const depth = new Gauge({ name: 'gallery_queue_depth', help: 'Jobs due or running', labelNames: ['job'], registers });
  let collecting = false;
  return {
    analysisSeconds: histogram('gallery_analysis_seconds', 'Time to analyse one photo'),
    uploadToVerdictSeconds: histogram('gallery_upload_to_verdict_seconds', 'From a stored upload to its verdict'),
    async render() {
      // The process monitors never stop, so only a server that is really scraped starts them.
      if (!collecting) collectDefaultMetrics({ register });
      collecting = true;
      const backlog = await jobs.backlog();
      for (const { name } of definedJobs()) depth.set({ job: name }, backlog[name] ?? 0);
      return register.metrics();
    },
  };
}
