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

export const OWNERS_ACCESS = ['user', 'event', 'photo', 'shooter', 'event-shooter'];

type Kind = keyof Furnished['ids'];

/** What a field names. A bare `id` goes by the word before it in the path. */
const KINDS: [RegExp, Kind][] = [
  [/^event/, 'eventId'],
  [/photo|^(add|remove|order|in|out|shotId)$/i, 'photoId'],
  [/^(cluster|subject|person)/, 'subjectId'],
  [/^face|^(yes|no)$/, 'faceId'],
  [/preset/i, 'presetId'],
  [/^book/, 'bookId'],
  [/^key/, 'keyId'],
  [/^link/, 'linkId'],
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
const LEFT_OUT: Record<string, string> = { 'POST /events/:id/batch': 'body.params' };

interface Filling {
  idFor(place: string): string;
  /** Whether an optional field is sent. */
  sends(place: string): boolean;
}

/** Every shape that the schema allows. */
function examples(schema: any, place: string, filling: Filling): unknown[] {
  const name = place.split('.').at(-1)!;
  if (name in VALUES) return [VALUES[name]];
  const options = schema.anyOf ?? schema.oneOf;
  if (options)
    return options
      .filter(({ type }: any) => type !== 'null')
      .flatMap((option: any) => examples(option, place, filling));
  if (schema.format === 'uuid' || name === 'subjects') return [filling.idFor(place)];
  if (schema.enum || 'const' in schema) return [schema.const ?? schema.enum[0]];
  if (schema.type === 'array')
    return [
      (schema.prefixItems ?? [schema.items]).map(
        (item: any, at: number) => examples(item, `${place}[${at}]`, filling)[0],
      ),
    ];
  if (schema.type === 'object') {
    return Object.entries(schema.properties ?? {}).reduce<object[]>(
      (shapes, [key, field]) => {
        if (!schema.required?.includes(key) && !filling.sends(`${place}.${key}`)) return shapes;
        const values = examples(field, `${place}.${key}`, filling);
        return shapes.flatMap((shape) => values.map((value) => ({ ...shape, [key]: value })));
      },
      [{}],
    );
  }
  if (schema.type === 'boolean') return [false];
  return [schema.type === 'string' ? 'x'.repeat(schema.minLength ?? 1) : 1];
}

/** `own` names only the caller's records. Each of `mixed` names one of the other account's instead, at `place`:
 * once with every field, and once with only what that place needs, since another field's refusal could hide it. */
export function requestsFor(name: string, caller: Furnished, other: Furnished) {
  const route = (routes as Record<string, Route>)[name]!;
  const words = name.split('/').slice(1);
  const places = new Set<string>();

  function build(foreign?: string, isLean = false): Call[] {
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
      const sends = (place: string) => (isLean ? foreign!.startsWith(place) : place !== LEFT_OUT[name]);
      const json = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
      const shapes = examples(json, part, { idFor, sends }).map((shape) => JSON.parse(JSON.stringify(shape)));
      // A request that fails validation would prove nothing about ownership.
      if (isLean) return shapes.filter((shape) => schema.safeParse(shape).success);
      if (OWNERS_ACCESS.includes(route.access)) shapes.forEach((shape) => schema.parse(shape));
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
  const mixed = [...places].flatMap((place) =>
    [...build(place), ...build(place, true)]
      .filter((call) => Object.values(other.ids).some((id) => JSON.stringify(call).includes(id)))
      .map((call) => ({ call, place })),
  );
  return { own: own[0]!, mixed };
}
