import { hasPremium } from '@gallery/contract';
import { z } from 'zod';
import { SetupError } from '../../errors';
import type { AdminTask } from '../../feature';
import { findUserByEmail } from '../accounts/repository';
import { endPremium, grantPremium } from './service';

function endOfDay(day: string): Date {
  if (z.iso.date().safeParse(day).success) return new Date(`${day}T23:59:59.999Z`);
  throw new SetupError('Give the last day as year-month-day, such as 2027-12-31.');
}

export const planTask: AdminTask = {
  name: 'plan',
  args: ['<email>', '<premium|free>', '[last-day]'],
  summary: "Set an account's plan. Premium without a last day (UTC) does not end",
  async run({ db }, args) {
    const [email = '', plan, lastDay] = args.map((arg) => arg?.trim().toLowerCase());
    if (plan !== 'premium' && plan !== 'free') throw new SetupError('The plan must be premium or free.');
    if (plan === 'free' && lastDay) throw new SetupError('Only Premium takes a last day.');
    const user = await findUserByEmail(db, email);
    if (!user) throw new SetupError(`No account has the address ${email}.`);
    if (plan === 'free') {
      await endPremium(db, user);
      return `${email} is on the free plan.`;
    }
    const granted = await grantPremium(db, user, lastDay ? endOfDay(lastDay) : null);
    return `${email} ${hasPremium(granted) ? 'has' : 'had'} Premium${lastDay ? ` until the end of ${lastDay}` : ''}.`;
  },
};
