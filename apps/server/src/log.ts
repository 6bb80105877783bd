import type { FastifyRequest } from 'fastify';
import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { errorCode } from './errors';

const CLIENT_LEFT = ['ERR_STREAM_PREMATURE_CLOSE'];

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino(
    {
      level,
      hooks: {
        // A client that leaves halfway through a reply is no fault of the server's.
        logMethod(args, write) {
          const { err } = (args[0] ?? {}) as { err?: unknown };
          if (!CLIENT_LEFT.includes(errorCode(err) ?? '')) write.apply(this, args);
        },
      },
      serializers: {
        // The route's pattern, never the URL: slugs, signatures and tokens travel in URLs.
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
        // Database errors carry their query's values in further fields.
        err: (error: NodeJS.ErrnoException) => ({ message: error.message, code: error.code, stack: error.stack }),
      },
    },
    process.stderr,
  );
}
