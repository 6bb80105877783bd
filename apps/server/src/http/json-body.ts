import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';

export const MAX_JSON_BYTES = 1024 * 1024;
const MAX_JSON_DEPTH = 16;

function isTooDeep(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth >= MAX_JSON_DEPTH || Object.values(value).some((child) => isTooDeep(child, depth + 1));
}

export function acceptJson(app: FastifyInstance): void {
  // What `fetch` declares when nobody sets a type. Reading it as JSON would let other sites' forms post here.
  app.addContentTypeParser('text/plain', { parseAs: 'string' }, (_request, text, done) =>
    done(text ? new Refusal('wrong-type', 'not_json', 'Send JSON, with Content-Type: application/json.') : null),
  );
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) => {
    // Many clients declare JSON on every request, with a body or without.
    if (text === '') return done(null, undefined);
    void parse(request, text, (error, body) => {
      if (!isTooDeep(body, 0)) return done(error, body);
      done(new Refusal('invalid', 'too_deep', `JSON can nest at most ${MAX_JSON_DEPTH} levels.`));
    });
  });
}
