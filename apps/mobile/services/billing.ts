import { hasPremium } from '@gallery/contract';
import { confirm } from '@/components/ui';
import { api } from './api';
import type { Billing } from './billing-types';

/** The local provider. It takes no money, and only a server that runs with `BILLING=local` honours it. */
export const billing: Billing = {
  getOffer: () => api('GET /billing/offer'),

  async purchase() {
    const { periodDays } = await billing.getOffer();
    const approved = await confirm({
      title: 'Approve the purchase',
      message: `Premium for ${periodDays} days. This is a test purchase, and nothing is charged.`,
      confirmLabel: 'Approve',
      cancelLabel: 'Decline',
    });
    if (!approved) throw new Error('The purchase was not approved, so your plan has not changed.');
    return api('POST /billing/purchase', { body: { provider: 'local' } });
  },

  async restore() {
    const user = await billing.entitlement();
    if (!hasPremium(user)) throw new Error('This account is on the Free plan.');
    return user;
  },

  entitlement: () => api('GET /me'),
};
