import fc from 'fast-check';
import { expect, it } from 'vitest';
import { hostname, webLink } from '../src/api/branding';

it.each([
  ['studio.com/books', 'https://studio.com/books'],
  ['  WWW.Studio.com ', 'https://www.studio.com/'],
  ['studio.com:8443/a?b=1', 'https://studio.com:8443/a?b=1'],
  ['HTTP://studio.com/Books', 'http://studio.com/Books'],
  ['//studio.com', 'https://studio.com/'],
  ['', ''],
])('reads the link %j', (typed, link) => expect(webLink.parse(typed)).toBe(link));

it.each([
  'javascript:alert(1)',
  'JaVa\tScript:alert(1)//a.com',
  'data:text/html,a.com',
  'ftp://studio.com',
  'mailto:ann@studio.com',
  'ann@studio.com',
  'https://bank.com@studio.com',
  'order a book',
  'books',
])('refuses the link %j', (typed) => expect(webLink.safeParse(typed).success).toBe(false));

it('gives only http and https links, and leaves its own output alone', () => {
  const typed = fc.oneof(fc.string(), fc.webUrl(), fc.domain());
  fc.assert(
    fc.property(fc.constantFrom('', 'javascript:', 'http:', ' '), typed, (prefix, rest) => {
      const { data } = webLink.safeParse(prefix + rest);
      if (!data) return;
      expect(data).toMatch(/^https?:\/\//);
      expect(webLink.parse(data)).toBe(data);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

it.each(['Photos.Studio.com', ' photos.studio.com. ', 'https://PHOTOS.studio.com./g/abc?x', 'photos.studio.com:443/'])(
  'reads the domain %j',
  (typed) => expect(hostname.parse(typed)).toBe('photos.studio.com'),
);

it('spells an international domain as DNS does', () => {
  expect(hostname.parse('fotos.Müller.de')).toBe('fotos.xn--mller-kva.de');
});

it.each(['', 'localhost', '10.0.0.1', '*.studio.com', 'a..com', '-a.studio.com', 'my photos.com', 'a@studio.com'])(
  'refuses the domain %j',
  (typed) => expect(hostname.safeParse(typed).success).toBe(false),
);
