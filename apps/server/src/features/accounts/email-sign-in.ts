import type { EmailSignIn } from '@gallery/contract';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { hashPassword, isPassword } from '../../passwords';
import type { RateRule } from '../../rate-limits';
import { findUserByEmail } from './repository';
import { createAccount, emailTaken, type Caller, type SignUpDeps } from './sign-up';
import type { UserRow } from './tables';

const WINDOW = { windowSeconds: 15 * 60, message: 'Too many wrong passwords. Try again in 15 minutes.' };
/** The tight limit is on the pair, so that a stranger's guesses do not lock the owner out. */
const BY_PAIR: RateRule = { name: 'password-pair', max: 10, ...WINDOW };
const BY_CALLER: RateRule = { name: 'password-caller', max: 100, ...WINDOW };
const BY_ACCOUNT: RateRule = { name: 'password-account', max: 100, ...WINDOW };

/** Counts wrong guesses only. */
export async function checkPassword(
  { limits }: Pick<Context, 'limits'>,
  { ip }: Caller,
  { email, passwordHash }: Pick<UserRow, 'email' | 'passwordHash'>,
  password: string,
): Promise<boolean> {
  const counters = [
    [BY_PAIR, `${email} ${ip}`],
    [BY_CALLER, ip],
    [BY_ACCOUNT, email],
  ] as const;
  let isWrong = false;
  const taken: (typeof counters)[number][] = [];
  try {
    // Taken before the check, so that guesses sent at once all count.
    for (const counter of counters) {
      taken.push(counter);
      await limits.take(counter[0], counter[1]);
    }
    isWrong = !(await isPassword(passwordHash, password));
    return !isWrong;
  } finally {
    if (!isWrong) for (const [rule, key] of taken) await limits.giveBack(rule, key);
  }
}

export async function signInByEmail(
  deps: SignUpDeps,
  caller: Caller,
  { email, password, create, invitation }: EmailSignIn,
): Promise<UserRow> {
  const user = await findUserByEmail(deps.db, email);
  if (create && !user)
    return createAccount(deps, caller, { email, invitation, passwordHash: await hashPassword(password) });
  // Signing up again with the right password signs in, since the first reply may have been lost.
  if ((await checkPassword(deps, caller, user ?? { email, passwordHash: null }, password)) && user) return user;
  throw create
    ? emailTaken()
    : new Refusal('unauthenticated', 'wrong_password', 'The address or the password is wrong.');
}
