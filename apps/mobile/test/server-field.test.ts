import { serverField } from '@/features/auth/server-field';

test.each([
  ['192.168.1.20:4780', 'http://192.168.1.20:4780'],
  [' HTTP://10.0.0.5:4780/app/ ', 'http://10.0.0.5:4780'],
  ['Studio.local:4780', 'http://studio.local:4780'],
  ['studio:4780', 'http://studio:4780'],
  ['[fd12::1]:4780', 'http://[fd12::1]:4780'],
  ['photos.example.com', 'https://photos.example.com'],
  ['photos.example.com:443/g/abc', 'https://photos.example.com'],
  ['172.32.0.1', 'https://172.32.0.1'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
])('%s is read as %s', (typed, origin) => expect(serverField.parse(typed)).toBe(origin));

test.each([
  'http://photos.example.com',
  'http://192.168.1.20.example.com',
  'http://172.32.0.1',
  'http://2886795265000',
  'http://3221225985',
])('plain HTTP to %s is refused', (typed) => expect(serverField.safeParse(typed).success).toBe(false));

test.each(['', 'my server', 'ftp://studio', 'ana@example.com', 'studio:port'])('"%s" is no address', (typed) =>
  expect(serverField.safeParse(typed).error?.issues[0]?.message).toMatch(/^Enter the address/),
);
