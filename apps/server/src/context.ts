import { createVisionPool, type Embedder, readEmbedder, type VisionPool } from '@gallery/vision';
import type { Logger } from 'pino';
import { reachableUrl } from './address';
import { openBus, type Bus } from './bus';
import type { Config } from './config';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import type { Db } from './db/tables';
import { SetupError } from './errors';
import { startUpkeep } from './db/upkeep';
import { openJobQueue, type JobQueue } from './jobs/queue';
import { createLogger } from './log';
import { createMetrics, type Metrics } from './metrics';
import { createRateLimits, type RateLimits } from './rate-limits';
import { openSigner, type Signer } from './signer';
import type { MediaStore } from './store/media-store';
import { openStore } from './store/open-store';
import { withoutOrphans } from './store/purge';
import { openScratch, type Scratch } from './store/scratch';

/** Functions take a `Pick` of what they use. */
export interface Context {
  config: Config;
  log: Logger;
  db: Db;
  /** The same database, through the guests' queue. */
  guestDb: Db;
  jobs: JobQueue;
  bus: Bus;
  store: MediaStore;
  scratch: Scratch;
  vision: VisionPool;
  /** The model that tells faces apart. */
  embedder: Embedder;
  signer: Signer;
  limits: RateLimits;
  metrics: Metrics;
  /** Where guests reach this server. Set again once it listens, since the port may be chosen then. */
  site: { url: string };
}

export function forGuests(context: Context): Context {
  return { ...context, db: context.guestDb };
}

/** Pushes onto `closers` how to close each part that it opens. */
export async function openContext(config: Config, closers: (() => Promise<unknown>)[]): Promise<Context> {
  const log = createLogger(config.LOG_LEVEL);
  const embedder = await readEmbedder(config.FACE_MODEL).catch((error: Error) => {
    throw new SetupError(error.message);
  });
  const { db, guestDb, engine } = await openDatabase(config, log);
  closers.push(() => engine.close());
  await migrate(db);

  const scratch = await openScratch(config.DATA_DIR);
  closers.push(() => scratch.close());
  const store = withoutOrphans(await openStore(config, scratch), db);
  const vision = createVisionPool({ threads: config.VISION_THREADS });
  closers.push(() => vision.close());
  const jobs = await openJobQueue(db, engine, log);
  closers.push(() => jobs.stop());
  if (engine.exclusive) closers.push(startUpkeep(db, log, config.DATABASE_URL ? null : config.DATA_DIR));

  return {
    config,
    log,
    db,
    guestDb,
    jobs,
    store,
    scratch,
    vision,
    embedder,
    bus: await openBus(engine),
    signer: await openSigner(db),
    limits: createRateLimits(db, config.RATE_LIMIT_SCALE),
    metrics: createMetrics(jobs),
    site: { url: config.PUBLIC_URL ?? reachableUrl(config.HOST, config.PORT) },
  };
}
