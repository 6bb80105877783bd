import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { saveServerUrl } from '@/services/server-address';
import { endSession, publicApi, startSession } from '@/services/session';

/** What serve.mts has put on the server. */
export const world: Record<string, string> = JSON.parse(process.env.TEST_WORLD!);

configure({ asyncUtilTimeout: 100_000 });

// A cached query holds a timer for weeks, and an open event its socket. Either would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => (setTimeout(callback, ms) as any).unref(),
  setInterval: (callback, ms) => (setInterval(callback, ms) as any).unref(),
  clearTimeout,
  clearInterval,
});
afterAll(() => endSession('signed-out'));

/** The router's own `renderRouter` installs fake timers, and the server runs in real time. */
export function openApp(url: string) {
  // Replies arrive whenever they like, as on a phone, and not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<ExpoRoot context={getMockContext('./app')} location={url} />);
}

const laidOut = new WeakSet();

/** Nothing measures views here, and grids draw nothing until they know their width. */
function layOut() {
  for (const view of screen.root?.findAll((node) => typeof node.type === 'string' && node.props.onLayout) ?? []) {
    if (laidOut.has(view)) continue;
    laidOut.add(view);
    view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} });
  }
}

/** Waits for the text, or for an accessible name. */
export function shown(text: string | RegExp) {
  return waitFor(() => {
    layOut();
    return screen.queryAllByLabelText(text)[0] ?? screen.getAllByText(text)[0]!;
  });
}

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const currentPath = () => store.getRouteInfo().pathname;

export async function signIn(email = world.email!) {
  await saveServerUrl(world.url!);
  await startSession(await publicApi('POST /auth/email', { body: { email, password: world.password!, create: true } }));
}
