import { PGlite } from '@electric-sql/pglite';
import { expect, test } from 'vitest';
import { migrations } from '../src/db/migrations';

test("an earlier release's photos get their stages and roles, and keep their versions and pictures", async () => {
  const db = await PGlite.create();
  const names = Object.keys(migrations).sort();
  await db.exec(names.flatMap((name) => (name < '020' ? migrations[name]! : [])).join(';'));
  const [pair, unsent] = [1, 2].map((n) => `00000000-0000-0000-0000-00000000000${n}`);
  const [jpeg, raw] = ['a', 'b'].map((letter) => letter.repeat(64));
  const thumb = `events/${pair}/final-thumbs/${jpeg.slice(32)}.jpg`;
  // The event plays no part.
  await db.exec(`alter table photos drop constraint photos_event_id_fkey;
    alter table photo_files drop constraint photo_files_event_id_fkey;
    insert into photos (id, event_id, version, camera_file_name, camera_time, captured_at, storage_key, thumb_key, width, scores, files)
    values ('${pair}', '${pair}', 1, 'A.JPG', now(), now(), 'originals/${jpeg}', '${thumb}', 6000, '{}', '[{"kind": "jpeg"}, {"kind": "raw"}]'),
      ('${unsent}', '${pair}', 2, 'B.JPG', now(), now(), 'originals/none', null, 0, null, '[]');
    insert into photo_files (event_id, photo_id, sha256, byte_size, name, stem, kind, reported_at, readable)
    values ('${pair}', '${pair}', '${jpeg}', 1, 'A.JPG', 'a', 'jpeg', now(), true),
      ('${pair}', '${pair}', '${raw}', 1, 'A.NEF', 'a', 'raw', now(), true)`);
  await db.exec(migrations['020-pipeline']!.join(';'));

  expect((await db.query('select * from photos order by id')).rows).toMatchObject([
    {
      version: 1,
      stage: 'released',
      shown: 'camera',
      analysed_version: 1,
      files: [{ role: 'camera' }, { role: 'raw' }],
    },
    { version: 2, stage: 'announced', shown: null, analysed_version: null, files: [] },
  ]);
  expect((await db.query('select * from photo_files order by role')).rows).toMatchObject([
    { role: 'camera', thumb_key: thumb, reading: { width: 6000 }, described_version: 1 },
    { role: 'raw', thumb_key: `events/${pair}/thumbs/${raw.slice(32)}.jpg`, reading: null },
  ]);
  await db.close();
});
