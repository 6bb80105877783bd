import { APP_SCHEME, type SocialProvider, type SocialSignIn } from '@gallery/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { newId } from './ids';
import { buildRequest, readAnswer } from './social-request';

/** Google and Apple return only to https addresses, so the server takes their answer and passes it on to the app. */
export async function askProvider(provider: SocialProvider): Promise<SocialSignIn | null> {
  const { url, pending } = await buildRequest(provider, `${APP_SCHEME}.${newId()}`);
  const result = await openAuthSessionAsync(url, `${APP_SCHEME}://sign-in`);
  return result.type === 'success' ? readAnswer(result.url, pending) : null;
}

/** Only a browser leaves the app to sign in, and comes back with an answer. */
export function takeReturnedAnswer(): SocialSignIn | null {
  return null;
}
