import { APP_SCHEME, email, profile, type ProviderAnswer, type SocialSignIn } from '@gallery/contract';
import { Refusal } from '../../errors';
import type { RateRule } from '../../rate-limits';
import type { Providers } from './providers';
import { findIdentityUser, findUserByEmail, insertIdentity } from './repository';
import { createAccount, emailTaken, type Caller, type SignUpDeps } from './sign-up';
import type { UserRow } from './tables';

const EXCHANGES: RateRule = {
  name: 'social',
  max: 100,
  windowSeconds: 15 * 60,
  message: 'Too many sign-ins. Try again in 15 minutes.',
};

export async function signInSocially(
  deps: SignUpDeps,
  providers: Providers,
  caller: Caller,
  signIn: SocialSignIn,
): Promise<UserRow> {
  await deps.limits.take(EXCHANGES, caller.ip);
  const claims = await providers.exchange(signIn);
  const identity = { issuer: claims.iss, subject: claims.sub };
  const known = await findIdentityUser(deps.db, identity);
  if (known) return known;

  const address = email.safeParse(claims.email).data;
  // Apple spells it as a string.
  if (!address || String(claims.email_verified) !== 'true') {
    throw new Refusal(
      'forbidden',
      'email_unverified',
      'That account has no verified email address. Verify it there, or sign up by email.',
    );
  }
  const existing = await findUserByEmail(deps.db, address);
  // Anyone can sign up under another's address, and would keep a way into the joined account.
  if (existing && !existing.emailVerified) throw emailTaken();

  const displayName = profile.shape.displayName.safeParse(claims.name).data;
  const user =
    existing ??
    (await createAccount(deps, caller, {
      email: address,
      emailVerified: true,
      displayName,
      invitation: signIn.invitation,
    }));
  await insertIdentity(deps.db, identity, user.id);
  return user;
}

/** Only ever one of our own two apps, so the callback is no open redirect. */
export function returnAddress(answer: ProviderAnswer): string {
  const app = answer.state?.startsWith(`${APP_SCHEME}.`) ? `${APP_SCHEME}://` : '/app/';
  return `${app}sign-in?${new URLSearchParams(answer)}`;
}
