import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchNames } from '../src/features/books/names';

const photo = (id: string, ...names: string[]) => ({ id, names, isKept: id !== 'rejected' });
const PHOTOS = [
  photo('a', 'IMG_0412.JPG', 'IMG_0412.CR3'),
  photo('b', 'IMG_1003.JPG'),
  photo('copy', 'IMG_1003 copy.JPG'),
  photo('zoe', 'Zoë at the door.jpeg'),
  photo('rejected', 'IMG_0500.JPG'),
  photo('first camera', 'DSC_0001.NEF'),
  photo('second camera', 'DSC_0001.JPG'),
];

test.each([
  ['img_0412.dng, IMG_1003', ['a', 'b']],
  ['IMG_1003 copy.JPG IMG_0412.JPG IMG_1003.JPG', ['copy', 'a', 'b']],
  ['"IMG_1003.jpg";“Zoe\u0308 at the  door.JPG”\r\n\r\n', ['b', 'zoe']],
  ['C:\\My Photos\\IMG_0412-Edit.tif\t/Users/a/IMG_1003.xmp', ['a', 'b']],
  ['/a/IMG_0412.jpg /a/IMG_1003.jpg', ['a', 'b']],
  ['007_IMG_1003 (small for print).jpg', ['b']],
  ['1. IMG_1003\n2. 0412 and IMG_1003.', ['b', 'a']],
])('reads %j', (text, photoIds) => {
  expect(matchNames(text, PHOTOS)).toEqual({ photoIds, unmatched: [] });
});

test('lists what it cannot pick, and guesses nothing', () => {
  expect(matchNames('IMG_0412 IMG_9999.JPG, DSC_0001, IMG_0500, My other file.jpg, IMG_041', PHOTOS)).toEqual({
    photoIds: ['a'],
    unmatched: [
      { name: 'IMG_9999.JPG', reason: 'unknown' },
      { name: 'DSC_0001', reason: 'several' },
      { name: 'IMG_0500', reason: 'not-kept' },
      { name: 'My other file.jpg', reason: 'unknown' },
      { name: 'IMG_041', reason: 'unknown' },
    ],
  });
});

test('any separator, case and extension gives the same photos in the same order', () => {
  const photos = Array.from({ length: 30 }, (_, at) => photo(`${at}`, `DSC_${1000 + at}.ARW`));
  const entry = fc.record({
    at: fc.nat(29),
    isLower: fc.boolean(),
    ending: fc.constantFrom('', '.jpg', '.JPEG', '.arw', '-Edit.psd'),
    separator: fc.constantFrom(' ', ',', ', ', ';', '\n', '\r\n', '\t', ' | '),
  });
  const property = fc.property(fc.uniqueArray(entry, { selector: ({ at }) => at }), (entries) => {
    const text = entries.map((e) => `${e.isLower ? 'dsc' : 'DSC'}_${1000 + e.at}${e.ending}${e.separator}`).join('');
    expect(matchNames(text, photos)).toEqual({ photoIds: entries.map(({ at }) => `${at}`), unmatched: [] });
  });
  fc.assert(property, { seed: 4 });
});
