// Makes valid requests for any route from its schemas.
import { randomUUID } from 'node:crypto';
import { routes, type Route } from '@gallery/contract';
import { z } from 'zod';
import type { Furnished } from './furnish';

export interface Call {
  params: Record<string, string>;
  query: Record<string, unknown>;
  body?: unknown;
}

type Kind = keyof Furnished['ids'];

/** What a field names. A bare `id` goes by the word before it in the path. */
const KINDS: [RegExp, Kind][] = [
  [/^event/, 'eventId'],
  [/photo|^add$|^remove$/i, 'photoId'],
  [/^(cluster|subject)/, 'subjectId'],
  [/^face/, 'faceId'],
  [/^preset/, 'presetId'],
  [/^edit/, 'editId'],
  [/^job/, 'jobId'],
  [/^export/, 'exportId'],
  [/^tether/, 'tetherId'],
];
/** Ids of records that only a guest or a signed link can name. */
const UNOWNED = /^(matchId|uploads)$/;

/** For fields with a rule that JSON Schema does not show. Undefined leaves an optional field out. */
const VALUES: Record<string, unknown> = {
  date: '2027-06-19',
  timeZone: 'UTC',
  sha256: 'a'.repeat(64),
  cameraFileName: 'IMG_9.JPG',
  capturedAt: undefined,
  hostname: 'photos.example.test',
  bannerLink: '',
  bookCtaUrl: '',
  since: '0',
  cursor: undefined,
  image: 'watermark',
  size: 'thumb',
  password: 'long enough',
};
/** Fields that exclude another, which names a record and so is the one to try. */
const LEFT_OUT: Record<string, string> = { 'POST /events/:id/batch': 'params' };

/** Every shape that the schema allows, with `idFor` asked for each id. */
function examples(schema: any, place: string, idFor: (place: string) => string, skip?: string): unknown[] {
  const name = place.split('.').at(-1)!;
  if (name === skip) return [undefined];
  if (name in VALUES) return [VALUES[name]];
  const options = schema.anyOf ?? schema.oneOf;
  if (options)
    return options.filter(({ type }: any) => type !== 'null').flatMap((option: any) => examples(option, place, idFor));
  if (schema.format === 'uuid' || name === 'subjects') return [idFor(place)];
  if (schema.enum || 'const' in schema) return [schema.const ?? schema.enum[0]];
  if (schema.type === 'array')
    return [
      (schema.prefixItems ?? [schema.items]).map(
        (item: any, at: number) => examples(item, `${place}[${at}]`, idFor)[0],
      ),
    ];
  if (schema.type === 'object') {
    return Object.entries(schema.properties ?? {}).reduce<object[]>(
      (shapes, [key, field]) => {
        const values = examples(field, `${place}.${key}`, idFor, skip);
        return shapes.flatMap((shape) => values.map((value) => ({ ...shape, [key]: value })));
      },
      [{}],
    );
  }
  if (schema.type === 'boolean') return [false];
  return [schema.type === 'string' ? 'x'.repeat(schema.minLength ?? 1) : 1];
}

/** `own` names only the caller's records. Each of `mixed` names one of the other account's instead, at `place`. */
export function requestsFor(name: string, caller: Furnished, other: Furnished) {
  const route = (routes as Record<string, Route>)[name]!;
  const words = name.split('/').slice(1);
  const places = new Set<string>();

  function build(foreign?: string): Call[] {
    function idFor(place: string) {
      places.add(place);
      const field = place
        .split('.')
        .at(-1)!
        .replace(/\[\d+\]$/, '');
      const word = place === 'params.id' ? words[0]! : field === 'id' ? words.at(-1)! : field;
      if (UNOWNED.test(word)) return randomUUID();
      const kind = KINDS.find(([pattern]) => pattern.test(word))?.[1];
      if (!kind) throw new Error(`${name}: say in KINDS which record ${place} names.`);
      return (place === foreign ? other : caller).ids[kind];
    }
    const shapesOf = (part: 'query' | 'body') => {
      const schema = route[part];
      if (!(schema instanceof z.ZodType)) return [undefined];
      const shapes = examples(
        z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
        part,
        idFor,
        LEFT_OUT[name],
      );
      // A request that fails validation would prove nothing about ownership.
      if (['user', 'event', 'photo'].includes(route.access))
        shapes.forEach((shape) => schema.parse(JSON.parse(JSON.stringify(shape))));
      return shapes;
    };
    const keys = words.filter((word) => word.startsWith(':')).map((word) => word.slice(1));
    const valueOf = (key: string) =>
      key === 'slug' ? caller.slug : ((VALUES[key] as string) ?? idFor(`params.${key}`));
    const params = Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
    const query = (shapesOf('query')[0] ?? {}) as Call['query'];
    return shapesOf('body').map((body) => ({ params, query, body }));
  }

  const own = build();
  const isOwn = (call: Call) => own.some((plain) => JSON.stringify(plain) === JSON.stringify(call));
  const mixed = [...places].flatMap((place) =>
    build(place)
      .filter((call) => !isOwn(call))
      .map((call) => ({ call, place })),
  );
  return { own: own[0]!, mixed };
}
