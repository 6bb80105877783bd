import { randomUUID } from 'node:crypto';
import type { Unlock } from '@gallery/contract';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { isPassword } from '../../passwords';
import type { RateRule } from '../../rate-limits';
import type { Gallery } from './gallery';
import { issueTicket, readTicket } from './guard';
import { WRONG_PASSWORDS_PER_ADDRESS, WRONG_PASSWORDS_PER_DEVICE, WRONG_PASSWORDS_WITHOUT_DEVICE } from './limits';

// An attempt counts as wrong until it has been checked. Taking turns keeps a crowd's right ones from filling the limits.
const inTurn = pLimit(4);

async function checkPassword(
  { limits }: Context,
  { event, passwordHash }: Gallery,
  { password, device }: Unlock,
  address: string,
): Promise<void> {
  if (passwordHash === null) return;
  if (!password) throw new Refusal('forbidden', 'password_required', 'This gallery needs its password.');
  const place = `${event.id} ${address}`;
  const allowances: [RateRule, string][] = [
    device ? [WRONG_PASSWORDS_PER_DEVICE, `${place} ${device}`] : [WRONG_PASSWORDS_WITHOUT_DEVICE, place],
    [WRONG_PASSWORDS_PER_ADDRESS, place],
  ];
  await inTurn(async () => {
    for (const [rule, key] of allowances) await limits.take(rule, key);
    if (!(await isPassword(passwordHash, password))) {
      throw new Refusal('forbidden', 'wrong_password', 'That password is not right. Check it and try again.');
    }
    for (const [rule, key] of allowances) await limits.giveBack(rule, key);
  });
}

export async function unlockGallery(
  context: Context,
  gallery: Gallery,
  attempt: Unlock,
  address: string,
): Promise<{ token: string; pass: string }> {
  const returning = await readTicket(context, 'guest-pass', gallery, attempt.pass);
  if (!returning) await checkPassword(context, gallery, attempt, address);
  const visitor = returning ?? randomUUID();
  return {
    token: await issueTicket(context, 'guest-token', gallery, visitor),
    pass: await issueTicket(context, 'guest-pass', gallery, visitor),
  };
}
