import type { z } from 'zod';

/**
 * Who may call a route. The server checks this before the handler runs.
 * - `event`, `photo`: the signed-in owner of the record that `:id` names.
 * - `key`: the holder of a shooter's key.
 * - `shooter`: a signed-in user or the holder of a key. The handler checks the record that the request names.
 * - `event-shooter`: the owner of the event that `:id` names, or the holder of one of its keys.
 * - `guest`: the holder of a guest token for the published gallery that `:slug` names.
 * - `signed`: the holder of a URL that the server signed.
 */
export type Access = 'public' | 'user' | 'event' | 'photo' | 'key' | 'shooter' | 'event-shooter' | 'guest' | 'signed';

export interface Route {
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType | 'multipart' | 'bytes';
  reply: z.ZodType | 'bytes';
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

export type PathParams<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;
