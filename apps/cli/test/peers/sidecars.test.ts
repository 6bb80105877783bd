import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { mergeSidecar } from '@gallery/contract/sidecars';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sceneSignature } from '../../../../packages/vision/test/support/scenes';
import { spawnCli, startTestServer, type TestServer } from '../../../server/test/support';
import { storeShots } from '../../../server/test/support/culling';

let server: TestServer;
let folder: string;
beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), 'sidecars-'));
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const UPLOADED = { kind: 'raw', role: 'raw', sha256: '', uploadState: 'uploaded', hasPreview: false, error: null };

/** In the shape that Lightroom writes: properties as attributes, with curves and masks as elements. */
const developed = (marks = '') => `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description rdf:about="" xmlns:xap="http://ns.adobe.com/xap/1.0/" ${marks}
    xmlns:crs="http://ns.adobe.com/camera-raw-settings/1.0/" xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"
    crs:Exposure2012="+0.65" crs:HasCrop="True" photoshop:Instructions="Zoë &amp; Bo&#xA;&quot;warm&quot;">
   <crs:ToneCurvePV2012><rdf:Seq><rdf:li>0, 12</rdf:li><rdf:li>255, 240</rdf:li></rdf:Seq></crs:ToneCurvePV2012>
   <crs:Look><rdf:Description crs:Name="Adobe Color" crs:Amount="1"/></crs:Look>
  </rdf:Description>
 </rdf:RDF>
</x:xmpmeta>
<?xpacket end="w"?>`;

function tagsOf(name: string) {
  const [tags] = JSON.parse(
    String(
      execFileSync('exiftool', [
        '-json',
        '-struct',
        '-n',
        '-xmp:all',
        '--xmp-tethered:all',
        '-warning',
        join(folder, name),
      ]),
    ),
  );
  delete tags.SourceFile;
  return tags;
}

test('the command adds stars and labels, and destroys nothing', async () => {
  const account = await server.signUp();
  const { id } = await account.createEvent();
  const { db } = server.context;
  const signature = await sceneSignature(1);
  const shots = [
    { name: 'EDITED.CR3' },
    { name: 'STARRED.CR3' },
    { name: 'ELEMENTS.CR3', blur: 0.9 },
    { name: 'NEW.JPG' },
    { name: 'OWN.CR3', own: { rating: 5, label: 'Blue' } },
    { name: 'FLAGGED.CR3', blur: 0.9, own: { flaggedReject: true } },
    { name: 'TWICE.CR3' },
    { name: 'TWICE.CR3', blur: 0.9, byteSize: 4 },
    { name: 'OTHER_JOB.CR3' },
    { name: 'DAMAGED.CR3' },
    { name: 'ABSENT.CR3' },
  ];
  const ids = await storeShots(
    db,
    id,
    shots.map(({ name, blur = 0 }, at) => ({
      name,
      time: at * 10_000,
      signature,
      scores: { blink: 0, blur, exposure: 0 },
    })),
  );
  for (const [at, { name, own, byteSize = 3 }] of shots.entries()) {
    await db
      .updateTable('photos')
      .set({ ...own, files: JSON.stringify([{ ...UPLOADED, name, byteSize }]) })
      .where('id', '=', ids[at])
      .execute();
  }
  const damaged = developed().slice(0, 500);
  const files = {
    ...Object.fromEntries(
      ['EDITED', 'STARRED', 'ELEMENTS', 'OWN', 'FLAGGED', 'DAMAGED', 'a/TWICE'].map((stem) => [`${stem}.CR3`, 'raw']),
    ),
    'b/TWICE.CR3': 'raw2',
    'a/new.cr3': 'raw',
    'OTHER_JOB.CR3': 'another raw',
    'EDITED.XMP': developed('xap:Rating="0"'),
    'STARRED.xmp': developed('xap:Rating="2"'),
    'DAMAGED.xmp': damaged,
  };
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  execFileSync('exiftool', ['-xmp:Rating=0', '-xmp-crs:Contrast2012=14', join(folder, 'ELEMENTS.xmp')]);
  const before = tagsOf('EDITED.XMP');
  const run = () =>
    spawnCli(['sidecars', folder, '--server', server.url, '--event', id], {
      GALLERY_EMAIL: account.email,
      GALLERY_PASSWORD: account.password,
    }).exited;

  expect(await run()).toMatchObject({
    code: 1,
    output: expect.stringContaining(
      '8 sidecars written, your own marks kept in 1, 2 left alone, 1 photo not in this folder',
    ),
  });
  expect(before).toMatchObject({ Exposure2012: '+0.65', Instructions: 'Zoë & Bo\n"warm"' });
  expect(tagsOf('EDITED.XMP')).toEqual({ ...before, Rating: 3, Label: 'Green' });
  expect(tagsOf('STARRED.xmp')).toEqual({ ...before, Rating: 2, Label: 'Green' });
  expect(tagsOf('ELEMENTS.xmp')).toMatchObject({ Contrast2012: 14, Rating: 1, Label: 'Red' });
  expect(tagsOf('OWN.xmp')).toEqual({ Rating: 5, Label: 'Blue' });
  expect(tagsOf('FLAGGED.xmp')).toEqual({ Rating: -1, Label: 'Red', Pick: -1 });
  expect(['a/new.xmp', 'a/TWICE.xmp', 'b/TWICE.xmp'].map((name) => tagsOf(name).Rating)).toEqual([3, 3, 1]);
  expect(await readFile(join(folder, 'DAMAGED.xmp'), 'utf8')).toBe(damaged);
  expect((await readdir(folder)).filter((name) => /^(OTHER_JOB|EDITED|\.)/.test(name))).toEqual([
    'EDITED.CR3',
    'EDITED.XMP',
    'OTHER_JOB.CR3',
  ]);

  await account.api('PATCH /photos/:id', { params: { id: ids[0] }, body: { cullState: 'rejected' } });
  expect((await run()).output).toContain('1 sidecar written, 7 up to date');
  expect(tagsOf('EDITED.XMP')).toEqual({ ...before, Rating: 1, Label: 'Red' });
});

test('stars that the photographer changed after an export stay at the next one', () => {
  const first = mergeSidecar(developed(), { rating: 3, label: 'Green', rejectFlag: false }).text;
  const second = mergeSidecar(first.replace('xap:Rating="3"', 'xap:Rating="5"'), {
    rating: 1,
    label: 'Red',
    rejectFlag: false,
  });
  expect(second).toMatchObject({ hasOwnMarks: true, text: expect.stringMatching(/xap:Rating="5".*xap:Label="Red"/s) });
});
