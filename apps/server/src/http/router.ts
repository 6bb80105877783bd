import { apiError, id, routes, type PathParams, type Route, type RouteName, type Routes } from '@gallery/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { guards, type Granted } from './guards';

type Parsed<R, Key extends string> = R extends Record<Key, infer S extends z.ZodType> ? z.output<S> : undefined;

export type RouteCall<N extends RouteName> = Granted[Routes[N]['access']] & {
  params: Record<PathParams<N>, string>;
  query: Parsed<Routes[N], 'query'>;
  body: Parsed<Routes[N], 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
};
type RouteResult<N extends RouteName> = Routes[N]['reply'] extends z.ZodType
  ? z.input<Routes[N]['reply']>
  : FastifyReply;

export type AddRoute = <N extends RouteName>(name: N, handler: (call: RouteCall<N>) => Promise<RouteResult<N>>) => void;

const isSchema = (value: unknown): value is z.ZodType => value instanceof z.ZodType;
const word = z.string().regex(/^[\w.-]{1,100}$/);

/** Parameters named `id` or `…Id` are UUIDs; the rest are plain words. */
function schemaOf(method: string, url: string, { summary, access, query, body, reply }: Route): RouteOptions['schema'] {
  const names = [...url.matchAll(/:(\w+)/g)].map((match) => match[1]!);
  return {
    summary,
    security: access === 'public' || access === 'signed' ? [] : [{ bearer: [] }],
    params: z.object(Object.fromEntries(names.map((name) => [name, /(^i|I)d$/.test(name) ? id : word]))),
    ...(query && { querystring: query }),
    // Every field of a change is optional, so a misspelt one would otherwise pass for no change.
    ...(isSchema(body) && { body: method === 'PATCH' && body instanceof z.ZodObject ? body.strict() : body }),
    ...(body === 'multipart' && { consumes: ['multipart/form-data'] }),
    ...(isSchema(reply) && { response: { 200: reply, '4xx': apiError } }),
  };
}

/** Serves the contract's routes. Access is checked before a body is read. */
export function createRouter(app: FastifyInstance, context: Context): { route: AddRoute; unserved(): string[] } {
  const unserved = new Set(Object.keys(routes));
  const grants = new WeakMap<FastifyRequest, object>();

  const route: AddRoute = (name, handler) => {
    unserved.delete(name);
    const definition: Route = routes[name];
    const [method, url] = name.split(' ') as [string, string];
    const options: RouteOptions = {
      method,
      url,
      schema: schemaOf(method, url, definition),
      onRequest: async (request, reply) => {
        // A phone's HTTP cache would otherwise keep replies on disk, past a sign-out or a deletion.
        if (isSchema(definition.reply)) reply.header('cache-control', 'no-store');
        grants.set(request, await guards[definition.access](context, request));
      },
      preValidation: async (request) => void (isSchema(definition.body) && (request.body ??= {})),
      handler: (request, reply) => {
        const { params, query, body } = request;
        return handler({ ...grants.get(request), params, query, body, request, reply } as Parameters<
          typeof handler
        >[0]);
      },
    };
    if (definition.body !== 'bytes') return void app.route(options);
    // The handler streams `request.raw` itself, whatever type the client declared.
    void app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
      scope.route(options);
    });
  };

  return { route, unserved: () => [...unserved] };
}
