import type { SocialProvider, SocialSignIn } from '@gallery/contract';
import { newId } from './ids';
import { buildRequest, readAnswer, type PendingSignIn } from './social-request';

const KEY = 'pending-sign-in';
/** Read before the router rewrites it. */
const OPENED_AT = window.location.href;

/** Leaves the page, since a pop-up can be blocked and loses its opener under the server's isolation headers. */
export async function askProvider(provider: SocialProvider): Promise<SocialSignIn | null> {
  if (!window.isSecureContext) throw new Error(`Signing in with ${provider.name} needs an https address.`);
  const { url, pending } = await buildRequest(provider, newId());
  sessionStorage.setItem(KEY, JSON.stringify(pending));
  window.location.assign(url);
  return null;
}

export function takeReturnedAnswer(): SocialSignIn | null {
  const pending = sessionStorage.getItem(KEY);
  sessionStorage.removeItem(KEY);
  if (!pending || !new URL(OPENED_AT).searchParams.has('state')) return null;
  return readAnswer(OPENED_AT, JSON.parse(pending) as PendingSignIn);
}
