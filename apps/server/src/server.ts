import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { reachableUrl } from './address';
import { openAdminPort } from './admin/admin-port';
import type { Config } from './config';
import { openContext, type Context } from './context';
import { errorCode, SetupError } from './errors';
import type { Feature } from './feature';
import { features } from './features';
import { warmUp } from './features/pipeline/warm-up';
import { buildApp } from './http/app';

export interface Running {
  context: Context;
  close(): Promise<void>;
}

export interface RunningServer extends Running {
  url: string;
}

type Closers = (() => Promise<unknown>)[];

/** Closes in the reverse order of opening, also when starting fails halfway. */
export async function openWith<T extends object>(
  config: Config,
  start: (context: Context, closers: Closers) => Promise<T>,
): Promise<Running & T> {
  const closers: Closers = [];
  const close = async (): Promise<void> => {
    while (closers.length > 0) await closers.pop()!();
  };
  try {
    const context = await openContext(config, closers);
    return { context, close, ...(await start(context, closers)) };
  } catch (error) {
    await close();
    throw error;
  }
}

async function runJobs(context: Context): Promise<void> {
  await warmUp(context);
  const handlers = features.flatMap((feature) => feature.jobs?.(context) ?? []);
  await context.jobs.work(handlers, context.config.VISION_THREADS);
}

async function listen(app: FastifyInstance, { HOST, PORT }: Config): Promise<string> {
  await app.ready();
  await app.listen({ host: HOST, port: PORT }).catch((error: unknown) => {
    const code = errorCode(error);
    if (code === 'EADDRINUSE') throw new SetupError(`Port ${PORT} is in use. Set PORT to another.`);
    throw new SetupError(`Cannot listen on ${HOST} port ${PORT} (${code}). Check HOST and PORT.`);
  });
  return reachableUrl(HOST, (app.server.address() as AddressInfo).port);
}

export function startServer(config: Config, more: Feature[] = []): Promise<RunningServer> {
  return openWith(config, async (context, closers) => {
    const [app] = await Promise.all([buildApp(context, [...features, ...more]), config.RUN_JOBS && runJobs(context)]);
    closers.push(() => app.close());
    const url = await listen(app, config);
    context.site.url = config.PUBLIC_URL ?? url;
    if (!config.DATABASE_URL) closers.push(await openAdminPort(context));
    return { url };
  });
}

export function startWorker(config: Config): Promise<Running> {
  return openWith(config, async (context) => {
    await runJobs(context);
    return {};
  });
}
