import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { handleError } from './error-handler';
import { acceptJson, MAX_JSON_BYTES } from './json-body';
import { createRouter } from './router';
import { serveWebApps } from './web-apps';

const MAX_FORM_FILE_BYTES = 25 * 1024 * 1024;
/** Clients have nothing to say on the stream. */
const MAX_SOCKET_MESSAGE_BYTES = 1024;
/** A connection that moves no bytes for this long is dropped. A slow upload may take as long as it needs. */
const IDLE_TIMEOUT_MS = 120_000;

const PAGE_POLICY = {
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'font-src': ["'self'", 'data:'],
  'img-src': ["'self'", 'data:', 'blob:'],
  'media-src': ["'self'", 'blob:'],
  'worker-src': ["'self'", 'blob:'],
  // Any socket, because the camera simulator listens on a port of its own.
  'connect-src': ["'self'", 'data:', 'blob:', 'ws:', 'wss:'],
  // A server on a local network has no TLS to upgrade to.
  'upgrade-insecure-requests': null,
};

export async function buildApp(context: Context, features: Feature[]): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: IDLE_TIMEOUT_MS,
    trustProxy: context.config.TRUST_PROXY ?? false,
    forceCloseConnections: true,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(handleError);
  acceptJson(app);

  // Built once. Fastify's plugin for it builds the policy again for each request.
  const secure = helmet({
    contentSecurityPolicy: { directives: PAGE_POLICY },
    strictTransportSecurity: context.config.PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
    // Social sign-in answers through a pop-up's opener.
    crossOriginOpenerPolicy: false,
  });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(compress, { globalDecompression: false, threshold: 4096, customTypes: /^text\/|json|javascript/ });
  await app.register(cookie);
  await app.register(multipart, { limits: { fileSize: MAX_FORM_FILE_BYTES, files: 1, fields: 10, fieldSize: 16_384 } });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tethered Photo Gallery', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  const { route, unserved } = createRouter(app, context);
  for (const feature of features) await feature.routes?.(route, context, app);
  if (unserved().length > 0) throw new Error(`These routes have no handler: ${unserved().join(', ')}`);
  await serveWebApps(app);
  return app;
}
