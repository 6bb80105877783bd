// Imports types only, so that a page can call the API without loading zod.
import type { z } from 'zod';
import type { PathParams } from './route';
import type { RouteName, Routes } from './routes';

export class ApiError extends Error {
  /** `status` is 0 when the server could not be reached. */
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

type ParamsInput<N extends RouteName> = [PathParams<N>] extends [never]
  ? unknown
  : { params: Record<PathParams<N>, string> };
type QueryInput<R> = R extends { query: infer Q extends z.ZodType } ? { query?: Partial<z.output<Q>> } : unknown;
type BodyInput<R> = R extends { body: infer B }
  ? { body: B extends z.ZodType ? z.input<B> : B extends 'multipart' ? FormData : Blob }
  : unknown;

export type CallInput<N extends RouteName> = ParamsInput<N> &
  QueryInput<Routes[N]> &
  BodyInput<Routes[N]> & { signal?: AbortSignal };
export type Reply<N extends RouteName> = Routes[N]['reply'] extends z.ZodType ? z.output<Routes[N]['reply']> : Response;

export type Api = <N extends RouteName>(
  name: N,
  ...input: object extends CallInput<N> ? [CallInput<N>?] : [CallInput<N>]
) => Promise<Reply<N>>;

export interface ApiOptions {
  /** Empty for the page's own origin. */
  baseUrl: () => string;
  token?: () => string | null;
  /** Called once after a 401; true repeats the request. Concurrent calls share one renewal. */
  renew?: () => Promise<boolean>;
  credentials?: 'omit' | 'same-origin';
}

interface LooseInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
}

/** The server's URLs may be relative to it. */
export function resolveUrl(baseUrl: string, url: string): string {
  return url.startsWith('/') ? baseUrl.replace(/\/+$/, '') + url : url;
}

export function pathOf(name: string, { params = {}, query = {} }: LooseInput = {}): string {
  const path = name.slice(name.indexOf('/')).replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key]!));
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const search = pairs.map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`).join('&');
  return search ? `${path}?${search}` : path;
}

/** A proxy's error page has no JSON body. */
export function errorFromReply(status: number, body: string): ApiError {
  try {
    const { code, message } = JSON.parse(body) as { code?: string; message?: string };
    if (code && message) return new ApiError(status, code, message);
  } catch {
    // Falls through to the general message.
  }
  return new ApiError(status, 'http_error', `The server answered with status ${status}.`);
}

const unreachable = (): ApiError => new ApiError(0, 'unreachable', 'The server cannot be reached.');

/** Gives a request up after `ms`, since a link that died silently never answers. Phones have no `AbortSignal.timeout`. */
export async function within<Reply>(
  ms: number,
  ask: (signal: AbortSignal) => Promise<Reply>,
  cancelled?: AbortSignal,
): Promise<Reply> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, ms);
  cancelled?.addEventListener('abort', abort);
  try {
    return await ask(request.signal);
  } catch (error) {
    // A reply that breaks off halfway is no `ApiError` either.
    throw error instanceof ApiError ? error : unreachable();
  } finally {
    clearTimeout(timer);
  }
}

export function createApi({ baseUrl, token, renew, credentials }: ApiOptions): Api {
  let renewal: Promise<boolean> | null = null;

  async function send(name: string, input: LooseInput, bearer: string | null | undefined): Promise<Response> {
    const { body, signal } = input;
    const isJson = body !== undefined && !(body instanceof FormData) && !(body instanceof Blob);
    try {
      return await fetch(resolveUrl(baseUrl(), pathOf(name, input)), {
        method: name.slice(0, name.indexOf(' ')),
        headers: {
          ...(bearer ? { authorization: `Bearer ${bearer}` } : {}),
          ...(isJson ? { 'content-type': 'application/json' } : {}),
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | Blob | undefined),
        signal,
        credentials,
      });
    } catch (error) {
      if (signal?.aborted) throw error;
      throw unreachable();
    }
  }

  async function call(name: string, input: LooseInput = {}): Promise<unknown> {
    const used = token?.();
    let response = await send(name, input, used);
    if (response.status === 401 && renew) {
      const alreadyRenewed = Boolean(token?.()) && token?.() !== used;
      const renewed = alreadyRenewed || (await (renewal ??= renew().finally(() => (renewal = null))));
      if (renewed) response = await send(name, input, token?.());
    }
    if (!response.ok) throw errorFromReply(response.status, await response.text());
    return response.headers.get('content-type')?.includes('json') ? response.json() : response;
  }

  return call as Api;
}
