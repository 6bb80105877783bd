import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/query-client';
import { endSession } from '@/services/session';
import { currentPath, openApp, shown, signIn, world } from './support/app';

/** For each route, text that shows once it has its data from the server. */
const SIGNED_IN: Record<string, RegExp> = {
  '/': /Smith Wedding/,
  '/me': /Storage used/,
  '/help': /Your feedback/,
  '/paywall': /Subscribe/,
  '/event/[eventId]': /IMG_0001.JPG/,
  '/event/[eventId]/tether': /Fujifilm/,
  '/event/[eventId]/culling': /Run on unculled/,
  '/event/[eventId]/batch': /Kept/,
  '/event/[eventId]/book': /New book/,
  '/event/[eventId]/book/[bookId]': /This book is gone/,
  '/event/[eventId]/edit/[photoId]': /Temperature/,
  '/event/[eventId]/share': /Copy link/,
  '/event/[eventId]/branding': /Banner text/,
  '/event/[eventId]/subjects': /Subject \d/,
  '/event/[eventId]/subjects/[subjectId]': /Subject \d/,
};
const SIGNED_OUT: Record<string, RegExp> = {
  '/sign-in': /Server address/,
  '/g/[slug]': /Find Me/,
  '/shoot': /You need no account/,
  '/reset-password': /Choose a new password/,
  '/+not-found': /nothing at this address/,
};

async function expectScreen(route: string, text: RegExp) {
  const errors = jest.spyOn(console, 'error');
  const url = route.replace(/\[(\w+)\]/g, (_, name) => world[name] ?? randomUUID()).replace('+', '');
  openApp(url);
  await shown(text);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(currentPath()).toBe(url);
  expect(screen.queryByText(/stopped working|could not be loaded/)).toBeNull();
  expect(errors.mock.calls).toEqual([]);
}

afterEach(() => jest.spyOn(console, 'error').mockRestore());

test('every route is listed here', () => {
  const files = readdirSync('app', { recursive: true, encoding: 'utf8' }).filter((file) =>
    /(?<!_layout)\.tsx$/.test(file),
  );
  const routes = files.map(
    (file) =>
      `/${file
        .replaceAll('\\', '/')
        .replace(/\(\w+\)\//, '')
        .replace(/(\/?index)?\.tsx$/, '')}`,
  );
  expect(Object.keys({ ...SIGNED_IN, ...SIGNED_OUT }).sort()).toEqual(routes.sort());
});

describe('signed in', () => {
  beforeAll(() => signIn());
  test.each(Object.entries(SIGNED_IN))('%s renders', expectScreen);
});

describe('signed out', () => {
  beforeAll(() => endSession('signed-out'));
  test.each(Object.entries(SIGNED_OUT))('%s renders', expectScreen);

  test.each(Object.keys(SIGNED_IN))('%s leads to Sign In', async (route) => {
    openApp(route.replace(/\[(\w+)\]/g, (_, name) => world[name] ?? randomUUID()));
    expect(await screen.findByText('Server address')).toBeOnTheScreen();
  });
});
