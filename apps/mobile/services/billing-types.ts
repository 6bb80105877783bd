import type { Offer, User } from '@gallery/contract';

/** How Premium is bought. The server alone sets the plan, so each call answers with the account as the server has it. */
export interface Billing {
  getOffer(): Promise<Offer>;
  /** Shows the provider's approval step. Throws, with a message for the user, if the user or the server refuses. */
  purchase(): Promise<User>;
  /** Throws, with a message for the user, if there is nothing to restore. */
  restore(): Promise<User>;
  entitlement(): Promise<User>;
}
