import { hasPremium, type Offer } from '@gallery/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { Refusal } from '../../errors';
import type { UserRow } from '../accounts/tables';
import { setPlan } from './repository';

const PERIOD_DAYS = 30;
const DAY_MS = 24 * 3600 * 1000;

export function offerOf({ BILLING }: Context['config']): Offer {
  return { provider: BILLING === 'local' ? 'local' : null, periodDays: PERIOD_DAYS };
}

/** Safe to repeat, and never shortens what the account already has. */
export async function purchase({ db, config }: Pick<Context, 'db' | 'config'>, user: UserRow): Promise<UserRow> {
  if (!offerOf(config).provider) {
    throw new Refusal('forbidden', 'billing_off', 'This server does not sell Premium. Ask the person who runs it.');
  }
  const premiumUntil = new Date(Date.now() + PERIOD_DAYS * DAY_MS);
  return hasPremium(user, premiumUntil.getTime()) ? user : setPlan(db, user.id, { plan: 'premium', premiumUntil });
}

export function grantPremium(db: Db, user: UserRow, premiumUntil: Date | null): Promise<UserRow> {
  return setPlan(db, user.id, { plan: 'premium', premiumUntil });
}

/** The time of the ending stays on record: it is what tells a lapsed account from one that never had Premium. */
export function endPremium(db: Db, user: UserRow): Promise<UserRow> {
  return setPlan(db, user.id, { plan: 'free', premiumUntil: hasPremium(user) ? new Date() : user.premiumUntil });
}
