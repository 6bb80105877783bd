import type { SocialProvider, SocialSignIn } from '@gallery/contract';
import { AuthRequest } from 'expo-auth-session';

/** What must be remembered while the user is at the provider. */
export interface PendingSignIn {
  provider: string;
  state: string;
  codeVerifier: string;
}

export async function buildRequest(
  provider: SocialProvider,
  state: string,
): Promise<{ url: string; pending: PendingSignIn }> {
  const { clientId, redirectUri, scopes, extraParams } = provider;
  const request = new AuthRequest({ clientId, redirectUri, scopes, extraParams, state });
  const url = await request.makeAuthUrlAsync(provider);
  return {
    // The nonce repeats the challenge, which ties the code to this device even at a provider that ignores PKCE.
    url: `${url}&nonce=${request.codeChallenge}`,
    pending: { provider: provider.id, state, codeVerifier: request.codeVerifier! },
  };
}

/** Null when the user turned back at the provider. */
export function readAnswer(returnUrl: string, { provider, state, codeVerifier }: PendingSignIn): SocialSignIn | null {
  const answer = new URL(returnUrl).searchParams;
  const code = answer.get('code');
  if (answer.get('state') !== state) throw new Error('That sign-in was not started here. Try again.');
  if (code) return { provider, code, codeVerifier, iss: answer.get('iss') ?? undefined };
  if (['access_denied', 'user_cancelled_authorize'].includes(answer.get('error') ?? '')) return null;
  throw new Error('The provider refused the sign-in. Try again, or use your email address.');
}
