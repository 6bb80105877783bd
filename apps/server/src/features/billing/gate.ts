import {
  PREMIUM_REQUIRED,
  premiumRequiredMessage,
  ruleOnEdit,
  type EditParams,
  type EditRuling,
  type PlanHolder,
} from '@gallery/contract';
import { Refusal } from '../../errors';

export type AllowedEdit = Extract<EditRuling, { allowed: true }>;

/** What the plan lets through of these settings. Throws a 402 if it forbids any. */
export function gateEdit(user: PlanHolder, params: EditParams): AllowedEdit {
  const ruling = ruleOnEdit(user, params);
  if (!ruling.allowed) throw new Refusal('needs-plan', PREMIUM_REQUIRED, premiumRequiredMessage(ruling.forbidden));
  return ruling;
}
