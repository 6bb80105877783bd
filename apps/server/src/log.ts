import type { FastifyRequest } from 'fastify';
import { pino, type Logger } from 'pino';
import type { Config } from './config';

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino(
    {
      level,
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
