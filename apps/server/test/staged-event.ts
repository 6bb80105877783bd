import sharp from 'sharp';
import { samplePath, type Account } from './support';

const HEAD = { width: 380, height: 440 };
/** Three different people, cut from the sample group photos. */
const HEADS = {
  Ana: { sample: 6, left: 160, top: 400 },
  Bea: { sample: 3, left: 500, top: 240 },
  Cy: { sample: 6, left: 1440, top: 200 },
};
export type Person = keyof typeof HEADS;

const BACKDROPS = ['#3a6', '#c63', '#36c', '#cc4', '#a3a', '#eee', '#222', '#6cc'];

/** A derived photo of these people. Different scenes are never near-duplicates. */
export async function stagedPhoto(people: Person[], scene: number, width = 2400) {
  const heads = people.map(async (person, index) => {
    const { sample, left, top } = HEADS[person];
    const input = await sharp(samplePath(sample))
      .extract({ left, top, ...HEAD })
      .toBuffer();
    return { input, left: 20 + index * 390, top: 40 + (scene % 3) * 140 };
  });
  const canvas = sharp({ create: { width: 1200, height: 800, channels: 3, background: BACKDROPS[scene] } });
  const composed = await canvas
    .composite(await Promise.all(heads))
    .jpeg({ quality: 95 })
    .toBuffer();
  return sharp(composed)
    .resize(width)
    .withExif({ IFD0: { Artist: 'Studio' }, IFD3: { GPSMapDatum: 'SECRETPLACE' } })
    .jpeg()
    .toBuffer();
}

export const timeAt = (minute: number) => new Date(Date.UTC(2027, 5, 19, 12, minute)).toISOString();

const SHOTS = {
  ana: { people: ['Ana'], scene: 0, minute: 0 },
  anaAgain: { people: ['Ana'], scene: 0, minute: 1, width: 2500 },
  couple: { people: ['Ana', 'Bea'], scene: 1, minute: 60 },
  group: { people: ['Ana', 'Bea', 'Cy'], scene: 2, minute: 120 },
  small: { people: ['Ana'], scene: 3, minute: 180, width: 1200 },
  bea: { people: ['Bea'], scene: 4, minute: 240 },
} satisfies Record<string, { people: Person[]; scene: number; minute: number; width?: number }>;

/** Six kept photos of three people, uploaded last first, through the real analysis. */
export async function stageEvent(account: Account) {
  const event = await account.createEvent({ name: 'Smith Wedding' });
  const params = { id: event.id };
  const photos = {} as Record<keyof typeof SHOTS, string>;
  for (const [name, { people, scene, minute, width }] of (
    Object.entries(SHOTS) as [keyof typeof SHOTS, any][]
  ).reverse()) {
    const bytes = await stagedPhoto(people, scene, width);
    photos[name] = await account.upload(event.id, bytes, { name: `${name}.JPG`, capturedAt: timeAt(minute) });
  }
  await account.analysed(event.id);
  await account.api('PATCH /events/:id/photos', {
    params,
    body: { photoIds: Object.values(photos), cullState: 'kept' },
  });

  const { clusters } = await account.api('GET /events/:id/clusters', { params });
  const withCount = (count: number) => {
    const found = clusters.find(({ photoIds }) => photoIds.length === count);
    if (!found) throw new Error(`No subject has ${count} photos: ${clusters.map(({ photoIds }) => photoIds.length)}`);
    return found;
  };
  return { event, params, photos, subjects: { ana: withCount(5), bea: withCount(3), cy: withCount(1) } };
}

export type StagedEvent = Awaited<ReturnType<typeof stageEvent>>;
